import { EventEmitter } from 'node:events'
import { isDeepStrictEqual } from 'node:util'
import { DETECTION_KINDS, DETECTION_OFF } from '#protocol'
import { createMotionDetector } from './motion/index.js'
import { createPersonDetector } from './person/index.js'
import { sharedModel } from './person/model.js'
import { createSoundDetector } from './sound.js'

const REPEAT_MS = 250
const MODEL_RETRY_MS = 60_000

/**
 * Emits `detection` {type, at} a few times a second while something that is
 * switched on, and inside the zones, goes on. `at` is on the frames' clock.
 * A person is reported late, so that detection has the `frame` that shows them.
 */
export function createDetectors({ log, model = sharedModel }) {
  const detectors = new EventEmitter()
  const lastAt = {}
  let rules = DETECTION_OFF
  let watchers = null
  let listener = null
  let modelFailure = null

  function report(kind, at, subject) {
    if (at - lastAt[kind] < REPEAT_MS) return
    lastAt[kind] = at
    const { type, label } = DETECTION_KINDS[kind]
    detectors.emit('detection', { kind, type, label, at, ...subject })
  }

  function configure({ motion, human, sound, sensitivity, zones }) {
    const next = { motion, human, sound, sensitivity, zones }
    if (isDeepStrictEqual(next, rules)) return
    rules = next
    watchers = null
    listener = sound ? createSoundDetector(rules) : null
  }

  /** A turned or resized picture has nothing in common with the one before. */
  function watchersFor({ width, height, rotation }) {
    const picture = `${width}x${height} ${rotation}`
    if (watchers?.picture !== picture) {
      watchers = {
        picture,
        motion: createMotionDetector({ width, height, ...rules }),
        person: createPersonDetector({ model, ...rules })
      }
    }
    return watchers
  }

  async function seesPerson(person, frame, movement) {
    if (modelFailure && frame.at < modelFailure.retryAt) return false
    try {
      return await person.push(frame, movement)
    } catch ({ message }) {
      if (message !== modelFailure?.message) {
        log.warn(`Human detection is off: ${message}.`)
      }
      modelFailure = { message, retryAt: frame.at + MODEL_RETRY_MS }
      return false
    }
  }

  /**
   * Motion is judged at once. The promise settles when the model is done with
   * the frame; a live camera does not wait for it.
   */
  async function pushFrame(frame) {
    if (!rules.motion && !rules.human) return
    const current = watchersFor(frame)
    const movement = current.motion.push(frame)
    if (rules.motion && movement.moving)
      report('motion', frame.at, { frame, box: movement.blobs[0] })
    if (!rules.human) return
    const seen = await seesPerson(current.person, frame, movement)
    if (seen && current === watchers)
      report('human', frame.at, { frame, box: seen, score: seen.score })
  }

  function pushAudio(samples, { speakerActive, at = performance.now() } = {}) {
    if (listener?.push(samples, { speakerActive })) report('sound', at)
  }

  const stop = () => configure(DETECTION_OFF)

  return Object.assign(detectors, { configure, pushFrame, pushAudio, stop })
}
