import { useEffect, useState } from 'react'
import { useForeground } from 'src/components/useForeground'
import { startTimer } from 'src/platform/backgroundTimer'

/** Whole seconds until `deadline`. The clock decides, since iOS stops timers while the app is away. */
export function useCountdown(deadline) {
  const foreground = useForeground()
  const [now, setNow] = useState(Date.now)

  useEffect(() => {
    let cancel
    function tick() {
      const left = deadline - Date.now()
      setNow(Date.now())
      if (left > 0)
        cancel = startTimer(tick, foreground ? left % 1000 || 1000 : left)
    }
    tick()
    return () => cancel?.()
  }, [deadline, foreground])

  return Math.max(0, Math.ceil((deadline - now) / 1000))
}
