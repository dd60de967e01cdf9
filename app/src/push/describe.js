import { kindOfLabel, mainKind } from 'protocol'
import { dayOf, formatDay, formatTime } from 'src/dates'
import i18n from 'src/i18n'

const t = (key, values) => i18n.t(`alerts.${key}`, values)

function when(time) {
  const day = dayOf(time)
  return day === dayOf(Date.now())
    ? formatTime(time)
    : `${formatDay(day)}, ${formatTime(time)}`
}

const NOTICES = {
  offline: { tone: 'warning', name: 'Live' },
  'clip-failed': { tone: 'warning', name: 'Events' },
  test: { tone: 'success', name: 'Live' },
  unknown: { tone: 'info', name: 'Live' }
}

function describeAlert(alert) {
  const { id, cameras, event } = alert.visit ?? {
    id: alert.id,
    cameras: [{ id: alert.cameraId, name: alert.cameraName }],
    event: alert
  }
  const kind = mainKind(event)
  // One of these may be what the person has asked to hear of.
  const otherKinds = event.labels
    .map(kindOfLabel)
    .filter((other) => other && other !== kind)
    .map((other) => i18n.t(`kinds.${other}.name`))
  return {
    // The first event's id, so that each update replaces the same notification.
    id,
    title: i18n.t(`kinds.${kind}.alert`, {
      camera: cameras.map(({ name }) => name).join(i18n.t('events.then'))
    }),
    body: [when(event.startedAt), ...otherKinds].join(' · '),
    thumbnailUrl: event.thumbnailUrl,
    silent: alert.silent,
    screen: { name: 'Events', params: { eventId: event.id } },
    cameraIds: cameras.map((camera) => camera.id),
    alertIds: alert.alertId ? [alert.alertId] : []
  }
}

function describeNotice({ id, kind, cameraId, cameraName, at }) {
  const { tone, name } = NOTICES[kind]
  return {
    id,
    tone,
    title: t(`notice.${kind}.title`, { camera: cameraName }),
    body: t(`notice.${kind}.body`, { time: when(at) }),
    bodyInAppOnly: kind === 'test' ? t('notice.test.inAppOnly') : undefined,
    screen: { name, params: { cameraId } },
    cameraIds: [cameraId],
    alertIds: [id]
  }
}

/** What to show for a PushChannel message, and the screen that a tap opens. */
export function describeMessage({ alert, picture, notice, missed, ids = [] }) {
  if (alert) return describeAlert(alert)
  if (picture)
    return {
      ...describeAlert(picture),
      silent: true,
      onlyIfShown: true,
      alertIds: []
    }
  if (notice) return describeNotice(notice)
  return {
    id: 'missed',
    title: t('missed', { count: missed }),
    body: t('missedBody'),
    screen: { name: 'Events' },
    alertIds: ids
  }
}
