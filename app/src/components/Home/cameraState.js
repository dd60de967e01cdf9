import { isNewer, mainKind } from 'protocol'
import { formatMoment } from 'src/dates'

// Agents up to this version cannot turn off.
const LAST_WITHOUT_OFF = '0.1.0'

/** The one thing that matters most about a camera. Only `alert` is fully on guard. */
export function stateOf({ online, video, guard, guardPending, notDetecting }) {
  if (!online) return 'offline'
  if (guard === 'off') return 'off'
  // A camera that is turning on has no video yet.
  if (!video && !guardPending) return 'noVideo'
  if (guard === 'live' || notDetecting) return 'notRecording'
  return guard === 'record' ? 'quiet' : 'alert'
}

export const isFault = (state) => state === 'offline' || state === 'noVideo'

/** What a camera that has not taken its guard yet says, or false. */
export function describePending(camera, t) {
  const { online, guard, guardPending, firmwareVersion } = camera
  if (!guardPending) return false
  const outdated =
    guard === 'off' && !isNewer(firmwareVersion, LAST_WITHOUT_OFF)
  const key = outdated ? 'outdated' : online ? 'online' : 'offline'
  return t(`home.pending.${key}`, { guard: t(`modes.guard.${guard}`) })
}

/** The time that `describeState` tells as `ago`. */
export const timeOf = (camera) =>
  camera.online ? camera.latestEvent?.startedAt : camera.lastSeen

/** The line under a camera's name: what keeps it from recording, or else what it last saw. */
export function describeState(camera, ago, t) {
  const { status, guard, notDetecting, videoLostAt, latestEvent } = camera
  const state = stateOf(camera)
  const text = (key, values) => t(`home.status.${key}`, { ago, ...values })
  if (camera.revoked) return text('revoked')
  if (state === 'offline') return text('offline')
  if (status === 'updating') return text('updating')
  if (camera.guardPending) return describePending(camera, t)
  if (state === 'off') return text('off')
  if (state === 'noVideo')
    return videoLostAt
      ? text('noVideoSince', { time: formatMoment(videoLostAt) })
      : text('noVideo')
  if (state === 'notRecording')
    return text(`notRecording.${guard === 'live' ? guard : notDetecting}`)
  if (!latestEvent) return text('noEvents')
  return text('event', { noun: t(`kinds.${mainKind(latestEvent)}.noun`) })
}
