import { SENSITIVITY } from '../sensitivity.js'
import { WHOLE_FRAME, closeUp, overlap } from './boxes.js'

// A person counts only where something moved this recently, which keeps
// posters, coats on hooks and people outside the zones from alerting.
const MOVED_MS = 2000
const LEAST_OVERLAP = 0.4
const MOST_PATCHES = 4
// Two sightings within three looks make a person.
const LOOKS_REMEMBERED = 3

// The time between looks. Fruitless ones slow down, so that a fire or a
// ticking clock does not keep a core busy.
const PACE_MS = { eager: 200, following: 500, moving: 700, stirring: 5000 }
const EAGER_LOOKS = 8
const NEW_MOVEMENT_MS = 3000

/** Decides when and where the model looks, and when it has seen a person. */
export function createPersonDetector({ model, sensitivity }) {
  const { score } = SENSITIVITY[sensitivity].person
  let patches = []
  let sightings = []
  let misses = 0
  let lastLook = { at: -Infinity, view: WHOLE_FRAME }
  let lastStepAt = -Infinity
  let looking = false

  const confirmed = () => sightings.filter(Boolean).length >= 2

  function pause(at) {
    if (confirmed()) return PACE_MS.following
    if (misses < EAGER_LOOKS) return PACE_MS.eager
    return at - lastStepAt < MOVED_MS ? PACE_MS.moving : PACE_MS.stirring
  }

  /** Stays with a view that worked; otherwise the whole frame and close-ups take turns. */
  function nextView(frame) {
    const person = sightings.at(-1)
    if (person)
      return lastLook.view === WHOLE_FRAME
        ? WHOLE_FRAME
        : closeUp(person, frame)
    if (misses % 2 === 0) return WHOLE_FRAME
    const latest = patches.filter(({ at }) => at === patches.at(-1).at)
    return closeUp(latest[(misses >> 1) % latest.length], frame)
  }

  async function look(frame) {
    const moved = patches
    lastLook = { at: frame.at, view: nextView(frame) }
    looking = true
    const people = await model.findPeople(frame, lastLook.view).finally(() => {
      looking = false
    })
    const person = people.find(
      (box) =>
        box.score >= score &&
        moved.some((patch) => overlap(box, patch) >= LEAST_OVERLAP)
    )
    sightings = [...sightings, person].slice(-LOOKS_REMEMBERED)
    misses = person ? 0 : misses + 1
    return Boolean(person) && confirmed()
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
    if (!patches.length || looking || at - lastLook.at < pause(at)) return false
    return look(frame)
  }

  return { push }
}
