import { toByteArray } from 'base64-js'

export const playsWhileListening = true

export async function loadSound(base64) {
  const url = URL.createObjectURL(
    new Blob([toByteArray(base64)], { type: 'audio/wav' })
  )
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
