import { EventType } from 'protocol'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { Icon } from 'src/components'
import { KIND_STYLES } from 'src/components/Events/kinds'
import { scaleOf } from 'src/components/Events/timelineScale'
import { atHour } from 'src/dates'
import { useColors } from 'src/theme'

const ROW_HEIGHT = 16
const BAR = 12
const MIN_WIDTH = 3
const RULED_HOURS = [3, 6, 9, 12, 15, 18, 21]
export const HEIGHT = ROW_HEIGHT * EventType.options.length + 4

/** A type that only a newer server knows goes in the first row. */
const rowOf = ({ type }) => Math.max(0, EventType.options.indexOf(type))

/** The icon of each row's type, as on the badges in the list. */
export const RowIcons = () => (
  <View style={{ paddingTop: 4, gap: ROW_HEIGHT - BAR }}>
    {EventType.options.map((type) => (
      <Icon
        key={type}
        as={KIND_STYLES[type].icon}
        size={BAR}
        color={KIND_STYLES[type].tone}
      />
    ))}
  </View>
)

/** One row and one path for each type, however many events the day has. */
export default function TimelineDrawing({ day, markers, selected, width }) {
  const colors = useColors()
  const place = scaleOf(day)
  const xOf = (time) => place(time) * (width - MIN_WIDTH)
  const line = (time) => `M${xOf(time) + MIN_WIDTH / 2} 0v${HEIGHT}`

  function bar({ startedAt, durationSec }, row) {
    const x = xOf(startedAt)
    const length = Math.max(
      MIN_WIDTH,
      xOf(Date.parse(startedAt) + durationSec * 1000) - x
    )
    return `M${x} ${4 + row * ROW_HEIGHT}h${length}v${BAR}h${-length}z`
  }

  return (
    <Svg width={width} height={HEIGHT}>
      <Path
        d={RULED_HOURS.map((hour) => line(atHour(day, hour))).join('')}
        stroke={colors.inputBorder}
      />
      {EventType.options.map((type, row) => (
        <Path
          key={type}
          testID={`${type}-markers`}
          d={markers
            .filter((marker) => rowOf(marker) === row)
            .map((marker) => bar(marker, row))
            .join('')}
          fill={colors[KIND_STYLES[type].tone]}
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
