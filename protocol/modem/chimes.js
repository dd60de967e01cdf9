// What a person hears at the start of a reply. The notes lie below the bins
// that carry data, so one camera's chime never hides another's burst.
import { SAMPLE_RATE } from './slots.js'
import { addNotes } from './synthesis.js'

export const CHIME_MS = 448

/** For each status, its notes `[hz, startMs, lengthMs]`. */
const NOTES = {
  heard: [
    [659, 0, 160],
    [880, 160, 288]
  ],
  'not-found': [[740, 0, 448]],
  'wrong-password': [
    [880, 0, 160],
    [587, 160, 288]
  ],
  unreachable: [
    [784, 0, 110],
    [784, 150, 110],
    [784, 300, 110]
  ]
}

export function chime(status) {
  if (!Object.hasOwn(NOTES, status)) {
    throw new RangeError(`"${status}" is not a reply status.`)
  }
  const samples = new Float32Array((CHIME_MS * SAMPLE_RATE) / 1000)
  return {
    samples: addNotes(samples, NOTES[status], 0.8),
    sampleRate: SAMPLE_RATE
  }
}
