import { baseTone, stepCount, WINDOW } from './slots.js'

const WINDOWS = 2 ** WINDOW
const STATES = WINDOWS / 2

/** Adds to each window of bits the score of the tone that it would send. */
function addScores(gains, tones, { masks }, scores) {
  gains[0] += scores[tones[0]]
  for (let bit = 0; bit < WINDOW; bit++) {
    const span = 1 << bit
    const mask = masks[bit]
    for (let i = 0; i < span; i++) {
      const tone = (tones[span + i] = tones[i] ^ mask)
      gains[span + i] += scores[tone]
    }
  }
}

/** The likeliest message, given a Map from data slots to their tones' scores. */
export function likeliestMessage(evidence, byteCount, variant) {
  const steps = stepCount(byteCount)
  const byStep = Array.from({ length: steps }, () => [])
  for (const slot of evidence.keys()) {
    byStep[Math.floor(slot.place * steps)].push(slot)
  }
  const gains = new Float32Array(WINDOWS)
  const tones = new Uint8Array(WINDOWS)
  const oldestBit = new Uint8Array(steps * STATES)
  let best = new Float32Array(STATES).fill(-1e9, 1)
  let next = new Float32Array(STATES)
  for (let step = 0; step < steps; step++) {
    gains.fill(0)
    for (const slot of byStep[step]) {
      tones[0] = baseTone(slot, variant)
      addScores(gains, tones, slot, evidence.get(slot))
    }
    for (let state = 0; state < STATES; state++) {
      const zero = best[state >> 1] + gains[state]
      const one = best[(state + STATES) >> 1] + gains[state + STATES]
      next[state] = Math.max(zero, one)
      oldestBit[step * STATES + state] = +(one > zero)
    }
    ;[best, next] = [next, best]
  }
  const message = new Uint8Array(byteCount)
  for (let step = steps - 1, state = 0; step >= 0; step--) {
    if (step < 8 * byteCount) message[step >> 3] |= (state & 1) << (step & 7)
    state = (state + oldestBit[step * STATES + state] * STATES) >> 1
  }
  return message
}
