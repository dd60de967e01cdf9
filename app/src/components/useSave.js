import { useEffect, useRef } from 'react'
import { showError } from 'src/toasts'

/**
 * Gives `save(work, {onDone, onError})`. The user may close a dialog or leave a screen during
 * a slow save. Then neither is called, and a failure is shown as a toast.
 */
export function useSave() {
  const shown = useRef(false)
  useEffect(() => {
    shown.current = true
    return () => {
      shown.current = false
    }
  }, [])

  return async function save(work, { onDone, onError }) {
    try {
      const result = await work()
      if (shown.current) onDone?.(result)
    } catch (error) {
      if (shown.current) onError(error)
      else showError(error)
    }
  }
}
