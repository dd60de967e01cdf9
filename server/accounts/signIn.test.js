import assert from 'node:assert/strict'
import test from 'node:test'
import { PASSWORD, apiClient, startTestServer } from '../testing.js'

const contact = 'second.user@example.com'
const lastCode = (server) => /: (\d{6})$/.exec(server.printed.at(-1))?.[1]
const otherThan = (code) => (code === '123456' ? '654321' : '123456')

async function register(server, body) {
  const reply = await server.ok.post('/auth/register', {
    contact,
    password: PASSWORD,
    ...body
  })
  return { ...reply, code: lastCode(server) }
}

test('any spelling of a contact signs in to one account', async (t) => {
  const server = await startTestServer(t)
  for (const spellings of [
    ['Second.User@Example.com', contact],
    ['+442079460123', '+44 (0)20 7946 0123', '+44 20-7946-0123']
  ]) {
    const { code } = await register(server, { contact: spellings[0] })
    const tokens = [
      await server.ok.post('/auth/verify', { contact: spellings[1], code })
    ]
    for (const typed of spellings)
      tokens.push(
        await server.ok.post('/auth/login', {
          contact: typed,
          password: PASSWORD
        })
      )
    const users = await Promise.all(
      tokens.map(({ token }) =>
        apiClient(server.url, `Bearer ${token}`).ok.get('/account')
      )
    )
    assert.equal(new Set(users.map(({ id }) => id)).size, 1)
  }
})

test('an account cannot sign in before its code, which works once', async (t) => {
  const server = await startTestServer(t)
  const { code } = await register(server)
  assert.equal(
    (await server.post('/auth/login', { contact, password: PASSWORD })).status,
    401
  )
  await server.ok.post('/auth/verify', { contact, code })
  assert.equal(
    (await server.post('/auth/verify', { contact, code })).status,
    400
  )
})

test('there is no master code, and five wrong guesses end a code', async (t) => {
  const server = await startTestServer(t)
  const { code, attempt } = await register(server)
  const guesses = await Promise.all(
    Array.from({ length: 8 }, () =>
      server.post('/auth/verify', { contact, code: otherThan(code) })
    )
  )
  assert.equal(
    guesses.filter(({ body }) => /not right/.test(body.message)).length,
    5
  )
  assert.match(
    (await server.post('/auth/verify', { contact, code })).body.message,
    /tried too often/
  )

  await server.ok.post('/auth/resend', { contact, attempt })
  assert.ok(
    (
      await server.ok.post('/auth/verify', {
        contact,
        attempt,
        code: lastCode(server)
      })
    ).token
  )
})

test('a code expires after ten minutes', async (t) => {
  const server = await startTestServer(t)
  const { code } = await register(server)
  const later = Date.now() + 601_000
  t.mock.method(Date, 'now', () => later)
  assert.match(
    (await server.post('/auth/verify', { contact, code })).body.message,
    /expired/
  )
})

test("a code confirms its own attempt's password, never someone else's", async (t) => {
  const server = await startTestServer(t)
  const mine = await register(server)
  const theirs = await register(server, { password: 'intruder-123' })
  assert.equal(
    (
      await server.post('/auth/verify', {
        contact,
        attempt: mine.attempt,
        code: theirs.code
      })
    ).status,
    400
  )
  await server.ok.post('/auth/verify', { contact, code: mine.code })
  assert.equal(
    (await server.post('/auth/verify', { contact, code: theirs.code })).status,
    400
  )
  assert.equal(
    (await server.post('/auth/login', { contact, password: 'intruder-123' }))
      .status,
    401
  )
})

test('replies do not reveal who has an account', async (t) => {
  const server = await startTestServer(t)
  await server.user(contact)
  async function replies(contact) {
    const seen = []
    for (const path of [
      'register',
      'resend',
      'verify',
      'forgot',
      'reset',
      'login'
    ]) {
      const { status, body } = await server.post(`/auth/${path}`, {
        contact,
        password: 'wrong-pass-1',
        newPassword: 'wrong-pass-1',
        code: otherThan(lastCode(server))
      })
      seen.push([status, { ...body, attempt: typeof body.attempt }])
    }
    return seen
  }
  assert.deepEqual(await replies(contact), await replies('nobody@example.com'))
  // Only a code shares its line with a contact.
  assert.deepEqual(
    server.printed.filter(
      (line) => line.includes('@') && !/: \d{6}$/.test(line)
    ),
    []
  )
})

test('a forgotten password is reset with a code, which ends every session', async (t) => {
  const server = await startTestServer(t)
  const user = await server.user(contact)
  await server.ok.post('/auth/forgot', { contact })
  const code = lastCode(server)
  assert.equal(
    (await server.post('/auth/verify', { contact, code })).status,
    400
  )
  await server.ok.post('/auth/reset', {
    contact,
    code,
    newPassword: 'new-secret-7'
  })
  assert.equal((await user.get('/cameras')).status, 401)
  await server.ok.post('/auth/login', { contact, password: 'new-secret-7' })
})

test('guessing a password is refused after ten tries', async (t) => {
  const server = await startTestServer(t)
  await server.user(contact)
  const tries = await Promise.all(
    Array.from({ length: 12 }, () =>
      server.post('/auth/login', { contact, password: 'wrong-pass-1' })
    )
  )
  assert.deepEqual(tries.map(({ status }) => status).sort(), [
    ...Array(10).fill(401),
    429,
    429
  ])
  // A forged forwarded address does not start the count again.
  const forged = await server.post(
    '/auth/login',
    { contact, password: PASSWORD },
    { 'x-forwarded-for': '192.0.2.9' }
  )
  assert.equal(forged.status, 429)
  assert.ok(forged.headers.get('retry-after') > 0)
})

test('a contact gets ten codes an hour, and twenty a day', async (t) => {
  const server = await startTestServer(t)
  let now = Date.now()
  t.mock.method(Date, 'now', () => now)
  const ask = () => server.post('/auth/forgot', { contact })
  for (let hour = 0; hour < 2; hour++) {
    for (let sent = 0; sent < 10; sent++)
      assert.equal((await ask()).status, 200)
    assert.match((await ask()).body.message, /in 60 minutes/)
    now += 3_600_001
  }
  assert.match((await ask()).body.message, /in 22 hours/)
})

test('a reset clears the count of wrong passwords', async (t) => {
  const server = await startTestServer(t)
  await server.user(contact)
  const login = (password) => server.post('/auth/login', { contact, password })
  await Promise.all(Array.from({ length: 10 }, () => login('wrong-pass-1')))
  assert.equal((await login(PASSWORD)).status, 429)

  await server.ok.post('/auth/forgot', { contact })
  await server.ok.post('/auth/reset', {
    contact,
    code: lastCode(server),
    newPassword: 'new-secret-7'
  })
  assert.equal((await login('new-secret-7')).status, 200)
})

test('guesses at codes are limited for each address, and for the whole home', async (t) => {
  const server = await startTestServer(t, { trustProxy: ['127.0.0.1'] })
  const from = (host) => ({ 'x-forwarded-for': `192.0.2.${host}` })
  let count = 0
  /** Five wrong guesses for a new contact. Returns the last status. */
  async function guess(headers) {
    const contact = `guest${++count}@example.com`
    await server.parts.codes.start('register', contact)
    const body = { contact, code: otherThan(lastCode(server)) }
    let reply
    for (let tries = 0; tries < 5; tries++)
      reply = await server.post('/auth/verify', body, headers)
    return reply.status
  }

  for (const host of [1, 2, 3, 4, 5]) {
    for (let round = 0; round < 4; round++)
      assert.equal(await guess(from(host)), 400)
    assert.equal(await guess(from(host)), 429)
  }
  assert.equal(await guess(from(6)), 429)
  // Whoever sits at the server can still register.
  const { code } = await register(server)
  await server.ok.post('/auth/verify', { contact, code })
})

test('one guess at several codes counts as several', async (t) => {
  const server = await startTestServer(t)
  for (let codes = 0; codes < 10; codes++)
    await server.ok.post('/auth/forgot', { contact })
  const guess = async () =>
    (
      await server.post('/auth/reset', {
        contact,
        code: '000000',
        newPassword: PASSWORD
      })
    ).status
  assert.deepEqual(
    [await guess(), await guess(), await guess()],
    [400, 400, 429]
  )
})
