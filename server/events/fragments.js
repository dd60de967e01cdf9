import { fragment, streamHeader } from './mp4.js'

/** Turns batches of samples (see samples.js) into fragmented MP4. */
export async function* toFragments(batches, hasSound) {
  let sequence = 0
  let format, firstMs
  const waiting = { frames: [], sounds: [] }

  function* write(frames) {
    firstMs ??= frames[0]?.time
    for (const each of new Set(frames.map((frame) => frame.format))) {
      if (each !== format) yield streamHeader((format = each), hasSound)
      const run = frames.filter((frame) => frame.format === each)
      yield fragment(++sequence, run)
    }
    if (!format) return
    const sounds = waiting.sounds
      .splice(0)
      .filter(({ time }) => time >= firstMs)
    if (hasSound && sounds.length) yield fragment(++sequence, sounds)
  }

  for await (const batch of batches) {
    for (const sample of batch) {
      const before = !sample.sound && waiting.frames.at(-1)
      if (before) before.duration = sample.time - before.time
      waiting[sample.sound ? 'sounds' : 'frames'].push(sample)
    }
    // A frame's length is known only when the next has come.
    yield* write(waiting.frames.splice(0, waiting.frames.length - 1))
  }
  yield* write(waiting.frames)
}
