import { setupWavBase64 } from 'protocol'
import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import Sound from 'react-native-sound'
import uuid from 'react-native-uuid'

/** On iOS, the WebView's microphone and the player take the audio session from each other. */
export const playsWhileListening = Platform.OS !== 'ios'

let loaded = 0

/** While this is true, the audio session is the player's. */
export const hasSound = () => loaded > 0

const openPlayer = (path) =>
  new Promise((resolve, reject) => {
    const player = new Sound(path, '', (error) =>
      error
        ? reject(new Error(error.message ?? `Player error ${error.what}`))
        : resolve(player)
    )
  })

/**
 * Takes a WAV file in base64. `play(fromMs)` resolves, once it sounds, to a function that
 * stops it. Each play has its own player, since iOS restarts a paused one whenever the
 * audio route changes, as it does when the microphone opens.
 */
export async function loadSound(base64) {
  const path = `${BlobUtil.fs.dirs.CacheDir}/${uuid.v4()}.wav`
  await BlobUtil.fs.writeFile(path, base64, 'base64')
  loaded++
  return {
    async play(fromMs = 0) {
      // Plays through the loudspeaker despite the silent switch, and quiets other apps.
      Sound.setCategory('Playback', false)
      // It starts at full volume. On iOS, setVolume leaves out an argument of the native method.
      const player = await openPlayer(path)
      player.setCurrentTime(fromMs / 1000).play()
      return () => player.stop().release()
    },
    unload() {
      loaded--
      return BlobUtil.fs.unlink(path)
    }
  }
}

export const loadSetupTone = (sealed) => loadSound(setupWavBase64(sealed))
