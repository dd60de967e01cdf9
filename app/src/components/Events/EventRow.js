import { HStack, Text, VStack } from '@gluestack-ui/themed'
import { kindOfLabel, mainKind, outranks } from 'protocol'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { shallowEqual } from 'react-redux'
import { Badge, Thumbnail, Touchable } from 'src/components'
import { describeLength, KIND_STYLES } from 'src/components/Events/kinds'
import { useWaitsForCamera } from 'src/components/Events/useWaitsForCamera'
import { nextToPlay } from 'src/components/Events/visits'
import { formatMoment, formatTime } from 'src/dates'
import { useColors } from 'src/theme'

/** One entry of the list: the events of a `visit`, which are mostly just one. */
function EventRow({ visit, dated, selected, onSelect }) {
  const { t } = useTranslation()
  const colors = useColors()
  const event = visit.reduce((best, each) =>
    outranks(mainKind(each), mainKind(best)) ? each : best
  )
  const waitsForCamera = useWaitsForCamera(event)
  const kind = mainKind(event)
  const labels = visit.flatMap((each) => each.labels)
  const kinds = new Set([kind, ...labels.map(kindOfLabel)].filter(Boolean))
  const playable = nextToPlay(visit)

  function describe() {
    if (visit.length > 1) return t('events.clips', { count: visit.length })
    return waitsForCamera
      ? t('events.waitsForCamera')
      : describeLength(event, t)
  }

  return (
    <Touchable
      testID="event-row"
      aria-current={selected}
      accessibilityState={{ selected }}
      onPress={() => onSelect((playable ?? event).id)}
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
        <Text bold color="$heading" numberOfLines={visit.length > 1 ? 2 : 1}>
          {dated
            ? formatMoment(visit[0].startedAt)
            : visit.map(({ cameraName }) => cameraName).join(t('events.then'))}
        </Text>
        <HStack alignItems="center" space="sm" flexWrap="wrap">
          {[...kinds].map((each) => (
            <Badge
              key={each}
              label={t(`kinds.${each}.name`)}
              {...KIND_STYLES[each]}
            />
          ))}
          {!playable && (
            <Badge
              label={t(event.clipDamaged ? 'events.damaged' : 'events.noClip')}
            />
          )}
        </HStack>
      </VStack>
      <VStack alignItems="flex-end" space="xs">
        {!dated && (
          <Text size="sm" color="$heading">
            {formatTime(visit[0].startedAt)}
          </Text>
        )}
        <Text size="xs" color="$muted">
          {describe()}
        </Text>
      </VStack>
    </Touchable>
  )
}

export default memo(
  EventRow,
  ({ visit: a, ...before }, { visit: b, ...after }) =>
    shallowEqual(a, b) && shallowEqual(before, after)
)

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
