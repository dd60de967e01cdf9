export { chime } from './chimes.js'
export { createDecoder } from './decode.js'
export { encode } from './encode.js'
export {
  CYCLE_MS as SETUP_CYCLE_MS,
  LISTENING_GAPS,
  SETUP_TONE_MS
} from './format.js'
export * from './greeting.js'
export {
  REPLY_SLOTS,
  REPLY_STATUSES,
  replySlot,
  replyTag
} from './reply-format.js'
export { encodeReply, REPLY_MS } from './reply-encode.js'
export { createReplyDecoder } from './reply.js'
export { setupWav, setupWavBase64, soundWav } from './wav.js'
