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
  let capture = null
  let restyler = null
  let transcode = false

  async function start(signal) {
    const found = probed ?? (await probeSource(source, signal))
    probed = null
    onProbe(found)
    const plan = planFor(found.video, { transcode })
    const onVideo = (quality, frame) =>
      (quality === 'HD' && plan.copy ? original : tracks[quality]).push(frame)
    capture = startCapture(found, plan, {
      look,
      resting: !tracks.SD.watched,
      sound: sound && !!found.audio,
      onVideo,
      onPicture,
      onSound
    })
    if (plan.copy)
      restyler = createRestyler({
        original,
        output: tracks.HD,
        plan,
        look,
        log
      })
    log.debug(
      `${plan.copy ? 'Passing through' : 'Transcoding'} ${found.video.codec_name} from ${found.label}`
    )

    const outcome = await untilEnded(capture, signal)
    const stopping = restyler?.stop()
    capture = restyler = null
    await stopping
    for (const track of [original, tracks.HD, tracks.SD]) track.interrupt()
    if (outcome.transcode)
      log.info(`Transcoding ${found.label}, because ${outcome.reason}.`)
    transcode ||= !!outcome.transcode
    if (outcome.transcode || outcome.again) return null
    throw new Error(`${found.label}: ${outcome.reason}`)
  }

  tracks.SD.on('watched', () => capture?.setResting(!tracks.SD.watched))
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
      capture?.setLook(next)
      restyler?.setLook(next)
    }
  }
}
