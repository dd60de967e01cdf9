import assert from 'node:assert/strict'
import { test } from 'node:test'
import { namesOf, startHousehold } from '../groups/testing.js'
import { PASSWORD, apiClient } from '../testing.js'

const PARTNER = 'partner@example.com'
const OTHER_PASSWORD = 'another-one-77'

async function start(t, names = ['Porch']) {
  const home = await startHousehold(t, names)
  const { server } = home
  const client = ({ token }) => apiClient(server.url, `Bearer ${token}`)
  const lastCode = () => server.printed.at(-1).match(/\d{6}$/)[0]
  return {
    ...home,
    lastCode,
    register: ({ invitation }, contact = PARTNER) =>
      server.post('/auth/register', {
        contact,
        password: OTHER_PASSWORD,
        invitation
      }),
    join: async (
      { invitation },
      contact = PARTNER,
      password = OTHER_PASSWORD
    ) =>
      client(
        await server.ok.post('/auth/register', {
          contact,
          password,
          invitation
        })
      ),
    signIn: async (contact, password) =>
      client(await server.ok.post('/auth/login', { contact, password })),
    async registerByCode(contact) {
      await server.ok.post('/auth/register', { contact, password: PASSWORD })
      return client(
        await server.ok.post('/auth/verify', { contact, code: lastCode() })
      )
    }
  }
}

const camerasOf = async (user) => namesOf(await user.ok.get('/cameras'))

test('a link lets one person in with no code, and opens only its own invitation', async (t) => {
  const { server, owner, cameraIds, invite, join, register, signIn } =
    await start(t, ['Attic', 'Barn', 'Cellar'])
  const farm = await owner.ok.post('/groups', {
    name: 'Farm',
    cameraIds: cameraIds.slice(0, 2)
  })
  const [share, second] = await owner.ok.post(`/groups/${farm.id}/shares`, {
    inviteeContact: PARTNER
  })
  await invite(cameraIds[2], PARTNER)
  assert.equal(second.invitation, share.invitation)
  const welcome = await fetch(share.invitationUrl, { redirect: 'manual' })
  assert.equal(
    welcome.headers.get('location'),
    `/app/join?invitation=${share.invitation}`
  )
  const offer = await server.ok.post('/invitation/offer', share)
  assert.deepEqual(
    [offer.groupName, namesOf(offer.cameras)],
    ['Farm', ['Attic', 'Barn']]
  )

  const partner = await join(share)
  assert.deepEqual(server.printed, [])
  assert.deepEqual(await camerasOf(partner), ['Attic', 'Barn'])
  assert.deepEqual(namesOf(await partner.ok.get('/groups')), ['Farm'])
  assert.deepEqual(await partner.ok.get('/invites'), [])
  assert.deepEqual(
    await camerasOf(await signIn('Partner@Example.com', OTHER_PASSWORD)),
    ['Attic', 'Barn']
  )
  assert.equal((await register(share, 'late@example.com')).status, 410)

  const again = await invite(share.cameraId, PARTNER)
  assert.deepEqual(
    [again.id, again.status, again.invitation],
    [share.id, 'accepted', null]
  )
  await owner.ok.delete(`/shares/${(await invite(cameraIds[2], PARTNER)).id}`)
  await owner.ok.post(`/cameras/${cameraIds[2]}/shares`, {
    inviteeContact: PARTNER,
    inviteeId: again.inviteeId
  })
  assert.equal((await partner.ok.get('/invites')).length, 1)
})

test('of two who use a link at once, one gets in', async (t) => {
  const { cameraIds, invite, register } = await start(t)
  const share = await invite(cameraIds[0], PARTNER)
  const replies = await Promise.all([
    register(share),
    register(share, 'other@example.com')
  ])
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 410])
})

test('a link that is withdrawn, a week old or made up opens nothing', async (t) => {
  const { server, owner, cameraIds, invite, register } = await start(t)
  const withdrawn = await invite(cameraIds[0], PARTNER)
  await owner.ok.delete(`/shares/${withdrawn.id}`)
  const old = await invite(cameraIds[0], PARTNER)
  assert.equal(
    Math.round((Date.parse(old.invitationUntil) - Date.now()) / 86_400_000),
    7
  )
  await server.parts.db
    .updateTable('shares')
    .set({ linkUntil: Date.now() })
    .execute()
  for (const share of [
    withdrawn,
    old,
    { invitation: 'made-up' },
    { invitation: '' }
  ]) {
    assert.equal((await register(share)).status, 410)
    assert.equal((await server.post('/invitation/offer', share)).status, 410)
  }
  assert.equal(
    (
      await server.post('/auth/login', {
        contact: PARTNER,
        password: OTHER_PASSWORD
      })
    ).status,
    401
  )
  assert.equal(
    (await register(await invite(cameraIds[0], PARTNER))).status,
    200
  )
})

test("a link takes over no account, blocks none, and gets nobody's invitations", async (t) => {
  const {
    server,
    owner,
    relative,
    cameraIds,
    invite,
    join,
    signIn,
    registerByCode
  } = await start(t)
  const mallory = await server.user()
  const bait = await server.camera(mallory, { name: 'Bait' })
  const squat = async (inviteeContact) =>
    join(
      await mallory.ok.post(`/cameras/${bait.id}/shares`, { inviteeContact }),
      inviteeContact
    )

  const asOwner = await squat(owner.contact)
  assert.deepEqual(await camerasOf(asOwner), ['Bait'])
  assert.deepEqual(await camerasOf(await signIn(owner.contact, PASSWORD)), [
    'Porch'
  ])
  await asOwner.ok.post('/auth/password', {
    currentPassword: OTHER_PASSWORD,
    newPassword: 'third-one-88'
  })
  assert.deepEqual(await camerasOf(owner), ['Porch'])

  const squatter = await squat(PARTNER)
  const share = await invite(cameraIds[0], PARTNER)
  assert.deepEqual(await squatter.ok.get('/invites'), [])
  assert.equal((await squatter.post(`/shares/${share.id}/accept`)).status, 404)
  assert.match(
    (await squatter.patch('/account', { emailAlerts: true })).body.message,
    /Confirm your address/
  )
  const partner = await registerByCode(PARTNER)
  await squatter.ok.delete('/account', { password: OTHER_PASSWORD })
  await partner.ok.post(`/shares/${share.id}/accept`)
  assert.deepEqual(await camerasOf(await signIn(PARTNER, PASSWORD)), ['Porch'])

  // Nor does a squatter keep the contact's owner from using a link.
  await squat('sitter@example.com')
  await join(
    await invite(cameraIds[0], 'sitter@example.com'),
    'sitter@example.com',
    PASSWORD
  )
  assert.deepEqual(
    await camerasOf(await signIn('sitter@example.com', PASSWORD)),
    ['Porch']
  )
  assert.deepEqual(await camerasOf(relative), [])
})

test('someone who is signed in uses a link with their own account', async (t) => {
  const { owner, relative, cameraIds, invite } = await start(t)
  await invite(cameraIds[0])
  const share = await invite(cameraIds[0], '+442079460123')
  assert.equal((await owner.post('/invitation/join', share)).status, 409)
  await relative.ok.post('/invitation/join', share)
  assert.deepEqual(await camerasOf(relative), ['Porch'])
  assert.deepEqual(
    (await owner.ok.get('/shares')).map(({ inviteeId }) => inviteeId),
    [relative.id]
  )
})

test('a reset leads to the account that was invited under that contact', async (t) => {
  const { server, cameraIds, invite, join, lastCode, signIn } = await start(t, [
    'Attic',
    'Barn'
  ])
  await join(await invite(cameraIds[0], 'squatter@example.com'), PARTNER)
  await join(await invite(cameraIds[1], PARTNER), PARTNER, 'forgotten-99')
  await server.ok.post('/auth/forgot', { contact: PARTNER })
  await server.ok.post('/auth/reset', {
    contact: PARTNER,
    code: lastCode(),
    newPassword: PASSWORD
  })
  assert.deepEqual(await camerasOf(await signIn(PARTNER, PASSWORD)), ['Barn'])
})

test('a code confirms the contact, from the account or by a reset', async (t) => {
  const { server, cameraIds, invite, join, lastCode, signIn } = await start(t, [
    'Attic',
    'Barn'
  ])
  const partner = await join(await invite(cameraIds[0], PARTNER))
  await invite(cameraIds[1], PARTNER)
  assert.equal((await partner.ok.get('/account')).contactConfirmed, false)
  await partner.ok.post('/account/code')
  await partner.ok.post('/account/confirm', { code: lastCode() })
  assert.equal((await partner.ok.get('/account')).contactConfirmed, true)
  assert.equal((await partner.ok.get('/invites')).length, 1)
  assert.deepEqual(await camerasOf(partner), ['Attic'])

  const contact = 'forgetful@example.com'
  await join(await invite(cameraIds[0], contact), contact)
  await server.ok.post('/auth/forgot', { contact })
  await server.ok.post('/auth/reset', {
    contact,
    code: lastCode(),
    newPassword: PASSWORD
  })
  assert.deepEqual(await camerasOf(await signIn(contact, PASSWORD)), ['Attic'])
})
