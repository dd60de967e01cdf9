// What a practice camera is shown or played goes through the decoders of any camera.
import { setImmediate as breathe } from 'node:timers/promises'
import { createDecoder } from '#protocol'
import { args, runFfmpeg } from '../media/ffmpeg.js'
import { fromPcm, PCM_FORMAT, SAMPLE_RATE } from '../media/pcm.js'
import { readCodes } from '../setup/qr.js'

const FRAME = { width: 640, height: 640 }
const MAX_PIXELS = 4096 * 4096
const MAX_SECONDS = 35
const BLOCK = SAMPLE_RATE / 10
const LIMIT_MS = 20_000

/** The messages in the QR codes of a PNG, held up so that it fills the frame. */
export async function readPicture(png) {
  const { width, height } = FRAME
  const fit = `scale=${width}:${height}:force_original_aspect_ratio=decrease,pad=${width}:${height}:-1:-1:white`
  const yuv = await runFfmpeg(
    args`-max_pixels ${MAX_PIXELS} -f png_pipe -i pipe:0 -vf ${fit} -frames:v 1 -pix_fmt yuv420p -f rawvideo pipe:1`,
    { input: png, timeout: LIMIT_MS }
  )
  return yuv.length > 0 ? readCodes({ ...FRAME, yuv }) : []
}

/** The first message in the setup tone of a WAV, as a list. */
export async function readSound(wav) {
  const pcm = await runFfmpeg(
    args`-f wav -i pipe:0 -t ${MAX_SECONDS} ${PCM_FORMAT} pipe:1`,
    {
      input: wav,
      timeout: LIMIT_MS
    }
  )
  const samples = fromPcm(pcm)
  const decoder = createDecoder(SAMPLE_RATE)
  for (let at = 0; at < samples.length; at += BLOCK) {
    const message = decoder.push(samples.subarray(at, at + BLOCK))
    if (message) return [message]
    await breathe()
  }
  return []
}
