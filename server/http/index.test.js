import assert from 'node:assert/strict'
import test from 'node:test'
import fc from 'fast-check'
import { startTestServer, until } from '../testing.js'

const JSON_TYPE = { 'content-type': 'application/json' }

test('input past a limit, or malformed, is refused with its cause', async (t) => {
  const user = await (await startTestServer(t)).user()
  for (const [text, status, reason] of [
    [JSON.stringify({ name: 'x'.repeat(200_000) }), 413, /too large/],
    ['['.repeat(30_000) + ']'.repeat(30_000), 400, /deeper than 16/],
    ['{"name":', 400, /not valid JSON/],
    ['{"__proto__":{"name":"x"}}', 400, /not valid JSON/]
  ]) {
    const reply = await user.post('/groups', Buffer.from(text), JSON_TYPE)
    assert.equal(reply.status, status)
    assert.match(reply.body.message, reason)
  }
  assert.equal((await user.get('/cameras/%E0%A4%A')).status, 400)
  assert.deepEqual(await user.ok.get('/groups'), [])
})

test('no body or id makes a route fail', async (t) => {
  const server = await startTestServer(t)
  const owner = await server.user()
  const camera = await server.camera(owner)
  // These would end the session, or wait for a camera that only listens.
  const routes = server.app.routeTable.filter(
    ({ method, url }) =>
      method !== 'HEAD' && !/logout|restart|snapshot$|^\/app/.test(url)
  )
  const field = fc.constantFrom(
    'name',
    'contact',
    'code',
    'groupId',
    'cameraIds',
    'zones',
    'schedule',
    'token',
    'serial',
    'inviteeContact',
    'snoozedUntil',
    'timeZone',
    'volume'
  )
  const body = fc.oneof(
    fc.jsonValue(),
    fc.dictionary(
      field,
      fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })),
      { maxKeys: 2 }
    )
  )
  const id = fc.oneof(
    fc.constant(camera.id),
    fc.string({ unit: 'binary', minLength: 1 }).map(encodeURIComponent)
  )
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...routes),
      id,
      body,
      async ({ method, url, config }, id, body) => {
        const caller = config.access === 'camera' ? camera.device : owner
        const path = url.replace(/:\w+/g, () => id)
        const reply = await caller.call(
          method,
          path,
          method === 'GET' ? undefined : body
        )
        assert.ok(reply.status !== 500, `${method} ${path}`)
      }
    ),
    { seed: 1, numRuns: 800 }
  )
})

test('a socket that floods is disconnected', async (t) => {
  const socket = await (await (await startTestServer(t)).user()).connect()
  for (let sent = 0; sent < 1000; sent++) socket.emit('noise')
  assert.ok(await until(() => socket.disconnected))
})
