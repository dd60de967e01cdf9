import { Text } from '@gluestack-ui/themed'
import { mainKind } from 'protocol'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import TimelineDrawing, { HEIGHT } from 'src/components/Events/TimelineDrawing'
import {
  LANES,
  hourAround,
  inSpan,
  nearestMarkers,
  scaleOf
} from 'src/components/Events/timelineScale'
import { clockOf, formatClock, formatTime } from 'src/dates'
import { useColors } from 'src/theme'

// A finger cannot choose between markers that lie closer than this.
const FINGER_PIXELS = 10
const KEY_STEPS = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity
}

/**
 * A tap opens the nearest event of its lane, or zooms to the hour where several crowd.
 * Arrow keys and screen readers step from one event to the next.
 */
export default function Timeline({
  span,
  markers: unsorted,
  selectedId,
  onSelect,
  onZoom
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
    if (!next) return
    if (!inSpan(span)(next)) onZoom(undefined)
    onSelect(next.id)
  }

  function onTap({ nativeEvent: { locationX, locationY } }) {
    const lane = Math.floor((locationY / HEIGHT) * LANES.length)
    const [nearest, ...crowd] = nearestMarkers(markers, span, {
      lane: Math.max(0, Math.min(LANES.length - 1, lane)),
      at: locationX / width,
      reach: FINGER_PIXELS / width
    })
    if (crowd.length && !span.isHour)
      onZoom(hourAround(nearest.startedAt, span))
    else if (nearest) onSelect(nearest.id)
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
                type: t(`kinds.${mainKind(selected)}.name`),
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
        onResponderRelease={onTap}
        style={[styles.track, { backgroundColor: colors.selected }]}
      >
        <View style={styles.drawing}>
          {width > 0 && (
            <TimelineDrawing {...{ span, markers, selected, width }} />
          )}
        </View>
      </View>
      <View aria-hidden style={styles.hours}>
        {span.ticks
          .filter((_, at) => at % span.labelEvery === 0)
          .map((time) => (
            <Text
              key={time}
              size="xs"
              color="$muted"
              style={[styles.hour, { left: scaleOf(span)(time) * width }]}
            >
              {formatClock(clockOf(new Date(time)))}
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
