const MAX_RESULTS = 5000

/** Keeps the results of a pure function of one string. Callers share them, so must not change them. */
export function memoize(compute) {
  const results = new Map()
  return (text) => {
    if (!results.has(text)) {
      if (results.size === MAX_RESULTS) results.clear()
      results.set(text, compute(text))
    }
    return results.get(text)
  }
}
