// What a forwarded alert says. An item is one visit or one notice.
import { buffer } from 'node:stream/consumers'
import { setTimeout as delay } from 'node:timers/promises'
import { DateTime } from 'luxon'
import { DETECTION_KINDS, rankOf } from '#protocol'
import { findCamera } from '../access/queries.js'
import { findRow } from '../database/rows.js'
import { thumbnailUrl } from '../events/present.js'
import { labelsOf } from '../events/queries.js'
import { isoTime } from '../ids.js'
import { eventsOfVisit, foremost, kindOf } from './visits.js'

const MAX_LINES = 50
const MAX_PICTURES = 4
const PICTURE_WAIT_MS = 2000

const NOTICES = {
  offline: (name) => `${name} is offline`,
  'clip-failed': (name) => `A clip from ${name} could not be saved`,
  test: (name) => `Test alert from ${name}`
}

/** People and notices, for which the day's mails always have room. */
export const isUrgent = ({ kind }) => kind === 'human' || kind in NOTICES

/** The most important first, and among equals the latest. */
const byImportance = (items) =>
  [...items]
    .reverse()
    .sort(
      (a, b) => isUrgent(b) - isUrgent(a) || rankOf(b.kind) - rankOf(a.kind)
    )

function headline({ kind, cameraNames }) {
  const place = cameraNames.join(', then ')
  return NOTICES[kind]?.(place) ?? `${DETECTION_KINDS[kind].noun} at ${place}`
}

function timeOf({ kind, at, camera }) {
  const time = DateTime.fromMillis(at, {
    zone: camera.timeZone,
    locale: 'en'
  }).toFormat('ccc d LLL, HH:mm:ss ZZZZ')
  return kind === 'offline' ? `Since ${time}` : time
}

const linkTo = ({ event, camera }, url) =>
  `${url}/app/${event ? `events?eventId=${event.id}` : `cameras/${camera.id}`}`

const titleFor = (items) =>
  headline(byImportance(items)[0]) +
  (items.length > 1 ? `, and ${items.length - 1} more` : '')

/** Plain text, so that no name can become markup. */
export function mailText(items, url) {
  const listed = new Set(byImportance(items).slice(0, MAX_LINES))
  const left = items.length - listed.size
  return {
    subject: titleFor(items),
    text: [
      ...items
        .filter((item) => listed.has(item))
        .map(
          (item) => `${headline(item)}\n${timeOf(item)}\n${linkTo(item, url)}`
        ),
      ...(left ? [`${left} more alerts are in the app.`] : []),
      'To stop these mails, switch off alerts by e-mail under Account in the app.'
    ].join('\n\n')
  }
}

export function createLetters({ db, vault, grants, storage, addresses, log }) {
  /** A JPEG, or undefined: the alert does not wait for a store that is down. */
  function pictureOf({ event }) {
    const read = async () => {
      const object = await findRow(db, 'objects', { name: event.thumbnailKey })
      return buffer(await storage.read(object))
    }
    if (!event?.thumbnailKey) return undefined
    return Promise.race([
      read().catch(
        (error) =>
          void log.warn(`An alert goes without its picture: ${error.message}`)
      ),
      delay(PICTURE_WAIT_MS, undefined, { ref: false })
    ])
  }

  /** Like every picture's URL, it is tied to one of the person's sessions. */
  async function pictureUrlOf(userId, { event, camera }) {
    const session =
      event?.thumbnailKey &&
      (await db
        .selectFrom('sessions')
        .select('id')
        .where('userId', '=', userId)
        .orderBy('lastSeen', 'desc')
        .executeTakeFirst())
    return session
      ? thumbnailUrl(grants, event, { origin: addresses.url, session, camera })
      : undefined
  }

  async function visitItem(userId, id) {
    const events = await eventsOfVisit(db, userId, id)
    if (!events.length) return null
    const event = foremost(events)
    return {
      id,
      kind: kindOf(event),
      at: event.startedAt,
      event,
      camera: event.camera,
      cameraNames: events.map(({ camera }) => vault.open(camera.name))
    }
  }

  async function noticeItem(userId, { id, kind, at, cameraId }) {
    const camera = await findCamera(db, userId, cameraId)
    return (
      at >= camera?.since && {
        id,
        kind,
        at,
        camera,
        cameraNames: [vault.open(camera.name)]
      }
    )
  }

  return {
    /** The items for these rows of `alerts`, without those of cameras that the user has lost. */
    async itemsFor(userId, alerts) {
      const items = new Map()
      for (const alert of alerts) {
        const id = alert.visitId ?? alert.id
        if (!items.has(id))
          items.set(
            id,
            await (alert.visitId
              ? visitItem(userId, id)
              : noticeItem(userId, alert))
          )
      }
      return [...items.values()].filter(Boolean)
    },

    /** A picture in a mailbox outlives its event, so it goes only to those who asked for it. */
    async mail(user, items) {
      const pictured = user.mailPictures
        ? byImportance(items)
            .filter(({ event }) => event)
            .slice(0, MAX_PICTURES)
        : []
      const pictures = (await Promise.all(pictured.map(pictureOf))).filter(
        Boolean
      )
      return {
        ...mailText(items, addresses.url),
        attachments: pictures.map((content, index) => ({
          filename: `picture-${index + 1}.jpg`,
          contentDisposition: 'inline',
          content
        }))
      }
    },

    /** The message for an alert address. */
    async post(user, items) {
      const listed = byImportance(items).slice(0, MAX_LINES)
      const [first] = listed
      return {
        id: first.id,
        title: titleFor(items),
        text: timeOf(first),
        link: linkTo(first, addresses.url),
        urgent: isUrgent(first),
        picture: await pictureOf(first),
        pictureUrl: await pictureUrlOf(user.id, first),
        alerts: listed.map(({ kind, at, event, camera }) => ({
          kind,
          labels: event ? labelsOf(event) : [],
          at: isoTime(at),
          eventId: event?.id ?? null,
          cameraId: camera.id,
          cameraName: vault.open(camera.name)
        }))
      }
    }
  }
}
