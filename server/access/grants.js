import { createHmac, timingSafeEqual } from 'node:crypto'
import { memoize } from '../memoize.js'

export const GRANT_LIFE_MS = 15 * 60_000
const STEADY_MS = 5 * 60_000

/** Signed, expiring tokens for URLs that a player or an image tag opens without headers. */
export function createGrants(vault) {
  const key = vault.derive('grants')
  const sign = (body) =>
    createHmac('sha256', key).update(body).digest('base64url').slice(0, 22)
  const signSteady = memoize(sign)

  return {
    /**
     * `camera` is a row of the access rule, with `id`, `shareId` and `since`. A `steady`
     * grant stays the same for five minutes, so that a picture is not fetched
     * anew with every list; it lasts 10 to 15 minutes.
     */
    issue(kind, { session, camera, data = null, steady = false }) {
      const now = Date.now()
      const expiresAt = (steady ? now - (now % STEADY_MS) : now) + GRANT_LIFE_MS
      const body = Buffer.from(
        JSON.stringify([
          kind,
          expiresAt,
          session.id,
          camera.id,
          camera.shareId,
          camera.since,
          data
        ])
      ).toString('base64url')
      return `${body}.${steady ? signSteady(body) : sign(body)}`
    },

    /** Null when it is forged, expired or of another kind. */
    read(wanted, grant) {
      const [body] = grant.split('.', 1)
      const [given, right] = [
        Buffer.from(grant),
        Buffer.from(`${body}.${sign(body)}`)
      ]
      if (given.length !== right.length || !timingSafeEqual(given, right))
        return null
      const [kind, expiresAt, sessionId, cameraId, shareId, since, data] =
        JSON.parse(Buffer.from(body, 'base64url'))
      return kind === wanted && Date.now() < expiresAt
        ? { sessionId, cameraId, shareId, since, data }
        : null
    }
  }
}
