import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createPrivateKey,
  hkdfSync,
  randomBytes
} from 'node:crypto'

const NONCE = 12
const TAG = 16
// The fixed PKCS #8 header that comes before an Ed25519 seed.
const ED25519 = Buffer.from('302e020100300506032b657004220420', 'hex')

/** Everything that is derived from the server's one key. */
export function createVault(master) {
  const derive = (purpose) =>
    Buffer.from(hkdfSync('sha256', master, '', purpose, 32))
  const fieldKey = derive('fields')
  const hashKey = derive('hashes')

  return {
    /** A 32-byte key for one purpose. */
    derive,
    homeKey: derive('home').toString('hex'),
    firmwareSigner: createPrivateKey({
      key: Buffer.concat([ED25519, derive('firmware')]),
      format: 'der',
      type: 'pkcs8'
    }),

    /** A keyed hash, to look up or compare a value without storing it. */
    hash: (kind, value) =>
      createHmac('sha256', hashKey)
        .update(`${kind}\0${value}`)
        .digest('base64url'),

    seal(text) {
      const nonce = randomBytes(NONCE)
      const cipher = createCipheriv('aes-256-gcm', fieldKey, nonce)
      return Buffer.concat([
        nonce,
        cipher.update(text, 'utf8'),
        cipher.final(),
        cipher.getAuthTag()
      ]).toString('base64url')
    },

    /** Throws when the text was altered. */
    open(sealed) {
      const bytes = Buffer.from(sealed, 'base64url')
      const cipher = createDecipheriv(
        'aes-256-gcm',
        fieldKey,
        bytes.subarray(0, NONCE),
        { authTagLength: TAG }
      )
      cipher.setAuthTag(bytes.subarray(-TAG))
      return Buffer.concat([
        cipher.update(bytes.subarray(NONCE, -TAG)),
        cipher.final()
      ]).toString()
    }
  }
}
