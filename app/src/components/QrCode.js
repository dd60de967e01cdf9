import { Center } from '@gluestack-ui/themed'
import Drawing from 'react-native-qrcode-svg'

/** Black on white in either scheme. Other props go to react-native-qrcode-svg. */
export default function QrCode({ label, ...props }) {
  return (
    <Center
      role="img"
      aria-label={label}
      alignSelf="center"
      rounded="$lg"
      overflow="hidden"
    >
      <Drawing color="#000000" backgroundColor="#ffffff" {...props} />
    </Center>
  )
}
