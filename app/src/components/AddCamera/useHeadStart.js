import { useEffect, useRef } from 'react'
import { startTone } from 'src/components/AddCamera/playTone'
import { wait } from 'src/components/AddCamera/wait'
import { openOutput } from 'src/platform/sound'

const LONGEST_MS = 500

/**
 * Drawing the next screen takes longer than making the tone, and holds up the player. So the
 * result starts the tone first, and resolves to it once it sounds, for `useTone` to take over.
 */
export function useHeadStart(soon) {
  const latest = useRef(null)
  const gone = useRef(false)

  useEffect(() => (soon ? openOutput?.() : undefined), [soon])
  useEffect(() => {
    gone.current = false
    return () => {
      gone.current = true
      latest.current?.stop()
    }
  }, [])

  return async (sealed) => {
    if (gone.current) return null
    latest.current?.stop()
    const tone = (latest.current = startTone(sealed))
    await Promise.race([tone.began, wait(LONGEST_MS, tone.signal)])
    return tone
  }
}
