import { WHOLE_FRAME, viewOf } from './boxes.js'
import { createSightings } from './sightings.js'

// A patch draws the model's attention for this long.
const PATCH_MS = 2000
const MAX_PATCHES = 4

// The time between inferences. They are urgent while a movement is new, or a sighting
// awaits its second. Then they slow down, so that a tree or a fire keeps no core busy.
const PAUSE_MS = { urgent: 200, following: 700, stirring: 2000 }
// How many are urgent after a calm spell, and after a new thing sets off in a busy scene.
const URGENT_RUNS = { afterCalm: 8, newTrack: 3 }
// Someone close to the camera may be too large to be followed as one patch.
const LARGE_PATCH = 0.02
const CALM_MS = 3000
// One inference on the still scene loads the model, so that the first visitor does not wait for that.
const WARM_UP_AFTER_MS = 15_000

/** Decides when the model is shown one camera's frames, and which part of them. */
export function createFigureDetector({ model, sensitivity, human }) {
  const sightings = createSightings({ sensitivity })
  const knownTracks = new WeakSet()
  let frame
  let patches = []
  let last = { at: -Infinity, view: null, seen: [], confirmed: [] }
  let runs = 0
  let urgentRuns = 0
  let movedAt = -Infinity
  let urgedAt = -Infinity
  let warmUpAt = human ? null : Infinity
  let waiting = false

  function notePatches(fresh, at) {
    patches = [
      ...patches.filter((patch) => at - patch.at < PATCH_MS),
      ...fresh.slice(0, MAX_PATCHES).map((patch) => ({ ...patch, at }))
    ]
    if (!patches.length) {
      sightings.forget()
      last = { at: last.at, view: null, seen: [], confirmed: [] }
    }
    if (!fresh.length) return
    if (at - movedAt > CALM_MS) urgentRuns = URGENT_RUNS.afterCalm
    movedAt = at
    const setOff = fresh.find(
      ({ moving, track }) => moving && !knownTracks.has(track)
    )
    if (setOff && at - urgedAt > CALM_MS) {
      knownTracks.add(setOff.track)
      urgentRuns = Math.max(urgentRuns, URGENT_RUNS.newTrack)
      urgedAt = at
    }
  }

  const hasPerson = (figures) => figures.some(({ kind }) => kind === 'human')

  function isUrgent() {
    if (hasPerson(last.confirmed)) return false
    return urgentRuns > 0 || last.seen.length > last.confirmed.length
  }

  function pause() {
    if (isUrgent()) return PAUSE_MS.urgent
    const isFollowing =
      last.seen.length > 0 ||
      patches.some(({ moving, w, h }) => moving || w * h >= LARGE_PATCH)
    return isFollowing ? PAUSE_MS.following : PAUSE_MS.stirring
  }

  /** Stays with a view that has just shown something new. Otherwise a view of the movement and the whole frame take turns. */
  function nextView() {
    if (!patches.length) return WHOLE_FRAME
    const stays = hasPerson(last.seen) || last.seen.length > last.confirmed.length
    const wasWhole = last.view === WHOLE_FRAME
    if (last.view && stays === wasWhole) return WHOLE_FRAME
    if (last.candidate?.kind === 'human') return viewOf(last.candidate, frame)
    const latest = patches.filter(({ at }) => at === patches.at(-1).at)
    const moving = latest.filter((patch) => patch.moving)
    const choices = moving.length ? moving : latest
    const turn = stays || !last.view ? 0 : runs >> 1
    return viewOf(choices[turn % choices.length], frame)
  }

  /** Runs when this camera's turn has come, on the newest frame. */
  async function infer() {
    // The next frame overwrites this one's pixels.
    const kept = { ...frame, yuv: new Uint8Array(frame.yuv) }
    const shown = { at: frame.at, view: nextView(), patches }
    const figures = await model.findFigures(kept, shown.view)
    last = { at: shown.at, view: shown.view, ...sightings.add(figures, shown) }
    runs++
    urgentRuns = hasPerson(last.confirmed) ? 0 : Math.max(0, urgentRuns - 1)
    return last.confirmed.map(({ kind, score, ...box }) => ({
      kind,
      score,
      box,
      frame: kept
    }))
  }

  /** Takes a frame and its patches. Resolves to the figures `{kind, score, box, frame}` that it led to. */
  async function push(newest, fresh) {
    frame = newest
    const { at } = frame
    notePatches(fresh, at)
    warmUpAt ??= at + WARM_UP_AFTER_MS
    const due = patches.length > 0 && at - last.at >= pause()
    if (waiting || !(due || at >= warmUpAt)) return []
    warmUpAt = Infinity
    waiting = true
    return model
      .enqueue(infer, { urgent: due && isUrgent() })
      .finally(() => (waiting = false))
  }

  return { push }
}
