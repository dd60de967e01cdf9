import { useEffect, useReducer } from 'react'
import { format } from 'timeago.js'

const REFRESH_MS = 30_000

/** Such as "2 minutes ago", kept up to date. */
export function useTimeAgo(time) {
  const [, refresh] = useReducer((ticks) => ticks + 1, 0)
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_MS)
    return () => clearInterval(timer)
  }, [])
  // A clock that is behind the server's would otherwise say "in 20 seconds".
  return time && format(Math.min(Date.parse(time), Date.now()))
}
