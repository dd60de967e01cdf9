import { CatchUp, SeenBody } from '#protocol'
import { addChore } from '../chores.js'
import { camerasInScope } from '../events/scope.js'
import { createLimit } from '../http/limits.js'
import { route } from '../http/route.js'
import { catchUp } from './catchUp.js'
import { addMailing } from './mail.js'
import { watchOffline } from './offline.js'
import { createRaising } from './raising.js'

const HOUR_MS = 3_600_000
const NOTICES_KEPT_MS = 7 * 24 * HOUR_MS

export default async function alerts(app) {
  const { services } = app
  const { db, hooks, phones, config } = services
  const { prepare, notify } = createRaising(services)
  const tests = createLimit({ most: 10, seconds: 60, what: 'test alerts' })
  const unseen = (query, userId) =>
    query
      .where('userId', '=', userId)
      .where('seen', '=', 0)
      .where('kind', '=', 'event')

  services.alerts = {
    prepare,
    /** The owner hears of it whatever they have silenced, once an hour at most. */
    async clipFailed(cameraId) {
      const owners = await db
        .selectFrom('cameras')
        .select('ownerId')
        .where('id', '=', cameraId)
        .execute()
      await notify(
        owners.map(({ ownerId }) => ownerId),
        { cameraId, kind: 'clip-failed', unlessSince: Date.now() - HOUR_MS }
      )
    }
  }

  watchOffline(app, notify)
  if (config.smtp) addMailing(app)
  phones.handle('seen-alerts', CatchUp, (payload, phone) =>
    catchUp(services, payload, phone)
  )
  addChore(app, { what: 'forget old notices', everyMs: HOUR_MS }, () =>
    // Offline notices stay, to show that an outage has been reported.
    db
      .deleteFrom('alerts')
      .where('eventId', 'is', null)
      .where('kind', '!=', 'offline')
      .where('alertedAt', '<', Date.now() - NOTICES_KEPT_MS)
      .execute()
  )

  hooks.on('listing-cameras', async ({ session, cameras }) => {
    const count = unseen(db.selectFrom('alerts'), session.userId)
      .whereRef('cameraId', '=', 'cameras.id')
      .select(db.fn.countAll().as('count'))
    const rows = await db
      .selectFrom('cameras')
      .select(['id', count.as('count')])
      .where('id', 'in', ['', ...cameras.map(({ id }) => id)])
      .execute()
    const counts = new Map(rows.map((row) => [row.id, row.count]))
    for (const camera of cameras)
      camera.unseenAlerts = counts.get(camera.id) ?? 0
  })

  app.post(
    '/events/seen',
    route(
      'user',
      "Clear the caller's unseen alerts: all, or those of a camera or group",
      { body: SeenBody.nullish() }
    ),
    async ({ session: { userId }, body }, reply) => {
      const cameras = await camerasInScope(services, userId, body ?? {})
      const { numUpdatedRows } = await unseen(db.updateTable('alerts'), userId)
        .where('cameraId', 'in', ['', ...cameras.map(({ id }) => id)])
        .set({ seen: 1 })
        .executeTakeFirst()
      if (numUpdatedRows) phones.changed([userId], ['cameras'])
      return reply.code(204).send()
    }
  )

  app.post(
    '/cameras/:id/test-alert',
    route(
      'viewer',
      "Send a test notice to the caller's phones, and by e-mail if they get alerts that way"
    ),
    async ({ session: { userId }, camera }, reply) => {
      await tests.take(userId)
      await notify([userId], { cameraId: camera.id, kind: 'test', seen: 1 })
      return reply.code(204).send()
    }
  )
}
