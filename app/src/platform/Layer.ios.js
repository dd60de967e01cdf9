import { View } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'

// Not a Modal: iOS refuses to present one while another is still closing,
// which is what a menu item that opens a dialog asks for.
export default function Layer({ onClose, children }) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View style={{ flex: 1 }} onAccessibilityEscape={onClose}>
        {children}
      </View>
    </FullWindowOverlay>
  )
}
