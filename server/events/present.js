import { isoTime } from '../ids.js'
import { labelsOf } from './queries.js'

/**
 * An event as one session sees it. `camera` is a row of the access rule, `cameraName` its
 * opened name, and `origin` where that session reaches the server.
 */
export const presentEvent = (grants, event, { cameraName, ...viewer }) => ({
  id: event.id,
  cameraId: event.cameraId,
  cameraName,
  type: event.type,
  labels: labelsOf(event),
  startedAt: isoTime(event.startedAt),
  durationSec: event.durationSec,
  thumbnailKey: event.thumbnailKey ?? '',
  thumbnailUrl: thumbnailUrl(grants, event, viewer),
  clipKey: event.clipKey,
  clipStatus: event.clipDamaged ? 'failed' : event.clipStatus,
  clipDamaged: Boolean(event.clipDamaged)
})

export const thumbnailUrl = (
  grants,
  { thumbnailKey },
  { origin, session, camera }
) =>
  thumbnailKey &&
  `${origin}/thumbnails/${grants.issue('thumbnail', { session, camera, data: thumbnailKey, steady: true })}`
