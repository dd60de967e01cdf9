import { fork } from 'node:child_process'
import { EventEmitter, once } from 'node:events'
import { existsSync } from 'node:fs'
import { mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { UserError } from '#protocol'
import { readIdentity } from '../camera/identity.js'
import { enroll, serverDetails } from '../server/devices/enrolment.js'
import { writeWhole } from '../server/files.js'
import { isOurs, variableFor } from './variables.js'

const SMARTCAM = fileURLToPath(new URL('smartcam.js', import.meta.url))
const RESTART_MS = 3000

export const agentsFolder = ({ config }) => join(config.data, 'cameras')
export const identityPath = (parts, name) =>
  join(agentsFolder(parts), `${name}.json`)

async function savedIdentity({ db }, path) {
  if (!existsSync(path)) return null
  const identity = await readIdentity(path)
  const known = await db
    .selectFrom('devices')
    .select('revoked')
    .where('serial', '=', identity.serial)
    .executeTakeFirst()
  // It is not replaced: its camera and events may be in a database that was left out by mistake.
  if (!known)
    throw new UserError(
      `This database does not know the camera in ${path}. Give the server's own --database, or remove that file to start the camera anew.`
    )
  // Its agent could never connect again, so the source starts over as a new camera.
  return known.revoked ? null : identity
}

/** The identity of a camera that runs beside the server: enrolled once, and pointed at today's port. */
export async function localIdentity(parts, name) {
  const path = identityPath(parts, name)
  const server = parts.addresses.localUrl
  const saved = await savedIdentity(parts, path)
  const identity = saved
    ? { ...saved, ...(await serverDetails(parts, server)) }
    : await enroll(parts, { server })
  await mkdir(agentsFolder(parts), { recursive: true, mode: 0o700 })
  await writeWhole(path, JSON.stringify(identity, null, 2), { mode: 0o600 })
  return { ...identity, path }
}

/**
 * Keeps `smartcam camera` running as a child process, which ends with this one.
 * `settings` travel as variables, which other users of the machine cannot read.
 * The result has `send` and `stop`, and emits the child's `message`s.
 */
export function runAgent(parts, identity, settings) {
  const agent = new EventEmitter()
  const inherited = Object.entries(process.env).filter(
    ([name]) => !isOurs(name.toUpperCase())
  )
  const own = {
    IDENTITY: identity.path,
    DATA: agentsFolder(parts),
    WIFI: 'none',
    LOG_LEVEL: 'warn',
    ...settings
  }
  const env = Object.fromEntries([
    ...inherited,
    ...Object.entries(own).map(([name, value]) => [variableFor(name), value])
  ])
  let child, timer
  let stopped = false

  function start() {
    child = fork(SMARTCAM, ['camera'], {
      env,
      execArgv: [],
      serialization: 'advanced'
    })
    child.on('message', (message) => agent.emit('message', message))
    child.on('error', (error) =>
      parts.log.warn(`Camera ${identity.serial}: ${error.message}`)
    )
    child.once('exit', () => {
      child = null
      if (!stopped) timer = setTimeout(start, RESTART_MS)
    })
  }
  start()

  return Object.assign(agent, {
    /** False while the child is not running. */
    send(message) {
      if (!child?.connected) return false
      // Its own result is false for a large message too, which is merely queued.
      child.send(message)
      return true
    },
    async stop() {
      stopped = true
      clearTimeout(timer)
      if (child?.kill()) await once(child, 'exit')
    }
  })
}
