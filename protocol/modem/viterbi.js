// Finds the likeliest messages, given how well each tone of each slot was heard.
import { baseTone, stepCount, WINDOW } from './slots.js'

const STATES = 2 ** (WINDOW - 1)
const HALF_WINDOW = WINDOW / 2
const HALF_VALUES = 2 ** HALF_WINDOW
const UNITS_PER_SCORE = 16 // whole numbers let the inner loop run without branches

const gains = new Int32Array(2 * STATES)
const newTones = new Uint8Array(HALF_VALUES)
const oldTones = new Uint8Array(HALF_VALUES)
const units = new Int32Array(256)
// By step and state: how far the path whose oldest bit is 0 leads the other.
let margins = new Int32Array(0)

function listTones(tones, first, masks, firstMask) {
  tones[0] = first
  for (let bit = 0; bit < HALF_WINDOW; bit++) {
    const span = 1 << bit
    for (let i = 0; i < span; i++) {
      tones[span + i] = tones[i] ^ masks[firstMask + bit]
    }
  }
}

/** Adds to each window of bits the score of the tone that it would send. */
function addGains(slot, scores, variant) {
  for (let i = 0; i < scores.length; i++) units[i] = scores[i] * UNITS_PER_SCORE
  listTones(newTones, baseTone(slot, variant), slot.masks, 0)
  listTones(oldTones, 0, slot.masks, HALF_WINDOW)
  for (let old = 0, at = 0; old < HALF_VALUES; old++) {
    const tone = oldTones[old]
    for (let i = 0; i < HALF_VALUES; i++)
      gains[at++] += units[tone ^ newTones[i]]
  }
}

function advance(best, next, row) {
  for (let state = 0; state < STATES; state++) {
    const zero = (best[state >> 1] + gains[state]) | 0
    const one = (best[(state + STATES) >> 1] + gains[state + STATES]) | 0
    const margin = (zero - one) | 0
    row[state] = margin
    next[state] = zero - (margin & (margin >> 31))
  }
}

function fillMargins(evidence, steps, variant) {
  if (margins.length < steps * STATES) margins = new Int32Array(steps * STATES)
  const byStep = Array.from({ length: steps }, () => [])
  for (const slot of evidence.keys()) {
    byStep[Math.floor(slot.place * steps)].push(slot)
  }
  let best = new Int32Array(STATES).fill(-1e8, 1)
  let next = new Int32Array(STATES)
  byStep.forEach((slots, step) => {
    gains.fill(0)
    for (const slot of slots) addGains(slot, evidence.get(slot), variant)
    advance(best, next, margins.subarray(step * STATES))
    ;[best, next] = [next, best]
  })
}

/** Follows a path back to the start, and lists the turns that it passed by. */
function traceBack({ step, state, loss, message }, detours, room) {
  const bytes = message.slice()
  for (; step >= 0; step--) {
    if (step < 8 * bytes.length) {
      bytes[step >> 3] &= ~(1 << (step & 7))
      bytes[step >> 3] |= (state & 1) << (step & 7)
    }
    const margin = margins[step * STATES + state]
    const likelier = (state + (margin < 0 ? STATES : 0)) >> 1
    const total = loss + Math.abs(margin)
    if (step >= WINDOW - 1 && total < (detours[room - 1]?.loss ?? Infinity)) {
      let at = Math.min(detours.length, room - 1)
      for (; at > 0 && detours[at - 1].loss > total; at--) {
        detours[at] = detours[at - 1]
      }
      const other = likelier ^ (STATES >> 1)
      detours[at] = {
        step: step - 1,
        state: other,
        loss: total,
        message: bytes
      }
    }
    state = likelier
  }
  return bytes
}

/**
 * Offers up to `tries` messages to `open`, likeliest first, and returns its
 * first result that is not null. `evidence` maps data slots to tone scores.
 */
export function searchMessages(evidence, { byteCount, variant, tries, open }) {
  const steps = stepCount(byteCount)
  fillMargins(evidence, steps, variant)
  const message = new Uint8Array(byteCount)
  const detours = [{ step: steps - 1, state: 0, loss: 0, message }]
  for (let left = tries; left > 0 && detours.length > 0; left--) {
    const result = open(traceBack(detours.shift(), detours, left))
    if (result) return result
  }
  return null
}
