import { NativeModules, Platform } from 'react-native'
import { loadSound } from 'src/platform/sound'
import { raiseVolume, readVolume } from 'src/platform/volume'

const { RNSound } = NativeModules
const category = () => RNSound.setCategory.mock.lastCall[0]

if (Platform.OS === 'ios') {
  test('the volume is read from an active session that leaves other apps playing', async () => {
    expect(await readVolume()).toBe(0.4)
    expect(RNSound.setActive).toHaveBeenCalledWith(true)
    expect(category()).toBe('Ambient')
    expect(raiseVolume).toBeNull()
  })

  test('reading it does not let the silent switch mute a sound', async () => {
    const sound = await loadSound('')
    await sound.play()
    await readVolume()
    expect(category()).toBe('Playback')
    await sound.unload()
    await readVolume()
    expect(category()).toBe('Ambient')
  })
} else {
  test("the volume stays up until the last sound is over, then is the user's again", async () => {
    const restores = await Promise.all([raiseVolume(), raiseVolume()])
    restores[0]()
    expect(RNSound.setSystemVolume).toHaveBeenLastCalledWith(1)
    restores[1]()
    expect(RNSound.setSystemVolume).toHaveBeenLastCalledWith(0.4)
    expect(readVolume).toBeNull()
  })
}
