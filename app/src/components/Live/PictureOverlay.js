import { Text } from '@gluestack-ui/themed'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { Quality } from 'protocol'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Heading, IconButton, Touchable } from 'src/components'
import FullScreenButton from 'src/components/Live/FullScreenButton'
import LiveControls from 'src/components/Live/LiveControls'
import LiveMark from 'src/components/Live/LiveMark'
import { Warnings } from 'src/components/Live/LiveNotes'
import BackButton from 'src/layouts/BackButton'
import { TOUCH_SIZE, useColors } from 'src/theme'

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 }

function QualityChoice({ live: { quality, setQuality } }) {
  const { t } = useTranslation()
  const { scrim, white } = useColors()
  return (
    <View
      role="radiogroup"
      aria-label={t('live.quality')}
      style={[styles.plate, { backgroundColor: scrim }]}
    >
      {Quality.options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === quality}
          onPress={() => setQuality(option)}
          style={[
            styles.quality,
            option === quality && { backgroundColor: white }
          ]}
        >
          <Text size="sm" bold color={option === quality ? '$black' : '$white'}>
            {option}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

/** What lies over the picture. LIVE and warnings stay; the rest fades. Full screen adds the controls that are otherwise below. */
export default function PictureOverlay({
  live,
  cameras,
  index,
  fullScreen,
  fading,
  onChange
}) {
  const { t } = useTranslation()
  const { scrim } = useColors()
  const safe = useSafeAreaInsets()
  const { top, bottom, left, right } = fullScreen.on ? safe : NO_INSETS
  const round = {
    color: 'white',
    style: [styles.round, { backgroundColor: scrim }]
  }

  const arrow = (name, icon, to) =>
    cameras[to] ? (
      <IconButton
        {...round}
        icon={icon}
        label={t(`live.${name}`, { name: cameras[to].name })}
        onPress={() => onChange(to)}
      />
    ) : (
      <View />
    )

  return (
    <View style={[styles.layer, { top, bottom, left, right }]}>
      {/* Faded controls take no touches, but the keyboard and screen readers still reach them. */}
      <Animated.View
        testID="picture-controls"
        pointerEvents={fading.shown ? 'box-none' : 'none'}
        style={[styles.controls, fading.style]}
        onFocus={fading.show}
        onTouchStart={fading.show}
      >
        <View style={[styles.row, styles.top]}>
          {fullScreen.on && (
            <View
              style={[styles.plate, styles.title, { backgroundColor: scrim }]}
            >
              <BackButton color="white" />
              <Heading
                level={1}
                size="md"
                color="$white"
                numberOfLines={1}
                flexShrink={1}
              >
                {live.camera.name}
              </Heading>
              {cameras.length > 1 && (
                <Text size="sm" color="$white" ml="$2">
                  {t('live.place', { place: index + 1, count: cameras.length })}
                </Text>
              )}
            </View>
          )}
          {fullScreen.on && <QualityChoice live={live} />}
        </View>
        <View style={styles.row}>
          {arrow('previous', ChevronLeft, index - 1)}
          {arrow('next', ChevronRight, index + 1)}
        </View>
        <View style={[styles.row, styles.bottom]}>
          <View style={styles.balance} />
          <View style={styles.middle}>
            {fullScreen.on && <LiveControls overPicture live={live} />}
          </View>
          <View style={styles.corner}>
            <FullScreenButton {...round} fullScreen={fullScreen} />
          </View>
        </View>
      </Animated.View>
      {live.status.state === 'playing' && (
        <View style={[styles.mark, fullScreen.on && styles.belowTop]}>
          <LiveMark />
        </View>
      )}
      {fullScreen.on && (
        <View style={[styles.warnings, styles.belowTop]}>
          <Warnings live={live} />
        </View>
      )}
    </View>
  )
}

const passing = { pointerEvents: 'box-none' }
const styles = StyleSheet.create({
  layer: { position: 'absolute', ...passing },
  controls: { flex: 1, padding: 8, justifyContent: 'space-between' },
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 8,
    ...passing
  },
  top: { alignItems: 'flex-start' },
  bottom: { alignItems: 'flex-end' },
  // It centres the controls against the button at the right, where there is room.
  balance: { flex: 1, ...passing },
  middle: { flexShrink: 1, ...passing },
  corner: { flex: 1, minWidth: TOUCH_SIZE, alignItems: 'flex-end', ...passing },
  round: { borderRadius: 999 },
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 999,
    overflow: 'hidden'
  },
  title: { flexShrink: 1, paddingRight: 16 },
  quality: {
    width: 52,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center'
  },
  mark: { position: 'absolute', top: 8, right: 8, pointerEvents: 'none' },
  belowTop: { top: TOUCH_SIZE + 16 },
  warnings: {
    position: 'absolute',
    alignSelf: 'center',
    width: '90%',
    maxWidth: 420,
    gap: 8,
    ...passing
  }
})
