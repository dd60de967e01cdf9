import assert from 'node:assert/strict'
import test from 'node:test'
import { answersTo } from './discovery.js'

const server = {
  name: 'smartcam-01234567.local',
  port: 8080,
  addresses: ['192.0.2.7']
}
const ask = (name, type, addresses = server.addresses) =>
  answersTo({ name, type }, { ...server, addresses }).map(
    ({ type, ttl, data }) => [type, ttl, data]
  )

test('its name has an IPv4 address, and says that it has no other kind', () => {
  assert.deepEqual(ask('SMARTCAM-01234567.local', 'A'), [
    ['A', 120, '192.0.2.7']
  ])
  for (const type of ['AAAA', 'UNKNOWN_65'])
    assert.deepEqual(ask(server.name, type), [
      ['NSEC', 120, { nextDomain: server.name, rrtypes: ['A'] }]
    ])
})

test('other names, and askers on other networks, get no answer', () => {
  assert.deepEqual(ask('printer.local', 'AAAA'), [])
  assert.deepEqual(ask(server.name, 'AAAA', []), [])
})
