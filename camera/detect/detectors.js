import { EventEmitter } from 'node:events'
import { isDeepStrictEqual } from 'node:util'
import { DETECTION_KINDS, DETECTION_OFF, byEventType } from '#protocol'
import { createFigureDetector } from './figures.js'
import { sharedModel } from './model/index.js'
import { createMotionDetector } from './motion/index.js'
import { createSoundDetector } from './sound.js'

const REPEAT_MS = 250
const CALM_MS = 2000
const PAUSE_AFTER_FAILURE_MS = 60_000

/**
 * Emits `detection` {kind, type, label, at} a few times a second while something that is
 * switched on, and inside the zones, goes on. `at` is on the frames' clock. What is seen
 * also has its `frame` and its `box` there, and what the model names has its `score`.
 * The model takes time, so its detections come after those of later frames.
 * `change` says that something has changed in a calm scene, and may turn out to be motion.
 */
export function createDetectors({ log, model = sharedModel }) {
  const detectors = new EventEmitter()
  const lastAt = {}
  let rules = DETECTION_OFF
  let video = null
  let sound = null
  let modelFailure = null
  let changedAt = -Infinity

  function report({ kind, at, ...subject }) {
    const { type, label } = DETECTION_KINDS[kind]
    if (!rules[type] || at - lastAt[kind] < REPEAT_MS) return
    lastAt[kind] = at
    detectors.emit('detection', { kind, type, label, at, ...subject })
  }

  function configure({ sensitivity, zones, ...switches }) {
    const next = {
      ...byEventType((type) => switches[type]),
      sensitivity,
      zones
    }
    if (isDeepStrictEqual(next, rules)) return
    rules = next
    video = null
    sound = rules.sound ? createSoundDetector(rules) : null
  }

  /** The detectors start afresh when the picture is turned or resized. */
  function videoDetectors({ width, height, rotation }) {
    const picture = `${width}x${height} ${rotation}`
    if (video?.picture !== picture) {
      video = {
        picture,
        motion: createMotionDetector({ width, height, ...rules }),
        figures: createFigureDetector({ model, ...rules })
      }
    }
    return video
  }

  async function findFigures({ figures }, frame, patches) {
    if (modelFailure && frame.at < modelFailure.retryAt) return []
    try {
      return await figures.push(frame, patches)
    } catch ({ message }) {
      if (message !== modelFailure?.message) {
        log.warn(`Human detection is off: ${message}.`)
      }
      modelFailure = { message, retryAt: frame.at + PAUSE_AFTER_FAILURE_MS }
      return []
    }
  }

  /**
   * Motion is judged at once. The promise settles when the model is done with
   * the frame; a live camera does not wait for it.
   */
  async function pushFrame(frame) {
    if (!rules.motion && !rules.human) return
    const current = videoDetectors(frame)
    const patches = current.motion.push(frame)
    if (patches.length) {
      if (frame.at - changedAt > CALM_MS) detectors.emit('change')
      changedAt = frame.at
    }
    const box = patches.find(({ moving }) => moving)
    if (box) report({ kind: 'motion', at: frame.at, frame, box })
    for (const figure of await findFigures(current, frame, patches)) {
      if (current !== video) return
      const { at } = figure.frame
      report({ ...figure, at })
      // The model finds things that move too little, or among too many leaves, to be followed.
      report({ ...figure, at, kind: 'motion' })
    }
  }

  function pushAudio(samples, { speakerActive, at = performance.now() } = {}) {
    if (sound?.push(samples, { speakerActive })) report({ kind: 'sound', at })
  }

  const stop = () => configure(DETECTION_OFF)

  return Object.assign(detectors, { configure, pushFrame, pushAudio, stop })
}
