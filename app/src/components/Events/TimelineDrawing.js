import { EventType } from 'protocol'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { Icon } from 'src/components'
import { TYPE_LOOKS } from 'src/components/Events/eventLook'
import { scaleOf } from 'src/components/Events/timelineScale'
import { atHour } from 'src/dates'
import { useColors } from 'src/theme'

const LANE = 16
const BAR = 12
const NARROWEST = 3
const RULED_HOURS = [3, 6, 9, 12, 15, 18, 21]
export const HEIGHT = LANE * EventType.options.length + 4

/** The icon of each lane's type, as on the badges in the list. */
export const LaneIcons = () => (
  <View style={{ paddingTop: 4, gap: LANE - BAR }}>
    {EventType.options.map((type) => (
      <Icon
        key={type}
        as={TYPE_LOOKS[type].icon}
        size={BAR}
        color={TYPE_LOOKS[type].tone}
      />
    ))}
  </View>
)

/** One lane and one path for each type, however many events the day has. */
export default function TimelineDrawing({ day, markers, selected, width }) {
  const colors = useColors()
  const place = scaleOf(day)
  const xOf = (time) => place(time) * (width - NARROWEST)
  const line = (time) => `M${xOf(time) + NARROWEST / 2} 0v${HEIGHT}`

  function bar({ startedAt, durationSec }, lane) {
    const x = xOf(startedAt)
    const length = Math.max(
      NARROWEST,
      xOf(Date.parse(startedAt) + durationSec * 1000) - x
    )
    return `M${x} ${4 + lane * LANE}h${length}v${BAR}h${-length}z`
  }

  return (
    <Svg width={width} height={HEIGHT}>
      <Path
        d={RULED_HOURS.map((hour) => line(atHour(day, hour))).join('')}
        stroke={colors.inputBorder}
      />
      {EventType.options.map((type, lane) => (
        <Path
          key={type}
          testID={`${type}-markers`}
          d={markers
            .filter((marker) => marker.type === type)
            .map((marker) => bar(marker, lane))
            .join('')}
          fill={colors[TYPE_LOOKS[type].tone]}
        />
      ))}
      {selected && (
        <Path
          d={line(selected.startedAt)}
          stroke={colors.heading}
          strokeWidth={2}
        />
      )}
    </Svg>
  )
}
