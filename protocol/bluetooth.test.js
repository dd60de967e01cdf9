import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { createPieceJoiner, SMALLEST_PIECE, toPieces } from './bluetooth.js'

const seeded = { seed: 6, numRuns: 300 }
const message = fc.uint8Array({ minLength: 1, maxLength: 192, size: 'max' })
const long = Uint8Array.from({ length: 121 }, (_, index) => index)

test('any message arrives whole in pieces that fit any link', () => {
  const size = fc.integer({ min: SMALLEST_PIECE, max: 512 })
  fc.assert(
    fc.property(message, size, (bytes, pieceSize) => {
      const pieces = toPieces(bytes, pieceSize)
      assert.ok(pieces.every((piece) => piece.length <= pieceSize))
      const results = pieces.map(createPieceJoiner())
      assert.deepEqual(results.pop(), { ok: true, message: bytes })
      assert.ok(results.every((result) => result.ok && !result.message))
    }),
    seeded
  )
})

test('a missing or repeated piece is refused', () => {
  const [first, second, third] = toPieces(long, SMALLEST_PIECE)
  for (const pieces of [[second], [first, third], [first, second, second]]) {
    assert.deepEqual(pieces.map(createPieceJoiner()).pop(), { ok: false })
  }
})

test('a message longer than any setup message is refused', () => {
  const pieces = toPieces(new Uint8Array(193), SMALLEST_PIECE)
  assert.deepEqual(pieces.map(createPieceJoiner()).pop(), { ok: false })
})

test('whatever came before, the next message arrives', () => {
  const junk = fc.array(fc.uint8Array({ maxLength: 300 }))
  fc.assert(
    fc.property(junk, message, (before, bytes) => {
      const pieces = [...before, ...toPieces(bytes, SMALLEST_PIECE)]
      assert.deepEqual(pieces.map(createPieceJoiner()).pop().message, bytes)
    }),
    seeded
  )
})
