// Reads a source through ffmpeg: a file, a device, or any stream but the usual RTSP.
import { statSync } from 'node:fs'
import { explain, SourceError } from './errors.js'
import { args, lastComplaint, startFfmpeg, startProgram } from './ffmpeg.js'
import { scaleTo } from './filters.js'
import { createLiveReader } from './frames.js'
import { PCM_OUTPUT, readSound } from './pcm.js'
import { keepTiming, packetsOutput, readPackets } from './pipes.js'
import { MAX_FPS, probedSize, sizeFor } from './sizes.js'
import { liveInput } from './source.js'
import { h264Options } from './transcoder.js'

const CHECK_MS = 500
// These put H.264 and H.265 into Annex B, with their parameter sets before every keyframe.
const COPIED = {
  h264: 'h264_mp4toannexb,dump_extra',
  h265: 'hevc_mp4toannexb,dump_extra',
  mjpeg: null
}

/** Whether video can be kept as it comes. What only its container says about turning or stretching would be lost. */
const isCopied = ({ kind, still, video }) =>
  video.codec in COPIED &&
  !still &&
  !video.rotation &&
  (kind !== 'file' || probedSize(video).width === video.width)

/** A stream that names no rate is reported at its clock's 90,000. */
export const frameRate = (video) =>
  [video.avg_frame_rate, video.r_frame_rate]
    .map((rate = '') => rate.split('/').reduce((a, b) => a / b))
    .find((rate) => rate >= 1 && rate <= 120) ?? MAX_FPS.SD

/** Anything else is encoded all the time: raw pictures are too large to keep for the seconds before an event. */
function encodeOptions({ video }) {
  const size = sizeFor('HD', probedSize(video))
  // The fps filter would hold each frame until the next one arrives.
  const slot = (time) => `floor(${time}*${MAX_FPS.HD}+0.25)`
  const limit = `select='not(eq(${slot('t')},${slot('prev_selected_t')}))'`
  return args`-filter_threads 1 -vf ${`${limit},${scaleTo(size)}`} ${keepTiming()} ${h264Options('HD', size, frameRate(video))}`
}

const versionOf = ({ kind, path }) =>
  kind === 'file' && statSync(path, { throwIfNoEntry: false })?.ctimeMs

/**
 * Reads an inspected source until it fails or `signal` aborts, and then rejects. It resolves when a file needs opening
 * anew.
 */
export async function readWithFfmpeg(
  source,
  { sound, signal, allocate, onFrame, onSound }
) {
  const { video, audio, kind } = source
  const copied = isCopied(source)
  const withSound = sound && audio
  // A file's sound loops on its own: when its length differs from the picture's, one loop for both races or stalls.
  const soundApart = withSound && kind === 'file'
  const version = versionOf(source)
  const ffmpeg = startFfmpeg(
    args`-nostdin -threads 1 ${liveInput(source)} ${soundApart ? liveInput(source) : []} -map ${`0:${video.index}`}
      ${copied ? args`-c:v copy -copyinkf` : encodeOptions(source)} ${packetsOutput(copied && COPIED[video.codec])}
      ${withSound ? args`-map ${`${soundApart ? 1 : 0}:${audio.index}`} ${PCM_OUTPUT} pipe:3` : []}`,
    { pipes: 1, signal }
  )
  const feeder = source.feeder && startProgram(...source.feeder)
  if (feeder) feeder.stdout.pipe(ffmpeg.stdin)
  else ffmpeg.stdin.end(source.script?.())

  const reader = createLiveReader(copied ? video.codec : 'h264', allocate)
  const startedAt = performance.now()
  let played = false
  let replaced = false
  ffmpeg.stdout.on(
    'data',
    readPackets((bytes, time) => {
      played ||= performance.now() - startedAt > CHECK_MS
      onFrame(reader.read(bytes, time))
    })
  )
  ffmpeg.pipes[0].on('data', readSound(onSound))
  const timer =
    kind === 'file' &&
    setInterval(() => {
      replaced ||= versionOf(source) !== version
      if (replaced) ffmpeg.stop()
    }, CHECK_MS)

  const { errors, failure } = await ffmpeg.ended
  clearInterval(timer)
  const complaints = (await feeder?.stop())?.errors || errors
  if (failure) throw failure
  // ffmpeg cannot rewind every kind of file, and such a one is simply opened anew.
  if (replaced || (kind === 'file' && played)) return
  if (!complaints) throw new SourceError('hungUp', 'it ended')
  throw explain(complaints, lastComplaint(complaints))
}
