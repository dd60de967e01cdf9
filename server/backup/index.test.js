import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { tempFolder } from '../../tests/support/processes.js'
import { addEvent, clipOf } from '../events/testing.js'
import { deleteUnannounced } from '../storage/testing.js'
import { apiClient, startTestServer, testStores } from '../testing.js'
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
  assert.equal((await restore(target, folder, key)).missing.length, 2)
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
    missing: []
  })
})
