import { HStack, Text, VStack } from '@gluestack-ui/themed'
import { kindOfLabel, mainKind } from 'protocol'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Badge, Thumbnail, Touchable } from 'src/components'
import { describeLength, KIND_STYLES } from 'src/components/Events/kinds'
import { useWaitsForCamera } from 'src/components/Events/useWaitsForCamera'
import { formatTime } from 'src/dates'
import { useColors } from 'src/theme'

function EventRow({ event, selected, onSelect }) {
  const { t } = useTranslation()
  const colors = useColors()
  const waitsForCamera = useWaitsForCamera(event)
  const kind = mainKind(event)
  const kinds = new Set(
    [kind, ...event.labels.map(kindOfLabel)].filter(Boolean)
  )
  return (
    <Touchable
      testID="event-row"
      aria-current={selected}
      accessibilityState={{ selected }}
      onPress={() => onSelect(event.id)}
      style={[
        styles.row,
        {
          backgroundColor: selected ? colors.selected : colors.card,
          borderColor: selected ? colors.focus : colors.border
        }
      ]}
    >
      <Thumbnail
        url={event.thumbnailUrl}
        icon={KIND_STYLES[kind].icon}
        style={styles.thumbnail}
      />
      <VStack flex={1} space="xs">
        <Text bold color="$heading" numberOfLines={1}>
          {event.cameraName}
        </Text>
        <HStack alignItems="center" space="sm" flexWrap="wrap">
          {[...kinds].map((each) => (
            <Badge
              key={each}
              label={t(`kinds.${each}.name`)}
              {...KIND_STYLES[each]}
            />
          ))}
          {event.clipStatus === 'failed' && (
            <Badge
              label={t(event.clipDamaged ? 'events.damaged' : 'events.noClip')}
            />
          )}
        </HStack>
      </VStack>
      <VStack alignItems="flex-end" space="xs">
        <Text size="sm" color="$heading">
          {formatTime(event.startedAt)}
        </Text>
        <Text size="xs" color="$muted">
          {waitsForCamera
            ? t('events.waitsForCamera')
            : describeLength(event, t)}
        </Text>
      </VStack>
    </Touchable>
  )
}

export default memo(EventRow)

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
    paddingRight: 12,
    marginBottom: 4,
    borderWidth: 1,
    borderRadius: 6
  },
  thumbnail: { width: 96 }
})
