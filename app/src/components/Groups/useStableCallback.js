import { useCallback, useLayoutEffect, useRef } from 'react'

/** Calls the latest `callback`, yet never changes, so that the rows of a long list are not drawn again. */
export function useStableCallback(callback) {
  const latest = useRef(callback)
  useLayoutEffect(() => {
    latest.current = callback
  })
  return useCallback((...args) => latest.current(...args), [])
}
