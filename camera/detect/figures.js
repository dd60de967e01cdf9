import { WHOLE_FRAME, enclosing, fit, overlap, viewOf } from './boxes.js'
import { createSightings } from './sightings.js'

// A patch draws the model's attention for this long.
const PATCH_MS = 2000
const MAX_PATCHES = 4

// The time between inferences. They are urgent while a movement is new, or a sighting
// awaits its second. Then they slow down, so that a tree or a fire keeps no core busy.
const PAUSE_MS = { urgent: 200, following: 700, stirring: 2000 }
// How many are urgent after a calm spell, and after a new thing sets off in a busy scene.
const URGENT_RUNS = { afterCalm: 8, newTrack: 3 }
const CALM_MS = 3000
// Each urgent one uses up an allowance that grows back, since on a busy road all is new.
const ALLOWANCE = { max: 12, perSecond: 0.7 }
// Someone close to the camera may be too large to be followed as one patch.
const LARGE_PATCH = 0.02
// A thing that turns or pauses gets a new track. It is not new if it fits an old patch this well.
const KNOWN_FIT = 0.2
// One inference on the still scene loads the model, so that the first visitor does not wait for that.
const WARM_UP_AFTER_MS = 15_000

const NOTHING_SEEN = { view: null, seen: [], confirmed: [] }
const hasPerson = (figures) => figures.some(({ kind }) => kind === 'human')

/** Decides when the model is shown one camera's frames, and which part of them. */
export function createFigureDetector({ model, sensitivity, human }) {
  const sightings = createSightings({ sensitivity })
  const knownTracks = new WeakSet()
  let frame
  let patches = []
  let last = { ...NOTHING_SEEN, at: -Infinity }
  let runs = 0
  let urgentRuns = 0
  let movedAt = -Infinity
  let newestTrack = null
  let shownTrack = null
  let allowance = ALLOWANCE.max
  let warmUpAt = human ? null : Infinity
  let waiting = false

  function notePatches(fresh, at) {
    patches = [
      ...patches.filter((patch) => at - patch.at < PATCH_MS),
      ...fresh.slice(0, MAX_PATCHES).map((patch) => ({ ...patch, at }))
    ]
    if (!patches.length) {
      sightings.forget()
      last = { ...NOTHING_SEEN, at: last.at }
    }
    if (!fresh.length) return
    if (at - movedAt > CALM_MS) urgentRuns = URGENT_RUNS.afterCalm
    movedAt = at
    // Of several that set off together, the largest comes last and is kept.
    for (const patch of fresh.toReversed()) {
      if (!patch.moving || knownTracks.has(patch.track)) continue
      knownTracks.add(patch.track)
      const isNew = !patches.some(
        (other) =>
          other.moving &&
          other.track !== patch.track &&
          fit(other, patch) > KNOWN_FIT
      )
      if (!isNew) continue
      newestTrack = patch.track
      urgentRuns = Math.max(urgentRuns, URGENT_RUNS.newTrack)
    }
  }

  const awaitsSecondSighting = () => last.seen.length > last.confirmed.length

  function isUrgent() {
    if (!patches.length || hasPerson(last.confirmed)) return false
    if (hasPerson(last.seen)) return true
    return allowance >= 1 && (urgentRuns > 0 || awaitsSecondSighting())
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
    const stays = hasPerson(last.seen) || awaitsSecondSighting()
    const isNew = newestTrack !== shownTrack && !stays
    const wasWhole = last.view === WHOLE_FRAME
    if (last.view && !isNew && stays === wasWhole) return WHOLE_FRAME
    if (last.candidate) return viewOf(last.candidate, frame)
    const latest = patches.filter(({ at }) => at === patches.at(-1).at)
    const newest = latest.find(({ track }) => track === newestTrack)
    if (newest && (stays || urgentRuns > 0)) {
      // Someone close by shows as several patches, such as head and legs.
      const view = viewOf(newest, frame)
      const parts = latest.filter((patch) => overlap(patch, view) > 0)
      return viewOf(enclosing(parts), frame)
    }
    return viewOf(
      latest[stays || !last.view ? 0 : (runs >> 1) % latest.length],
      frame
    )
  }

  /** Runs when this camera's turn has come, on the newest frame. */
  async function infer() {
    if (isUrgent()) allowance = Math.max(0, allowance - 1)
    // The next frame overwrites this one's pixels.
    const kept = { ...frame, yuv: new Uint8Array(frame.yuv) }
    const shown = { at: frame.at, view: nextView(), patches }
    shownTrack = newestTrack
    const figures = await model.findFigures(kept, shown.view)
    const { at, view } = shown
    last = { at, view, ...sightings.add(figures, shown) }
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
    const { at } = newest
    const seconds = (at - (frame?.at ?? at)) / 1000
    allowance = Math.min(
      ALLOWANCE.max,
      allowance + seconds * ALLOWANCE.perSecond
    )
    frame = newest
    notePatches(fresh, at)
    warmUpAt ??= at + WARM_UP_AFTER_MS
    const due = patches.length > 0 && at - last.at >= pause()
    if (waiting || !(due || at >= warmUpAt)) return []
    warmUpAt = Infinity
    waiting = true
    return model.enqueue(infer, isUrgent).finally(() => (waiting = false))
  }

  return { push }
}
