import { useEffect } from 'react'

export function useKeepAwake() {
  useEffect(() => {
    // A browser that is saving power refuses, and the screen merely dims as usual.
    const lock = navigator.wakeLock?.request('screen').catch(() => null)
    return () => {
      lock?.then((held) => held?.release())
    }
  }, [])
}

// A page cannot change the brightness.
export const brighten = null
