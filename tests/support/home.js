import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import pLimit from 'p-limit'
import { withHome } from '../../cli/home.js'
import { enroll as enrollCamera } from '../../server/devices/enrolment.js'
import { newId } from '../../server/ids.js'
import {
  PASSWORD,
  apiClient,
  connectSocket,
  testStores,
  until
} from '../../server/testing.js'
import { IN_TEST, defer, startSmartcam, tempFolder } from './processes.js'

// Two SQLite connections in one thread would wait for each other.
const oneAtATime = pLimit(1)

const flags = (options) =>
  Object.entries(options).flatMap(([name, value]) =>
    value === undefined ? [] : [`--${name}`, value]
  )
const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')

/** The newest verification code that a server has printed for a contact. */
export function printedCode(program, contact) {
  const pattern = new RegExp(
    `code for ${escapeRegExp(contact)}: (\\d{6})`,
    'gi'
  )
  return until(() => [...program.output.matchAll(pattern)].at(-1)?.[1], {
    what: `a code for ${contact}`
  })
}

/** Node's option to run this module as it starts. */
const runFirst = (source) =>
  `--import=data:text/javascript,${encodeURIComponent(source)}`

/** Variables that make a Node process change some of EVENT_TIMING as it starts. */
function withTiming(timing) {
  if (!timing) return {}
  const script = `import { EVENT_TIMING } from '${import.meta.resolve('#protocol')}'
    Object.assign(EVENT_TIMING, ${JSON.stringify(timing)})`
  return { NODE_OPTIONS: runFirst(script) }
}

// The model is half of an agent's work, and generated scenes hold nothing for it to find.
const SKIP_MODEL = `import { sharedModel } from '${import.meta.resolve('../../camera/detect/model/index.js')}'
  sharedModel.findFigures = async () => []`

/** For a test that only needs some event to end. */
export const QUICK_EVENTS = { tail: 3000 }

/**
 * A real `smartcam serve` on a free port and an empty folder, with what tests do to one.
 * `timing` shortens parts of EVENT_TIMING, for the server and all its cameras.
 */
export async function startHome(t, { args = [], env, timing } = {}) {
  const folder = await tempFolder(t)
  const data = join(folder, 'server')
  const { database, s3 } = await testStores()
  const storeArgs = flags({ data, database })
  const home = { folder, data, database, storeArgs }

  home.start = async () => {
    const port = home.url ? new URL(home.url).port : 0
    home.server = startSmartcam(
      t,
      ['serve', ...storeArgs, ...flags({ port, s3 }), ...args],
      { env: { ...withTiming(timing), ...env } }
    )
    home.url = (await home.server.waitFor(/Open (\S+)\/app\//))[1]
    Object.assign(home, apiClient(home.url))
  }
  await home.start()

  async function signedIn(contact, { token }) {
    const client = apiClient(home.url, `Bearer ${token}`)
    async function connect() {
      const socket = await connectSocket(home.url, { token })
      defer(t, () => socket.close())
      return socket
    }
    return {
      ...client,
      id: (await client.ok.get('/account')).id,
      contact,
      password: PASSWORD,
      token,
      connect
    }
  }

  /** What `smartcam enroll` does, without the cost of starting it. */
  async function enroll({ server = home.url } = {}) {
    const identity = await oneAtATime(() =>
      withHome({ data, database }, (opened) => enrollCamera(opened, { server }))
    )
    const path = join(folder, `${newId()}.json`)
    await writeFile(path, JSON.stringify(identity), { mode: 0o600 })
    return { ...identity, path }
  }

  /**
   * A real `smartcam camera`. In a test, it runs the person model only with `model`.
   * Other options are its flags; `start` runs it again, with changes.
   */
  async function agent({ identity, env, model = !IN_TEST, ...options }) {
    identity ??= await enroll()
    const { serial, setupCode } = identity
    const made = { identity, serial, setupCode, data: join(folder, serial) }
    made.start = (changes) =>
      (made.program = startSmartcam(
        t,
        [
          'camera',
          ...flags({
            identity: identity.path,
            data: made.data,
            wifi: 'none',
            ...options,
            ...changes
          })
        ],
        {
          env: { ...withTiming(timing), ...env },
          nodeArgs: model ? [] : [runFirst(SKIP_MODEL)]
        }
      ))
    made.start()
    return made
  }

  return Object.assign(home, {
    enroll,
    agent,
    code: (contact) => printedCode(home.server, contact),

    async restart(signal) {
      await home.server.stop(signal)
      await home.start()
    },

    async user(contact = `${newId().slice(0, 8)}@example.com`) {
      await home.ok.post('/auth/register', { contact, password: PASSWORD })
      return signedIn(
        contact,
        await home.ok.post('/auth/verify', {
          contact,
          code: await home.code(contact)
        })
      )
    },

    /** Another session of the same account. */
    signIn: async ({ contact }) =>
      signedIn(
        contact,
        await home.ok.post('/auth/login', { contact, password: PASSWORD })
      ),

    /** A Camera with its running `agent`, added by `owner` and sending video. */
    async camera(owner, { name = 'Front door', ...options }) {
      const running = await agent(options)
      const { serial, secret, setupCode: token } = running.identity
      const wait = (check) =>
        until(check, { every: 100 }).catch((cause) => {
          throw new Error(
            `The camera did not come up:\n${running.program.output}`,
            { cause }
          )
        })
      await wait(async () =>
        (await owner.ok.get('/cameras/nearby')).some(
          (nearby) => nearby.serial === serial
        )
      )
      const { id } = await owner.ok.post('/cameras/bind', { serial, token })
      await wait(async () => (await owner.ok.get(`/cameras/${id}`)).video)
      return {
        ...(await owner.ok.patch(`/cameras/${id}`, { name })),
        agent: running,
        /** Speaks as the camera, to report events without waiting for them. */
        device: apiClient(home.url, `Camera ${serial}:${secret}`)
      }
    }
  })
}
