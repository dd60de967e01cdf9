import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { readRtp } from '#protocol'
import { inSequence } from './peers.js'

const packet = (sequence, rest, flags = 0x80) =>
  Buffer.from([
    flags,
    111,
    sequence >> 8,
    sequence & 255,
    ...Array(8).fill(0),
    ...rest
  ])

test('the payload is found behind sources and extensions, and before padding', () => {
  const rest = [9, 9, 9, 9, 0xbe, 0xde, 0, 1, 8, 8, 8, 8, 1, 2, 3, 0, 2]
  assert.deepEqual(readRtp(packet(5, rest, 0xb1)), {
    marker: false,
    type: 111,
    sequence: 5,
    stamp: 0,
    payload: Buffer.of(1, 2, 3)
  })
})

test('late, repeated and RTCP packets are dropped, across the wrap of the sequence', () => {
  const heard = []
  const receive = inSequence((payload) => heard.push(payload[0]))
  ;[65534, 0, 65535, 0, 1].forEach((sequence, index) =>
    receive(packet(sequence, [index]))
  )
  receive(packet(2, [9]).fill(200, 1, 2))
  assert.deepEqual(heard, [0, 1, 4])
})

test('any bytes give a payload or null', () => {
  const property = fc.property(
    fc.uint8Array({ maxLength: 80, size: 'max' }),
    (bytes) => readRtp(Buffer.from(bytes))?.payload.length !== 0
  )
  fc.assert(property, { seed: 7, numRuns: 2000 })
})
