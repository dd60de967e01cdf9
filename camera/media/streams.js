import { setTimeout as sleep } from 'node:timers/promises'
import { keepRunning } from '../../protocol/retry.js'
import { readWithFfmpeg } from './capture.js'
import { SourceError, sourceFailure } from './errors.js'
import { inspect } from './probe.js'
import { readRtsp } from './rtsp/index.js'
import { describeSource } from './source.js'

const STARTUP_S = 30
const FROZEN_S = 8
// Cameras lock an account after a few refusals. One that refuses a password that has worked may only be starting up.
const LOGIN_PAUSE_MS = { proven: 60_000, unproven: 3_600_000 }

/**
 * Reads a source into `track` until it fails, freezes or `signal` aborts. `onPacket` hears of video that cannot be used
 * yet too, since a camera that is between keyframes has not frozen.
 */
async function readInto(
  track,
  source,
  { signal, onOpen, onPacket, ...options }
) {
  const ending = new AbortController()
  const end = () => ending.abort()
  signal.addEventListener('abort', end)
  let quietS = FROZEN_S - STARTUP_S
  // Counted in ticks, so that a pause of this process is not taken for a frozen source.
  const watchdog = setInterval(() => ++quietS > FROZEN_S && end(), 1000)
  const handlers = {
    ...options,
    signal: ending.signal,
    onOpen,
    allocate: (size) => track.allocate(size),
    onLoss: () => track.interrupt(),
    onFrame(frame) {
      quietS = 0
      if (ending.signal.aborted) return
      onPacket?.()
      if (frame) track.push(frame)
    }
  }
  try {
    signal.throwIfAborted()
    if (source.rtsp) await readRtsp(source, handlers)
    const found = await inspect(source, {
      needs: 'video',
      signal: ending.signal
    })
    onOpen(found)
    await readWithFfmpeg(found, handlers)
  } catch (error) {
    const frozen = new SourceError('noAnswer', 'it stopped sending pictures')
    throw sourceFailure(source, ending.signal.aborted ? frozen : error)
  } finally {
    clearInterval(watchdog)
    signal.removeEventListener('abort', end)
    track.interrupt()
  }
}

/** Keeps `run` going. A refused password is not repeated until a long pause has passed. */
function keepReading(name, run, { onEnd, log }) {
  let proven = false
  let loginPauseMs = 0
  async function runOnce(signal) {
    if (loginPauseMs) await sleep(loginPauseMs, null, { signal })
    loginPauseMs = 0
    await run(signal, () => (proven = true))
  }
  return keepRunning(
    (signal) =>
      runOnce(signal).catch((error) => {
        if (error.reason === 'login' && error.triedLogin) {
          loginPauseMs = LOGIN_PAUSE_MS[proven ? 'proven' : 'unproven']
          proven = false
        }
        if (!signal.aborted) onEnd(error)
        throw error
      }),
    {
      onFailure: ({ message }, isNew) =>
        isNew && log.warn(`${name} stopped and will be tried again. ${message}`)
    }
  )
}

/**
 * Keeps a source flowing into the tracks `main` and `sub`, through drops and freezes, until `stop()`. `source` may be a
 * function, which is asked before every connection. The sub-stream is opened once the main one has accepted the login.
 *
 * `onOpen({video, audio})` and `onEnd(error)` follow the main stream, and `onSub(expected)` whether a sub-stream can be
 * counted on. `canWait()` says whether the main stream may be read a moment late.
 */
export function keepStreams({ source, main, sub, sound, log, ...handlers }) {
  const { canWait, onOpen, onPacket, onSound, onEnd, onSub } = handlers
  const locate = async (signal) =>
    typeof source === 'function' ? source({ signal }) : source

  function keepSub(first) {
    let known = first
    async function run(signal, markProven) {
      const given = known ?? (await locate(signal))
      known = null
      const found = describeSource({ ...given, address: given.subAddress })
      await readInto(sub, found, { signal, sound: false, onOpen: markProven })
    }
    return keepReading('The sub-stream', run, {
      onEnd: () => onSub(false),
      log
    })
  }

  async function run(signal, markProven) {
    const given = await locate(signal)
    let subStream
    try {
      await readInto(main, describeSource(given), {
        signal,
        sound,
        canWait,
        onPacket,
        onSound,
        onOpen(found) {
          markProven()
          if (given.subAddress) subStream = keepSub(given)
          onSub(!!subStream)
          onOpen(found)
        }
      })
    } finally {
      await subStream?.stop()
    }
  }

  return keepReading('The video', run, { onEnd, log })
}
