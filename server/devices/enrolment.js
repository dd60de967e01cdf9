import { createPublicKey, randomBytes, randomInt } from 'node:crypto'
import { UserError } from '#protocol'
import { openAuthority } from '../tls/authority.js'

// Crockford's alphabet, which leaves out the letters that people misread.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'
const randomLetters = (count) =>
  Array.from(
    { length: count },
    () => ALPHABET[randomInt(ALPHABET.length)]
  ).join('')

/** Forgives case, spaces, dashes and look-alike letters. */
export const setupCodeHash = (vault, typed) =>
  vault.hash(
    'setup code',
    typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[\s\p{Pd}]/gu, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1')
  )

const FIRST_REPORT = {
  model: 'Camera',
  firmwareVersion: 'unknown',
  capabilities: {
    microphone: false,
    speaker: false,
    wifi: false,
    light: false
  },
  pairing: false,
  video: false
}

/** The part of an identity that says where the server is and how to know it. */
export const serverDetails = async (store, server, authority) => ({
  server,
  authority:
    authority ??
    (server.startsWith('https:') ? (await openAuthority(store)).root : null)
})

/** Registers a new camera and returns its identity. Only hashes of its secrets stay here. */
export async function enroll(store, { server, authority }) {
  const { db, vault } = store
  const identity = {
    serial: `SC-${randomLetters(8)}`,
    setupCode: `${randomLetters(4)}-${randomLetters(4)}`,
    secret: randomBytes(32).toString('hex'),
    homeKey: vault.homeKey,
    ...(await serverDetails(store, server, authority)),
    firmwareKey: createPublicKey(vault.firmwareSigner).export({
      type: 'spki',
      format: 'pem'
    })
  }
  await db
    .insertInto('devices')
    .values({
      serial: identity.serial,
      secretHash: vault.hash('device', identity.secret),
      setupCodeHash: setupCodeHash(vault, identity.setupCode),
      report: JSON.stringify(FIRST_REPORT),
      lastSeen: Date.now()
    })
    .execute()
  return identity
}

/** Refuses this camera's credentials from now on. Its events stay with its owner. */
export async function revoke({ db }, serial) {
  const { numUpdatedRows } = await db
    .updateTable('devices')
    .set({ revoked: 1 })
    .where('serial', '=', serial)
    .executeTakeFirst()
  if (!numUpdatedRows)
    throw new UserError(
      `No camera has the serial ${serial}. Run smartcam cameras to list them.`
    )
}

export async function listDevices({ db, vault }) {
  const rows = await db
    .selectFrom('devices')
    .leftJoin('cameras', 'cameras.boundSerial', 'devices.serial')
    .select(['devices.serial', 'revoked', 'name'])
    .orderBy('devices.serial')
    .execute()
  return rows.map(({ serial, revoked, name }) => ({
    serial,
    revoked: Boolean(revoked),
    name: name && vault.open(name)
  }))
}
