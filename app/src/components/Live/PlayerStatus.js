import { Text } from '@gluestack-ui/themed'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Play from 'lucide-react-native/icons/play'
import VideoOff from 'lucide-react-native/icons/video-off'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Button, Icon, Touchable } from 'src/components'
import { useColors } from 'src/theme'

const ICONS = { phoneOffline: WifiOff, off: EyeOff }
const WAITING = ['connecting', 'stalled']
const RETRYABLE = ['offline', 'unsupported', 'tooMany', 'failed']

/** Lies over the picture whenever that is not live. Unless `detailed`, it is a tile's short form. */
export default function PlayerStatus({
  state,
  reason,
  detailed,
  retrying,
  onRetry,
  onPlay
}) {
  const { t } = useTranslation()
  const colors = useColors()
  if (state === 'playing' || state === 'paused') return null
  if (state === 'needsTap')
    return (
      <Touchable
        style={[styles.cover, { backgroundColor: colors.scrim }]}
        onPress={onPlay}
      >
        <Icon as={Play} size={32} color="white" />
        <Text bold color="$white">
          {t('live.tapToPlay')}
        </Text>
      </Touchable>
    )
  const waiting = WAITING.includes(state)
  // A camera's own reason for having no video is more exact, where the app knows it.
  const textOf = (part) =>
    t([`live.reason.${reason}.${part}`, `live.${part}.${state}`])
  return (
    <View
      role="status"
      aria-live="polite"
      style={[
        styles.cover,
        { backgroundColor: colors[state === 'connecting' ? 'veil' : 'scrim'] }
      ]}
    >
      {waiting ? (
        <ActivityIndicator aria-hidden color={colors.white} />
      ) : (
        <Icon as={ICONS[state] ?? VideoOff} color="white" />
      )}
      <Text
        size={detailed ? 'md' : 'xs'}
        bold={!waiting}
        color="$white"
        textAlign="center"
      >
        {textOf('state')}
      </Text>
      {detailed && !waiting && (
        <Text size="sm" color="$white" textAlign="center">
          {textOf('remedy')}
        </Text>
      )}
      {detailed && RETRYABLE.includes(state) && (
        <Button
          label={t(retrying ? 'live.retrying' : 'common.retry')}
          loading={retrying}
          onPress={onRetry}
          style={styles.retry}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    padding: 8,
    gap: 4,
    alignItems: 'center',
    justifyContent: 'center'
  },
  retry: { marginTop: 4 }
})
