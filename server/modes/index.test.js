import assert from 'node:assert/strict'
import { once } from 'node:events'
import { test } from 'node:test'
import WebSocket from 'ws'
import { DETECTION_OFF } from '#protocol'
import { addEvent, reportEvent } from '../events/testing.js'
import { startHousehold } from '../groups/testing.js'
import { REPORT, until } from '../testing.js'

/** An owner whose group Indoors holds Hall, which a relative sees too. Porch is in no group. */
async function startHouse(t, modes) {
  const house = await startHousehold(t, ['Hall', 'Porch'])
  const { owner, cameras } = house
  const [hall, porch] = cameras
  await house.share(hall.id)
  const group = await owner.ok.post('/groups', {
    name: 'Indoors',
    cameraIds: [hall.id],
    modes
  })
  return {
    ...house,
    hall,
    porch,
    group,
    switchTo: (mode) => owner.ok.put('/mode', { mode }),
    hallNow: () => owner.ok.get(`/cameras/${hall.id}`),
    report: (changes) =>
      hall.device.socket.emitWithAck('report', { ...REPORT, ...changes })
  }
}

const nextMillisecond = (now = Date.now()) =>
  until(() => Date.now() > now, { every: 1 })

test('a mode reaches cameras and phones, and leaves the settings alone', async (t) => {
  const { owner, relative, hall, porch, switchTo } = await startHouse(t, {
    night: 'live'
  })
  const own = await owner.ok.get(`/cameras/${hall.id}/detection`)
  const phone = await relative.connect()

  await switchTo('night')
  await until(() => hall.device.state().binding.guard === 'live')
  const { detection } = hall.device.state().binding
  assert.deepEqual({ ...detection, ...DETECTION_OFF }, detection)
  assert.equal(porch.device.state().binding.guard, 'alert')
  assert.deepEqual(await owner.ok.get(`/cameras/${hall.id}/detection`), own)
  await until(() =>
    phone.received('changed').some(({ topics }) => topics.includes('modes'))
  )
  const [, seen] = await relative.ok.get('/modes')
  assert.deepEqual(
    [seen.mode, seen.setBy.id, seen.canSwitch],
    ['night', owner.id, false]
  )

  for (const body of [{}, { mode: 'holiday' }, { mode: 'home', extra: 1 }])
    assert.equal((await owner.put('/mode', body)).status, 400)
})

test('Off ends running streams and refuses every picture, even from a camera that ignores it', async (t) => {
  const { server, owner, relative, hall, switchTo } = await startHouse(t, {
    night: 'off'
  })
  hall.device.socket.on('snapshot', (_, answer) =>
    answer({ jpeg: Buffer.from('jpeg') })
  )
  const paths = ['stream', 'snapshot', 'snapshot-url'].map(
    (name) => `/cameras/${hall.id}/${name}`
  )
  const { url: stream } = await owner.ok.get(paths[0])
  const { url: snapshot } = await relative.ok.get(paths[2])
  const open = async (url, headers) => {
    const socket = new WebSocket(url.replace('http', 'ws'), { headers })
    await once(socket, 'message')
    return socket
  }
  const viewer = await open(stream.replace('?', '/socket?'))
  const upload = await open(`${server.url}/agent/live`, {
    authorization: `Camera ${hall.serial}:${hall.device.secret}`
  })
  const closed = Promise.all([once(viewer, 'close'), once(upload, 'close')])

  await switchTo('night')
  await closed
  const urls = [
    stream,
    stream.replace('?', '/opening?'),
    stream.replace('?', '/socket?'),
    snapshot
  ]
  for (const user of [owner, relative])
    for (const url of [...paths, ...urls]) {
      const { status, body } = await user.get(url)
      assert.deepEqual(
        [status, body.message],
        [409, 'This camera is off in the present mode.'],
        url
      )
    }

  await switchTo('home')
  assert.equal(String(await relative.ok.get(snapshot)), 'jpeg')
})

test('an event is judged by the guard at its start, however late it arrives', async (t) => {
  const { owner, hall, group } = await startHouse(t)
  const times = {}
  for (const guard of ['record', 'alert', 'live', 'off']) {
    await nextMillisecond()
    await owner.ok.patch(`/groups/${group.id}`, { modes: { home: guard } })
    times[guard] = Date.now()
  }
  const phone = await owner.connect()
  const results = {}
  for (const [guard, startedAt] of Object.entries(times))
    results[guard] = await reportEvent(hall, { startedAt })

  assert.deepEqual(
    Object.values(results).map(({ status }) => status),
    [200, 200, 410, 410]
  )
  await until(() => phone.received('alert').length)
  assert.deepEqual(
    phone.received('alert').map(({ id }) => id),
    [results.alert.id]
  )
  assert.equal((await owner.ok.get('/events')).length, 2)
})

test("switching a group's detection never switches on what its owner switched off", async (t) => {
  const { owner, hall, group, hallNow } = await startHouse(t, { away: 'off' })
  const turn = (enabled) =>
    owner.ok.put(`/groups/${group.id}/detection`, { enabled })
  await turn(false)
  await turn(true)
  await owner.ok.patch(`/cameras/${hall.id}/detection`, DETECTION_OFF)
  await turn(false)
  assert.deepEqual((await owner.ok.get('/groups'))[0].modes, {
    home: 'live',
    away: 'off',
    night: 'alert'
  })
  await turn(true)
  assert.equal((await hallNow()).notDetecting, 'no-kinds')
  await until(() => hall.device.state().binding.guard === 'alert')
  assert.equal(hall.device.state().binding.detection.motion, false)

  await owner.ok.put('/mode', { mode: 'away' })
  await turn(false)
  assert.equal((await hallNow()).guard, 'off')
})

test('a camera follows its new group, and a deleted group comes back whole', async (t) => {
  const { owner, hall, group, hallNow } = await startHouse(t, { home: 'off' })
  const follows = (guard) =>
    until(() => hall.device.state().binding.guard === guard)
  await owner.ok.patch(`/cameras/${hall.id}`, { groupId: null })
  await follows('alert')
  await owner.ok.post('/cameras/move', {
    cameraIds: [hall.id],
    groupId: group.id
  })
  await follows('off')
  await owner.ok.delete(`/groups/${group.id}`)
  await follows('alert')

  const { ownerId, ...fields } = { ...group, sourceId: 'their-group' }
  assert.deepEqual(await owner.ok.post('/groups', fields), {
    ownerId,
    ...fields
  })
  assert.equal((await hallNow()).guard, 'off')
})

test('a camera is pending until it confirms, and lost video says since when', async (t) => {
  const { server, hall, hallNow, switchTo, report } = await startHouse(t, {
    away: 'off',
    night: 'record'
  })
  await switchTo('away')
  assert.equal((await hallNow()).guardPending, true)
  await report({ guard: 'off', video: false })
  const off = await hallNow()
  assert.deepEqual([off.guardPending, off.videoLostAt], [false, null])

  await switchTo('home')
  await report({ guard: 'alert', video: false })
  const { videoLostAt } = await hallNow()
  assert.ok(Date.parse(videoLostAt) <= Date.now())
  await nextMillisecond()
  await report({ guard: 'alert', video: false, pairing: false })
  assert.equal((await hallNow()).videoLostAt, videoLostAt)

  hall.device.socket.close()
  await until(() => !server.parts.links.reportOf(hall.serial))
  await switchTo('night')
  assert.equal((await hallNow()).guardPending, false)
  await switchTo('away')
  assert.equal((await hallNow()).guardPending, true)
})

test('a camera outside its detection schedule says so', async (t) => {
  const { owner, hall, hallNow } = await startHouse(t)
  assert.equal((await hallNow()).notDetecting, null)
  await owner.ok.patch(`/cameras/${hall.id}/detection`, {
    schedule: { mode: 'custom', ranges: [] }
  })
  assert.equal((await hallNow()).notDetecting, 'schedule')
})

test('a switch by hand holds until the next scheduled one, across a restart', async (t) => {
  const { server, owner, hallNow, switchTo } = await startHouse(t, {
    night: 'off'
  })
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2030-01-07T12:00Z') })
  const at = async (time) => {
    t.mock.timers.setTime(Date.parse(`2030-01-${time}Z`))
    await server.parts.modes.followSchedules()
    return owner.ok.get('/mode')
  }
  const switches = [
    { weekday: 1, time: '22:00', mode: 'night' },
    { weekday: 2, time: '07:00', mode: 'home' },
    { weekday: 2, time: '09:00', mode: 'night' }
  ]
  const save = (switches) =>
    owner.patch('/mode/settings', {
      schedule: { timeZone: 'Europe/Berlin', switches }
    })
  assert.equal((await save([switches[0], switches[0]])).status, 400)
  await save(switches)
  const before = await at('07T20:59')
  assert.deepEqual(
    [before.mode, before.next],
    ['home', { mode: 'night', at: '2030-01-07T21:00:00.000Z' }]
  )
  const night = await at('07T21:00')
  assert.deepEqual(
    [night.mode, night.setBySchedule, night.setBy],
    ['night', true, null]
  )
  assert.equal((await hallNow()).guard, 'off')

  // Well past the switch: the frozen date reads as a clock that is set back by seconds.
  await at('07T21:30')
  await switchTo('away')
  assert.equal((await at('08T05:59')).mode, 'away')
  await server.restart()
  const later = await at('08T10:00')
  assert.deepEqual(
    [later.mode, later.setAt],
    ['night', '2030-01-08T08:00:00.000Z']
  )

  await owner.ok.patch('/mode/settings', { schedule: null })
  assert.equal((await at('15T06:30')).mode, 'night')
})

test("a snooze of all cameras stops only that user's alerts", async (t) => {
  const { owner, relative, hall, porch } = await startHouse(t)
  const [own, theirs] = [await owner.connect(), await relative.connect()]
  const snoozedUntil = '2999-01-01T00:00:00.000Z'
  assert.deepEqual(await owner.ok.patch('/snooze', { snoozedUntil }), {
    snoozedUntil
  })
  await addEvent(porch)
  await addEvent(hall)
  await until(() => theirs.received('alert').length)

  await owner.ok.patch('/snooze', { snoozedUntil: null })
  const heard = await addEvent(porch)
  await until(() => own.received('alert').length)
  assert.deepEqual(
    own.received('alert').map(({ id }) => id),
    [heard]
  )
})
