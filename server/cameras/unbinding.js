import { DEFAULT_DETECTION, DEFAULT_SETTINGS } from '#protocol'
import { schedulePurge } from '../storage/purge.js'

/** The one way to delete a camera. Its events are out of reach at once, and purged afterwards. */
export async function deleteCamera(trx, id) {
  const { numDeletedRows } = await trx
    .deleteFrom('cameras')
    .where('id', '=', id)
    .executeTakeFirst()
  if (numDeletedRows) await schedulePurge(trx, id)
}

/**
 * Ends a binding inside a transaction. With `keepEvents` the row stays, unbound,
 * to name its events for the former owner. Pass the result to `announceUnbound`.
 */
export async function endBinding(
  { hooks },
  trx,
  camera,
  { keepEvents, factoryReset = false }
) {
  const invitees = await trx
    .selectFrom('shares')
    .innerJoin('users', 'users.contactHash', 'shares.inviteeHash')
    .select('users.id')
    .where('cameraId', '=', camera.id)
    .where('status', 'in', ['pending', 'accepted'])
    .execute()
  await hooks.run('unbinding', { trx, camera, keepEvents, factoryReset })

  if (keepEvents) {
    for (const table of ['shares', 'placements', 'pushMutes'])
      await trx.deleteFrom(table).where('cameraId', '=', camera.id).execute()
    await trx
      .updateTable('cameras')
      .set({
        boundSerial: null,
        updating: 0,
        settings: JSON.stringify(DEFAULT_SETTINGS),
        detection: JSON.stringify(DEFAULT_DETECTION)
      })
      .where('id', '=', camera.id)
      .execute()
  } else await deleteCamera(trx, camera.id)

  if (factoryReset)
    await trx
      .updateTable('devices')
      .set({ factoryReset: 1 })
      .where('serial', '=', camera.serial)
      .execute()
  return {
    camera,
    keepEvents,
    userIds: [camera.ownerId, ...invitees.map(({ id }) => id)]
  }
}

export async function announceUnbound(
  { access, links, phones, hooks },
  { camera, keepEvents, userIds }
) {
  await access.recheck(userIds)
  await links.sendState(camera.serial)
  await hooks.run('unbound', { camera, keepEvents })
  phones.changed(
    userIds,
    ['cameras', 'groups', 'shares', 'invites', 'events'],
    camera.id
  )
}

export async function unbind(services, { session, camera }, options) {
  const ended = await services.db.transaction().execute(async (trx) => {
    const current = await services.access.camera(session.userId, camera.id, {
      owner: true,
      trx
    })
    return endBinding(services, trx, current, options)
  })
  await announceUnbound(services, ended)
}
