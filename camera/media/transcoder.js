// The two jobs for which a track's frames go through ffmpeg: decoding for the detectors, and encoding as H.264.
import { once } from 'node:events'
import { keepRunning } from '../../protocol/retry.js'
import { args, lastComplaint, startFfmpeg } from './ffmpeg.js'
import { scaleTo } from './filters.js'
import { createFrameReader } from './frames.js'
import {
  framesInput,
  keepTiming,
  ONLY_WANTED,
  packetsOutput,
  readPackets,
  readPictures,
  writeFrames
} from './pipes.js'
import { limitRate, MAX_FPS } from './sizes.js'

// A machine that cannot keep up loses frames instead of falling ever further behind. A recording can wait longer.
const MAX_LAG_MS = { live: 1500, recording: 60_000 }
// If that does not help either, a new ffmpeg skips the backlog. Starting one adds to the load, so it is not done sooner.
const RESTART_AFTER_MS = 5000
const HUNG = { ms: 10_000, frames: 20 }

const pixelsOf = ({ width, height }) => width * height
const standsAlone = ({ codec }) => codec === 'mjpeg' || codec === 'raw'
/** A running ffmpeg follows a change of size by itself, unless only the stream's header told it the size. */
const inputOf = ({ codec, width, height }) =>
  codec === 'raw' ? `${width}x${height}` : codec

/**
 * Keeps an ffmpeg fed with `track`, from the time `from` or else from the present, until `stop()`. It works on `fps()`
 * frames a second at most. `job(first)` gives its `threads`, `filters` and `output`, and `read(stdout, onResult)`.
 */
function feed({ track, from, fps, job, onResult, name, log }) {
  const maxLagMs = MAX_LAG_MS[from === undefined ? 'live' : 'recording']

  async function run(signal) {
    const backlogOf = () =>
      from === undefined ? track.current() : track.since(from)
    while (!backlogOf().length) await once(track, 'frame', { signal })
    const backlog = backlogOf()
    const [first] = backlog
    const startAt = from ?? backlog.at(-1).at
    const { threads, filters, output, read } = job(first)
    const ffmpeg = startFfmpeg(
      args`-threads ${threads} ${framesInput(first.format)} -filter_threads 1 -map 0:v
        -vf ${[ONLY_WANTED, ...filters].join()} ${keepTiming()} ${output}`,
      { fed: true, signal }
    )
    const toBytes = writeFrames(first)
    const isDue = limitRate(fps)
    const unsentTimes = []
    let held = []
    let unanswered = null
    let finished = false

    read(ffmpeg.stdout, (result) => {
      unanswered = null
      if (!signal.aborted) onResult(result)
    })

    function add(frame) {
      if (finished) return
      const { key, at, format } = frame
      const lagMs = performance.now() - unsentTimes[0]
      const lagging = lagMs > maxLagMs
      const stuck = lagMs > maxLagMs + RESTART_AFTER_MS
      if (key && (stuck || inputOf(format) !== inputOf(first.format))) {
        // The next ffmpeg begins with this frame.
        finished = true
        if (from !== undefined) from = at
        return stuck ? ffmpeg.stop() : ffmpeg.stdin.end()
      }
      const wanted = at >= startAt && !lagging && isDue(at)
      if (wanted || !standsAlone(format)) held.push({ frame, wanted })
      // Frames that are only a means to the next wanted one go with it: a decoder that wakes less often costs far less.
      const holdsFramesBack = threads > 1 || format.reorders
      if (!held.length || !(wanted || holdsFramesBack)) return
      unsentTimes.push(performance.now())
      ffmpeg.stdin.write(toBytes(held), () => unsentTimes.shift())
      held = []

      unanswered ??= { since: performance.now(), frames: 0 }
      if (wanted) unanswered.frames++
      if (
        unanswered.frames > HUNG.frames &&
        performance.now() - unanswered.since > HUNG.ms
      )
        ffmpeg.stop(new Error('ffmpeg stopped answering'))
    }

    backlog.forEach(add)
    track.on('frame', add)
    const { errors, failure } = await ffmpeg.ended
    track.off('frame', add)
    if (finished) return
    if (from !== undefined) from = performance.now()
    throw failure ?? new Error(lastComplaint(errors) || 'ffmpeg ended')
  }

  return keepRunning(run, {
    onFailure: ({ message }, isNew) =>
      isNew && log.warn(`${name} stopped and will be tried again: ${message}.`)
  })
}

/** Calls `onPicture` with an I420 buffer of `size` for `fps()` frames a second. The next call but one reuses it. */
export const startDecoder = ({ size, onPicture, ...options }) =>
  feed({
    ...options,
    name: 'Decoding',
    onResult: onPicture,
    job: ({ format }) => ({
      // Each further thread holds a frame back, so there are more only where one core may not do.
      threads: pixelsOf(format) > 1920 * 1088 && !standsAlone(format) ? 3 : 1,
      filters: [scaleTo(size)],
      output: args`-threads 1 -flush_packets 1 -avioflags direct -f rawvideo pipe:1`,
      read: (stdout, pass) => readPictures(stdout, pixelsOf(size) * 1.5, pass)
    })
  })

/** Options for H.264 that every browser plays, with no delay. */
export function h264Options(quality, size, sourceFps) {
  const large = pixelsOf(size) > 1280 * 720
  const fps = Math.max(1, Math.round(Math.min(sourceFps, MAX_FPS[quality])))
  const rate = quality === 'SD' ? '500k' : large ? '3000k' : '2000k'
  const keyDue = `gte(t,prev_forced_t+${quality === 'SD' ? 1 : 2})`
  return args`-c:v libx264 -preset ${large ? 'ultrafast' : 'superfast'} -tune zerolatency -coder cabac
    -threads ${large ? 2 : 1} -crf 25 -maxrate ${rate} -bufsize ${rate} -x264-params ${`scenecut=0:fps=${fps}`}
    -force_key_frames ${`expr:if(isnan(prev_forced_t),1,${keyDue})`}`
}

/** Calls `onFrame` with H.264 frames of `size`. `sourceFps` tells the encoder how to share out its bits. */
export function startEncoder(options) {
  const { track, quality, size, filters = [], sourceFps, onFrame } = options
  return feed({
    ...options,
    name: `Encoding ${quality}`,
    fps: () => MAX_FPS[quality],
    onResult: onFrame,
    job({ at: startedAt, format }) {
      const reader = createFrameReader('h264')
      return {
        threads: pixelsOf(format) > 1280 * 720 && !standsAlone(format) ? 3 : 1,
        filters: [scaleTo(size), ...filters],
        output: args`${h264Options(quality, size, sourceFps ?? track.fps)} ${packetsOutput()}`,
        read: (stdout, pass) =>
          stdout.on(
            'data',
            readPackets((bytes, time) => {
              const frame = reader.read(bytes)
              if (frame) pass({ ...frame, at: startedAt + time })
            })
          )
      }
    }
  })
}
