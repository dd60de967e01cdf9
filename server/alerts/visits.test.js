import assert from 'node:assert/strict'
import { test } from 'node:test'
import { Alert } from '#protocol'
import { reportEvent } from '../events/testing.js'
import { startHousehold } from '../groups/testing.js'

/** Gate, Porch and Hall are the owner's group. The relative sees Gate and Porch, in no group. */
async function start(t) {
  const home = await startHousehold(t, ['Gate', 'Porch', 'Hall', 'Shed'])
  const { owner, relative, cameras, cameraIds } = home
  await owner.ok.post('/groups', {
    name: 'Front',
    cameraIds: cameraIds.slice(0, 3)
  })
  const shares = [
    await home.share(cameraIds[0]),
    await home.share(cameraIds[1])
  ]
  const phones = {
    owner: await owner.connect(),
    relative: await relative.connect()
  }
  const start = Date.now() - 50_000

  /** Each step is 'CAMERA TYPE SECOND', and the camera's name and second are its event's id. */
  async function walk(...steps) {
    for (const step of steps) {
      const [name, type, second] = step.split(' ')
      const camera = cameras.find((each) => each.name === name)
      await reportEvent(camera, {
        id: name + second,
        type,
        startedAt: start + second * 1000
      })
    }
  }
  /** What a phone shows for each alert: the notification's id, its words, and whether it sounds. */
  async function shown(who = 'owner') {
    await phones[who].emitWithAck('seen-alerts', { until: null })
    return phones[who].received('alert').map((payload) => {
      const { id, type, cameraName, silent, visit } = Alert.parse(payload)
      const words = visit
        ? `${visit.id}: ${visit.event.type} at ${visit.cameras.map(({ name }) => name).join('+')}`
        : `${id}: ${type} at ${cameraName}`
      return silent ? words : `${words}!`
    })
  }
  return { ...home, shares, walk, shown }
}

test('a person who crosses a group makes one notification, and each camera its own event', async (t) => {
  const { owner, walk, shown } = await start(t)
  await walk(
    'Gate motion 0',
    'Gate human 0',
    'Porch motion 10',
    'Porch human 10',
    'Shed human 15',
    'Hall human 20'
  )
  assert.deepEqual(await shown(), [
    'Gate0: motion at Gate!',
    'Gate0: human at Gate',
    'Gate0: human at Gate+Porch',
    'Gate0: human at Gate+Porch',
    'Shed15: human at Shed!',
    'Gate0: human at Gate+Porch+Hall'
  ])
  assert.deepEqual(
    (await shown('relative')).filter((words) => words.endsWith('!')),
    ['Gate0: motion at Gate!', 'Porch10: motion at Porch!']
  )
  assert.equal((await owner.ok.get('/events')).length, 4)
})

for (const porch of [['Porch human 10'], ['Porch motion 10', 'Porch human 10']])
  test(`a person after mere motion sounds, once (${porch.length} reports)`, async (t) => {
    const { walk, shown } = await start(t)
    await walk('Gate motion 0', ...porch, 'Hall human 20')
    assert.deepEqual(
      (await shown()).filter((words) => words.endsWith('!')),
      ['Gate0: motion at Gate!', 'Gate0: human at Gate+Porch!']
    )
  })

test('a visit ends after a minute, or when a camera comes again', async (t) => {
  const { walk, shown } = await start(t)
  await walk(
    'Hall motion -62',
    'Gate motion 0',
    'Porch motion 5',
    'Gate motion 30'
  )
  assert.deepEqual(await shown(), [
    'Hall-62: motion at Hall!',
    'Gate0: motion at Gate!',
    'Gate0: motion at Gate+Porch',
    'Gate30: motion at Gate!'
  ])
})

test('a visit is missed once, and names no camera that was taken away', async (t) => {
  const { owner, relative, cameraIds, shares, walk } = await start(t)
  await relative.ok.post('/groups', {
    name: 'Theirs',
    cameraIds: cameraIds.slice(0, 2)
  })
  const { until } = await (
    await relative.connect()
  ).emitWithAck('seen-alerts', { until: null })
  await walk('Gate human 0', 'Porch motion 10')
  async function catchUp() {
    const phone = await relative.connect()
    const { missed } = await phone.emitWithAck('seen-alerts', { until })
    return [missed, JSON.stringify(phone.received('alert')).includes('"Gate"')]
  }
  assert.deepEqual(await catchUp(), [1, true])
  await owner.ok.delete(`/shares/${shares[0].id}`)
  assert.deepEqual(await catchUp(), [1, false])
})
