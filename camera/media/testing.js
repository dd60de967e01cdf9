import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { defer, ffmpeg, tempFolder, until } from '../../tests/support/index.js'
import { args, ffprobePath, runFfmpeg } from './ffmpeg.js'
import { createFrameReader } from './frames.js'
import { createMedia } from './index.js'
import { keepTiming, packetsOutput, readPackets } from './pipes.js'

/** Red above, dark grey below, so that a turn and night vision both show. */
export const scene = (size = '320x240') =>
  `color=0x303030:s=${size}:r=20,drawbox=0:0:iw:ih/2:red:fill`
export const H264 = args`-c:v libx264 -preset ultrafast -g 10 -pix_fmt yuv420p`

export async function makeFile(t, name, ...options) {
  const path = join(await tempFolder(t), name)
  await ffmpeg(...options, path)
  return path
}

export const makeScene = (t, name, codec = H264, graph = scene()) =>
  makeFile(t, name, args`-f lavfi -i ${graph} -t 2`, codec)

export const H265 = args`-c:v libx265 -preset ultrafast -g 10 -pix_fmt yuv420p -x265-params log-level=none:pools=none:frame-threads=1:bframes=0:open-gop=0`

/** Each picture of a scene as Annex B, with its `time`. */
export async function encodeScene(graph, { seconds = 2, codec = H264 } = {}) {
  const pictures = []
  readPackets((bytes, time) => pictures.push({ bytes, time }))(
    await runFfmpeg(
      args`-f lavfi -i ${graph} -map 0:v -t ${seconds} ${codec} ${keepTiming()} ${packetsOutput()}`
    )
  )
  return pictures
}

/** A scene's frames as a Track takes them, timed from `from`. */
export async function framesOf(graph, { from, seconds }) {
  const { read } = createFrameReader('h264')
  return (await encodeScene(graph, { seconds })).map(({ bytes, time }) => ({
    ...read(bytes),
    at: from + time
  }))
}

/** Watches one of the media's tracks until the test ends. Gives the frames, once there is one, as a growing list. */
export async function watch(t, media, quality) {
  const track = media.tracks[quality]
  const frames = []
  const stop = track.watch((frame) => frames.push(frame))
  frames.push(...track.current())
  let watching = true
  frames.unwatch = () => watching && void ((watching = false), stop())
  defer(t, frames.unwatch)
  await until(() => frames.length)
  return frames
}

/** The ids of this process's children that have `text` on their command line (Linux). */
export const childrenWith = (text) =>
  readFileSync(`/proc/${process.pid}/task/${process.pid}/children`, 'utf8')
    .split(' ')
    .filter((pid) => pid && readFileSync(`/proc/${pid}/cmdline`).includes(text))
    .map(Number)

export const countEncoders = () => childrenWith('x264').length

/** Media with its first picture, and the `lines` that it logs. */
export async function startMedia(t, { settings = {}, ...options }) {
  const lines = []
  const note = (line) => lines.push(line)
  const media = await createMedia({
    ...options,
    log: { debug: note, info: note, warn: note, error: note }
  })
  defer(t, () => media.stop())
  media.configure(settings)
  if (!options.patient && !options.suspended) await until(() => media.healthy)
  return Object.assign(media, { lines })
}

/** The [red, green, blue] of the top and the bottom of a JPEG, or of a video's last frame. */
export async function coloursOf(picture) {
  const input = Buffer.isBuffer(picture) ? picture : undefined
  const pixels = await runFfmpeg(
    args`-i ${input ? 'pipe:0' : picture} -vf scale=1:4:flags=neighbor -pix_fmt rgb24 -f rawvideo pipe:1`,
    { input }
  )
  return {
    top: [...pixels.subarray(-12, -9)],
    bottom: [...pixels.subarray(-3)]
  }
}

export const isRed = ([red, green]) => red > 200 && green < 60
export const isGrey = (colour) => Math.max(...colour) - Math.min(...colour) < 8

export const streamsOf = async (path) =>
  JSON.parse(
    await runFfmpeg(args`-of json -show_streams ${path}`, {
      program: ffprobePath()
    })
  ).streams
