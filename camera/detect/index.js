export { createDetectors } from './detectors.js'
export { detectFile } from './file.js'
export { createThumbnailPicker } from './thumbnail.js'
