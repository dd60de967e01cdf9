import { Box, Center, VStack } from '@gluestack-ui/themed'
import Caption from 'src/components/Caption'
import Heading from 'src/components/Heading'
import Icon from 'src/components/Icon'

export default function EmptyState({ icon, title, description, action }) {
  return (
    <VStack alignItems="center" px="$6" py="$12" space="sm">
      {icon && (
        <Center w="$12" h="$12" mb="$1" rounded="$full" bg="$badge">
          <Icon as={icon} size={24} color="onBadge" />
        </Center>
      )}
      <Heading textAlign="center">{title}</Heading>
      <Caption textAlign="center" maxWidth={360}>
        {description}
      </Caption>
      {action && <Box mt="$3">{action}</Box>}
    </VStack>
  )
}
