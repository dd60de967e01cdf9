import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { buffer } from 'node:stream/consumers'
import { test } from 'node:test'
import fc from 'fast-check'
import { seal, sealedRange, sealedSize, unseal } from './cipher.js'

const CHUNK = 65536
const key = randomBytes(32)
const noise = randomBytes(4 * CHUNK)

function* split(bytes, length) {
  for (let at = 0; at < bytes.length; at += length)
    yield bytes.subarray(at, at + length)
}

const whole = (size) => ({ start: 0, end: size - 1 })
const sealed = (size, source = [noise.subarray(0, size)]) =>
  buffer(seal(key, { name: 'a', size }, source))
const opened = (object, stored, range = whole(object.size)) =>
  buffer(unseal(key, object, range, [stored]))

test('any byte range comes back from only the chunks that cover it', async () => {
  const edge = fc.constantFrom(1, CHUNK - 1, CHUNK, CHUNK + 1, 2 * CHUNK)
  const place = fc.oneof(edge, fc.integer({ min: 1, max: noise.length }))
  const pieces = fc.integer({ min: 1000, max: 200_000 })
  const roundTrip = async (places, piece) => {
    const [from, to, size] = places.sort((a, b) => a - b)
    const range = { start: from - 1, end: to - 1 }
    const stored = await sealed(size, split(noise.subarray(0, size), piece))
    assert.equal(stored.length, sealedSize(size))
    const { start, end } = sealedRange(size, range)
    const source = split(stored.subarray(start, end + 1), piece)
    const plain = await buffer(unseal(key, { name: 'a', size }, range, source))
    assert.ok(plain.equals(noise.subarray(from - 1, to)))
  }
  await fc.assert(
    fc.asyncProperty(fc.tuple(place, place, place), pieces, roundTrip),
    { seed: 1, numRuns: 200 }
  )
})

test('a changed or cut-off object is refused', async () => {
  const object = { name: 'a', size: 2 * CHUNK + 10 }
  const stored = await sealed(object.size)
  const refused = async (at) => {
    const changed = Buffer.from(stored)
    changed[at] ^= 1
    await assert.rejects(opened(object, changed))
    await assert.rejects(opened(object, stored.subarray(0, at)))
  }
  await fc.assert(fc.asyncProperty(fc.nat(stored.length - 1), refused), {
    seed: 1,
    examples: [[0], [CHUNK + 16]]
  })
})

test('chunks cannot be reordered, renamed or passed off as a shorter object', async () => {
  const size = 3 * CHUNK
  const stored = await sealed(size)
  const [one, two, three] = split(stored, CHUNK + 16)
  await assert.rejects(
    opened({ name: 'a', size }, Buffer.concat([two, one, three]))
  )
  await assert.rejects(opened({ name: 'b', size }, stored))
  await assert.rejects(opened({ name: 'a', size: CHUNK }, one))
})

test('an upload of another size than announced never yields a whole object', async () => {
  for (const actual of [0, CHUNK, 2 * CHUNK - 1, 2 * CHUNK + 1, 3 * CHUNK]) {
    const object = { name: 'a', size: 2 * CHUNK }
    let bytes = 0
    await assert.rejects(async () => {
      for await (const chunk of seal(key, object, [noise.subarray(0, actual)]))
        bytes += chunk.length
    }, /upload/)
    assert.ok(bytes < sealedSize(object.size))
  }
})
