import { Box, HStack } from '@gluestack-ui/themed'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Heading from 'src/components/Heading'
import IconButton from 'src/components/IconButton'
import Layer from 'src/platform/Layer'
import { useColors } from 'src/theme'

/** A tap on it closes the dialog. Keyboards and screen readers use the Close button. */
export function Backdrop({ onPress }) {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: useColors().backdrop }
      ]}
    />
  )
}

export function DialogTitle({ title, onClose }) {
  const { t } = useTranslation()
  return (
    <HStack alignItems="center" pl="$4" pr="$1" py="$2">
      <Heading flex={1} size="lg">
        {title}
      </Heading>
      <IconButton
        icon={X}
        label={t('common.close')}
        onPress={() => onClose()}
      />
    </HStack>
  )
}

/** `sticky` ignores taps beside the dialog, so that typed text is not lost by a slip. */
export function Dialog({
  open = true,
  title,
  onClose,
  sticky,
  padded = true,
  children
}) {
  const { top, bottom } = useSafeAreaInsets()
  if (!open) return null
  return (
    <Layer label={title} onClose={() => onClose()}>
      <Backdrop onPress={() => sticky || onClose()} />
      <KeyboardAvoidingView behavior="padding" style={styles.centre}>
        <Box
          bg="$modal"
          rounded="$lg"
          borderWidth={1}
          borderColor="$border"
          style={[
            styles.dialog,
            { marginTop: top + 16, marginBottom: bottom + 16 }
          ]}
        >
          <DialogTitle title={title} onClose={onClose} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={padded && styles.body}
          >
            {children}
          </ScrollView>
        </Box>
      </KeyboardAvoidingView>
    </Layer>
  )
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none'
  },
  dialog: { width: '90%', maxWidth: 510, flexShrink: 1, overflow: 'hidden' },
  body: { padding: 16, paddingTop: 4, gap: 16 }
})
