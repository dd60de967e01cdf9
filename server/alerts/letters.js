import { DateTime } from 'luxon'
import { DETECTION_KINDS, mainKind, outranks } from '#protocol'

const MAX_LINES = 50

const NOTICES = {
  offline: (name) => `${name} is offline`,
  'clip-failed': (name) => `A clip from ${name} could not be saved`,
  test: (name) => `Test alert from ${name}`
}

const headline = (item) =>
  item.type
    ? `${DETECTION_KINDS[mainKind(item)].noun} at ${item.cameraName}`
    : NOTICES[item.kind](item.cameraName)

/** The latest of the items that rank highest. */
const foremost = (items) =>
  items.reduce((best, item) =>
    outranks(mainKind(best), mainKind(item)) ? best : item
  )

function paragraph(item, url) {
  const time = DateTime.fromMillis(item.startedAt ?? item.at, {
    zone: item.timeZone,
    locale: 'en'
  }).toFormat('ccc d LLL, HH:mm:ss ZZZZ')
  const page = item.eventId
    ? `events?eventId=${item.eventId}`
    : `cameras/${item.cameraId}`
  return `${headline(item)}\n${time}\n${url}/app/${page}`
}

/** One mail for all of a person's waiting alerts. It is plain text with no picture, which would outlive its event. */
export function letterFor(items, url) {
  const shown = items.slice(-MAX_LINES).map((item) => paragraph(item, url))
  const left = items.length - shown.length
  const more = items.length > 1 ? `, and ${items.length - 1} more` : ''
  return {
    subject: headline(foremost(items)) + more,
    text: [
      ...shown,
      ...(left ? [`${left} earlier alerts are in the app.`] : []),
      'To stop these mails, switch off alerts by e-mail under Account in the app.'
    ].join('\n\n')
  }
}
