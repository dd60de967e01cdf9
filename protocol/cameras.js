import { z } from 'zod'
import { Id, Time, TimeZone, visibleName } from './fields.js'
import { EventLabel, EventType } from './kinds.js'
import { Guard } from './modes.js'
import { tolerant } from './tolerant.js'

export const MAX_CAMERAS = 500
export const PRACTICE_MODEL = 'Practice camera'

export const CameraName = visibleName(30)
export const Serial = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9-]{4,32}$/, 'This is not a camera serial.')

export const Capabilities = z.object({
  microphone: z.boolean().default(false),
  speaker: z.boolean().default(false),
  wifi: z.boolean().default(false),
  light: z.boolean().default(false),
  /** The server runs it, so it has no updates or factory settings of its own. */
  onServer: z.boolean().default(false)
})

export const Camera = z.object({
  id: Id,
  serial: z.string(),
  ownerId: Id,
  ownerName: z.string(),
  shared: z.boolean(),
  role: z.enum(['owner', 'family', 'guest']).default('family'),
  /** The owner does not want it offered to those who have its group. */
  keepPrivate: z.boolean().default(false),
  name: z.string(),
  groupId: Id.nullable(),
  timeZone: z.string(),
  model: z.string(),
  firmwareVersion: z.string(),
  capabilities: Capabilities,
  online: z.boolean(),
  /** Shut out for good, as after a theft. */
  revoked: z.boolean().default(false),
  /** False while the camera is connected but its video source has stopped. */
  video: z.boolean(),
  /** When it stopped. Null while there is video, and while the camera is offline or off. */
  videoLostAt: Time.nullable(),
  /** Worked out from the owner's mode and the owner's group for this camera. */
  guard: Guard.default('alert'),
  /** True until the camera has confirmed that it follows `guard`. */
  guardPending: z.boolean().default(false),
  /** Why its own detection settings find nothing now, or null. */
  notDetecting: z.enum(['no-kinds', 'schedule']).nullable(),
  rotation: z.int().default(0),
  /** Its speaker's volume is zero, so Talk is not heard. */
  speakerSilent: z.boolean().default(false),
  lastSeen: Time,
  status: z.enum(['pairing', 'online', 'offline', 'updating', 'unbound']),
  latestEvent: z
    .object({
      id: Id,
      type: EventType,
      labels: z.array(EventLabel).default([]),
      startedAt: Time,
      thumbnailUrl: z.string().nullable()
    })
    .nullable(),
  unseenAlerts: z.int()
})

export const CameraPatch = z
  .strictObject({
    name: CameraName,
    groupId: Id.nullable(),
    timeZone: TimeZone,
    keepPrivate: z.boolean()
  })
  .partial()

/** `token` is a pairing's token, or the setup code of a camera that is already connected. */
export const BindBody = z.object({
  serial: Serial,
  token: z
    .string('Enter the setup code.')
    .trim()
    .min(1, 'Enter the setup code.')
    .max(64),
  timeZone: TimeZone.optional()
})

export const NearbyCamera = z.object({ serial: z.string(), model: z.string() })

/** Unbinding and `POST /cameras/:id/factory-reset` both take it as their query. */
export const KeepEventsQuery = z.object({
  keepEvents: z.stringbool(
    'Say whether to keep the events: keepEvents=true or keepEvents=false.'
  )
})

/** With `auto`, a picture has the proportions that its stream declares. */
export const SHAPES = ['auto', '16:9', '4:3', '9:16']

const VOLUME_RANGE = 'Volume is a whole number from 0 to 100.'
const settings = {
  rotation: z.literal([0, 180], 'Rotation is 0 or 180.'),
  nightVision: z.enum(
    ['auto', 'on', 'off'],
    'Night vision is auto, on or off.'
  ),
  volume: z.int(VOLUME_RANGE).min(0, VOLUME_RANGE).max(100, VOLUME_RANGE),
  indicatorLight: z.boolean(),
  shape: z.enum(SHAPES, 'The shape is auto, 16:9, 4:3 or 9:16.').optional()
}
export const CameraSettings = z.object({ cameraId: Id, ...settings })
export const CameraSettingsPatch = z
  .strictObject({ cameraId: Id, ...settings })
  .partial()
export const DEFAULT_SETTINGS = {
  rotation: 0,
  nightVision: 'auto',
  volume: 80,
  indicatorLight: true
}
/** Reads settings that another release stored or sent. It never fails. */
export const StoredSettings = tolerant(z.object(settings), DEFAULT_SETTINGS)

export const Quality = z.enum(['SD', 'HD'], 'Quality is SD or HD.')
export const MediaUrl = z.object({ url: z.string() })
