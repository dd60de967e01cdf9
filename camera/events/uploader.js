import { Readable } from 'node:stream'
import { EventReceipt, MOST_CLIP_BYTES } from '#protocol'
import { createLane, ServerAway } from './lane.js'

const REPORT_MS = 30_000
const CLIP_MS = 3_600_000
const EXPORT_TRIES = 4
const READ_BYTES = 2 ** 18
const GONE = 410
const NO_ROOM = 507

const seconds = ({ durationMs }) => Math.round(durationMs / 1000)
const news = ({ facts, clipLost }) =>
  [facts.type, facts.pictured, seconds(facts), clipLost].join()

const owesReport = (entry) => entry.sent.news !== news(entry)
const owesClip = ({ facts, sent, clipLost }) =>
  !clipLost && sent.clipVersion < facts.version
const owesMedia = (entry) => entry.sent.thumbnailWanted || owesClip(entry)

// A file's own read stream would close it when an upload breaks off.
async function* contents({ file, size }) {
  for (let position = 0; position < size; position += READ_BYTES) {
    const buffer = Buffer.allocUnsafe(READ_BYTES)
    const { bytesRead } = await file.read({ buffer, position })
    yield buffer.subarray(0, bytesRead)
  }
}

/**
 * Hands the spool to the server and empties it. Reports, which raise the alerts, have a lane
 * of their own, so they never wait behind a clip or for a store that is down.
 */
export function startUploader({ link, spool, eventTime, clipFiles, log }) {
  const requests = new Set()
  let stopped = false

  async function send(path, { limitMs, ...request }) {
    const control = new AbortController()
    const timer = setTimeout(() => control.abort(), limitMs)
    requests.add(control)
    try {
      if (stopped) throw new Error('the camera is stopping')
      const { signal } = control
      const response = await link.http('PUT', path, { ...request, signal })
      if (response.status === 200)
        return { status: 200, answer: await response.json() }
      response.body.resume()
      return { status: response.status }
    } catch (error) {
      throw new ServerAway(error.message)
    } finally {
      clearTimeout(timer)
      requests.delete(control)
    }
  }

  /** The receipt, or null when the server wants no more of this. */
  async function put(entry, path, request) {
    const { status, answer } = await send(
      `/agent/events/${entry.id}${path}`,
      request
    )
    if (status === 200) return EventReceipt.parse(answer)
    if (status === GONE) await spool.remove(entry)
    if (status === GONE || status === NO_ROOM) return null
    const Failure = status === 429 || status > 500 ? ServerAway : Error
    throw new Failure(`the server answered with status ${status}`)
  }

  async function report(entry, withPicture) {
    const { facts, sent, clipLost } = entry
    const told = { news: news(entry), pictured: facts.pictured }
    const body = JSON.stringify({
      cameraId: facts.cameraId,
      type: facts.type,
      startedAt: eventTime.resolve(facts.stamp),
      durationSec: seconds(facts),
      thumbnail: withPicture ? facts.thumbnail : undefined,
      clipLost
    })
    const headers = { 'content-type': 'application/json' }
    const receipt = await put(entry, '', { headers, body, limitMs: REPORT_MS })
    if (!receipt) return
    Object.assign(sent, told)
    sent.clipVersion = Math.max(sent.clipVersion, receipt.clipVersion)
    if (withPicture) sent.thumbnailWanted = receipt.thumbnailWanted
  }

  async function makeClip(entry) {
    try {
      const clip = await clipFiles.make(entry)
      if (clip.size <= MOST_CLIP_BYTES) return clip
      throw new Error('it is larger than the server takes')
    } catch (error) {
      entry.sent.exportTries = (entry.sent.exportTries ?? 0) + 1
      if (entry.sent.exportTries < EXPORT_TRIES) throw error
      log.error(`Giving up a clip: ${error.message}`)
      await entry.dropClip()
    }
  }

  async function sendMedia(entry) {
    if (entry.sent.thumbnailWanted) await report(entry, true)
    if (entry.sent.thumbnailWanted) throw new ServerAway('the store is down')
    const clip = owesClip(entry) && (await makeClip(entry))
    if (!clip) return
    const { version } = clip.facts
    await put(
      entry,
      `/clip?version=${version}&durationSec=${seconds(clip.facts)}`,
      {
        headers: { 'content-type': 'video/mp4', 'content-length': clip.size },
        body: Readable.from(contents(clip), { objectMode: false }),
        limitMs: CLIP_MS
      }
    )
    entry.sent.clipVersion = version
    await clipFiles.release()
  }

  // An event that is going on comes before any backlog.
  const waiting = (owes) => () =>
    spool.entries.filter(owes).sort((a, b) => b.open - a.open)
  const lane = (owes, deliver) =>
    createLane({
      link,
      log,
      waiting: waiting(owes),
      send: (entry) => deliver(entry).then(wake)
    })
  const lanes = [
    lane(
      (entry) => !entry.picturing && owesReport(entry),
      (entry) => report(entry, entry.sent.pictured !== entry.facts.pictured)
    ),
    lane((entry) => entry.sent.news && owesMedia(entry), sendMedia)
  ]

  function wake() {
    for (const entry of spool.entries)
      if (!entry.open && !owesReport(entry) && !owesMedia(entry))
        spool.remove(entry)
    for (const each of lanes) each.wake()
  }

  return {
    wake,
    async stop() {
      stopped = true
      for (const control of requests) control.abort()
      await Promise.all(lanes.map((each) => each.stop()))
      await clipFiles.release()
    }
  }
}
