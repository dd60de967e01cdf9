import { Text } from '@gluestack-ui/themed'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import TimelineDrawing, { HEIGHT } from 'src/components/Events/TimelineDrawing'
import { nearestMarker, scaleOf } from 'src/components/Events/timelineScale'
import { atHour, formatClock, formatTime } from 'src/dates'
import { useColors } from 'src/theme'

const LABELLED_HOURS = [0, 6, 12, 18]
const KEY_STEPS = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity
}

/** A tap opens the nearest event. Arrow keys and screen readers step from one to the next. */
export default function Timeline({
  day,
  markers: unsorted,
  selectedId,
  onSelect
}) {
  const { t } = useTranslation()
  const colors = useColors()
  const [width, setWidth] = useState(0)
  const markers = useMemo(
    () =>
      [...unsorted].sort(
        (a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt)
      ),
    [unsorted]
  )
  const index = markers.findIndex(({ id }) => id === selectedId)
  const selected = markers[index]

  function step(by) {
    const from = selected || by > 0 ? index : markers.length
    const next = markers[Math.max(0, Math.min(markers.length - 1, from + by))]
    if (next) onSelect(next.id)
  }

  function onKeyDown(event) {
    if (!KEY_STEPS[event.key]) return
    event.preventDefault()
    step(KEY_STEPS[event.key])
  }

  return (
    <View style={styles.frame}>
      <View
        accessible
        tabIndex={0}
        accessibilityRole="adjustable"
        aria-label={t('events.timeline.label')}
        aria-valuemin={0}
        aria-valuemax={markers.length}
        aria-valuenow={index + 1}
        aria-valuetext={
          selected
            ? t('events.timeline.position', {
                type: t(`kinds.${selected.type}.name`),
                time: formatTime(selected.startedAt)
              })
            : t('events.timeline.count', { count: markers.length })
        }
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          step(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onKeyDown={onKeyDown}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => markers.length > 0}
        onResponderRelease={({ nativeEvent }) =>
          onSelect(
            nearestMarker(markers, day, nativeEvent.locationX / width).id
          )
        }
        style={[styles.track, { backgroundColor: colors.selected }]}
      >
        <View style={styles.drawing}>
          {width > 0 && (
            <TimelineDrawing {...{ day, markers, selected, width }} />
          )}
        </View>
      </View>
      <View aria-hidden style={styles.hours}>
        {LABELLED_HOURS.map((hour) => (
          <Text
            key={hour}
            size="xs"
            color="$muted"
            style={[
              styles.hour,
              { left: scaleOf(day)(atHour(day, hour)) * width }
            ]}
          >
            {formatClock(`${hour}:00`)}
          </Text>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  track: { height: HEIGHT, borderRadius: 4, cursor: 'pointer' },
  drawing: { pointerEvents: 'none' },
  hours: { height: 22 },
  hour: { position: 'absolute', top: 2 }
})
