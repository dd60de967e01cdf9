import { concatBytes } from '@noble/hashes/utils.js'
import { MAX_BYTES } from './modem/format.js'
import { REPLY_STATUSES } from './modem/reply-format.js'

/** The phone reads `publicKey`, which only a stock camera fills, writes `message` and reads `result`. */
export const BLUETOOTH = {
  service: '5c3a0001-7d1e-4b6f-9a42-e08c51b7d3a6',
  message: '5c3a0002-7d1e-4b6f-9a42-e08c51b7d3a6',
  result: '5c3a0003-7d1e-4b6f-9a42-e08c51b7d3a6',
  publicKey: '5c3a0004-7d1e-4b6f-9a42-e08c51b7d3a6'
}

/** What one write holds on a link that has not agreed on more. */
export const SMALLEST_PIECE = 20

/** `result` is one byte, an index into this list. */
export const BLUETOOTH_RESULTS = ['waiting', 'refused', ...REPLY_STATUSES]

const LAST = 0x80

/** Each piece starts with its number, plus 128 on the last. */
export function toPieces(message, pieceSize) {
  const room = pieceSize - 1
  const count = Math.ceil(message.length / room)
  return Array.from({ length: count }, (_, index) =>
    concatBytes(
      Uint8Array.of(index === count - 1 ? index | LAST : index),
      message.subarray(index * room, (index + 1) * room)
    )
  )
}

/**
 * Returns a function that takes each piece and gives `{ok, message}`, with `message`
 * once it is whole. Piece 0 always starts afresh, so a phone can simply try again.
 */
export function createPieceJoiner() {
  let parts = []
  return (piece) => {
    const index = piece[0] & ~LAST
    if (index === 0) parts = []
    const inOrder = piece.length > 1 && index === parts.length
    parts.push(piece.slice(1))
    const message = concatBytes(...parts)
    const ok = inOrder && message.length <= MAX_BYTES
    const whole = ok && piece[0] >= LAST
    if (whole || !ok) parts = []
    return whole ? { ok, message } : { ok }
  }
}
