import assert from 'node:assert/strict'
import test from 'node:test'
import { FIRMWARE_STALL_MS, MESSAGES } from '#protocol'
import { startTestServer, until } from '../testing.js'
import { publishRelease } from './releases.js'

const archive = Buffer.from('the agent')

async function arrange(t) {
  const server = await startTestServer(t)
  const owner = await server.user()
  const camera = await server.camera(owner)
  const { device } = camera
  const path = `/cameras/${camera.id}`
  const publish = (version) =>
    publishRelease(server.parts, { version, archive })
  const job = async () => (await owner.ok.get(`${path}/firmware`)).job
  const order = () => until(() => device.socket.received('update').at(-1))
  const tell = (id, state, progress) =>
    device.socket.emitWithAck('update-progress', { id, state, progress })
  return { server, owner, device, path, publish, job, order, tell }
}

test('only a newer release is offered, and only to an online camera', async (t) => {
  const { owner, device, path, publish, job } = await arrange(t)
  assert.equal(await job(), null)
  await publish('0.1.0')
  assert.equal(
    (await owner.post(`${path}/firmware`)).body.message,
    'This camera is up to date.'
  )
  await publish('0.2.0')
  await assert.rejects(publish('0.2.0'), /already published/)
  assert.equal((await job()).state, 'available')
  assert.equal((await device.get('/agent/firmware')).status, 404)

  device.socket.close()
  await until(async () => !(await owner.ok.get(path)).online)
  assert.equal(
    (await owner.post(`${path}/firmware`)).body.message,
    MESSAGES.cameraOffline
  )
})

test('progress reaches the owner, and settings are read-only until the end', async (t) => {
  const { owner, device, path, publish, order, tell } = await arrange(t)
  const phone = await owner.connect()
  await publish('0.2.0')
  await owner.ok.post(`${path}/firmware`)
  await owner.ok.post(`${path}/firmware`)
  const { id } = await order()
  assert.deepEqual(await device.ok.get('/agent/firmware'), archive)
  assert.equal((await owner.ok.get(path)).status, 'updating')
  assert.equal(
    (await owner.patch(`${path}/settings`, { volume: 1 })).status,
    409
  )

  await tell(id, 'installing', 85)
  await tell(id, 'done', 100)
  await until(() => phone.received('firmware').length === 3)
  assert.deepEqual(
    phone.received('firmware').map(({ progress }) => progress),
    [0, 85, 100]
  )
  assert.equal(
    (await owner.patch(`${path}/settings`, { volume: 1 })).status,
    200
  )
})

test('a job outlasts a restart, and no other camera can move it', async (t) => {
  const { server, owner, device, path, publish, job, order } = await arrange(t)
  await publish('0.2.0')
  await owner.ok.post(`${path}/firmware`)
  const { id } = await order()
  await server.restart()
  await device.connect()
  assert.equal((await order()).id, id)

  const other = (await server.camera(owner)).device
  assert.deepEqual(
    await other.socket.emitWithAck('update-progress', {
      id,
      state: 'done',
      progress: 100
    }),
    { wanted: false }
  )
  assert.equal((await job()).state, 'downloading')
})

test('ten minutes without progress fail the job, and Retry starts a new one', async (t) => {
  const { server, owner, path, publish, job, order, tell } = await arrange(t)
  await publish('0.2.0')
  await owner.ok.post(`${path}/firmware`)
  const { id } = await order()
  await server.parts.db
    .updateTable('firmwareJobs')
    .set({ advancedAt: Date.now() - FIRMWARE_STALL_MS })
    .execute()
  await until(async () => (await job()).state === 'failed')
  assert.match((await job()).reason, /10 minutes/)
  assert.equal((await owner.ok.get(path)).status, 'online')

  assert.equal((await owner.ok.post(`${path}/firmware`)).state, 'downloading')
  assert.deepEqual(await tell(id, 'installing', 85), { wanted: false })
})
