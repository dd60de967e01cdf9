import assert from 'node:assert/strict'
import { EventEmitter } from 'node:events'
import { test } from 'node:test'
import {
  BLUETOOTH,
  BLUETOOTH_RESULTS,
  openSetup,
  pairingKey,
  sealSetup,
  toPieces
} from '#protocol'
import { until } from '../testing/index.js'
import { startBluetooth } from './index.js'
import { startRadio } from './testing/controller.cjs'

const HOME = 'ab'.repeat(32)
const token = '0123456789abcdef'
const wifi = { ssid: '🏠'.repeat(8), password: '0123456789abcdef'.repeat(4) }
const sealFor = (home) =>
  sealSetup({ token, key: pairingKey(home, token), ...wifi })

async function start(t, { pairing = true, env, publicKey } = {}) {
  const radio = await startRadio()
  const opened = []
  const warnings = []
  const setup = Object.assign(new EventEmitter(), {
    pairing,
    receive(bytes) {
      const details = openSetup(bytes, HOME)
      if (details)
        opened.push({ ssid: details.ssid, password: details.password })
      return Boolean(details)
    }
  })
  const { stop } = startBluetooth({
    setup,
    serial: 'SC-1234',
    publicKey,
    log: { warn: (text) => warnings.push(text) },
    env: { ...radio.env, ...env }
  })
  t.after(stop)
  t.after(radio.stop)
  return { radio, setup, opened, warnings }
}

async function send(phone, message) {
  for (const piece of toPieces(message, phone.mtu - 3)) {
    await phone.write(BLUETOOTH.message, piece)
  }
}
const resultOf = async (phone) =>
  BLUETOOTH_RESULTS[(await phone.read(BLUETOOTH.result))[0]]
const reads = (phone, result) =>
  until(async () => (await resultOf(phone)) === result)

test('advertises only in pairing mode', async (t) => {
  const { radio, setup } = await start(t, { pairing: false })
  assert.equal(radio.scan(), null)
  for (let round = 0; round < 2; round++) {
    setup.emit('pairing', true)
    await until(radio.scan)
    assert.deepEqual(radio.scan(), {
      name: 'Camera SC-1234',
      service: BLUETOOTH.service
    })
    setup.emit('pairing', false)
    await until(() => !radio.scan())
  }
})

test('the longest details arrive at 20 bytes a write, and only their sender reads the outcome', async (t) => {
  const { radio, setup, opened } = await start(t)
  await until(radio.scan)
  const [phone, other] = [await radio.connect(), await radio.connect()]
  await send(phone, sealFor(HOME))
  await reads(phone, 'heard')
  assert.deepEqual(opened, [wifi])
  assert.deepEqual(phone.writes, [20, 20, 20, 20, 20, 20, 8])

  setup.emit('status', { token, status: 'wrong-password' })
  await reads(phone, 'wrong-password')
  assert.equal(await resultOf(other), 'waiting')
  assert.equal((await phone.read(BLUETOOTH.publicKey)).length, 0)
})

test("another home's message and stray pieces are refused, and the next try works", async (t) => {
  const { radio, opened } = await start(t)
  await until(radio.scan)
  const phone = await radio.connect({ mtu: 185 })
  await send(phone, sealFor('cd'.repeat(32)))
  await reads(phone, 'refused')
  await assert.rejects(phone.write(BLUETOOTH.message, [5, 1]), /ATT error/)
  assert.deepEqual(opened, [])

  await send(phone, sealFor(HOME))
  await reads(phone, 'heard')
})

test('a radio that fails leaves one warning', async (t) => {
  const env = { BLUETOOTH_HCI_SOCKET_UART_PORT: '/nonexistent/radio' }
  const { warnings } = await start(t, { env })
  await until(() => warnings.length)
  assert.match(warnings[0], /^Bluetooth setup is off: .*ENOENT.*QR and sound/)
})
