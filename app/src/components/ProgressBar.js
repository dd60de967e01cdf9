import { Box } from '@gluestack-ui/themed'

export default function ProgressBar({ label, percent }) {
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      h="$2"
      rounded="$full"
      bg="$selected"
      overflow="hidden"
    >
      <Box h="$full" bg="$primary" style={{ width: `${percent}%` }} />
    </Box>
  )
}
