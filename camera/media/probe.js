import { stat } from 'node:fs/promises'
import { UserError } from '#protocol'
import { args, checkFfmpeg, ffprobePath, runFfmpeg } from './ffmpeg.js'
import { describeSource, lastComplaint } from './source.js'
import { webcamInput } from './webcam.js'

const PROBE_LIMIT_MS = 20_000
const CAUSES = [
  [
    /\b40[13] |Unauthorized|authorization failed/i,
    'it refused the user name or password. Check both in the address'
  ],
  [
    /\b40[04] |Not Found/,
    'it has no stream at that path. Look the path up in the manual of the camera'
  ],
  [
    /Connection refused/i,
    'it refused the connection. Check the port, and that RTSP is turned on'
  ],
  [
    /resolve hostname/i,
    'its host name is unknown. Check the spelling, or use its IP address'
  ],
  [
    /timed out|No route|unreachable/i,
    'it did not answer. Check that it is on, and on this network'
  ],
  [
    /\bcertificate\b.*\b(verify|verification) failed/i,
    'ffmpeg does not trust its certificate. Use its rtsp:// address, or add the certificate to those that this computer trusts'
  ],
  [
    /Permission denied/i,
    'permission was denied. Let this user read it (for a device, join the video or audio group)'
  ],
  [/resource busy/i, 'another program is using it. Close that program'],
  [
    /Invalid data|moov atom/i,
    'it is not in a format that ffmpeg reads. Check that it plays elsewhere'
  ]
]

const refusal = ({ label }, cause) =>
  new UserError(`Cannot use ${label}: ${cause}.`)

async function requirePath(source) {
  const found = await stat(source.path).catch(() => null)
  if (!found)
    throw refusal(
      source,
      'there is no such file or device. Give a file, a device or an rtsp:// address'
    )
  if (found.isDirectory())
    throw refusal(source, 'it is a folder. Give a file in it')
}

async function inspect(given, signal) {
  checkFfmpeg()
  const source = describeSource(given)
  if (source.path) await requirePath(source)
  if (source.kind === 'webcam') source.input = await webcamInput(source.path)
  try {
    const report = await runFfmpeg(
      args`-of json -show_streams -show_entries format=format_name ${source.input}`,
      {
        program: ffprobePath(),
        timeout: PROBE_LIMIT_MS,
        signal
      }
    )
    const { streams, format } = JSON.parse(report)
    return {
      ...source,
      still:
        source.kind === 'file' && /^image2$|_pipe$/.test(format.format_name),
      video: streams.find(
        ({ codec_type, disposition }) =>
          codec_type === 'video' && !disposition.attached_pic
      ),
      audio: streams.find(
        (stream) =>
          stream.codec_type === 'audio' && stream.codec_name && stream.channels
      )
    }
  } catch (error) {
    if (error instanceof UserError) throw error
    const known = CAUSES.find(([pattern]) => pattern.test(error.message))
    throw refusal(
      source,
      known?.[1] ??
        `${lastComplaint(error.message, source)}. Check that it plays elsewhere`
    )
  }
}

/** Looks at a video source. Throws a UserError that names the cause and the remedy. */
export async function probeSource(given, signal) {
  const source = await inspect(given, signal)
  if (!source.video?.width)
    throw refusal(
      source,
      'it has no picture. Give a camera, a video or an image'
    )
  return source
}

export async function probeMicrophone(given, signal) {
  const source = await inspect(given, signal)
  if (!source.audio)
    throw refusal(
      source,
      'it has no sound. Give a sound device such as "default", or a recording'
    )
  return source
}
