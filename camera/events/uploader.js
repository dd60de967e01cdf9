import { once, setMaxListeners } from 'node:events'
import pLimit from 'p-limit'
import { EventReceipt } from '#protocol'
import { retry } from '../../protocol/retry.js'

const CALL_MS = 120_000
const GONE = 410

/** The trouble is not with one event, so the others need not be tried meanwhile. */
class ServerAway extends Error {}

const seconds = ({ durationMs }) => Math.round(durationMs / 1000)
const whole = (ms) => ms && Math.round(ms)

const reportOf = ({ metadata, videoLost }) => ({
  cameraId: metadata.cameraId,
  type: metadata.type,
  labels: metadata.labels,
  durationSec: seconds(metadata),
  leadMs: whole(metadata.leadMs),
  triggerMs: whole(metadata.triggerMs ?? metadata.leadMs),
  thumbnailVersion: metadata.thumbnailVersion,
  clipLost: videoLost
})
const videoOf = ({ releasedBytes, state }) => ({
  releasedBytes,
  ended: state !== 'recording'
})
const differ = (a, b) => JSON.stringify(a) !== JSON.stringify(b)

/**
 * Hands the spool to the server and empties it. An entry's reports, which raise the alerts,
 * never wait behind its video, and an event that can still grow never waits behind the backlog.
 */
export function startUploader({ link, spool, eventTime, log }) {
  const stopping = new AbortController()
  const { signal } = stopping
  setMaxListeners(0, signal)
  /** For each entry, what the server has confirmed in this run. A repeat is harmless, so it is not saved. */
  const confirmed = new WeakMap()
  const running = new Set()

  async function call(path, type, body) {
    const limit = new AbortController()
    const abort = () => limit.abort()
    const timer = setTimeout(abort, CALL_MS)
    signal.addEventListener('abort', abort)
    try {
      const response = await link.http('PUT', `/agent/events/${path}`, {
        headers: { 'content-type': type },
        body,
        signal: limit.signal
      })
      if (response.status === 200) return { receipt: await response.json() }
      response.body.resume()
      return response
    } catch (error) {
      throw new ServerAway(error.message)
    } finally {
      clearTimeout(timer)
      signal.removeEventListener('abort', abort)
    }
  }

  /** Gives the receipt, or removes an entry that the server no longer wants. */
  async function put(entry, path, type, body) {
    const { status, receipt } = await call(entry.id + path, type, body)
    if (receipt) return EventReceipt.parse(receipt)
    if (status === GONE) return void (await spool.remove(entry))
    const Failure = status === 429 || status > 500 ? ServerAway : Error
    throw new Failure(`the server answered with status ${status}`)
  }

  async function sendReport(entry, sent, pictureAgain = false) {
    await sent.pictureTaken
    const report = reportOf(entry)
    const withPicture =
      pictureAgain || report.thumbnailVersion !== sent.report?.thumbnailVersion
    const body = JSON.stringify({
      ...report,
      ...eventTime.resolve(entry.metadata.stamp),
      thumbnail: withPicture ? entry.metadata.thumbnail : undefined
    })
    const receipt = await put(entry, '', 'application/json', body)
    if (!receipt) return
    sent.report = report
    sent.offset ??= receipt.videoBytes
    if (withPicture) sent.thumbnailWanted = receipt.thumbnailWanted
    // Release 0.1.0 had already delivered this clip whole.
    if (receipt.clipVersion >= entry.metadata.version)
      sent.video = videoOf(entry)
  }

  const needsVideo = (entry, sent) =>
    !entry.videoLost && differ(videoOf(entry), sent.video)

  async function sendMedia(entry, sent) {
    if (sent.thumbnailWanted) await sendReport(entry, sent, true)
    if (sent.thumbnailWanted) throw new ServerAway('the store is down')
    if (!needsVideo(entry, sent) || entry.state === 'removed') return
    await entry.convertOldVideo()
    const video = videoOf(entry)
    const { offset } = sent
    const durationSec = seconds(entry.metadata)
    const { piece, isLast } = await entry.readPiece(offset, video.releasedBytes)
    const end = isLast && video.ended ? `&durationSec=${durationSec}` : ''
    if (piece.length || end) {
      const path = `/video?offset=${offset}${end}`
      const receipt = await put(entry, path, 'application/octet-stream', piece)
      if (!receipt) return
      sent.offset = receipt.videoBytes
    }
    if (isLast && sent.offset === offset + piece.length) sent.video = video
  }

  const jobs = [
    {
      isNeeded: (entry, sent) => differ(reportOf(entry), sent.report),
      send: sendReport,
      longestPauseMs: 2000
    },
    {
      isNeeded: (entry, sent) =>
        sent.report && (sent.thumbnailWanted || needsVideo(entry, sent)),
      send: sendMedia,
      longestPauseMs: 10_000
    }
  ].map((job) => ({ ...job, backlog: pLimit(1) }))

  const onFailure = (error, isNew) =>
    isNew && log.warn(`An event waits to be sent: ${error.message}`)

  async function work(entry, sent, { isNeeded, send, longestPauseMs }) {
    const isWanted = () =>
      !signal.aborted && entry.state !== 'removed' && isNeeded(entry, sent)
    async function sendOnce() {
      if (!link.connected) await once(link, 'connect', { signal })
      if (isWanted()) await send(entry, sent)
    }
    const shouldRetry = (error) => error instanceof ServerAway
    while (isWanted()) {
      await retry(sendOnce, { signal, longestPauseMs, shouldRetry, onFailure })
      wake(entry)
    }
  }

  /** An entry that fails on its own account gives up its turn, and waits longer each time. */
  function start(entry, sent, job) {
    const attempt = () =>
      entry.canGrow
        ? work(entry, sent, job)
        : job.backlog(work, entry, sent, job)
    sent.jobs.add(job)
    const done = retry(attempt, {
      signal,
      firstPauseMs: 2000,
      longestPauseMs: 300_000,
      onFailure
    })
      .catch((error) => signal.aborted || log.error(error.stack))
      .then(() => {
        running.delete(done)
        sent.jobs.delete(job)
        wake(entry)
      })
    running.add(done)
  }

  /** Sends what is new in an entry. Its report waits for `pictureTaken`, so that an alert has its picture. */
  function wake(entry, pictureTaken) {
    if (signal.aborted || entry.state === 'removed') return
    if (!confirmed.has(entry)) confirmed.set(entry, { jobs: new Set() })
    const sent = confirmed.get(entry)
    if (pictureTaken) sent.pictureTaken = pictureTaken
    for (const job of jobs)
      if (!sent.jobs.has(job) && job.isNeeded(entry, sent))
        start(entry, sent, job)
    if (entry.state === 'closed' && !sent.jobs.size) spool.remove(entry)
  }

  return {
    wake,
    async stop() {
      stopping.abort()
      await Promise.all(running)
    }
  }
}
