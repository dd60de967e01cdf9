// Wraps H.264 as the fragmented MP4 that Media Source Extensions take.
import generator from 'mux.js/lib/mp4/mp4-generator.js'

const TICKS_PER_MS = 90
const TRACK = { id: 1, type: 'video' }

/** The SPS and PPS lists of an avcC record. */
export function parameterSets(avcC) {
  let at = 5
  const readList = (mask) =>
    Array.from({ length: avcC[at++] & mask }, () => {
      const start = at + 2
      at = start + ((avcC[at] << 8) | avcC[at + 1])
      return avcC.subarray(start, at)
    })
  return { sps: readList(31), pps: readList(255) }
}

export function mimeType({ avcC }) {
  const profile = Array.from(avcC.subarray(1, 4), (byte) =>
    byte.toString(16).padStart(2, '0')
  )
  return `video/mp4; codecs="avc1.${profile.join('')}"`
}

export function header({ width, height, avcC }) {
  const [, profileIdc, profileCompatibility, levelIdc] = avcC
  return generator.initSegment([
    {
      ...TRACK,
      width,
      height,
      profileIdc,
      profileCompatibility,
      levelIdc,
      ...parameterSets(avcC)
    }
  ])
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
