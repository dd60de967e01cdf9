import assert from 'node:assert/strict'
import test from 'node:test'
import fc from 'fast-check'
import { openSetup, sealSetup } from './setup.js'
import {
  agreeWithCamera,
  createStockKeys,
  keysOfSetupCode,
  openFromServer,
  openStockSetup,
  sealForCamera
} from './stock.js'

const LONGEST = { ssid: '🏠'.repeat(8), password: '0123456789abcdef'.repeat(4) }
const camera = createStockKeys()
const agreed = agreeWithCamera(camera.publicKey)
const seal = (server) => sealSetup({ ...agreed, ...LONGEST, server })

test('the camera reads the details and the address, and holds the same keys as the server', () => {
  const { token, key, proof, serverKey } = agreed
  for (const server of [
    'https://192.168.1.20:8080',
    'http://127.0.0.1:65535',
    'https://cameras.example.org',
    'https://[fd00::2]:8443'
  ])
    assert.deepEqual(openStockSetup(seal(server), camera), {
      ...{ token, key, proof, serverKey, server },
      ...LONGEST
    })
  assert.equal(seal('https://192.168.1.20:8080').length, 152)
})

test('a server name that cannot fit is refused with the remedy', () =>
  assert.throws(() => seal(`https://${'a'.repeat(60)}.org`), /by cable/))

test('no other camera opens it, and no change to it goes unnoticed', () => {
  const sealed = seal('https://192.168.1.20:8080')
  assert.equal(openStockSetup(sealed, createStockKeys()), null)
  assert.equal(openSetup(sealed, camera.publicKey, camera.privateKey), null)
  sealed.forEach((byte, index) =>
    assert.equal(openStockSetup(sealed.with(index, byte ^ 128), camera), null)
  )
  fc.assert(
    fc.property(
      fc.uint8Array({ maxLength: 200 }),
      (bytes) => openStockSetup(bytes, camera) === null
    ),
    { seed: 1, numRuns: 50, examples: [[new Uint8Array(80)]] }
  )
})

test("the phone's key does not speak for the server", () => {
  const { serverKey, key } = agreed
  assert.equal(openFromServer(serverKey, sealForCamera(serverKey, 'é')), 'é')
  assert.throws(() => openFromServer(serverKey, sealForCamera(key, 'é')))
})

test('a setup code gives the keys however it is typed, and a slip gives none', () => {
  const { setupCode, serial } = camera
  assert.match(setupCode, new RegExp(`^(\\w{4}-){5}${serial.slice(-4)}$`))
  const typed = setupCode.replaceAll('-', ' ').replaceAll('0', 'O')
  assert.deepEqual(keysOfSetupCode(` ${typed.toLowerCase()}\n`), camera)
  const slip = (setupCode[0] === 'A' ? 'B' : 'A') + setupCode.slice(1)
  for (const wrong of [slip, setupCode.slice(0, -1), 'ABCD-EFGH', ''])
    assert.equal(keysOfSetupCode(wrong), null)
})
