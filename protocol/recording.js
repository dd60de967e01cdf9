// An event's recording, as a camera sends it and the server stores it: a row of records, each
// a kind (1 byte), a time in ms (4), a length (4) and a payload. Any beginning of it plays.
import { z } from 'zod'

const RECORD_HEADER_BYTES = 9
export const MAX_PIECE_BYTES = 8 * 2 ** 20

export const RECORD = {
  /** A RecordingFormat as JSON. It comes first, and again when it changes. */
  format: 0,
  /** H.264 or H.265 frames, as length-prefixed NAL units. */
  key: 1,
  delta: 2,
  /** One AAC-LC frame, mono, at SOUND_RATE. */
  sound: 3
}
export const SAMPLES_PER_AAC_FRAME = 1024

const Pixels = z.int().min(1).max(16_384)
const Configuration = z.base64().min(8).max(4096).optional()

export const RecordingFormat = z
  .object({
    width: Pixels,
    height: Pixels,
    /** The width on screen, which differs when pixels are not square. */
    shownWidth: Pixels.optional(),
    rotation: z.literal([0, 180]).default(0),
    /** The agent's own night vision was on, and is yet to be applied to the picture. */
    night: z.boolean().default(false),
    /** False when even a browser that knows the codec cannot show it as it is, as with B-frames. */
    playable: z.boolean().default(true),
    /** The decoder configuration record: H.264's or H.265's. */
    avcC: Configuration,
    hvcC: Configuration,
    sound: z.boolean()
  })
  .refine(({ avcC, hvcC }) => !avcC !== !hvcC)

export function packRecord({ kind, time, data }) {
  const bytes = new Uint8Array(RECORD_HEADER_BYTES + data.length)
  const view = new DataView(bytes.buffer)
  bytes[0] = kind
  view.setUint32(1, Math.round(time))
  view.setUint32(5, data.length)
  bytes.set(data, RECORD_HEADER_BYTES)
  return bytes
}

/** The whole records at the start of `bytes`, each with the `offset` of its payload, and their `length`. */
export function readRecords(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  const records = []
  let length = 0
  while (length + RECORD_HEADER_BYTES <= bytes.length) {
    const offset = length + RECORD_HEADER_BYTES
    const end = offset + view.getUint32(length + 5)
    if (end > bytes.length) break
    const [kind, time] = [bytes[length], view.getUint32(length + 1)]
    records.push({ kind, time, offset, data: bytes.subarray(offset, end) })
    length = end
  }
  return { records, length }
}
