import { createBurstDecoder } from './burst.js'
import { BURST, openReply, REPLY_BYTES, REPLY_SLOTS } from './reply-format.js'

/** `push(samples)` returns `{ tag, status }` or null. `key` is a pairing's key, or a list of them. */
export const createReplyDecoder = (sampleRate, { key }) =>
  createBurstDecoder(sampleRate, {
    symbols: BURST,
    byteCount: REPLY_BYTES,
    variants: REPLY_SLOTS,
    open: (bytes) =>
      [key]
        .flat()
        .map((each) => openReply(bytes, each))
        .find(Boolean) ?? null
  })
