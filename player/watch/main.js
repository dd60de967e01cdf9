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
// Main profile at level 5.1, which covers 4K.
let showsH265 = Boolean(
  video.canPlayType('video/mp4; codecs="hvc1.1.6.L153.B0"')
)

class NotYet extends Error {}

async function askForSource(signal) {
  const response = await fetch(`${location.pathname}/source`, { signal })
  if (response.status === 409) throw new NotYet()
  if (!response.ok) throw new Error(`The server answered ${response.status}`)
  return response.json()
}

/** The first of a source's videos that this browser can play. */
function choose({ fallbacks, ...source }) {
  const others = fallbacks.map((each) => ({ ...source, ...each, h265: false }))
  const chosen = [source, ...others].find(
    ({ h265, streamType }) =>
      (showsH265 || !h265) && (!streamType || canStream(streamType))
  )
  if (chosen) return chosen
  // Without Media Source Extensions, the finished clip must be awaited.
  throw source.clipKey ? new Error('This browser lacks H.265') : new NotYet()
}

/** Waits until there is something to play. */
const fetchSource = (signal) =>
  retry(
    async () => {
      const source = firstSource ?? (await askForSource(signal))
      firstSource = null
      return choose(source)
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

/** Where a clip of `durationSec` starts, and what happens there. One that has nothing to carry on with ends. */
function startOf(durationSec, fromSec, carryingOn) {
  if (fromSec <= durationSec - END_SEC) return { sec: fromSec, onReady: start }
  if (!carryingOn) return { sec: Math.max(0, durationSec - 2), onReady: start }
  return {
    sec: durationSec - END_SEC / 10,
    onReady: () => send({ type: 'ended' })
  }
}

function playClip({ url, h265 }, fromSec, carryingOn) {
  video.onloadedmetadata = () => {
    // A browser that cannot decode the picture may play the sound alone.
    if (h265 && !video.videoWidth) return recover(fromSec)
    const { sec, onReady } = startOf(video.duration, fromSec, carryingOn)
    video.currentTime = sec
    onReady()
  }
  video.src = url
}

async function open(fromSec, { carryingOn = false } = {}) {
  attempt?.abort()
  const { signal } = (attempt = new AbortController())
  video.onerror = null
  try {
    current = await fetchSource(signal)
    fromSec ??= current.startSec
    video.onloadedmetadata = null
    video.onerror = () => recover(fromSec)
    if (!current.streamType) return playClip(current, fromSec, carryingOn)
    const length = current.durationSec ?? Infinity
    const { sec, onReady } = startOf(length, fromSec, carryingOn)
    await playStream(video, current, sec, { signal, onReady })
  } catch {
    if (!signal.aborted) recover(fromSec)
  }
}

function recover(fromSec) {
  // A device may claim H.265 and still fail on this camera's.
  if (current?.h265) showsH265 = false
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
  if (!latest.clipKey || latest.clipKey !== before.clipKey)
    open(video.currentTime, { carryingOn: true })
  else send({ type: 'ended' })
}

video.onplaying = () => send({ type: 'playing' })
video.ontimeupdate = () =>
  video.readyState && send({ type: 'time', sec: video.currentTime })
video.onpause = () => send({ type: 'paused' })
video.onended = follow
onMessage(({ type, shown }) => {
  if (type === 'changed') follow()
  if (type === 'controls') video.controls = shown
  if (type === 'tap') video.paused ? start() : video.pause()
})

const given = new URLSearchParams(location.search).get('t')
open(given ? Number(given) : undefined)
