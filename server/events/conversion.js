// A recording holds what its camera sent. Where a player cannot show that, it is converted as it is asked for.
import { HttpError } from '../http/errors.js'
import { codecOf, largestSize } from './formats.js'

const MAX_STREAMS = 4
const FIRST_FRAME_MS = 40
/** High profile at level 4, which covers all that a stream is converted to. */
export const CONVERTED_CODEC = 'avc1.640028'

export const tooBusy = () =>
  new HttpError(
    503,
    'The server is converting other clips. Try again in a moment.',
    { headers: { 'retry-after': 1 } }
  )

export function createConversion({ config: { converter }, log }) {
  let streams = 0
  let warned = false

  function isPossible() {
    try {
      converter?.check()
      return Boolean(converter)
    } catch ({ message }) {
      if (!warned)
        log.warn(
          `Clips are served as they were recorded, which not every player shows. ${message}`
        )
      warned = true
      return false
    }
  }

  /** Takes and yields batches of samples (see samples.js). The video becomes H.264 of one size; sound stays as it is. */
  async function* convert(batches, formats, options) {
    const sounds = []
    async function* frames() {
      let recorded, format
      let afterMs = 0
      for await (const batch of batches)
        for (const sample of batch) {
          if (sample.sound) {
            sounds.push({ ...sample, afterMs })
            continue
          }
          if (sample.format !== recorded)
            format = { ...sample.format, ...codecOf(sample.format) }
          recorded = sample.format
          afterMs = sample.time
          yield { ...sample, format }
        }
    }

    const shown = largestSize(formats)
    let last
    for await (const frame of converter.convert(frames(), {
      ...options,
      shown
    })) {
      const { width, height, config } = frame.format
      const avcC = config.toString('base64')
      const time = Math.max(frame.time, last ? last.time + 1 : 0)
      // Sound keeps its place among the frames, so the result does not depend on how far the reading is ahead.
      const due = sounds.findLastIndex(({ afterMs }) => afterMs < last?.time)
      last = {
        ...frame,
        time,
        size: frame.data.length,
        duration: last ? time - last.time : FIRST_FRAME_MS,
        format:
          last?.format.avcC === avcC
            ? last.format
            : { width, height, avcC, sound: formats[0].sound }
      }
      yield [...sounds.splice(0, due + 1), last]
    }
    yield sounds
  }

  return {
    isPossible,

    /** For a file, at its full size. The caller bounds how many of these run. */
    forFile: (batches, formats, signal) =>
      convert(batches, formats, { use: 'file', signal }),

    /** For a viewer, from `fromMs`. It holds one of a few places until `signal` aborts. */
    forViewer(batches, formats, { fromMs, signal }) {
      signal.throwIfAborted()
      if (streams >= MAX_STREAMS) throw tooBusy()
      streams++
      signal.addEventListener('abort', () => streams--)
      return convert(batches, formats, { use: 'HD', fromMs, signal })
    }
  }
}
