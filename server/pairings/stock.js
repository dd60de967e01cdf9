// The calls of a stock camera, which has no credentials yet. Only it can open the replies.
import { z } from 'zod'
import { PairingToken, serialOf } from '#protocol'
import {
  EnrolmentBody,
  SealedReply,
  WaitingBody,
  WaitingReply,
  sealForCamera
} from '../../protocol/stock.js'
import { enrollStock } from '../devices/enrolment.js'
import { findDevice } from '../devices/queries.js'
import { HttpError } from '../http/errors.js'
import { route } from '../http/route.js'
import { isPrivateAddress } from '../tls/names.js'
import { createBinding } from './binding.js'
import {
  addReport,
  expired,
  findPairing,
  isAlive,
  verdictOf
} from './queries.js'
import { checkStockDevice } from './starting.js'

export function addStockRoutes(
  app,
  { db, vault, tls, phones, signals, cableCameras }
) {
  async function stockPairing(db, token) {
    const pairing = await findPairing(db, vault, token)
    if (!pairing?.scope.stock) throw expired()
    return pairing
  }

  async function enrol(trx, { token, proof, model }) {
    const pairing = await stockPairing(trx, token)
    const { userId, scope } = pairing
    const { publicKey, timeZone } = scope.stock
    // Keyed hashes are compared, so that the time taken tells nothing.
    if (vault.hash('proof', proof) !== vault.hash('proof', scope.stock.proof))
      throw expired()
    const serial = serialOf(publicKey)
    const device = await findDevice(trx, serial)
    checkStockDevice(device, publicKey, userId)
    const bound = Boolean(device?.cameraId)
    const verdict = await verdictOf(trx, pairing, serial)
    // A camera that missed the reply may ask again, until it has connected.
    const mayRepeat = verdict === 'approved' && bound
    if (device?.cameraKey || (verdict ? !mayRepeat : !isAlive(pairing)))
      throw expired()

    const identity = await enrollStock(trx, vault, { serial, publicKey, model })
    if (!verdict) await addReport(trx, pairing, serial, 'approved')
    const created = bound
      ? null
      : await createBinding(trx, vault, { serial, userId, timeZone })
    return { pairing, identity, created }
  }

  app.get(
    '/enrolments/:token',
    route('public', "The server's authority, sealed for a stock camera", {
      params: z.object({ token: PairingToken }),
      reply: SealedReply
    }),
    async ({ params }) => {
      const { scope } = await stockPairing(db, params.token)
      const authority = tls?.root ?? null
      return { sealed: sealForCamera(scope.stock.serverKey, { authority }) }
    }
  )

  app.post(
    '/enrolments',
    route('public', 'Enrol and bind a stock camera, and seal its identity', {
      body: EnrolmentBody,
      reply: SealedReply
    }),
    async ({ body }) => {
      const { pairing, identity, created } = await db
        .transaction()
        .execute((trx) => enrol(trx, body))
      const { publicKey, serverKey } = pairing.scope.stock
      cableCameras.remove(publicKey)
      if (created) await signals.cameraBound.send({ camera: created })
      phones.changed([pairing.userId], ['cameras', 'pairings'])
      return { sealed: sealForCamera(serverKey, identity) }
    }
  )

  app.post(
    '/enrolments/waiting',
    route('public', 'List a stock camera on the home network for a moment', {
      body: WaitingBody,
      reply: WaitingReply
    }),
    async ({ body, ip }) => {
      if (!isPrivateAddress(ip))
        throw new HttpError(403, 'Only a camera on the home network may wait.')
      // A camera that has joined this home never waits, so this is somebody who knows its public key.
      if ((await findDevice(db, serialOf(body.publicKey)))?.cameraKey)
        return { offer: null }
      return { offer: cableCameras.callIn(body) }
    }
  )
}
