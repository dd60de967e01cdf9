import { fireEvent, render, screen } from '@testing-library/react-native'
import { Modal, Platform, Text } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'
import Layer from 'src/platform/Layer'

test("it covers the whole window, and the system's way back closes it", () => {
  const onClose = jest.fn()
  render(
    <Layer label="Rename" onClose={onClose}>
      <Text>Inside</Text>
    </Layer>
  )
  const ios = Platform.OS === 'ios'
  expect(
    screen.UNSAFE_getByType(ios ? FullWindowOverlay : Modal).props
  ).toMatchObject(
    ios
      ? { unstable_accessibilityContainerViewIsModal: true }
      : { statusBarTranslucent: true, navigationBarTranslucent: true }
  )
  fireEvent(
    screen.getByText('Inside'),
    ios ? 'accessibilityEscape' : 'requestClose'
  )
  expect(onClose).toHaveBeenCalledTimes(1)
})
