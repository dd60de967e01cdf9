import { mainKind } from 'protocol'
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

/** What to show for a PushChannel message, and the screen that a tap opens. */
export function describeMessage({ alert, notice, missed }) {
  if (alert) {
    return {
      // The event's own id, so that "person" replaces "motion".
      id: alert.id,
      title: i18n.t(`kinds.${mainKind(alert)}.alert`, {
        camera: alert.cameraName
      }),
      body: when(alert.startedAt),
      thumbnailUrl: alert.thumbnailUrl,
      silent: alert.silent,
      screen: { name: 'Events', params: { eventId: alert.id } }
    }
  }
  if (notice) {
    const { tone, name } = NOTICES[notice.kind]
    return {
      id: notice.id,
      tone,
      title: t(`notice.${notice.kind}.title`, { camera: notice.cameraName }),
      body: t(`notice.${notice.kind}.body`, { time: when(notice.at) }),
      screen: { name, params: { cameraId: notice.cameraId } }
    }
  }
  return {
    id: 'missed',
    title: t('missed', { count: missed }),
    body: t('missedBody'),
    screen: { name: 'Events' }
  }
}
