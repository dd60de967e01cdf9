import assert from 'node:assert/strict'
import test from 'node:test'
import qrcode from 'qrcode'
import { sealSetup, setupWav } from '#protocol'
import { startHome, until } from './support/index.js'

const SENSES = {
  picture: async (data) => [
    await qrcode.toBuffer([{ data, mode: 'byte' }]),
    'image/png'
  ],
  sound: async (data) => [setupWav(data), 'audio/wav']
}

async function add(owner, sense) {
  const { serial } = await owner.ok.get('/practice')
  const pairing = await owner.ok.post('/pairings')
  const [body, type] = await SENSES[sense](
    sealSetup({ ...pairing, ssid: 'Maple House', password: 'tulip-river-42' })
  )
  await owner.ok.post(`/practice/${sense}`, body, { 'content-type': type })
  await until(
    async () =>
      (await owner.ok.get(`/pairings/${pairing.token}`)).cameras[0]?.serial ===
      serial
  )
  return owner.ok.post('/cameras/bind', { serial, token: pairing.token })
}

async function addNearby(owner) {
  const { serial, setupCode: token } = await owner.ok.get('/practice')
  await until(async () =>
    (await owner.ok.get('/cameras/nearby')).some(
      (camera) => camera.serial === serial
    )
  )
  return owner.ok.post('/cameras/bind', { serial, token })
}

test('a newcomer adds four practice cameras, gets an alert, and keeps them over a restart', async (t) => {
  const home = await startHome(t, { args: ['--practice'] })
  const owner = await home.user()
  const phone = await owner.connect()
  const showing = async () =>
    (await owner.ok.get('/cameras')).filter(({ video }) => video).length

  const blank = await owner.post(
    '/practice/picture',
    Buffer.from('no picture'),
    { 'content-type': 'image/png' }
  )
  assert.equal(blank.status, 422)

  const first = await add(owner, 'picture')
  assert.equal(first.model, 'Practice camera')
  const alert = await until(() => phone.received('alert')[0])
  assert.deepEqual([alert.cameraId, alert.type], [first.id, 'motion'])

  await add(owner, 'sound')
  await addNearby(owner)
  await addNearby(owner)
  assert.equal((await owner.get('/practice')).status, 404)

  await home.restart('SIGKILL')
  await until(async () => (await showing()) === 4)

  await owner.ok.delete(`/cameras/${first.id}?keepEvents=false`)
  assert.equal((await owner.ok.get('/practice')).serial, first.serial)
})
