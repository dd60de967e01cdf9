import { findSession, sessionById } from '../accounts/sessions.js'
import { userById } from '../accounts/users.js'
import { findRow } from '../database/rows.js'
import { authenticateDevice } from '../devices/queries.js'
import { HttpError, notFound, signedOut } from '../http/errors.js'
import { findCamera } from './queries.js'

/** Decides who may do what, for routes, sockets, streams and files alike. */
export function createAccess({ db, vault, clock, grants, log }) {
  // The open sockets, streams and downloads, each with what allowed it.
  const connections = new Set()

  async function isStillAllowed({ session, camera, device, live }) {
    if (device)
      return Boolean(
        await findRow(db, 'devices', { serial: device.serial, revoked: 0 })
      )
    if (!(await sessionById(db, session.id))) return false
    if (!camera) return true
    const now = await findCamera(db, session.userId, camera.id, {
      unbound: !camera.boundSerial
    })
    if (live && now?.guard === 'off') return false
    return now?.shareId === camera.shareId && now.since <= camera.since
  }

  async function review(connection) {
    const allowed = await isStillAllowed(connection).catch((error) => {
      log.warn(
        `Ending a connection whose access could not be checked: ${error.message}`
      )
      return false
    })
    if (!allowed && connections.delete(connection)) connection.end()
  }

  const reviewAll = (matches) =>
    Promise.all([...connections].filter(matches).map(review))

  return {
    async session(token) {
      const session =
        typeof token === 'string' &&
        (await findSession({ db, vault, clock, log }, token))
      if (!session) throw signedOut()
      return session
    },

    hasEnded: async (session) => !(await sessionById(db, session.id)),

    async administrator(token) {
      const session = await this.session(token)
      if (!(await userById(db, session.userId))?.administrator)
        throw new HttpError(403, "Only the home's administrator can do this.")
      return session
    },

    /** A stranger learns nothing, not even that the camera exists. */
    async camera(
      userId,
      cameraId,
      { owner = false, unbound = false, trx = db, thing = 'camera' } = {}
    ) {
      const camera =
        /^[\w-]+$/.test(cameraId ?? '') &&
        (await findCamera(trx, userId, cameraId, { unbound }))
      if (!camera) throw notFound(thing)
      if (owner && camera.shareId)
        throw new HttpError(403, "Only the camera's owner can do this.")
      return camera
    },

    async device(serial, secret) {
      const device = await authenticateDevice(db, vault, serial, secret)
      if (!device)
        throw new HttpError(
          401,
          'This camera is not enrolled here, or has been revoked. Enrol it again.'
        )
      return device
    },

    async grant(kind, text, { unbound = false } = {}) {
      const grant = grants.read(kind, text)
      const session = grant && (await sessionById(db, grant.sessionId))
      const camera =
        session &&
        (await findCamera(db, session.userId, grant.cameraId, { unbound }))
      // A share that was revoked and made again does not bring old URLs back,
      // and someone who has become a guest loses those that they had as family.
      if (
        !camera ||
        camera.shareId !== grant.shareId ||
        camera.since > grant.since
      )
        throw new HttpError(
          403,
          'This link has expired. Open the camera or event again in the app.'
        )
      return { session, camera, grant: grant.data }
    },

    /** Calls `end` as soon as this access is lost. Returns the function that lets go. */
    hold({ session, camera, device, routeOptions }, end) {
      const live = routeOptions?.config.live
      const connection = { session, camera, device, live, end }
      connections.add(connection)
      // It may have been lost since it was checked.
      review(connection)
      return () => connections.delete(connection)
    },

    /** Call after committing anything that may take access from these users. */
    recheck: (userIds) =>
      reviewAll(({ session }) => userIds.includes(session?.userId)),
    recheckDevices: (serials) =>
      reviewAll(({ device }) => serials.includes(device?.serial))
  }
}
