import { renderHook } from '@testing-library/react-native'
import { StatusBar } from 'react-native'
import { useSystemFullScreen } from 'src/platform/fullScreen'

const mockNavigation = { setOptions: jest.fn() }
jest.mock('@react-navigation/native', () => ({
  useNavigation: () => mockNavigation
}))

test('hides the bars, turns the app only when asked, and undoes both', () => {
  const entry = {}
  Object.assign(StatusBar, {
    pushStackEntry: jest.fn(() => entry),
    popStackEntry: jest.fn()
  })
  const options = () => mockNavigation.setOptions.mock.lastCall[0]
  const { rerender } = renderHook(useSystemFullScreen, {
    initialProps: { on: true, turn: false }
  })
  expect(StatusBar.pushStackEntry).toHaveBeenCalledWith({ hidden: true })
  expect(options()).toMatchObject({
    orientation: 'default',
    navigationBarHidden: true
  })
  rerender({ on: true, turn: true })
  expect(options().orientation).toBe('landscape')
  rerender({ on: false, turn: false })
  expect(options()).toMatchObject({
    orientation: 'default',
    navigationBarHidden: false
  })
  expect(StatusBar.popStackEntry.mock.calls).toEqual([[entry], [entry]])
})
