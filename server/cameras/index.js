import { z } from 'zod'
import {
  Camera,
  CameraPatch,
  CameraSettings,
  CameraSettingsPatch,
  DetectionConfig,
  DetectionPatch,
  KeepEventsQuery
} from '#protocol'
import { rearrange } from '../groups/arrangements.js'
import { HttpError } from '../http/errors.js'
import { route } from '../http/route.js'
import { detectionOf, settingsOf } from './configuration.js'

export function addCameraRoutes(
  app,
  {
    db,
    vault,
    access,
    links,
    phones,
    cameraList,
    cameraConfig,
    guards,
    unbinding
  }
) {
  app.get(
    '/cameras',
    route('user', "The caller's cameras, own and shared, in their order", {
      reply: z.array(Camera)
    }),
    (request) => cameraList.all(request)
  )

  app.get(
    '/cameras/:id',
    route('viewer', 'One camera', { reply: Camera }),
    (request) => cameraList.one(request, request.camera.id)
  )

  app.patch(
    '/cameras/:id',
    route(
      'viewer',
      "Rename a camera, set its time zone or keep it private (owner), or move it to one of the caller's groups",
      { body: CameraPatch, reply: Camera }
    ),
    async (request) => {
      const { userId } = request.session
      const { id, serial } = request.camera
      const { name, timeZone, groupId, keepPrivate } = request.body
      const owner = Boolean(name || timeZone) || keepPrivate !== undefined
      await guards.transaction(userId, async (trx) => {
        await access.camera(userId, id, { owner, trx })
        if (owner)
          await trx
            .updateTable('cameras')
            .set({
              name: name && vault.seal(name),
              timeZone,
              keepPrivate:
                keepPrivate === undefined ? undefined : Number(keepPrivate)
            })
            .where('id', '=', id)
            .execute()
        if (groupId !== undefined)
          await rearrange(trx, vault, userId, {
            type: 'moveCameras',
            cameraIds: [id],
            groupId
          })
      })
      if (timeZone) await links.sendState(serial)
      if (owner) await phones.cameraChanged(id, ['cameras', 'events'])
      if (groupId !== undefined)
        phones.changed([userId], ['cameras', 'groups', 'events'])
      return cameraList.one(request, id)
    }
  )

  const remove =
    (factoryReset) =>
    ({ session, camera, query }) =>
      unbinding.unbind(session.userId, camera.id, { ...query, factoryReset })
  app.delete(
    '/cameras/:id',
    route('owner', 'Unbind a camera', { querystring: KeepEventsQuery }),
    remove(false)
  )
  app.post(
    '/cameras/:id/factory-reset',
    route('owner', 'Unbind a camera and make it forget its network', {
      querystring: KeepEventsQuery
    }),
    remove(true)
  )

  app.post(
    '/cameras/:id/restart',
    route('owner', 'Restart a camera'),
    async ({ camera }) => {
      if (camera.updating)
        throw new HttpError(
          409,
          'The camera is updating. It restarts by itself when it is done.'
        )
      await links.ask(camera.serial, 'restart')
    }
  )

  app.get(
    '/cameras/:id/settings',
    route('owner', "A camera's settings", { reply: CameraSettings }),
    ({ camera }) => settingsOf(camera)
  )

  app.patch(
    '/cameras/:id/settings',
    route(
      'owner',
      'Change settings; an offline camera takes them when it returns',
      { body: CameraSettingsPatch, reply: CameraSettings }
    ),
    ({ session, camera, body }) =>
      cameraConfig.changeSettings(session.userId, camera.id, body)
  )

  app.get(
    '/cameras/:id/detection',
    route('viewer', 'What a camera detects, and what of it alerts the caller', {
      reply: DetectionConfig
    }),
    ({ session, camera }) => detectionOf(db, session.userId, camera)
  )

  app.patch(
    '/cameras/:id/detection',
    route(
      'viewer',
      'Change detection; a family member may change only pushEnabled and alertLabels',
      { body: DetectionPatch, reply: DetectionConfig }
    ),
    ({ session, camera, body }) =>
      cameraConfig.changeDetection(session.userId, camera.id, body)
  )
}
