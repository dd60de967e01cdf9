import assert from 'node:assert/strict'
import { once } from 'node:events'
import { get } from 'node:https'
import { connect } from 'node:net'
import { json } from 'node:stream/consumers'
import test from 'node:test'
import { apiClient, startTestServer } from '../testing.js'
import { operatorCertificate } from './testing.js'

test('plain HTTP on the TLS port leads a browser to https, and serves nothing', async (t) => {
  const { files, root } = await operatorCertificate(t)
  const server = await startTestServer(t, files)
  const plain = apiClient(
    server.url.replace('https', 'http'),
    undefined,
    (url, options) => fetch(url, { ...options, redirect: 'manual' })
  )

  const { status, headers } = await plain.get('/health?from=phone')
  const location = headers.get('location')
  assert.deepEqual([status, location], [307, `${server.url}/health?from=phone`])
  const [reply] = await once(get(location, { ca: root }), 'response')
  assert.deepEqual(await json(reply), { ok: true })

  const { token } = await server.user()
  for (const refused of [
    await plain.post('/auth/forgot', { contact: 'a@example.com' }),
    await plain.get('/cameras', undefined, { authorization: `Bearer ${token}` })
  ]) {
    assert.equal(refused.status, 400)
    assert.match(refused.body.message, /https:\/\//)
  }
})

test('a caller who stalls in the handshake does not hold up a shutdown', async (t) => {
  const server = await startTestServer(t, (await operatorCertificate(t)).files)
  const accepted = once(server.app.server, 'connection')
  const caller = connect(new URL(server.url).port, '127.0.0.1')
  const ended = new Promise((resolve) =>
    caller.on('error', resolve).on('close', resolve)
  )
  const [socket] = await accepted
  caller.write(Buffer.of(0x16))
  await once(socket, 'data')
  const complaints = []
  server.app.server.on('tlsClientError', ({ code }) => complaints.push(code))
  await Promise.all([server.close(), ended])
  assert.ok(!complaints.includes('ERR_TLS_HANDSHAKE_TIMEOUT'))
})
