import { setTimeout as delay } from 'node:timers/promises'
import { DETECTION_OFF, isScheduled } from '#protocol'
import { createDetectors } from '../detect/index.js'
import { createEventTime } from './eventTime.js'
import { startRecorder } from './recorder.js'
import { openSpool } from './spool.js'
import { startUploader } from './uploader.js'

const DELIVERY_PATIENCE_MS = 300_000

/** Wires picture and sound to the detectors, and their findings to the spool and the server. */
export async function startEvents({
  media,
  link,
  folder,
  secret,
  limits,
  log,
  detectors = createDetectors({ log })
}) {
  const spool = await openSpool({ folder, secret, limits, log })
  const eventTime = createEventTime(link)
  const uploader = startUploader({ link, spool, eventTime, log })
  const recorder = startRecorder({
    media,
    spool,
    eventTime,
    log,
    onChange: uploader.wake
  })
  let binding = null

  const ofFormerOwners = () =>
    spool.entries.filter(
      ({ metadata }) => metadata.cameraId !== binding?.cameraId
    )

  /** What was recorded for a former owner is erased, unless they kept their events. */
  async function follow({ binding: next, keptCameraIds = [] }) {
    if (next?.cameraId !== binding?.cameraId || next?.guard !== binding?.guard)
      recorder.cut()
    binding = next
    detectors.configure(binding?.detection ?? DETECTION_OFF)
    // The server tells by its time whether an event came before the unbinding.
    const isKept = ({ metadata: { cameraId, stamp } }) =>
      keptCameraIds.includes(cameraId) && eventTime.isCertain(stamp)
    await Promise.all(
      ofFormerOwners()
        .filter((entry) => !isKept(entry))
        .map(spool.remove)
    )
  }

  function detected(detection) {
    if (!binding?.detection[detection.type]) return
    if (isScheduled(binding.detection.schedule, link.now(), binding.timeZone))
      recorder.detect(detection, binding.cameraId)
  }

  const subscriptions = [
    [link, 'state', follow],
    [detectors, 'detection', detected],
    [detectors, 'change', () => media.hurry()],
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
  for (const entry of spool.entries) uploader.wake(entry)

  return {
    /** Waits until former owners have the events that they kept, or none has left for five minutes. */
    async delivered(signal) {
      let left, deadline
      while (ofFormerOwners().length) {
        if (left !== ofFormerOwners().length)
          deadline = performance.now() + DELIVERY_PATIENCE_MS
        if (performance.now() > deadline) return
        left = ofFormerOwners().length
        await delay(100, null, { signal })
      }
    },

    async stop() {
      for (const [emitter, name, listener] of subscriptions)
        emitter.off(name, listener)
      const stopped = uploader.stop()
      recorder.stop()
      await Promise.all([stopped, detectors.stop(), spool.close()])
    }
  }
}
