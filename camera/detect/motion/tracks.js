// A track follows one thing from frame to frame. Its `steps` are the patches in which it moved.
import { lengthOf, touches } from './patches.js'

// Patches further apart in time than this belong to different things.
const MAX_GAP_MS = 1300
const HIDDEN_MS = 350
const HISTORY_MS = 3000
// From one frame to the next, a thing goes at most about its own length, and its patch at
// most quadruples. Raindrops and insects jump further, so they make no track.
const MAX_JUMP = 1.1
const MAX_GROWTH = 4
// A flash is a patch that was gone in the next frame. With more than this many at once,
// a patch continues only a track that it touches.
const MAX_FLASHES = 2
// This many flashes within `ms` are rain.
const RAIN = { flashes: 8, ms: 2500, timesLarger: 1.5 }
// A long path is measured between steps this far apart, so that the frame rate does not matter.
const PATH_MS = 180
// Steps that point this steeply down the picture may be snow, or drops on the lens.
const FALLING = 0.9

/**
 * The ways in which a track counts as motion: the busier its surroundings, the further
 * and straighter it must go. Each is judged on the last `steps` steps, or the last `ms` if
 * that holds more. The other fields are the least values of what `describe` gives.
 */
const WAYS_TO_MOVE = [
  // It sets off across calm ground.
  {
    steps: 3,
    ms: 0,
    size: 1,
    prominence: 0.75,
    distance: 2,
    straightness: 0.7
  },
  // The same, but small or faint.
  {
    steps: 4,
    ms: 600,
    size: 0.75,
    prominence: 0.65,
    distance: 2,
    straightness: 0.6
  },
  // It keeps moving on one spot, and little else stirs there.
  { steps: 4, ms: 1200, size: 0.7, prominence: 0.55, distance: 1 },
  // It is so far off that only a part of it shows, but it goes a long way.
  {
    steps: 5,
    ms: 1400,
    size: 0.4,
    prominence: 0.35,
    distance: 10,
    straightness: 0.8,
    notFalling: 1
  },
  // It travels past leaves, or through rain.
  {
    steps: 4,
    ms: 800,
    size: 2,
    prominence: 0.4,
    distance: 6,
    straightness: 0.9,
    notFalling: 1
  },
  // A solid body travels through the thick of them.
  {
    steps: 4,
    ms: 800,
    size: 3,
    uniformity: 0.85,
    distance: 8,
    straightness: 0.9,
    notFalling: 1
  }
]

const distanceBetween = ({ centre: a }, { centre: b }) =>
  Math.hypot(a.x - b.x, a.y - b.y)

/**
 * `size` is in multiples of `minArea`, and `distance` in cells. `prominence` is a patch's
 * share of all that stirs around it or flashes anywhere: near 1 for a walker in a calm
 * yard, and near 0 for a branch or a raindrop.
 */
function describe(steps, minArea) {
  const mean = (name) =>
    steps.reduce((sum, step) => sum + step[name], 0) / steps.length
  const [first, last] = [steps[0], steps.at(-1)]
  const distance = distanceBetween(first, last)
  let [path, from] = [0, first]
  for (const step of steps) {
    if (steps.length > 4 && step.at - from.at < PATH_MS && step !== last)
      continue
    path += distanceBetween(from, step)
    from = step
  }
  return {
    size: mean('watchedArea') / minArea,
    prominence: mean('prominence'),
    uniformity: mean('uniformity'),
    distance,
    straightness: distance / path,
    notFalling: Number(last.centre.y - first.centre.y <= FALLING * distance)
  }
}

function movesInWay(all, { steps, ms, ...least }, minArea) {
  const { at } = all.at(-1)
  if (all.length < steps || at - all[0].at < ms) return false
  const recent = all.filter(
    (step, i) => at - step.at <= ms || i >= all.length - steps
  )
  const measures = describe(recent, minArea)
  return Object.entries(least).every(([name, min]) => measures[name] >= min)
}

/** How badly a patch continues a track: 0 at best, and Infinity if it cannot. */
function mismatch({ steps }, patch, mayJump) {
  const last = steps.at(-1)
  if (!mayJump && !touches(last, patch)) return Infinity
  const jump =
    distanceBetween(last, patch) / Math.max(lengthOf(last), lengthOf(patch))
  const growth = Math.abs(Math.log(patch.area / last.area))
  if (jump > MAX_JUMP || growth > Math.log(MAX_GROWTH)) return Infinity
  return jump + growth / 3
}

function bestTrack(tracks, patch, mayJump) {
  let best = { track: null, cost: Infinity }
  for (const track of tracks) {
    const cost = mismatch(track, patch, mayJump)
    if (cost < best.cost) best = { track, cost }
  }
  return best.track
}

export function createTracker({ minArea, minSteps }) {
  let tracks = []
  let recentFlashes = []

  /** In rain, a thing must be larger than the drops. */
  function areaThatCounts() {
    if (recentFlashes.length < RAIN.flashes) return minArea
    const areas = recentFlashes.map(({ area }) => area).sort((a, b) => a - b)
    return Math.max(minArea, RAIN.timesLarger * areas[areas.length >> 1])
  }

  function step(track, patch) {
    track.steps = [
      ...track.steps.filter(({ at }) => patch.at - at <= HISTORY_MS),
      patch
    ]
    const area = areaThatCounts()
    track.moving ||=
      track.steps.length >= minSteps &&
      WAYS_TO_MOVE.some((way) => movesInWay(track.steps, way, area))
  }

  /** Takes a frame's patches, largest first, and gives the track of each. */
  function follow(patches, at) {
    const free = new Set(
      tracks.filter(({ seenAt }) => at - seenAt <= MAX_GAP_MS)
    )
    const flashes = [...free]
      .filter(({ moving, missed }) => !moving && !missed)
      .map((track) => ({ ...track.steps.at(-1), track }))
      .filter((last) => !patches.some((patch) => touches(last, patch)))
    const mayJump = flashes.length <= MAX_FLASHES

    const followed = patches.map((patch) => {
      const track = bestTrack(free, patch, mayJump) ?? {
        steps: [],
        moving: false
      }
      free.delete(track)
      const others = flashes
        .filter((flash) => flash.track !== track)
        .reduce((sum, { area }) => sum + area, patch.stirredAround)
      const prominence = patch.area / (patch.area + others)
      if (patch.moved || !track.steps.length)
        step(track, { ...patch, prominence, at })
      return Object.assign(track, { seenAt: at, missed: false })
    })

    recentFlashes = [
      ...recentFlashes.filter((flash) => at - flash.at < RAIN.ms),
      ...flashes.filter(({ track }) => free.has(track))
    ]
    // A track survives one frame without a patch, and in a calm picture a moment longer.
    const hiddenMs =
      patches.length + flashes.length <= MAX_FLASHES ? HIDDEN_MS : 0
    const waiting = [...free].filter(
      ({ missed, seenAt }) => !missed || at - seenAt < hiddenMs
    )
    for (const track of waiting) track.missed = true
    tracks = [...followed, ...waiting]
    return followed
  }

  return { follow }
}
