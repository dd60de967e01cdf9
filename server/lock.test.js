import assert from 'node:assert/strict'
import test from 'node:test'
import { startServer } from './index.js'
import { startTestServer } from './testing.js'

test('a data folder takes one server at a time', async (t) => {
  const server = await startTestServer(t, { database: undefined })
  await assert.rejects(
    startServer(server.settings).then((second) => second.close()),
    /already running on .*--data/
  )
  await server.restart()
  assert.equal((await server.get('/health')).status, 200)
})
