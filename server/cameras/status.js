import { DETECTION_OFF, isScheduled, records } from '#protocol'
import { isoTime } from '../ids.js'
import { readDetection } from './stored.js'

const SCHEDULE_CHECK_MS = 15_000

function notDetecting(row, { microphone }) {
  const detection = readDetection(row)
  const isOn = (type) => detection[type] && (type !== 'sound' || microphone)
  if (!Object.keys(DETECTION_OFF).some(isOn)) return 'no-kinds'
  return isScheduled(detection.schedule, Date.now(), row.timeZone)
    ? null
    : 'schedule'
}

function isGuardPending(wanted, report, online) {
  // An agent before 0.2.0 stops detecting as soon as it is told, but cannot turn off.
  if (online && !report.guard) return wanted === 'off'
  const followed = report.guard ?? 'alert'
  // Alert and Record differ only on the server.
  return records(wanted) ? !records(followed) : wanted !== followed
}

/** The fields of a Camera that say what it is doing, from its row and its latest report. */
export const statusOf = (row, report, online) => ({
  guard: row.guard,
  guardPending: isGuardPending(row.guard, report, online),
  notDetecting: notDetecting(row, report.capabilities),
  videoLostAt:
    online && !report.video && row.videoLostAt ? isoTime(row.videoLostAt) : null
})

/** Tells phones when a camera's detection schedule begins or ends, since its card shows that. */
export function watchDetectionSchedules({ db, phones, chores }) {
  let checkedAt = Date.now()
  chores.add(
    { what: 'follow the detection schedules', everyMs: SCHEDULE_CHECK_MS },
    async () => {
      const [before, now] = [checkedAt, (checkedAt = Date.now())]
      const rows = await db
        .selectFrom('cameras')
        .select(['id', 'timeZone', 'detection'])
        .where('detection', 'like', '%"custom"%')
        .execute()
      for (const row of rows) {
        const isOn = (time) =>
          isScheduled(readDetection(row).schedule, time, row.timeZone)
        if (isOn(before) !== isOn(now)) await phones.cameraChanged(row.id)
      }
    }
  )
}
