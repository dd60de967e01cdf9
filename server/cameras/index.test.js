import assert from 'node:assert/strict'
import test from 'node:test'
import { DEFAULT_DETECTION, DEFAULT_SETTINGS } from '#protocol'
import { revoke } from '../devices/enrolment.js'
import { addEvent } from '../events/testing.js'
import { startTestServer, until } from '../testing.js'

async function scene(t) {
  const server = await startTestServer(t)
  const [owner, member] = [await server.user(), await server.user()]
  const camera = await server.camera(owner)
  const path = `/cameras/${camera.id}`
  const share = await owner.ok.post(`${path}/shares`, {
    inviteeContact: member.contact
  })
  await member.ok.post(`/shares/${share.id}/accept`)
  return { server, owner, member, camera, path, device: camera.device }
}

test('a name comes back exactly, and only the owner changes it', async (t) => {
  const { owner, member, path } = await scene(t)
  for (const name of [
    "Nana's Porch",
    '门口 / Süd #2 🐕',
    '<img src=x>',
    '$(id)'
  ]) {
    await owner.ok.patch(path, { name })
    assert.equal((await member.ok.get('/cameras'))[0].name, name)
  }
  assert.equal((await member.patch(path, { name: 'Mine' })).status, 403)
  assert.equal(
    (await owner.patch(path, { name: 'Lost', groupId: 'unknown' })).status,
    404
  )
  assert.equal((await owner.ok.get(path)).name, '$(id)')
})

test('an offline camera takes its settings when it returns', async (t) => {
  const { owner, path, device } = await scene(t)
  device.socket.close()
  await until(async () => (await owner.ok.get(path)).status === 'offline')
  await owner.ok.patch(`${path}/settings`, { volume: 5 })
  assert.equal(
    (await owner.post(`${path}/restart`)).body.message,
    'Camera offline'
  )
  await device.connect()
  assert.equal(device.state().binding.settings.volume, 5)
})

test('settings out of range are refused with the reason', async (t) => {
  const { owner, path } = await scene(t)
  for (const [patch, reason] of [
    [{ volume: 101 }, /0 to 100/],
    [{ rotation: 90 }, /0 or 180/],
    [{ nightVision: 'dim' }, /auto, on or off/],
    [{ volum: 1 }, /volum/]
  ]) {
    const { status, body } = await owner.patch(`${path}/settings`, patch)
    assert.equal(status, 400)
    assert.match(body.message, reason)
  }
})

test('zones turn with the picture', async (t) => {
  const { owner, path, device } = await scene(t)
  await owner.ok.patch(`${path}/detection`, {
    zones: [{ x: 0, y: 0, w: 0.4, h: 0.5 }]
  })
  await owner.ok.patch(`${path}/settings`, { rotation: 180 })
  await owner.ok.patch(`${path}/settings`, { rotation: 180 })
  const turned = [{ x: 0.6, y: 0.5, w: 0.4, h: 0.5 }]
  assert.deepEqual((await owner.ok.get(`${path}/detection`)).zones, turned)
  await until(() => device.state().binding.settings.rotation === 180)
  assert.deepEqual(device.state().binding.detection.zones, turned)
})

test('a camera that cannot ignore a zone is not sent it', async (t) => {
  const { owner, path, device } = await scene(t)
  const door = { x: 0, y: 0, w: 0.4, h: 0.5 }
  const zones = [door, { x: 0.5, y: 0, w: 0.5, h: 1, ignore: true }]
  await owner.ok.patch(`${path}/detection`, { zones })
  assert.deepEqual((await owner.ok.get(`${path}/detection`)).zones, zones)
  await until(() => device.state().binding.detection.zones.length)
  assert.deepEqual(device.state().binding.detection.zones, [door])
})

test("the push switch is each person's own, and a refused change changes nothing", async (t) => {
  const { owner, member, path, camera } = await scene(t)
  const detection = `${path}/detection`
  assert.equal(
    (await member.patch(detection, { pushEnabled: false, motion: false }))
      .status,
    403
  )
  assert.deepEqual(await member.ok.get(detection), {
    cameraId: camera.id,
    ...DEFAULT_DETECTION,
    alertLabels: null,
    pushEnabled: true
  })
  assert.equal(
    (await member.ok.patch(detection, { pushEnabled: false })).pushEnabled,
    false
  )
  assert.equal((await owner.ok.get(detection)).pushEnabled, true)
})

test('unbinding needs the choice; kept events stay with the former owner alone', async (t) => {
  const { owner, member, path, camera, device } = await scene(t)
  await addEvent(camera)
  assert.equal((await owner.delete(path)).status, 400)
  await owner.ok.delete(`${path}?keepEvents=true`)

  const next = await member.ok.post('/cameras/bind', {
    serial: device.serial,
    token: device.setupCode
  })
  assert.notEqual(next.id, camera.id)
  assert.deepEqual(await member.ok.get('/events'), [])
  assert.deepEqual(await owner.ok.get('/cameras'), [])
  assert.equal((await owner.ok.get('/events')).length, 1)
  assert.equal((await owner.get(`${path}/snapshot`)).status, 404)
})

test('a factory reset waits for a camera that is offline', async (t) => {
  const { owner, path, device } = await scene(t)
  device.socket.close()
  await owner.ok.post(`${path}/factory-reset?keepEvents=false`)
  await device.connect()
  assert.deepEqual(
    [device.state().factoryReset, device.state().binding],
    [true, null]
  )
  await device.socket.emitWithAck('reset-done')
  assert.equal(device.state().factoryReset, false)
})

test('a revoked camera is cut off and cannot return, and its events stay', async (t) => {
  const { server, owner, camera, device } = await scene(t)
  await addEvent(camera)
  await revoke(server.parts, device.serial)
  await until(() => device.socket.disconnected)
  await assert.rejects(device.connect(), /revoked/)
  await assert.rejects(addEvent(camera), /401/)
  assert.equal((await owner.ok.get('/events')).length, 1)
})

test('settings, rules and a report that another release stored are read with defaults', async (t) => {
  const server = await startTestServer(t)
  const owner = await server.user()
  const { id, device } = await server.camera(owner)
  device.socket.close()
  await server.restart()
  const { db } = server.parts
  await db
    .updateTable('cameras')
    .set({
      settings: JSON.stringify({ volume: 5, nightVision: 'colour' }),
      detection: JSON.stringify({ sound: true, parcel: true })
    })
    .execute()
  await db
    .updateTable('devices')
    .set({ report: JSON.stringify({ model: 'Old', firmwareVersion: '0.0.1' }) })
    .execute()

  const [camera] = await owner.ok.get('/cameras')
  assert.equal(camera.capabilities.speaker, false)
  const settings = { ...DEFAULT_SETTINGS, volume: 5 }
  assert.deepEqual(await owner.ok.get(`/cameras/${id}/settings`), {
    cameraId: id,
    ...settings
  })
  await device.connect()
  const { binding } = device.state()
  assert.deepEqual(binding.settings, settings)
  assert.deepEqual(binding.detection, { ...DEFAULT_DETECTION, sound: true })
})
