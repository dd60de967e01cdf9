import { EVENT_TIMING } from '#protocol'
import { viewersOf } from '../access/queries.js'
import { newId } from '../ids.js'
import { deliver } from './delivery.js'
import { currentVisit } from './unseen.js'

/** Mail waits this long, so that it can say "person" when motion turns out to be one. */
const MAIL_DELAY_MS = 3000

let lastTime = 0
/** Never the same twice, so that a phone can say exactly how far it has heard. */
export const alertTime = () => (lastTime = Math.max(Date.now(), lastTime + 1))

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
 * phone that was away or a server that died in between loses none.
 */
export function createRaising(services) {
  const { db, phones, config } = services
  const mailTime = (now) => (config.smtp ? now + MAIL_DELAY_MS : null)
  const send = (message) =>
    deliver(services, phones.socketsOf(message.alert.userId), message)

  async function insert(trx, { snoozed, ...values }) {
    const now = alertTime()
    const alert = {
      id: newId(),
      at: now,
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
      .where('alertedAt', '>=', since)
      .limit(1)
      .executeTakeFirst()

  /** A person has joined an event of which this user already knows. */
  async function renew(trx, first, snoozed) {
    const alertedAt = alertTime()
    const silent = !first.snoozed && alertedAt - first.at <= EVENT_TIMING.merge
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

  return {
    /** Call `raise` inside the transaction that saves an event of this camera, and `deliver` after it. */
    async prepare(cameraId) {
      const snoozers = new Set(await services.groups.snoozedUserIds(cameraId))
      const messages = []
      return {
        async raise(trx, { before, event }) {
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
        },
        deliver: () => Promise.all(messages.map(send))
      }
    },

    /** Tells these users, unless a notice of this kind about the camera went out at or after `unlessSince`. */
    async notify(userIds, { cameraId, kind, unlessSince }) {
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
      await Promise.all(alerts.map((alert) => send({ alert })))
    }
  }
}
