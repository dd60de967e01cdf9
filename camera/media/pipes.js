// How frames travel to and from ffmpeg. Both ways, a frame's length comes first, so none waits for the next.
import { Socket } from 'node:net'
import { args, ffmpegTraits } from './ffmpeg.js'
import { restoreStartCodes } from './frames.js'

const INPUTS = {
  h264: { tag: 'H264', decoder: 'h264', units: true },
  h265: { tag: 'HEVC', decoder: 'hevc', units: true },
  mjpeg: { tag: 'MJPG', decoder: 'mjpeg' },
  raw: { tag: 'I420', decoder: 'rawvideo' }
}
const FILE_HEADER_BYTES = 32
const FRAME_HEADER_BYTES = 12

/** The options with which ffmpeg reads what `writeFrames` writes. */
export const framesInput = ({ codec }) =>
  args`-probesize 32 -analyzeduration 0 -fpsprobesize 0 -copyts -f ivf -c:v ${INPUTS[codec].decoder} -i pipe:0`

/** Every frame has to be decoded, but this filter passes only those that were written as `wanted`. */
export const ONLY_WANTED = "select='mod(pts,2)'"

/**
 * Returns a function that turns a list of `{frame, wanted}` into the next bytes of an IVF stream that begins with
 * `first`. Its clock counts half milliseconds, and an odd time marks a wanted frame.
 */
export function writeFrames(first) {
  const { codec, width, height } = first.format
  let header = Buffer.alloc(FILE_HEADER_BYTES)
  header.write(`DKIF\0\0\x20\0${INPUTS[codec].tag}`)
  header.writeUInt16LE(width, 12)
  header.writeUInt16LE(height, 14)
  header.writeUInt32LE(2000, 16)
  header.writeUInt32LE(1, 20)

  return (list) => {
    const bytes = Buffer.allocUnsafe(
      list.reduce(
        (sum, { frame }) => sum + FRAME_HEADER_BYTES + frame.data.length,
        header.length
      )
    )
    let at = header.copy(bytes)
    header = header.subarray(0, 0)
    for (const { frame, wanted } of list) {
      const time = 2 * Math.floor(frame.at - first.at) + (wanted ? 1 : 0)
      at = bytes.writeUInt32LE(frame.data.length, at)
      at = bytes.writeBigUInt64LE(BigInt(time), at)
      const data = bytes.subarray(at, (at += frame.data.copy(bytes, at)))
      if (INPUTS[codec].units) restoreStartCodes(data)
    }
    return bytes
  }
}

/**
 * Reads a child's `stdout` straight into two buffers of `size` bytes in turn, and calls `onPicture` with each full one.
 * A stream's own chunks would bring on a full garbage collection every second. Node offers `onread` only to sockets
 * that are made by hand, so the pipe's handle moves to one.
 */
export function readPictures(stdout, size, onPicture) {
  const buffers = [Buffer.alloc(size), Buffer.alloc(size)]
  const handle = stdout._handle
  let filled = 0
  stdout._handle = null
  stdout.destroy()
  const onread = {
    buffer: () => buffers[0].subarray(filled),
    callback(count) {
      filled = (filled + count) % size
      if (!filled) onPicture(buffers.reverse()[1])
    }
  }
  const socket = new Socket({ handle, onread })
  socket.on('error', () => socket.destroy()).resume()
}

/** Output options that keep each frame's own time, adding and dropping none. */
export const keepTiming = () =>
  args`${ffmpegTraits().frameRateMode} passthrough -enc_time_base 1:1000`

/**
 * For each packet of any codec, ffmpeg prints a line with its time and length, and then its bytes. Bitstream `filters`
 * are applied at this last step, because ffmpeg 5 shuts its own down when a file loops.
 */
export function packetsOutput(filters) {
  const to = (format) =>
    `[f=${format}:flush_packets=1${filters ? `:bsfs=${filters}` : ''}]pipe:1`
  return args`-time_base 1:1000 -f tee ${`${to('framecrc')}|${to('data')}`}`
}

/** Returns a function that takes chunks of `packetsOutput` and calls `onPacket(bytes, milliseconds)`. */
export function readPackets(onPacket) {
  let chunks = []
  let length = 0
  let packet = null
  let tickMs = 1

  function readLine(line) {
    const [, over, under] = /^#tb 0: (\d+)\/(\d+)/.exec(line) ?? []
    if (under) tickMs = (1000 * over) / under
    if (line.startsWith('#')) return
    const [, time, , , size] = line.split(',').map(Number)
    if (size >= 0) packet = { time: time * tickMs, size }
  }

  return (chunk) => {
    chunks.push(chunk)
    length += chunk.length
    if (length < packet?.size) return
    let rest = chunks.length === 1 ? chunk : Buffer.concat(chunks)
    for (;;) {
      const end = packet ? packet.size : rest.indexOf('\n') + 1 || Infinity
      if (end > rest.length) break
      const [whole, taken] = [packet, rest.subarray(0, end)]
      packet = null
      rest = rest.subarray(end)
      if (whole) onPacket(taken, whole.time)
      else readLine(taken.toString('latin1'))
    }
    chunks = rest.length ? [rest] : []
    length = rest.length
  }
}
