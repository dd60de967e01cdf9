import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { readMessage, ViewerMessage } from './messages.js'
import {
  compand,
  elapsed,
  expand,
  pack,
  PACKET,
  packFormat,
  readFormat,
  unpack
} from './packets.js'

const SEEDED = { seed: 7 }

test('a packet comes back as it was packed', () => {
  const packets = fc.record({
    kind: fc.constantFrom(...Object.values(PACKET)),
    quality: fc.constantFrom('SD', 'HD'),
    time: fc.integer({ min: 0, max: 2 ** 32 - 1 }),
    data: fc.uint8Array({ minLength: 1 })
  })
  fc.assert(
    fc.property(packets, (packet) =>
      assert.deepEqual(unpack(pack(packet)), { ...packet })
    ),
    SEEDED
  )
})

test('any bytes are a packet or null, and any text a message or null', () => {
  fc.assert(
    fc.property(
      fc.uint8Array(),
      (bytes) => unpack(bytes) === null || bytes[0] <= PACKET.opus
    ),
    SEEDED
  )
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.json()),
      (text) => readMessage(ViewerMessage, text) === null
    ),
    SEEDED
  )
  assert.deepEqual(readMessage(ViewerMessage, '{"type":"ack","count":3}'), {
    type: 'ack',
    count: 3
  })
})

test('a format comes back as it was packed, and so does one of release 0.1.0', () => {
  const config = Uint8Array.of(1, 100, 0, 51)
  const size = { width: 960, height: 1080, config }
  const format = {
    ...size,
    codec: 'h265',
    rotation: 180,
    shownWidth: 1920,
    night: true,
    playable: false
  }
  assert.deepEqual(readFormat(unpack(packFormat('HD', 0, format)).data), format)
  assert.deepEqual(readFormat(Uint8Array.of(3, 192, 4, 56, ...config)), {
    ...size,
    codec: 'h264',
    rotation: 0,
    shownWidth: 960
  })
})

test('time runs on across the wrap after 49 days', () => {
  const timeOf = (time) =>
    unpack(pack({ kind: PACKET.key, time, data: [0] })).time
  assert.equal(elapsed(timeOf(2 ** 32 + 30), timeOf(2 ** 32 - 20)), 50)
})

test('companded sound stays within 3% of its level, and silence stays silent', () => {
  for (const sample of [-1, -0.3, -0.01, 0, 0.01, 0.3, 1]) {
    assert.ok(
      Math.abs(expand(compand([sample]))[0] - sample) <=
        Math.abs(sample) * 0.03,
      String(sample)
    )
  }
  assert.equal(expand(compand([7]))[0], 1)
})
