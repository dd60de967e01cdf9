import { LISTENING_GAPS, SETUP_TONE_MS, setupWavBase64 } from 'protocol'
import { NativeModules, Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import { playTone } from 'src/components/AddCamera/sending'

const ios = Platform.OS === 'ios'
const { RNSound } = NativeModules
const sealed = Uint8Array.from({ length: 56 }, (_, index) => index)
const volumes = () => RNSound.setSystemVolume.mock.calls.flat()

beforeEach(() => jest.useFakeTimers({ now: 0 }))
afterEach(() => {
  jest.useRealTimers()
  jest.clearAllMocks()
})

function start(onMicrophone = jest.fn()) {
  const control = new AbortController()
  return {
    control,
    ended: playTone(sealed, { signal: control.signal, onMicrophone })
  }
}

test('the file plays at full volume despite the silent switch, and is then deleted', async () => {
  const { ended } = start()
  await jest.runAllTimersAsync()
  await ended

  const [path, content, encoding] = BlobUtil.fs.writeFile.mock.lastCall
  expect([content === setupWavBase64(sealed), encoding]).toEqual([
    true,
    'base64'
  ])
  expect(RNSound.prepare.mock.lastCall[0]).toBe(path)
  expect(RNSound.setCategory).toHaveBeenLastCalledWith('Playback', false)
  expect(RNSound.setVolume).not.toHaveBeenCalled()
  expect(volumes()).toEqual(ios ? [] : [1, 0.4])
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith(path)
})

test('an iPhone listens only in the gaps, and Android throughout', async () => {
  const played = []
  const listening = []
  RNSound.setCurrentTime.mockImplementation((_key, seconds) =>
    played.push([Date.now(), Math.round(seconds * 1000)])
  )
  start((free) => listening.push([Date.now(), free]))
  await jest.runAllTimersAsync()

  // Each stretch starts on time, at its own place in the file.
  const starts = ios ? [0, ...LISTENING_GAPS.map(({ endMs }) => endMs)] : [0]
  expect(played).toEqual(starts.map((ms) => [ms, ms]))
  expect(RNSound.release).toHaveBeenCalledTimes(starts.length)
  const opened = listening.filter(([, free]) => free).map(([at]) => at)
  const closed = listening.filter(([, free]) => !free).map(([at]) => at)
  if (!ios) return expect(closed).toEqual([])
  expect(opened).toEqual([
    ...LISTENING_GAPS.map(({ startMs }) => startMs),
    SETUP_TONE_MS
  ])
  LISTENING_GAPS.forEach(({ endMs }, index) =>
    expect(closed[index]).toBeLessThan(endMs)
  )
})

test("a tone that starts before the last has stopped still restores the user's volume", async () => {
  const first = start()
  await jest.advanceTimersByTimeAsync(100)
  const second = start()
  await jest.advanceTimersByTimeAsync(100)
  for (const { control } of [first, second]) control.abort()
  await jest.runAllTimersAsync()
  expect(RNSound.getSystemVolume).toHaveBeenCalledTimes(ios ? 0 : 1)
  expect(volumes()).toEqual(ios ? [] : [1, 1, 0.4])
})

test('a file that will not play is an error, and leaves nothing behind', async () => {
  RNSound.prepare.mockImplementationOnce((_path, _key, _options, done) =>
    done({ message: 'busy' })
  )
  await expect(start().ended).rejects.toThrow('busy')
  expect(volumes()).toEqual(ios ? [] : [1, 0.4])
  expect(BlobUtil.fs.unlink).toHaveBeenCalled()
})
