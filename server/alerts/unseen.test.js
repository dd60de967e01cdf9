import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addEvent, reportEvent } from '../events/testing.js'
import { startHousehold } from '../groups/testing.js'

const HOUR = 3_600_000

async function start(t) {
  const home = await startHousehold(t, ['Porch'])
  const [camera] = home.cameras
  const path = `/cameras/${camera.id}`
  return {
    ...home,
    camera,
    path,
    look: () => home.owner.ok.post('/events/seen'),
    unseen: async () => (await home.owner.ok.get(path)).unseenAlerts
  }
}

test('an event that arrives after a look is unseen, whatever any clock says', async (t) => {
  const { server, camera, look, unseen } = await start(t)
  await addEvent(camera)
  await look()
  await addEvent(camera, { startedAt: Date.now() - 5 * HOUR })
  assert.equal(await unseen(), 1)

  await look()
  await look()
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() - HOUR })
  await server.restart()
  assert.equal(await unseen(), 0)
  await addEvent(camera)
  assert.equal(await unseen(), 1)
})

test('a seen event is unseen again only when its alert sounds again, and notices never count', async (t) => {
  const { server, owner, camera, path, look, unseen } = await start(t)
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() })
  await owner.ok.post(`${path}/test-alert`)
  await server.parts.alerts.clipFailed(camera.id)
  for (const id of ['soon', 'late']) await addEvent(camera, { id })
  assert.equal(await unseen(), 2)

  await look()
  await reportEvent(camera, { id: 'soon', type: 'human' })
  assert.equal(await unseen(), 0)
  t.mock.timers.tick(HOUR)
  await reportEvent(camera, { id: 'late', type: 'human' })
  assert.equal(await unseen(), 1)
})
