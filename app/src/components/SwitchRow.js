import { Box } from '@gluestack-ui/themed'
import Row from 'src/components/Row'

// Drawn, not React Native's Switch: the whole row is the one control.
const Toggle = ({ on }) => (
  <Box
    w="$11"
    p="$0.5"
    rounded="$full"
    bg={on ? '$primary' : '$offline'}
    alignItems={on ? 'flex-end' : 'flex-start'}
  >
    <Box w="$5" h="$5" rounded="$full" bg="$white" />
  </Box>
)

export default function SwitchRow({ value, onChange, ...props }) {
  return (
    <Row
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      mark={<Toggle on={value} />}
      {...props}
    />
  )
}
