import { EventEmitter } from 'node:events'
import { writeFile } from 'node:fs/promises'
import { Readable } from 'node:stream'
import { text } from 'node:stream/consumers'
import pino from 'pino'
import { DEFAULT_DETECTION, EventReport } from '#protocol'
import { defer, tempFolder } from '../testing/index.js'
import { startPipeline } from './pipeline.js'

const log = pino({ level: 'silent' })
const secret = 'ab'.repeat(32)

export const boundState = (cameraId = 'porch', detection = {}) => ({
  serverTime: 0,
  binding: cameraId && {
    cameraId,
    timeZone: 'Asia/Tokyo',
    detection: { ...DEFAULT_DETECTION, ...detection }
  }
})

/** A link whose server notes `reports` and `clips`, and refuses as `refuse` says. */
class ScriptedLink extends EventEmitter {
  connected = true
  state = boundState()
  offset = 0
  storeDown = false
  refuse = () => null
  reports = []
  clips = []

  now = () => Date.now() + this.offset

  connect() {
    this.connected = true
    this.emit('connect')
  }

  async http(_method, path, { body }) {
    const [, id, version] = /events\/([\w-]+)(?:\/clip\?version=(\d+))?/.exec(
      path
    )
    const content = version ? await text(body) : JSON.parse(body)
    const status = version && this.storeDown ? 503 : this.refuse(id, version)
    if (status) return { status, body: Readable.from([]) }
    if (version) this.clips.push({ id, version: Number(version), content })
    else this.reports.push({ id, ...EventReport.parse(content) })
    const receipt = {
      thumbnailWanted: this.storeDown && Boolean(content.thumbnail),
      clipVersion: this.clips.findLast((clip) => clip.id === id)?.version ?? 0
    }
    return { status: 200, json: async () => receipt }
  }
}

export const scriptedLink = (values) =>
  Object.assign(new ScriptedLink(), values)

/** Video is text here: a clip is its length in ms, then the records that it was made from. */
async function exportText(records, { durationMs }, path) {
  const parts = [Math.round(durationMs)]
  for await (const record of records) parts.push(record)
  await writeFile(path, parts.join(' '))
}

/** The pipeline on scripted parts. `see(type, secondsAgo)` lets a test skip the waiting. */
export async function startScripted(t, options = {}) {
  const { link = scriptedLink(), exportClip = exportText, limits } = options
  const began = performance.now()
  let write, detectedAt
  let pictures = 0
  const media = Object.assign(new EventEmitter(), {
    snapshot:
      options.snapshot ?? (async () => Buffer.from(`picture ${++pictures}`)),
    record(listener) {
      write = listener
      write(Buffer.from('pre-roll'))
      return { startedAt: detectedAt - 5000, close: () => (write = null) }
    }
  })
  const detectors = Object.assign(new EventEmitter(), {
    configure: (rules) => (detectors.rules = rules),
    stop: () => (detectors.rules = null)
  })
  const folder = options.folder ?? (await tempFolder(t))
  const parts = { media, link, detectors, exportClip, limits }
  const pipeline = await startPipeline({ ...parts, folder, secret, log })
  defer(t, pipeline.stop)
  return {
    ...pipeline,
    link,
    folder,
    detectors,
    film: (record) => write(Buffer.from(record)),
    see(type, secondsAgo = 0, frame) {
      detectedAt = began - secondsAgo * 1000
      detectors.emit('detection', { type, at: detectedAt, frame })
    }
  }
}
