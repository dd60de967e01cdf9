import { EventEmitter } from 'node:events'
import { writeFile } from 'node:fs/promises'
import { Readable } from 'node:stream'
import pino from 'pino'
import {
  DEFAULT_DETECTION,
  DETECTION_KINDS,
  EventReport,
  RECORD,
  packFormat,
  packFrame,
  readRecords
} from '#protocol'
import { clipHeader } from '../../server/events/mp4.js'
import { RecordingIndex } from '../../server/events/recordingIndex.js'
import { defer, tempFolder } from '../testing/index.js'
import { startEncoder } from './encoder.js'
import { startEvents } from './index.js'

const log = pino({ level: 'silent' })
export const SECRET = 'ab'.repeat(32)
// It holds no parameter sets, so frames stay as they are given.
const FORMAT = { width: 2, height: 2, config: [1, 100, 0, 31, 255, 224, 0] }

/** The recording that a camera would make of the packets of `media.record`. */
export async function recordingOf(packets, { sound = false } = {}) {
  const records = []
  const encoder = startEncoder((record) => records.push(record), { sound, log })
  packets.forEach(encoder.push)
  await encoder.finish()
  // All the sound comes last here, where a camera's comes among the frames.
  const timeOf = (record) => readRecords(record).records[0].time
  return Buffer.concat(records.sort((a, b) => timeOf(a) - timeOf(b)))
}

/** Writes the clip that a server would make of that. */
export async function writeClip(packets, path, options) {
  const recording = await recordingOf(packets, options)
  const index = new RecordingIndex()
  index.check(recording)()
  await writeFile(path, Buffer.concat([clipHeader(index), recording]))
}

export const boundState = (cameraId = 'porch', detection = {}) => ({
  serverTime: 0,
  binding: cameraId && {
    cameraId,
    timeZone: 'Asia/Tokyo',
    detection: { ...DEFAULT_DETECTION, ...detection }
  }
})

/** Frames are text here. */
export const textOf = (recording) =>
  readRecords(recording)
    .records.filter(({ kind }) => kind !== RECORD.format)
    .map(({ data }) => data)
    .join(' ')

/** A link whose server notes `reports`, `recordings` and `clips`, and answers as `refuse` and `loseReply` say. */
class ScriptedLink extends EventEmitter {
  connected = true
  state = boundState()
  offset = 0
  storeDown = false
  refuse = () => null
  loseReply = () => false
  reports = []
  recordings = new Map()
  clips = []
  sentBytes = 0

  now = () => Date.now() + this.offset

  connect() {
    this.connected = true
    this.emit('connect')
  }

  #takePiece(id, query, piece) {
    const before = this.recordings.get(id) ?? Buffer.alloc(0)
    this.sentBytes += piece.length
    if (Number(query.get('offset')) !== before.length) return
    const recording = Buffer.concat([before, piece])
    this.recordings.set(id, recording)
    if (query.has('durationSec'))
      this.clips.push({
        id,
        content: `${query.get('durationSec')} s: ${textOf(recording)}`
      })
  }

  async http(_method, path, { body }) {
    const { pathname, searchParams } = new URL(path, 'http://localhost')
    const [id, video] = pathname.split('/').slice(3)
    const status = video && this.storeDown ? 503 : this.refuse(id, video)
    if (status) return { status, body: Readable.from([]) }
    const report = !video && EventReport.parse(JSON.parse(body))
    if (video) this.#takePiece(id, searchParams, body)
    else this.reports.push({ id, ...report })
    if (this.loseReply(id, video)) throw new Error('socket hang up')
    const receipt = {
      thumbnailWanted: this.storeDown && Boolean(report.thumbnail),
      videoBytes: this.recordings.get(id)?.length ?? 0,
      clipVersion: 0
    }
    return { status: 200, json: async () => receipt }
  }
}

export const scriptedLink = (values) =>
  Object.assign(new ScriptedLink(), values)

/** Events on scripted parts. `see(kind, secondsAgo)` lets a test skip the waiting. */
export async function startScripted(t, options = {}) {
  const { link = scriptedLink(), limits } = options
  const began = performance.now()
  let write, detectedAt
  let pictures = 0
  const film = (text) =>
    write(packFrame('HD', 0, { key: true, data: Buffer.from(text) }))
  const media = Object.assign(new EventEmitter(), {
    capabilities: { microphone: false },
    snapshot:
      options.snapshot ?? (async () => Buffer.from(`picture ${++pictures}`)),
    record(listener) {
      write = listener
      write(packFormat('HD', 0, FORMAT))
      film('pre-roll')
      return { startedAt: detectedAt - 5000, close: () => (write = null) }
    }
  })
  const detectors = Object.assign(new EventEmitter(), {
    configure: (rules) => (detectors.rules = rules),
    stop: () => (detectors.rules = null)
  })
  const folder = options.folder ?? (await tempFolder(t))
  const parts = { media, link, detectors, limits }
  const events = await startEvents({ ...parts, folder, secret: SECRET, log })
  defer(t, events.stop)
  return {
    ...events,
    link,
    folder,
    detectors,
    film,
    see(kind, secondsAgo = 0, more) {
      const { type, label } = DETECTION_KINDS[kind]
      detectedAt = began - secondsAgo * 1000
      detectors.emit('detection', {
        kind,
        type,
        label,
        at: detectedAt,
        ...more
      })
    }
  }
}
