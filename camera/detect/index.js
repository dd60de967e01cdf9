export { createDetectors } from './detectors.js'
export { detectFile } from './file.js'
