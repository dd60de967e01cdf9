import { args, startFfmpeg } from './ffmpeg.js'
import { PCM_OUTPUT, readSound } from './pcm.js'
import { probeMicrophone } from './probe.js'
import { lastComplaint, liveInput } from './source.js'
import { supervise, untilEnded } from './supervise.js'

/** A separate microphone has its own ffmpeg, so that unplugging it costs no video. */
export function startMicrophone(mic, { probed, onSound, log }) {
  return supervise({
    name: 'The microphone',
    log,
    async start(signal) {
      const source = probed ?? (await probeMicrophone(mic, signal))
      probed = null
      const ffmpeg = startFfmpeg(
        args`-nostdin -analyzeduration 1 ${liveInput(source)} -map ${`0:${source.audio.index}`} ${PCM_OUTPUT} pipe:1`
      )
      ffmpeg.stdout.on('data', readSound(onSound))
      const { errors } = await untilEnded(ffmpeg, signal)
      return `${source.label}: ${lastComplaint(errors, source) || 'it ended'}`
    }
  })
}
