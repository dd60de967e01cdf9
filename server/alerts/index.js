import { findRow, insertRows } from '../database/rows.js'
import { newId } from '../ids.js'
import { createDelivery } from './delivery.js'
import { alertedSince, createRaising } from './raising.js'
import { recipientsOf } from './recipients.js'

const HOUR_MS = 3_600_000
const NOTICES_KEPT_MS = 7 * 24 * HOUR_MS

/** Alerts of events, and notices of everything else. */
export function createAlerts({
  config,
  db,
  clock,
  vault,
  grants,
  phones,
  forwarding,
  chores
}) {
  const sendTo = createDelivery({ config, db, vault, grants })
  const sendOne = (message) =>
    sendTo(phones.socketsOf(message.alert.userId), message)
  const send = (messages) => Promise.all(messages.map(sendOne))

  /**
   * Tells those of the camera's viewers for whom `isFor(recipient)` holds, unless a notice of
   * this kind about the camera went out at or after `unlessSince`.
   */
  async function notify(
    isFor,
    { cameraId, kind, at = Date.now(), unlessSince }
  ) {
    const alerts = await db.transaction().execute(async (trx) => {
      if (
        unlessSince !== undefined &&
        (await alertedSince(trx, cameraId, kind, unlessSince))
      )
        return []
      const rows = (await recipientsOf(trx, cameraId))
        .filter(isFor)
        .map((recipient) => ({
          id: newId(),
          userId: recipient.userId,
          cameraId,
          kind,
          at,
          alertedAt: clock.stamp(),
          seenCount: null,
          ...forwarding.dueTimes(recipient)
        }))
      await insertRows(trx, 'alerts', rows)
      return rows
    })
    await send(alerts.map((alert) => ({ alert })))
  }

  /** The owner hears of it whatever they have silenced, once an hour at most. */
  async function clipFailed(cameraId) {
    const camera = await findRow(db, 'cameras', { id: cameraId })
    await notify(({ userId }) => userId === camera?.ownerId, {
      cameraId,
      kind: 'clip-failed',
      unlessSince: clock.now() - HOUR_MS
    })
  }

  chores.add({ what: 'forget old notices', everyMs: HOUR_MS }, () =>
    // Offline notices stay, to show that an outage has been reported.
    db
      .deleteFrom('alerts')
      .where('eventId', 'is', null)
      .where('kind', '!=', 'offline')
      .where('alertedAt', '<', clock.now() - NOTICES_KEPT_MS)
      .execute()
  )

  return {
    raise: createRaising({ clock, forwarding }),
    send,
    sendTo,
    notify,
    clipFailed
  }
}
