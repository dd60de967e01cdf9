// How a stock camera, which shares no secret with any home, joins one. docs/reference/setup.md
// has the design. It is left out of index.js, since the app needs no elliptic curve.
import { x25519 } from '@noble/curves/ed25519.js'
import { hkdf } from '@noble/hashes/hkdf.js'
import { sha256 } from '@noble/hashes/sha2.js'
import {
  bytesToHex,
  hexToBytes,
  randomBytes,
  utf8ToBytes
} from '@noble/hashes/utils.js'
import { z } from 'zod'
import {
  cipherFor,
  CODE_LETTERS,
  openWithKey,
  PairingToken,
  PublicKey,
  serialOf,
  TOKEN_BYTES
} from './setup.js'

/** The name that stock cameras ask the home network for, by multicast DNS. */
export const SERVER_SERVICE = '_smartcam._tcp.local'

const SECRET_LETTERS = 20 // 100 bits
const NAME_LETTERS = 4
const PUBLIC_KEY_BYTES = 32

const derive = (secret, salt, purpose) =>
  bytesToHex(hkdf(sha256, secret, salt, utf8ToBytes(`smartcam ${purpose}`), 32))

/** Forgives case, spaces, dashes and look-alike letters. */
export const cleanSetupCode = (typed) =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')

function keysOfLetters(letters) {
  const secret = utf8ToBytes(letters)
  const privateKey = derive(secret, undefined, 'stock key 1')
  const publicKey = bytesToHex(x25519.getPublicKey(hexToBytes(privateKey)))
  const serial = serialOf(publicKey)
  // The code ends in the camera's name, which also catches a typing mistake.
  const setupCode = (letters + serial.slice(-NAME_LETTERS))
    .match(/.{4}/g)
    .join('-')
  return { setupCode, serial, privateKey, publicKey }
}

/** A new stock camera's `{setupCode, serial, privateKey, publicKey}`. */
export const createStockKeys = () =>
  keysOfLetters(
    Array.from(
      randomBytes(SECRET_LETTERS),
      (byte) => CODE_LETTERS[byte % CODE_LETTERS.length]
    ).join('')
  )

/** The same keys again from the setup code; null if it is not a stock camera's. */
export function keysOfSetupCode(typed) {
  const code = cleanSetupCode(typed)
  if (code.length !== SECRET_LETTERS + NAME_LETTERS) return null
  const keys = keysOfLetters(code.slice(0, SECRET_LETTERS))
  return cleanSetupCode(keys.setupCode) === code ? keys : null
}

/** Throws for a public key of low order, which would make the result known to all. */
function agree(privateKey, peerKey, { offerKey, publicKey }) {
  const shared = x25519.getSharedSecret(privateKey, hexToBytes(peerKey))
  const salt = hexToBytes(offerKey + publicKey)
  return {
    // The token and the key's header together spell out the server's one-time public key.
    token: offerKey.slice(0, 2 * TOKEN_BYTES),
    key: derive(shared, salt, 'message 1') + offerKey.slice(2 * TOKEN_BYTES),
    proof: derive(shared, salt, 'proof 1'),
    serverKey: derive(shared, salt, 'server 1')
  }
}

/**
 * The server's side of the key agreement. The phone gets `token` and `key`. The camera
 * shows `proof`, and knows the server by what it seals under `serverKey`.
 */
export function agreeWithCamera(publicKey) {
  const oneTime = x25519.keygen()
  const offerKey = bytesToHex(oneTime.publicKey)
  return {
    ...agree(oneTime.secretKey, publicKey, { offerKey, publicKey }),
    offerKey
  }
}

/** The camera's side, which gives the same four values; null for an unusable key. */
export function agreeWithServer({ privateKey, publicKey }, offerKey) {
  try {
    return agree(hexToBytes(privateKey), offerKey, { offerKey, publicKey })
  } catch {
    return null
  }
}

/** The Wi-Fi details and the agreed keys; null for anything not sealed for this camera. */
export function openStockSetup(sealed, keys) {
  const offerKey = bytesToHex(sealed.subarray(0, PUBLIC_KEY_BYTES))
  const agreed = agreeWithServer(keys, offerKey)
  const details = agreed && openWithKey(sealed, agreed.key)
  return details && { ...agreed, ...details }
}

/** Over a cable anyone on the network knows the public key, so the server shows that it was given the code. */
export const signOffer = ({ privateKey }, offerKey) =>
  derive(hexToBytes(privateKey), hexToBytes(offerKey), 'cable offer 1')

export const sealForCamera = (serverKey, value) =>
  bytesToHex(cipherFor(serverKey).encrypt(utf8ToBytes(JSON.stringify(value))))

/** Throws unless the holder of `serverKey` sealed it. */
export const openFromServer = (serverKey, sealed) =>
  JSON.parse(
    new TextDecoder().decode(cipherFor(serverKey).decrypt(hexToBytes(sealed)))
  )

const Model = z.string().max(60)
export const SealedReply = z.object({ sealed: z.string() })
export const EnrolmentBody = z.object({
  token: PairingToken,
  proof: z.string().regex(/^[0-9a-f]{64}$/),
  model: Model
})
export const WaitingBody = z.object({ publicKey: PublicKey, model: Model })
export const WaitingReply = z.object({
  offer: z.object({ offerKey: PublicKey, signature: z.string() }).nullable()
})
