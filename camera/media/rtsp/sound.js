// Turns the two kinds of sound that nearly all cameras send, G.711 and AAC, into the agent's own.
import { args, startFfmpeg } from '../ffmpeg.js'
import { BLOCK_SAMPLES, PCM_OUTPUT, readSound, SAMPLE_RATE } from '../pcm.js'

const MAX_BACKLOG_BYTES = 256 * 1024

const tableOf = (level) =>
  Int16Array.from({ length: 256 }, (_, code) => level(code))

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

// The weights with which the samples on either side give the one in between: a windowed sinc.
const WEIGHTS = Float32Array.from({ length: 8 }, (_, i) => {
  const distance = i + 0.5
  const window = Math.cos((Math.PI * distance) / 16) ** 2
  return ((i % 2 ? -1 : 1) / (Math.PI * distance)) * window
})

/** Doubles the rate of `input`, which begins and ends with the neighbours that its first and last samples need. */
function doubled(input) {
  const reach = WEIGHTS.length
  const output = new Int16Array(BLOCK_SAMPLES)
  for (let at = reach - 1, out = 0; out < output.length; at++) {
    let between = 0
    for (let i = 0; i < reach; i++)
      between += WEIGHTS[i] * (input[at - i] + input[at + 1 + i])
    output[out++] = input[at]
    output[out++] = Math.max(-32768, Math.min(32767, between))
  }
  return output
}

function readG711({ codec, rate }, onSound) {
  const levels = LEVELS[codec]
  const overlap = rate === SAMPLE_RATE ? 0 : 2 * WEIGHTS.length - 1
  const input = new Int16Array((BLOCK_SAMPLES * rate) / SAMPLE_RATE + overlap)
  let filled = overlap
  return {
    push({ payload }) {
      for (let i = 0; i < payload.length; i++) {
        input[filled++] = levels[payload[i]]
        if (filled < input.length) continue
        onSound(Buffer.from((overlap ? doubled(input) : input.slice()).buffer))
        input.copyWithin(0, filled - overlap)
        filled = overlap
      }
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
  if (LEVELS[codec] && channels === 1 && [8000, SAMPLE_RATE].includes(rate))
    return readG711
  const plainAac =
    codec === 'MPEG4-GENERIC' &&
    parameters.sizelength === '13' &&
    /^(0[89a-f]|1[\da-f])[\da-f]{2}/i.test(parameters.config)
  return plainAac ? readAac : undefined
}
