const WINDOW_FRAMES = 90
const MIN_FRAMES = 6
const USUAL_STEP_MS = 50
// A frame cannot have been taken after it arrived, but the estimate of its time may be this far off.
const MAX_LEAD_MS = 200
const MAX_SILENCE_MS = 8000
const PULL = 0.1

/** The frame among `frames[from]` to `frames[to - 1]` that the network held up least. */
function quickest(frames, from, to, rate) {
  let best = frames[from]
  for (let i = from + 1; i < to; i++) {
    const { stamp, arrival } = frames[i]
    if (arrival - best.arrival <= (stamp - best.stamp) * rate) best = frames[i]
  }
  return best
}

/**
 * Returns a function that places a source's timestamps on this process's clock.
 *
 * Stamps give frames their even spacing, which Wi-Fi would spoil, but cameras get them wrong in every way: they stray,
 * jump, stand still or run at the wrong rate. So a step that cannot be true counts as a usual one, and the rate is
 * measured against the arrivals of the frames that were held up least.
 */
export function createTimeline() {
  let recent = []
  let usual = USUAL_STEP_MS
  let rate = 1
  let lastTime, at

  return (time, now = performance.now()) => {
    const last = recent.at(-1)
    let step = time - lastTime
    lastTime = time
    if (!last || now - last.arrival > MAX_SILENCE_MS) {
      recent = [{ stamp: 0, arrival: now }]
      return (at = now)
    }
    if (step >= 1 && at + step * rate < now + MAX_LEAD_MS)
      usual += (Math.min(step, 2 * usual) - usual) * PULL
    else step = usual
    const stamp = last.stamp + step
    recent.push({ stamp, arrival: now })
    if (recent.length > WINDOW_FRAMES) recent.shift()

    at += step * rate
    const { length } = recent
    if (length >= MIN_FRAMES) {
      const third = Math.floor(length / 3)
      const early = quickest(recent, 0, third, rate)
      const late = quickest(recent, length - third, length, rate)
      rate = (late.arrival - early.arrival) / (late.stamp - early.stamp)
      at += (late.arrival + (stamp - late.stamp) * rate - at) * PULL
    }
    return (at = Math.min(at, now))
  }
}
