import { EventEmitter } from 'node:events'
import { createMotionDetector } from './motion/index.js'

export function createDetectors() {
  const detectors = new EventEmitter()
  let config = { motion: false }
  let motion = null
  return Object.assign(detectors, {
    configure(next) {
      config = next
      motion = null
    },
    pushFrame(frame) {
      if (!config.motion) return
      motion ??= createMotionDetector({ ...frame, ...config })
      if (motion.push(frame).moving) {
        detectors.emit('detection', { type: 'motion', at: frame.at })
      }
    },
    pushAudio() {},
    stop() {}
  })
}
