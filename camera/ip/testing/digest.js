import { createHash } from 'node:crypto'

export const challenge = ({ realm }) => `Digest realm="${realm}", nonce="n0nce"`

/** Checks an Authorization header as RFC 7616 says a server should. */
export function isRightDigest(header = '', method, camera) {
  const given = (name) =>
    new RegExp(`\\b${name}=(?:"([^"]*)"|([^, ]*))`)
      .exec(header)
      ?.slice(1)
      .join('')
  const hash = (...parts) =>
    createHash(given('algorithm') === 'SHA-256' ? 'sha256' : 'md5')
      .update(parts.join(':'))
      .digest('hex')
  const wanted = hash(
    hash(camera.username, camera.realm, camera.password),
    'n0nce',
    ...(given('qop') ? [given('nc'), given('cnonce'), 'auth'] : []),
    hash(method, given('uri'))
  )
  return given('response') === wanted
}
