import { fork } from 'node:child_process'
import { EventEmitter, once } from 'node:events'
import { existsSync } from 'node:fs'
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { enroll, serverDetails } from '../server/devices/enrolment.js'

const SMARTCAM = fileURLToPath(new URL('smartcam.js', import.meta.url))
const RESTART_MS = 3000

export const agentsFolder = ({ config }) => join(config.data, 'cameras')
export const identityPath = (services, name) =>
  join(agentsFolder(services), `${name}.json`)

/** The identity of a camera that runs beside the server: enrolled once, and pointed at today's port. */
export async function localIdentity(services, name) {
  const path = identityPath(services, name)
  const server = services.localUrl
  const identity = existsSync(path)
    ? {
        ...JSON.parse(await readFile(path, 'utf8')),
        ...(await serverDetails(services, server))
      }
    : await enroll(services, { server })
  await mkdir(agentsFolder(services), { recursive: true, mode: 0o700 })
  await writeFile(`${path}.new`, JSON.stringify(identity, null, 2), {
    mode: 0o600,
    flush: true
  })
  await rename(`${path}.new`, path)
  return { ...identity, path }
}

/**
 * Keeps `smartcam camera` running as a child process, which ends with this one.
 * `settings` travel as variables, which other users of the machine cannot read.
 * The result has `send` and `stop`, and emits the child's `message`s.
 */
export function runAgent(services, identity, settings) {
  const agent = new EventEmitter()
  const inherited = Object.entries(process.env).filter(
    ([name]) => !name.startsWith('SMARTCAM_')
  )
  const own = {
    IDENTITY: identity.path,
    DATA: agentsFolder(services),
    WIFI: 'none',
    LOG_LEVEL: 'warn',
    ...settings
  }
  const env = Object.fromEntries([
    ...inherited,
    ...Object.entries(own).map(([name, value]) => [`SMARTCAM_${name}`, value])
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
      services.log.warn(`Camera ${identity.serial}: ${error.message}`)
    )
    child.once('exit', () => {
      child = null
      if (!stopped) timer = setTimeout(start, RESTART_MS)
    })
  }
  start()

  return Object.assign(agent, {
    send: (message) => Boolean(child?.connected && child.send(message)),
    async stop() {
      stopped = true
      clearTimeout(timer)
      if (child?.kill()) await once(child, 'exit')
    }
  })
}
