import { randomBytes } from 'node:crypto'
import { isIPv4 } from 'node:net'
import {
  MAX_SPARE_KEYS,
  MESSAGES,
  PAIRING_LIFE_MS,
  TOKEN_BYTES,
  pairingKey,
  serialOf
} from '#protocol'
import { agreeWithCamera, keysOfSetupCode } from '../../protocol/stock.js'
import { readReport } from '../cameras/stored.js'
import { insertRows } from '../database/rows.js'
import { currentHomeKey, holdsHomeKey } from '../devices/keys.js'
import { findDevice, selectDevices } from '../devices/queries.js'
import { HttpError, notFound } from '../http/errors.js'
import { createLimit } from '../http/limits.js'
import { isoTime } from '../ids.js'
import { hostOf } from '../tls/names.js'
import { tokenHash } from './queries.js'

// A camera that crashed just as it was approved can still learn so when it returns.
const REMEMBER_MS = 30 * 24 * 3_600_000

/** Throws unless `userId` may enrol this stock camera, which may be known from an earlier try. */
export function checkStockDevice(device, publicKey, userId) {
  if (!device) return
  if (device.revoked || device.publicKey !== publicKey)
    throw new HttpError(409, MESSAGES.revoked)
  if (device.ownerId && device.ownerId !== userId)
    throw new HttpError(409, MESSAGES.otherAccount)
}

export function keysOfTypedCode(code, field) {
  const keys = keysOfSetupCode(code)
  if (keys) return keys
  throw new HttpError(
    400,
    'That setup code is not right. It has six groups of four letters and digits.',
    { field }
  )
}

/** Returns `startPairing(userId, body, server)`, where `server` is the address that cameras should use. */
export function createPairingStarter({ db, vault, links }) {
  const starts = createLimit({ max: 600, seconds: 3600, what: 'setups' })

  /** A key for every camera that holds the home key, and for the first few `devices` that do not. */
  async function keyFor(devices) {
    const token = randomBytes(TOKEN_BYTES).toString('hex')
    const homeKey = await currentHomeKey(db, vault)
    const reportOf = (device) =>
      links.reportOf(device.serial) ?? readReport(device)
    const behind = devices.filter(
      (device) => !holdsHomeKey(vault, reportOf(device), homeKey)
    )
    // An agent of 0.1.0 knows no key but the first home key.
    const spares = behind
      .filter(({ cameraKey }) => cameraKey)
      .filter(({ serial }) => !links.reportOf(serial) || isCurrent(serial))
      .slice(0, MAX_SPARE_KEYS)
      .map(({ cameraKey }) => vault.open(cameraKey))
    return {
      token,
      key: pairingKey(homeKey, token, spares),
      reachesAny: spares.length > 0 || behind.length < devices.length,
      allReadAddresses: devices.every((device) => reportOf(device).homeKeyId)
    }
  }
  const isCurrent = (serial) => Boolean(links.reportOf(serial).homeKeyId)

  async function forAnyCamera(userId, newOnly) {
    const devices = await selectDevices(db)
      .where('revoked', '=', 0)
      .orderBy('lastSeen', 'desc')
      .execute()
    const { token, key } = await keyFor([
      ...devices.filter(({ ownerId }) => !ownerId),
      ...devices.filter(({ ownerId }) => !newOnly && ownerId === userId)
    ])
    return { token, key, scope: { newOnly } }
  }

  async function forOwnedCameras(userId, cameraIds, server) {
    const owned = await selectDevices(db)
      .where('ownerId', '=', userId)
      .execute()
    const devices = [...new Set(cameraIds)].map((id) => {
      const device = owned.find(({ cameraId }) => cameraId === id)
      if (!device) throw notFound('camera')
      if (device.revoked) throw new HttpError(409, MESSAGES.revoked)
      return device
    })
    const { token, key, reachesAny, allReadAddresses } = await keyFor(devices)
    if (!reachesAny)
      throw new HttpError(
        409,
        'This camera has only the key that a revoked camera knows. Connect it once, by cable or its old network, and update its firmware.'
      )
    const serials = devices.map(({ serial }) => serial)
    for (const serial of serials) links.emit(serial, 'begin-pairing', {})
    // These cameras know the server's names. Only a number may have changed with the router.
    const tellsAddress = allReadAddresses && isIPv4(hostOf(server))
    return {
      token,
      key,
      server: tellsAddress ? server : null,
      scope: { serials }
    }
  }

  async function forStockCamera(userId, { publicKey, timeZone }, server) {
    const serial = serialOf(publicKey)
    const device = await findDevice(db, serial)
    checkStockDevice(device, publicKey, userId)
    // Once it has connected it belongs to this home, and opens only the home's messages.
    if (device?.cameraKey) return forAnyCamera(userId, true)
    let agreed
    try {
      agreed = agreeWithCamera(publicKey)
    } catch {
      throw new HttpError(400, "This is not a camera's public key.")
    }
    const { token, key, offerKey, proof, serverKey } = agreed
    const stock = { publicKey, proof, serverKey, timeZone }
    return { token, key, offerKey, server, serial, scope: { stock } }
  }

  function choose(userId, body, server) {
    const { newOnly, cameraIds, setupCode, timeZone } = body
    if (cameraIds) return forOwnedCameras(userId, cameraIds, server)
    const publicKey =
      setupCode === undefined
        ? body.publicKey
        : keysOfTypedCode(setupCode, 'setupCode').publicKey
    return publicKey
      ? forStockCamera(userId, { publicKey, timeZone }, server)
      : forAnyCamera(userId, newOnly)
  }

  return async function startPairing(userId, body, server) {
    await starts.take(userId)
    const { scope, ...pairing } = await choose(userId, body, server)
    const expiresAt = Date.now() + PAIRING_LIFE_MS
    await db
      .deleteFrom('pairings')
      .where('expiresAt', '<', Date.now() - REMEMBER_MS)
      .execute()
    await insertRows(db, 'pairings', {
      tokenHash: tokenHash(vault, pairing.token),
      userId,
      expiresAt,
      scope: vault.seal(JSON.stringify(scope))
    })
    return {
      server: null,
      serial: null,
      ...pairing,
      expiresAt: isoTime(expiresAt)
    }
  }
}
