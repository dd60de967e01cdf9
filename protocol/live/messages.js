// The text messages of a live stream.
import { z } from 'zod'
import { Quality } from '../cameras.js'

const message = (type, fields) => z.object({ type: z.literal(type), ...fields })
const Ack = message('ack', { count: z.int().min(0) })

export const ViewerMessage = z.discriminatedUnion('type', [
  Ack,
  // `meanwhile` plays until `quality` has a keyframe. `after` is the time of the last frame that the viewer has.
  message('watch', {
    quality: Quality,
    sound: z.boolean(),
    h265: z.boolean().optional(),
    meanwhile: Quality.optional(),
    after: z.int().optional()
  }),
  message('talk', { on: z.boolean() }),
  message('offer', { sdp: z.string().max(16_000) })
])

/** From the server to a camera, on its upload socket. */
export const UploadMessage = z.discriminatedUnion('type', [
  Ack,
  message('want', {
    SD: z.boolean(),
    HD: z.boolean(),
    H265: z.boolean().default(false),
    sound: z.boolean()
  }),
  message('talk')
])

/** Gives null for text that is not such a message. */
export function readMessage(schema, text) {
  try {
    return schema.parse(JSON.parse(text))
  } catch {
    return null
  }
}
