import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto'
import { promisify } from 'node:util'

// OWASP's scrypt setting that needs the least memory at this strength: 16 MB a hash.
const COST = { N: 2 ** 14, r: 8, p: 5 }

// Keyboards differ in how they compose the same letters.
const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, 32, cost)

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('base64url')
  const hash = await derive(password, salt, COST)
  return [
    'scrypt',
    COST.N,
    COST.r,
    COST.p,
    salt,
    hash.toString('base64url')
  ].join('$')
}

/** Takes as long with no stored hash, so that timing does not reveal who has an account. */
export async function matchesPassword(password, stored) {
  if (!stored) return hashPassword(password).then(() => false)
  const [, N, r, p, salt, hash] = stored.split('$')
  const given = await derive(password, salt, {
    N: Number(N),
    r: Number(r),
    p: Number(p)
  })
  return timingSafeEqual(given, Buffer.from(hash, 'base64url'))
}
