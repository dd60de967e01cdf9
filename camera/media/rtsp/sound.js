// Turns the two kinds of sound that nearly all cameras send, G.711 and AAC, into the agent's own.
import { createResampler } from '../../../protocol/modem/resample.js'
import { args, startFfmpeg } from '../ffmpeg.js'
import { BLOCK_SAMPLES, PCM_OUTPUT, readSound, SAMPLE_RATE } from '../pcm.js'

const MAX_BACKLOG_BYTES = 256 * 1024

const tableOf = (level) =>
  Float32Array.from({ length: 256 }, (_, code) => level(code))

const LEVELS = {
  PCMU: tableOf((code) => {
    const size = ((((~code & 15) << 3) + 132) << ((~code >> 4) & 7)) - 132
    return code & 128 ? size : -size
  }),
  PCMA: tableOf((code) => {
    const [exponent, step] = [((code ^ 0x55) >> 4) & 7, (code ^ 0x55) & 15]
    const size =
      ((step << 4) + (exponent ? 264 : 8)) << Math.max(0, exponent - 1)
    return code & 128 ? size : -size
  })
}

function readG711({ codec, rate }, onSound) {
  const levels = LEVELS[codec]
  const block = new Int16Array(BLOCK_SAMPLES)
  let filled = 0
  const resample = createResampler(rate, SAMPLE_RATE, (sample) => {
    block[filled++] = Math.max(-32768, Math.min(32767, sample))
    if (filled < BLOCK_SAMPLES) return
    filled = 0
    onSound(Buffer.copyBytesFrom(block))
  })
  const samples = new Float32Array(2 ** 16)
  return {
    push({ payload }) {
      for (let i = 0; i < payload.length; i++) samples[i] = levels[payload[i]]
      resample(samples.subarray(0, payload.length))
    }
  }
}

/** AAC comes with a list of frame lengths (RFC 3640), and goes to ffmpeg with a header before each frame (ADTS). */
function readAac({ parameters }, onSound) {
  const config = Buffer.from(parameters.config, 'hex').readUInt16BE()
  const [profile, rate, channels] = [
    config >> 11,
    (config >> 7) & 15,
    (config >> 3) & 7
  ]
  const header = (size) =>
    Buffer.of(
      ...[0xff, 0xf1, ((profile - 1) << 6) | (rate << 2) | (channels >> 2)],
      ...[(channels << 6) | (size >> 11), size >> 3, (size << 5) | 31, 0xfc]
    )
  const ffmpeg = startFfmpeg(
    args`-probesize 32 -analyzeduration 0 -f aac -i pipe:0 ${PCM_OUTPUT} pipe:1`,
    { fed: true }
  )
  ffmpeg.stdout.on('data', readSound(onSound))
  let missing = 0

  function push({ payload }) {
    if (payload.length < 4 || ffmpeg.stdin.writableLength > MAX_BACKLOG_BYTES)
      return
    const start = Math.min(2 + (payload.readUInt16BE() >> 3), payload.length)
    const parts = []
    for (let entry = 2, at = start; entry + 2 <= start; entry += 2) {
      const size = payload.readUInt16BE(entry) >> 3
      // A frame that is too long for one packet goes on in the next.
      if (!missing) parts.push(header((missing = size) + 7))
      const frame = payload.subarray(at, (at += missing))
      missing -= frame.length
      parts.push(frame)
    }
    ffmpeg.stdin.write(Buffer.concat(parts))
  }
  return { push, stop: ffmpeg.stop, ended: ffmpeg.ended }
}

/** The function that reads a track of this kind, if there is one. It gives `{push(packet), stop?, ended?}`. */
export function soundReaderFor({ codec, rate, channels, parameters }) {
  if (LEVELS[codec] && channels === 1 && rate >= 8000 && rate <= 48_000)
    return readG711
  const plainAac =
    codec === 'MPEG4-GENERIC' &&
    parameters.sizelength === '13' &&
    /^(0[89a-f]|1[\da-f])[\da-f]{2}/i.test(parameters.config)
  return plainAac ? readAac : undefined
}
