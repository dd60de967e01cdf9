export { createDetectors } from './detectors.js'
