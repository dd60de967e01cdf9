import { DETECTION_KINDS, EventType, kindOfLabel } from '#protocol'
import { viewersOf } from '../access/queries.js'
import { readDetection } from '../cameras/stored.js'
import { deleteRows, insertRows } from '../database/rows.js'
import { snoozedUserIds } from '../groups/queries.js'
import { guardAt } from '../modes/queries.js'

/**
 * Everyone who may see the camera now, or this `event` of it, with what they have chosen for it: `muted`, `snoozed`,
 * the `labels` that alert them (null for every event), their `groupId`, and their channels.
 */
export async function recipientsOf(db, cameraId, event) {
  const ofCamera = (table) => (join) =>
    join
      .onRef(`${table}.userId`, '=', 'users.id')
      .on(`${table}.cameraId`, '=', cameraId)
  const snoozers = await snoozedUserIds(db, cameraId)
  const rows = await db
    .selectFrom('users')
    .leftJoin('pushMutes', ofCamera('pushMutes'))
    .leftJoin('alertChoices', ofCamera('alertChoices'))
    .leftJoin('placements', ofCamera('placements'))
    .select([
      'users.id as userId',
      'pushMutes.userId as muted',
      'labels',
      'groupId',
      'emailAlerts',
      'addressAlerts'
    ])
    .where('users.id', 'in', ['', ...(await viewersOf(db, cameraId, event))])
    .execute()
  return rows.map((row) => ({
    ...row,
    muted: Boolean(row.muted),
    snoozed: snoozers.includes(row.userId),
    labels: row.labels?.split(',') ?? null
  }))
}

export const recipientOf = async (db, cameraId, userId) =>
  (await recipientsOf(db, cameraId)).find((each) => each.userId === userId)

/** Saves a person's own choices for a camera. One that is undefined stays as it is. */
export async function saveAlertChoices(trx, key, { pushEnabled, alertLabels }) {
  const replace = async (table, values) => {
    await deleteRows(trx, table, key)
    if (values) await insertRows(trx, table, { ...key, ...values })
  }
  if (pushEnabled !== undefined) await replace('pushMutes', !pushEnabled && {})
  if (alertLabels !== undefined)
    await replace(
      'alertChoices',
      alertLabels && { labels: [...new Set(alertLabels)].join() }
    )
}

const GUARD_NAMES = { record: 'Record quietly', live: 'Live only', off: 'Off' }

/** Why no event of this camera would alert this person now, in a sentence; or null. */
export async function whyNoAlerts(db, userId, camera) {
  const { muted, snoozed, labels } =
    (await recipientOf(db, camera.id, userId)) ?? {}
  if (muted)
    return 'You get no alerts from this camera: its push notifications are off.'
  if (snoozed)
    return 'You get no alerts from this camera: it is snoozed. End the snooze with the bell on Home.'
  const guard = await guardAt(db, camera.id, Date.now())
  if (guard !== 'alert')
    return `You get no alerts from this camera: in the present mode, its group is set to ${GUARD_NAMES[guard]}.`
  const detection = readDetection(camera)
  const types =
    labels?.map((label) => DETECTION_KINDS[kindOfLabel(label)]?.type) ??
    EventType.options
  if (!types.some((type) => detection[type]))
    return `You get no alerts from this camera: it is set to detect ${labels ? 'none of what you picked' : 'nothing'}.`
  return null
}
