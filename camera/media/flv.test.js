import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { readFlv, writeFlv } from './flv.js'

const bytes = fc
  .uint8Array({ minLength: 1, maxLength: 60 })
  .map((array) => Buffer.from(array))
const frame = fc.record({
  key: fc.boolean(),
  time: fc.integer({ min: 0, max: 2 ** 31 }),
  data: bytes,
  config: bytes
})

test('frames come back as written, however the stream is cut into chunks', () => {
  const property = fc.property(
    fc.array(frame),
    fc.integer({ min: 1, max: 200 }),
    (frames, size) => {
      const toFlv = writeFlv(0)
      const stream = Buffer.concat(
        frames.map((each) => toFlv({ ...each, at: each.time, format: each }))
      )
      const read = []
      const push = readFlv((each) => read.push(each))
      for (let at = 0; at < stream.length; at += size)
        push(stream.subarray(at, at + size))
      assert.deepEqual(
        read,
        frames.map((each) => ({ ...each, shownAt: each.time }))
      )
    }
  )
  fc.assert(property, { seed: 7 })
})

test('junk gives no error and no empty frame', () => {
  const junk = fc.array(
    fc.array(fc.constantFrom(0, 0, 0, 1, 9, 255), {
      size: 'large',
      maxLength: 80
    })
  )
  const property = fc.property(junk, (chunks) => {
    const push = readFlv(({ data }) => assert.ok(data.length))
    chunks.forEach((chunk) => push(Buffer.from(chunk)))
  })
  fc.assert(property, { seed: 7 })
})
