import { Box, HStack, Text, VStack } from '@gluestack-ui/themed'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Icon from 'src/components/Icon'

export const TONE_ICONS = {
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert
}

export default function Note({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  action,
  children,
  ...props
}) {
  return (
    <HStack
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      bg={`$${tone}Tint`}
      p="$3"
      rounded="$sm"
      space="md"
      {...props}
    >
      <Icon as={icon} color={tone} />
      <VStack flex={1} space="xs">
        {Boolean(title) && (
          <Text size="sm" bold color="$heading">
            {title}
          </Text>
        )}
        {Boolean(children) && <Text size="sm">{children}</Text>}
        {action && (
          <Box alignItems="flex-start" pt="$1">
            {action}
          </Box>
        )}
      </VStack>
    </HStack>
  )
}
