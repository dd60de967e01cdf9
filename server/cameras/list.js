import { visibleCameras } from '../access/queries.js'
import { unseenAlerts } from '../alerts/unseen.js'
import { thumbnailUrl } from '../events/present.js'
import { labelsOf, withLatestEvent } from '../events/queries.js'
import { inUsersOrder } from '../groups/arrangements.js'
import { notFound } from '../http/errors.js'
import { isoTime } from '../ids.js'
import { memoize } from '../memoize.js'
import { guardInForce } from '../modes/queries.js'
import { statusOf } from './status.js'
import { readReport, readSettings } from './stored.js'

const selectCameras = (db, userId) =>
  inUsersOrder(withLatestEvent(visibleCameras(db, userId)), userId)
    .innerJoin('devices', 'devices.serial', 'cameras.serial')
    .innerJoin('users', 'users.id', 'cameras.ownerId')
    .select([
      'cameras.serial',
      'cameras.ownerId',
      'cameras.name',
      'timeZone',
      'updating',
      'keepPrivate',
      'report',
      'devices.revoked',
      'lastSeen',
      'videoLostAt',
      'settings',
      'detection',
      guardInForce,
      'displayName',
      unseenAlerts(userId),
      'latest.id as eventId',
      'latest.type',
      'latest.labels',
      'latest.startedAt',
      'latest.thumbnailKey'
    ])

/** Cameras as the API shows them to one caller, in one query. */
export function createCameraList({ db, vault, grants, links }) {
  // Every phone asks again after each change, and names seldom change.
  const openName = memoize(vault.open)

  const presentLatest = (row, { session, origin }) => ({
    id: row.eventId,
    type: row.type,
    labels: labelsOf(row),
    startedAt: isoTime(row.startedAt),
    thumbnailUrl: thumbnailUrl(grants, row, { session, origin, camera: row })
  })

  function present(row, request) {
    const live = links.reportOf(row.serial)
    const report = live ?? readReport(row)
    const { rotation, volume } = readSettings(row)
    const presence = live ? 'online' : 'offline'
    const camera = {
      id: row.id,
      serial: row.serial,
      ownerId: row.ownerId,
      ownerName: openName(row.displayName),
      shared: row.shareId !== null,
      role: row.role,
      keepPrivate: Boolean(row.keepPrivate) && !row.shareId,
      name: openName(row.name),
      groupId: row.groupId,
      timeZone: row.timeZone,
      model: report.model,
      firmwareVersion: report.firmwareVersion,
      capabilities: report.capabilities,
      online: Boolean(live),
      revoked: Boolean(row.revoked),
      video: Boolean(live?.video),
      rotation,
      speakerSilent: volume === 0,
      lastSeen: isoTime(live ? Date.now() : row.lastSeen),
      status: row.updating ? 'updating' : presence,
      latestEvent:
        row.eventId && row.startedAt >= row.since
          ? presentLatest(row, request)
          : null,
      unseenAlerts: row.unseenAlerts
    }
    return Object.assign(camera, statusOf(row, report, Boolean(live)))
  }

  async function list({ session, origin }, query) {
    const rows = await query.execute()
    return rows.map((row) => present(row, { session, origin }))
  }

  return {
    /** In the caller's own order. */
    all: (request) => list(request, selectCameras(db, request.session.userId)),

    async one(request, cameraId) {
      const [camera] = await list(
        request,
        selectCameras(db, request.session.userId).where(
          'cameras.id',
          '=',
          cameraId
        )
      )
      if (!camera) throw notFound('camera')
      return camera
    }
  }
}
