/**
 * What each sensitivity asks for.
 * motion: a patch of `area` (share of the picture) that changes by `levels`
 *   of 255, `steps` times in a row.
 * person: the model's `score`.
 * sound: a rise of `decibels` over the room's level, at least `floor` dBFS.
 */
export const SENSITIVITY = {
  low: {
    motion: { levels: 24, area: 0.005, steps: 4 },
    person: { score: 0.6 },
    sound: { decibels: 20, floor: -40 }
  },
  medium: {
    motion: { levels: 18, area: 0.0015, steps: 3 },
    person: { score: 0.5 },
    sound: { decibels: 14, floor: -52 }
  },
  high: {
    motion: { levels: 13, area: 0.0007, steps: 3 },
    person: { score: 0.4 },
    sound: { decibels: 10, floor: -60 }
  }
}
