import { useCallback, useRef } from 'react'

/** Keeps the open tab in the middle of the strip, and lets the arrow, Home and End keys move along it. */
export function useStripScroll(tabs, index, onSelect) {
  const scroller = useRef(null)
  const row = useRef(null)
  const state = useRef({ width: 0, tab: null, byKeyboard: false })

  const onShown = useCallback((tab) => {
    state.current.tab = tab
    if (state.current.byKeyboard) tab.focus()
    state.current.byKeyboard = false
    if (!state.current.width) return
    tab?.measureLayout(row.current, (x, _, width) =>
      scroller.current?.scrollTo({ x: x + (width - state.current.width) / 2 })
    )
  }, [])
  function onLayout({ nativeEvent }) {
    state.current.width = nativeEvent.layout.width
    onShown(state.current.tab)
  }
  function onKeyDown(event) {
    const place = {
      ArrowLeft: index - 1,
      ArrowRight: index + 1,
      Home: 0,
      End: tabs.length - 1
    }[event.key]
    const next = tabs[place]
    if (!next || place === index) return
    event.preventDefault()
    state.current.byKeyboard = true
    onSelect(next.key)
  }
  return { scroller, row, onShown, onLayout, onKeyDown }
}
