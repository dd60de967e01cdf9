// Reads the samples of a recording (see recordingIndex.js) in batches, each sample with its `data`.
import { once } from 'node:events'
import { buffer } from 'node:stream/consumers'

const BATCH_BYTES = 512 * 2 ** 10

/** Those of `index`, from the place `first` on. A frame's `format` is the format itself here, not its number. */
export async function* readSamples(recordings, id, index, first = 0) {
  const { samples, formats } = index
  while (first < samples.length) {
    const start = samples[first].offset
    let next = first + 1
    while (samples[next]?.offset - start < BATCH_BYTES) next++
    const batch = samples.slice(first, next)
    const end = batch.at(-1).offset + batch.at(-1).size - 1
    const bytes = await buffer(recordings.read(id, { start, end }))
    yield batch.map((sample) => ({
      ...sample,
      format: formats[sample.format],
      data: bytes.subarray(sample.offset - start).subarray(0, sample.size)
    }))
    first = next
  }
}

/** Those from the keyframe before `fromMs`, as they arrive, until the event ends. */
export async function* followSamples(recordings, id, fromMs, signal) {
  let cursor
  while (!signal.aborted) {
    const waiting = new AbortController()
    const changed = once(recordings.changes, id, {
      signal: AbortSignal.any([signal, waiting.signal])
    }).catch(() => null)
    try {
      const { event, index } = await recordings.inspect(id)
      const isOver = event.clipStatus !== 'uploading'
      // The moment that is wanted may still be on its way.
      if (isOver || index.lastFrame?.time >= fromMs) {
        cursor ??= Math.max(0, index.keyframeBefore(fromMs))
        for await (const batch of readSamples(recordings, id, index, cursor)) {
          cursor += batch.length
          yield batch
        }
      }
      if (isOver) return
      await changed
    } finally {
      waiting.abort()
    }
  }
}
