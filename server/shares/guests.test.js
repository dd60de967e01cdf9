import assert from 'node:assert/strict'
import { once } from 'node:events'
import { test } from 'node:test'
import WebSocket from 'ws'
import { addEvent, reportEvent } from '../events/testing.js'
import { namesOf, startHousehold } from '../groups/testing.js'
import { until } from '../testing.js'

const inAWeek = () => new Date(Date.now() + 7 * 86_400_000).toISOString()

async function startWithGuest(t, names = ['Porch']) {
  const home = await startHousehold(t, names)
  const { owner, relative: guest, cameras } = home
  const old = await addEvent(cameras[0], {
    startedAt: Date.now() - 5000,
    clip: Buffer.from('clip')
  })
  const share = await owner.ok.post(`/cameras/${cameras[0].id}/shares`, {
    inviteeContact: guest.contact,
    role: 'guest',
    until: inAWeek()
  })
  await guest.ok.post(`/shares/${share.id}/accept`)
  return { ...home, guest, camera: cameras[0], old, share }
}

async function watch(user, camera) {
  const { url } = await user.ok.get(`/cameras/${camera.id}/stream`)
  const socket = new WebSocket(
    url.replace('http', 'ws').replace('?', '/socket?')
  )
  socket.messages = []
  socket.on(
    'message',
    (data, binary) => binary || socket.messages.push(JSON.parse(data))
  )
  await once(socket, 'open')
  return socket
}

test('a guest is told of what happens from the invitation on, and cannot talk', async (t) => {
  const { guest, camera, old } = await startWithGuest(t)
  const phone = await guest.connect()
  const [listed] = await guest.ok.get('/cameras')
  assert.deepEqual([listed.role, listed.latestEvent], ['guest', null])

  await reportEvent(camera, {
    id: old,
    type: 'human',
    startedAt: Date.now() - 5000
  })
  await addEvent(camera, { startedAt: Date.now() - 3_600_000 })
  const fresh = await addEvent(camera, { clip: Buffer.from('clip') })
  await until(() => phone.received('alert').length)
  assert.deepEqual(
    [...new Set(phone.received('alert').map(({ id }) => id))],
    [fresh]
  )
  assert.equal((await guest.ok.get('/cameras'))[0].unseenAlerts, 1)
  for (const path of [
    '/events',
    '/events/markers',
    `/events?cameraId=${camera.id}`
  ])
    assert.deepEqual(
      (await guest.ok.get(path)).map(({ id }) => id),
      [fresh],
      path
    )
  assert.equal((await guest.get(`/events/${fresh}/clip-url`)).status, 200)

  const socket = await watch(guest, camera)
  socket.send(JSON.stringify({ type: 'talk', on: true }))
  assert.equal(
    (await until(() => socket.messages.find(({ type }) => type === 'talk')))
      .problem,
    'guest'
  )
  socket.close()
})

test("at a share's end its streams and URLs stop, and a new share brings none back", async (t) => {
  const { server, owner, guest, camera, share } = await startWithGuest(t)
  const [socket, phone] = [await watch(guest, camera), await guest.connect()]
  const { url } = await guest.ok.get(`/cameras/${camera.id}/snapshot-url`)
  await server.parts.db
    .updateTable('shares')
    .set({ until: Date.now() })
    .execute()

  assert.deepEqual(await guest.ok.get('/cameras'), [])
  await until(() => socket.readyState === WebSocket.CLOSED)
  await until(() => phone.received('changed').length)
  assert.equal((await owner.ok.get('/shares'))[0].status, 'revoked')
  assert.equal(
    (await owner.patch(`/shares/${share.id}/person`, { until: null })).status,
    409
  )

  const again = await owner.ok.post(`/cameras/${camera.id}/shares`, {
    inviteeContact: guest.contact
  })
  assert.deepEqual(
    [again.status, again.role, again.until],
    ['pending', 'family', null]
  )
  await guest.ok.post(`/shares/${again.id}/accept`)
  assert.equal((await server.get(url)).status, 403)
})

test('terms are checked, and an invitation that has ended cannot be accepted', async (t) => {
  const { server, owner, relative, cameraIds, invite } = await startHousehold(
    t,
    ['Porch']
  )
  for (const terms of [
    { role: 'owner' },
    { until: '2020-01-01T00:00:00Z' },
    { until: 'soon' }
  ]) {
    const { status, body } = await owner.post(
      `/cameras/${cameraIds[0]}/shares`,
      { inviteeContact: relative.contact, ...terms }
    )
    assert.deepEqual([status, body.field], [400, Object.keys(terms)[0]])
  }
  const share = await invite(cameraIds[0])
  await server.parts.db
    .updateTable('shares')
    .set({ until: Date.now() })
    .execute()
  assert.deepEqual(await relative.ok.get('/invites'), [])
  assert.equal((await relative.post(`/shares/${share.id}/accept`)).status, 409)
  assert.equal((await relative.post('/invitation/join', share)).status, 410)
})

test("one call changes or removes a person on all of the owner's cameras", async (t) => {
  const { server, owner, guest, camera, cameraIds, old, share, invite } =
    await startWithGuest(t, ['Attic', 'Barn'])
  const open = await invite(cameraIds[1])
  await invite(cameraIds[1], 'other@example.com')
  const person = `/shares/${share.id}/person`

  assert.equal(
    (await owner.ok.patch(person, { role: 'family', until: null })).length,
    2
  )
  const { url } = await guest.ok.get(`/events/${old}/clip-url`)
  const socket = await watch(guest, camera)
  await owner.ok.patch(person, { role: 'guest' })
  assert.equal((await server.get(url)).status, 403)
  await until(() => socket.readyState === WebSocket.CLOSED)

  await owner.ok.delete(person)
  assert.deepEqual(
    [await guest.ok.get('/cameras'), await guest.ok.get('/invites')],
    [[], []]
  )
  assert.equal((await guest.post('/invitation/join', open)).status, 410)
  const left = (await owner.ok.get('/shares')).filter(
    ({ status }) => status !== 'revoked'
  )
  assert.deepEqual(
    left.map(({ inviteeContact }) => inviteeContact),
    ['other@example.com']
  )
})

test('a snoozed group of the same name does not silence a shared one', async (t) => {
  const { owner, relative, cameraIds } = await startHousehold(t, ['Porch'])
  const own = await relative.ok.post('/groups', { name: 'farm' })
  await relative.ok.patch(`/groups/${own.id}`, { snoozedUntil: inAWeek() })
  const farm = await owner.ok.post('/groups', { name: 'Farm', cameraIds })
  const [share] = await owner.ok.post(`/groups/${farm.id}/shares`, {
    inviteeContact: relative.contact
  })
  await relative.ok.post(`/shares/${share.id}/accept`)
  const groups = await relative.ok.get('/groups')
  assert.deepEqual(namesOf(groups), ['farm', 'Farm 2'])
  assert.deepEqual(
    [groups[1].cameraIds, groups[1].snoozedUntil],
    [cameraIds, null]
  )
})

test("keeping a camera private is the owner's, on all their phones", async (t) => {
  const { server, owner, guest, camera } = await startWithGuest(t)
  const path = `/cameras/${camera.id}`
  assert.equal((await guest.patch(path, { keepPrivate: true })).status, 403)
  await owner.ok.patch(path, { keepPrivate: true })
  assert.equal(
    (await (await server.signIn(owner)).ok.get(path)).keepPrivate,
    true
  )
  assert.equal((await guest.ok.get(path)).keepPrivate, false)
})

for (const [how, makeGuest] of Object.entries({
  'a change of role': ({ owner }, { id }) =>
    owner.ok.patch(`/shares/${id}/person`, { role: 'guest' }),
  'a second invitation': ({ owner, relative }, { cameraId }) =>
    owner.ok.post(`/cameras/${cameraId}/shares`, {
      inviteeContact: relative.contact,
      role: 'guest'
    }),
  async 'an invitation after a revocation'({ owner, relative }, share) {
    await owner.ok.delete(`/shares/${share.id}`)
    const { id } = await owner.ok.post(`/cameras/${share.cameraId}/shares`, {
      inviteeContact: relative.contact,
      role: 'guest'
    })
    await relative.ok.post(`/shares/${id}/accept`)
  }
}))
  test(`family who become a guest by ${how} keep nothing from before`, async (t) => {
    const home = await startHousehold(t, ['Porch'])
    const { server, owner, relative, cameras } = home
    const share = await home.share(cameras[0].id)
    const old = await addEvent(cameras[0], { clip: Buffer.from('clip') })
    const [{ latestEvent }] = await relative.ok.get('/cameras')
    await makeGuest(home, share)

    const [card] = await relative.ok.get('/cameras')
    assert.deepEqual([card.latestEvent, card.unseenAlerts], [null, 0])
    assert.deepEqual(await relative.ok.get('/events'), [])
    assert.equal((await relative.get(`/events/${old}/clip-url`)).status, 404)
    assert.equal((await server.get(latestEvent.thumbnailUrl)).status, 403)

    // A later end moves nothing.
    const fresh = await addEvent(cameras[0])
    const { id } = (await owner.ok.get('/shares')).at(-1)
    await owner.ok.patch(`/shares/${id}/person`, {
      role: 'guest',
      until: inAWeek()
    })
    assert.deepEqual(
      (await relative.ok.get('/events')).map(({ id }) => id),
      [fresh]
    )
  })
