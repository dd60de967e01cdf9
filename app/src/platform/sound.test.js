import { NativeModules } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import { loadSound } from 'src/platform/sound'

const { RNSound } = NativeModules

beforeEach(jest.clearAllMocks)

test('a sound plays from a file, from the given moment, and leaves no player or file', async () => {
  const sound = await loadSound('UklGRg==')
  const [path, ...content] = BlobUtil.fs.writeFile.mock.lastCall
  expect(content).toEqual(['UklGRg==', 'base64'])

  const stop = await sound.play(1500)
  const [opened, key] = RNSound.prepare.mock.lastCall
  // iOS reads the path as a URL.
  expect([opened, encodeURI(opened)]).toEqual([path, path])
  expect(RNSound.setCategory.mock.calls).toEqual([['Playback', false]])
  expect(RNSound.setCurrentTime).toHaveBeenCalledWith(key, 1.5)
  expect(RNSound.play.mock.lastCall[0]).toBe(key)

  stop()
  await sound.unload()
  expect(RNSound.release).toHaveBeenCalledWith(key)
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith(path)
})

test.each([
  [{ message: 'resource not found' }, 'resource not found'],
  [{ what: 1, extra: -19 }, 'Player error 1']
])("the player's %j becomes an Error", async (error, message) => {
  RNSound.prepare.mockImplementationOnce((_path, _key, _options, done) =>
    done(error)
  )
  await expect((await loadSound('')).play()).rejects.toThrow(message)
})
