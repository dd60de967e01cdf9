import { setTimeout as delay } from 'node:timers/promises'
import { EVENT_TIMING, MAX_THUMBNAIL_BYTES, outranks } from '#protocol'
import { smallSnapshot } from '../media/snapshot.js'
import { Cutter } from './cutter.js'

const TICK_MS = 250
const TICKS_PER_SAVE = 4
/** The longest that an alert waits for its picture. */
const THUMBNAIL_MS = 1500

/** Turns detections into entries of the spool, and calls `onChange` when one has news. */
export function startRecorder({ media, spool, eventTime, onChange, log }) {
  const cutter = new Cutter()
  let cameraId, entry, recording, startedAt
  let ticks = 0

  // A thumbnail as wide as the detectors' frames needs no decoding.
  let width
  const measure = (frame) => (width = frame.width)
  media.on('frame', measure)

  /** By the time that a person is recognised, they may have left the picture. */
  const thumbnailOf = async (frame) =>
    frame
      ? smallSnapshot(frame, { night: media.night })
      : media.snapshot({ width })

  /** Holds the report back for a moment, so that the alert carries its picture. */
  async function announce(target, { type, frame }) {
    const picture = thumbnailOf(frame).then(
      (jpeg) => {
        if (jpeg.length > MAX_THUMBNAIL_BYTES) return
        if (outranks(target.facts.pictured, type)) return
        target.note({ thumbnail: jpeg.toString('base64'), pictured: type })
        onChange()
      },
      (error) => log.warn(`No thumbnail for an event: ${error.message}`)
    )
    target.picturing = picture
    await Promise.race([picture, delay(THUMBNAIL_MS)])
    if (target.picturing === picture) target.picturing = null
    onChange()
  }

  cutter.on('start', (detection) => {
    const { type, at } = detection
    const stamp = eventTime.stamp(at)
    const started = spool.add({ cameraId, type, stamp, goingOnMs: 0 })
    entry = started
    startedAt = at
    announce(entry, detection)
    recording = media.record((record) => started.addVideo(record), {
      preRollMs: EVENT_TIMING.preRoll + performance.now() - at
    })
    entry.note({ leadMs: at - (recording.startedAt ?? at) })
  })
  cutter.on('upgrade', (detection) => {
    entry.note({ type: detection.type })
    announce(entry, detection)
  })
  cutter.on('end', ({ durationMs }) => {
    const version = entry.facts.version + 1
    entry.note({
      durationMs,
      version,
      clipBytes: entry.videoBytes,
      goingOnMs: null
    })
    onChange()
  })
  cutter.on('close', () => {
    recording.close()
    entry.close()
    entry = null
    onChange()
  })

  const timer = setInterval(() => {
    const now = performance.now()
    cutter.advance(now)
    if (!entry || ++ticks % TICKS_PER_SAVE) return
    spool.trim()
    if (!cutter.goingOn) return
    entry.note({ goingOnMs: now - startedAt })
    entry.sync()
  }, TICK_MS)

  return {
    detect(detection, boundAs) {
      cameraId = boundAs
      cutter.detect(detection)
    },
    cut: () => cutter.close(performance.now()),
    stop() {
      clearInterval(timer)
      media.off('frame', measure)
      this.cut()
    }
  }
}
