import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { runSmartcam, tempFolder } from '../../tests/support/processes.js'
import { addEvent, clipOf, filmer } from '../events/testing.js'
import { deleteUnannounced } from '../storage/testing.js'
import { apiClient, startTestServer, testStores, until } from '../testing.js'
import { backUp, restore } from './index.js'

async function backedUp(t, moreRows = 0) {
  const server = await startTestServer(t)
  const owner = await server.user()
  const camera = await server.camera(owner, { name: 'Porch' })
  await owner.ok.patch(`/cameras/${camera.id}`, {
    groupId: (await owner.ok.post('/groups', { name: 'Outside' })).id
  })
  const clip = randomBytes(300_000)
  const eventId = await addEvent(camera, { clip })
  const rows = Array.from({ length: moreRows }, (_, index) => ({
    id: `old${index}`,
    cameraId: camera.id,
    type: 'sound',
    startedAt: Date.now() - 1e6,
    clipStatus: 'failed'
  }))
  if (rows.length)
    await server.parts.db.insertInto('events').values(rows).execute()

  const root = await tempFolder(t)
  const folder = join(root, 'backup')
  await backUp(server.parts, folder)
  const target = {
    data: join(root, 'new'),
    log: server.parts.log,
    ...(await testStores())
  }
  async function open() {
    const restored = await startTestServer(t, target)
    return {
      ...apiClient(restored.url, `Bearer ${owner.token}`),
      db: restored.parts.db
    }
  }
  return {
    server,
    root,
    folder,
    target,
    open,
    clip,
    eventId,
    key: join(server.data, 'server.key')
  }
}

test('a backup of a running server restores whole, and holds no key', async (t) => {
  const { folder, target, key, open, clip, eventId } = await backedUp(t, 1200)
  assert.deepEqual((await readdir(folder)).sort(), [
    'cameras.sealed',
    'clips',
    'smartcam.db'
  ])
  await restore(target, folder, key)

  const owner = await open()
  const [[camera], [group]] = [
    await owner.ok.get('/cameras'),
    await owner.ok.get('/groups')
  ]
  assert.deepEqual(
    [camera.name, group.name, group.cameraIds],
    ['Porch', 'Outside', [camera.id]]
  )
  assert.deepEqual(await clipOf(owner, eventId), clip)
  assert.equal(
    (await owner.db.selectFrom('events').select('id').execute()).length,
    1201
  )
})

test('nothing is overwritten, and a wrong key restores nothing', async (t) => {
  const { server, root, folder, target, key } = await backedUp(t)
  await assert.rejects(backUp(server.parts, folder), /not empty/)
  await assert.rejects(restore(server.parts.config, folder), /already used/)
  await assert.rejects(restore(target, root, key), /not a backup/)
  await assert.rejects(restore(target, folder), /no key at/)
  await writeFile(join(root, 'other.key'), '0'.repeat(64))
  await assert.rejects(
    restore(target, folder, join(root, 'other.key')),
    /not the one/
  )
  assert.equal((await restore(target, folder, key)).copied, 2)
})

test("a key pasted in place of its file's name is not repeated", async (t) => {
  const { folder, target, key } = await backedUp(t)
  const pasted = (await readFile(key, 'utf8')).trim()
  await assert.rejects(restore(target, folder, pasted), ({ message }) => {
    assert.match(message, /Save it in a file/)
    return !message.includes(pasted)
  })
})

test('a clip that the backup has lost is not shown as ready', async (t) => {
  const { folder, target, key, open, eventId } = await backedUp(t)
  await rm(join(folder, 'clips'), { recursive: true })
  assert.equal((await restore(target, folder, key)).damaged.length, 2)
  assert.equal(
    (await (await open()).ok.get(`/events/${eventId}`)).clipStatus,
    'failed'
  )
})

test('a backup leaves out what is deleted but not yet erased', async (t) => {
  const server = await startTestServer(t)
  const camera = await server.camera(await server.user())
  await addEvent(camera, { clip: Buffer.from('clip') })
  await deleteUnannounced(server, camera)
  const folder = join(await tempFolder(t), 'backup')
  assert.deepEqual(await backUp(server.parts, folder), {
    copied: 0,
    damaged: []
  })
})

test('a cut or changed clip is listed, the rest is copied, and its event says so until it is mended', async (t) => {
  const server = await startTestServer(t, { s3: undefined })
  const owner = await server.user()
  const camera = await server.camera(owner, { name: 'Porch' })
  const events = []
  for (let count = 0; count < 3; count++) {
    const id = await addEvent(camera, { clip: randomBytes(200_000) })
    const { clipKey } = await owner.ok.get(`/events/${id}`)
    const path = join(server.data, 'clips', clipKey.slice(0, 2), clipKey)
    events.push({ id, path, bytes: await readFile(path) })
  }
  const [cut, changed] = events
  await writeFile(cut.path, cut.bytes.subarray(0, 100_000))
  await writeFile(changed.path, Buffer.from(changed.bytes).fill(0, 10, 20))
  const damagedIds = async () =>
    (await owner.ok.get('/events'))
      .filter(({ clipDamaged }) => clipDamaged)
      .map(({ id }) => id)

  await assert.rejects(clipOf(owner, changed.id), /damaged/)
  assert.deepEqual(await damagedIds(), [changed.id])

  const backup = await backUp(server.parts, join(await tempFolder(t), 'backup'))
  assert.equal(backup.copied, 4)
  assert.deepEqual(
    backup.damaged.map(({ eventId }) => eventId).sort(),
    [cut.id, changed.id].sort()
  )
  assert.match(
    (await owner.get(`/events/${cut.id}/clip-url`)).body.message,
    /damaged/
  )

  const { database } = server.settings
  const { code, output } = await runSmartcam(t, [
    ...['backup', join(await tempFolder(t), 'backup'), '--data', server.data],
    ...(database ? ['--database', database] : [])
  ])
  assert.equal(code, 1)
  assert.match(
    output,
    new RegExp(`"Porch": the clip of event ${cut.id} is damaged`)
  )

  await writeFile(cut.path, cut.bytes)
  await server.restart()
  await until(async () => (await damagedIds()).join() === changed.id)
})

test('a clip that is still in pieces is restored whole, with the limits of its home', async (t) => {
  const server = await startTestServer(t, { retentionDays: 90 })
  const owner = await server.user()
  const camera = await server.camera(owner)
  const id = await addEvent(camera, { startedAt: Date.now() - 60 * 86_400_000 })
  const film = filmer(camera, id)
  await film()
  await film({ durationSec: 2 })
  const root = await tempFolder(t)
  const target = {
    data: join(root, 'new'),
    log: server.parts.log,
    ...(await testStores())
  }
  await backUp(server.parts, join(root, 'backup'))
  await restore(target, join(root, 'backup'), join(server.data, 'server.key'))
  const restored = await startTestServer(t, target)
  await restored.parts.storage.tidy()
  assert.deepEqual(
    await clipOf(apiClient(restored.url, `Bearer ${owner.token}`), id),
    await clipOf(owner, id)
  )
})
