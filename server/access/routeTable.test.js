import assert from 'node:assert/strict'
import test from 'node:test'
import WebSocket from 'ws'
import { addEvent, filmer, reportEvent, uploadClip } from '../events/testing.js'
import { REPORT, connectSocket, startTestServer, until } from '../testing.js'
import { household } from './testing.js'

// Written apart from the routes' own declarations, so that a wrong one fails here.
const PUBLIC =
  /^GET \/(openapi\.json|health|info|app|app\/\*|welcome|authority\.crt|player\/\w+)?$|^POST \/auth\/(register|resend|verify|login|forgot|reset)$|^POST \/invitation\/offer$/
const FOR_ADMINISTRATOR = /^\w+ \/(ip-cameras|mail-server|alert-addresses)\b/
const FOR_VIEWERS =
  /^GET \/cameras\/:id(\/(snapshot|snapshot-url|detection|stream))?$|^PATCH \/cameras\/:id(\/detection)?$|^POST \/cameras\/:id\/(leave|test-alert)$|^GET \/events\/:id/

const VIEWERS = ['owner', 'family', 'guest']

/** Whose requests get past the access rule. Everyone else gets 401, 403 or 404. */
function admitted({ method, url }) {
  const name = `${method} ${url}`
  if (PUBLIC.test(name) || url.startsWith('/enrolments'))
    return [
      ...VIEWERS,
      'expired',
      'revoked',
      'stranger',
      'administrator',
      'signedOut',
      'nobody',
      'otherCamera'
    ]
  if (url.startsWith('/agent/')) return ['otherCamera']
  if (/\/(accept|decline)$/.test(url)) return ['stranger']
  if (FOR_ADMINISTRATOR.test(name)) return ['administrator']
  if (FOR_VIEWERS.test(name)) return VIEWERS
  return url.includes(':')
    ? ['owner']
    : [...VIEWERS, 'expired', 'revoked', 'stranger', 'administrator']
}

const BODIES = {
  'PATCH /groups/:id': { name: 'Renamed' },
  'PUT /groups/:id/detection': { enabled: false },
  'POST /groups/:id/shares': { inviteeContact: 'new@example.com' }
}

const openSocket = (url, headers) =>
  new Promise((resolve) => {
    const socket = new WebSocket(url.replace('http', 'ws'), { headers })
    socket
      .on('open', () => resolve({ status: 101, socket }))
      .on('error', (error) =>
        resolve({ status: Number(/\d{3}/.exec(error.message)) })
      )
  })

test('every route admits only those it should', async (t) => {
  const server = await startTestServer(t, { practice: true })
  server.parts.practice.cameras = {
    waiting: () => ({ serial: 'SC-TEST', setupCode: 'AAAA-AAAA' })
  }
  const routes = server.app.routeTable.filter(
    ({ method, url }) =>
      method !== 'HEAD' && !url.includes(':grant') && url !== '/authority.crt'
  )
  assert.ok(routes.length > 60)

  // Routes that only read go first and share a household. Every other gets a new one.
  const reads = ({ method }) => method === 'GET'
  let home
  for (const route of routes.sort((a, b) => reads(b) - reads(a))) {
    const name = `${route.method} ${route.url}`
    if (!home || !reads(route)) {
      home = await household(server)
      await home.endAccess()
    }
    const { callers, ids, earlierId } = home
    const path = route.url.replace(
      /(\w+)\/:\w+/,
      (_match, kind) => `${kind}/${ids[kind]}`
    )
    if (route.url.startsWith('/events/:id')) {
      const earlier = path.replace(ids.events, earlierId)
      const { status } = await callers.guest.call(route.method, earlier)
      assert.equal(
        status,
        route.config.access === 'owner' ? 403 : 404,
        `${name} before the invitation`
      )
    }
    // Those who are refused go first, while there is still something to refuse.
    const roles = Object.keys(callers).sort(
      (a, b) => admitted(route).includes(a) - admitted(route).includes(b)
    )
    for (const role of roles) {
      const { status, body } = await callers[role].call(
        route.method,
        path,
        BODIES[name]
      )
      const what = `${name} as ${role} gave ${status}`
      const refused = [401, 403, 404].includes(status)
      if (name === 'GET /agent/firmware' && role === 'otherCamera')
        assert.notEqual(status, 401, what)
      else assert.equal(refused, !admitted(route).includes(role), what)
      if (
        ['family', 'guest'].includes(role) &&
        refused &&
        /^\/(cameras|shares)\/:id(?!\/(accept|decline))/.test(route.url)
      )
        assert.equal(status, 403, what)
      if (!VIEWERS.includes(role) && !/invites|accept|decline/.test(name))
        assert.doesNotMatch(JSON.stringify(body), /Secret/, what)
      if (role === 'guest')
        assert.ok(!JSON.stringify(body).includes(earlierId), what)
      if (role !== 'owner')
        assert.doesNotMatch(JSON.stringify(body), /Secret group/, what)
    }
  }
})

test('every media URL ends with the access behind it', async (t) => {
  const server = await startTestServer(t)
  const { callers, camera, ids, invite, endAccess } = await household(server)
  const routes = server.app.routeTable.filter(
    ({ method, url }) => method === 'GET' && url.includes(':grant')
  )

  await filmer(camera, ids.events)({ durationSec: 1 })

  async function urlsOf(user) {
    const get = async (path) => (await user.ok.get(path)).url
    const stream = await get(`/cameras/${camera.id}/stream?quality=SD`)
    const { thumbnailUrl } = await user.ok.get(`/events/${ids.events}`)
    const watch = await get(`/events/${ids.events}/watch-url`)
    const { clipKey } = await user.ok.get(`/events/${ids.events}`)
    const given = [
      ...[
        '',
        '/source',
        '/stream?fromSec=0',
        '/converted?fromSec=0',
        `/clips/${clipKey}`
      ].map((part) => watch + part),
      stream,
      ...['socket', 'opening'].map((part) => stream.replace('?', `/${part}?`)),
      stream.replace(/(\?.*)?$/, '/opening$1'),
      thumbnailUrl,
      await get(`/cameras/${camera.id}/snapshot-url`),
      await get(`/events/${ids.events}/clip-url`)
    ]
    // A new kind of media URL must be added above.
    return routes.map((route) => ({
      route,
      url:
        given.find((url) =>
          new RegExp(`^${route.url.replace(/:\w+/g, '[^/]+')}$`).test(
            new URL(url).pathname
          )
        ) ?? assert.fail(route.url)
    }))
  }
  const open = ({ route, url }) =>
    route.config.socket ? openSocket(url) : callers.nobody.get(url)
  const statuses = async (urls) =>
    [
      ...new Set(
        (await Promise.all(urls.map(open))).map(({ status }) => status)
      )
    ].sort()

  const urls = {}
  const sockets = {}
  for (const role of [...VIEWERS, 'expired', 'revoked', 'signedOut']) {
    urls[role] = await urlsOf(callers[role])
    assert.deepEqual(await statuses(urls[role]), [101, 200], role)
    sockets[role] = (
      await open(urls[role].find(({ route }) => route.config.socket))
    ).socket
  }

  await endAccess()
  // Being invited again does not bring the old URLs back.
  await callers.revoked.ok.post(
    `/shares/${(await invite(callers.revoked)).id}/accept`
  )
  for (const role of ['expired', 'revoked', 'signedOut']) {
    assert.deepEqual(await statuses(urls[role]), [403], role)
    await until(() => sockets[role].readyState === WebSocket.CLOSED)
  }
  assert.equal(sockets.family.readyState, WebSocket.OPEN)

  await callers.owner.ok.delete(`/cameras/${camera.id}?keepEvents=false`)
  for (const role of VIEWERS) {
    assert.deepEqual(await statuses(urls[role]), [403], role)
    await until(() => sockets[role].readyState === WebSocket.CLOSED)
  }
})

test("sockets admit only their own kind, and carry nothing of another's camera", async (t) => {
  const server = await startTestServer(t)
  const { callers, camera, ids, endAccess } = await household(server)
  const { owner, family, revoked, stranger, signedOut, otherCamera } = callers
  const phones = await Promise.all(
    [owner, family, revoked, stranger, signedOut].map((user) => user.connect())
  )
  await endAccess()

  const { serial, secret } = otherCamera
  await assert.rejects(signedOut.connect(), /Sign in/)
  for (const auth of [{}, { token: secret }, { token: { toString: 1 } }])
    await assert.rejects(connectSocket(server.url, auth), /Sign in/)
  for (const auth of [
    { token: owner.token },
    { serial: camera.serial },
    { serial: camera.serial, secret },
    { serial, secret: owner.token }
  ])
    await assert.rejects(
      connectSocket(`${server.url}/agent`, { ...auth, report: REPORT }),
      /not enrolled/
    )
  assert.equal(
    (
      await openSocket(`${server.url}/agent/live`, {
        authorization: `Camera ${camera.serial}:${secret}`
      })
    ).status,
    401
  )

  const before = await owner.ok.get('/events')
  const impostor = { id: camera.id, device: otherCamera }
  assert.equal((await reportEvent(impostor)).status, 410)
  assert.equal(
    (
      await uploadClip(impostor, ids.events, Buffer.from('forged'), {
        version: 2
      })
    ).status,
    410
  )
  const aimed = {
    cameraId: camera.id,
    serial: camera.serial,
    since: 0,
    state: 'failed',
    progress: 1
  }
  const replies = []
  for (const event of server.parts.links.events())
    replies.push(await otherCamera.socket.emitWithAck(event, aimed))
  for (const event of server.parts.phones.events())
    for (const phone of phones.slice(2, 4))
      replies.push(await phone.emitWithAck(event, aimed))
  assert.deepEqual(
    (await owner.ok.get('/events')).map(({ clipKey }) => clipKey),
    before.map(({ clipKey }) => clipKey)
  )
  assert.equal((await owner.ok.get(`/cameras/${camera.id}`)).status, 'online')

  await addEvent(camera, { type: 'human' })
  await until(() =>
    phones.slice(0, 2).every((phone) => phone.received('alert').length)
  )
  assert.deepEqual(
    phones.slice(2).flatMap((phone) => phone.received('alert')),
    []
  )
  assert.doesNotMatch(JSON.stringify(replies), /Secret/)
})
