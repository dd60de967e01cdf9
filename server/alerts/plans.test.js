import assert from 'node:assert/strict'
import { test } from 'node:test'
import { CompiledQuery } from 'kysely'
import { freePort } from '../../tests/support/processes.js'
import { addEvent } from '../events/testing.js'
import { startTestServer, until } from '../testing.js'

// SQLite picks an index without knowing how many rows it holds. A user or a camera has a
// month of alerts, so a search that is narrowed by no more than that would walk them all.
const NARROW =
  /alerts_(mail|address)|alertedAt>|seenCount=|\((eventId|visitId|id)=/

test('mailing, catching up and counting never walk a month of alerts', async (t) => {
  const server = await startTestServer(t, {
    database: undefined,
    confirmWaitMs: 0,
    smtp: `smtp://127.0.0.1:${await freePort()}`
  })
  const { db } = server.parts
  const owner = await server.user()
  const camera = await server.camera(owner)
  const other = await server.camera(owner)
  await owner.ok.post('/groups', {
    name: 'Both',
    cameraIds: [camera.id, other.id]
  })
  await owner.ok.patch('/account', { emailAlerts: true })
  const spy = t.mock.method(db.getExecutor(), 'executeQuery')
  const queries = () => spy.mock.calls.map((call) => call.arguments[0])

  await addEvent(camera)
  await addEvent(other)
  await owner.ok.get('/cameras')
  const phone = await owner.connect()
  await phone.emitWithAck('seen-alerts', { until: new Date().toISOString() })
  await until(() =>
    queries().some(({ sql }) => sql.startsWith('update "alerts" set "mailAt"'))
  )

  const steps = []
  for (const { sql, parameters } of queries()) {
    const plan = CompiledQuery.raw(`explain query plan ${sql}`, parameters)
    for (const { detail } of (await db.executeQuery(plan)).rows)
      if (/^(SCAN|SEARCH) alerts/.test(detail)) steps.push(detail)
  }
  assert.ok(steps.length >= 6)
  for (const step of steps) assert.match(step, NARROW)
})
