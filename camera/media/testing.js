import { join } from 'node:path'
import { defer, ffmpeg, tempFolder, until } from '../../tests/support/index.js'
import { readVideo } from './capture.js'
import { args, ffprobePath, runFfmpeg } from './ffmpeg.js'
import { createMedia } from './index.js'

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

/** A scene's frames as a Track takes them, timed from `from`. */
export async function framesOf(graph, { from, seconds }) {
  const frames = []
  const push = readVideo(
    { width: 160, height: 120 },
    (time) => from + time,
    (frame) => frames.push(frame)
  )
  push(
    await runFfmpeg(
      args`-f lavfi -i ${graph} -t ${seconds} ${H264} -f flv pipe:1`
    )
  )
  return frames
}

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
  if (!options.patient)
    await until(
      () =>
        media.healthy &&
        Object.values(media.tracks).every((track) => track.current().length)
    )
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
