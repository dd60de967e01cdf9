import { Box, HStack, Text, VStack } from '@gluestack-ui/themed'
import Heading from 'src/components/Heading'

export default function Section({ title, description, action, children }) {
  return (
    <VStack space="sm">
      {Boolean(title) && (
        <HStack alignItems="center" space="md">
          <VStack flex={1}>
            <Heading>{title}</Heading>
            {Boolean(description) && (
              <Text size="sm" color="$muted">
                {description}
              </Text>
            )}
          </VStack>
          {action}
        </HStack>
      )}
      <Box
        bg="$card"
        rounded="$lg"
        borderWidth={1}
        borderColor="$border"
        overflow="hidden"
      >
        {/* Hides the last row's hairline under the card's edge. */}
        <Box mb={-1}>{children}</Box>
      </Box>
    </VStack>
  )
}
