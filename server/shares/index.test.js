import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MAX_SHARES } from '#protocol'
import { namesOf, startHousehold } from '../groups/testing.js'
import { PASSWORD, apiClient, until } from '../testing.js'

/** Registers as a person would, with the contact as they type it. */
async function register(server, contact) {
  await server.ok.post('/auth/register', { contact, password: PASSWORD })
  const [code] = server.printed.at(-1).match(/\d{6}$/)
  const { token } = await server.ok.post('/auth/verify', { contact, code })
  return apiClient(server.url, `Bearer ${token}`)
}

test('an invitation made before the account, in another case, reaches it', async (t) => {
  const { server, cameraIds, invite } = await startHousehold(t, ['Porch'])
  await invite(cameraIds[0], 'second.user@example.com')
  const second = await register(server, 'Second.User@Example.com')
  const [{ id, ownerName, cameras }] = await second.ok.get('/invites')
  assert.deepEqual([ownerName, namesOf(cameras)], ['owner', ['Porch']])
  assert.deepEqual(await second.ok.get('/cameras'), [])

  await second.ok.post(`/shares/${id}/accept`)
  assert.equal((await second.ok.get('/cameras'))[0].shared, true)
  assert.deepEqual(await second.ok.get('/invites'), [])
})

test('every spelling of a phone number makes one invitation', async (t) => {
  const { server, owner, cameraIds, invite } = await startHousehold(t, [
    'Porch'
  ])
  const [porch] = cameraIds
  const invitee = await register(server, '+442079460123')
  await Promise.all([
    invite(porch, '+44 (0)20 7946 0123'),
    invite(porch, '+44 20-7946-0123')
  ])
  assert.equal((await invitee.ok.get('/invites')).length, 1)

  for (const inviteeContact of ['020 7946 0123', '+44 20', 'nobody', '']) {
    const { status, body } = await owner.post(`/cameras/${porch}/shares`, {
      inviteeContact
    })
    assert.equal(status, 400)
    assert.match(body.message, /country code/)
  }
  const self = await owner.post(`/cameras/${porch}/shares`, {
    inviteeContact: 'OWNER@example.com'
  })
  assert.match(self.body.message, /your own account/)
  const shares = await owner.ok.get(`/cameras/${porch}/shares`)
  assert.deepEqual(
    shares.map(({ inviteeContact }) => inviteeContact),
    ['+442079460123']
  )
})

test('replies do not tell who has an account', async (t) => {
  const { owner, relative, cameraIds, invite } = await startHousehold(t, [
    'Porch'
  ])
  const shares = []
  for (const contact of [relative.contact, 'stranger@example.com'])
    shares.push(await invite(cameraIds[0], contact))
  for (const share of [...shares, ...(await owner.ok.get('/shares'))])
    assert.deepEqual(share, {
      id: share.id,
      createdAt: share.createdAt,
      inviteeContact: share.inviteeContact,
      cameraId: cameraIds[0],
      ownerId: owner.id,
      inviteeId: null,
      status: 'pending',
      groupId: null,
      role: 'family',
      until: null,
      inviteeName: null,
      invitation: share.invitation,
      invitationUrl: share.invitationUrl,
      invitationUntil: share.invitationUntil
    })
})

test('only the invitee answers, and only while the invitation is open', async (t) => {
  const { server, owner, relative, cameraIds, invite } = await startHousehold(
    t,
    ['Porch']
  )
  const { id } = await invite(cameraIds[0])
  for (const other of [owner, await server.user()])
    assert.equal((await other.post(`/shares/${id}/accept`)).status, 404)
  assert.equal(
    (await relative.ok.post(`/shares/${id}/decline`)).status,
    'declined'
  )
  assert.equal((await relative.post(`/shares/${id}/accept`)).status, 409)

  const again = await invite(cameraIds[0])
  await owner.ok.delete(`/shares/${again.id}`)
  assert.equal((await relative.post(`/shares/${again.id}/accept`)).status, 409)
  assert.deepEqual(await relative.ok.get('/cameras'), [])
})

test("a family member is refused the owner's controls", async (t) => {
  const { server, relative, cameraIds, invite, share } = await startHousehold(
    t,
    ['Porch']
  )
  const camera = `/cameras/${cameraIds[0]}`
  await share(cameraIds[0])
  const other = await invite(cameraIds[0], 'other@example.com')
  const group = await relative.ok.post('/groups', { name: 'Mum', cameraIds })
  const friend = { inviteeContact: 'friend@example.com' }
  for (const [method, path, body] of [
    ['POST', `${camera}/shares`, friend],
    ['POST', `/groups/${group.id}/shares`, friend],
    ['GET', `${camera}/shares`],
    ['DELETE', `/shares/${other.id}`],
    ['PATCH', camera, { name: 'Mine' }],
    ['PATCH', `${camera}/settings`, { volume: 0 }],
    ['PATCH', `${camera}/detection`, { motion: false }],
    ['DELETE', `${camera}?keepEvents=true`]
  ])
    assert.equal(
      (await relative.call(method, path, body)).status,
      403,
      `${method} ${path}`
    )
  assert.deepEqual(await relative.ok.get('/shares'), [])
  assert.equal(
    (await (await server.user()).delete(`/shares/${other.id}`)).status,
    404
  )
})

for (const [name, end] of Object.entries({
  revoking: ({ owner }, { id }) => owner.ok.delete(`/shares/${id}`),
  leaving: ({ relative }, { cameraId }) =>
    relative.ok.post(`/cameras/${cameraId}/leave`)
}))
  test(`${name} ends URLs and leaves nothing behind, even after a new share`, async (t) => {
    const home = await startHousehold(t, ['Porch'])
    const { server, relative, cameraIds, share } = home
    const camera = `/cameras/${cameraIds[0]}`
    const accepted = await share(cameraIds[0])
    await relative.ok.post('/groups', { name: 'Mum', cameraIds })
    await relative.ok.patch(`${camera}/detection`, { pushEnabled: false })
    const { url } = await relative.ok.get(`${camera}/snapshot-url`)
    const socket = await relative.connect()

    await end(home, accepted)
    assert.equal((await relative.get(camera)).status, 404)
    await until(() =>
      socket
        .received('changed')
        .some(({ topics }) => topics.includes('cameras'))
    )

    await share(cameraIds[0])
    assert.equal((await server.get(url)).status, 403)
    assert.deepEqual((await relative.ok.get('/groups'))[0].cameraIds, [])
    assert.equal(
      (await relative.ok.get(`${camera}/detection`)).pushEnabled,
      true
    )
  })

test("a shared group is one invitation, and becomes the invitee's own group", async (t) => {
  const { owner, relative, cameraIds, invite } = await startHousehold(t, [
    'Attic',
    'Barn',
    'Cellar'
  ])
  const [attic, barn, cellar] = cameraIds
  const farm = await owner.ok.post('/groups', {
    name: 'Farm',
    icon: 'farm',
    cameraIds: [barn, attic]
  })
  const shareFarm = (body) =>
    owner.ok.post(`/groups/${farm.id}/shares`, {
      inviteeContact: relative.contact,
      ...body
    })
  await invite(attic)
  await shareFarm()
  await owner.ok.patch(`/cameras/${cellar}`, { groupId: farm.id })

  const invites = await relative.ok.get('/invites')
  assert.deepEqual(
    invites.map(({ groupName, cameras }) => [groupName, namesOf(cameras)]),
    [['Farm', ['Barn', 'Attic']]]
  )
  await relative.ok.post(`/shares/${invites[0].id}/accept`)
  const [own] = await relative.ok.get('/groups')
  assert.deepEqual(
    [own.name, own.icon, own.cameraIds],
    ['Farm', 'farm', [barn, attic]]
  )
  assert.notEqual(own.id, farm.id)
  assert.equal((await relative.get(`/cameras/${cellar}`)).status, 404)

  await relative.ok.patch(`/groups/${own.id}`, { name: 'At Mum’s' })
  const [later] = await shareFarm({ cameraIds: [cellar] })
  await relative.ok.post(`/shares/${later.id}/accept`)
  assert.deepEqual(await relative.ok.get('/groups'), [
    { ...own, name: 'At Mum’s', cameraIds: [barn, attic, cellar] }
  ])
  assert.deepEqual(namesOf(await owner.ok.get('/groups')), ['Farm'])
})

test('an empty group cannot be shared, nor a camera with too many people', async (t) => {
  const { owner, cameraIds, invite } = await startHousehold(t, ['Porch'])
  const { id } = await owner.ok.post('/groups', { name: 'Empty' })
  const empty = await owner.post(`/groups/${id}/shares`, {
    inviteeContact: 'a@example.com'
  })
  assert.match(empty.body.message, /no cameras to share/)

  for (let n = 0; n < MAX_SHARES; n++)
    await invite(cameraIds[0], `guest${n}@example.com`)
  await assert.rejects(invite(cameraIds[0]), /409.*at most 100 people/)
  assert.equal((await owner.ok.get('/shares')).length, MAX_SHARES)
})
