import { visibleCameras } from '../access/queries.js'

/** The cameras whose events a call is about: the caller's, with those unbound whose events they kept. */
export async function camerasInScope(
  { db, access, groups },
  userId,
  { cameraId, groupId }
) {
  const cameras = cameraId
    ? [await access.camera(userId, cameraId, { unbound: true })]
    : await visibleCameras(db, userId, { unbound: true })
        .select('cameras.name')
        .execute()
  if (!groupId) return cameras
  const members = new Set(await groups.cameraIds(userId, groupId))
  return cameras.filter(({ id }) => members.has(id))
}
