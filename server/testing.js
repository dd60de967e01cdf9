import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import pino from 'pino'
import { io } from 'socket.io-client'
import { buildPlayer } from '../scripts/player.js'
import { hashPassword } from './accounts/passwords.js'
import { createSession } from './accounts/sessions.js'
import { createUser } from './accounts/users.js'
import { enroll } from './devices/enrolment.js'
import { newId } from './ids.js'

// So that one test file can be run by itself, straight after a change to the player.
await buildPlayer()

export const PASSWORD = 'tulip-river-42'
let passwordHash

// Loaded on first use: most journeys run their server in another process.
const startServer = async (options) =>
  (await import('./index.js')).startServer(options)

/**
 * Polls until `check` returns something truthy without throwing, and returns it.
 * The longer it has waited, the less often it asks.
 */
export async function until(
  check,
  { timeout = 90_000, every = 25, what = check } = {}
) {
  const start = performance.now()
  let cause
  for (;;) {
    const result = await Promise.resolve()
      .then(check)
      .catch((error) => void (cause = error))
    if (result) return result
    const waited = performance.now() - start
    if (waited > timeout) {
      const last = cause ? `\nThe last error: ${cause.message ?? cause}` : ''
      throw new Error(`Gave up waiting for ${what}${last}`, { cause })
    }
    await sleep(Math.max(every, Math.min(waited / 20, 150)))
  }
}

/** `get`, `post`… give `{status, headers, body}`; `ok.get`… give the body, or throw on a refusal. */
export function apiClient(url, authorization, send = fetch) {
  async function call(method, path, body, headers) {
    const json = body !== undefined && !(body instanceof Uint8Array)
    const response = await send(new URL(path, url), {
      method,
      headers: {
        ...(authorization && { authorization }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers
      },
      body: json ? JSON.stringify(body) : body
    })
    const bytes = Buffer.from(await response.arrayBuffer())
    const isJson =
      bytes.length && response.headers.get('content-type')?.includes('json')
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes) : bytes
    }
  }
  async function insist(method, path, ...rest) {
    const { status, body } = await call(method, path, ...rest)
    if (status >= 300)
      throw new Error(
        `${method} ${path} gave ${status}: ${body.message ?? body}`
      )
    return body
  }
  const verbs = (run) =>
    Object.fromEntries(
      ['get', 'post', 'put', 'patch', 'delete'].map((verb) => [
        verb,
        (...args) => run(verb.toUpperCase(), ...args)
      ])
    )
  return { ...verbs(call), call, ok: verbs(insist) }
}

/** A connected socket.io client whose `received(event)` lists the payloads so far. */
export async function connectSocket(url, auth, options) {
  const socket = io(url, {
    auth,
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options
  })
  const seen = []
  socket.onAny((event, payload) => seen.push({ event, payload }))
  socket.received = (name) =>
    seen.filter(({ event }) => event === name).map(({ payload }) => payload)
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject)
  ).catch((error) => {
    socket.close()
    throw error
  })
  return socket
}

export const REPORT = {
  model: 'Test camera',
  firmwareVersion: '0.1.0',
  capabilities: { microphone: true, speaker: true, wifi: true, light: true },
  pairing: true,
  video: true
}

/**
 * Options for an empty database and clip store on the services that
 * SMARTCAM_TEST_DATABASE and SMARTCAM_TEST_S3 name; none when they are unset.
 */
export async function testStores() {
  const { SMARTCAM_TEST_DATABASE: postgres, SMARTCAM_TEST_S3: s3 } = process.env
  const name = `test_${newId()}`
  const options = {}
  if (postgres) {
    const { default: pg } = await import('pg')
    const client = new pg.Client(postgres)
    await client.connect()
    await client.query(`create database ${name}`).finally(() => client.end())
    options.database = new URL(`/${name}`, postgres).href
  }
  if (s3) {
    const url = new URL(s3)
    url.pathname = `${url.pathname.replace(/\/$/, '')}/${name}`
    options.s3 = url.href
  }
  return options
}

/** A server in this process, on a free port and an empty folder, which ends with the test `t`. */
export async function startTestServer(t, options = {}) {
  const data = await mkdtemp(join(tmpdir(), 'smartcam-'))
  const printed = []
  const sockets = []
  const settings = {
    data,
    port: 0,
    log: pino({ level: 'error' }),
    print: (line) => printed.push(line),
    // A slow disk must not leave a test's event without its thumbnail.
    thumbnailWaitMs: 60_000,
    ...(await testStores()),
    ...options
  }
  const server = { ...(await startServer(settings)), data, printed, settings }
  t.after(async () => {
    sockets.forEach((socket) => socket.close())
    await server.close()
    await rm(data, { recursive: true, force: true })
  })
  const connect = async (path, auth) => {
    const socket = await connectSocket(server.url + path, auth)
    sockets.push(socket)
    return socket
  }
  const inTransaction = (work) =>
    server.parts.db
      .transaction()
      .execute((trx) => work(trx, server.parts.vault))

  /** Another phone of this user. */
  async function signIn({ id, contact }) {
    const token = await inTransaction((trx, vault) =>
      createSession(trx, vault, id, 'Test phone')
    )
    return {
      id,
      contact,
      token,
      ...apiClient(server.url, `Bearer ${token}`),
      connect: () => connect('', { token })
    }
  }

  /** An enrolled, connected, scripted camera. */
  async function device(report) {
    const identity = await enroll(server.parts, { server: server.url })
    const { serial, secret } = identity
    const scripted = {
      ...identity,
      identity,
      ...apiClient(server.url, `Camera ${serial}:${secret}`)
    }
    scripted.connect = async () => {
      scripted.socket = await connect('/agent', {
        serial,
        secret,
        report: { ...REPORT, ...report }
      })
      if (!scripted.state()) await once(scripted.socket, 'state')
    }
    scripted.state = () => scripted.socket.received('state').at(-1)
    await scripted.connect()
    return scripted
  }

  return Object.assign(server, {
    ...apiClient(server.url),
    signIn,
    device,
    /** Stops and starts again on the same port and data. */
    async restart(changes) {
      await server.close()
      Object.assign(
        server,
        await startServer({
          ...settings,
          port: Number(new URL(server.url).port),
          ...changes
        })
      )
    },
    /** A signed-in account whose password is PASSWORD. `contact` is in its stored spelling. */
    async user(contact = `${newId()}@example.com`) {
      passwordHash ??= await hashPassword(PASSWORD)
      const { id } = await inTransaction((trx, vault) =>
        createUser(trx, vault, { contact, passwordHash })
      )
      return signIn({ id, contact })
    },
    /** A Camera that `owner` has added, with its scripted `device`. */
    async camera(owner, { name, report } = {}) {
      const scripted = await device(report)
      let camera = await owner.ok.post('/cameras/bind', {
        serial: scripted.serial,
        token: scripted.setupCode
      })
      if (name) camera = await owner.ok.patch(`/cameras/${camera.id}`, { name })
      return { ...camera, device: scripted }
    }
  })
}
