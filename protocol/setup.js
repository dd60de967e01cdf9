import { gcmsiv } from '@noble/ciphers/aes.js'
import { hmac } from '@noble/hashes/hmac.js'
import { sha256 } from '@noble/hashes/sha2.js'
import {
  bytesToHex,
  concatBytes,
  hexToBytes,
  utf8ToBytes
} from '@noble/hashes/utils.js'
import { z } from 'zod'
import { Time } from './fields.js'

export const TOKEN_BYTES = 8
export const PAIRING_LIFE_MS = 3 * 60_000

const byteLength = (text) => utf8ToBytes(text).length
// Half a surrogate pair has no UTF-8 form, and NUL ends a string in Wi-Fi tools.
const isSendable = (text) => !/[\p{Cs}\0]/u.test(text)
const UNSENDABLE = 'This holds a character that Wi-Fi cannot carry.'

/** Neither field is ever trimmed or normalised: the network compares bytes. */
export const WifiDetails = z.object({
  ssid: z
    .string('Enter the network name.')
    .min(1, 'Enter the network name.')
    .refine(isSendable, UNSENDABLE)
    .refine(
      (ssid) => byteLength(ssid) <= 32,
      'A network name holds at most 32 bytes. Accented letters and emoji take 2 to 4 each.'
    ),
  password: z
    .string()
    .refine(isSendable, UNSENDABLE)
    .refine(
      (password) =>
        byteLength(password) <= 63 || /^[0-9a-f]{64}$/i.test(password),
      'A Wi-Fi password holds at most 63 characters (fewer with accents or emoji), or is a key of 64 hex digits.'
    )
})

export const PairingToken = z
  .string()
  .regex(/^[0-9a-f]{16}$/, 'This is not a pairing token.')
export const Pairing = z.object({
  token: PairingToken,
  key: z.string().regex(/^[0-9a-f]{64}$/),
  expiresAt: Time
})
export const PairingStatus = z.object({
  cameras: z.array(z.object({ serial: z.string(), model: z.string() }))
})

/** Token, home key and result are hex. */
export const pairingKey = (homeKey, token) =>
  bytesToHex(
    hmac(sha256, hexToBytes(homeKey), utf8ToBytes(`smartcam setup 1 ${token}`))
  )

// Each key seals one message, so the nonce is fixed. Should a key be used twice,
// GCM-SIV reveals only whether the two messages are the same.
const cipher = (key) => gcmsiv(hexToBytes(key), new Uint8Array(12))

/** token (8) | encrypted: SSID length (1), SSID, password | tag (16). At most 121 bytes. */
export function sealSetup({ token, key, ssid, password = '' }) {
  WifiDetails.parse({ ssid, password })
  const name = utf8ToBytes(ssid)
  const details = concatBytes(
    Uint8Array.of(name.length),
    name,
    utf8ToBytes(password)
  )
  return concatBytes(hexToBytes(token), cipher(key).encrypt(details))
}

/** The token of a sealed message, in hex. Anyone can read it. */
export const tokenOf = (sealed) => bytesToHex(sealed.subarray(0, TOKEN_BYTES))

/** Returns null for anything that this home did not seal. */
export function openSetup(bytes, homeKey) {
  const token = tokenOf(bytes)
  const key = pairingKey(homeKey, token)
  let details
  try {
    details = cipher(key).decrypt(bytes.slice(TOKEN_BYTES))
  } catch {
    return null
  }
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true })
  const wifi = WifiDetails.safeParse({
    ssid: decoder.decode(details.subarray(1, 1 + details[0])),
    password: decoder.decode(details.subarray(1 + details[0]))
  })
  return wifi.success ? { token, key, ...wifi.data } : null
}
