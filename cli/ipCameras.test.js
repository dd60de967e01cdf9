// The server's routes with the real driver, against scripted cameras. Agents are only recorded.
import assert from 'node:assert/strict'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import { join } from 'node:path'
import test from 'node:test'
import { HABITS, startScriptedCamera } from '../camera/ip/testing/index.js'
import { nameAdministrator } from '../server/accounts/users.js'
import { createBinding } from '../server/pairings/binding.js'
import { addEvent } from '../server/events/testing.js'
import {
  REPORT,
  apiClient,
  connectSocket,
  startTestServer
} from '../server/testing.js'
import { ffmpeg, makeVideo } from '../tests/support/media.js'
import { localIdentity } from './agents.js'
import { runIpCameras } from './ipCameras.js'
import { adoptFormerSources, saveSources } from './sources.js'

const PASSWORD = 'hunter2-påss'

async function arrange(t) {
  const server = await startTestServer(t)
  const admin = await server.user()
  const running = new Map()
  const agents = {
    run(identity, { ipCamera }) {
      const { serial, secret } = identity
      running.set(serial, { identity, ...ipCamera })
      connectSocket(`${server.url}/agent`, {
        serial,
        secret,
        report: REPORT
      }).then(
        (socket) => t.after(() => socket.close()),
        () => 'the test has ended'
      )
    },
    stop: (serial) => running.delete(serial),
    call: async (serial) => running.get(serial)
  }
  async function start(sources = []) {
    running.clear()
    const ipCameras = runIpCameras(server.parts, agents)
    await adoptFormerSources(server.parts)
    return (await saveSources(server.parts, ipCameras, sources)).join('\n')
  }
  async function plugIn(habits) {
    const camera = await startScriptedCamera({ password: PASSWORD, ...habits })
    t.after(camera.stop)
    const { address, username, password, rtspPort, streams } = camera
    camera.fields = { address, username, password }
    camera.url = `rtsp://127.0.0.1:${rtspPort}${streams[0].path}`
    camera.flag = (secret = password) =>
      camera.url.replace('//', `//admin:${secret}@`)
    return camera
  }
  await start()
  const restart = (sources) => server.restart().then(() => start(sources))
  return { server, admin, running, restart, plugIn }
}

test('a camera is added once, kept over a restart, and its password is never shown', async (t) => {
  const { server, admin, running, restart, plugIn } = await arrange(t)
  const device = await plugIn(HABITS.Dahua)
  const wrong = await admin.post('/ip-cameras', {
    ...device.fields,
    password: 'no'
  })
  assert.deepEqual([wrong.status, wrong.body.field], [422, 'password'])
  assert.deepEqual(await admin.ok.get('/cameras'), [])

  const replies = await Promise.all(
    [1, 2].map(() =>
      admin.post('/ip-cameras', { ...device.fields, timeZone: 'Asia/Tokyo' })
    )
  )
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 201])
  const [camera, ...others] = await admin.ok.get('/cameras')
  assert.deepEqual(
    [camera.name, camera.timeZone, others],
    ['Dahua IPC-HDW2431T', 'Asia/Tokyo', []]
  )

  await restart()
  assert.deepEqual([...running.keys()], [camera.serial])
  assert.equal(running.get(camera.serial).password, PASSWORD)
  assert.deepEqual(await admin.ok.get('/ip-cameras'), [
    {
      cameraId: camera.id,
      address: device.address,
      subAddress: '',
      username: 'admin',
      hasPassword: true
    }
  ])
  const { db } = server.parts
  const rows = () => db.selectFrom('ipCameras').selectAll().execute()
  const { path } = running.get(camera.serial).identity
  const everything = JSON.stringify([
    replies,
    await rows(),
    await readFile(path, 'utf8')
  ])
  assert.doesNotMatch(everything, /hunter2/)

  const second = await server.user()
  await nameAdministrator(server.parts, second.contact)
  assert.equal((await second.post('/ip-cameras', device.fields)).status, 409)
  assert.equal((await second.patch(`/ip-cameras/${camera.id}`, {})).status, 404)

  await admin.ok.delete(`/cameras/${camera.id}?keepEvents=true`)
  assert.deepEqual(
    [await rows(), running.size, existsSync(path)],
    [[], 0, false]
  )
})

test('a new address or password keeps the camera and its events', async (t) => {
  const { server, admin, running, plugIn } = await arrange(t)
  const device = await plugIn()
  const camera = await admin.ok.post('/ip-cameras', device.fields)
  const { serial, secret } = running.get(camera.serial).identity
  await addEvent({
    ...camera,
    device: apiClient(server.url, `Camera ${serial}:${secret}`)
  })
  const change = (fields) => admin.patch(`/ip-cameras/${camera.id}`, fields)

  const stranger = await plugIn()
  assert.equal(
    (await change({ address: stranger.address })).body.field,
    'password'
  )
  assert.deepEqual(stranger.logins, [])

  const moved = await plugIn({ id: device.id })
  assert.equal((await change({ address: moved.address })).body.id, camera.id)
  assert.equal(running.get(serial).address, moved.url)

  assert.equal((await change({ password: 'wrong' })).status, 422)
  assert.equal(running.get(serial).password, PASSWORD)
  moved.password = 'new'
  assert.equal((await change({ password: 'new' })).status, 200)
  assert.equal(running.get(serial).password, 'new')
  assert.equal((await admin.ok.get(`/events?cameraId=${camera.id}`)).length, 1)
})

test('two cameras that give one identity stay two cameras', async (t) => {
  const { admin, running, plugIn } = await arrange(t)
  for (const host of ['127.0.0.1', '127.0.0.2'])
    await admin.ok.post(
      '/ip-cameras',
      (await plugIn({ id: 'same', host })).fields
    )
  assert.deepEqual(
    [...running.values()].map(({ device }) => device),
    [null, null]
  )
})

test('a password in a path is not shown, and that address can be sent back', async (t) => {
  const { admin, running, plugIn } = await arrange(t)
  const device = await plugIn({ ...HABITS.XM, password: 'secret' })
  const camera = await admin.ok.post('/ip-cameras', {
    ...device.fields,
    address: device.url
  })
  const [{ address }] = await admin.ok.get('/ip-cameras')
  assert.equal(address, `rtsp://127.0.0.1:${device.rtspPort}/…`)
  await admin.ok.patch(`/ip-cameras/${camera.id}`, { address })
  assert.equal(running.get(camera.serial).address, device.url)
})

test('files and devices are refused, and nothing is found with discovery off', async (t) => {
  const { server, admin } = await arrange(t)
  const file = join(server.data, 'smartcam.db')
  for (const address of [
    file,
    `file://${file}`,
    `concat:${file}`,
    '/dev/video0'
  ])
    assert.equal((await admin.post('/ip-cameras', { address })).status, 400)
  assert.equal(
    (await admin.post('/ip-cameras', { address: 'webcam:999' })).status,
    422
  )
  const found = await admin.ok.get('/ip-cameras/discovered')
  assert.deepEqual(
    found.filter(({ model }) => model !== 'Webcam'),
    []
  )
})

test('a playlist or a redirect cannot lead to a local file', async (t) => {
  const { admin } = await arrange(t)
  const video = await makeVideo(t, { seconds: 1 })
  const file = `${video}.ts`
  await ffmpeg('-i', video, '-c', 'copy', file)
  const playlist = (url) =>
    `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${url}\n#EXT-X-ENDLIST\n`
  const pages = {
    '/video.ts': await readFile(file),
    '/fair.m3u8': playlist('/video.ts'),
    '/local.m3u8': playlist(`file://${file}`),
    '/local.ffconcat': `ffconcat version 1.0\nfile 'file:${file}'\n`
  }
  const web = createServer(({ url }, response) =>
    pages[url]
      ? response.end(pages[url])
      : response.writeHead(302, { location: `file://${file}` }).end()
  ).listen(0, '127.0.0.1')
  t.after(() => web.close())
  await once(web, 'listening')
  const statuses = []
  for (const path of ['local.m3u8', 'local.ffconcat', 'moved', 'fair.m3u8']) {
    const address = `http://127.0.0.1:${web.address().port}/${path}`
    statuses.push((await admin.post('/ip-cameras', { address })).status)
  }
  assert.deepEqual(statuses, [422, 422, 422, 201])
})

test('what --camera added under 0.1.0 becomes a camera that the server keeps', async (t) => {
  const { server, admin, running, restart, plugIn } = await arrange(t)
  const device = await plugIn()
  const { db, vault } = server.parts
  // 0.1.0 kept only an identity file, named like this.
  const name = vault.hash('source', device.url).replace(/\W/g, '').slice(0, 16)
  const { serial } = await localIdentity(server.parts, name)
  const { id } = await db
    .transaction()
    .execute((trx) => createBinding(trx, vault, { serial, userId: admin.id }))

  await restart()
  assert.equal((await admin.ok.get('/ip-cameras'))[0].address, '')
  const printed = await restart([device.flag(), '/no/such.mp4'])
  assert.match(printed, new RegExp(`${serial}.*already added`))
  assert.match(printed, /such\.mp4 was left out/)
  await restart()
  assert.equal(running.get(serial).password, PASSWORD)

  device.password = 'new'
  await admin.ok.patch(`/ip-cameras/${id}`, { password: 'new' })
  await restart([device.flag(PASSWORD)])
  assert.deepEqual([running.size, running.get(serial).password], [1, 'new'])
})
