import { Box, Text, VStack } from '@gluestack-ui/themed'
import Heading from 'src/components/Heading'

export default function Section({ title, description, children }) {
  return (
    <VStack space="sm">
      {Boolean(title) && (
        <VStack>
          <Heading>{title}</Heading>
          {Boolean(description) && (
            <Text size="sm" color="$muted">
              {description}
            </Text>
          )}
        </VStack>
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
