import { SENSITIVITY } from '../sensitivity.js'
import { WHOLE_FRAME, closeUp, overlap } from './boxes.js'

// A person counts only where something moved this recently, which keeps
// posters, coats on hooks and people outside the zones from alerting.
const MOVED_MS = 2000
const LEAST_OVERLAP = 0.4
const MOST_PATCHES = 4
// Two sightings within three looks make a person.
const LOOKS_REMEMBERED = 3
// The model is surer of itself than it should be in close-ups, which lack the
// surroundings, and takes an animal for a person now and then. Each of these
// doubts raises the score that a sighting needs.
const DOUBT = 0.1
const ANIMAL_MS = 10_000

// The time between looks. Fruitless ones slow down, so that a fire or a
// ticking clock does not keep a core busy.
const PACE_MS = { eager: 200, following: 500, moving: 700, stirring: 5000 }
const EAGER_LOOKS = 8
const NEW_MOVEMENT_MS = 3000
// A look at the still scene loads the model, so that the first visitor does not wait for that.
const WARM_UP_AFTER_MS = 15_000

/** Decides when and where the model looks, and when it has seen a person. */
export function createPersonDetector({ model, sensitivity }) {
  const { score } = SENSITIVITY[sensitivity].person
  let patches = []
  let sightings = []
  let misses = 0
  let lastLook = { at: -Infinity, view: WHOLE_FRAME }
  let lastStepAt = -Infinity
  let animalAt = -Infinity
  let warmUpAt
  let looking = false

  const confirmed = () => sightings.filter(Boolean).length >= 2

  function pause(at) {
    if (confirmed()) return PACE_MS.following
    if (misses < EAGER_LOOKS) return PACE_MS.eager
    return at - lastStepAt < MOVED_MS ? PACE_MS.moving : PACE_MS.stirring
  }

  /** Stays with a view that worked; otherwise the whole frame and close-ups take turns. */
  function nextView(frame) {
    const { view, candidate } = lastLook
    const wasWhole = view === WHOLE_FRAME
    const whole = sightings.at(-1) ? wasWhole : !wasWhole
    if (whole || !sightings.length) return WHOLE_FRAME
    const latest = patches.filter(({ at }) => at === patches.at(-1).at)
    return closeUp(candidate ?? latest[(misses >> 1) % latest.length], frame)
  }

  async function look(frame) {
    const { at } = frame
    const moved = patches
    const view = nextView(frame)
    warmUpAt = Infinity
    looking = true
    const figures = await model.findFigures(frame, view).finally(() => {
      looking = false
    })
    const movers = figures.filter((figure) =>
      moved.some((patch) => overlap(figure, patch) >= LEAST_OVERLAP)
    )
    if (movers.some(({ kind }) => kind === 'animal')) animalAt = at
    const doubts = [view !== WHOLE_FRAME, at - animalAt < ANIMAL_MS]
    const needed = score + DOUBT * doubts.filter(Boolean).length
    const candidate = movers.find(({ kind }) => kind === 'person')
    const seen = candidate?.score >= needed
    lastLook = { at, view, candidate }
    sightings = [...sightings, seen].slice(-LOOKS_REMEMBERED)
    misses = seen ? 0 : misses + 1
    return seen && confirmed() && candidate
  }

  /** Takes a frame and its motion; resolves to whether it shows a person. */
  async function push(frame, { blobs, stepped }) {
    const { at } = frame
    patches = [
      ...patches.filter((patch) => at - patch.at < MOVED_MS),
      ...blobs.slice(0, MOST_PATCHES).map((blob) => ({ ...blob, at }))
    ]
    if (stepped) {
      if (at - lastStepAt > NEW_MOVEMENT_MS) misses = 0
      lastStepAt = at
    }
    if (!patches.length) sightings = []
    warmUpAt ??= at + WARM_UP_AFTER_MS
    const due = patches.length > 0 && at - lastLook.at >= pause(at)
    return !looking && (due || at >= warmUpAt) && look(frame)
  }

  return { push }
}
