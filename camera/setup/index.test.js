import assert from 'node:assert/strict'
import { once } from 'node:events'
import { cp } from 'node:fs/promises'
import test from 'node:test'
import { sealSetup } from '#protocol'
import {
  defer,
  HOME,
  startLink,
  startRelay,
  startTestServer,
  tempFolder,
  until
} from '../testing/index.js'
import { startSetup } from './enrolled.js'

/** Wi-Fi that notes each step. A join gives `outcome`, after `onJoin`. */
function notingWifi({ outcome = 'joined', onJoin, trial = false }) {
  const steps = []
  const end = (step) => async () => {
    if (trial) steps.push(step)
    trial = false
  }
  async function join({ ssid }) {
    trial = true
    steps.push(ssid)
    await onJoin?.()
    return outcome
  }
  return {
    available: true,
    steps,
    join,
    keep: end('keep'),
    revert: end('revert')
  }
}

async function startCamera(t, server, { limits, offline, ...options } = {}) {
  const { link, identity, folder, log } = await startLink(t, server, options)
  const wifi = notingWifi(options)
  const setup = startSetup({
    identity,
    link,
    wifi,
    folder,
    log,
    limits
  })
  defer(t, () => setup.stop())
  const statuses = []
  setup.on('status', ({ status }) => statuses.push(status))
  if (!offline) await until(() => link.connected)
  const ends = (...steps) =>
    until(() => wifi.steps.join() === steps.join(), { what: steps.join() })
  return {
    setup,
    link,
    identity,
    folder,
    log,
    statuses,
    ends,
    steps: wifi.steps,
    serial: identity.serial
  }
}

async function startPairing(owner, ssid = HOME.ssid, body) {
  const pairing = await owner.ok.post('/pairings', body)
  const { token } = pairing
  const listed = (camera) =>
    until(async () =>
      (await owner.ok.get(`/pairings/${token}`)).cameras.some(
        ({ serial }) => serial === camera.serial
      )
    )
  return {
    bytes: sealSetup({ ...pairing, ...HOME, ssid }),
    listed,
    bind: (camera) =>
      listed(camera).then(() =>
        owner.post('/cameras/bind', { serial: camera.serial, token })
      ),
    cancel: () => owner.ok.delete(`/pairings/${token}`)
  }
}

async function arrange(t, options) {
  const server = await startTestServer(t)
  const owner = await server.user()
  return {
    server,
    owner,
    camera: await startCamera(t, server, options),
    pairing: await startPairing(owner)
  }
}

test('an approved network is kept, and pairing mode ends', async (t) => {
  const { camera, pairing, owner } = await arrange(t)
  assert.equal(camera.setup.receive(pairing.bytes), true)
  assert.equal((await pairing.bind(camera)).status, 201)
  await camera.ends(HOME.ssid, 'keep')
  await until(() => !camera.setup.pairing)
  assert.deepEqual(camera.statuses, ['heard'])
  assert.equal(camera.setup.receive((await startPairing(owner)).bytes), false)
  assert.ok(!camera.log.text.includes(HOME.password))
})

for (const outcome of ['not-found', 'wrong-password']) {
  test(`"${outcome}" is said, and its token is never tried again`, async (t) => {
    const { server, camera, pairing } = await arrange(t, { outcome })
    camera.setup.receive(pairing.bytes)
    await camera.ends(HOME.ssid, 'revert')
    assert.deepEqual(camera.statuses, ['heard', outcome])
    assert.equal(camera.setup.receive(pairing.bytes), false)
    camera.link.stop()
    const restarted = await startCamera(t, server, {
      identity: camera.identity,
      folder: camera.folder
    })
    assert.equal(restarted.setup.receive(pairing.bytes), false)
  })
}

test('a network that does not lead to the server is left', async (t) => {
  const server = await startTestServer(t)
  const relay = await startRelay(t, server.url)
  const camera = await startCamera(t, server, {
    address: relay.url,
    onJoin: relay.cut,
    limits: { reachMs: 300 }
  })
  camera.setup.receive((await startPairing(await server.user())).bytes)
  await camera.ends(HOME.ssid, 'revert')
  assert.deepEqual(camera.statuses, ['heard', 'unreachable'])
})

test('a camera with no network joins first, and reports when it gets through', async (t) => {
  const server = await startTestServer(t)
  const relay = await startRelay(t, server.url)
  relay.cut()
  const camera = await startCamera(t, server, {
    address: relay.url,
    onJoin: relay.mend,
    offline: true
  })
  const pairing = await startPairing(await server.user())
  camera.setup.receive(pairing.bytes)
  await pairing.bind(camera)
  await camera.ends(HOME.ssid, 'keep')
})

test("an expired, altered or other home's message leaves the network alone", async (t) => {
  const { camera, pairing } = await arrange(t)
  const altered = pairing.bytes.map((byte, index) => byte ^ (index === 12))
  const foreign = sealSetup({
    ...HOME,
    token: '00'.repeat(8),
    key: '11'.repeat(32)
  })
  for (const bytes of [altered, foreign, new Uint8Array()])
    assert.equal(camera.setup.receive(bytes), false)
  await pairing.cancel()
  camera.setup.receive(pairing.bytes)
  await until(() => camera.log.text.includes('expired'))
  assert.deepEqual([camera.steps, camera.statuses], [[], []])
})

test('of two cameras that hear one tone, the one not chosen goes back', async (t) => {
  const { server, camera, pairing } = await arrange(t)
  const other = await startCamera(t, server)
  for (const { setup } of [camera, other]) setup.receive(pairing.bytes)
  await pairing.listed(other)
  await pairing.bind(camera)
  await pairing.cancel()
  await camera.ends(HOME.ssid, 'keep')
  await other.ends(HOME.ssid, 'revert')
  assert.equal(other.setup.pairing, true)
})

test('a fresh token takes over from one that nobody answers', async (t) => {
  const { camera, pairing, owner } = await arrange(t)
  camera.setup.receive(pairing.bytes)
  await pairing.listed(camera)
  const retry = await startPairing(owner, 'Second')
  camera.setup.receive(retry.bytes)
  await retry.bind(camera)
  await camera.ends(HOME.ssid, 'revert', 'Second', 'keep')
})

test("the owner can change a bound camera's Wi-Fi, and nobody else can", async (t) => {
  const { server, camera, pairing, owner } = await arrange(t)
  const { id } = await owner.ok.post('/cameras/bind', {
    serial: camera.serial,
    token: camera.identity.setupCode
  })
  await until(() => !camera.setup.pairing)
  camera.setup.beginPairing()

  const theirs = await startPairing(await server.user(), 'Theirs')
  camera.setup.receive(theirs.bytes)
  assert.equal((await theirs.bind(camera)).status, 409)
  await camera.ends('Theirs', 'revert')

  camera.setup.receive(pairing.bytes)
  const [{ body }] = await Promise.all([
    pairing.bind(camera),
    once(camera.setup, 'settled')
  ])
  assert.deepEqual(
    [body.id, camera.steps.at(-1), camera.setup.pairing],
    [id, 'keep', false]
  )
})

for (const [approved, step] of [
  [false, 'revert'],
  [true, 'keep']
]) {
  test(`a crash ${approved ? 'just after' : 'before'} approval ends in "${step}"`, async (t) => {
    const { server, camera, pairing } = await arrange(t)
    camera.setup.receive(pairing.bytes)
    await pairing.listed(camera)
    const folder = await tempFolder(t)
    await cp(camera.folder, folder, { recursive: true })
    camera.link.stop()
    if (approved) await pairing.bind(camera)

    const restarted = await startCamera(t, server, {
      identity: camera.identity,
      folder,
      trial: true
    })
    await restarted.ends(step)
    assert.equal(Boolean(restarted.link.state.binding), approved)
  })
}

async function addedCamera(t, server, owner, options) {
  const camera = await startCamera(t, server, options)
  const { serial, setupCode: token } = camera.identity
  const { id } = await owner.ok.post('/cameras/bind', { serial, token })
  await until(() => !camera.setup.pairing)
  return { ...camera, id }
}

test('Add Camera leaves an owned camera in pairing mode alone', async (t) => {
  const server = await startTestServer(t)
  const owner = await server.user()
  const camera = await addedCamera(t, server, owner)
  camera.setup.beginPairing()
  const pairing = await startPairing(owner, HOME.ssid, { newOnly: true })
  camera.setup.receive(pairing.bytes)
  await until(() => camera.log.text.includes('for another camera'))
  assert.deepEqual([camera.steps, camera.statuses], [[], []])
})

test('Change Wi-Fi needs no button and no bind, and a second tone does not restart the join', async (t) => {
  const server = await startTestServer(t)
  const owner = await server.user()
  let release
  const held = new Promise((resolve) => (release = resolve))
  const camera = await addedCamera(t, server, owner, { onJoin: () => held })
  const body = { cameraIds: [camera.id] }

  const first = await startPairing(owner, HOME.ssid, body)
  await until(() => camera.setup.pairing)
  camera.setup.receive(first.bytes)
  await camera.ends(HOME.ssid)
  camera.setup.receive((await startPairing(owner, HOME.ssid, body)).bytes)
  await until(() => camera.statuses.length === 2)
  release()
  await camera.ends(HOME.ssid, 'keep')
  await first.listed(camera)
  assert.equal(camera.setup.pairing, false)
})

test('after a revocation, a camera that was offline still takes a network, and the revoked one opens nothing', async (t) => {
  const server = await startTestServer(t)
  const owner = await server.user()
  const relay = await startRelay(t, server.url)
  const online = await addedCamera(t, server, owner)
  const stolen = await addedCamera(t, server, owner)
  const offline = await addedCamera(t, server, owner, {
    address: relay.url,
    onJoin: relay.mend
  })
  relay.cut()
  offline.link.reconnect()
  await owner.ok.post(`/cameras/${stolen.id}/revoke`)
  await until(() => online.link.state.homeKey !== online.identity.homeKey)

  const cameraIds = [online.id, offline.id]
  const { bytes } = await startPairing(owner, HOME.ssid, { cameraIds })
  const untargeted = await startPairing(owner)
  for (const { setup } of [online, stolen, offline]) setup.beginPairing()
  assert.deepEqual(
    [bytes, untargeted.bytes].map((each) => stolen.setup.receive(each)),
    [false, false]
  )
  for (const camera of [online, offline]) {
    assert.equal(camera.setup.receive(bytes), true)
    await camera.ends(HOME.ssid, 'keep')
  }
  assert.equal(stolen.link.state.homeKey, stolen.identity.homeKey)
})
