import { randomBytes } from 'node:crypto'
import { z } from 'zod'
import {
  BindBody,
  Camera,
  NearbyCamera,
  PAIRING_LIFE_MS,
  Pairing,
  PairingStatus,
  TOKEN_BYTES,
  pairingKey
} from '#protocol'
import { createLimit } from '../http/limits.js'
import { route } from '../http/route.js'
import { isoTime } from '../ids.js'
import { ownPairing } from './binding.js'
import { settle, tokenHash } from './queries.js'

// A camera that crashed just as it was approved can still learn so when it returns.
const REMEMBER_MS = 30 * 24 * 3_600_000

export function addPairingRoutes(app, { db, vault, links, bind, cameraList }) {
  const starts = createLimit({ max: 600, seconds: 3600, what: 'setups' })

  app.post(
    '/pairings',
    route('user', 'Start adding a camera', { response: { 201: Pairing } }),
    async ({ session }, reply) => {
      await starts.take(session.userId)
      const token = randomBytes(TOKEN_BYTES).toString('hex')
      const expiresAt = Date.now() + PAIRING_LIFE_MS
      await db
        .deleteFrom('pairings')
        .where('expiresAt', '<', Date.now() - REMEMBER_MS)
        .execute()
      await db
        .insertInto('pairings')
        .values({
          tokenHash: tokenHash(vault, token),
          userId: session.userId,
          expiresAt
        })
        .execute()
      reply.code(201)
      return {
        token,
        key: pairingKey(vault.homeKey, token),
        expiresAt: isoTime(expiresAt)
      }
    }
  )

  app.get(
    '/pairings/:token',
    route('user', 'The cameras that have reported this token', {
      reply: PairingStatus
    }),
    async ({ session, params }) => {
      const pairing = await ownPairing(db, vault, session.userId, params.token)
      const rows = await db
        .selectFrom('pairingReports')
        .innerJoin('devices', 'devices.serial', 'pairingReports.serial')
        .select(['devices.serial', 'report'])
        .where('tokenHash', '=', pairing.tokenHash)
        .where('verdict', '!=', 'refused')
        .orderBy('devices.serial')
        .execute()
      return {
        cameras: rows.map(({ serial, report }) => ({
          serial,
          model: JSON.parse(report).model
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
    async ({ session, params: { token } }, reply) => {
      const waiting = await db.transaction().execute(async (trx) => {
        const pairing = await ownPairing(trx, vault, session.userId, token)
        await trx
          .updateTable('pairings')
          .set({ expiresAt: Date.now() })
          .where('tokenHash', '=', pairing.tokenHash)
          .execute()
        return settle(trx, pairing.tokenHash, 'refused')
      })
      for (const serial of waiting)
        links.emit(serial, 'verdict', { token, verdict: 'refused' })
      return reply.code(204).send()
    }
  )

  app.get(
    '/cameras/nearby',
    route('user', 'Connected cameras that nobody has added', {
      reply: z.array(NearbyCamera)
    }),
    async () => {
      const rows = await db
        .selectFrom('cameras')
        .select('boundSerial')
        .where('boundSerial', 'is not', null)
        .execute()
      const bound = new Set(rows.map((row) => row.boundSerial))
      return links
        .serials()
        .filter((serial) => !bound.has(serial))
        .sort()
        .map((serial) => ({ serial, model: links.reportOf(serial).model }))
    }
  )

  app.post(
    '/cameras/bind',
    route('user', 'Add a camera, or approve new Wi-Fi for an owned one', {
      body: BindBody,
      response: { 200: Camera, 201: Camera }
    }),
    async (request, reply) => {
      const { camera, created } = await bind(
        request.session.userId,
        request.body
      )
      reply.code(created ? 201 : 200)
      return cameraList.one(request, camera.id)
    }
  )
}
