import { Box, VStack } from '@gluestack-ui/themed'
import Caption from 'src/components/Caption'
import Heading from 'src/components/Heading'

/** The props that make a gluestack box a card. */
export const CARD = {
  bg: '$card',
  rounded: '$lg',
  borderWidth: 1,
  borderColor: '$border',
  overflow: 'hidden'
}

export default function Section({ title, description, children }) {
  return (
    <VStack space="sm">
      {Boolean(title) && (
        <VStack>
          <Heading>{title}</Heading>
          <Caption>{description}</Caption>
        </VStack>
      )}
      <Box {...CARD}>
        {/* Hides the last row's hairline under the card's edge. */}
        <Box mb={-1}>{children}</Box>
      </Box>
    </VStack>
  )
}
