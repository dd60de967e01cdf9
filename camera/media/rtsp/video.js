// Puts H.264 and H.265 pictures together from RTP packets (RFC 6184 and RFC 7798).
import { CODECS } from '../codecs.js'

const MAX_PICTURE_BYTES = 8 * 2 ** 20
const [FIRST_PART, LAST_PART] = [0x80, 0x40]

/**
 * `push(packet)` takes packets in order. `onPicture(bytes, time)` gets each picture as Annex B, in a buffer that is
 * used again, with its time in milliseconds. `onLoss()` is called when one is damaged; `lose()` says that one is.
 */
export function assemblePictures(codec, { rate, onPicture, onLoss }) {
  const { headerBytes, typeOf, isSlice, aggregate, fragment } = CODECS[codec]
  let buffer = Buffer.allocUnsafeSlow(64 * 1024)
  let length = 0
  let hasSlice = false
  let inFragments = false
  // The marker saves waiting for the next picture, but some cameras set it after every slice.
  let trustMarker = true
  let marked = false
  let ticks = 0
  let lastStamp, time

  function lose() {
    length = 0
    hasSlice = inFragments = marked = false
    onLoss()
  }

  function append(bytes) {
    const needed = length + bytes.length
    if (needed > MAX_PICTURE_BYTES) return lose()
    if (needed > buffer.length) buffer = Buffer.concat([buffer], needed * 2)
    buffer.set(bytes, length)
    length = needed
  }

  function finish() {
    const bytes = buffer.subarray(0, length)
    length = 0
    hasSlice = false
    onPicture(bytes, time)
  }

  /** Timestamps cannot be relied on to part pictures, so a first slice, or whatever precedes one, does that. */
  function beginUnit(header, content) {
    const slice = isSlice(typeOf(header[0]))
    const continues = slice ? !(content[0] & 0x80) : isTrailer(header[0])
    if (inFragments) lose()
    if (hasSlice && !continues) finish()
    if (slice && continues && marked) trustMarker = false
    if (slice) time = (ticks * 1000) / rate
    hasSlice ||= slice
    marked = false
    append([0, 0, 1, ...header])
    append(content)
  }

  // Filler, and H.265's second kind of SEI, come after a picture's slices.
  const isTrailer = (byte) =>
    (codec === 'h264' ? [12] : [38, 40]).includes(typeOf(byte))

  const wholeUnit = (unit) =>
    unit.length > headerBytes &&
    beginUnit(unit.subarray(0, headerBytes), unit.subarray(headerBytes))

  function addFragment(payload) {
    const flags = payload[headerBytes]
    const content = payload.subarray(headerBytes + 1)
    if (flags & FIRST_PART) {
      const header =
        codec === 'h264'
          ? [(payload[0] & 0xe0) | (flags & 31)]
          : [(payload[0] & 0x81) | ((flags & 63) << 1), payload[1]]
      beginUnit(header, content)
    } else if (inFragments) {
      append(content)
    } else {
      return lose()
    }
    inFragments = length > 0 && !(flags & LAST_PART)
  }

  function push({ payload, marker, stamp }) {
    ticks += (stamp - (lastStamp ?? stamp)) | 0
    lastStamp = stamp
    const type = typeOf(payload[0])
    if (type === fragment) addFragment(payload)
    else if (type !== aggregate) wholeUnit(payload)
    else
      for (let at = headerBytes; at + 2 < payload.length;) {
        const end = at + 2 + payload.readUInt16BE(at)
        wholeUnit(payload.subarray(at + 2, end))
        at = end
      }
    // A few cameras send a whole keyframe as if it were one SPS, so the length counts too.
    const whole = hasSlice || length > 1000
    if (!marker || !whole || !trustMarker) return
    inFragments = false
    marked = true
    finish()
  }

  return { push, lose }
}
