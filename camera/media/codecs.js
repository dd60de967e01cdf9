// What has to be known about H.264 and H.265 to pass them on without decoding: their kinds of NAL unit, and the
// picture that a sequence parameter set (SPS) describes.

const BROWSER_PROFILES = [66, 77, 100]
const PLAIN_PROFILES = [66, 77, 88]
const MAX_PLAYABLE_PIXELS = 4096 * 2304
// Table E-1 of H.264.
const PIXEL_SHAPES = [
  1,
  1,
  12 / 11,
  10 / 11,
  16 / 11,
  40 / 33,
  24 / 11,
  20 / 11,
  32 / 11,
  80 / 33,
  18 / 11,
  15 / 11,
  64 / 33,
  160 / 99,
  4 / 3,
  3 / 2,
  2
]

/** A NAL unit's content, without the bytes that keep it from looking like a start code. */
const unescaped = (bytes) =>
  bytes.filter((byte, i) => byte !== 3 || bytes[i - 1] || bytes[i - 2] !== 0)

/** Reads bit fields: `bits(count)`, and `number()` for a code of variable length. Both throw at the end of the bytes. */
function readFields(bytes) {
  let at = 0
  function bits(count) {
    if (at + count > bytes.length * 8) throw new RangeError('It is cut short')
    let value = 0
    for (const end = at + count; at < end; at++)
      value = value * 2 + ((bytes[at >> 3] >> (7 - (at & 7))) & 1)
    return value
  }
  function number() {
    let zeros = 0
    while (!bits(1)) zeros++
    return 2 ** zeros - 1 + bits(zeros)
  }
  return { bits, number }
}

function repeat(count, read) {
  while (count-- > 0) read()
}

const withLength = (set) => [set.length >> 8, set.length, ...set]

function skipScalingList({ number }, length) {
  for (let i = 0, scale = 8; i < length && scale; i++) {
    const code = number()
    scale = (scale + (code % 2 ? (code + 1) / 2 : -code / 2) + 256) % 256
  }
}

/** The size that is left after an SPS's cropping, which counts in units of `across` and `down` pixels. */
function cropped({ bits, number }, { width, height, across, down }) {
  if (!bits(1)) return { width, height }
  return {
    width: width - (number() + number()) * across,
    height: height - (number() + number()) * down
  }
}

function describeH264({ sps, pps }) {
  const fields = readFields(unescaped(sps).subarray(4))
  const { bits, number } = fields
  let chroma = 1
  number()
  if (!PLAIN_PROFILES.includes(sps[1])) {
    chroma = number()
    if (chroma === 3) bits(1)
    repeat(2, number)
    bits(1)
    for (let i = bits(1) ? 0 : 12; i < (chroma === 3 ? 12 : 8); i++)
      if (bits(1)) skipScalingList(fields, i < 6 ? 16 : 64)
  }
  number()
  const orderType = number()
  if (orderType === 0) number()
  if (orderType === 1) {
    bits(1)
    repeat(2, number)
    repeat(number(), number)
  }
  number()
  bits(1)
  const [columns, rows, progressive] = [number() + 1, number() + 1, bits(1)]
  bits(progressive ? 1 : 2)
  const size = cropped(fields, {
    width: columns * 16,
    height: rows * (progressive ? 16 : 32),
    across: chroma === 1 || chroma === 2 ? 2 : 1,
    down: (chroma === 1 ? 2 : 1) * (progressive ? 1 : 2)
  })
  const shape = bits(1) && bits(1) && bits(8)
  return {
    ...size,
    pixelShape:
      (shape === 255 ? bits(16) / bits(16) : PIXEL_SHAPES[shape]) || 1,
    playable:
      BROWSER_PROFILES.includes(sps[1]) && chroma === 1 && !!progressive,
    config: [
      ...[1, sps[1], sps[2], sps[3], 0xff, 0xe1, ...withLength(sps)],
      ...[pps.length, ...pps.flatMap(withLength)]
    ]
  }
}

function describeH265({ vps, sps, pps }) {
  const content = unescaped(sps)
  const layers = ((content[2] >> 1) & 7) + 1
  const profile = content.subarray(3, 15)
  const fields = readFields(content.subarray(15))
  const { bits, number } = fields
  const present = layers > 1 ? bits(16) : 0
  for (let i = 0; i < layers - 1; i++) {
    if (present & (0x8000 >> (2 * i))) repeat(11, () => bits(8))
    if (present & (0x4000 >> (2 * i))) bits(8)
  }
  number()
  const chroma = number()
  if (chroma === 3) bits(1)
  const size = cropped(fields, {
    width: number(),
    height: number(),
    across: chroma === 1 || chroma === 2 ? 2 : 1,
    down: chroma === 1 ? 2 : 1
  })
  const [lumaDepth, chromaDepth] = [number(), number()]
  number()
  let reordered
  repeat(bits(1) ? layers : 1, () => {
    reordered = [number(), number(), number()][1]
  })
  const list = (sets) => [
    ...[0x80 | (sets[0][0] >> 1), 0, sets.length],
    ...sets.flatMap(withLength)
  ]
  return {
    ...size,
    pixelShape: 1,
    playable: chroma === 1 && !reordered,
    reorders: reordered > 0,
    config: [
      ...[1, ...profile, 0xf0, 0, 0xfc, 0xfc | chroma],
      ...[0xf8 | lumaDepth, 0xf8 | chromaDepth, 0, 0],
      ...[(layers << 3) | ((content[2] & 1) << 2) | 3, 3],
      ...[[vps], [sps], pps].flatMap(list)
    ]
  }
}

/** `aggregate` and `fragment` are the types that RTP adds (RFC 6184 and RFC 7798). */
export const CODECS = {
  h264: {
    headerBytes: 1,
    typeOf: (byte) => byte & 31,
    isSlice: (type) => type >= 1 && type <= 5,
    isKey: (type) => type === 5,
    sets: { 7: 'sps', 8: 'pps' },
    sei: 6,
    aggregate: 24,
    fragment: 28,
    describe: describeH264
  },
  h265: {
    headerBytes: 2,
    typeOf: (byte) => (byte >> 1) & 63,
    isSlice: (type) => type < 32,
    isKey: (type) => type >= 16 && type <= 21,
    sets: { 32: 'vps', 33: 'sps', 34: 'pps' },
    sei: 39,
    aggregate: 48,
    fragment: 49,
    describe: describeH265
  }
}

/**
 * The format that the parameter `sets` describe, or null if they are incomplete or damaged. It is `playable` when a
 * browser that knows the codec can show it as it is.
 */
export function formatOf(codec, sets) {
  try {
    const { config, playable, ...found } = CODECS[codec].describe(sets)
    const { width, height } = found
    if (!(Math.min(width, height) > 0 && Math.max(width, height) <= 16_384))
      return null
    return {
      codec,
      ...found,
      playable: playable && width * height <= MAX_PLAYABLE_PIXELS,
      config: Buffer.from(config)
    }
  } catch {
    return null
  }
}

/** The number at `index` among those that open a NAL unit: a PPS's id is first, and an H.264 slice's type second. */
export function leadingNumber(codec, unit, index) {
  const { number } = readFields(unit.subarray(CODECS[codec].headerBytes))
  try {
    repeat(index, number)
    return number()
  } catch {
    return NaN
  }
}
