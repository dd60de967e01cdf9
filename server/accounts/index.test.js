import assert from 'node:assert/strict'
import { once } from 'node:events'
import { request } from 'node:http'
import test from 'node:test'
import { addEvent, storedObjects } from '../events/testing.js'
import { PASSWORD, startTestServer, until } from '../testing.js'
import { nameAdministrator } from './users.js'

test('changing the password ends the other sessions and their sockets', async (t) => {
  const server = await startTestServer(t)
  const x = await server.user()
  const y = await server.signIn(x)
  const [socketX, socketY] = [await x.connect(), await y.connect()]
  const change = (currentPassword) =>
    x.post('/auth/password', { currentPassword, newPassword: 'new-secret-7' })

  assert.equal((await change('wrong-pass-1')).status, 403)
  assert.equal((await y.get('/cameras')).status, 200)
  assert.equal((await change(PASSWORD)).status, 204)
  assert.equal((await y.get('/cameras')).status, 401)
  await until(() => socketY.disconnected)
  assert.ok(socketX.connected)
  assert.equal((await x.ok.get('/sessions')).length, 1)
})

test('a user can end their own sessions and nobody else can', async (t) => {
  const server = await startTestServer(t)
  const [x, stranger] = [await server.user(), await server.user()]
  const y = await server.signIn(x)
  const { id } = (await x.ok.get('/sessions')).find(({ current }) => !current)
  assert.equal((await stranger.delete(`/sessions/${id}`)).status, 404)
  await x.ok.delete(`/sessions/${id}`)
  await x.ok.post('/auth/logout')
  for (const phone of [x, y])
    assert.equal((await phone.get('/account')).status, 401)
})

test('deleting an account unbinds its cameras and leaves no row or clip of it', async (t) => {
  const server = await startTestServer(t)
  const [owner, member] = [await server.user(), await server.user()]
  const camera = await server.camera(owner)
  const share = await owner.ok.post(`/cameras/${camera.id}/shares`, {
    inviteeContact: member.contact
  })
  await member.ok.post(`/shares/${share.id}/accept`)
  await owner.ok.post('/groups', { name: 'Outside' })
  await owner.ok.post('/diagnostics', {
    deviceId: 'a',
    platform: 'ios',
    message: 'Crash'
  })
  await addEvent(camera, { clip: Buffer.from('clip') })

  assert.equal(
    (await owner.delete('/account', { password: 'wrong-pass-1' })).status,
    403
  )
  await owner.ok.delete('/account', { password: PASSWORD })

  assert.deepEqual(await member.ok.get('/cameras'), [])
  await until(() => camera.device.state().binding === null)
  assert.deepEqual(await storedObjects(server), [])
  const { db } = server.parts
  for (const { name } of await db.introspection.getTables()) {
    const rows = JSON.stringify(await db.selectFrom(name).selectAll().execute())
    assert.ok(!rows.includes(owner.id) && !rows.includes(camera.id), name)
  }
})

test('alerts by e-mail are refused on a server that cannot send mail', async (t) => {
  const user = await (await startTestServer(t)).user()
  assert.equal(
    (await user.patch('/account', { emailAlerts: true })).status,
    409
  )
  assert.equal(
    (await user.ok.patch('/account', { displayName: ' Nana ' })).displayName,
    'Nana'
  )
})

test('a call that loses a race with the deletion of its account is signed out', async (t) => {
  const server = await startTestServer(t)
  const x = await server.user()
  const y = await server.signIn(x)
  await server.camera(x)
  const replies = await Promise.all(
    [x, y].map((phone) => phone.delete('/account', { password: PASSWORD }))
  )
  assert.deepEqual(replies.map(({ status }) => status).sort(), [204, 401])

  // The access rule runs before the body is read, so a slow body comes after the deletion.
  for (const [method, path, body] of [
    ['DELETE', '/account', { password: PASSWORD }],
    ['PATCH', '/account', { displayName: 'Late' }],
    ['POST', '/diagnostics', { deviceId: 'a', platform: 'b', message: 'c' }]
  ]) {
    const user = await server.user()
    const late = request(server.url + path, {
      method,
      headers: {
        authorization: `Bearer ${user.token}`,
        'content-type': 'application/json',
        'transfer-encoding': 'chunked'
      }
    })
    const response = once(late, 'response')
    late.flushHeaders()
    await user.ok.delete('/account', { password: PASSWORD })
    late.end(JSON.stringify(body))
    assert.equal((await response)[0].resume().statusCode, 401, path)
  }
})

test('the first account is the administrator, until the operator names another', async (t) => {
  const server = await startTestServer(t)
  const users = [await server.user(), await server.user('second@example.com')]
  const flags = () =>
    Promise.all(
      users.map(async (user) => (await user.ok.get('/account')).administrator)
    )
  assert.deepEqual(await flags(), [true, false])

  await nameAdministrator(server.parts, 'second@example.com')
  await assert.rejects(
    nameAdministrator(server.parts, 'nobody@example.com'),
    /No account/
  )
  assert.deepEqual(await flags(), [false, true])

  // It could fall to a guest, so it is not handed on.
  await users.pop().ok.delete('/account', { password: PASSWORD })
  users.push(await server.user())
  assert.deepEqual(await flags(), [false, false])
})

test('a session ends after 90 days unused, but not because the clock jumped', async (t) => {
  const DAY = 86_400_000
  const server = await startTestServer(t)
  const { db, clock } = server.parts
  const phones = [await server.user(), await server.user(), await server.user()]
  for (const [index, days] of [0, 89, 91].entries())
    await db
      .updateTable('sessions')
      .set({ lastSeen: Date.now() - days * DAY })
      .where('userId', '=', phones[index].id)
      .execute()
  const statuses = () =>
    Promise.all(
      phones.map(async (phone) => (await phone.get('/account')).status)
    )

  const realNow = Date.now
  const jump = t.mock.method(Date, 'now', () => realNow() + 365 * DAY)
  await clock.check()
  assert.deepEqual(await statuses(), [200, 200, 401])
  jump.mock.restore()
  await server.restart()
  await until(
    async () =>
      (await server.parts.db.selectFrom('sessions').select('id').execute())
        .length === 2
  )
  assert.deepEqual(await statuses(), [200, 200, 401])
})
