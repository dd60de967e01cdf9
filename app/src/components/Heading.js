import { Text } from '@gluestack-ui/themed'

const SIZES = { 1: 'xl', 2: 'md' }

export default function Heading({ level = 2, ...props }) {
  return (
    <Text
      role="heading"
      aria-level={level}
      bold
      color="$heading"
      size={SIZES[level]}
      {...props}
    />
  )
}
