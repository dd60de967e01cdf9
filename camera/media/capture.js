import { statSync } from 'node:fs'
import { followClock } from './clock.js'
import { startFfmpeg } from './ffmpeg.js'
import { readFlv } from './flv.js'
import { lookCommands } from './look.js'
import { inBlocks, readSound } from './pcm.js'
import { captureArguments, restCommand } from './plan.js'
import { lastComplaint } from './source.js'

const STARTUP_MS = 20_000
const FROZEN_MS = 8000
const LONGEST_KEY_INTERVAL_MS = 30_000
const CHECK_MS = 500

const versionOf = ({ kind, path }) =>
  kind === 'file' && statSync(path, { throwIfNoEntry: false })?.ctimeMs

/** Returns a function that takes FLV chunks and calls `onFrame` with frames as a Track takes them. */
export function readVideo(size, toClock, onFrame) {
  let format
  return readFlv(({ key, time, shownAt, data, config }) => {
    if (format?.config !== config) format = { ...size, config }
    onFrame({ key, at: toClock(time), data, format }, { time, shownAt })
  })
}

/**
 * One run of ffmpeg on a source. `ended` resolves with `{ reason }`, plus `transcode` when the stream turned out not to
 * be playable as it is, or with `{ again }` when a file needs opening anew.
 */
export function startCapture(
  source,
  plan,
  { look, resting, sound, onVideo, onPicture, onSound }
) {
  const version = versionOf(source)
  const ffmpeg = startFfmpeg(
    captureArguments(source, plan, { look, resting, sound }),
    {
      pipes: 4
    }
  )
  const [hd, sd, pictures, pcm] = ffmpeg.pipes
  let outcome
  let sawPicture = false
  const early = new Map()
  let quietMs = FROZEN_MS - STARTUP_MS
  const startedAt = performance.now()
  let keyAt = startedAt
  let lastShownAt = -Infinity
  let reorders = false

  function end(why) {
    outcome ??= why
    return ffmpeg.stop()
  }

  /** ffmpeg ignores commands until its first picture has set the filters up, so the last of each kind waits for that. */
  const steer = (commandsFor) => (value) =>
    sawPicture
      ? ffmpeg.stdin.write(commandsFor(value))
      : early.set(commandsFor, value)

  function onOriginal(frame, { time, shownAt }) {
    reorders ||= shownAt !== time
    if (frame.key) keyAt = frame.at
    else if (reorders && shownAt < lastShownAt)
      end({ reason: 'its frames come out of order', transcode: true })
    lastShownAt = shownAt
    if (!outcome) onVideo('HD', frame)
  }

  function onRaw(yuv) {
    const at = performance.now()
    quietMs = 0
    if (!sawPicture) {
      sawPicture = true
      early.forEach((value, commandsFor) => steer(commandsFor)(value))
    }
    if (plan.copy && at - keyAt > LONGEST_KEY_INTERVAL_MS)
      end({ reason: 'its keyframes are rare', transcode: true })
    if (!outcome) onPicture({ at, ...plan.frames, yuv })
  }

  const encoded = (quality) =>
    readVideo(plan[quality], followClock(), (frame) => onVideo(quality, frame))
  hd.on(
    'data',
    plan.copy
      ? readVideo(plan.original, followClock(), onOriginal)
      : encoded('HD')
  )
  sd.on('data', encoded('SD'))
  pictures.on(
    'data',
    inBlocks(plan.frames.width * plan.frames.height * 1.5, onRaw)
  )
  pcm.on('data', readSound(onSound))

  // Counted in ticks, so that a pause of this process is not taken for a frozen source.
  const watchdog = setInterval(() => {
    quietMs += CHECK_MS
    if (quietMs > FROZEN_MS) end({ reason: 'it stopped sending pictures' })
    if (versionOf(source) !== version) end({ again: true })
  }, CHECK_MS)

  return {
    setLook: steer(lookCommands),
    setResting: steer(restCommand),
    stop: () => end({ reason: 'stopped' }),
    ended: ffmpeg.ended.then(({ errors }) => {
      clearInterval(watchdog)
      // ffmpeg cannot rewind every kind of file, and such a one is simply opened anew.
      const played = sawPicture && performance.now() - startedAt > CHECK_MS
      if (source.kind === 'file' && played) outcome ??= { again: true }
      return outcome ?? { reason: lastComplaint(errors, source) || 'it ended' }
    })
  }
}
