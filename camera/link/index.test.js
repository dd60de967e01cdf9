import assert from 'node:assert/strict'
import { once } from 'node:events'
import test from 'node:test'
import { enroll, revoke } from '../../server/devices/enrolment.js'
import {
  recordingLog,
  startLink,
  startRelay,
  startTestServer,
  until
} from '../testing/index.js'
import { Link } from './index.js'

const up = (link) => until(() => link.connected)

test('the link returns after a server restart, and keeps its state for an offline start', async (t) => {
  const server = await startTestServer(t)
  const { link, identity, folder } = await startLink(t, server)
  await up(link)
  const owner = await server.user()
  const { id } = await owner.ok.post('/cameras/bind', {
    serial: identity.serial,
    token: identity.setupCode
  })
  await until(() => link.state.binding)

  await Promise.all([once(link, 'connect'), server.restart()])
  assert.equal(
    new Link({ identity, folder, log: recordingLog() }).state.binding.cameraId,
    id
  )
})

test('a silently cut link is given up with its requests, and dialled again', async (t) => {
  const server = await startTestServer(t)
  const relay = await startRelay(t, server.url)
  const { link } = await startLink(t, server, { address: relay.url })
  await up(link)

  relay.cut()
  await Promise.all([
    assert.rejects(link.http('GET', '/health')),
    once(link, 'disconnect')
  ])
  assert.equal(await link.ask('check-token', {}), null)
  relay.mend()
  await up(link)
  assert.deepEqual(await (await link.http('GET', '/health')).json(), {
    ok: true
  })
})

test("the server's time is used, whatever the camera's clock says or does", async (t) => {
  const server = await startTestServer(t)
  const { link } = await startLink(t, server)
  await up(link)
  const serverTime = Date.parse('2040-01-01T00:00Z')
  server.parts.io.of('/agent').emit('state', { ...link.state, serverTime })
  await until(() => link.state.serverTime === serverTime)
  t.mock.method(Date, 'now', () => 0)
  assert.ok(link.now() >= serverTime && link.now() < serverTime + 60_000)
})

test('a revoked camera says why it cannot connect, without its secret', async (t) => {
  const server = await startTestServer(t)
  const identity = await enroll(server.parts, { server: server.url })
  await revoke(server.parts, identity.serial)
  const { link, log } = await startLink(t, server, { identity })
  await until(() => log.text.includes('revoked'))
  assert.equal(link.connected, false)
  assert.ok(!log.text.includes(identity.secret))
})

test('dialling again after a change of network is not logged as a fault', async (t) => {
  const { link, log } = await startLink(t, await startTestServer(t))
  await up(link)
  await Promise.all([once(link, 'connect'), link.reconnect()])
  assert.doesNotMatch(log.text, /hung up|client disconnect/)
})

test('a camera and a server that misread each other still connect, so that an update can come', async (t) => {
  const server = await startTestServer(t)
  const { link, log, identity } = await startLink(t, server)
  await up(link)
  const { links, io } = server.parts

  link.report({ model: { maker: 'Later' }, capabilities: ['zoom'], video: 1 })
  await Promise.all([once(link, 'connect'), link.reconnect()])
  const { model, video } = links.reportOf(identity.serial)
  assert.deepEqual([model, video], ['Camera', false])

  io.of('/agent').use((socket, next) => {
    const emit = socket.emit.bind(socket)
    socket.emit = (event, message) =>
      emit(event, event === 'state' ? { binding: 'later' } : message)
    next()
  })
  const { state } = link
  await Promise.all([once(link, 'connect'), link.reconnect()])
  assert.equal(link.state, state)
  assert.match(log.text, /unknown state; update this camera/)
})
