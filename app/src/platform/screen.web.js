import { useEffect } from 'react'

// A hidden page loses its lock, and Safari grants the first one only after a tap.
const CHANCES = ['visibilitychange', 'click']

export function useKeepAwake() {
  useEffect(() => {
    let lock = Promise.resolve(null)
    // A browser that is saving power refuses, and the screen merely dims as usual.
    const request = () =>
      navigator.wakeLock?.request('screen').catch(() => null)
    function hold() {
      lock = lock.then((held) => (held && !held.released ? held : request()))
    }
    hold()
    CHANCES.forEach((name) => document.addEventListener(name, hold, true))
    return () => {
      CHANCES.forEach((name) => document.removeEventListener(name, hold, true))
      lock.then((held) => held?.release())
    }
  }, [])
}

// A page cannot change the brightness.
export const brighten = null
