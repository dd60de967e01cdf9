import { Readable } from 'node:stream'
import { setTimeout as delay } from 'node:timers/promises'
import { MAX_CLIP_BYTES } from '#protocol'
import { createCalls } from './calls.js'
import { createLane, ServerAway } from './lane.js'

const REPORT_MS = 30_000
const CLIP_MS = 3_600_000
const EXPORT_TRIES = 4
const READ_BYTES = 2 ** 18
const STOP_WAIT_MS = 2000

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
  const calls = createCalls(link)

  async function put(entry, path, request) {
    const receipt = await calls.put(entry.id + path, request)
    if (!receipt) await spool.remove(entry)
    return receipt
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
      if (clip.size <= MAX_CLIP_BYTES) return clip
      throw new Error('it is larger than the server takes')
    } catch (error) {
      // The recording is sound, and room may be made.
      if (/no space left/i.test(error.message)) throw error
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
      calls.stop()
      const idle = Promise.all(lanes.map((each) => each.stop())).then(
        clipFiles.release
      )
      // A long clip that is being encoded is made again at the next start.
      await Promise.race([idle, delay(STOP_WAIT_MS, null, { ref: false })])
    }
  }
}
