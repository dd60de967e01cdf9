import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { addEvent, clipOf, storedObjects } from '../events/testing.js'
import { startHousehold } from '../groups/testing.js'
import { PASSWORD, startTestServer, until } from '../testing.js'
import { ObjectMissing } from './errors.js'
import { storeFor } from './stores.js'

const DAY = 86_400_000
const clip = Buffer.from('ftypisom a visitor at the door '.repeat(3000))
const listed = async (user) =>
  (await user.ok.get('/events')).map(({ id }) => id)

/** Waits until the store itself has none of these. */
function erased({ services }, names) {
  assert.ok(names.length > 0)
  const store = storeFor(services.config)
  const missing = (name) =>
    store.read(name).then(
      (stream) => !stream.destroy(),
      (error) => error instanceof ObjectMissing
    )
  return until(async () =>
    (await Promise.all(names.map(missing))).every(Boolean)
  )
}

async function start(t) {
  const home = await startHousehold(t, ['Porch'])
  await home.share(home.cameraIds[0])
  const id = await addEvent(home.cameras[0], {
    clip,
    thumbnail: Buffer.from('JFIF visitor')
  })
  return {
    ...home,
    id,
    path: `/cameras/${home.cameraIds[0]}`,
    names: await storedObjects(home.server)
  }
}

test('nothing at rest shows a clip or a thumbnail', async (t) => {
  const { server, names } = await start(t)
  const store = storeFor(server.services.config)
  const files = (
    await readdir(server.data, { recursive: true, withFileTypes: true })
  ).filter((entry) => entry.isFile())
  const contents = [
    ...(await Promise.all(
      files.map(({ parentPath, name }) => readFile(join(parentPath, name)))
    )),
    ...(await Promise.all(
      names.map(async (name) =>
        Buffer.concat(await (await store.read(name)).toArray())
      )
    ))
  ]
  assert.ok(contents.some(({ length }) => length > clip.length))
  for (const content of contents)
    assert.doesNotMatch(content.toString('latin1'), /visitor|ftyp|JFIF/)
})

test('unbinding with deletion erases events, clips and thumbnails for everyone', async (t) => {
  const { server, owner, relative, id, path, names } = await start(t)
  const { url } = await owner.ok.get(`/events/${id}/clip-url`)
  await owner.ok.delete(`${path}?keepEvents=false`)
  assert.deepEqual([await listed(owner), await listed(relative)], [[], []])
  assert.equal((await server.get(url)).status, 403)
  await erased(server, names)
})

test('kept events stay with the former owner alone, until they delete them', async (t) => {
  const { server, owner, relative, cameras, id, path, names } = await start(t)
  assert.equal((await owner.delete(`${path}/events`)).status, 409)
  await owner.ok.delete(`${path}?keepEvents=true`)
  const { serial, setupCode: token } = cameras[0].device
  await relative.ok.post('/cameras/bind', { serial, token })
  await server.restart()

  const [kept] = await owner.ok.get('/events')
  assert.equal(kept.cameraName, 'Porch')
  assert.ok(clip.equals(await clipOf(owner, id)))
  assert.equal((await server.get(kept.thumbnailUrl)).status, 200)
  assert.deepEqual(await listed(relative), [])
  assert.equal((await relative.get(`/events/${id}`)).status, 404)
  assert.equal((await relative.delete(`${path}/events`)).status, 404)

  await owner.ok.delete(`${path}/events`)
  await erased(server, names)
})

test('deleting the account erases kept events too', async (t) => {
  const { server, owner, path, names } = await start(t)
  await owner.ok.delete(`${path}?keepEvents=true`)
  await owner.ok.delete('/account', { password: PASSWORD })
  await erased(server, names)
})

test('a server that died between deleting and erasing finishes at its next start', async (t) => {
  const { server, names } = await start(t)
  await server.services.db.deleteFrom('events').execute()
  await server.restart()
  await erased(server, names)
})

test('events older than the retention go, with their objects', async (t) => {
  const { server, owner, cameras, id, names } = await start(t)
  const recent = await addEvent(cameras[0], {
    clip,
    startedAt: Date.now() - 29 * DAY
  })
  const kept = await storedObjects(server)
  const old = await addEvent(cameras[0], {
    clip,
    startedAt: Date.now() - 31 * DAY
  })
  const { clipKey, thumbnailKey } = await owner.ok.get(`/events/${old}`)
  assert.deepEqual((await storedObjects(server)).sort(), kept.sort())
  assert.deepEqual(await listed(owner), [id, recent])
  assert.equal(kept.length, names.length + 2)
  await erased(server, [clipKey, thumbnailKey])
})

test('over the size limit, the camera that holds the most loses its oldest', async (t) => {
  const server = await startTestServer(t, { retentionBytes: 550_000 })
  const owner = await server.user()
  const [door, street] = [
    await server.camera(owner),
    await server.camera(owner)
  ]
  let startedAt = Date.now() - DAY
  const add = (camera, id) =>
    addEvent(camera, { id, clip: randomBytes(100_000), startedAt: startedAt++ })
  for (const id of ['d1', 'd2']) await add(door, id)
  for (const id of ['s1', 's2', 's3', 's4', 's5', 's6']) await add(street, id)
  await until(async () => (await listed(owner)).length === 5)
  assert.deepEqual(await listed(owner), ['s6', 's5', 's4', 'd2', 'd1'])
})
