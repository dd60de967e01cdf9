import { findCamera } from '../access/queries.js'
import { presentEvent } from '../events/present.js'
import { isoTime } from '../ids.js'
import { eventsOfVisit, foremost } from './visits.js'

/** Where a socket's phone reaches the server. It shapes only the URLs sent to that same phone. */
function originOf({ url, trustProxy }, { handshake: { headers, secure } }) {
  const forwarded = (name) =>
    trustProxy.length > 0 &&
    headers[`x-forwarded-${name}`]?.split(',')[0].trim()
  return (
    url ??
    `${forwarded('proto') || (secure ? 'https' : 'http')}://${forwarded('host') || headers.host}`
  )
}

/** Gives the function that sends a row of `alerts` to sockets of its user, if that user may see the camera now. */
export const createDelivery =
  ({ config, db, vault, grants }) =>
  async (
    sockets,
    { alert, event, silent = false, missed = false, pictureOnly }
  ) => {
    const { id, userId, cameraId, visitId, kind, at } = alert
    const camera =
      sockets.length > 0 && (await findCamera(db, userId, cameraId))
    if (!camera || (event?.startedAt ?? at) < camera.since) return
    const nameOf = ({ name }) => vault.open(name)
    const delivery = { alertedAt: isoTime(alert.alertedAt), missed }
    if (!event) {
      const notice = {
        id,
        kind,
        cameraId,
        cameraName: nameOf(camera),
        at: isoTime(at)
      }
      for (const socket of sockets)
        socket.emit('notice', { ...notice, ...delivery })
      return
    }

    const events = visitId ? await eventsOfVisit(db, userId, visitId) : []
    const isVisit = events.some((other) => other.id !== visitId)
    for (const socket of sockets) {
      const present = (row) =>
        presentEvent(grants, row, {
          session: socket.data.session,
          origin: originOf(config, socket),
          camera: row.camera,
          cameraName: nameOf(row.camera)
        })
      socket.emit(pictureOnly ? 'alert-picture' : 'alert', {
        ...present({ ...event, camera }),
        ...delivery,
        alertId: id,
        silent,
        visit: isVisit
          ? {
              id: visitId,
              cameras: events.map(({ camera }) => ({
                id: camera.id,
                name: nameOf(camera)
              })),
              event: present(foremost(events))
            }
          : null
      })
    }
  }
