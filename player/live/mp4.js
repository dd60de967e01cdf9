// Wraps H.264 and H.265 as the fragmented MP4 that Media Source Extensions take.
import generator from 'mux.js/lib/mp4/mp4-generator.js'
import { codecName } from '../../protocol/live/codecName.js'

const TICKS_PER_MS = 90
const TRACK = { id: 1, type: 'video' }
// What mux.js writes into an avcC record besides one parameter set.
const RECORD_FIELDS_BYTES = 9

export const mimeType = (format) => `video/mp4; codecs="${codecName(format)}"`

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
