import assert from 'node:assert/strict'
import { createSocket } from 'node:dgram'
import { once } from 'node:events'
import test from 'node:test'
import createMdns from 'multicast-dns'
import { addressesToTry, findServer, knownAddresses } from './addresses.js'
import { resolveLocalNames } from './localNames.js'

const LOCAL = 'https://smartcam-1234.local:8080'

test('announced addresses count only over TLS, and a local name only once the server is lost', async () => {
  const known = knownAddresses('https://a.test/', [
    'http://127.0.0.1:1',
    'https://b.test',
    'https://',
    'https://a.test',
    LOCAL
  ])
  assert.deepEqual(known, ['https://a.test', 'https://b.test', LOCAL])
  assert.deepEqual(await addressesToTry(known, false), [
    'https://a.test',
    'https://b.test'
  ])
})

test('a silent address does not hold up one that works', async () => {
  const { signal } = new AbortController()
  async function probe(address, race) {
    if (address === 'silent') await once(race, 'abort')
    if (address !== 'moved') throw new Error(`${address} failed`)
  }
  assert.equal(
    await findServer(['silent', 'refusing', 'moved'], probe, signal),
    'moved'
  )
  await assert.rejects(
    findServer(['refusing', 'other'], probe, signal),
    /refusing failed/
  )
})

test("a local name resolves to its own answers, and not to another name's", async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] })
  const socket = createSocket('udp4')
  await once(socket.bind(0, '127.0.0.1'), 'listening')
  const responder = createMdns({ socket, bind: false, multicast: false })
  t.after(() => responder.destroy())
  responder.on('query', ({ questions: [{ name }] }, sender) =>
    responder.respond(
      [
        { name: 'printer.local', type: 'A', data: '192.0.2.9' },
        { name, type: 'A', data: '192.0.2.7' }
      ],
      sender
    )
  )
  assert.deepEqual(
    await resolveLocalNames(['https://a.test', LOCAL], socket.address()),
    ['https://192.0.2.7:8080']
  )
})
