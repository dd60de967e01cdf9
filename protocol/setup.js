// The setup message: what it holds, and how the phone seals it. docs/reference/setup.md has the design.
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
import { UserError } from './errors.js'
import { Id, Time, TimeZone } from './fields.js'
import { MAX_BYTES } from './modem/format.js'

export const TOKEN_BYTES = 8
export const PAIRING_LIFE_MS = 3 * 60_000
/** How many cameras one message can reach that have missed the current home key. */
export const MAX_SPARE_KEYS = 4

const KEY_BYTES = 32
const SEED_BYTES = 16
const HAS_SERVER = 0x80
const IS_HTTPS = 0x80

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
export const PublicKey = z
  .string()
  .regex(/^[0-9a-f]{64}$/, "This is not a camera's public key.")

/** Whom a pairing is for. With no field, it is for any camera that this home has enrolled. */
export const PairingBody = z
  .strictObject({
    /** Leaves out the cameras that the caller already owns. */
    newOnly: z.boolean(),
    /** Owned cameras that are to change network. They start listening, and need no bind. */
    cameraIds: z.array(Id).min(1).max(500),
    /** A stock camera, by the key in its greeting or by its setup code. It needs no bind. */
    publicKey: PublicKey,
    setupCode: z.string().max(64),
    /** The time zone of a stock camera. */
    timeZone: TimeZone
  })
  .partial()
  .refine(
    (body) =>
      Object.keys(body).filter((name) => name !== 'timeZone').length < 2,
    'Give only one of newOnly, cameraIds, publicKey and setupCode.'
  )

export const Pairing = z.object({
  token: PairingToken,
  /** 32 secret bytes, then any header from which a camera works them out. */
  key: z.string().regex(/^([0-9a-f]{2}){32,}$/),
  expiresAt: Time,
  /** The address to put in the message, for a camera that may not know it. */
  server: z.string().nullable(),
  /** The serial of the stock camera that it is for. */
  serial: z.string().nullable()
})

export const PairingStatus = z.object({
  cameras: z.array(
    z.object({
      serial: z.string(),
      model: z.string(),
      /** Set once the camera is added, or its new network is approved. */
      cameraId: Id.nullable()
    })
  )
})

/** Crockford's alphabet, which leaves out the letters that people misread. */
export const CODE_LETTERS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'

/** A stock camera's serial. Its last four letters are the name that people see. */
export const serialOf = (publicKey) =>
  `SC-${Array.from(
    sha256(hexToBytes(publicKey)).subarray(0, 8),
    (byte) => CODE_LETTERS[byte % CODE_LETTERS.length]
  ).join('')}`

const derive = (key, purpose) =>
  hmac(sha256, hexToBytes(key), utf8ToBytes(`smartcam ${purpose}`))

/** The key that only one camera shares with its server. All keys here are hex. */
export const cameraKeyOf = (secret) => bytesToHex(derive(secret, 'camera 1'))
/** Names a home key without revealing it. */
export const homeKeyId = (key) => bytesToHex(derive(key, 'id 1').slice(0, 8))

const seedOf = (key, token) =>
  derive(key, `seed 1 ${token}`).slice(0, SEED_BYTES)
const xor = (a, b) => a.map((byte, index) => byte ^ b[index])
const keyFromSeed = (seed, header) =>
  bytesToHex(concatBytes(sha256(seed), header))

/**
 * A pairing's key, for the cameras that hold `homeKey`. Each of `cameraKeys` lets in one more
 * camera: the header then carries the key's seed, masked for that camera alone.
 */
export function pairingKey(homeKey, token, cameraKeys = []) {
  if (!cameraKeys.length) return bytesToHex(derive(homeKey, `setup 1 ${token}`))
  const seed = seedOf(homeKey, token)
  const spares = cameraKeys.map((key) => xor(seed, seedOf(key, token)))
  return keyFromSeed(seed, concatBytes(...spares))
}

// Each key seals one message, so the nonce is fixed. Should a key be used twice,
// GCM-SIV reveals only whether the two messages are the same.
export function cipherFor(key) {
  const bytes = hexToBytes(key)
  return gcmsiv(
    bytes.slice(0, KEY_BYTES),
    new Uint8Array(12),
    bytes.slice(KEY_BYTES)
  )
}

/** The host's length, or 0 for IPv4, with IS_HTTPS (1) | port (2) | host */
function packServer(origin) {
  // Hermes has no URL parser.
  const [, scheme, host, port] = /^(\w+):\/\/(.+?)(?::(\d+))?$/.exec(origin)
  const isIPv4 = /^\d+(\.\d+){3}$/.test(host)
  const secure = scheme === 'https'
  const number = Number(port ?? (secure ? 443 : 80))
  return concatBytes(
    Uint8Array.of((secure ? IS_HTTPS : 0) | (isIPv4 ? 0 : host.length)),
    Uint8Array.of(number >> 8, number),
    isIPv4 ? Uint8Array.from(host.split('.'), Number) : utf8ToBytes(host)
  )
}

const textOf = (bytes) =>
  new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes)

function unpackServer(bytes) {
  const length = bytes[0] & ~IS_HTTPS
  const end = 3 + (length || 4)
  const host = bytes.subarray(3, end)
  const scheme = bytes[0] & IS_HTTPS ? 'https' : 'http'
  const port = (bytes[1] << 8) | bytes[2]
  const server = `${scheme}://${length ? textOf(host) : host.join('.')}:${port}`
  return { server, rest: bytes.subarray(end) }
}

/** token (8) | header | encrypted: SSID length with HAS_SERVER (1), server, SSID, password | tag (16) */
export function sealSetup({ token, key, server, ssid, password = '' }) {
  WifiDetails.parse({ ssid, password })
  const details = concatBytes(
    Uint8Array.of(byteLength(ssid) | (server ? HAS_SERVER : 0)),
    server ? packServer(server) : new Uint8Array(),
    utf8ToBytes(ssid + password)
  )
  const sealed = concatBytes(
    hexToBytes(token + key.slice(2 * KEY_BYTES)),
    cipherFor(key).encrypt(details)
  )
  if (sealed.length > MAX_BYTES)
    throw new UserError(
      "These Wi-Fi details and the server's name are too long to send together. Connect the camera by cable, or give the server a shorter --url."
    )
  return sealed
}

/** The token of a sealed message, in hex. Anyone can read it. */
export const tokenOf = (sealed) => bytesToHex(sealed.subarray(0, TOKEN_BYTES))

/** `{token, key, ssid, password}` and any `server`; or null unless `key` sealed these bytes. */
export function openWithKey(sealed, key) {
  const start = TOKEN_BYTES + key.length / 2 - KEY_BYTES
  let details
  try {
    details = cipherFor(key).decrypt(sealed.slice(start))
  } catch {
    return null
  }
  const { server, rest } =
    details[0] & HAS_SERVER
      ? unpackServer(details.subarray(1))
      : { rest: details.subarray(1) }
  const length = details[0] & ~HAS_SERVER
  const wifi = WifiDetails.safeParse({
    ssid: textOf(rest.subarray(0, length)),
    password: textOf(rest.subarray(length))
  })
  if (!wifi.success || (server && !URL.canParse(server))) return null
  return {
    token: tokenOf(sealed),
    key,
    ...wifi.data,
    ...(server && { server: new URL(server).origin })
  }
}

/** The message does not say how many spare keys it has or whose they are, so each is tried. */
function* possibleKeys(sealed, homeKey, cameraKey) {
  const token = tokenOf(sealed)
  yield pairingKey(homeKey, token)
  for (let count = 1; count <= MAX_SPARE_KEYS; count++) {
    const header = sealed.subarray(TOKEN_BYTES).subarray(0, count * SEED_BYTES)
    yield keyFromSeed(seedOf(homeKey, token), header)
    for (let at = 0; cameraKey && at < header.length; at += SEED_BYTES) {
      const seed = xor(seedOf(cameraKey, token), header.subarray(at))
      yield keyFromSeed(seed, header)
    }
  }
}

/** What an enrolled camera does with a message. Null for anything that its home did not seal for it. */
export function openSetup(sealed, homeKey, cameraKey) {
  for (const key of possibleKeys(sealed, homeKey, cameraKey)) {
    const details = openWithKey(sealed, key)
    if (details) return details
  }
  return null
}
