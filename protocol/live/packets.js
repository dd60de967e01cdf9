// The binary messages of a live stream, the same from camera to server and from server to viewer:
// kind (1 byte), quality (1 byte), time in milliseconds (4 bytes, wrapping), then the payload.
const HEADER_BYTES = 6
const SIZE_BYTES = 4

export const QUALITIES = ['SD', 'HD']
export const SOUND_RATE = 16_000
// Older pictures are not the present, and are not shown as it.
export const FRESH_MS = 2000

export const PACKET = {
  /** Starts or restarts a video stream. Its time is that of the newest frame; earlier frames are a replay. */
  format: 0,
  key: 1,
  delta: 2,
  /** 16 kHz mono. */
  sound: 3,
  /** One Opus packet of speech. */
  opus: 4
}

export function pack({ kind, quality = 'SD', time = 0, data }) {
  const bytes = new Uint8Array(HEADER_BYTES + data.length)
  bytes[0] = kind
  bytes[1] = QUALITIES.indexOf(quality)
  new DataView(bytes.buffer).setUint32(2, Math.round(time))
  bytes.set(data, HEADER_BYTES)
  return bytes
}

/** Gives null for bytes that are no packet. */
export function unpack(bytes) {
  if (
    bytes.length <= HEADER_BYTES ||
    bytes[0] > PACKET.opus ||
    bytes[1] >= QUALITIES.length
  )
    return null
  const time = new DataView(bytes.buffer, bytes.byteOffset).getUint32(2)
  return {
    kind: bytes[0],
    quality: QUALITIES[bytes[1]],
    time,
    data: bytes.subarray(HEADER_BYTES)
  }
}

/** How much later `time` is than `earlier`, across the wrap every 49 days. */
export const elapsed = (time, earlier) => (time - earlier) | 0

export const packFrame = (quality, time, { key, data }) =>
  pack({ kind: key ? PACKET.key : PACKET.delta, quality, time, data })

/** `avcC` is H.264's decoder configuration record. */
export function packFormat(quality, time, { width, height, avcC }) {
  const data = new Uint8Array(SIZE_BYTES + avcC.length)
  data.set([width >> 8, width, height >> 8, height])
  data.set(avcC, SIZE_BYTES)
  return pack({ kind: PACKET.format, quality, time, data })
}

export const readFormat = (data) => ({
  width: (data[0] << 8) | data[1],
  height: (data[2] << 8) | data[3],
  avcC: data.subarray(SIZE_BYTES)
})

// Live sound is µ-law: half the bytes of PCM, and no decoder is needed.
export const compand = (samples) =>
  Uint8Array.from(samples, (sample) => {
    const level =
      Math.log1p(255 * Math.min(1, Math.abs(sample))) / Math.log(256)
    return 128 + Math.sign(sample) * Math.round(127 * level)
  })

const LEVELS = Float32Array.from(
  { length: 256 },
  (_, code) =>
    (Math.sign(code - 128) *
      (256 ** Math.min(1, Math.abs(code - 128) / 127) - 1)) /
    255
)
export const expand = (codes) =>
  Float32Array.from(codes, (code) => LEVELS[code])
