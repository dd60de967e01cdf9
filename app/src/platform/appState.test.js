import { act, renderHook } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { useAppState } from 'src/platform/appState'

test("it follows the app's state, until it is unmounted", () => {
  AppState.currentState = 'active'
  const { result, unmount } = renderHook(useAppState)
  expect(result.current).toBe('active')

  const [name, listener] = AppState.addEventListener.mock.lastCall
  AppState.currentState = 'background'
  act(listener)
  expect([name, result.current]).toEqual(['change', 'background'])

  unmount()
  expect(
    AppState.addEventListener.mock.results[0].value.remove
  ).toHaveBeenCalled()
})
