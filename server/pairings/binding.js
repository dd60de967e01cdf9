import {
  DEFAULT_DETECTION,
  DEFAULT_SETTINGS,
  MESSAGES,
  MAX_CAMERAS,
  PairingToken
} from '#protocol'
import { visibleCameras } from '../access/queries.js'
import { findRow, insertRows, updateRows } from '../database/rows.js'
import { hasSetupCode } from '../devices/enrolment.js'
import { boundCamera } from '../devices/queries.js'
import { HttpError } from '../http/errors.js'
import { createLimit } from '../http/limits.js'
import { newId } from '../ids.js'
import { findPairing, giveVerdict, ownPairing, verdictOf } from './queries.js'

export async function createBinding(
  trx,
  vault,
  { serial, userId, timeZone, name }
) {
  const visible = await visibleCameras(trx, userId).execute()
  if (visible.length >= MAX_CAMERAS)
    throw new HttpError(409, `An account holds at most ${MAX_CAMERAS} cameras.`)
  const camera = {
    id: newId(),
    serial,
    boundSerial: serial,
    ownerId: userId,
    name: vault.seal(name ?? `Camera ${serial.slice(-4)}`),
    timeZone: timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    settings: JSON.stringify(DEFAULT_SETTINGS),
    detection: JSON.stringify(DEFAULT_DETECTION),
    boundAt: Date.now()
  }
  await insertRows(trx, 'cameras', camera)
  // A reset that the camera never heard of must not undo this setup.
  await updateRows(trx, 'devices', { serial }, { factoryReset: 0 })
  return camera
}

/** Returns `bind(userId, {serial, token, timeZone})`, which gives `{camera, created}`. */
export function createBinder({ db, vault, links, phones, signals }) {
  const guesses = createLimit({
    max: 10,
    seconds: 15 * 60,
    what: 'wrong setup codes'
  })

  async function provePairing(trx, userId, { serial, token }) {
    const pairing = await ownPairing(trx, vault, userId, token)
    const verdict = await verdictOf(trx, pairing, serial)
    if (!verdict)
      throw new HttpError(
        404,
        'This camera has not received the setup message yet.'
      )
    if (verdict !== 'waiting')
      throw new HttpError(
        410,
        'This setup was already used for this camera. Start again.'
      )
    await giveVerdict(trx, pairing, 'approved', serial)
  }

  async function proveSetupCode(trx, userId, { serial, token }) {
    await guesses.take(userId)
    const device = await findRow(trx, 'devices', { serial, revoked: 0 })
    if (!device || !hasSetupCode(vault, device, token))
      throw new HttpError(
        403,
        'That setup code is not right for this camera.',
        { field: 'token' }
      )
    await guesses.refund(userId)
    if (!links.reportOf(serial))
      throw new HttpError(
        404,
        'This camera is not connected. Start it, then try again.'
      )
  }

  return async (userId, request) => {
    const { serial, token, timeZone } = request
    const paired = PairingToken.safeParse(token).success
    const outcome = await db.transaction().execute(async (trx) => {
      const bound = await boundCamera(trx, serial)
      if (bound && bound.ownerId !== userId) {
        const pairing = paired && (await findPairing(trx, vault, token))
        const mine = pairing?.userId === userId
        if (mine) await giveVerdict(trx, pairing, 'refused', serial)
        return { verdict: mine && 'refused' }
      }
      await (paired ? provePairing : proveSetupCode)(trx, userId, request)
      const camera =
        bound ?? (await createBinding(trx, vault, { serial, userId, timeZone }))
      return { camera, created: !bound, verdict: paired && 'approved' }
    })

    if (outcome.verdict)
      links.emit(serial, 'verdict', { token, verdict: outcome.verdict })
    if (!outcome.camera) throw new HttpError(409, MESSAGES.otherAccount)
    await links.sendState(serial)
    if (outcome.created)
      await signals.cameraBound.send({ camera: outcome.camera })
    phones.changed([userId], ['cameras', 'pairings'])
    return outcome
  }
}
