import { UserError } from '#protocol'
import { args, lastComplaint, startFfmpeg } from '../media/ffmpeg.js'
import { scaleTo } from '../media/filters.js'
import {
  PCM_OUTPUT,
  SAMPLES_PER_MS,
  fromPcm,
  inBlocks,
  readSound
} from '../media/pcm.js'
import { inspect, probeMicrophone } from '../media/probe.js'
import { probedSize, sizeFor } from '../media/sizes.js'
import { describeSource } from '../media/source.js'

const FRAME_MS = 100

/** Looks at a file that has a picture, sound or both. */
export async function openRecording(path) {
  const { kind, label } = describeSource(path)
  if (kind !== 'file') {
    throw new UserError(
      `Cannot use ${label}: it is a live source. Give a recording.`
    )
  }
  try {
    return await inspect(describeSource(path), { needs: 'video' })
  } catch (error) {
    return probeMicrophone(path).catch(() => Promise.reject(error))
  }
}

/** ffmpeg's output, cut by `cutter`, and no faster than the caller takes it. */
async function* decode(source, output, cutter, log) {
  const ffmpeg = startFfmpeg(args`-nostdin ${source.input} ${output} pipe:1`)
  const blocks = []
  const push = cutter((block) => blocks.push(block))
  try {
    for await (const chunk of ffmpeg.stdout) {
      push(chunk)
      yield* blocks.splice(0)
    }
    const { code, errors, failure } = await ffmpeg.ended
    if (failure) throw failure
    if (code !== 0) {
      throw new UserError(
        `Cannot read ${source.label} (${lastComplaint(errors)}). Check that it plays elsewhere.`
      )
    }
    if (errors) {
      log.warn(
        `Part of ${source.label} is damaged and was skipped (${lastComplaint(errors)}).`
      )
    }
  } finally {
    await ffmpeg.stop()
  }
}

/** The frames that a camera would make of a recording; `at` is ms from its start. */
export async function* readFrames(source, log) {
  if (!source.video) return
  const size = sizeFor('detection', probedSize(source.video))
  // An even rate gives each frame its time. The copies that it adds are dropped.
  const filter = `fps=${1000 / FRAME_MS}:start_time=0,${scaleTo(size)}`
  const output = args`-map ${`0:${source.video.index}`} -vf ${filter} -f rawvideo`
  const cutter = (onFrame) => inBlocks(size.width * size.height * 1.5, onFrame)
  let at = 0
  let previous = null
  for await (const yuv of decode(source, output, cutter, log)) {
    if (!previous?.equals(yuv)) yield { at, ...size, yuv, rotation: 0 }
    previous = yuv
    at += FRAME_MS
  }
}

/** The sound of a recording as a camera would hear it, in blocks `{at, samples}`. */
export async function* readAudio(source, log) {
  if (!source.audio) return
  const output = args`-map ${`0:${source.audio.index}`} -af aresample=async=1:first_pts=0 ${PCM_OUTPUT}`
  let at = 0
  for await (const pcm of decode(source, output, readSound, log)) {
    const samples = fromPcm(pcm)
    yield { at, samples }
    at += samples.length / SAMPLES_PER_MS
  }
}
