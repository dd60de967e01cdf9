import { EVENT_TIMING } from '#protocol'
import { viewersOf } from '../access/queries.js'
import { snoozedUserIds } from '../groups/queries.js'
import { newId } from '../ids.js'
import { deliver } from './delivery.js'
import { currentVisit } from './unseen.js'

/** Mail waits this long, so that it can say "person" when motion turns out to be one. */
const MAIL_DELAY_MS = 3000
const HOUR_MS = 3_600_000
const NOTICES_KEPT_MS = 7 * 24 * HOUR_MS

/** Those who may see the camera now and have not switched its pushes off. */
export async function listenersOf(db, cameraId) {
  const mutes = await db
    .selectFrom('pushMutes')
    .select('userId')
    .where('cameraId', '=', cameraId)
    .execute()
  const off = new Set(mutes.map(({ userId }) => userId))
  return (await viewersOf(db, cameraId)).filter((userId) => !off.has(userId))
}

/**
 * Raises alerts. Each is a row before it is sent, written in the commit of its event, so a
 * phone that was away or a server that died in between loses none. Its `at` is wall time, for
 * showing; `alertedAt` and `mailAt` are the clock's steady time.
 */
export function createAlerts({
  config,
  db,
  clock,
  vault,
  grants,
  phones,
  chores
}) {
  const mailTime = (now) => (config.smtp ? now + MAIL_DELAY_MS : null)
  const sendTo = (sockets, message) =>
    deliver({ config, db, vault, grants }, sockets, message)
  const send = (messages) =>
    Promise.all(
      messages.map((message) =>
        sendTo(phones.socketsOf(message.alert.userId), message)
      )
    )

  async function insert(trx, { snoozed, ...values }) {
    const now = clock.stamp()
    const alert = {
      id: newId(),
      at: Date.now(),
      alertedAt: now,
      snoozed: Number(snoozed),
      mailAt: snoozed ? null : mailTime(now),
      ...values
    }
    await trx.insertInto('alerts').values(alert).execute()
    return alert
  }

  const recent = (trx, cameraId, kind, since) =>
    trx
      .selectFrom('alerts')
      .select('id')
      .where('cameraId', '=', cameraId)
      .where('kind', '=', kind)
      .where('alertedAt', '>=', clock.toSteady(since))
      .limit(1)
      .executeTakeFirst()

  /** A person has joined an event of which this user already knows. */
  async function renew(trx, first, snoozed) {
    const alertedAt = clock.stamp()
    const silent =
      !first.snoozed && Math.abs(Date.now() - first.at) <= EVENT_TIMING.merge
    const again = !silent && {
      visit: currentVisit(trx, first.userId, first.cameraId),
      snoozed: Number(snoozed),
      mailAt: snoozed ? null : mailTime(alertedAt)
    }
    await trx
      .updateTable('alerts')
      .set({ alertedAt, ...again })
      .where('id', '=', first.id)
      .execute()
    return { alert: { ...first, alertedAt }, silent }
  }

  /** Call in the transaction that saves the event. After it, pass the result to `send`. */
  async function raise(trx, { before, event }) {
    const { cameraId } = event
    const snoozers = new Set(await snoozedUserIds(trx, cameraId))
    const messages = []
    const minuteAgo = Date.now() - EVENT_TIMING.merge
    // The backlog of a camera that was cut off sounds once, not once for each event.
    const missed = !before && event.startedAt < minuteAgo
    const silent =
      missed && Boolean(await recent(trx, cameraId, 'event', minuteAgo))
    const firsts = await trx
      .selectFrom('alerts')
      .selectAll()
      .where('eventId', '=', event.id)
      .execute()
    for (const userId of await listenersOf(trx, cameraId)) {
      const snoozed = snoozers.has(userId)
      const first = firsts.find((alert) => alert.userId === userId)
      const message = first
        ? await renew(trx, first, snoozed)
        : {
            alert: await insert(trx, {
              userId,
              cameraId,
              eventId: event.id,
              kind: 'event',
              visit: currentVisit(trx, userId, cameraId),
              snoozed
            }),
            silent,
            missed
          }
      if (!snoozed) messages.push({ ...message, event })
    }
    return messages
  }

  /** Tells these users, unless a notice of this kind about the camera went out at or after `unlessSince`. */
  async function notify(userIds, { cameraId, kind, unlessSince }) {
    const alerts = await db.transaction().execute(async (trx) => {
      const rows = []
      if (
        unlessSince !== undefined &&
        (await recent(trx, cameraId, kind, unlessSince))
      )
        return rows
      // The camera or an account may have been deleted since the caller looked.
      const viewers = await viewersOf(trx, cameraId)
      for (const userId of userIds.filter((id) => viewers.includes(id)))
        rows.push(
          await insert(trx, {
            userId,
            cameraId,
            kind,
            snoozed: false,
            visit: null
          })
        )
      return rows
    })
    await send(alerts.map((alert) => ({ alert })))
  }

  /** The owner hears of it whatever they have silenced, once an hour at most. */
  async function clipFailed(cameraId) {
    const owners = await db
      .selectFrom('cameras')
      .select('ownerId')
      .where('id', '=', cameraId)
      .execute()
    await notify(
      owners.map(({ ownerId }) => ownerId),
      { cameraId, kind: 'clip-failed', unlessSince: Date.now() - HOUR_MS }
    )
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

  return { raise, send, sendTo, notify, clipFailed }
}
