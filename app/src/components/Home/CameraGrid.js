import { useEffect, useRef, useState } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'

const MIN_CARD_WIDTH = 290
const MIN_ROW_WIDTH = 340
const GAP = 12

const RETRY_MS = 100

/** Scrolls a list to the row at `index`, if that is not negative, and then calls `onDone`. */
function useScrollTo(index, onDone) {
  const ref = useRef(null)
  const missed = useRef(false)
  useEffect(() => {
    if (index < 0) return undefined
    const timer = setInterval(() => {
      missed.current = false
      ref.current.scrollToIndex({ index, viewPosition: 0.5, animated: false })
      if (!missed.current) onDone()
    }, RETRY_MS)
    return () => clearInterval(timer)
  }, [index, onDone])

  // A row has no position until it is drawn, which happens once the list is near it.
  function onScrollToIndexFailed({ averageItemLength }) {
    missed.current = true
    ref.current.scrollToOffset({
      offset: averageItemLength * index,
      animated: false
    })
  }
  return { ref, onScrollToIndexFailed }
}

/** One column from edge to edge on a phone, and inset columns where more fit. It scrolls to the camera `reveal`. */
export default function CameraGrid({
  cameras,
  width,
  compact,
  reveal,
  onRevealed,
  header,
  empty,
  renderCard
}) {
  const fitting = Math.max(
    1,
    Math.floor((width - 32) / (compact ? MIN_ROW_WIDTH : MIN_CARD_WIDTH))
  )
  const [columns, setColumns] = useState(fitting)
  // In a browser the width is zero while another screen covers Home, and the list must keep its place.
  if (width > 0 && fitting !== columns) setColumns(fitting)
  const row = Math.floor(cameras.findIndex(({ id }) => id === reveal) / columns)
  const scrolling = useScrollTo(row, onRevealed)
  const inset = columns > 1
  const cell = inset
    ? { width: `${100 / columns}%`, padding: GAP / 2 }
    : !compact && styles.fullCell
  return (
    <FlatList
      key={columns}
      {...scrolling}
      style={styles.list}
      data={cameras}
      numColumns={columns}
      initialNumToRender={compact ? 8 : 3}
      maxToRenderPerBatch={2}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      columnWrapperStyle={inset ? styles.row : undefined}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      renderItem={({ item }) => (
        <View style={cell}>{renderCard(item, inset)}</View>
      )}
    />
  )
}

const styles = StyleSheet.create({
  // Otherwise a browser takes the swipe to the previous tab for its own Back.
  list: { touchAction: 'pan-y pinch-zoom' },
  content: { paddingBottom: 16 },
  row: { paddingHorizontal: 16 - GAP / 2 },
  fullCell: { paddingBottom: 8 }
})
