// The binary messages of a live stream, the same from camera to server and from server to viewer:
// kind (1 byte), quality (1 byte), time in milliseconds (4 bytes, wrapping), then the payload.
const HEADER_BYTES = 6
const CODECS = ['h264', 'h265']
const [TURNED, NIGHT, UNPLAYABLE] = [1, 2, 4]

/** SD and HD are H.264. H265 is HD for players that can show H.265, and holds whichever codec costs the camera least. */
export const QUALITIES = ['SD', 'HD', 'H265']
export const SOUND_RATE = 16_000
// Older pictures are not the present, and are not shown as it.
export const FRESH_MS = 2000

/** Why the server closes a viewer's socket. After any code but `expired` and `tooMany`, the player tries again. */
export const STREAM_CLOSED = { invalid: 4400, expired: 4403, tooMany: 4429 }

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

/**
 * `config` is the codec's decoder configuration record (avcC or hvcC). The picture is to be stretched to `shownWidth`,
 * and turned by `rotation` degrees. Only recordings use `night` and `playable`; see recording.js. The payload is the
 * width and the height (2 bytes each), a zero, the codec, the flags, the shown width (2 bytes) and `config`.
 */
export function packFormat(quality, time, format) {
  const { codec = 'h264', width, height, config } = format
  const { shownWidth = width, rotation, night, playable = true } = format
  const flags =
    (rotation ? TURNED : 0) | (night ? NIGHT : 0) | (playable ? 0 : UNPLAYABLE)
  const data = Uint8Array.of(
    ...[width >> 8, width, height >> 8, height, 0],
    ...[CODECS.indexOf(codec), flags, shownWidth >> 8, shownWidth],
    ...config
  )
  return pack({ kind: PACKET.format, quality, time, data })
}

export function readFormat(data) {
  const number = (at) => (data[at] << 8) | data[at + 1]
  const size = { width: number(0), height: number(2) }
  // Cameras and waiting events of release 0.1.0 have an avcC, which begins with a one, straight after the size.
  if (data[4] !== 0) {
    const rest = { rotation: 0, shownWidth: size.width }
    return { codec: 'h264', ...size, ...rest, config: data.subarray(4) }
  }
  return {
    codec: CODECS[data[5]],
    ...size,
    rotation: data[6] & TURNED ? 180 : 0,
    night: Boolean(data[6] & NIGHT),
    playable: !(data[6] & UNPLAYABLE),
    shownWidth: number(7),
    config: data.subarray(9)
  }
}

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
