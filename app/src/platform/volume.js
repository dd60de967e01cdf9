import { Platform } from 'react-native'
import Sound from 'react-native-sound'

// The library puts the phone's volume on its sounds, though it uses nothing of theirs.
const system = Sound.prototype

const systemVolume = () =>
  new Promise((resolve) => system.getSystemVolume(resolve))

/** From 0 to 1, for an iPhone, whose volume only its user can change. Elsewhere null. */
export const readVolume =
  Platform.OS === 'ios'
    ? () => {
        // An inactive audio session reports a stale volume.
        Sound.setCategory('Playback', true)
        Sound.setActive(true)
        return systemVolume()
      }
    : null

/** Turns an Android phone fully up, and resolves to a function that undoes it. Elsewhere null. */
export const raiseVolume =
  Platform.OS === 'android'
    ? async () => {
        const former = await systemVolume()
        system.setSystemVolume(1)
        return () => system.setSystemVolume(former)
      }
    : null
