import assert from 'node:assert/strict'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { connect } from 'node:net'
import { test } from 'node:test'
import { createServer } from 'node:tls'
import { operatorCertificate } from '../../server/tls/testing.js'
import { inspectCamera } from '../ip/inspect.js'
import { createSession } from '../ip/onvif/soap.js'
import { startScriptedCamera } from '../ip/testing/index.js'
import { probeSource } from './probe.js'

/** One port of a scripted camera behind TLS. `changeKey()` makes it another device. */
async function startSecureCamera(t, portName) {
  const camera = await startScriptedCamera()
  const { files, renew } = await operatorCertificate(t)
  const pair = () => ({
    cert: readFileSync(files.tlsCert),
    key: readFileSync(files.tlsKey)
  })
  const server = createServer(pair(), (socket) => {
    const inner = connect(camera[portName], '127.0.0.1')
    for (const each of [socket, inner]) each.on('error', () => socket.destroy())
    socket.pipe(inner).pipe(socket)
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  t.after(() => (camera.stop(), server.close()))
  return Object.assign(camera, {
    place: `127.0.0.1:${server.address().port}`,
    async changeKey() {
      await renew()
      server.setSecureContext(pair())
      camera.logins.length = 0
    }
  })
}

test('a device with another key gets no login, until the password is entered again', async (t) => {
  const camera = await startSecureCamera(t, 'rtspPort')
  const { username, password, place } = camera
  const fields = { address: `rtsps://${place}/main`, username, password }
  const saved = await inspectCamera(fields, {})
  await probeSource(saved)

  await camera.changeKey()
  for (const scheme of ['rtsps', 'https', 'rtmps'])
    await assert.rejects(
      probeSource({ ...saved, address: `${scheme}://${place}/main` }),
      { reason: 'otherKey' }
    )
  await assert.rejects(inspectCamera(fields, { former: saved }), {
    field: 'password'
  })
  assert.deepEqual(camera.logins, [])

  await probeSource(await inspectCamera(fields, {}))
})

test('ONVIF over https is held to its key too', async (t) => {
  const camera = await startSecureCamera(t, 'onvifPort')
  const url = `https://${camera.place}/onvif/device_service`
  const { username, password } = camera
  const login = { username, password, pins: {} }
  const ask = () =>
    createSession(url, login)(url, {
      service: 'device',
      action: 'GetDeviceInformation'
    })
  await ask()
  await camera.changeKey()
  await assert.rejects(ask(), { reason: 'otherKey' })
  assert.deepEqual(camera.logins, [])
})
