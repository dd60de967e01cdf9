import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startHousehold } from '../groups/testing.js'
import { addEvent } from './testing.js'

test('kept events are listed by camera to the former owner alone, until deleted', async (t) => {
  const { owner, relative, cameras } = await startHousehold(t, [
    'Porch',
    'Garden',
    'Shed'
  ])
  const [porch, garden, shed] = cameras
  for (const camera of [porch, porch, garden]) await addEvent(camera)
  for (const { id } of [porch, shed])
    await owner.ok.delete(`/cameras/${id}?keepEvents=true`)

  assert.deepEqual(await owner.ok.get('/events/kept'), [
    { cameraId: porch.id, cameraName: 'Porch', count: 2 }
  ])
  assert.deepEqual(await relative.ok.get('/events/kept'), [])

  await owner.ok.delete(`/cameras/${porch.id}/events`)
  assert.deepEqual(await owner.ok.get('/events/kept'), [])
  assert.equal((await owner.ok.get('/events')).length, 1)
})
