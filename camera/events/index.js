import { createDetectors } from '../detect/index.js'
import { exportClip } from '../media/index.js'
import { startPipeline } from './pipeline.js'

/** Detects, records and delivers events. */
export const startEvents = ({ media, link, folder, secret, log }) =>
  startPipeline({
    media,
    link,
    folder,
    secret,
    log,
    exportClip,
    detectors: createDetectors({ log })
  })
