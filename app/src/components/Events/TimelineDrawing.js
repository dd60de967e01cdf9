import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { Icon } from 'src/components'
import { KIND_STYLES } from 'src/components/Events/kinds'
import {
  LANES,
  inLane,
  inSpan,
  scaleOf
} from 'src/components/Events/timelineScale'
import { useColors } from 'src/theme'

const ROW_HEIGHT = 24
const BAR = 16
const MIN_WIDTH = 3
export const HEIGHT = ROW_HEIGHT * LANES.length

/** The icon of each row's type, as on the badges in the list. */
export const RowIcons = () => (
  <View style={{ paddingTop: 4, gap: ROW_HEIGHT - BAR }}>
    {LANES.map((type) => (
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
export default function TimelineDrawing({ span, markers, selected, width }) {
  const colors = useColors()
  const place = scaleOf(span)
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
        d={span.ticks.slice(1).map(line).join('')}
        stroke={colors.inputBorder}
      />
      {LANES.map((type, row) => (
        <Path
          key={type}
          testID={`${type}-markers`}
          d={markers
            .filter(inSpan(span))
            .filter(inLane(row))
            .map((marker) => bar(marker, row))
            .join('')}
          fill={colors[KIND_STYLES[type].tone]}
        />
      ))}
      {selected && inSpan(span)(selected) && (
        <Path
          d={line(selected.startedAt)}
          stroke={colors.heading}
          strokeWidth={2}
        />
      )}
    </Svg>
  )
}
