import { existsSync } from 'node:fs'
import {
  chmod,
  copyFile,
  mkdir,
  mkdtemp,
  readFile,
  readdir,
  rename,
  rm,
  writeFile
} from 'node:fs/promises'
import { join, resolve } from 'node:path'
import { UserError } from '#protocol'
import { openDatabase, sqlitePath } from '../database/index.js'
import { findRow } from '../database/rows.js'
import { fingerprint, keyPath, readVault } from '../keys/index.js'
import { StoreDown, StoreFull } from '../storage/errors.js'
import { purgeSome } from '../storage/purge.js'
import { storeFor } from '../storage/stores.js'
import { copyObjects, reportDamage } from './objects.js'
import { atOneMoment, copyTables, describeTables } from './tables.js'

/** The identities of cameras that run beside the server. They hold secrets, so they travel sealed. */
const IDENTITIES = 'cameras.sealed'
const identitiesFolder = (data) => join(data, 'cameras')

async function readIdentities(data) {
  const folder = identitiesFolder(data)
  const names = existsSync(folder)
    ? (await readdir(folder)).filter((name) => name.endsWith('.json'))
    : []
  return Promise.all(
    names.map(async (name) => [
      name,
      await readFile(join(folder, name), 'utf8')
    ])
  )
}

const explained = (action) => (error) => {
  if (
    error.syscall ||
    error instanceof StoreDown ||
    error instanceof StoreFull ||
    error.code?.startsWith?.('SQLITE_')
  )
    throw new UserError(
      `The ${action} stopped (${error.message}). Put that right, then run it again.`
    )
  throw error
}

async function withDatabase(options, work) {
  const db = await openDatabase(options)
  return work(db).finally(() => db.destroy())
}

async function writeBackup(home, folder) {
  const { config, vault, log } = home
  await writeFile(
    join(folder, IDENTITIES),
    vault.seal(JSON.stringify(await readIdentities(config.data))),
    { flush: true }
  )
  return withDatabase({ data: folder, log }, async (copy) => {
    const tables = await describeTables(copy)
    await copy
      .transaction()
      .execute((trx) =>
        atOneMoment(home, (source) => copyTables(tables, source, trx))
      )
    // What the server is still purging is deleted already, and must not be kept.
    while (await purgeSome(copy));
    const { copied, failed } = await copyObjects(
      { db: copy, vault },
      storeFor(config),
      storeFor({ data: folder })
    )
    return { copied, damaged: await reportDamage(home.db, failed) }
  })
}

/**
 * Writes everything but the key to a new folder, which appears only once it is finished.
 * Gives the number of objects `copied`, and those that were `damaged`.
 */
export async function backUp(home, destination) {
  const folder = resolve(destination)
  const failed = explained('backup')
  if (existsSync(folder) && (await readdir(folder).catch(failed)).length)
    throw new UserError(
      `${folder} is not empty. Name a new folder for each backup.`
    )
  await mkdir(join(folder, '..'), { recursive: true }).catch(failed)
  const draft = await mkdtemp(`${folder}.unfinished-`).catch(failed)
  try {
    const objects = await writeBackup(home, draft)
    await rename(draft, folder)
    return objects
  } catch (error) {
    await rm(draft, { recursive: true, force: true })
    failed(error)
  }
}

async function checkKey(copy, path) {
  const vault = await readVault(path)
  if (!vault)
    throw new UserError(
      `There is no key at ${path}, and a backup cannot be read without it. Give your copy with --key.`
    )
  const { value } = await findRow(copy, 'meta', { name: 'key' })
  if (fingerprint(vault) !== value)
    throw new UserError(
      `The key in ${path} is not the one that this backup was encrypted with. Give the right one with --key.`
    )
  return vault
}

async function fill(db, copy, { config, folder, key }) {
  const vault = await checkKey(copy, key)
  const placed = await readVault(keyPath(config))
  const used = await db.selectFrom('meta').select('name').executeTakeFirst()
  if (used || (placed && fingerprint(placed) !== fingerprint(vault)))
    throw new UserError(
      'A server has already used this folder or database, and restoring would overwrite it. Name an empty one with --data or --database.'
    )

  const { copied, failed } = await copyObjects(
    { db: copy, vault },
    storeFor({ data: folder }),
    storeFor(config)
  )
  await mkdir(identitiesFolder(config.data), { recursive: true, mode: 0o700 })
  for (const [name, text] of JSON.parse(
    vault.open(await readFile(join(folder, IDENTITIES), 'utf8'))
  ))
    await writeFile(join(identitiesFolder(config.data), name), text, {
      mode: 0o600,
      flush: true
    })
  if (!placed)
    await writeFile(keyPath(config), await readFile(key), {
      mode: 0o600,
      flush: true
    })
  // The rows come last and together, so a restore that was cut off can be run again.
  const tables = await describeTables(copy)
  await db.transaction().execute((trx) => copyTables(tables, copy, trx))
  return { copied, damaged: failed }
}

/** Fills an empty data folder or database from a backup, which stays as it is. */
export async function restore(config, folder, key = keyPath(config)) {
  if (![sqlitePath(folder), join(folder, IDENTITIES)].every(existsSync))
    throw new UserError(
      `${folder} is not a backup. Name the folder that smartcam backup wrote.`
    )
  const failed = explained('restore')
  await mkdir(config.data, { recursive: true, mode: 0o700 }).catch(failed)
  // An older backup is migrated in a copy.
  const scratch = await mkdtemp(join(config.data, 'restoring-')).catch(failed)
  try {
    await copyFile(sqlitePath(folder), sqlitePath(scratch))
    await chmod(sqlitePath(scratch), 0o600)
    return await withDatabase({ data: scratch, log: config.log }, (copy) =>
      withDatabase(config, (db) => fill(db, copy, { config, folder, key }))
    )
  } catch (error) {
    failed(error)
  } finally {
    await rm(scratch, { recursive: true, force: true })
  }
}
