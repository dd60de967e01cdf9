import { findCamera } from '../access/queries.js'
import { presentEvent } from '../events/present.js'
import { isoTime } from '../ids.js'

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

/** Sends a row of `alerts` to phones of its user, if that user may see the camera at this moment. */
export async function deliver(
  { config, db, vault, grants },
  sockets,
  { alert, event, silent = false, missed = false }
) {
  const camera =
    sockets.length > 0 && (await findCamera(db, alert.userId, alert.cameraId))
  if (!camera) return
  const cameraName = vault.open(camera.name)
  const delivery = { alertedAt: isoTime(alert.alertedAt), missed }
  for (const socket of sockets) {
    if (event) {
      const viewer = {
        session: socket.data.session,
        origin: originOf(config, socket),
        camera,
        cameraName
      }
      socket.emit('alert', {
        ...presentEvent(grants, event, viewer),
        ...delivery,
        silent
      })
    } else {
      const { id, kind, cameraId, at } = alert
      socket.emit('notice', {
        id,
        kind,
        cameraId,
        cameraName,
        at: isoTime(at),
        ...delivery
      })
    }
  }
}
