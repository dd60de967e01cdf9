import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import Icon from 'src/components/Icon'
import Row from 'src/components/Row'

export default function ChoiceRow({ checked, multiple, ...props }) {
  const [off, on] = multiple ? [Square, SquareCheck] : [Circle, CircleCheck]
  return (
    <Row
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={Boolean(checked)}
      mark={
        <Icon as={checked ? on : off} color={checked ? 'heading' : 'muted'} />
      }
      {...props}
    />
  )
}
