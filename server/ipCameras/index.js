import { z } from 'zod'
import {
  Camera,
  DiscoveredCamera,
  IpCameraBody,
  IpCameraLogin,
  IpCameraPatch,
  MESSAGES
} from '#protocol'
import { enroll } from '../devices/enrolment.js'
import { HttpError, notFound } from '../http/errors.js'
import { createLimit } from '../http/limits.js'
import { route } from '../http/route.js'
import { createBinding } from '../pairings/binding.js'
import {
  isAt,
  isSameCamera,
  presentLogin,
  sharesIdAcrossHosts,
  withChanges
} from './connections.js'
import { listIpCameras, saveIpCamera } from './queries.js'

/**
 * IP cameras and webcams that the server runs itself. The server only keeps them:
 * `ipCameras.driver`, from cli/ipCameras.js, finds, inspects and runs them.
 */
export function addIpCameraRoutes(
  app,
  { db, vault, addresses, cameraList, ipCameras, links, phones, signals }
) {
  const tries = createLimit({ max: 60, seconds: 60, what: 'tries' })
  const inTransaction = (work) => db.transaction().execute(work)

  function driver() {
    if (ipCameras.driver) return ipCameras.driver
    throw new HttpError(
      409,
      'This server does not run IP cameras. Start it with "smartcam serve".'
    )
  }

  async function inspect(userId, fields, former) {
    await tries.take(userId)
    const connection = await driver()
      .inspect(fields, former)
      .catch((error) => {
        if (error.name !== 'UserError') throw error
        // Never 401, which would sign the app out.
        throw new HttpError(422, error.message, { field: error.field })
      })
    // A new time restarts the camera's agent, which then tries a refused login anew.
    return { ...connection, savedAt: Date.now() }
  }

  async function ownIpCamera(trx, userId, cameraId) {
    const row = (await listIpCameras(trx, vault)).find(
      (each) => each.cameraId === cameraId && each.ownerId === userId
    )
    if (!row) throw notFound('IP camera')
    return row
  }

  const findSame = async (trx, connection) =>
    (await listIpCameras(trx, vault)).find(
      (row) => !row.revoked && isSameCamera(row.connection, connection)
    )

  const hasVideo = (serial) => Boolean(links.reportOf(serial)?.video)

  /**
   * Some cheap cameras all give the same identity. If another that is sending video has this
   * one's, both go without it, or either could be taken for the other.
   */
  const dropSharedIdentity = (connection) =>
    inTransaction(async (trx) => {
      const twins = (await listIpCameras(trx, vault)).filter(
        (row) =>
          hasVideo(row.serial) &&
          sharesIdAcrossHosts(row.connection, connection)
      )
      const without = (each) => ({ ...each, device: null, savedAt: Date.now() })
      for (const twin of twins)
        await saveIpCamera(trx, vault, {
          ...twin,
          connection: without(twin.connection)
        })
      return twins.length ? without(connection) : connection
    })

  /** Adding a camera again gives the one that is there, so a lost reply makes no twin. */
  async function add(userId, connection, timeZone) {
    const speaker = Boolean(connection.backchannel || connection.speaker)
    const report = {
      model: connection.model,
      capabilities: { speaker, onServer: true }
    }
    const identity =
      (await findSame(db, connection))?.identity ??
      (await enroll({ db, vault }, { server: addresses.localUrl, report }))
    return inTransaction(async (trx) => {
      const row = (await findSame(trx, connection)) ?? {
        name: identity.serial,
        serial: identity.serial,
        identity
      }
      if (row.cameraId && row.ownerId !== userId)
        throw new HttpError(409, MESSAGES.otherAccount)
      await saveIpCamera(trx, vault, { ...row, connection })
      if (row.cameraId) return row
      const { serial } = row
      const name = [...connection.model].slice(0, 30).join('').trim()
      const camera = await createBinding(trx, vault, {
        serial,
        userId,
        timeZone,
        name
      })
      return { serial, cameraId: camera.id, created: camera }
    })
  }

  app.get(
    '/ip-cameras/discovered',
    route(
      'admin',
      "The ONVIF cameras on the server's networks, and its webcams",
      {
        reply: z.array(DiscoveredCamera)
      }
    ),
    async () => {
      const found = await driver().discover()
      const bound = (await listIpCameras(db, vault)).filter(
        ({ cameraId }) => cameraId
      )
      return found.map((camera) => ({
        ...camera,
        added: bound.some(({ serial, connection }) =>
          isAt(connection, camera, hasVideo(serial))
        )
      }))
    }
  )

  app.get(
    '/ip-cameras',
    route('admin', "How the server reaches the caller's IP cameras", {
      reply: z.array(IpCameraLogin)
    }),
    async ({ session }) =>
      (await listIpCameras(db, vault))
        .filter((row) => row.ownerId === session.userId)
        .filter(({ connection }) => !connection?.source)
        .map(presentLogin)
  )

  app.post(
    '/ip-cameras',
    route('admin', 'Log in to an IP camera and add it', {
      body: IpCameraBody,
      response: { 200: Camera, 201: Camera }
    }),
    async (request, reply) => {
      const { userId } = request.session
      const { timeZone, ...fields } = request.body
      const connection = await dropSharedIdentity(await inspect(userId, fields))
      const { serial, cameraId, created } = await add(
        userId,
        connection,
        timeZone
      )
      if (created) {
        await links.sendState(serial)
        await signals.cameraBound.send({ camera: created })
      }
      await driver().start(serial)
      phones.changed([userId], ['cameras'])
      reply.code(created ? 201 : 200)
      return cameraList.one(request, cameraId)
    }
  )

  app.patch(
    '/ip-cameras/:cameraId',
    route('admin', "Change an IP camera's address or login; its events stay", {
      body: IpCameraPatch,
      reply: Camera
    }),
    async (request) => {
      const { userId } = request.session
      const { cameraId } = request.params
      const { connection: former } = await ownIpCamera(db, userId, cameraId)
      const { fields, keepsPassword } = withChanges(former, request.body)
      if (!fields.address)
        throw new HttpError(400, "Enter the camera's address.", {
          field: 'address'
        })
      const connection = await inspect(
        userId,
        fields,
        keepsPassword ? former : undefined
      )
      const { serial } = await inTransaction(async (trx) => {
        const row = await ownIpCamera(trx, userId, cameraId)
        const same = await findSame(trx, connection)
        if (same?.cameraId && same.serial !== row.serial)
          throw new HttpError(409, 'That camera has already been added.', {
            field: 'address'
          })
        await saveIpCamera(trx, vault, { ...row, connection })
        return row
      })
      await driver().start(serial)
      phones.changed([userId], ['cameras'])
      return cameraList.one(request, cameraId)
    }
  )
}
