import assert from 'node:assert/strict'
import { generateKeyPairSync } from 'node:crypto'
import { appendFile, readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { enroll } from '../../server/devices/enrolment.js'
import { archivePath, publishRelease } from '../../server/firmware/releases.js'
import { makeVideo } from '../../tests/support/media.js'
import {
  defer,
  recordingLog,
  startTestServer,
  tempFolder,
  until
} from '../testing/index.js'
import { PACKAGE_ROOT, packRelease, unpackRelease } from './archive.js'
import { launchCamera } from './launcher.js'

async function arrange(t) {
  const server = await startTestServer(t)
  const owner = await server.user()
  const data = await tempFolder(t)
  const identity = await enroll(server.parts, { server: server.url })
  const options = {
    identity: join(data, 'identity.json'),
    data,
    source: await makeVideo(t),
    wifi: 'none',
    log: recordingLog()
  }
  await writeFile(options.identity, JSON.stringify(identity))
  let camera
  async function launch(more) {
    await camera?.stop()
    camera = await launchCamera({ ...options, ...more })
  }
  defer(t, () => camera.stop())
  await launch()
  const { id } = await until(() =>
    owner.ok.post('/cameras/bind', {
      serial: identity.serial,
      token: identity.setupCode
    })
  )

  const runs = (version) =>
    until(async () => {
      const { video, firmwareVersion } = await owner.ok.get(`/cameras/${id}`)
      return video && firmwareVersion === version
    })

  async function update() {
    await owner.ok.post(`/cameras/${id}/firmware`)
    return until(async () => {
      const { job } = await owner.ok.get(`/cameras/${id}/firmware`)
      return ['done', 'failed'].includes(job.state) && job
    })
  }

  /** Publishes this agent, after `change(folder)` has had its way with a copy. */
  async function publish(version, change, parts = server.parts) {
    const folder = await tempFolder(t)
    await writeFile(
      join(folder, 'copy.tgz'),
      (await packRelease(PACKAGE_ROOT, version)).archive
    )
    await unpackRelease(join(folder, 'copy.tgz'), folder)
    await change?.(folder)
    return publishRelease(parts, await packRelease(folder))
  }

  const installed = (await owner.ok.get(`/cameras/${id}`)).firmwareVersion
  const releases = () => readdir(join(data, identity.serial, 'releases'))
  await runs(installed)
  return {
    log: options.log,
    server,
    installed,
    launch,
    runs,
    update,
    publish,
    releases
  }
}

const adding = (code) => (folder) =>
  appendFile(join(folder, 'camera/index.js'), code)

test('a release that crashes or hangs gives way to the last good one, which outlasts a restart', async (t) => {
  const { log, launch, runs, update, publish, releases } = await arrange(t)
  await publish('90.0.0')
  assert.equal((await update()).state, 'done')

  await publish('90.1.0', adding('process.exit(9)'))
  assert.match((await update()).reason, /did not start.*code 9/)
  await runs('90.0.0')

  await launch({ trialMs: 1500 })
  await runs('90.0.0')
  await publish('90.2.0', adding('await new Promise(() => {})'))
  assert.match((await update()).reason, /did not come up in time/)
  assert.match(log.text, /did not stop in time/)
  await runs('90.0.0')
  assert.deepEqual(await releases(), ['90.0.0'])
})

test('a tampered, cut-off, foreign or unfit release changes nothing', async (t) => {
  const { server, installed, runs, update, publish, releases } =
    await arrange(t)
  const path = archivePath(server.parts.config, await publish('90.0.0'))
  const whole = await readFile(path)

  await writeFile(path, whole.subarray(0, -1))
  assert.match((await update()).reason, /cut off/)
  await writeFile(path, Buffer.from(whole).fill(0, 500, 600))
  assert.match((await update()).reason, /not the release that was signed/)

  const vault = { firmwareSigner: generateKeyPairSync('ed25519').privateKey }
  await publish('90.1.0', null, { ...server.parts, vault })
  assert.match((await update()).reason, /this home's signature/)

  await publish('90.2.0', async (folder) => {
    const manifest = JSON.parse(await readFile(join(folder, 'package.json')))
    manifest.dependencies.zod = '99.0.0'
    await writeFile(join(folder, 'package.json'), JSON.stringify(manifest))
  })
  assert.match((await update()).reason, /needs zod 99.0.0/)
  await runs(installed)
  assert.deepEqual(await releases(), [])
})
