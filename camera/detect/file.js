import { Sensitivity, UserError, byEventType } from '#protocol'
import { createDetectors } from './detectors.js'
import { openRecording, readAudio, readFrames } from './recording.js'

// A detector that has been quiet this long starts anew.
const QUIET_MS = 2000

/** Frames and sound blocks, in the order in which a camera would get them. */
async function* inTimeOrder(frames, audio) {
  try {
    let sound = await audio.next()
    for await (const frame of frames) {
      for (
        ;
        !sound.done && sound.value.at <= frame.at;
        sound = await audio.next()
      ) {
        yield sound.value
      }
      yield frame
    }
    if (!sound.done) yield sound.value
    yield* audio
  } finally {
    await audio.return()
  }
}

/**
 * Runs a camera's detectors over a recording at full speed, and yields
 * `{type, at}`, in seconds, whenever one starts to fire. A kind that has
 * no type of its own, such as a vehicle, also has its `label`.
 */
export async function* detectFile(
  path,
  { sensitivity = 'medium', log = console, model, ...switches } = {}
) {
  const { error } = Sensitivity.safeParse(sensitivity)
  if (error) throw new UserError(error.issues[0].message)
  const source = await openRecording(path)
  const detectors = createDetectors({ log, model })
  detectors.configure({
    ...byEventType(() => true),
    zones: [],
    sensitivity,
    ...switches
  })

  const lastAt = new Map()
  const starts = []
  detectors.on('detection', ({ kind, type, label, at }) => {
    if (at - (lastAt.get(kind) ?? -Infinity) > QUIET_MS) {
      starts.push({ type, ...(kind !== type && { label }), at: at / 1000 })
    }
    lastAt.set(kind, at)
  })

  for await (const part of inTimeOrder(
    readFrames(source, log),
    readAudio(source, log)
  )) {
    if (part.samples) detectors.pushAudio(part.samples, { at: part.at })
    else await detectors.pushFrame(part)
    yield* starts.splice(0)
  }
}
