import { toByteArray } from 'base64-js'
import { setupWav } from 'protocol'

export const playsWhileListening = true

async function loadWav(bytes) {
  const url = URL.createObjectURL(new Blob([bytes], { type: 'audio/wav' }))
  return {
    async play(fromMs = 0) {
      const player = new Audio(url)
      player.currentTime = fromMs / 1000
      await player.play()
      return () => player.pause()
    },
    unload: () => URL.revokeObjectURL(url)
  }
}

export const loadSound = (base64) => loadWav(toByteArray(base64))

// The tone is large, and a browser needs no base64 to play it.
export const loadSetupTone = (sealed) => loadWav(setupWav(sealed))
