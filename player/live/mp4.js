// Wraps H.264 and H.265 as the fragmented MP4 that Media Source Extensions take.
import generator from 'mux.js/lib/mp4/mp4-generator.js'

const TICKS_PER_MS = 90
const TRACK = { id: 1, type: 'video' }
// What mux.js writes into an avcC record besides one parameter set.
const RECORD_FIELDS_BYTES = 9

const hex = (bytes) =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0'))

/** The name that ISO 14496-15 gives an H.265 stream: profile, compatible profiles, tier and level, constraints. */
function h265Name(hvcC) {
  let compatible = 0
  for (let bit = 0; bit < 32; bit++)
    compatible += ((hvcC[2 + (bit >> 3)] >> (7 - (bit & 7))) & 1) * 2 ** bit
  const level = (hvcC[1] & 32 ? 'H' : 'L') + hvcC[12]
  return `hvc1.${hvcC[1] & 31}.${compatible.toString(16)}.${level}.${hex([hvcC[6]])}`
}

export function mimeType({ codec, config }) {
  const name =
    codec === 'h265'
      ? h265Name(config)
      : `avc1.${hex(config.subarray(1, 4)).join('')}`
  return `video/mp4; codecs="${name}"`
}

/**
 * mux.js writes only H.264 headers. One for H.265 differs in two box names and the configuration record, so a header is
 * made with a blank record of the right length, and those three are then written over.
 */
export function header({ codec, width, height, shownWidth, config }) {
  const bytes = generator.initSegment([
    {
      ...TRACK,
      width,
      height,
      sarRatio: [shownWidth, width],
      sps: [new Uint8Array(config.length - RECORD_FIELDS_BYTES)],
      pps: []
    }
  ])
  const text = String.fromCharCode(...bytes)
  const write = (name, at) => bytes.set(new TextEncoder().encode(name), at)
  const record = text.indexOf('avcC')
  bytes.set(config, record + 4)
  if (codec === 'h265') {
    write('hvc1', text.lastIndexOf('avc1', record))
    write('hvcC', record)
  }
  return bytes
}

export function join(parts) {
  const bytes = new Uint8Array(
    parts.reduce((sum, part) => sum + part.length, 0)
  )
  let at = 0
  for (const part of parts) {
    bytes.set(part, at)
    at += part.length
  }
  return bytes
}

/** One fragment of consecutive frames `{ key, data, start, duration }`, timed in milliseconds. */
export function fragment(sequence, frames) {
  const samples = frames.map(({ key, data, duration }) => ({
    duration: duration * TICKS_PER_MS,
    size: data.length,
    compositionTimeOffset: 0,
    flags: { dependsOn: key ? 2 : 1, isNonSyncSample: key ? 0 : 1 }
  }))
  return join([
    generator.moof(sequence, [
      { ...TRACK, baseMediaDecodeTime: frames[0].start * TICKS_PER_MS, samples }
    ]),
    generator.mdat(join(frames.map(({ data }) => data)))
  ])
}
