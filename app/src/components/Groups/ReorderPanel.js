import { HStack, VStack } from '@gluestack-ui/themed'
import { createContext, useContext, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, FlatList, useWindowDimensions } from 'react-native'
import Animated from 'react-native-reanimated'
import { Button, Caption, Heading } from 'src/components'
import SortableRow from 'src/components/Groups/SortableRow'
import { useDrag, useDragStyle } from 'src/components/Groups/useDrag'
import { useStableCallback } from 'src/components/Groups/useStableCallback'
import { useBackKey } from 'src/components/useBackKey'

const ROW_HEIGHT = 60
const DragContext = createContext(null)

// The cell moves, not the row inside it: only a cell can rise above its neighbours.
function DraggedCell({ index, style, onLayout, children }) {
  const dragStyle = useDragStyle(useContext(DragContext), index)
  return (
    <Animated.View style={[style, dragStyle]} onLayout={onLayout}>
      {children}
    </Animated.View>
  )
}

/** Puts `items` (`{id, name, icon}`) in order. Each move gives `onReorder` the ids that it shifted. */
export default function ReorderPanel({ title, items, onReorder, onDone }) {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const rowHeight = Math.round(ROW_HEIGHT * Math.max(1, fontScale))
  const [lastMove, setLastMove] = useState(null)

  const move = useStableCallback((id, to) => {
    const ids = items.map((item) => item.id)
    const from = ids.indexOf(id)
    if (from < 0) return
    ids.splice(to, 0, ...ids.splice(from, 1))
    onReorder(ids.slice(Math.min(from, to), Math.max(from, to) + 1))
    const { name } = items[from]
    const said = t('groups.order.moved', {
      name,
      place: to + 1,
      total: ids.length
    })
    setLastMove(said)
    AccessibilityInfo.announceForAccessibility(said)
  })
  useBackKey(onDone)
  const count = items.length
  const { list, drag, gestureFor } = useDrag({ rowHeight, count, onDrop: move })

  return (
    <VStack flex={1} w="$full" maxWidth={720} alignSelf="center">
      <HStack p="$4" space="md" alignItems="center">
        <VStack flex={1}>
          <Heading level={2}>{title}</Heading>
          <Caption role="status" numberOfLines={1}>
            {lastMove ?? t('groups.order.help')}
          </Caption>
        </VStack>
        <Button label={t('common.done')} onPress={onDone} />
      </HStack>
      <DragContext value={drag}>
        <FlatList
          {...list}
          data={items}
          initialNumToRender={14}
          removeClippedSubviews={false}
          CellRendererComponent={DraggedCell}
          getItemLayout={(_, index) => ({
            index,
            length: rowHeight,
            offset: index * rowHeight
          })}
          renderItem={({ item, index }) => (
            <SortableRow
              id={item.id}
              name={item.name}
              icon={item.icon}
              index={index}
              last={index === count - 1}
              height={rowHeight}
              gestureFor={gestureFor}
              onMove={move}
            />
          )}
        />
      </DragContext>
    </VStack>
  )
}
