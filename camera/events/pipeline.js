import { DETECTION_OFF, isScheduled } from '#protocol'
import { createClipFiles } from './clipFile.js'
import { createEventTime } from './eventTime.js'
import { startRecorder } from './recorder.js'
import { openSpool } from './spool.js'
import { startUploader } from './uploader.js'

/** Wires picture and sound to the detectors, and their findings to the spool and the server. */
export async function startPipeline(parts) {
  const { media, link, detectors, log } = parts
  const spool = await openSpool(parts)
  const clipFiles = await createClipFiles(parts)
  const eventTime = createEventTime(link)
  const uploader = startUploader({ link, spool, eventTime, clipFiles, log })
  const recorder = startRecorder({
    media,
    spool,
    eventTime,
    log,
    onChange: uploader.wake
  })
  let binding = null

  /** Nothing that was recorded for one owner may reach the next. */
  function follow(state) {
    binding = state.binding
    detectors.configure(binding?.detection ?? DETECTION_OFF)
    const foreign = spool.entries.filter(
      ({ facts }) => facts.cameraId !== binding?.cameraId
    )
    if (foreign.some((entry) => entry.open)) recorder.cut()
    const exported = foreign.length > 0 && clipFiles.release()
    return Promise.all([exported, ...foreign.map(spool.remove)])
  }

  function detected(detection) {
    if (!binding?.detection[detection.type]) return
    if (isScheduled(binding.detection.schedule, link.now(), binding.timeZone))
      recorder.detect(detection, binding.cameraId)
  }

  const subscriptions = [
    [link, 'state', follow],
    [detectors, 'detection', detected],
    [media, 'frame', (frame) => detectors.pushFrame(frame)],
    [
      media,
      'audio',
      (samples) =>
        detectors.pushAudio(samples, { speakerActive: media.speaker.active })
    ]
  ]
  for (const [emitter, name, listener] of subscriptions)
    emitter.on(name, listener)
  if (link.state) await follow(link.state)

  return {
    async stop() {
      for (const [emitter, name, listener] of subscriptions)
        emitter.off(name, listener)
      recorder.stop()
      await Promise.all([detectors.stop(), uploader.stop(), spool.close()])
    }
  }
}
