import {
  restoreSystemBrightnessAsync,
  setBrightnessAsync
} from 'expo-brightness'
import { Platform } from 'react-native'
import { brighten } from 'src/platform/screen'

test('the screen goes fully up, then back to what its user had', async () => {
  const undo = await brighten()
  expect(setBrightnessAsync.mock.calls).toEqual([[1]])
  await undo()
  const ios = Platform.OS === 'ios'
  expect(setBrightnessAsync.mock.calls).toEqual(ios ? [[1], [0.4]] : [[1]])
  expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(ios ? 0 : 1)
})
