import { EVENT_TIMING } from '#protocol'
import { findRows, insertRows } from '../database/rows.js'
import { labelsOf } from '../events/queries.js'
import { newId } from '../ids.js'
import { recipientsOf } from './recipients.js'
import { currentSeenCount } from './unseen.js'
import { eventsOfVisit, findVisit, kindOf } from './visits.js'

const isPerson = (event) => event.type === 'human'

const isChosen = ({ labels }, event) =>
  !labels || labelsOf(event).some((label) => labels.includes(label))

/**
 * Decides who is alerted of an event, and whether it sounds. Each alert is a row before it is
 * sent, written in the commit of its event, so a phone that was away or a server that died in
 * between loses none.
 */
export function createRaising({ clock, forwarding }) {
  /** What the person has been told of the visit's other events. */
  async function toldOfVisit(trx, userId, visitId, event) {
    const others = (await eventsOfVisit(trx, userId, visitId)).filter(
      ({ id }) => id !== event.id
    )
    const justNow = others.some(
      ({ alertedAt }) => clock.now() - alertedAt <= EVENT_TIMING.merge
    )
    return { justNow, ofPerson: justNow && others.some(isPerson) }
  }

  async function firstAlert(trx, recipient, event, backlog) {
    const { userId, snoozed } = recipient
    const visitId = await findVisit(trx, recipient, event, clock.now())
    const told =
      visitId !== event.id && (await toldOfVisit(trx, userId, visitId, event))
    const isUpdate = Boolean(isPerson(event) ? told.ofPerson : told.justNow)
    const alertedAt = clock.stamp()
    const alert = {
      id: newId(),
      userId,
      cameraId: event.cameraId,
      eventId: event.id,
      visitId,
      kind: 'event',
      at: Date.now(),
      alertedAt,
      snoozed: Number(snoozed),
      ...(!snoozed && !isUpdate && forwarding.dueTimes(recipient))
    }
    await insertRows(trx, 'alerts', {
      ...alert,
      seenCount: currentSeenCount(trx, userId, event.cameraId)
    })
    return { alert, silent: isUpdate || backlog.silent, missed: backlog.missed }
  }

  /** The event has turned out to be something more, such as a person. */
  async function updateAlert(trx, recipient, event, alert) {
    const { userId, snoozed } = recipient
    const told = await toldOfVisit(trx, userId, alert.visitId, event)
    const isNews = Boolean(alert.snoozed) || (isPerson(event) && !told.ofPerson)
    const justSounded =
      !alert.snoozed &&
      alert.visitId === event.id &&
      Date.now() - alert.at <= EVENT_TIMING.merge
    const silent = !isNews || justSounded
    const alertedAt = clock.stamp()
    await trx
      .updateTable('alerts')
      .set({
        alertedAt,
        ...(!silent && {
          seenCount: currentSeenCount(trx, userId, event.cameraId),
          snoozed: Number(snoozed)
        }),
        // A mail cannot be updated, so a person is forwarded even when the update is silent.
        ...(isNews && !snoozed && forwarding.dueTimes(recipient, alert))
      })
      .where('id', '=', alert.id)
      .execute()
    return { alert: { ...alert, alertedAt }, silent }
  }

  /** The backlog of a camera that was cut off sounds once, not once for each event. */
  async function judgeBacklog(trx, before, { cameraId, startedAt }) {
    const missed = !before && startedAt < Date.now() - EVENT_TIMING.merge
    const since = clock.now() - EVENT_TIMING.merge
    return {
      missed,
      silent: missed && (await alertedSince(trx, cameraId, 'event', since))
    }
  }

  /**
   * Call in the transaction that changes the event's type, labels or picture. After the
   * commit, pass the result to `alerts.send`.
   */
  return async function raise(trx, { before, event }) {
    const differs = (field) => event[field] !== before?.[field]
    const backlog = await judgeBacklog(trx, before, event)
    const alerts = await findRows(trx, 'alerts', { eventId: event.id })

    function messageFor(recipient) {
      const alert = alerts.find(({ userId }) => userId === recipient.userId)
      if (!alert)
        return (
          ['type', 'labels'].some(differs) &&
          isChosen(recipient, event) &&
          firstAlert(trx, recipient, event, backlog)
        )
      if (kindOf(event) !== kindOf(before))
        return updateAlert(trx, recipient, event, alert)
      return (
        differs('thumbnailKey') && { alert, silent: true, pictureOnly: true }
      )
    }

    const messages = []
    for (const recipient of await recipientsOf(trx, event.cameraId, event)) {
      const message = !recipient.muted && (await messageFor(recipient))
      if (message && !recipient.snoozed) messages.push({ ...message, event })
    }
    return messages
  }
}

/** Whether anyone had an alert or notice of this kind about the camera at or after `since`. */
export const alertedSince = async (db, cameraId, kind, since) =>
  Boolean(
    await db
      .selectFrom('alerts')
      .select('id')
      .where('cameraId', '=', cameraId)
      .where('kind', '=', kind)
      .where('alertedAt', '>=', since)
      .limit(1)
      .executeTakeFirst()
  )
