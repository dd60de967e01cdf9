// `--camera`: each value becomes a camera that the server keeps, like one added in the app.
import { readdir } from 'node:fs/promises'
import { basename } from 'node:path'
import { UserError, readCameraAddress } from '#protocol'
import { readIdentity } from '../camera/identity.js'
import { boundCamera } from '../server/devices/queries.js'
import { listIpCameras, saveIpCamera } from '../server/ipCameras/queries.js'
import { agentsFolder, identityPath, localIdentity } from './agents.js'
import { inspect } from './ipCameras.js'

const SOURCE_FILE = /^\w{16}\.json$/

/**
 * Takes in the cameras that 0.1.0 ran for `--camera`. It kept only their identities, so each
 * has no connection until `--camera` names it again or Camera Settings gives its address.
 */
export async function adoptFormerSources(parts) {
  const { db, vault, log } = parts
  const files = await readdir(agentsFolder(parts)).catch(() => [])
  const known = (await listIpCameras(db, vault)).map(({ name }) => name)
  for (const file of files.filter((each) => SOURCE_FILE.test(each))) {
    const name = basename(file, '.json')
    if (known.includes(name)) continue
    const identity = await readIdentity(identityPath(parts, name)).catch(
      (error) => log.warn(error.message)
    )
    if (identity && (await boundCamera(db, identity.serial)))
      await saveIpCamera(db, vault, { name, identity, connection: null })
  }
}

/** The camera's name among the server's own. It stays the same when its password changes. */
function nameOf(vault, { address, path, label }) {
  return vault
    .hash('source', address?.replace(/(?<=:\/\/).*@/, '') ?? path ?? label)
    .replace(/\W/g, '')
    .slice(0, 16)
}

/** A camera that has worked before may merely be off, so it is taken as typed if the check fails. */
async function connectionOf(source, described, { isKnown, discovery }) {
  const place = described.kind === 'network' && readCameraAddress(source)
  try {
    if (place) return await inspect({ address: source }, { discovery })
    const { probeSource } = await import('../camera/media/probe.js')
    await probeSource(source)
  } catch (error) {
    if (!isKnown || error.reason === 'login') throw error
  }
  if (!place) return { source: described.path ?? source }
  const { url: address, username, password } = place
  return {
    typed: { address },
    address,
    username,
    password,
    pins: {},
    model: 'IP camera'
  }
}

/** Saves a camera for each `--camera`, and starts all that the server keeps. Returns a line about each. */
export async function saveSources(parts, ipCameras, sources) {
  const { config, db, vault } = parts
  const { describeSource } = await import('../camera/media/source.js')
  const rows = (await listIpCameras(db, vault)).filter((row) => !row.revoked)
  const named = new Map(
    sources.map((source) => [nameOf(vault, describeSource(source)), source])
  )
  let waiting = false

  async function save([name, source]) {
    const described = describeSource(source)
    const flag = vault.hash('source', source)
    const row = rows.find((each) => each.name === name)
    let identity = row?.identity
    // While the value stays the same, what was changed in the app holds.
    if (row?.flag !== flag) {
      const found = await connectionOf(source, described, {
        isKnown: Boolean(row),
        discovery: config.discovery
      })
      identity ??= await localIdentity(parts, name)
      const connection = { ...found, savedAt: Date.now() }
      await saveIpCamera(db, vault, { name, identity, connection, flag })
    }
    waiting ||= !row?.cameraId
    return `Camera ${identity.serial} (${described.label})${row?.cameraId ? ', already added,' : ''} has the setup code ${identity.setupCode}`
  }

  // The others need not wait while a new one is checked.
  await ipCameras.sync([...named.keys()])
  const lines = await Promise.all(
    [...named].map((entry) =>
      save(entry).catch((error) => {
        if (!(error instanceof UserError)) throw error
        return `--camera ${describeSource(entry[1]).label} was left out. ${error.message}`
      })
    )
  )
  await ipCameras.sync([...named.keys()])
  if (waiting)
    lines.push(
      'To add it, choose Add in the app, then the cameras on this network.'
    )
  return lines
}
