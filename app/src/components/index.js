export { default as Badge } from 'src/components/Badge'
export { default as Button } from 'src/components/Button'
export { default as ChoiceRow } from 'src/components/ChoiceRow'
export { default as ConfirmDialog } from 'src/components/ConfirmDialog'
export { default as EmptyState } from 'src/components/EmptyState'
export { default as FormDialog } from 'src/components/FormDialog'
export { default as Heading } from 'src/components/Heading'
export { default as Icon } from 'src/components/Icon'
export { default as IconButton } from 'src/components/IconButton'
export { default as Input } from 'src/components/Input'
export { default as Note } from 'src/components/Note'
export { default as OnlineDot } from 'src/components/OnlineDot'
export { default as ProgressBar } from 'src/components/ProgressBar'
export { default as Row } from 'src/components/Row'
export { default as Screen } from 'src/components/Screen'
export { default as Section } from 'src/components/Section'
export { default as Segmented } from 'src/components/Segmented'
export { default as SettingsButton } from 'src/components/SettingsButton'
export { default as Sheet } from 'src/components/Sheet'
export { default as SwitchRow } from 'src/components/SwitchRow'
export { default as Thumbnail } from 'src/components/Thumbnail'
export { default as Touchable } from 'src/components/Touchable'
export { Dialog } from 'src/components/Dialog'
export {
  Form,
  PasswordField,
  SubmitButton,
  TextField,
  VERBATIM
} from 'src/components/Form'
export { FieldFrame } from 'src/components/Input'
export { Menu, MenuSheet } from 'src/components/Menu'
export { Picker, PickerSheet } from 'src/components/Picker'
export { Awaiting, QueryState } from 'src/components/QueryState'
