import { SOUND_RATE } from '../protocol/live/packets.js'
import { setSoundUse } from './audioSession.js'

/** Runs on the audio thread, from its own source text: averages down to `rate` and posts blocks of 20 ms. */
function defineTap(rate) {
  registerProcessor(
    'tap',
    class extends AudioWorkletProcessor {
      constructor() {
        super()
        Object.assign(this, {
          block: new Float32Array(rate / 50),
          filled: 0,
          phase: 0,
          sum: 0,
          count: 0
        })
      }

      process([[samples = []]]) {
        for (const sample of samples) {
          this.sum += sample
          this.count++
          for (
            this.phase += rate;
            this.phase >= sampleRate;
            this.phase -= sampleRate
          ) {
            this.block[this.filled++] = this.count
              ? this.sum / this.count
              : sample
            this.sum = this.count = 0
            this.filled %= this.block.length
            if (!this.filled) this.port.postMessage(this.block)
          }
        }
        return true
      }
    }
  )
}

// A turn of talk may open the microphone before the last one has let go of it.
let holders = 0
const countHolder = (change) =>
  setSoundUse({ recording: (holders += change) > 0 })

/** Rejects as getUserMedia does, or with a SecurityError on a page that is not served over HTTPS. */
export async function openMicrophone({ constraints = true } = {}) {
  if (!navigator.mediaDevices)
    throw new DOMException('The microphone needs HTTPS', 'SecurityError')
  countHolder(1)
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: constraints })
  } catch (error) {
    countHolder(-1)
    throw error
  }
}

export function closeMicrophone(stream) {
  stream.getTracks().forEach((track) => track.stop())
  countHolder(-1)
}

/** Calls `onBlock` with 16 kHz samples of a stream. Resolves with the function that ends that. */
export async function tapMicrophone(stream, onBlock) {
  // At the device's own rate, because Firefox connects a microphone to no other.
  const context = new AudioContext()
  const module = URL.createObjectURL(
    new Blob([`(${defineTap})(${SOUND_RATE})`], { type: 'text/javascript' })
  )
  await context.audioWorklet.addModule(module)
  URL.revokeObjectURL(module)
  const tap = new AudioWorkletNode(context, 'tap', {
    channelCount: 1,
    channelCountMode: 'explicit'
  })
  tap.port.onmessage = ({ data }) => onBlock(data)
  context
    .createMediaStreamSource(stream)
    .connect(tap)
    .connect(context.destination)
  context.resume()
  return () => {
    tap.port.onmessage = null
    context.close()
  }
}
