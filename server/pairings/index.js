import { z } from 'zod'
import {
  BindBody,
  Camera,
  NearbyCamera,
  Pairing,
  PairingBody,
  PairingStatus
} from '#protocol'
import { findValues } from '../database/rows.js'
import { revoke } from '../devices/enrolment.js'
import { selectDevices } from '../devices/queries.js'
import { route } from '../http/route.js'
import { createCableCameras } from './cable.js'
import {
  checkAlive,
  findOwnPairing,
  giveVerdict,
  isAlive,
  ownPairing
} from './queries.js'
import { createPairingStarter } from './starting.js'
import { addStockRoutes } from './stock.js'

export function addPairingRoutes(
  app,
  { db, vault, tls, addresses, links, phones, signals, bind, cameraList }
) {
  const startPairing = createPairingStarter({ db, vault, links })
  const cableCameras = createCableCameras({ db, startPairing })
  addStockRoutes(app, { db, vault, tls, phones, signals, cableCameras })

  app.post(
    '/pairings',
    route('user', 'Start adding a camera, or giving cameras a new network', {
      body: PairingBody.nullish(),
      response: { 201: Pairing }
    }),
    ({ session, body, origin }, reply) => {
      const server = addresses.forOthers(origin)
      reply.code(201)
      return startPairing(session.userId, body ?? {}, server)
    }
  )

  app.get(
    '/pairings/:token',
    route('user', 'The cameras that have reported this token', {
      reply: PairingStatus
    }),
    async ({ session: { userId }, params: { token } }) => {
      const pairing = await findOwnPairing(db, vault, userId, token)
      // A phone may be locked for longer than the token lives, and must still learn who was added.
      const verdicts = isAlive(pairing) ? ['waiting', 'approved'] : ['approved']
      const rows = await selectDevices(db)
        .innerJoin('pairingReports', 'pairingReports.serial', 'devices.serial')
        .select('verdict')
        .where('tokenHash', '=', pairing.tokenHash)
        .where('verdict', 'in', verdicts)
        .orderBy('devices.serial')
        .execute()
      if (!rows.length) checkAlive(pairing)
      return {
        cameras: rows.map(({ serial, report, verdict, cameraId }) => ({
          serial,
          model: JSON.parse(report).model,
          cameraId: verdict === 'approved' ? cameraId : null
        }))
      }
    }
  )

  app.delete(
    '/pairings/:token',
    route(
      'user',
      'End a pairing; cameras that were not bound return to their former network'
    ),
    async ({ session, params: { token } }) => {
      const waiting = await db.transaction().execute(async (trx) => {
        const pairing = await ownPairing(trx, vault, session.userId, token)
        await trx
          .updateTable('pairings')
          .set({ expiresAt: Date.now() })
          .where('tokenHash', '=', pairing.tokenHash)
          .execute()
        return giveVerdict(trx, pairing, 'refused')
      })
      for (const serial of waiting)
        links.emit(serial, 'verdict', { token, verdict: 'refused' })
    }
  )

  app.get(
    '/cameras/nearby',
    route('user', 'Connected cameras that nobody has added', {
      reply: z.array(NearbyCamera)
    }),
    async () => {
      const bound = new Set(await findValues(db, 'cameras', 'boundSerial'))
      return links
        .serials()
        .map((serial) => ({ serial, model: links.reportOf(serial).model }))
        .concat(cableCameras.list())
        .filter(({ serial }) => !bound.has(serial))
        .sort((a, b) => a.serial.localeCompare(b.serial))
    }
  )

  app.post(
    '/cameras/bind',
    route('user', 'Add a camera, or approve new Wi-Fi for an owned one', {
      body: BindBody,
      response: { 200: Camera, 201: Camera }
    }),
    async (request, reply) => {
      const { session, body } = request
      if (cableCameras.has(body.serial)) {
        const cameraId = await cableCameras.add(session.userId, body)
        reply.code(201)
        return cameraList.one(request, cameraId)
      }
      const { camera, created } = await bind(session.userId, body)
      reply.code(created ? 201 : 200)
      return cameraList.one(request, camera.id)
    }
  )

  app.post(
    '/cameras/:id/revoke',
    route('owner', 'Shut a stolen camera out for good; its events stay'),
    async ({ camera }) => {
      await revoke({ db }, camera.serial)
      await links.applyRevocations()
    }
  )
}
