import { keepRunning } from '../../protocol/retry.js'
import { args, lastComplaint, startFfmpeg } from './ffmpeg.js'
import { PCM_OUTPUT, readSound } from './pcm.js'
import { probeMicrophone } from './probe.js'
import { liveInput } from './source.js'

/**
 * A separate microphone has its own ffmpeg, so that unplugging it costs no video. `mic` names one, or is
 * `{listen(onSound)}`, which gives `{stop()}`.
 */
export function startMicrophone(mic, { probed, onSound, log }) {
  if (mic.listen) return mic.listen(onSound)

  async function run(signal) {
    const source = probed ?? (await probeMicrophone(mic, signal))
    probed = null
    const ffmpeg = startFfmpeg(
      args`-nostdin -analyzeduration 1 ${liveInput(source)} -map ${`0:${source.audio.index}`} ${PCM_OUTPUT} pipe:1`,
      { signal }
    )
    ffmpeg.stdin.end(source.script?.())
    ffmpeg.stdout.on('data', readSound(onSound))
    const { errors, failure } = await ffmpeg.ended
    throw (
      failure ??
      new Error(`${source.label}: ${lastComplaint(errors) || 'it ended'}`)
    )
  }

  return keepRunning(run, {
    onFailure: ({ message }, isNew) =>
      isNew &&
      log.warn(`The microphone stopped and will be tried again. ${message}`)
  })
}
