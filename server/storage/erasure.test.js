import assert from 'node:assert/strict'
import { once } from 'node:events'
import { readdir, readFile } from 'node:fs/promises'
import { get } from 'node:http'
import { join } from 'node:path'
import { finished } from 'node:stream/promises'
import { test } from 'node:test'
import { EVENTS_A_BATCH } from '../database/batches.js'
import { addEvent, clipOf, storedObjects } from '../events/testing.js'
import { startHousehold } from '../groups/testing.js'
import { PASSWORD, until } from '../testing.js'
import { ObjectMissing } from './errors.js'
import { storeFor } from './stores.js'
import { deleteUnannounced } from './testing.js'

const DAY = 86_400_000
const clip = Buffer.from('ftypisom a visitor at the door '.repeat(3000))
const listed = async (user) =>
  (await user.ok.get('/events')).map(({ id }) => id)

/** Waits until the store itself has none of these. */
function erased({ parts }, names) {
  assert.ok(names.length > 0)
  const store = storeFor(parts.config)
  const missing = (name) =>
    store.read(name).then(
      (stream) => !stream.destroy(),
      (error) => error instanceof ObjectMissing
    )
  return until(async () =>
    (await Promise.all(names.map(missing))).every(Boolean)
  )
}

async function rowCounts({ parts: { db } }) {
  const counts = {}
  for (const table of ['events', 'alerts', 'objects', 'purges'])
    counts[table] = (await db.selectFrom(table).selectAll().execute()).length
  return counts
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
  const store = storeFor(server.parts.config)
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
  const { server, cameras, names } = await start(t)
  await deleteUnannounced(server, cameras[0])
  await server.restart()
  await erased(server, names)
})

test('what is deleted is out of reach while its rows are still there', async (t) => {
  const { server, owner, relative, cameras, id } = await start(t)
  const { url } = await owner.ok.get(`/events/${id}/clip-url`)
  const { thumbnailUrl } = await owner.ok.get(`/events/${id}`)
  await server.parts.db.deleteFrom('cameras').execute()
  const { serial, setupCode: token } = cameras[0].device
  await owner.ok.post('/cameras/bind', { serial, token })

  assert.equal((await rowCounts(server)).events, 1)
  for (const user of [owner, relative]) {
    for (const list of ['', '/markers', '/kept'])
      assert.deepEqual(await user.ok.get(`/events${list}`), [])
    for (const path of [id, `${id}/clip-url`])
      assert.equal((await user.get(`/events/${path}`)).status, 404)
    const phone = await user.connect()
    const until = new Date(0).toISOString()
    assert.equal((await phone.emitWithAck('seen-alerts', { until })).missed, 0)
  }
  for (const media of [url, thumbnailUrl])
    assert.equal((await server.get(media)).status, 403)
})

test("a purge of many batches takes all that was a deleted account's or camera's, and no more", async (t) => {
  const { server, owner, relative, cameras, path } = await start(t)
  const events = 2 * EVENTS_A_BATCH + 2
  for (let n = 1; n < events; n++)
    await addEvent(cameras[0], { thumbnail: null })
  await addEvent(await server.camera(owner))
  await owner.ok.post(`${path}/test-alert`)
  const left = (wanted) =>
    until(async () => {
      assert.deepEqual(await rowCounts(server), { ...wanted, purges: 0 })
      return true
    })

  await relative.ok.delete('/account', { password: PASSWORD })
  await left({ events: events + 1, alerts: events + 2, objects: 3 })
  await owner.ok.delete(`${path}?keepEvents=false`)
  await left({ events: 1, alerts: 1, objects: 1 })
})

test('deleting kept events cuts off a download that is under way', async (t) => {
  const { owner, cameras, path } = await start(t)
  // More than the sockets' buffers hold, so that the server is still sending.
  const id = await addEvent(cameras[0], { clip: Buffer.alloc(40e6) })
  await owner.ok.delete(`${path}?keepEvents=true`)
  const { url } = await owner.ok.get(`/events/${id}/clip-url`)
  const [download] = await once(get(url), 'response')
  await owner.ok.delete(`${path}/events`)
  await assert.rejects(finished(download.resume()), /aborted/)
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
