import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import { isDeepStrictEqual } from 'node:util'
import { UserError } from '#protocol'
import { readIdentity } from '../camera/identity.js'
import { connect, forkPeer } from '../camera/rpc.js'
import { keepRunning } from '../protocol/retry.js'
import { findRow } from '../server/database/rows.js'
import { enroll, serverDetails } from '../server/devices/enrolment.js'
import { writeWhole } from '../server/files.js'
import { isOurs } from './variables.js'

const HOST = new URL('host.js', import.meta.url)
const PULSE_MS = 10_000
const ANSWER_MS = 45_000

export const agentsFolder = ({ config }) => join(config.data, 'cameras')
export const identityPath = (parts, name) =>
  join(agentsFolder(parts), `${name}.json`)

async function savedIdentity({ db }, path) {
  if (!existsSync(path)) return null
  const identity = await readIdentity(path)
  const known = await findRow(db, 'devices', { serial: identity.serial })
  // It is not replaced: its camera and events may be in a database that was left out by mistake.
  if (!known)
    throw new UserError(
      `This database does not know the camera in ${path}. Give the server's own --database, or remove that file to start the camera anew.`
    )
  // Its agent could never connect again, so the source starts over as a new camera.
  return known.revoked ? null : identity
}

/** The identity of a camera that runs beside the server: it is enrolled once. */
export async function localIdentity(parts, name) {
  const identity =
    (await savedIdentity(parts, identityPath(parts, name))) ??
    (await enroll(parts, { server: parts.addresses.localUrl }))
  return writeIdentity(parts, name, identity)
}

/** Writes an identity file that points at today's port, and gives the identity with its `path`. */
export async function writeIdentity(parts, name, saved) {
  const path = identityPath(parts, name)
  const details = await serverDetails(parts, parts.addresses.localUrl)
  const identity = { ...saved, ...details, path: undefined }
  await mkdir(agentsFolder(parts), { recursive: true, mode: 0o700 })
  await writeWhole(path, JSON.stringify(identity, null, 2), { mode: 0o600 })
  return { ...identity, path }
}

/**
 * Runs the server's own cameras, all in one child process (host.js) that ends with this one.
 * The process starts with the first camera, and again if it dies or stops answering.
 */
export function createAgents({ folder, log }) {
  const wanted = new Map()
  let host = null
  let keeper = null

  async function runHost(signal) {
    // The server's settings hold secrets that no camera needs.
    const variables = Object.entries(process.env).filter(
      ([name]) => !isOurs(name.toUpperCase())
    )
    const child = forkPeer(HOST, { env: Object.fromEntries(variables) })
    const offered = { log: (level, text) => log[level](text) }
    host = connect(child, offered, { timeoutMs: ANSWER_MS })
    // Options go through the channel: they may hold a password, and arguments are public.
    wanted.forEach((options, serial) => host.notify('run', serial, options))
    const pulse = setInterval(
      () => host.call('ping').catch(() => child.kill('SIGKILL')),
      PULSE_MS
    )
    const leave = () => child.kill()
    signal.addEventListener('abort', leave)
    try {
      const [code, killedBy] = await once(child, 'exit')
      throw new Error(`it ended with ${killedBy ?? `code ${code}`}`)
    } finally {
      clearInterval(pulse)
      signal.removeEventListener('abort', leave)
    }
  }

  return {
    /** Starts a camera with the options of `startCamera`, or restarts it if they have changed. */
    run({ serial, path }, given) {
      const options = { identity: path, data: folder, wifi: 'none', ...given }
      if (isDeepStrictEqual(options, wanted.get(serial))) return
      wanted.set(serial, options)
      host?.notify('run', serial, options)
      keeper ??= keepRunning(runHost, {
        onFailure: ({ message }) =>
          log.error(`The cameras' process will start again: ${message}`)
      })
    },

    async stop(serial) {
      if (!wanted.delete(serial)) return
      // If the process has ended, so has the camera.
      await host?.call('stop', serial).catch(() => null)
    },

    /** Calls a function of a running camera, such as a practice camera's `perceive`. */
    async call(serial, name, ...args) {
      if (!host || !wanted.has(serial)) throw new Error('it is not running')
      return host.call('call', serial, name, ...args)
    },

    close: async () => keeper?.stop()
  }
}
