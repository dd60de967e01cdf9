import { Modal } from 'react-native'

/** Covers the window and holds the focus. Back and Escape call `onClose`. */
export default function Layer({ label, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      accessibilityLabel={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  )
}
