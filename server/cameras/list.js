import { visibleCameras } from '../access/queries.js'
import { inUsersOrder } from '../groups/arrangements.js'
import { notFound } from '../http/errors.js'
import { isoTime } from '../ids.js'

function present({ vault, links }, row, ownerName) {
  const live = links.reportOf(row.serial)
  const report = live ?? JSON.parse(row.report)
  const presence = live ? 'online' : 'offline'
  return {
    id: row.id,
    serial: row.serial,
    ownerId: row.ownerId,
    ownerName,
    shared: row.shareId !== null,
    name: vault.open(row.name),
    groupId: row.groupId,
    timeZone: row.timeZone,
    model: report.model,
    firmwareVersion: report.firmwareVersion,
    capabilities: report.capabilities,
    online: Boolean(live),
    video: Boolean(live?.video),
    lastSeen: isoTime(live ? Date.now() : row.lastSeen),
    status: row.updating ? 'updating' : presence,
    latestEvent: null,
    unseenAlerts: 0
  }
}

/** The caller's cameras in their own order, or just `cameraId`, in a fixed number of queries. */
export async function listCameras(services, { session, origin }, cameraId) {
  const { db, vault, hooks } = services
  const rows = await inUsersOrder(
    visibleCameras(db, session.userId),
    session.userId
  )
    .innerJoin('devices', 'devices.serial', 'cameras.serial')
    .innerJoin('users', 'users.id', 'cameras.ownerId')
    .select([
      'cameras.serial',
      'cameras.ownerId',
      'cameras.name',
      'timeZone',
      'updating',
      'report',
      'lastSeen',
      'displayName'
    ])
    .$if(Boolean(cameraId), (query) => query.where('cameras.id', '=', cameraId))
    .execute()

  const sealedNames = new Map(rows.map((row) => [row.ownerId, row.displayName]))
  const ownerNames = new Map(
    [...sealedNames].map(([id, name]) => [id, vault.open(name)])
  )
  const cameras = rows.map((row) =>
    present(services, row, ownerNames.get(row.ownerId))
  )
  await hooks.run('listing-cameras', { session, origin, rows, cameras })
  return cameras
}

export async function describeCamera(services, request, cameraId) {
  const [camera] = await listCameras(services, request, cameraId)
  if (!camera) throw notFound('camera')
  return camera
}
