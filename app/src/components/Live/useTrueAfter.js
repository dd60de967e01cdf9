import { useEffect, useState } from 'react'

/** Follows `value`, but turns true only `delayMs` after it. */
export function useTrueAfter(value, delayMs) {
  const [held, setHeld] = useState(false)
  useEffect(() => {
    if (!value) return
    const timer = setTimeout(setHeld, delayMs, true)
    return () => {
      clearTimeout(timer)
      setHeld(false)
    }
  }, [value, delayMs])
  return value && held
}
