import { expand, SOUND_RATE } from '../../protocol/live/packets.js'

const CUSHION_S = 0.08
const MAX_BEHIND_S = 0.5
const DUCKED_GAIN = 0.25

/** Plays the camera's sound. */
export function createListening() {
  let context
  let gain
  let next = 0
  let ducked = false

  return {
    play(data) {
      if (!context) {
        // Without this an iPhone's ring switch silences the camera.
        if (navigator.audioSession && !ducked)
          navigator.audioSession.type = 'playback'
        context = new AudioContext({ sampleRate: SOUND_RATE })
        gain = context.createGain()
        gain.connect(context.destination)
      }
      // A browser holds sound back until the person has touched the page.
      if (context.state !== 'running') {
        if (navigator.userActivation?.hasBeenActive !== false) context.resume()
        return
      }
      if (next > context.currentTime + MAX_BEHIND_S) return
      if (next < context.currentTime) next = context.currentTime + CUSHION_S
      const buffer = context.createBuffer(1, data.length, SOUND_RATE)
      buffer.copyToChannel(expand(data), 0)
      const block = new AudioBufferSourceNode(context, { buffer })
      gain.gain.value = ducked ? DUCKED_GAIN : 1
      block.connect(gain)
      block.start(next)
      next += buffer.duration
    },

    /** Quieter while talking, so that the camera's speaker does not echo back. */
    duck(on) {
      ducked = on
      if (navigator.audioSession)
        navigator.audioSession.type = on ? 'play-and-record' : 'playback'
    },

    stop() {
      context?.close()
      context = null
      next = 0
    }
  }
}
