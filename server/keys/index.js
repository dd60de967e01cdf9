import { randomBytes } from 'node:crypto'
import { existsSync, readdirSync } from 'node:fs'
import { readFile, writeFile } from 'node:fs/promises'
import { join, resolve } from 'node:path'
import { UserError } from '#protocol'
import { RESTORE_ADVICE, sqlitePath } from '../database/index.js'
import { findRow, insertRows } from '../database/rows.js'
import { createVault } from './vault.js'

const KEY_TEXT = /^[0-9a-f]{64}$/i

export const keyPath = ({ keyFile, data }) =>
  keyFile ?? join(data, 'server.key')

/** The vault for a key file, or null when there is no such file. */
export async function readVault(path) {
  // Pasted from a password manager, it would be shown in messages as a file's name.
  if (KEY_TEXT.test(path.trim()))
    throw new UserError(
      'That is the key itself. Save it in a file, and give the name of the file.'
    )
  let text
  try {
    text = (await readFile(path, 'utf8')).trim()
  } catch (error) {
    if (error.code === 'ENOENT') return null
    throw new UserError(
      `Cannot read the key file ${path} (${error.code}). Check its name and permissions.`
    )
  }
  if (!KEY_TEXT.test(text))
    throw new UserError(
      `The key file ${path} is damaged: a key is one line of 64 digits and letters a to f. Put back your copy of it.`
    )
  return createVault(Buffer.from(text, 'hex'))
}

async function createKey(path) {
  try {
    await writeFile(path, `${randomBytes(32).toString('hex')}\n`, {
      flag: 'wx', // never replaces a key
      mode: 0o600,
      flush: true
    })
  } catch ({ code }) {
    throw new UserError(
      `Cannot write the key file ${path} (${code}). Give --key-file a place in a folder that this user can write to.`
    )
  }
  return readVault(path)
}

/** An empty database in a folder that a home has used is a lost one, or the wrong one. */
function refuseLostDatabase({ data, database }) {
  const clips = join(data, 'clips')
  const used =
    ['server.key', 'server.lock'].some((name) =>
      existsSync(join(data, name))
    ) ||
    (existsSync(clips) && readdirSync(clips).some((name) => name.length === 2))
  if (!used || database === ':memory:') return
  const problem = database
    ? 'the database is empty. Check --database'
    : `its database ${sqlitePath(resolve(data))} is missing or empty. If it uses PostgreSQL, give its --database`
  throw new UserError(
    `${resolve(data)} holds a home's key or clips, but ${problem}. ${RESTORE_ADVICE} For a new home, choose another --data.`
  )
}

/** Names a key without revealing it. */
export const fingerprint = (vault) => vault.hash('key', 'fingerprint')

/** Makes a key for a new database; otherwise insists on the key that the data was written with. */
export const openVault = (db, config) =>
  db.transaction().execute(async (trx) => {
    const path = keyPath(config)
    const expected = await findRow(trx, 'meta', { name: 'key' })
    const found = await readVault(path)
    if (!expected) {
      refuseLostDatabase(config)
      if (config.mustExist)
        throw new UserError(
          "No server has used this database. Give the server's own --data and --database."
        )
      const vault = found ?? (await createKey(path))
      await insertRows(trx, 'meta', { name: 'key', value: fingerprint(vault) })
      return vault
    }
    if (!found)
      throw new UserError(
        `The key file ${path} is missing, and the stored data cannot be read without it. Put back your copy, or point to it with --key-file.`
      )
    if (fingerprint(found) !== expected.value)
      throw new UserError(
        `The key in ${path} is not the one that this data was encrypted with. Put back the right file, or point to it with --key-file.`
      )
    return found
  })
