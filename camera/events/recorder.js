import { setTimeout as delay } from 'node:timers/promises'
import {
  EVENT_TIMING,
  MAX_THUMBNAIL_BYTES,
  mainKind,
  outranks
} from '#protocol'
import { createThumbnailPicker } from '../detect/index.js'
import { smallSnapshot } from '../media/snapshot.js'
import { Cutter } from './cutter.js'
import { startEncoder } from './encoder.js'

const TICK_MS = 250
/** Video leaves this often, and at every tick just after a trigger, when someone is about to watch. */
const PIECE_MS = 1000
const SOUND_PATIENCE_MS = 1000
/** The longest that an alert waits for its picture. */
const THUMBNAIL_MS = 1500

/** Turns detections into entries of the spool, and calls `onChange` when one has something to send. */
export function startRecorder({ media, spool, eventTime, onChange, log }) {
  const cutter = new Cutter()
  let cameraId
  /** The event that can still grow. */
  let current = null

  // A thumbnail as wide as the detectors' frames needs no decoding.
  let width
  const measure = (frame) => (width = frame.width)
  media.on('frame', measure)

  async function takePicture({ entry, pictures: thumbnailVersion }, frame) {
    try {
      const jpeg = frame
        ? smallSnapshot(frame, { night: media.night })
        : await media.snapshot({ width })
      if (jpeg.length > MAX_THUMBNAIL_BYTES) return
      if (entry.metadata.thumbnailVersion > thumbnailVersion) return
      entry.note({ thumbnail: jpeg.toString('base64'), thumbnailVersion })
      onChange(entry)
    } catch (error) {
      log.warn(`No thumbnail for an event: ${error.message}`)
    }
  }

  function release(now) {
    current.releasedAt = now
    current.entry.goOn(now - current.startedAt)
  }

  /** Adds what a detection says to the event: its type, label, trigger and picture. */
  function describe(detection) {
    const { type, kind = type, label, at } = detection
    const { entry, picker, videoStartedAt } = current
    const { metadata } = entry
    const isTrigger = !current.pictures || outranks(kind, mainKind(metadata))
    if (isTrigger) {
      current.triggeredAt = performance.now()
      entry.note({ triggerMs: Math.max(0, at - videoStartedAt) })
    }
    if (outranks(type, metadata.type)) entry.note({ type })
    if (label && !metadata.labels.includes(label))
      entry.note({ labels: [...metadata.labels, label] })
    if (cutter.goingOn && (isTrigger || entry.state === 'paused'))
      release(performance.now())

    const frame = picker.offer(detection)
    if (!frame && !isTrigger) return onChange(entry)
    current.pictures++
    const picture = takePicture(current, frame)
    onChange(
      entry,
      Promise.race([picture, delay(THUMBNAIL_MS, null, { ref: false })])
    )
  }

  cutter.on('start', ({ type, at }) => {
    const entry = spool.add({
      cameraId,
      type,
      labels: [],
      stamp: eventTime.stamp(at)
    })
    const encoder = startEncoder((record) => entry.addVideo(record), {
      sound: media.capabilities.microphone,
      log
    })
    const recording = media.record(encoder.push, {
      preRollMs: EVENT_TIMING.preRoll + performance.now() - at
    })
    const videoStartedAt = recording.startedAt ?? at
    entry.note({ leadMs: Math.max(0, at - videoStartedAt) })
    const picker = createThumbnailPicker()
    current = {
      entry,
      encoder,
      recording,
      picker,
      videoStartedAt,
      startedAt: at,
      pictures: 0
    }
  })
  cutter.on('end', ({ durationMs }) => {
    current.entry.pause(durationMs)
    onChange(current.entry)
  })
  cutter.on('close', () => {
    const { entry, encoder, recording } = current
    current = null
    recording.close()
    encoder.stop()
    entry.close()
    onChange(entry)
  })

  /** When its entry was deleted or dropped, what happens next must be a new event. */
  function advance(now) {
    if (current?.entry.state === 'removed') cutter.close(now)
    cutter.advance(now)
  }

  const timer = setInterval(() => {
    const now = performance.now()
    advance(now)
    if (!current) return
    current.encoder.padSoundTo(now - current.videoStartedAt - SOUND_PATIENCE_MS)
    const isDue = now - current.releasedAt > PIECE_MS - TICK_MS / 2
    if (!isDue && now - current.triggeredAt > PIECE_MS) return
    if (cutter.goingOn) release(now)
    else current.releasedAt = now
    if (isDue) spool.trim()
    onChange(current.entry)
  }, TICK_MS)

  const cut = () => cutter.close(performance.now())
  return {
    detect(detection, boundAs) {
      cameraId = boundAs
      advance(detection.at)
      cutter.detect(detection)
      describe(detection)
    },
    cut,
    stop() {
      clearInterval(timer)
      media.off('frame', measure)
      cut()
    }
  }
}
