import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startHousehold } from './testing.js'

test('the end of a snooze is read in the usual spellings, or refused with nothing changed', async (t) => {
  const { owner } = await startHousehold(t, [])
  const { id } = await owner.ok.post('/groups', { name: 'Farm' })
  const snooze = (snoozedUntil) =>
    owner.patch(`/groups/${id}`, { snoozedUntil })
  const end = '2099-01-01T07:00:00.000Z'

  for (const time of [
    '2099-01-01T07:00Z',
    '2099-01-01T08:00+01:00',
    '2099-01-01T02:00:00-0500',
    ' 2099-01-01 07:00:00.000000+00:00 '
  ])
    assert.equal((await snooze(time)).body.snoozedUntil, end, time)

  for (const [time, reason] of [
    ['2099-01-01T07:00', /with its zone, such as/],
    ['2099-02-30T07:00Z', /such as/],
    [4070934000000, /such as/],
    ['9999-12-31T23:59:59-12:00', /before the year 10000/]
  ]) {
    const { status, body } = await snooze(time)
    assert.equal(status, 400)
    assert.match(body.message, reason)
  }
  assert.equal((await owner.ok.get('/groups'))[0].snoozedUntil, end)
})

test('a dotted capital I is the same name as its lower case', async (t) => {
  const { owner } = await startHousehold(t, [])
  await owner.ok.post('/groups', { name: 'İzmir' })
  assert.equal((await owner.post('/groups', { name: 'izmir' })).status, 409)
})
