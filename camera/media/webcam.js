import { readFile, realpath } from 'node:fs/promises'
import { basename } from 'node:path'
import { findProgram } from '../runProgram.js'
import { SourceError } from './errors.js'
import { args, startFfmpeg } from './ffmpeg.js'

const MAX_PIXELS = { compressed: 1280 * 720, raw: 640 * 480 }

/**
 * Picks a mode from ffmpeg's list of a webcam's formats. Left alone, most webcams give 640x480, and USB 2 carries
 * larger raw pictures at only a few a second, so Motion JPEG comes first.
 */
export function chooseMode(listing) {
  const modes = [
    ...listing.matchAll(/(Raw|Compressed)\s*:\s*(\w+) :.*:([ \dx]+)$/gm)
  ]
    .filter(
      ([, kind, format]) =>
        format !== 'Unsupported' && (kind === 'Raw' || format === 'mjpeg')
    )
    .flatMap(([, kind, format, sizes]) =>
      [...sizes.matchAll(/(\d+)x(\d+)/g)]
        .map(([size, width, height]) => ({
          format,
          size,
          pixels: width * height
        }))
        .filter(({ pixels }) => pixels <= MAX_PIXELS[kind.toLowerCase()])
    )
  const [best] = modes.sort((a, b) => b.pixels - a.pixels)
  return best ? args`-input_format ${best.format} -video_size ${best.size}` : []
}

/**
 * A Raspberry Pi's ribbon camera is a bare sensor, which only rpicam-vid makes a picture of. Gives the source that
 * reads it so, or null when the `driver` of a video device is of another kind.
 */
export async function ribbonCamera(driver) {
  if (!/^(unicam|rp1-cfe)/.test(driver)) return null
  const program =
    (await findProgram('rpicam-vid')) ?? (await findProgram('libcamera-vid'))
  if (!program)
    throw new SourceError(
      'other',
      'it is a ribbon camera, which needs rpicam-vid. Install it with "sudo apt install rpicam-apps"'
    )
  // A Pi 5 encodes through libav, which has to be told the container.
  const container = driver.startsWith('rp1') ? args`--libav-format h264` : []
  return {
    feeder: [
      program,
      args`--timeout 0 --nopreview --verbose 0 --width 1920 --height 1080 --framerate 20 --codec h264 ${container}
        --profile baseline --bitrate 3000000 --intra 40 --inline --flush --output -`
    ],
    input: args`-fpsprobesize 0 -probesize 32 -framerate 20 -f h264 -i pipe:0`,
    video: { index: 0, codec: 'h264', width: 1920, height: 1080 }
  }
}

/** How to read a video device: ffmpeg's `input`, and for a ribbon camera the `feeder` program and its `video`. */
export async function openWebcam(path) {
  const about = `/sys/class/video4linux/${basename(await realpath(path))}/name`
  const ribbon = await ribbonCamera(
    await readFile(about, 'utf8').catch(() => '')
  )
  if (ribbon) return ribbon
  const { errors } = await startFfmpeg(
    args`-v info -f v4l2 -list_formats all -i ${path}`,
    { timeout: 5000 }
  ).ended
  return { input: args`-f v4l2 ${chooseMode(errors)} -framerate 20 -i ${path}` }
}
