import { randomUUID } from 'node:crypto'
import { z } from 'zod'
import {
  CameraOrderBody,
  Group,
  GroupBody,
  GroupDetectionBody,
  GroupDetectionResult,
  GroupOrderBody,
  GroupPatch,
  MoveCamerasBody
} from '#protocol'
import { route } from '../http/route.js'
import { loadArrangement, presentGroup, rearrange } from './arrangements.js'
import { switchGroupDetection } from './detection.js'
import { findGroup, snoozedUserIds } from './queries.js'

const presentAll = (arrangement) =>
  arrangement.groups.map((group) => presentGroup(arrangement, group))

export default async function groups(app) {
  const { services } = app
  const { db, hooks, phones } = services

  services.groups = {
    snoozedUserIds: (cameraId) => snoozedUserIds(db, cameraId),
    cameraIds: async (userId, groupId) =>
      (await findGroup(services, userId, groupId)).cameraIds
  }

  hooks.on('filing-camera', ({ trx, userId, cameraId, groupId }) =>
    rearrange(services, trx, userId, {
      type: 'moveCameras',
      cameraIds: [cameraId],
      groupId
    })
  )
  hooks.on('unbinding', ({ trx, camera }) =>
    trx
      .deleteFrom('pausedDetection')
      .where('cameraId', '=', camera.id)
      .execute()
  )

  /** Saves a change, tells the user's phones, and gives their groups as they now are. */
  async function commit({ userId }, change) {
    const arrangement = await db.transaction().execute(async (trx) => {
      await rearrange(services, trx, userId, change)
      return loadArrangement(services, userId, trx)
    })
    // A list of events may be filtered by a group.
    phones.changed([userId], ['groups', 'cameras', 'events'])
    return presentAll(arrangement)
  }
  const commitToGroup = async (session, change) =>
    (await commit(session, change)).find(({ id }) => id === change.id)
  const reply = z.array(Group)

  app.get(
    '/groups',
    route('user', "The caller's groups, in their order", { reply }),
    async ({ session }) =>
      presentAll(await loadArrangement(services, session.userId))
  )

  app.post(
    '/groups',
    route('user', 'Create a group, or put a deleted one back', {
      body: GroupBody,
      reply: Group
    }),
    ({ session, body }) =>
      commitToGroup(session, { type: 'createGroup', id: randomUUID(), ...body })
  )

  app.patch(
    '/groups/:id',
    route('user', "Change a group's name, icon, members or snooze", {
      body: GroupPatch,
      reply: Group
    }),
    ({ session, params: { id }, body }) =>
      commitToGroup(session, { type: 'editGroup', id, ...body })
  )

  app.delete(
    '/groups/:id',
    route('user', 'Delete a group; its cameras move to no group'),
    async ({ session, params: { id } }, response) => {
      await commit(session, { type: 'deleteGroup', id })
      return response.code(204).send()
    }
  )

  app.put(
    '/groups/order',
    route('user', 'Order the named groups among themselves', {
      body: GroupOrderBody,
      reply
    }),
    ({ session, body }) => commit(session, { type: 'orderGroups', ...body })
  )

  app.put(
    '/cameras/order',
    route('user', 'Order the named cameras among themselves', {
      body: CameraOrderBody,
      reply
    }),
    ({ session, body }) => commit(session, { type: 'orderCameras', ...body })
  )

  app.post(
    '/cameras/move',
    route('user', 'Move cameras to a group, or to none; all of them or none', {
      body: MoveCamerasBody,
      reply
    }),
    ({ session, body }) => commit(session, { type: 'moveCameras', ...body })
  )

  app.put(
    '/groups/:id/detection',
    route(
      'user',
      "Turn detection on or off for the caller's own cameras in a group",
      {
        body: GroupDetectionBody,
        reply: z.array(GroupDetectionResult)
      }
    ),
    ({ session, params, body }) =>
      switchGroupDetection(services, session.userId, params.id, body.enabled)
  )
}
