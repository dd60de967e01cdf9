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

export async function webcamInput(path) {
  const { errors } = await startFfmpeg(
    args`-v info -f v4l2 -list_formats all -i ${path}`,
    { timeout: 5000 }
  ).ended
  return args`-f v4l2 ${chooseMode(errors)} -framerate 20 -i ${path}`
}
