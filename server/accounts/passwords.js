import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto'
import { availableParallelism } from 'node:os'
import { promisify } from 'node:util'
import pLimit from 'p-limit'
import { HttpError } from '../http/errors.js'

// OWASP's scrypt setting that needs the least memory at this strength: 16 MB a hash.
const COST = { N: 2 ** 14, r: 8, p: 5 }

const MAX_WAITING = 200

// Hashes share Node's four threads with files, so they get at most half of those and of the cores.
const hashing = pLimit(availableParallelism() >= 4 ? 2 : 1)

function derive(password, salt, cost) {
  if (hashing.pendingCount >= MAX_WAITING)
    throw new HttpError(429, 'The server is busy. Try again in a minute.')
  // Keyboards differ in how they compose the same letters.
  return hashing(promisify(scrypt), password.normalize('NFKC'), salt, 32, cost)
}

export async function hashPassword(
  password,
  salt = randomBytes(16).toString('base64url')
) {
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

/**
 * The first of these users whose password it is. It hashes once for each salt, and once
 * for no users too, so that timing does not reveal who has an account.
 */
export async function userWithPassword(users, password) {
  if (!users.length) await hashPassword(password)
  const bySalt = {}
  for (const user of users) {
    const [, N, r, p, salt, hash] = user.passwordHash.split('$')
    const cost = { N: Number(N), r: Number(r), p: Number(p) }
    const given = (bySalt[[N, r, p, salt]] ??= await derive(
      password,
      salt,
      cost
    ))
    if (timingSafeEqual(given, Buffer.from(hash, 'base64url'))) return user
  }
  return null
}
