import assert from 'node:assert/strict'
import { once } from 'node:events'
import test from 'node:test'
import { connect, createServer } from 'node:tls'
import { SERVER_NAME } from '#protocol'
import { startTestServer, until } from '../testing.js'
import { createAuthority, issueServerCertificate } from './certificates.js'
import { limitsFor } from './names.js'
import { operatorCertificate } from './testing.js'

/** The serial number of the certificate that a port shows, once it is verified. */
async function shownBy(port, options) {
  const socket = connect({ host: '127.0.0.1', port, ...options })
  await once(socket, 'secureConnect')
  const { serialNumber } = socket.getPeerCertificate()
  socket.destroy()
  return serialNumber
}

test("the server's authority cannot vouch for anyone else", async (t) => {
  const authority = await createAuthority('test', limitsFor([SERVER_NAME]))
  assert.equal(JSON.stringify(authority).match(/BEGIN PRIVATE KEY/g).length, 1)
  async function verify(...names) {
    const server = createServer(
      await issueServerCertificate(authority, [SERVER_NAME, ...names])
    ).listen(0, '127.0.0.1')
    await once(server, 'listening')
    t.after(() => server.close())
    return shownBy(server.address().port, {
      ca: authority.root,
      servername: SERVER_NAME
    })
  }
  assert.ok(await verify('192.168.4.7'))
  for (const name of ['bank.example', '192.0.2.1'])
    await assert.rejects(
      verify(name),
      /subtree violation|UNSPECIFIED|unspecified/,
      name
    )
})

test("the operator's certificate is read again when it changes, and the server's own renews itself", async (t) => {
  const theirs = await operatorCertificate(t)
  const server = await startTestServer(t, theirs.files)
  const { port } = new URL(server.url)
  const toPhones = () => shownBy(port, { ca: theirs.root })
  const toCameras = (options) =>
    shownBy(port, {
      ca: server.parts.tls.root,
      servername: SERVER_NAME,
      ...options
    })

  const [operators, own] = [await toPhones(), await toCameras()]
  await theirs.renew()
  await until(async () => (await toPhones()) !== operators, { every: 200 })
  assert.equal(await toCameras(), own)

  const later = Date.now() + 31 * 86_400_000
  t.mock.method(Date, 'now', () => later)
  await until(
    async () => (await toCameras({ rejectUnauthorized: false })) !== own,
    { every: 200 }
  )
})
