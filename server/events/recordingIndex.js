import {
  MAX_CLIP_BYTES,
  RECORD,
  RecordingFormat,
  SAMPLES_PER_AAC_FRAME,
  readRecords
} from '#protocol'
import { HttpError } from '../http/errors.js'

// Five minutes at 120 frames a second, with sound, are 41,000 samples.
const MAX_SAMPLES = 100_000
const MAX_FORMATS = 200
const MAX_TIME_MS = 3_600_000
const FIRST_FRAME_MS = 40

const malformed = () =>
  new HttpError(400, 'This is not a piece of a recording.')

function readFormat(data) {
  try {
    return RecordingFormat.parse(JSON.parse(Buffer.from(data)))
  } catch {
    throw malformed()
  }
}

/**
 * Where each frame lies in a recording. A sample is `{offset, size, time, duration, key}`,
 * with `sound: true` or the number of its `format`.
 */
export class RecordingIndex {
  formats = []
  samples = []
  bytes = 0
  lastFrame = null

  /** Throws unless `piece` can follow. Gives the function that adds it, once it is stored. */
  check(piece) {
    const { records, length } = readRecords(piece)
    const formats = records
      .filter(({ kind }) => kind === RECORD.format)
      .map(({ data }) => readFormat(data))
    if (
      length < piece.length ||
      (!this.bytes && records[0]?.kind !== RECORD.format) ||
      records.some(({ time }) => time > MAX_TIME_MS)
    )
      throw malformed()
    if (
      this.bytes + length > MAX_CLIP_BYTES ||
      this.samples.length + records.length > MAX_SAMPLES ||
      this.formats.length + formats.length > MAX_FORMATS
    )
      throw new HttpError(413, 'This recording is longer than any event.')

    return () => {
      // A kind from a newer camera is passed over.
      for (const { kind, time, offset, data } of records) {
        const sample = { offset: this.bytes + offset, size: data.length, time }
        if (kind === RECORD.format) this.formats.push(formats.shift())
        else if (kind === RECORD.sound) this.#addSound(sample)
        else if (kind === RECORD.key) this.#addFrame(sample, true)
        else if (kind === RECORD.delta) this.#addFrame(sample, false)
      }
      this.bytes += length
    }
  }

  #addSound(sample) {
    const duration = SAMPLES_PER_AAC_FRAME
    this.samples.push({ ...sample, duration, key: true, sound: true })
  }

  /** A frame lasts until the next. The newest is taken to last as long as the one before. */
  #addFrame(sample, key) {
    const last = this.lastFrame
    const time = last ? Math.max(sample.time, last.time + 1) : 0
    if (last) last.duration = time - last.time
    const duration = Math.min(last?.duration ?? FIRST_FRAME_MS, 1000)
    const format = this.formats.length - 1
    this.lastFrame = { ...sample, time, duration, key, format }
    this.samples.push(this.lastFrame)
  }

  /** The place in `samples` of the last keyframe at or before `time`. */
  keyframeBefore(time) {
    return this.samples.findLastIndex(
      (sample) => !sample.sound && sample.key && sample.time <= time
    )
  }
}
