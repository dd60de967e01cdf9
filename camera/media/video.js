import { startCapture } from './capture.js'
import { planFor } from './plan.js'
import { probeSource } from './probe.js'
import { createRestyler } from './restyle.js'
import { supervise, untilEnded } from './supervise.js'
import { Track } from './track.js'

/** Keeps a source's video flowing into `tracks`, through drops and freezes. `probed` saves the first look at it. */
export function startVideo({
  source,
  probed,
  tracks,
  look,
  sound,
  onProbe,
  onPicture,
  onSound,
  onLost,
  log
}) {
  const original = new Track()
  let running = []
  let transcode = false

  async function start(signal) {
    const found = probed ?? (await probeSource(source, signal))
    probed = null
    onProbe(found)
    const plan = planFor(found.video, { transcode })
    const onVideo = (quality, frame) =>
      (quality === 'HD' && plan.copy ? original : tracks[quality]).push(frame)
    const restyler =
      plan.copy &&
      createRestyler({ original, output: tracks.HD, plan, look, log })
    const capture = startCapture(found, plan, {
      look,
      sound: sound && !!found.audio,
      onVideo,
      onPicture,
      onSound
    })
    running = restyler ? [capture, restyler] : [capture]
    log.debug(
      `${plan.copy ? 'Passing through' : 'Transcoding'} ${found.video.codec_name} from ${found.label}`
    )

    const outcome = await untilEnded(capture, signal)
    running = []
    if (restyler) await restyler.stop()
    for (const track of [original, tracks.HD, tracks.SD]) track.interrupt()
    if (outcome.transcode)
      log.info(`Transcoding ${found.label}, because ${outcome.reason}.`)
    transcode ||= !!outcome.transcode
    if (outcome.transcode || outcome.again) return null
    throw new Error(`${found.label}: ${outcome.reason}`)
  }

  const { stop } = supervise({
    name: 'The video',
    log,
    start: (signal) =>
      start(signal).catch((error) => {
        if (!signal.aborted) onLost()
        return error.message
      })
  })

  return {
    stop,
    clear: () =>
      [original, tracks.HD, tracks.SD].forEach((track) => track.clear()),
    setLook(next) {
      look = next
      for (const part of running) part.setLook(next)
    }
  }
}
