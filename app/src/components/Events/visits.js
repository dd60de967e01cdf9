import { continuesVisit } from 'protocol'

/**
 * Folds events, newest first, into visits by the user's groups. Each visit lists its events
 * in the order in which they happened. Most visits are one event.
 */
export function foldVisits(events, cameras) {
  const groupOf = new Map(cameras.map(({ id, groupId }) => [id, groupId]))
  const visits = []
  let open = []
  for (const event of [...events].reverse()) {
    const startedAt = Date.parse(event.startedAt)
    const step = { event, cameraId: event.cameraId, startedAt }
    const groupId = groupOf.get(event.cameraId)
    // One that no camera could continue now is over.
    open = open.filter(({ steps }) => continuesVisit(steps, { startedAt }))
    const visit = open.findLast(
      (each) => each.groupId === groupId && continuesVisit(each.steps, step)
    )
    if (visit) visit.steps.push(step)
    else {
      visits.push({ groupId, steps: [step] })
      if (groupId) open.push(visits.at(-1))
    }
  }
  return visits.reverse().map(({ steps }) => steps.map(({ event }) => event))
}

/** The event of a visit to play after `eventId`, or its first. Those with no clip are passed over. */
export const nextToPlay = (visit, eventId) =>
  visit
    .slice(visit.findIndex(({ id }) => id === eventId) + 1)
    .find(({ clipStatus }) => clipStatus !== 'failed')
