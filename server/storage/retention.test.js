import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addEvent } from '../events/testing.js'
import { startTestServer, until } from '../testing.js'

/** Room for five clips, two of them taken by the door. */
async function start(t) {
  const server = await startTestServer(t, { retentionBytes: 550_000 })
  const owner = await server.user()
  const [door, street] = [
    await server.camera(owner),
    await server.camera(owner)
  ]
  let startedAt = Date.now() - 3_600_000
  async function add(camera, ids) {
    for (const id of ids)
      await addEvent(camera, {
        id,
        clip: Buffer.alloc(100_000),
        startedAt: startedAt++
      })
  }
  await add(door, ['d1', 'd2'])
  const listed = async () => (await owner.ok.get('/events')).map(({ id }) => id)
  return { server, door, street, add, listed }
}

test('over the size limit, the camera that holds the most loses its oldest', async (t) => {
  const { street, add, listed } = await start(t)
  await add(street, ['s1', 's2', 's3', 's4', 's5', 's6'])
  await until(async () => (await listed()).length <= 5)
  assert.deepEqual(await listed(), ['s6', 's5', 's4', 'd2', 'd1'])
})

test('clips that wait to be purged cost no other event its place', async (t) => {
  const { server, door, street, add, listed } = await start(t)
  await server.parts.db
    .deleteFrom('cameras')
    .where('id', '=', door.id)
    .execute()
  await add(street, ['s1', 's2', 's3', 's4', 's5'])
  await server.parts.storage.tidy()
  assert.deepEqual(await listed(), ['s5', 's4', 's3', 's2', 's1'])
})

const DAY = 86_400_000

test('limits stay with the home until an option names others', async (t) => {
  const server = await startTestServer(t)
  const owner = await server.user()
  const camera = await server.camera(owner)
  const kept = async (options) => {
    await server.restart(options)
    await server.parts.storage.tidy()
    return (await owner.ok.get('/events')).length
  }
  await server.restart({ retentionDays: 90, retentionBytes: 5e6 })
  for (const days of [60, 40, 1])
    await addEvent(camera, { startedAt: Date.now() - days * DAY })
  assert.equal(await kept(), 3)
  assert.deepEqual((await server.ok.get('/info')).retention, {
    days: 90,
    bytes: 5e6
  })
  assert.equal(await kept({ retentionDays: 50 }), 2)

  // As a home of 0.1.0 is, or its backup.
  await server.parts.db.deleteFrom('meta').where('name', '!=', 'key').execute()
  assert.equal(await kept(), 2)
})
