const SNAPSHOTS = 5
const SNAPSHOT_MS = 700
// The first ones come sooner, to replace whatever was passing in the very first grid.
const FIRST_SNAPSHOTS_MS = 200

/**
 * The scene without whatever passes through it: for each cell, the median of a few
 * recent grids. Something that stays for about two seconds becomes part of it.
 */
export function createBackground(length) {
  const snapshots = Array.from(
    { length: SNAPSHOTS },
    () => new Float32Array(length)
  )
  const median = new Float32Array(length)
  const spread = new Float32Array(length)
  let taken = 0
  let lastAt = -Infinity
  let stale = false

  function reset(cells, at) {
    for (const snapshot of [...snapshots, median]) snapshot.set(cells)
    spread.fill(0)
    taken = 1
    lastAt = at
    stale = false
  }

  function add(cells, at) {
    if (at - lastAt < (taken < SNAPSHOTS ? FIRST_SNAPSHOTS_MS : SNAPSHOT_MS))
      return
    snapshots[taken++ % SNAPSHOTS].set(cells)
    lastAt = at
    stale = true
  }

  /** Worked out only when asked for, which a still scene never does. */
  function read() {
    if (!stale) return median
    const [a, b, c, d, e] = snapshots
    const { min, max } = Math
    for (let i = 0; i < length; i++) {
      // Neither the lowest nor the highest of four values is the median of five.
      const one = max(min(a[i], b[i]), min(c[i], d[i]))
      const other = min(max(a[i], b[i]), max(c[i], d[i]))
      spread[i] = Math.abs(one - other)
      median[i] = max(min(one, other), min(max(one, other), e[i]))
    }
    stale = false
    return median
  }

  return { reset, add, read }
}
