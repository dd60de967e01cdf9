import { z } from 'zod'
import {
  ModeBody,
  ModeSettings,
  ModeSettingsPatch,
  ModeStatus
} from '#protocol'
import { route } from '../http/route.js'

export function addModeRoutes(app, { modes }) {
  const statusOf = async (userId, ownerId = userId) =>
    (await modes.list(userId)).find((status) => status.ownerId === ownerId)

  app.get(
    '/mode',
    route('user', "The mode of the caller's own cameras", {
      reply: ModeStatus
    }),
    ({ session }) => statusOf(session.userId)
  )

  app.put(
    '/mode',
    route(
      'user',
      "Switch the caller's mode, or that of an owner who allows it",
      { body: ModeBody, reply: ModeStatus }
    ),
    async ({ session, body }) => {
      await modes.switchByHand(session.userId, body)
      return statusOf(session.userId, body.ownerId)
    }
  )

  app.get(
    '/modes',
    route(
      'user',
      "The caller's mode, then that of each owner whose family they are",
      { reply: z.array(ModeStatus) }
    ),
    ({ session }) => modes.list(session.userId)
  )

  app.get(
    '/mode/settings',
    route('user', "The caller's weekly schedule of modes, and who may switch", {
      reply: ModeSettings
    }),
    ({ session }) => modes.settings(session.userId)
  )

  app.patch(
    '/mode/settings',
    route('user', 'Change the weekly schedule, or who may switch', {
      body: ModeSettingsPatch,
      reply: ModeSettings
    }),
    async ({ session, body }) => {
      await modes.changeSettings(session.userId, body)
      return modes.settings(session.userId)
    }
  )
}
