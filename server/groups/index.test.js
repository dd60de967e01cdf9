import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { DEFAULT_MODES, MAX_GROUPS } from '#protocol'
import { startTestServer, until } from '../testing.js'
import { snoozedUserIds } from './queries.js'
import { namesOf, startHousehold } from './testing.js'

test('a blank or long name is refused, and a padded one is trimmed', async (t) => {
  const { owner } = await startHousehold(t)
  const { id } = await owner.ok.post('/groups', { name: 'Farm' })
  for (const name of ['   ', '\u200b', 'x'.repeat(21), 'two\nlines', 7]) {
    assert.equal((await owner.post('/groups', { name })).status, 400)
    assert.equal((await owner.patch(`/groups/${id}`, { name })).status, 400)
  }
  for (const name of ['x'.repeat(20), '👨‍👩‍👧‍👦'.repeat(20), '门'.repeat(20)])
    await owner.ok.post('/groups', { name: ` ${name} ` })
  assert.deepEqual(namesOf(await owner.ok.get('/groups')), [
    'Farm',
    'x'.repeat(20),
    '👨‍👩‍👧‍👦'.repeat(20),
    '门'.repeat(20)
  ])
})

test('a duplicate name and "All" are refused with the reason', async (t) => {
  const { owner, relative } = await startHousehold(t)
  await owner.ok.post('/groups', { name: 'Café' })
  const { id } = await owner.ok.post('/groups', { name: 'Farm' })
  for (const { status, body } of [
    await owner.post('/groups', { name: 'CAFE\u0301' }),
    await owner.patch(`/groups/${id}`, { name: 'café' })
  ]) {
    assert.equal(status, 409)
    assert.equal(body.message, 'You already have a group named “Café”.')
  }
  const all = await owner.post('/groups', { name: 'all' })
  assert.equal(all.status, 400)
  assert.match(all.body.message, /tabs on Home/)
  await relative.ok.post('/groups', { name: 'Café' })
})

test('the order inside a group holds in every list, after a restart and on another phone', async (t) => {
  const { server, owner, cameras } = await startHousehold(t, [
    'Attic',
    'Barn',
    'Cellar'
  ])
  const [attic, barn, cellar] = cameras.map(({ id }) => id)
  const { id } = await owner.ok.post('/groups', { name: 'Farm' })
  for (const cameraId of [attic, barn, cellar])
    await owner.ok.patch(`/cameras/${cameraId}`, { groupId: id })
  await owner.ok.patch(`/groups/${id}`, { cameraIds: [cellar, attic, barn] })

  await server.restart()
  const tablet = await server.signIn(owner)
  assert.deepEqual(await tablet.ok.get('/groups'), [
    {
      id,
      ownerId: owner.id,
      name: 'Farm',
      icon: 'folder',
      cameraIds: [cellar, attic, barn],
      modes: DEFAULT_MODES,
      sourceId: null,
      snoozedUntil: null
    }
  ])
  assert.deepEqual(namesOf(await tablet.ok.get('/cameras')), [
    'Cellar',
    'Attic',
    'Barn'
  ])
  await server.camera(owner, { name: 'Dairy' })
  assert.equal((await tablet.ok.get('/cameras')).at(-1).name, 'Dairy')
})

test('a deleted group frees its cameras, and can be put back in its place', async (t) => {
  const { owner, cameraIds } = await startHousehold(t, ['Attic', 'Barn'])
  await owner.ok.post('/groups', { name: 'Farm', icon: 'farm', cameraIds })
  await owner.ok.post('/groups', { name: 'Town' })
  const before = await owner.ok.get('/groups')
  const { ownerId: _, ...farm } = before[0]

  await owner.ok.delete(`/groups/${farm.id}`)
  const freed = await owner.ok.get('/cameras')
  assert.deepEqual(
    freed.map(({ groupId }) => groupId),
    [null, null]
  )
  await owner.ok.post('/groups', { ...farm, position: 0 })
  assert.deepEqual(await owner.ok.get('/groups'), before)
})

test("another user's group or camera is not found, and a refused change changes nothing", async (t) => {
  const { server, owner, relative, cameraIds } = await startHousehold(t, [
    'Attic',
    'Barn'
  ])
  const mine = await owner.ok.post('/groups', { name: 'Farm' })
  const foreign = (await server.camera(relative)).id
  const theirs = await relative.ok.post('/groups', {
    name: 'Flat',
    cameraIds: [foreign]
  })
  const mixed = [...cameraIds].reverse().concat(foreign)
  const state = () =>
    Promise.all(
      [owner, relative].flatMap((user) => [
        user.ok.get('/groups'),
        user.ok
          .get('/cameras')
          .then((all) =>
            all.map(({ id, name, groupId }) => [id, name, groupId])
          )
      ])
    )
  const before = await state()

  for (const [method, path, body] of [
    ['PATCH', `/groups/${theirs.id}`, { name: 'Mine' }],
    ['DELETE', `/groups/${theirs.id}`],
    ['POST', '/groups', { id: theirs.id, name: 'Mine' }],
    ['POST', '/groups', { name: 'New', cameraIds: mixed }],
    ['PATCH', `/groups/${mine.id}`, { name: 'Renamed', cameraIds: mixed }],
    ['PATCH', `/cameras/${cameraIds[0]}`, { name: 'New', groupId: theirs.id }],
    ['POST', '/cameras/move', { cameraIds: mixed, groupId: mine.id }],
    ['POST', '/cameras/move', { cameraIds, groupId: theirs.id }],
    ['PUT', '/cameras/order', { cameraIds: mixed }],
    ['PUT', '/groups/order', { groupIds: [theirs.id, mine.id] }],
    ['PUT', `/groups/${theirs.id}/detection`, { enabled: false }],
    ['POST', `/groups/${theirs.id}/shares`, { inviteeContact: 'a@example.com' }]
  ])
    assert.equal(
      (await owner.call(method, path, body)).status,
      404,
      `${method} ${path}`
    )
  const twice = { cameraIds: [cameraIds[0], cameraIds[0]] }
  assert.equal((await owner.patch(`/groups/${mine.id}`, twice)).status, 400)
  assert.deepEqual(await state(), before)
})

test('the limit on groups holds when requests race, and a repeated request makes one group', async (t) => {
  const owner = await (await startTestServer(t)).user()
  const repeated = { id: randomUUID(), name: 'Once' }
  await Promise.all([1, 2].map(() => owner.ok.post('/groups', repeated)))
  const replies = await Promise.all(
    Array.from({ length: MAX_GROUPS + 2 }, (_, n) =>
      owner.post('/groups', { name: `Group ${n}` })
    )
  )
  const refused = replies.filter(({ status }) => status === 409)
  assert.equal(refused.length, 3)
  assert.match(refused[0].body.message, /at most 100 groups/)
  assert.equal((await owner.ok.get('/groups')).length, MAX_GROUPS)
})

test('two phones that edit at once lose nothing, and each hears of it', async (t) => {
  const { server, owner, cameraIds } = await startHousehold(t, [...'ABCDEF'])
  const phones = [owner, await server.signIn(owner)]
  const socket = await phones[1].connect()
  const created = await Promise.all(
    phones.map((phone) => phone.post('/groups', { name: 'Farm' }))
  )
  assert.deepEqual(created.map(({ status }) => status).sort(), [200, 409])
  const [{ id: groupId }] = await owner.ok.get('/groups')

  await Promise.all([
    ...cameraIds.map((id, n) =>
      phones[n % 2].ok.post('/cameras/move', { cameraIds: [id], groupId })
    ),
    phones[0].ok.put('/cameras/order', { cameraIds: [...cameraIds].reverse() }),
    phones[0].ok.patch(`/groups/${groupId}`, { name: 'Ranch' }),
    phones[1].ok.patch(`/groups/${groupId}`, { icon: 'farm' })
  ])
  const [{ name, icon, cameraIds: members }] = await phones[1].ok.get('/groups')
  assert.deepEqual(
    [name, icon, members],
    ['Ranch', 'farm', [...cameraIds].reverse()]
  )
  const { topics } = await until(() =>
    socket.received('changed').find(({ topics }) => topics.includes('groups'))
  )
  assert.ok(topics.includes('events'), 'they may be filtered by the group')
})

test("a snooze is one user's, outlasts a restart and ends by itself", async (t) => {
  const { server, owner, relative, cameraIds, share } = await startHousehold(
    t,
    ['Attic', 'Barn']
  )
  const [attic, barn] = cameraIds
  await share(attic)
  const { id } = await relative.ok.post('/groups', {
    name: 'Quiet',
    cameraIds: [attic]
  })
  await owner.ok.post('/groups', { name: 'Farm', cameraIds })
  const snoozed = (cameraId) => snoozedUserIds(server.parts.db, cameraId)
  const snooze = (snoozedUntil) =>
    relative.patch(`/groups/${id}`, { snoozedUntil })

  const { body } = await snooze('2099-01-01T08:00:00+01:00')
  assert.equal(body.snoozedUntil, '2099-01-01T07:00:00.000Z')
  await server.restart()
  assert.deepEqual(await snoozed(attic), [relative.id])
  assert.deepEqual(await snoozed(barn), [])
  assert.equal((await snooze('tomorrow')).status, 400)
  await snooze(null)
  assert.deepEqual(await snoozed(attic), [])

  await snooze(new Date(Date.now() + 300).toISOString())
  await until(async () => !(await snoozed(attic)).length)
  assert.equal((await relative.ok.get('/groups'))[0].snoozedUntil, null)
})

test("a group's detection gives a result per camera, and comes back as it was", async (t) => {
  const { server, owner, relative, cameras, cameraIds } = await startHousehold(
    t,
    ['Attic', 'Barn', 'Cellar']
  )
  const [attic, barn, cellar] = cameras
  const foreign = await server.camera(relative)
  const invite = await relative.ok.post(`/cameras/${foreign.id}/shares`, {
    inviteeContact: owner.contact
  })
  await owner.ok.post(`/shares/${invite.id}/accept`)
  const { id } = await owner.ok.post('/groups', {
    name: 'Farm',
    cameraIds: [...cameraIds, foreign.id]
  })
  await owner.ok.patch(`/cameras/${attic.id}/detection`, {
    motion: false,
    sound: true
  })
  await server.parts.db
    .updateTable('cameras')
    .set({ updating: 1 })
    .where('id', '=', cellar.id)
    .execute()
  barn.device.socket.close()
  await until(() => !server.parts.links.reportOf(barn.serial))
  const turn = (enabled) => owner.ok.put(`/groups/${id}/detection`, { enabled })
  const modes = ({ device }) => {
    const { motion, human, sound } = device.state().binding.detection
    return `${motion} ${human} ${sound}`
  }

  const results = (await turn(false)).map(({ result }) => result)
  assert.deepEqual(results, ['applied', 'waiting', 'applied', 'not-owner'])
  await barn.device.connect()
  assert.equal(modes(barn), 'false false false')
  await until(() => modes(attic) === 'false false false')
  assert.equal(modes(foreign), 'true true false')

  await turn(false)
  await turn(true)
  await until(() => modes(attic) === 'false true true')
  await until(() => modes(barn) === 'true true false')
})

test('group names are encrypted at rest', async (t) => {
  const { server, owner, cameraIds } = await startHousehold(t, ['Attic'])
  const { id } = await owner.ok.post('/groups', { name: 'Nursery', cameraIds })
  await owner.ok.post(`/groups/${id}/shares`, {
    inviteeContact: 'nanny@example.com'
  })
  for (const table of ['groups', 'shares']) {
    const rows = await server.parts.db.selectFrom(table).selectAll().execute()
    assert.equal(rows.length, 1)
    assert.doesNotMatch(JSON.stringify(rows), /Nursery|nanny/)
  }
})
