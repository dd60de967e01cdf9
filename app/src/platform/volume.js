import { Platform } from 'react-native'
import Sound from 'react-native-sound'
import { hasSound } from 'src/platform/sound'

// The library puts the phone's volume on its sounds, though it uses nothing of theirs.
const system = Sound.prototype

const systemVolume = () =>
  new Promise((resolve) => system.getSystemVolume(resolve))

/** From 0 to 1, for an iPhone, whose volume only its user can change. Elsewhere null. */
export const readVolume =
  Platform.OS === 'ios'
    ? () => {
        // An inactive audio session reports a stale volume. Ambient leaves other apps playing;
        // the library's own way to mix adds a Bluetooth option that is for recording only.
        // But Ambient obeys the silent switch, which would mute a sound of ours.
        if (!hasSound()) Sound.setCategory('Ambient', false)
        Sound.setActive(true)
        return systemVolume()
      }
    : null

// One sound may start before another has ended, and must not take full volume for the user's own.
let holders = 0
let usersVolume

/** Turns an Android phone fully up, and resolves to a function that undoes it. Elsewhere null. */
export const raiseVolume =
  Platform.OS === 'android'
    ? async () => {
        if (holders++ === 0) usersVolume = systemVolume()
        const former = await usersVolume
        system.setSystemVolume(1)
        return () => {
          if (--holders === 0) system.setSystemVolume(former)
        }
      }
    : null
