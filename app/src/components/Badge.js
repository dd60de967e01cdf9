import { HStack, Text } from '@gluestack-ui/themed'
import Icon from 'src/components/Icon'

export default function Badge({ label, icon, tone }) {
  const foreground = tone ?? 'onBadge'
  return (
    <HStack
      bg={tone ? `$${tone}Tint` : '$badge'}
      minHeight={24}
      px="$2"
      rounded="$lg"
      space="xs"
      alignItems="center"
      flexShrink={1}
    >
      <Text
        size="2xs"
        fontWeight="$medium"
        color={`$${foreground}`}
        textTransform="uppercase"
        numberOfLines={1}
        flexShrink={1}
      >
        {label}
      </Text>
      {icon && <Icon as={icon} size={12} color={foreground} />}
    </HStack>
  )
}
