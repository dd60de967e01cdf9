// Turns recorded frames into H.264 that every player shows. The server is given this as its `converter`.
import { pipeline } from 'node:stream/promises'
import { args, checkFfmpeg, lastComplaint, startFfmpeg } from './ffmpeg.js'
import { filtersFor, scaleTo } from './filters.js'
import { createFrameReader } from './frames.js'
import {
  framesInput,
  keepTiming,
  ONLY_WANTED,
  packetsOutput,
  readPackets,
  writeFrames
} from './pipes.js'
import { sizeFor } from './sizes.js'

const MAX_DECODED_PIXELS = 8192 * 4320
const BITS_A_PIXEL_AND_SECOND = 2
const MIN_BITS_A_SECOND = 1_000_000
const TIME_LIMIT_MS = 60 * 60_000
// B-frames are recorded with the times at which they arrived, which a decoder hands back out of order.
// The clock counts half milliseconds, and the one that marks a wanted frame is taken off.
const TIMES_IN_ORDER = "setpts='if(gte(PREV_OUTPTS+2,PTS),PREV_OUTPTS+2,PTS-1)'"

/** An average rate bounds the size. A highest rate would too, but the same frames would then give different bytes. */
function encoderOptions({ width, height }) {
  const pixels = width * height
  const rate = Math.max(MIN_BITS_A_SECOND, pixels * BITS_A_PIXEL_AND_SECOND)
  return args`-c:v libx264 -preset ${pixels > 1280 * 720 ? 'ultrafast' : 'superfast'} -threads 2 -b:v ${rate} -qmin 18
    -x264-params cabac=1:deblock=0,0:bframes=0:sync-lookahead=0:scenecut=0:keyint=40:fps=25`
}

/** Converts frames of one `format`, with one ffmpeg. */
async function* convertRun(frames, format, { size, fromMs, signal }) {
  const filters = [ONLY_WANTED, TIMES_IN_ORDER, scaleTo(size)]
  const ffmpeg = startFfmpeg(
    args`-max_error_rate 1 -threads 3 -max_pixels ${MAX_DECODED_PIXELS} ${framesInput(format)} -filter_threads 2
      -map 0:v -vf ${[...filters, ...filtersFor(format)].join()} ${keepTiming()} ${encoderOptions(size)}
      ${packetsOutput()}`,
    { fed: true, signal, timeout: TIME_LIMIT_MS }
  )
  let readFailure
  async function* input() {
    const toBytes = writeFrames({ format, at: 0 })
    try {
      for await (const { time: at, data } of frames)
        yield toBytes([{ frame: { at, data }, wanted: at >= fromMs }])
    } catch (error) {
      readFailure = error
    }
  }
  // Writing fails only when ffmpeg has gone, which `ended` reports.
  pipeline(input, ffmpeg.stdin).catch(() => {})

  const reader = createFrameReader('h264')
  const made = []
  const take = readPackets((bytes, time) => {
    const frame = reader.read(bytes)
    if (frame) made.push({ ...frame, time })
  })
  try {
    for await (const chunk of ffmpeg.stdout) {
      take(chunk)
      yield* made.splice(0)
    }
    const { code, errors, failure } = await ffmpeg.ended
    if (readFailure ?? failure) throw readFailure ?? failure
    if (code) throw new Error(lastComplaint(errors) || 'ffmpeg failed')
  } finally {
    ffmpeg.stop()
  }
}

/**
 * Takes `frames` `{time, data, format: {codec, width, height, rotation, night}}`, each format beginning with a keyframe.
 * Yields those from `fromMs` on as `{key, time, data, format: {width, height, config}}`: turned, with night vision
 * applied, and at the size that `shown` has for this `use` of sizes.js.
 */
async function* convert(frames, { shown, use, fromMs = 0, signal }) {
  const options = { size: sizeFor(use, shown), fromMs, signal }
  let next = await frames.next()
  async function* framesOf(format) {
    for (; next.value?.format === format; next = await frames.next())
      yield next.value
  }
  while (!next.done) {
    const { format } = next.value
    yield* convertRun(framesOf(format), format, options)
  }
}

export const converter = { check: checkFfmpeg, convert }
