import assert from 'node:assert/strict'
import { test } from 'node:test'
import { countQueries, startHousehold } from './testing.js'

test('the lists take no query per camera, group or share', async (t) => {
  const { server, owner, relative, invite } = await startHousehold(t)
  async function grow(name) {
    const { id } = await server.camera(owner)
    await owner.ok.post('/groups', { name, cameraIds: [id] })
    await invite(id)
  }
  const count = () =>
    countQueries(server, async () => {
      for (const path of ['/cameras', '/groups', '/shares'])
        await owner.ok.get(path)
      await relative.ok.get('/invites')
    })

  await grow('First')
  const few = await count()
  for (const name of 'ABCDE') await grow(name)
  assert.ok(few >= 4)
  assert.equal(await count(), few)
})
