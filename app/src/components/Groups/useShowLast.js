import { useRef } from 'react'

const SETTLE_MS = 2000

/**
 * Scrolls a FlatList to its end. Rows that are not drawn yet have no height, so
 * the end is followed for as long as it takes them to appear.
 */
export function useShowLast() {
  const ref = useRef(null)
  const followUntil = useRef(0)
  function follow() {
    if (Date.now() < followUntil.current)
      ref.current?.getNativeScrollRef().scrollToEnd({ animated: false })
  }
  function showLast() {
    followUntil.current = Date.now() + SETTLE_MS
    follow()
  }
  return { list: { ref, onContentSizeChange: follow }, showLast }
}
