import assert from 'node:assert/strict'
import test from 'node:test'
import { REPORT, startTestServer } from '../testing.js'
import { enroll } from './enrolment.js'
import { createSightings } from './sightings.js'

test('cameras that report together share a write, and the last word of each is kept', async (t) => {
  const { services, url } = await startTestServer(t)
  const { db } = services
  const serials = []
  while (serials.length < 5)
    serials.push((await enroll(services, { server: url })).serial)
  const transaction = t.mock.fn(() => db.transaction())
  const save = createSightings({ transaction })

  await Promise.all(
    ['Old', 'New'].flatMap((model) =>
      serials.map((serial) => save(serial, { ...REPORT, model }))
    )
  )
  await save(serials[0], { ...REPORT, model: 'Newer' })

  const rows = await db.selectFrom('devices').select('report').execute()
  assert.deepEqual(rows.map(({ report }) => JSON.parse(report).model).sort(), [
    'New',
    'New',
    'New',
    'New',
    'Newer'
  ])
  assert.equal(transaction.mock.callCount(), 2)
})
