import { z } from 'zod'
import { Id, Time, TimeZone } from './fields.js'
import { EventLabel, EventType } from './kinds.js'

/** How events are cut, in ms. */
export const EVENT_TIMING = {
  preRoll: 5_000,
  /** An event ends this long after its last detection. */
  tail: 10_000,
  /** A detection within this time of the last one resumes the event. */
  merge: 60_000,
  longest: 300_000
}

const MAX_EVENTS_PER_PAGE = 500
export const MAX_MARKERS = 5000
export const MAX_CLIP_BYTES = 2 ** 30
export const MAX_THUMBNAIL_BYTES = 200 * 2 ** 10

export const Event = z.object({
  id: Id,
  cameraId: Id,
  cameraName: z.string(),
  type: EventType,
  /** All that was seen or heard, in the order in which it came. */
  labels: z.array(EventLabel).default([]),
  /** The first detection. The clip begins about five seconds earlier. */
  startedAt: Time,
  /** 0 until the event has ended. */
  durationSec: z.int(),
  /** Changes when the picture does, so it serves as a cache key. Empty without one. */
  thumbnailKey: z.string(),
  thumbnailUrl: z.string().nullable(),
  /** Changes when a resumed event gets a longer clip. */
  clipKey: z.string().nullable(),
  /** `uploading` again while a resumed event goes on. */
  clipStatus: z.enum(['uploading', 'ready', 'failed']),
  /** The clip has `failed` because it was cut off or changed in the store. */
  clipDamaged: z.boolean().default(false)
})

export const EventMarker = Event.pick({
  id: true,
  type: true,
  labels: true,
  startedAt: true,
  durationSec: true
})

/** A camera that its owner unbound, and whose events they kept. */
export const KeptEvents = Event.pick({
  cameraId: true,
  cameraName: true
}).extend({ count: z.int() })

export const EventFilter = z
  .object({
    cameraId: Id,
    groupId: Id,
    type: EventType,
    label: EventLabel,
    day: z.iso.date('Give a day that exists, as YYYY-MM-DD.'),
    tz: TimeZone
  })
  .partial()

const PAGE_SIZE = `The limit is a whole number from 1 to ${MAX_EVENTS_PER_PAGE}.`

export const EventQuery = EventFilter.extend({
  /** Begin with the newest event that started at or before this time. */
  until: Time.optional(),
  /** From the `Link` header of the page before. */
  cursor: z
    .string()
    .regex(/^\d{1,15}\.[\w-]{1,64}$/, 'This is not a page cursor.')
    .optional(),
  limit: z.coerce
    .number(PAGE_SIZE)
    .int(PAGE_SIZE)
    .min(1, PAGE_SIZE)
    .max(MAX_EVENTS_PER_PAGE, PAGE_SIZE)
    .default(100)
})

/** `url` plays; `downloadUrl` serves the same bytes as an attachment named `fileName`. */
export const ClipUrl = z.object({
  url: z.string(),
  downloadUrl: z.string(),
  fileName: z.string(),
  expiresAt: Time,
  /** Only with `prepare`: the clip is still being converted, so ask again. */
  preparing: z.boolean().optional()
})

export const ClipQuery = z.object({
  /** Starts any conversion that the clip needs, and waits a few seconds for it. */
  prepare: z.stringbool().default(false)
})

/** An MP4 with byte ranges, or with `streamType` a fragmented one that starts at `?fromSec=`. */
const WatchVideo = z.object({
  url: z.string(),
  streamType: z.string().nullable()
})

/** What the watch page plays. One that cannot, for lack of `h265` or of streams, takes the first fallback that it can. */
export const WatchSource = WatchVideo.extend({
  h265: z.boolean(),
  fallbacks: z.array(WatchVideo),
  startSec: z.number(),
  /** Null while the event goes on. */
  clipKey: z.string().nullable(),
  /** The clip's length, where the server knows it. */
  durationSec: z.number().nullable()
})

/** `POST /events/seen` clears `unseenAlerts`, for every camera unless one of these narrows it. */
export const SeenBody = EventFilter.pick({ cameraId: true, groupId: true })

const seconds = z.coerce
  .number()
  .int()
  .min(0)
  .max(EVENT_TIMING.longest / 1000)

const position = z.int().min(0).max(3_600_000)

/** What a camera puts to `/agent/events/:id`. A repeat changes nothing. */
export const EventReport = z.object({
  cameraId: Id,
  type: EventType,
  /** Labels that the server does not know are left out. */
  labels: z.array(z.string()).max(32).optional(),
  startedAt: z.int().min(0),
  /** How long ago it started, by a clock that never jumps. */
  ageMs: z
    .int()
    .min(0)
    .max(2 ** 40)
    .optional(),
  durationSec: seconds,
  /** Where in the recording it starts, and where its main subject appears. */
  leadMs: position.optional(),
  triggerMs: position.optional(),
  /** Only a higher version replaces a thumbnail. */
  thumbnailVersion: z.int().min(0).max(100).optional(),
  /** A JPEG. */
  thumbnail: z
    .base64()
    .max(Math.ceil(MAX_THUMBNAIL_BYTES / 3) * 4)
    .optional(),
  /** The camera cannot deliver the clip. */
  clipLost: z.boolean().default(false)
})

export const EventReceipt = z.object({
  /** The store did not take the thumbnail, so the camera should repeat its report. */
  thumbnailWanted: z.boolean(),
  /** How much of the recording the server holds. The next piece starts there. */
  videoBytes: z.int(),
  /** The version of a clip that was uploaded whole, or 0. */
  clipVersion: z.int()
})

/** The query of `PUT /agent/events/:id/video`. `durationSec` says that the event ends with this piece. */
export const PieceUpload = z.object({
  offset: z.coerce.number().int().min(0),
  durationSec: seconds.optional()
})

/** The query of `PUT /agent/events/:id/clip`. Only a higher version replaces a clip. */
export const ClipUpload = z.object({
  version: z.coerce.number().int().min(1).max(1000),
  durationSec: seconds
})
