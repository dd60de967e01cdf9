import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { lengthOf, readSeries } from './series.js'

test('whole packets come back however the body is cut, and a cut-off one is dropped', () => {
  const property = fc.property(
    fc.array(fc.uint8Array({ minLength: 1 })),
    fc.integer({ min: 1, max: 40 }),
    (packets, size) => {
      const body = Buffer.concat(
        packets
          .flatMap((packet) => [lengthOf(packet), packet])
          .concat(Uint8Array.of(0, 0, 0, 9, 1))
      )
      const read = []
      const push = readSeries((packet) => read.push(packet))
      for (let at = 0; at < body.length; at += size)
        push(body.subarray(at, at + size))
      assert.deepEqual(read, packets)
    }
  )
  fc.assert(property, { seed: 7 })
})
