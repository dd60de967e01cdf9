import { HStack, Text, VStack } from '@gluestack-ui/themed'
import X from 'lucide-react-native/icons/x'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Button from 'src/components/Button'
import Icon from 'src/components/Icon'
import IconButton from 'src/components/IconButton'
import { TONE_ICONS } from 'src/components/Note'
import Thumbnail from 'src/components/Thumbnail'
import { hideToast, useToasts } from 'src/toasts'

const READ_MS = 5000
const ACT_MS = 10_000

function Toast({ toast }) {
  const { t } = useTranslation()
  const { id, tone, title, body, thumbnailUrl, action } = toast

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.title)
    if (toast.sticky) return undefined
    const timer = setTimeout(
      () => hideToast(toast.id),
      toast.action ? ACT_MS : READ_MS
    )
    return () => clearTimeout(timer)
  }, [toast])

  function dismiss() {
    hideToast(id)
    toast.onDismiss?.()
  }

  function act() {
    dismiss()
    action.onPress()
  }

  return (
    <HStack
      bg={`$${tone}Tint`}
      borderWidth={1}
      borderColor={`$${tone}`}
      w="100%"
      maxWidth={640}
      pl="$3"
      py="$1"
      space="sm"
      alignItems="center"
    >
      {thumbnailUrl ? (
        <Thumbnail url={thumbnailUrl} style={styles.thumbnail} />
      ) : (
        <Icon as={TONE_ICONS[tone]} color={tone} />
      )}
      <VStack flex={1} py="$1" pl="$1">
        <Text size="sm" bold color="$heading">
          {title}
        </Text>
        {Boolean(body) && <Text size="sm">{body}</Text>}
      </VStack>
      {action && <Button variant="link" label={action.label} onPress={act} />}
      <IconButton icon={X} label={t('common.dismiss')} onPress={dismiss} />
    </HStack>
  )
}

/** They take their own room below the screen, so they cover none of its controls. */
export default function Toasts() {
  const { bottom, left, right } = useSafeAreaInsets()
  const toasts = useToasts()
  // One alert at a time, the newest first. It goes on top, so that it does not move an Undo.
  const shown = [
    ...toasts.filter((toast) => toast.alert).slice(-1),
    ...toasts.filter((toast) => !toast.alert)
  ]
  const padding = {
    paddingTop: 8,
    paddingBottom: bottom + 8,
    paddingLeft: left + 8,
    paddingRight: right + 8
  }
  return (
    <View
      role="status"
      testID="toasts"
      style={[styles.stack, shown.length > 0 && padding]}
    >
      {shown.map((toast) => (
        <Toast key={toast.id} toast={toast} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', gap: 4 },
  thumbnail: { width: 80 }
})
