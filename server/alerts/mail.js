import { isEmail } from '#protocol'
import { visibleCameras } from '../access/queries.js'
import { userById } from '../accounts/users.js'
import { letterFor } from './letters.js'

const RETRY_MS = 60_000
const GIVE_UP_MS = 86_400_000

/** Mails the alerts that are due to those who asked for it, and tries again for a day when that fails. */
export function mailAlerts({
  db,
  clock,
  vault,
  messages,
  addresses,
  chores,
  log
}) {
  async function mailTo(userId, now) {
    const due = (query) =>
      query.where('userId', '=', userId).where('mailAt', '<=', now)
    const user = await userById(db, userId)
    const contact = user?.emailAlerts ? vault.open(user.contact) : ''
    const rows = await due(db.selectFrom('alerts'))
      .innerJoin('cameras', 'cameras.id', 'alerts.cameraId')
      .leftJoin('events', 'events.id', 'alerts.eventId')
      .select([
        'alerts.cameraId',
        'eventId',
        'kind',
        'at',
        'type',
        'startedAt',
        'name',
        'timeZone'
      ])
      .where(
        'alerts.cameraId',
        'in',
        visibleCameras(db, userId).clearSelect().select('cameras.id')
      )
      .where('alertedAt', '>', now - GIVE_UP_MS)
      .orderBy('alertedAt')
      .execute()
    let mailAt = null
    if (rows.length && isEmail(contact)) {
      const items = rows.map((row) => ({
        ...row,
        cameraName: vault.open(row.name)
      }))
      await messages
        .send(contact, letterFor(items, addresses.url))
        .catch((error) => {
          log.warn(`An alert mail waits: ${error.message}`)
          mailAt = clock.now() + RETRY_MS
        })
    }
    await due(db.updateTable('alerts')).set({ mailAt }).execute()
  }

  chores.add({ what: 'mail alerts', everyMs: 1000 }, async (signal) => {
    const now = clock.now()
    const waiting = await db
      .selectFrom('alerts')
      .select('userId')
      .distinct()
      .where('mailAt', '<=', now)
      .execute()
    for (const { userId } of waiting)
      if (!signal.aborted) await mailTo(userId, now)
  })
}
