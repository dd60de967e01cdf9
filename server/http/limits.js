import RateLimiterMemory from 'rate-limiter-flexible/lib/RateLimiterMemory.js'
import { HttpError } from './errors.js'

export const BODY_BYTES = 128 * 1024
export const JSON_DEPTH = 16

function inWords(ms) {
  const minutes = Math.ceil(ms / 60_000)
  if (minutes > 90) return `${Math.ceil(minutes / 60)} hours`
  return minutes > 1 ? `${minutes} minutes` : 'a minute'
}

/** Allows `max` uses of each key in `seconds`; `take` throws a 429 beyond that. */
export function createLimit({ max, seconds, what = 'requests' }) {
  const limiter = new RateLimiterMemory({ points: max, duration: seconds })
  return {
    take: (key, uses = 1) =>
      limiter.consume(key, uses).catch(({ msBeforeNext }) => {
        throw new HttpError(
          429,
          `Too many ${what}. Try again in ${inWords(msBeforeNext)}.`,
          { headers: { 'retry-after': Math.ceil(msBeforeNext / 1000) } }
        )
      }),
    /** Gives a use back, so that only failures count. */
    refund: (key, uses = 1) => limiter.reward(key, uses)
  }
}

export const nestsTooDeep = (value, depth = JSON_DEPTH) =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 ||
    Object.values(value).some((inner) => nestsTooDeep(inner, depth - 1)))

/** Hangs up on a body that only trickles in. A large one on a slow link may take as long as it needs. */
export function endStalledBody(request, stallMs) {
  const { headers, socket } = request
  if (!headers['content-length'] && !headers['transfer-encoding']) return
  let read = socket.bytesRead
  const timer = setInterval(() => {
    if (request.complete || socket.destroyed) clearInterval(timer)
    else if (socket.bytesRead - read < BODY_BYTES) socket.destroy()
    read = socket.bytesRead
  }, stallMs).unref()
  request.once('close', () => clearInterval(timer))
}
