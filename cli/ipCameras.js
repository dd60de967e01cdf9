// Joins the server's list of its own cameras to the code that finds and runs them.
import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import pLimit from 'p-limit'
import { UserError, isWebcamAddress } from '#protocol'
import {
  forgetIpCamera,
  listIpCameras,
  saveIpCamera
} from '../server/ipCameras/queries.js'
import { agentsFolder, identityPath, writeIdentity } from './agents.js'

const CONNECT_WAIT_MS = 2500

// Loaded when first needed, since many homes never open that screen.
const load = (name) => import(`../camera/ip/${name}.js`)

async function findCameras(discovery) {
  const { discover } = await load('onvif/discovery')
  const { listWebcams } = await load('webcams')
  const [devices, webcams] = await Promise.all([
    discovery ? discover() : [],
    listWebcams()
  ])
  const onvif = devices.map(({ url, name, model, ...device }) => ({
    ...device,
    address: url.replace(/^http:\/\/([^/]+)\/onvif\/device_service$/, '$1'),
    name: name || model || device.hostname,
    model
  }))
  const byAddress = (a, b) =>
    a.address.localeCompare(b.address, 'en', { numeric: true })
  return [
    ...onvif.sort(byAddress),
    ...webcams.map((webcam) => ({ ...webcam, model: 'Webcam' }))
  ]
}

async function inspectWebcam(address) {
  const { listWebcams } = await load('webcams')
  const { probeMicrophone, probeSource } =
    await import('../camera/media/probe.js')
  const webcam = (await listWebcams()).find((each) => each.address === address)
  if (!webcam)
    throw new UserError('That webcam is no longer plugged into the server.')
  const { name, source, mic, speaker } = webcam
  await probeSource(source)
  // A microphone that cannot be opened should not cost the picture.
  const works = mic && (await probeMicrophone(mic).catch(() => false))
  return { model: name, source, mic: works ? mic : undefined, speaker }
}

/** Checks what was typed for a camera, and gives its connection. See camera/ip/inspect.js. */
export async function inspect(fields, options) {
  const { checkFfmpeg } = await import('../camera/media/ffmpeg.js')
  checkFfmpeg()
  return isWebcamAddress(fields.address)
    ? inspectWebcam(fields.address)
    : (await load('inspect')).inspectCamera(fields, options)
}

/**
 * Runs each camera that the server keeps while it has an owner, or `--camera` offers it.
 * Any other is forgotten, with its password. `sync(offeredNames)` brings that about.
 */
export function runIpCameras(parts, agents) {
  const { config, db, vault, links, signals, log } = parts
  const { discovery } = config
  const inTurn = pLimit(1)
  /** The `savedAt` of the connection that each running agent was given. */
  const running = new Map()
  let offered = []
  let stopped = false

  async function forget({ serial, name }) {
    await forgetIpCamera(db, serial)
    running.delete(serial)
    await agents.stop(serial)
    await rm(identityPath(parts, name), { force: true })
    await rm(join(agentsFolder(parts), serial), {
      recursive: true,
      force: true
    })
  }

  async function run({ serial, name, identity, connection }) {
    if (!connection || running.get(serial) === connection.savedAt) return
    const file = await writeIdentity(parts, name, identity)
    running.set(serial, connection.savedAt)
    agents.run(file, { ipCamera: connection, discovery })
  }

  const sync = () =>
    inTurn(async () => {
      for (const row of stopped ? [] : await listIpCameras(db, vault)) {
        const wanted =
          !row.revoked && (row.cameraId || offered.includes(row.name))
        await (wanted ? run(row) : forget(row)).catch((error) =>
          log.error(`Camera ${row.serial}: ${error.message}`)
        )
      }
    })

  /** An agent that has followed its camera to a new address knows more than the database. */
  async function saveNewAddress(serial) {
    const latest = await agents.call(serial, 'connection')
    await db.transaction().execute(async (trx) => {
      const rows = await listIpCameras(trx, vault)
      const row = rows.find((each) => each.serial === serial)
      const saved = row?.connection
      if (saved?.savedAt !== latest.savedAt) return
      if (saved.device?.url !== latest.device?.url)
        await saveIpCamera(trx, vault, { ...row, connection: latest })
    })
  }

  function onReport({ serial, report }) {
    if (report.video && running.has(serial))
      saveNewAddress(serial).catch((error) =>
        log.debug(`Could not ask ${serial} for its address: ${error.message}`)
      )
  }

  signals.cameraOnline.listen(onReport)
  signals.cameraReported.listen(onReport)
  signals.cameraUnbound.listen(sync)

  parts.ipCameras.driver = {
    discover: () => findCameras(discovery),
    inspect: (fields, former) => inspect(fields, { discovery, former }),
    /** Waits a moment for the agent, so that the reply says what the camera can do. */
    async start(serial) {
      await sync()
      const deadline = performance.now() + CONNECT_WAIT_MS
      while (!links.reportOf(serial) && performance.now() < deadline)
        await sleep(25)
    }
  }
  return {
    sync(offeredNames) {
      offered = offeredNames
      return sync()
    },
    stop: () => inTurn(() => (stopped = true))
  }
}
