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

const presentAll = (arrangement) =>
  arrangement.groups.map((group) => presentGroup(arrangement, group))

export function addGroupRoutes(
  app,
  { db, vault, access, links, phones, cameraConfig }
) {
  /** Saves a change, tells the user's phones, and gives their groups as they now are. */
  async function commit({ userId }, change) {
    const arrangement = await db.transaction().execute(async (trx) => {
      await rearrange(trx, vault, userId, change)
      return loadArrangement(trx, vault, userId)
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
      presentAll(await loadArrangement(db, vault, session.userId))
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
      switchGroupDetection(
        { db, vault, access, links, cameraConfig },
        session.userId,
        params.id,
        body.enabled
      )
  )
}
