import { DEFAULT_DETECTION, DEFAULT_SETTINGS } from '#protocol'
import { deleteRows, findRows, updateRows } from '../database/rows.js'
import { failUploads } from '../events/queries.js'
import { inviteeIds } from '../shares/queries.js'
import { schedulePurge } from '../storage/purge.js'

/** What belongs to a binding, and so goes even when the camera's events are kept. */
const BINDING_TABLES = [
  'shares',
  'placements',
  'pushMutes',
  'alertChoices',
  'guardChanges',
  'pausedDetection',
  'firmwareJobs'
]

export function createUnbinding({
  db,
  access,
  links,
  phones,
  storage,
  signals
}) {
  /** `choices` is `{keepEvents, factoryReset}`. */
  async function unbind(userId, cameraId, choices) {
    const ended = await db.transaction().execute(async (trx) => {
      const camera = await access.camera(userId, cameraId, { owner: true, trx })
      return endBinding(trx, camera, choices)
    })
    await finishUnbinding(ended)
  }

  /** What follows the commit of `endBinding`. */
  async function finishUnbinding({ camera, userIds }) {
    await access.recheck(userIds)
    await links.sendState(camera.serial)
    storage.purge()
    await signals.cameraUnbound.send({ camera })
    phones.changed(
      userIds,
      ['cameras', 'groups', 'shares', 'invites', 'events'],
      camera.id
    )
  }

  return { unbind, finishUnbinding }
}

/** The database's part of unbinding. Pass the result to `finishUnbinding`. */
export async function endBinding(trx, camera, { keepEvents, factoryReset }) {
  const live = { cameraId: camera.id, status: ['pending', 'accepted'] }
  const invitees = await inviteeIds(trx, await findRows(trx, 'shares', live))
  if (keepEvents) await keepOnlyEvents(trx, camera.id)
  else await deleteCamera(trx, camera.id)
  if (factoryReset) await orderFactoryReset(trx, camera.serial)
  return { camera, userIds: [camera.ownerId, ...invitees] }
}

/** The camera's row stays, unbound, to name its events for the former owner. */
async function keepOnlyEvents(trx, id) {
  for (const table of BINDING_TABLES)
    await deleteRows(trx, table, { cameraId: id })
  // These turn ready if the camera delivers them after all.
  await failUploads(trx)
    .where('cameraId', '=', id)
    .where('videoBytes', '=', 0)
    .execute()
  await trx
    .updateTable('cameras')
    .set({
      boundSerial: null,
      unboundAt: Date.now(),
      updating: 0,
      settings: JSON.stringify(DEFAULT_SETTINGS),
      detection: JSON.stringify(DEFAULT_DETECTION)
    })
    .where('id', '=', id)
    .execute()
}

/** The one way to delete a camera. Its events are out of reach at once, and purged afterwards. */
export async function deleteCamera(trx, id) {
  const { numDeletedRows } = await deleteRows(trx, 'cameras', { id })
  if (numDeletedRows) await schedulePurge(trx, id)
}

async function orderFactoryReset(trx, serial) {
  await updateRows(trx, 'devices', { serial }, { factoryReset: 1 })
  // A camera that has yet to hear that it was approved must not keep that network.
  await updateRows(trx, 'pairingReports', { serial }, { verdict: 'refused' })
}
