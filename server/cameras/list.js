import { visibleCameras } from '../access/queries.js'
import { countUnseen } from '../alerts/unseen.js'
import { thumbnailUrl } from '../events/present.js'
import { labelsOf, latestEvents } from '../events/queries.js'
import { inUsersOrder } from '../groups/arrangements.js'
import { notFound } from '../http/errors.js'
import { isoTime } from '../ids.js'
import { guardInForce } from '../modes/queries.js'
import { statusOf } from './status.js'
import { readReport, readSettings } from './stored.js'

const selectCameras = (db, userId) =>
  inUsersOrder(visibleCameras(db, userId), userId)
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
      'displayName'
    ])

/** Cameras as the API shows them to one caller, in a fixed number of queries. */
export function createCameraList({ db, vault, grants, links }) {
  function present(row) {
    const live = links.reportOf(row.serial)
    const report = live ?? readReport(row)
    const { rotation, volume } = readSettings(row)
    const presence = live ? 'online' : 'offline'
    return {
      id: row.id,
      serial: row.serial,
      ownerId: row.ownerId,
      shared: row.shareId !== null,
      role: row.role,
      keepPrivate: Boolean(row.keepPrivate) && !row.shareId,
      name: vault.open(row.name),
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
      ...statusOf(row, report, Boolean(live))
    }
  }

  const presentLatest = (event, viewer) => ({
    id: event.id,
    type: event.type,
    labels: labelsOf(event),
    startedAt: isoTime(event.startedAt),
    thumbnailUrl: thumbnailUrl(grants, event, viewer)
  })

  async function list({ session, origin }, query) {
    const rows = await query.execute()
    const latest = await latestEvents(
      db,
      rows.map(({ id }) => id)
    )
    const unseen = await countUnseen(db, session.userId, rows)
    const ownerNames = {}
    return rows.map((row) =>
      Object.assign(present(row), {
        ownerName: (ownerNames[row.ownerId] ??= vault.open(row.displayName)),
        latestEvent:
          latest.get(row.id)?.startedAt >= row.since
            ? presentLatest(latest.get(row.id), {
                session,
                origin,
                camera: row
              })
            : null,
        unseenAlerts: unseen.get(row.id) ?? 0
      })
    )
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
