import { join } from 'node:path'
import qrcode from 'qrcode'
import { tempFolder } from '../../tests/support/processes.js'
import { args, runFfmpeg } from '../media/ffmpeg.js'

/** Puts a QR code of `bytes` in the middle of a 640×360 picture, and gives that to ffmpeg's `output`. */
export async function renderCode(bytes, filter, output) {
  const input = await qrcode.toBuffer([{ data: bytes, mode: 'byte' }], {
    width: 280
  })
  const graph = `pad=640:360:-1:-1:black,format=yuv420p,${filter}`
  return runFfmpeg(
    args`-f png_pipe -framerate 10 -i pipe:0 -vf ${graph} ${output}`,
    { input }
  )
}

/** A video file of what a camera sees when a phone shows it a QR code. */
export async function filmCode(t, bytes) {
  const path = join(await tempFolder(t), 'code.mp4')
  await renderCode(bytes, 'hflip,loop=19:1', args`-preset ultrafast ${path}`)
  return path
}
