import assert from 'node:assert/strict'
import test from 'node:test'
import { startTestServer, until } from '../testing.js'

test('a caller who leaves while a media URL is checked is not held on to', async (t) => {
  const server = await startTestServer(t)
  const owner = await server.user()
  const camera = await server.camera(owner)
  const { url } = await owner.ok.get(`/cameras/${camera.id}/stream?quality=SD`)
  const { access } = server.parts

  const leaving = new AbortController()
  const closed = new Promise((resolve) =>
    server.app.server.prependOnceListener('request', (_request, response) =>
      response.once('close', resolve)
    )
  )
  const { grant } = access
  t.mock.method(access, 'grant', async (...args) => {
    leaving.abort()
    await closed
    return grant(...args)
  })
  const release = t.mock.fn()
  t.mock.method(access, 'hold', () => release)

  await assert.rejects(fetch(url, { signal: leaving.signal }), /aborted/)
  await until(() => release.mock.callCount())
})
