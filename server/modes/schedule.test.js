import assert from 'node:assert/strict'
import { test } from 'node:test'
import { switchesAround } from './schedule.js'

const around = (switches, now) => {
  const { last, next } = switchesAround(
    { timeZone: 'Europe/London', switches },
    Date.parse(now)
  )
  return [last, next].map(
    ({ mode, at }) => `${mode} ${new Date(at).toISOString().slice(0, 16)}`
  )
}
const sunday = [{ weekday: 0, time: '01:30', mode: 'night' }]

test('a switch counts from its very minute, and the week wraps round', () => {
  const switches = [
    { weekday: 1, time: '08:00', mode: 'away' },
    { weekday: 6, time: '22:00', mode: 'night' }
  ]
  assert.deepEqual(around(switches, '2027-07-03T21:00Z'), [
    'night 2027-07-03T21:00',
    'away 2027-07-05T07:00'
  ])
  assert.deepEqual(around(switches, '2027-07-03T20:59Z'), [
    'away 2027-06-28T07:00',
    'night 2027-07-03T21:00'
  ])
})

test('a time that the clocks skip comes an hour later', () => {
  assert.equal(around(sunday, '2027-03-27T12:00Z')[1], 'night 2027-03-28T01:30')
})

test('a time that the clocks repeat comes once', () => {
  assert.deepEqual(around(sunday, '2027-10-31T01:10Z'), [
    'night 2027-10-31T00:30',
    'night 2027-11-07T01:30'
  ])
})
