import assert from 'node:assert/strict'
import test from 'node:test'
import fc from 'fast-check'
import { g711 } from '../../bench/sound/devices.js'
import { throughRoom } from '../../bench/sound/room.js'
import { decodeAll, mix, scaled } from '../../bench/sound/signal.js'
import {
  chime,
  createReplyDecoder,
  encodeReply,
  LISTENING_GAPS,
  REPLY_MS,
  REPLY_SLOTS,
  REPLY_STATUSES,
  replySlot,
  replyTag
} from './index.js'
import { openReply, REPLY_BYTES, sealReply } from './reply-format.js'
import { randomBytes, tone } from './testing.js'

const key = '5c'.repeat(32)
const serial = 'SC-7K2Q-9XYZ'

function hearInRoom(sound, options, listenerKey = key) {
  const { samples, sampleRate } = throughRoom(sound, options)
  return decodeAll(
    createReplyDecoder(sampleRate, { key: listenerKey }),
    samples
  )
}

test('each status crosses a room once, at the rates that phones record', () => {
  REPLY_STATUSES.forEach((status, seed) => {
    const reply = g711(encodeReply({ key, serial, status }))
    const sampleRate = seed % 2 ? 44100 : 48000
    assert.deepEqual(hearInRoom(reply, { seed, sampleRate }), [
      { tag: '9XYZ', status }
    ])
  })
})

test('every slot fits a listening gap, and waits for the microphone to open', () => {
  const [{ startMs, endMs }] = LISTENING_GAPS
  assert.ok(REPLY_MS + 400 <= endMs - startMs)
  for (let slot = 0; slot < REPLY_SLOTS; slot++) {
    const { samples } = encodeReply({ key, serial, status: 'heard', slot })
    assert.ok(samples.length / 16 <= REPLY_MS)
    const late = { samples: samples.subarray(16 * 500), sampleRate: 16000 }
    assert.equal(hearInRoom(late, { leadSeconds: 0 }).length, 1, `slot ${slot}`)
  }
})

test('three cameras that answer at the same moment are all heard', () => {
  const tracks = ['CAM-0001', 'CAM-0002', 'CAM-0003'].map((serial, i) =>
    scaled(
      encodeReply({ key, serial, status: 'heard', slot: 3 * i }).samples,
      0.33
    )
  )
  const replies = hearInRoom(
    { samples: mix(tracks), sampleRate: 16000 },
    { noiseDb: -35 }
  )
  assert.deepEqual(replies.map(({ tag }) => tag).sort(), [
    '0001',
    '0002',
    '0003'
  ])
})

test('two cameras that share a slot part on a later attempt', () => {
  const rival = Array.from({ length: 200 }, (_, i) => `CAM-${i}`).find(
    (other) => replySlot(other) === replySlot(serial)
  )
  assert.ok(
    [1, 2].some(
      (attempt) => replySlot(rival, attempt) !== replySlot(serial, attempt)
    )
  )
})

test('a reply under another key, or a setup tone, is not a reply', () => {
  const forged = encodeReply({ key: '11'.repeat(32), serial, status: 'heard' })
  assert.deepEqual(hearInRoom(forged), [])
  assert.deepEqual(hearInRoom(tone(randomBytes(56), 0, 6)), [])
})

test('a reply opens to its tag and status, and to nothing once any bit is changed', () => {
  const sender = fc.record({
    serial: fc.stringMatching(/^[A-Z0-9-]{4,32}$/),
    status: fc.constantFrom(...REPLY_STATUSES)
  })
  fc.assert(
    fc.property(
      sender,
      fc.nat(8 * REPLY_BYTES - 1),
      ({ serial, status }, bit) => {
        const bytes = sealReply({ key, serial, status })
        assert.deepEqual(openReply(bytes, key), {
          tag: replyTag(serial),
          status
        })
        bytes[bit >> 3] ^= 1 << (bit & 7)
        assert.equal(openReply(bytes, key), null)
      }
    ),
    { seed: 1, numRuns: 500 }
  )
})

test('a reply starts with the chime of its status, and no two chimes are alike', () => {
  const chimes = REPLY_STATUSES.map((status) => {
    const { samples } = chime(status)
    const reply = encodeReply({ key, serial, status, slot: 0 })
    assert.deepEqual(reply.samples.subarray(0, samples.length), samples)
    return samples.join()
  })
  assert.equal(new Set(chimes).size, REPLY_STATUSES.length)
})

test('an unknown status or slot is refused', () => {
  assert.throws(
    () => encodeReply({ key, serial, status: 'fine' }),
    /not a reply status/
  )
  assert.throws(
    () => encodeReply({ key, serial, status: 'heard', slot: 24 }),
    /slot is 0 to 23/
  )
})
