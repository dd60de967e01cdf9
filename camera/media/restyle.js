import { readVideo } from './capture.js'
import { args, startFfmpeg } from './ffmpeg.js'
import { writeFlv } from './flv.js'
import { isPlain, lookFilters } from './look.js'
import { encodeTo, scaleTo } from './plan.js'

const MOST_BACKLOG_BYTES = 4 * 2 ** 20
const RETRY_MS = 1000
// ffmpeg's FLV times wrap after 24 days.
const LONGEST_RUN_MS = 20 * 24 * 3_600_000

/**
 * Feeds the HD track from a source's own H.264: untouched while the look is plain, and through a second ffmpeg
 * otherwise. Changing the look therefore never lets go of the source.
 */
export function createRestyler({ original, output, plan, look, log }) {
  const size = plan.HD
  let encoder = null
  let notBefore = 0

  function startEncoder() {
    const backlog = original.current()
    if (!backlog.length) return
    const startedAt = backlog[0].at
    // Earlier frames are needed to decode the present, but have been shown already.
    const from = (backlog.at(-1).at - startedAt - 1) / 1000
    const filters = `select='gte(t,${from})',${scaleTo(size)},${lookFilters(look)}`
    const ffmpeg =
      startFfmpeg(args`-probesize 32 -analyzeduration 0 -fpsprobesize 0 -threads 1 -copyts -f flv -i pipe:0
      -filter_threads 1 -vf ${filters} ${encodeTo(1, 'HD', plan)}`)
    const toFlv = writeFlv(startedAt)
    const started = {
      ...ffmpeg,
      startedAt,
      skipping: false,
      write: (frame) => ffmpeg.stdin.write(toFlv(frame))
    }
    const pass = (frame) => encoder === started && output.push(frame)
    ffmpeg.stdout.on(
      'data',
      readVideo(size, (time) => startedAt + time, pass)
    )
    ffmpeg.ended.then(({ errors }) => {
      if (encoder !== started) return
      log.warn(`Rotation and night vision were interrupted: ${errors}`)
      notBefore = performance.now() + RETRY_MS
      stopEncoder()
    })
    encoder = started
    backlog.forEach(started.write)
  }

  function stopEncoder() {
    const stopped = encoder?.stop()
    encoder = null
    output.interrupt()
    return stopped
  }

  function onFrame(frame) {
    if (isPlain(look)) return output.push(frame)
    if (frame.at - encoder?.startedAt > LONGEST_RUN_MS) stopEncoder()
    if (!encoder) return frame.at >= notBefore && startEncoder()
    // A machine that cannot keep up loses frames instead of falling ever further behind.
    if (frame.key)
      encoder.skipping = encoder.stdin.writableLength > MOST_BACKLOG_BYTES / 8
    encoder.skipping ||= encoder.stdin.writableLength > MOST_BACKLOG_BYTES
    if (!encoder.skipping) encoder.write(frame)
  }

  original.on('frame', onFrame)
  return {
    setLook(next) {
      look = next
      stopEncoder()
      if (isPlain(look))
        original.current().forEach((frame) => output.push(frame))
    },
    stop() {
      original.off('frame', onFrame)
      return stopEncoder()
    }
  }
}
