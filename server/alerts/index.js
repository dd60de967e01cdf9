import { CatchUp } from '#protocol'
import { addChore } from '../chores.js'
import { createLimit } from '../http/limits.js'
import { route } from '../http/route.js'
import { catchUp } from './catchUp.js'
import { addMailing } from './mail.js'
import { watchOffline } from './offline.js'
import { createRaising } from './raising.js'
import { addUnseenCounts } from './unseen.js'

const HOUR_MS = 3_600_000
const NOTICES_KEPT_MS = 7 * 24 * HOUR_MS

export default async function alerts(app) {
  const { services } = app
  const { db, phones, config } = services
  const { prepare, notify } = createRaising(services)
  const tests = createLimit({ most: 10, seconds: 60, what: 'test alerts' })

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

  addUnseenCounts(app)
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

  app.post(
    '/cameras/:id/test-alert',
    route(
      'viewer',
      "Send a test notice to the caller's phones, and by e-mail if they get alerts that way"
    ),
    async ({ session: { userId }, camera }, reply) => {
      await tests.take(userId)
      await notify([userId], { cameraId: camera.id, kind: 'test' })
      return reply.code(204).send()
    }
  )
}
