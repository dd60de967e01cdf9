const Source = window.MediaSource ?? window.ManagedMediaSource
// Loading rests once this much lies ahead, so that the server converts nothing for a viewer who has paused.
const AHEAD_SEC = { most: 30, least: 15 }
// A load that carries on begins this much early, so that neither picture nor sound has a gap.
const OVERLAP_SEC = 0.5
const NEAR_SEC = 0.01
// WebKit on Linux fails or hangs if it seeks before it has decoded a frame.
const MUST_START_AT_ZERO =
  navigator.vendor.startsWith('Apple') && navigator.platform.startsWith('Linux')

export const canStream = (type) => Boolean(Source?.isTypeSupported(type))

/** Waits for one of these events. */
const next = (target, ...names) =>
  new Promise((resolve) => {
    function done() {
      for (const name of names) target.removeEventListener(name, done)
      resolve()
    }
    for (const name of names) target.addEventListener(name, done)
  })

const rangesOf = ({ buffered }) =>
  Array.from(buffered, (_, at) => ({
    start: buffered.start(at),
    end: buffered.end(at)
  }))

/**
 * Feeds `video` a recording that is still growing or is being converted, from `fromSec` and from wherever the viewer
 * then seeks to. Calls `onReady` once there is something to play. It goes on until `signal` aborts, or it fails.
 */
export async function playStream(
  video,
  { url, streamType, durationSec },
  fromSec,
  { signal, onReady }
) {
  const source = new Source()
  video.src = URL.createObjectURL(source)
  const opened = next(source, 'sourceopen')
  let buffer, loading, ownSeek
  let endSec = Infinity
  let started = false

  const firstSec = MUST_START_AT_ZERO ? 0 : fromSec
  const position = () => (started ? video.currentTime : firstSec)
  const loadedUntil = () =>
    buffer &&
    rangesOf(buffer).find(
      ({ start, end }) =>
        start - NEAR_SEC <= position() && position() <= end + NEAR_SEC
    )?.end

  async function addBuffer() {
    await opened
    URL.revokeObjectURL(video.src)
    if (durationSec) source.duration = durationSec
    return source.addSourceBuffer(streamType)
  }

  function startIfLoaded() {
    const [range] = rangesOf(buffer)
    if (started || !range) return
    started = true
    if (MUST_START_AT_ZERO)
      next(video, 'timeupdate').then(() => {
        if (!signal.aborted) video.currentTime = fromSec
      })
    else video.currentTime = ownSeek = Math.max(fromSec, range.start)
    onReady()
  }

  /** Loads from `sec` until enough lies ahead, or the recording ends. */
  async function load(sec, signal) {
    const response = await fetch(`${url}?fromSec=${sec}`, { signal })
    const busySec = response.headers.get('retry-after')
    if (busySec)
      return new Promise((resolve) => setTimeout(resolve, busySec * 1000))
    if (!response.ok) throw new Error(`The server answered ${response.status}`)
    buffer ??= await addBuffer()
    // The load before may have stopped within a fragment.
    if (started && source.readyState === 'open') buffer.abort()
    const reader = response.body.getReader()
    for (let chunk; !(chunk = await reader.read()).done;) {
      buffer.appendBuffer(chunk.value)
      await next(buffer, 'updateend')
      startIfLoaded()
      if (loadedUntil() - position() > AHEAD_SEC.most) return
    }
    if (!started) throw new Error('The recording holds no picture')
    source.endOfStream()
    endSec = source.duration
    await next(video, 'seeking')
  }

  function onSeeking() {
    if (!(Math.abs(video.currentTime - ownSeek) < NEAR_SEC)) loading?.abort()
    ownSeek = undefined
  }
  video.addEventListener('seeking', onSeeking, { signal })
  signal.addEventListener('abort', () => loading?.abort())

  while (!signal.aborted) {
    const until = loadedUntil()
    if (until > endSec - NEAR_SEC || until - position() > AHEAD_SEC.least) {
      await next(video, 'timeupdate', 'seeking')
      continue
    }
    const sec = (until ?? position()) - (started ? OVERLAP_SEC : 0)
    loading = new AbortController()
    try {
      await load(Math.max(0, sec), loading.signal)
    } catch (error) {
      // A full buffer has room again once more of it has been played.
      if (error.name === 'QuotaExceededError')
        await next(video, 'waiting', 'seeking')
      else if (!loading.signal.aborted) throw error
    } finally {
      loading.abort()
    }
  }
}
