import { AlertsShown, CatchUp, SeenBody } from '#protocol'
import { camerasInScope } from '../events/listing.js'
import { HttpError } from '../http/errors.js'
import { createLimit } from '../http/limits.js'
import { route } from '../http/route.js'
import { catchUp } from './catchUp.js'
import { whyNoAlerts } from './recipients.js'
import { markSeen } from './unseen.js'

export function addAlertRoutes(
  app,
  { db, clock, vault, access, phones, alerts, forwarding }
) {
  const tests = createLimit({ max: 10, seconds: 60, what: 'test alerts' })

  phones.handle('seen-alerts', CatchUp, (payload, phone) =>
    catchUp({ db, clock, alerts }, payload, phone)
  )
  phones.handle('alerts-shown', AlertsShown, ({ ids }, { session }) =>
    forwarding.confirm(session, ids)
  )

  app.post(
    '/events/seen',
    route(
      'user',
      "Clear the caller's unseen alerts: all, or those of a camera or group",
      { body: SeenBody.nullish() }
    ),
    async ({ session: { userId }, body }) => {
      const cameras = await camerasInScope(
        { db, vault, access },
        userId,
        body ?? {}
      )
      if (await markSeen(db, userId, cameras))
        phones.changed([userId], ['cameras'])
    }
  )

  app.post(
    '/cameras/:id/test-alert',
    route(
      'viewer',
      "Send a test notice to the caller's devices, mail and alert address; 409 with the reason if this camera would not alert them"
    ),
    async ({ session: { userId }, camera }) => {
      await tests.take(userId)
      const reason = await whyNoAlerts(db, userId, camera)
      if (reason) throw new HttpError(409, reason)
      await forwarding.retryNow({ userId })
      await alerts.notify((recipient) => recipient.userId === userId, {
        cameraId: camera.id,
        kind: 'test'
      })
    }
  )
}
