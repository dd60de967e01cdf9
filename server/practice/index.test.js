import assert from 'node:assert/strict'
import test from 'node:test'
import { startTestServer } from '../testing.js'

const PNG = { 'content-type': 'image/png' }

test('the practice camera is reached only when it runs, signed in, and not through a proxy', async (t) => {
  const server = await startTestServer(t)
  const user = await server.user()
  assert.equal((await user.get('/practice')).status, 404)

  const perceive = t.mock.fn(async () => ({ found: true }))
  server.parts.practice.cameras = {
    waiting: () => ({ serial: 'SC-1234', setupCode: 'ABCD-EFGH' }),
    perceive
  }
  const show = async (client, body, headers) =>
    (await client.post('/practice/picture', body, headers)).status
  const picture = Buffer.from('picture')
  assert.equal(await show(server, picture, PNG), 401)
  assert.equal(
    await show(user, picture, { ...PNG, 'x-forwarded-for': '192.0.2.1' }),
    404
  )
  assert.equal(
    (await user.get('/practice', undefined, { via: '1.1 proxy' })).status,
    404
  )
  assert.equal(await show(user, { picture: 1 }), 415)
  assert.equal(await show(user, picture, PNG), 204)
  assert.deepEqual(
    perceive.mock.calls.map((call) => call.arguments),
    [['picture', picture]]
  )
})
