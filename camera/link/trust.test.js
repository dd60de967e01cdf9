import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer } from 'node:https'
import test from 'node:test'
import { WebSocketServer } from 'ws'
import { SERVER_NAME } from '#protocol'
import {
  createAuthority,
  issueServerCertificate
} from '../../server/tls/certificates.js'
import { createTransport } from './transport.js'

const YEAR_MS = 365 * 86_400_000
const LIMITS = { domains: [SERVER_NAME, 'other.test'], ranges: ['127.0.0.0/8'] }
const [home, stranger] = await Promise.all([
  createAuthority('home', LIMITS),
  createAuthority('home', LIMITS)
])

/** A certificate issued `years` from now, which is how a right one looks to a wrong clock. */
async function issue(t, authority, { years = 0, name = SERVER_NAME } = {}) {
  const then = Date.now() + years * YEAR_MS
  const clock = t.mock.method(Date, 'now', () => then)
  return issueServerCertificate(authority, [name]).finally(() =>
    clock.mock.restore()
  )
}

async function visit(
  t,
  certificate,
  { lastKnown = 0, authority = home.root } = {}
) {
  let requests = 0
  const server = createServer(certificate, (_request, response) =>
    response.end(String(++requests))
  )
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const transport = createTransport({
    authority,
    lastKnownTime: () => lastKnown
  })
  const outcome = await transport
    .request('GET', `https://127.0.0.1:${server.address().port}/`)
    .then(
      ({ status }) => status,
      ({ message }) => message
    )
  transport.dropAll()
  server.close()
  assert.equal(requests, Number(outcome === 200))
  return String(outcome)
}

test("every certificate of the home's authority is trusted, at any address", async (t) => {
  assert.equal(await visit(t, await issue(t, home)), '200')
  assert.equal(await visit(t, await issue(t, home)), '200')
})

test('a socket takes over the connection of the call before it', async (t) => {
  let handshakes = 0
  const server = createServer(await issue(t, home), (_request, response) =>
    response.end('{}')
  )
  server.on('secureConnection', () => handshakes++)
  new WebSocketServer({ server })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const url = `https://127.0.0.1:${server.address().port}/`
  const transport = createTransport({
    authority: home.root,
    lastKnownTime: () => 0
  })
  await (await transport.request('GET', url)).json()
  await once(transport.openSocket(url), 'open')
  transport.dropAll()
  server.close()
  assert.equal(handshakes, 1)
})

test('nothing is sent to a server of another authority or name', async (t) => {
  assert.match(await visit(t, await issue(t, stranger)), /not trusted/)
  assert.match(
    await visit(t, await issue(t, home, { name: 'other.test' })),
    /not trusted/
  )
  assert.match(
    await visit(t, await issue(t, home), { authority: null }),
    /not trusted/
  )
})

test('a clock that is years behind or ahead does not keep the camera out', async (t) => {
  assert.equal(await visit(t, await issue(t, home, { years: 5 })), '200')
  assert.equal(await visit(t, await issue(t, home, { years: -5 })), '200')
})

test('wrong dates excuse nothing else', async (t) => {
  for (const years of [5, -5]) {
    const foreign = await issue(t, stranger, { years })
    assert.match(await visit(t, foreign), /not trusted/)
    assert.match(
      await visit(t, {
        ...foreign,
        cert: foreign.cert.replace(stranger.issuer, home.issuer)
      }),
      /not trusted/
    )
    assert.match(
      await visit(t, await issue(t, home, { years, name: 'other.test' })),
      /not trusted/
    )
  }
  assert.match(
    await visit(t, await issue(t, home, { years: -5 }), {
      lastKnown: Date.now()
    }),
    /CERT_HAS_EXPIRED/
  )
})
