import { stat } from 'node:fs/promises'
import { explain, SourceError, sourceFailure } from './errors.js'
import {
  args,
  checkFfmpeg,
  ffprobePath,
  lastComplaint,
  runFfmpeg
} from './ffmpeg.js'
import { checkPinAt } from './pinning.js'
import { readRtsp } from './rtsp/index.js'
import { describeSource } from './source.js'
import { openWebcam } from './webcam.js'

const PROBE_LIMIT_MS = 20_000

async function requirePath(path) {
  const found = await stat(path).catch(() => null)
  if (!found)
    throw new SourceError(
      'notFound',
      'there is no such file or device. Give a file, a device or an rtsp:// address'
    )
  if (found.isDirectory())
    throw new SourceError('other', 'it is a folder. Give a file in it')
}

async function runFfprobe(source, signal) {
  const report = await runFfmpeg(
    args`-of json -show_streams -show_entries format=format_name ${source.input}`,
    {
      program: ffprobePath(),
      input: source.script?.(),
      timeout: PROBE_LIMIT_MS,
      signal
    }
  ).catch((error) => {
    if (error.name !== 'Error') throw error
    throw explain(error.message, lastComplaint(error.message))
  })
  const { streams, format } = JSON.parse(report)
  const video = streams.find(
    ({ codec_type, disposition }) =>
      codec_type === 'video' && !disposition.attached_pic
  )
  return {
    still: source.kind === 'file' && /^image2$|_pipe$/.test(format.format_name),
    video: video && {
      ...video,
      codec: video.codec_name === 'hevc' ? 'h265' : video.codec_name,
      rotation:
        video.side_data_list?.find(({ rotation }) => rotation)?.rotation ?? 0
    },
    audio: streams.find(
      (stream) =>
        stream.codec_type === 'audio' && stream.codec_name && stream.channels
    )
  }
}

/** A described source, with its `video` and `audio` as ffprobe sees them. `needs` names the one that it must have. */
export async function inspect(described, { needs, signal } = {}) {
  let source = described
  try {
    checkFfmpeg()
    if (source.path) await requirePath(source.path)
    if (source.pins && /^(https|rtmps):/.test(source.address))
      await checkPinAt(new URL(source.address), source.pins, signal)
    if (source.kind === 'webcam')
      source = { ...source, ...(await openWebcam(source.path)) }
    if (!source.video)
      source = { ...source, ...(await runFfprobe(source, signal)) }
    if (needs === 'video' && !source.video?.width)
      throw new SourceError('noPicture')
    if (needs === 'audio' && !source.audio)
      throw new SourceError(
        'other',
        'it has no sound. Give a sound device such as "default", or a recording'
      )
    return source
  } catch (error) {
    throw signal?.aborted ? signal.reason : sourceFailure(described, error)
  }
}

/** What an RTSP camera says and sends up to its first picture, which need not be a keyframe. */
async function probeRtsp(source, signal) {
  signal?.throwIfAborted()
  const done = new AbortController()
  const finish = () => done.abort()
  signal?.addEventListener('abort', finish)
  let found
  await readRtsp(source, {
    sound: true,
    signal: done.signal,
    onOpen(streams) {
      found = streams
      finish()
    },
    onFrame() {},
    onLoss() {},
    onSound() {}
  })
    .catch((error) => {
      if (!found)
        throw signal?.aborted ? signal.reason : sourceFailure(source, error)
    })
    .finally(() => signal?.removeEventListener('abort', finish))
  return found
}

/**
 * Tries a video source, with one login at most. Gives `{label, video: {codec, width, height}, audio}`, or throws a
 * UserError that names the cause and the remedy, and has a `reason` from errors.js.
 */
export async function probeSource(given, signal) {
  checkFfmpeg()
  const source = describeSource(given)
  const { video, audio } =
    (source.rtsp && (await probeRtsp(source, signal))) ||
    (await inspect(source, { needs: 'video', signal }))
  const { codec, width, height } = video
  return {
    label: source.label,
    video: { codec, width, height },
    audio: !!audio
  }
}

export const probeMicrophone = (given, signal) =>
  given.listen
    ? null
    : inspect(describeSource(given), { needs: 'audio', signal })
