import { expand, SOUND_RATE } from '../../protocol/live/packets.js'
import { setSoundUse } from '../audioSession.js'

const CUSHION_S = 0.08
const MAX_BEHIND_S = 0.5
const DUCKED_GAIN = 0.25
// Sound that is allowed starts sooner than this.
const START_MS = 700

/** Plays the camera's sound. */
export function createListening() {
  let context
  let gain
  let next = 0
  let ducked = false
  let silentSince = null

  return {
    /** Whether the browser holds the sound back until a tap. */
    needsTap: () =>
      silentSince !== null && performance.now() - silentSince > START_MS,

    /** Safari obeys this only just after a tap. */
    start() {
      if (!context) {
        setSoundUse({ playing: true })
        context = new AudioContext({ sampleRate: SOUND_RATE })
        gain = context.createGain()
        gain.connect(context.destination)
      }
      if (context.state === 'running') return
      if (navigator.userActivation?.hasBeenActive !== false)
        context.resume().catch(console.warn)
    },

    play(data) {
      this.start()
      if (context.state !== 'running') {
        silentSince ??= performance.now()
        return
      }
      silentSince = null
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
    },

    stop() {
      context?.close()
      context = silentSince = null
      next = 0
      setSoundUse({ playing: false })
    }
  }
}
