import { HStack, Text } from '@gluestack-ui/themed'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import GripVertical from 'lucide-react-native/icons/grip-vertical'
import { memo, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { CARD, Icon, IconButton } from 'src/components'

const GAP = 4

/** A row that moves by its handle, or by two buttons for keyboards and screen readers. */
function SortableRow({
  id,
  name,
  icon,
  index,
  last,
  height,
  gestureFor,
  onMove
}) {
  const { t } = useTranslation()
  const gesture = useMemo(() => gestureFor(id, index), [gestureFor, id, index])
  return (
    <HStack
      {...CARD}
      mx="$4"
      alignItems="center"
      pr="$1"
      style={{ height: height - GAP, marginBottom: GAP }}
    >
      <GestureDetector gesture={gesture}>
        <View testID={`handle-${name}`} style={styles.handle} aria-hidden>
          <Icon as={GripVertical} color="muted" />
        </View>
      </GestureDetector>
      {icon && <Icon as={icon} />}
      <Text flex={1} px="$2" bold color="$heading" numberOfLines={2}>
        {name}
      </Text>
      <IconButton
        icon={ArrowUp}
        label={t('groups.order.up', { name })}
        disabled={index === 0}
        onPress={() => onMove(id, index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('groups.order.down', { name })}
        disabled={last}
        onPress={() => onMove(id, index + 1)}
      />
    </HStack>
  )
}

export default memo(SortableRow)

const styles = StyleSheet.create({
  handle: {
    width: 48,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer'
  }
})
