/**
 * What each sensitivity asks for.
 * motion: a patch of `area` (share of the picture) that changes by `levels`
 *   of 255, and moves on in `steps` frames.
 * scores: how sure the model must be of each kind that it names.
 * sound: a rise of `decibels` over the room's level, at least `floor` dBFS.
 */
export const SENSITIVITY = {
  low: {
    motion: { levels: 22, area: 0.005, steps: 4 },
    scores: { human: 0.6, vehicle: 0.5, animal: 0.5 },
    sound: { decibels: 20, floor: -40 }
  },
  medium: {
    motion: { levels: 16, area: 0.0015, steps: 3 },
    scores: { human: 0.5, vehicle: 0.4, animal: 0.4 },
    sound: { decibels: 14, floor: -52 }
  },
  high: {
    motion: { levels: 12, area: 0.0007, steps: 3 },
    scores: { human: 0.4, vehicle: 0.35, animal: 0.35 },
    sound: { decibels: 10, floor: -60 }
  }
}
