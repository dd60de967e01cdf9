// A camera's reply: what it says, how it is signed, and when it is played.
import { equalBytes } from '@noble/ciphers/utils.js'
import { hmac } from '@noble/hashes/hmac.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import { layOutSymbols } from './slots.js'

export const REPLY_STATUSES = [
  'heard',
  'not-found',
  'wrong-password',
  'unreachable'
]

const TAG_LETTERS = 4
const BODY_BYTES = 3
const MAC_BYTES = 4
export const REPLY_BYTES = BODY_BYTES + MAC_BYTES

/** Each slot has its own tones, so that bursts which overlap can be told apart. */
export const REPLY_SLOTS = 24
export const BURST = layOutSymbols(Array(9).fill(5), {
  bins: 160, // up to 3.5 kHz, for speakers fed by G.711
  pilotShare: 1 / 4
})

/** The last four letters and digits of a serial: how a reply names its camera. */
export const replyTag = (serial) =>
  serial
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .slice(-TAG_LETTERS)
    .padStart(TAG_LETTERS, '0')

export const replySlot = (serial, attempt = 0) =>
  sha256(utf8ToBytes(`${serial} ${attempt}`))[0] % REPLY_SLOTS

const sign = (key, body) =>
  hmac(
    sha256,
    hexToBytes(key),
    concatBytes(utf8ToBytes('smartcam reply 1 '), body)
  ).subarray(0, MAC_BYTES)

/** tag in base 36 (22 bits) | status (2 bits) | MAC (32 bits) */
export function sealReply({ key, serial, status }) {
  const bits =
    (parseInt(replyTag(serial), 36) << 2) | REPLY_STATUSES.indexOf(status)
  const body = Uint8Array.of(bits >> 16, bits >> 8, bits)
  return concatBytes(body, sign(key, body))
}

/** Returns `{ tag, status }`, or null unless this key signed it. */
export function openReply(bytes, key) {
  const body = bytes.subarray(0, BODY_BYTES)
  if (!equalBytes(sign(key, body), bytes.subarray(BODY_BYTES))) return null
  const bits = (body[0] << 16) | (body[1] << 8) | body[2]
  return {
    tag: replyTag((bits >> 2).toString(36)),
    status: REPLY_STATUSES[bits & 3]
  }
}
