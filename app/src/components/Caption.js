import { Text } from '@gluestack-ui/themed'

/** Small, muted text. It takes no room when it is empty. */
export default function Caption(props) {
  return props.children ? <Text size="sm" color="$muted" {...props} /> : null
}
