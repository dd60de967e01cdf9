// Turns what a source delivers into frames as a Track takes them. An H.264 or H.265 frame holds its NAL units, each
// behind its length as in MP4, and every keyframe holds its parameter sets.
import { CODECS, formatOf, leadingNumber } from './codecs.js'
import { createTimeline } from './timeline.js'

const START_CODE = Buffer.of(0, 0, 1)
const LENGTH_BYTES = 4
const MAX_PICTURE_SETS = 64
const [B_SLICE, I_SLICE] = [1, 2]
const RECOVERY_POINT = 6
// With keyframes further apart, a new viewer would have too much to catch up on, and a clip too long a lead.
const MAX_KEY_INTERVAL_MS = 15_000

/** The NAL units of bytes in which each follows a start code (Annex B). */
function splitUnits(bytes) {
  const units = []
  for (let at = bytes.indexOf(START_CODE); at >= 0;) {
    const start = at + START_CODE.length
    at = bytes.indexOf(START_CODE, start)
    let end = at < 0 ? bytes.length : at
    while (end > start && !bytes[end - 1]) end--
    if (end > start) units.push(bytes.subarray(start, end))
  }
  return units
}

function joinUnits(units, allocate) {
  const data = allocate(
    units.reduce((sum, unit) => sum + LENGTH_BYTES + unit.length, 0)
  )
  let at = 0
  for (const unit of units) {
    at = data.writeUInt32BE(unit.length, at)
    at += unit.copy(data, at)
  }
  return data
}

/** Turns a copy of a frame's data back into Annex B, in place. */
export function restoreStartCodes(data) {
  for (let at = 0; at < data.length;) {
    const length = data.readUInt32BE(at)
    at = data.writeUInt32BE(1, at) + length
  }
}

function readUnits(codec, allocate) {
  const { typeOf, isSlice, isKey, sets: setNames, sei } = CODECS[codec]
  const sets = { pps: [] }
  let format = null
  let stale = false

  // Some cameras vary their PPS from one keyframe to the next, so only a new SPS makes a new format.
  function keepSet(name, unit) {
    if (name !== 'pps') {
      stale ||= !sets[name]?.equals(unit)
      sets[name] = Buffer.from(unit)
      return
    }
    const id = leadingNumber(codec, unit, 0)
    if (id < MAX_PICTURE_SETS) sets.pps[id] = Buffer.from(unit)
  }

  function read(bytes) {
    const units = []
    let slice
    let opensGroup = false
    for (const unit of splitUnits(bytes)) {
      const type = typeOf(unit[0])
      if (setNames[type]) keepSet(setNames[type], unit)
      if (isSlice(type)) slice ??= unit
      if (isSlice(type) || type === sei) units.push(unit)
      opensGroup ||=
        setNames[type] === 'sps' || (type === sei && unit[1] === RECOVERY_POINT)
    }
    const pps = stale || slice ? sets.pps.filter(Boolean) : []
    if (stale && pps.length) {
      format = formatOf(codec, { ...sets, pps })
      stale = false
    }
    if (!slice || !format) return null

    const kind = codec === 'h264' && leadingNumber(codec, slice, 1) % 5
    const clean = isKey(typeOf(slice[0]))
    // ffmpeg can also start at a plain I-frame or a recovery point, but browsers cannot.
    const key =
      clean ||
      (opensGroup &&
        codec === 'h264' &&
        (kind === I_SLICE || units[0][1] === RECOVERY_POINT))
    if (kind === B_SLICE) format.reorders = true
    if (format.reorders || key !== clean) format.playable = false
    if (key) units.unshift(...[sets.vps ?? [], sets.sps, pps].flat())
    return { key, data: joinUnits(units, allocate), format }
  }

  return { read, format: () => format }
}

function readJpegs(allocate) {
  let format = null
  function read(bytes) {
    let at = 2
    // Markers C0 to C2 open the segment that holds the size.
    while (
      at + 9 < bytes.length &&
      !(bytes[at + 1] >= 0xc0 && bytes[at + 1] <= 0xc2)
    )
      at += bytes[at + 1] === 0xff ? 1 : 2 + bytes.readUInt16BE(at + 2)
    if (at + 9 >= bytes.length) return null
    const [height, width] = [5, 7].map((i) => bytes.readUInt16BE(at + i))
    if (!width || !height) return null
    if (format?.width !== width || format.height !== height)
      format = { codec: 'mjpeg', width, height, pixelShape: 1, playable: false }
    const data = allocate(bytes.length)
    bytes.copy(data)
    return { key: true, data, format }
  }
  return { read, format: () => format }
}

/**
 * `read(bytes)` takes one picture's Annex B or JPEG bytes, and gives `{key, data, format}`, or null when they hold
 * none or the format is not known yet. `data` is a copy, in a buffer from `allocate(size)`.
 */
export const createFrameReader = (codec, allocate = Buffer.allocUnsafe) =>
  codec === 'mjpeg' ? readJpegs(allocate) : readUnits(codec, allocate)

/** The same for a live source: `read(bytes, time)` also gives each frame its time `at` on this process's clock. */
export function createLiveReader(codec, allocate) {
  const reader = createFrameReader(codec, allocate)
  const place = createTimeline()
  let keyAt = Infinity
  return {
    format: reader.format,
    read(bytes, time) {
      const frame = reader.read(bytes)
      if (!frame) return null
      // Frames that are shown out of order have their stamps out of order too.
      frame.at = place(frame.format.reorders ? NaN : time)
      if (frame.at - keyAt > MAX_KEY_INTERVAL_MS)
        Object.assign(frame.format, { playable: false, rareKeyframes: true })
      if (frame.key) keyAt = frame.at
      return frame
    }
  }
}
