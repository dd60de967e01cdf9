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
  MoveCamerasBody,
  Snooze,
  SnoozeBody
} from '#protocol'
import { visibleCameras } from '../access/queries.js'
import { route } from '../http/route.js'
import { modeOf } from '../modes/queries.js'
import { inUsersOrder, rearrange } from './arrangements.js'
import { findGroup, listGroups, snoozeOf } from './queries.js'

export function addGroupRoutes(
  app,
  { db, vault, links, phones, guards, cameraConfig }
) {
  /** Saves a change, tells the user's phones, and gives their groups as they now are. `change` may be a function of the transaction. */
  async function commit({ userId }, change) {
    const groups = await guards.transaction(userId, async (trx) => {
      const made = typeof change === 'function' ? await change(trx) : change
      await rearrange(trx, vault, userId, made)
      return listGroups(trx, vault, userId)
    })
    // A list of events may be filtered by a group.
    phones.changed([userId], ['groups', 'cameras', 'events'])
    return groups
  }
  const commitToGroup = async (session, change) =>
    (await commit(session, change)).find(({ id }) => id === change.id)
  const reply = z.array(Group)

  app.get(
    '/groups',
    route('user', "The caller's groups, in their order", { reply }),
    ({ session }) => listGroups(db, vault, session.userId)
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
    async ({ session, params: { id } }) => {
      await commit(session, { type: 'deleteGroup', id })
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
    route('user', 'Set a group to Alert or Live only in the present mode', {
      body: GroupDetectionBody,
      reply: z.array(GroupDetectionResult)
    }),
    async ({ session, params: { id }, body }) => {
      const { userId } = session
      await commit(session, async (trx) => {
        const mode = await modeOf(trx, userId)
        const { modes } = await findGroup(trx, vault, userId, id)
        // Turning detection off must not turn on a camera that is off.
        const without = modes[mode] === 'off' ? 'off' : 'live'
        const guard = body.enabled ? 'alert' : without
        return { type: 'editGroup', id, modes: { [mode]: guard } }
      })
      const members = await inUsersOrder(visibleCameras(db, userId), userId)
        .select('serial')
        .where('placements.groupId', '=', id)
        .execute()
      for (const member of body.enabled ? members : [])
        if (!member.shareId) await cameraConfig.resume(userId, member.id)
      return members.map(({ id: cameraId, serial, shareId }) => {
        const result = links.reportOf(serial) ? 'applied' : 'waiting'
        return { cameraId, result: shareId ? 'not-owner' : result }
      })
    }
  )

  app.get(
    '/snooze',
    route('user', "The snooze of all the caller's cameras", { reply: Snooze }),
    ({ session }) => snoozeOf(db, session.userId)
  )

  app.patch(
    '/snooze',
    route('user', "Snooze all the caller's cameras, or end that with null", {
      body: SnoozeBody,
      reply: Snooze
    }),
    async ({ session: { userId }, body: { snoozedUntil } }) => {
      await db
        .updateTable('users')
        .set({ allSnoozedUntil: snoozedUntil && Date.parse(snoozedUntil) })
        .where('id', '=', userId)
        .execute()
      phones.changed([userId], ['snooze'])
      return snoozeOf(db, userId)
    }
  )
}
