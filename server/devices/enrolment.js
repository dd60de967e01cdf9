import { createPublicKey, randomBytes, randomInt } from 'node:crypto'
import { AgentReport, CODE_LETTERS, UserError, homeKeyId } from '#protocol'
import { cleanSetupCode, keysOfSetupCode } from '../../protocol/stock.js'
import { insertRows, updateRows } from '../database/rows.js'
import { openAuthority } from '../tls/authority.js'
import { currentHomeKey, sealCameraKey } from './keys.js'
import { selectDevices } from './queries.js'

const randomLetters = (count) =>
  Array.from(
    { length: count },
    () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]
  ).join('')

const setupCodeHash = (vault, typed) =>
  vault.hash('setup code', cleanSetupCode(typed))

/** A stock camera made its own code, which the server knows only by the key that it gives. */
export const hasSetupCode = (vault, device, typed) =>
  device.publicKey
    ? device.publicKey === keysOfSetupCode(typed)?.publicKey
    : device.setupCodeHash === setupCodeHash(vault, typed)

/** The part of an identity that says where the server is and how to know it. */
export const serverDetails = async (home, server, authority) => ({
  server,
  authority:
    authority ??
    (server.startsWith('https:') ? (await openAuthority(home)).root : null)
})

/** A camera's keys, and the columns of `devices` that record them. */
async function issueKeys(db, vault, known) {
  const keys = {
    secret: randomBytes(32).toString('hex'),
    homeKey: await currentHomeKey(db, vault),
    firmwareKey: createPublicKey(vault.firmwareSigner).export({
      type: 'spki',
      format: 'pem'
    })
  }
  const report = {
    ...AgentReport.parse({}),
    ...known,
    homeKeyId: homeKeyId(keys.homeKey)
  }
  const columns = {
    secretHash: vault.hash('device', keys.secret),
    report: JSON.stringify(report),
    lastSeen: Date.now()
  }
  return { keys, columns }
}

/**
 * Registers a new camera and returns its identity. Its secret and setup code stay here only as
 * hashes. `report` is what is known of it before it connects.
 */
export async function enroll(home, { server, authority, report }) {
  const { db, vault } = home
  const { keys, columns } = await issueKeys(db, vault, report)
  const serial = `SC-${randomLetters(8)}`
  const setupCode = `${randomLetters(4)}-${randomLetters(4)}`
  const details = await serverDetails(home, server, authority)
  await insertRows(db, 'devices', {
    ...columns,
    serial,
    setupCodeHash: setupCodeHash(vault, setupCode),
    cameraKey: sealCameraKey(vault, keys.secret)
  })
  return { serial, setupCode, ...keys, ...details }
}

/** Registers a stock camera, and returns the part of its identity that it cannot make itself. */
export async function enrollStock(trx, vault, { serial, publicKey, model }) {
  const { keys, columns } = await issueKeys(trx, vault, model && { model })
  await trx
    .insertInto('devices')
    .values({ ...columns, serial, publicKey, setupCodeHash: '' })
    .onConflict((conflict) => conflict.column('serial').doUpdateSet(columns))
    .execute()
  return keys
}

/** Refuses this camera's credentials from now on, and so changes the home key. Its events stay with its owner. */
export async function revoke({ db }, serial) {
  const result = await updateRows(db, 'devices', { serial }, { revoked: 1 })
  if (!result.numUpdatedRows)
    throw new UserError(
      `No camera has the serial ${serial}. Run smartcam cameras to list them.`
    )
}

export async function listDevices({ db, vault }) {
  const rows = await selectDevices(db)
    .select('name')
    .orderBy('devices.serial')
    .execute()
  return rows.map(({ serial, revoked, name }) => ({
    serial,
    revoked: Boolean(revoked),
    name: name && vault.open(name)
  }))
}
