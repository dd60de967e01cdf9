import { Text } from '@gluestack-ui/themed'
import EyeOff from 'lucide-react-native/icons/eye-off'
import VideoOff from 'lucide-react-native/icons/video-off'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Button, Icon } from 'src/components'
import { useColors } from 'src/theme'

const ICONS = { phoneOffline: WifiOff, off: EyeOff }
const WAITING = ['connecting', 'stalled']
const RETRYABLE = ['offline', 'unsupported', 'tooMany', 'failed']

/** Lies over the picture whenever that is not live. Without `onRetry` it is a tile's short form. */
export default function PlayerStatus({ state, reason, onRetry }) {
  const { t } = useTranslation()
  const colors = useColors()
  if (state === 'playing' || state === 'paused') return null
  const waiting = WAITING.includes(state)
  // A camera's own reason for having no video is more exact, where the app knows it.
  const textOf = (part) =>
    t([`live.reason.${reason}.${part}`, `live.${part}.${state}`])
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.cover, { backgroundColor: colors.scrim }]}
    >
      {waiting ? (
        <ActivityIndicator aria-hidden color={colors.white} />
      ) : (
        <Icon as={ICONS[state] ?? VideoOff} color="white" />
      )}
      <Text
        size={onRetry ? 'md' : 'xs'}
        bold={!waiting}
        color="$white"
        textAlign="center"
      >
        {textOf('state')}
      </Text>
      {onRetry && !waiting && (
        <Text size="sm" color="$white" textAlign="center">
          {textOf('remedy')}
        </Text>
      )}
      {onRetry && RETRYABLE.includes(state) && (
        <Button
          label={t('common.retry')}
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
