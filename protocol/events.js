import { z } from 'zod'
import { Id, Time, TimeZone } from './fields.js'

export const EventType = z.enum(
  ['motion', 'human', 'sound'],
  'The type is motion, human or sound.'
)

export const Event = z.object({
  id: Id,
  cameraId: Id,
  cameraName: z.string(),
  type: EventType,
  startedAt: Time,
  durationSec: z.int(),
  thumbnailKey: z.string(),
  thumbnailUrl: z.string().nullable(),
  clipKey: z.string().nullable(),
  clipStatus: z.enum(['uploading', 'ready', 'failed'])
})

export const EventQuery = z
  .object({
    cameraId: Id,
    groupId: Id,
    type: EventType,
    day: z.iso.date(),
    tz: TimeZone
  })
  .partial()

export const Alert = Event.extend({ silent: z.boolean(), missed: z.boolean() })

export const Notice = z.object({
  id: Id,
  kind: z.enum(['offline', 'clip-failed', 'test']),
  cameraId: Id,
  cameraName: z.string(),
  at: Time
})
