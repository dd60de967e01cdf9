import { useState } from 'react'

/** A view's `{width, height}`, which is zero until the view calls the `onLayout` given with it. */
export function useSize() {
  const [size, setSize] = useState({ width: 0, height: 0 })
  function onLayout({ nativeEvent: { layout } }) {
    // A browser lays out a screen that is behind another at no size.
    if (layout.width) setSize({ width: layout.width, height: layout.height })
  }
  return [size, onLayout]
}
