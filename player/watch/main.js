// Plays one event from just before its trigger, or from `?t=` seconds. It tells the app
// `playing`, `paused`, `time {sec}`, `ended` and `failed`. It takes `changed` when the event has
// grown, `tap` to pause or play, and `controls {shown}`.
import { retry } from '../../protocol/retry.js'
import { embedded, onMessage, send } from '../bridge.js'
import { canStream, playStream } from './stream.js'

const MAX_FAILURES = 3
// Nothing is left to play this near the end.
const END_SEC = 0.3

const video = Object.assign(document.createElement('video'), {
  controls: true,
  playsInline: true,
  disableRemotePlayback: true
})
video.setAttribute('aria-label', 'Clip')
video.setAttribute('controlslist', 'nodownload')
video.dataset.state = 'playing'
document.body.append(video)

/** The first source comes with the page, if any video had arrived by then. */
let firstSource = JSON.parse(document.getElementById('data').textContent)
let current
let attempt
let failures = 0

class NotYet extends Error {}

async function askForSource(signal) {
  const response = await fetch(`${location.pathname}/source`, { signal })
  if (response.status === 409) throw new NotYet()
  if (!response.ok) throw new Error(`The server answered ${response.status}`)
  return response.json()
}

/** Waits until there is something to play. */
const fetchSource = (signal) =>
  retry(
    async () => {
      const source = firstSource ?? (await askForSource(signal))
      firstSource = null
      // Without Media Source Extensions, the finished clip must be awaited.
      if (source.streamType && !canStream) throw new NotYet()
      return source
    },
    {
      signal,
      firstPauseMs: 50,
      longestPauseMs: 1000,
      shouldRetry: (error) => error instanceof NotYet
    }
  )

/** A browser refuses sound until its user has touched the page, but allows the picture. */
function start() {
  video.play().catch(({ name }) => {
    if (name !== 'NotAllowedError') return
    // Low Power Mode wants a tap even then, which the controls take.
    if (video.muted) return send({ type: 'playing' })
    video.muted = true
    start()
  })
}

function playClip({ url }, fromSec, carryingOn) {
  video.onloadedmetadata = () => {
    const atEnd = fromSec > video.duration - END_SEC
    if (atEnd && carryingOn) {
      video.currentTime = video.duration - END_SEC / 10
      return send({ type: 'ended' })
    }
    video.currentTime = atEnd ? Math.max(0, video.duration - 2) : fromSec
    start()
  }
  video.src = url
}

async function open(fromSec, { carryingOn = false } = {}) {
  attempt?.abort()
  const { signal } = (attempt = new AbortController())
  try {
    current = await fetchSource(signal)
    fromSec ??= current.startSec
    video.onloadedmetadata = null
    if (!current.streamType) return playClip(current, fromSec, carryingOn)
    await playStream(video, current, fromSec, {
      signal,
      onReady(sec) {
        video.currentTime = sec
        start()
      }
    })
  } catch {
    if (!signal.aborted) recover(fromSec)
  }
}

function recover(fromSec) {
  if (++failures < MAX_FAILURES) return open(video.currentTime || fromSec)
  attempt.abort()
  send({ type: 'failed' })
  if (!embedded)
    document.body.textContent =
      'This clip cannot be played. Open the event again in the app.'
}

/** Goes on with an event that has resumed, and skips ahead to a new trigger. */
async function follow() {
  if (!current) return
  const before = current
  const latest = await fetchSource(attempt.signal).catch(() => before)
  if (current !== before) return
  if (latest.startSec > Math.max(before.startSec, video.currentTime + 1))
    return open()
  if (!video.ended) return
  if (latest.streamType || latest.url !== before.url)
    open(video.currentTime, { carryingOn: true })
  else send({ type: 'ended' })
}

video.onplaying = () => send({ type: 'playing' })
video.ontimeupdate = () =>
  video.readyState && send({ type: 'time', sec: video.currentTime })
video.onpause = () => send({ type: 'paused' })
video.onerror = () => recover()
video.onended = follow
// A stream holds nothing from before the moment at which it began.
video.onseeking = () => {
  const { buffered, currentTime } = video
  if (
    current?.streamType &&
    buffered.length &&
    currentTime < buffered.start(0) - END_SEC
  )
    open(currentTime)
}
onMessage(({ type, shown }) => {
  if (type === 'changed') follow()
  if (type === 'controls') video.controls = shown
  if (type === 'tap') video.paused ? start() : video.pause()
})

const given = new URLSearchParams(location.search).get('t')
open(given ? Number(given) : undefined)
