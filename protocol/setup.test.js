import assert from 'node:assert/strict'
import test from 'node:test'
import fc from 'fast-check'
import { WifiDetails, openSetup, pairingKey, sealSetup } from './setup.js'

const HOME = 'ab'.repeat(32)
const token = '0011223344556677'
const key = pairingKey(HOME, token)
const seal = (ssid, password) => sealSetup({ token, key, ssid, password })
const SEEDED = { seed: 1, numRuns: 300 }

test('every legal name and password arrives unchanged', () => {
  const text = fc.string({ unit: 'binary', maxLength: 14 })
  const legal = fc
    .record({ ssid: text, password: text })
    .filter((wifi) => WifiDetails.safeParse(wifi).success)
  const examples = [
    { ssid: '🏠'.repeat(8), password: '0123456789abcdef'.repeat(4) },
    { ssid: 'Shed-IoT', password: '' },
    { ssid: 'Orchard ', password: ' pear tree 9 ' },
    { ssid: '\ufeffCafe\u0301', password: 'oak;T:elm,"ash"\\7' }
  ].map((wifi) => [wifi])
  fc.assert(
    fc.property(legal, (wifi) =>
      assert.deepEqual(openSetup(seal(wifi.ssid, wifi.password), HOME), {
        token,
        key,
        ...wifi
      })
    ),
    { ...SEEDED, examples }
  )
})

test('details that Wi-Fi cannot carry are refused with the reason', () => {
  const reason = (ssid, password) =>
    WifiDetails.safeParse({ ssid, password }).error.issues[0].message
  assert.match(reason('🏠'.repeat(9), ''), /32 bytes/)
  assert.match(reason('', ''), /network name/)
  assert.match(reason('Home', 'z'.repeat(64)), /63 characters/)
  assert.match(reason('Home\0', ''), /cannot carry/)
})

test('the message shows neither name nor password, and opens in no other home', () => {
  const bytes = Buffer.from(seal('Maple House', 'tulip-river-42'))
  assert.ok(!bytes.includes('Maple') && !bytes.includes('tulip'))
  assert.equal(openSetup(bytes, 'cd'.repeat(32)), null)
})

test('any change to a message, and any other bytes, open to nothing', () => {
  const sealed = seal('Maple House', 'tulip-river-42')
  for (let bit = 0; bit < sealed.length * 8; bit++)
    assert.equal(
      openSetup(
        sealed.with(bit >> 3, sealed[bit >> 3] ^ (1 << (bit & 7))),
        HOME
      ),
      null
    )
  fc.assert(
    fc.property(
      fc.uint8Array({ maxLength: 200 }),
      (bytes) => openSetup(bytes, HOME) === null
    ),
    SEEDED
  )
})

test('spare keys let in cameras that missed the home key, and no others', () => {
  const cameraKeys = ['01', '02', '03', '04'].map((byte) => byte.repeat(32))
  const [formerHome, outsider] = ['cd'.repeat(32), '05'.repeat(32)]
  const wifi = { ssid: '🏠'.repeat(8), password: '0123456789abcdef'.repeat(4) }
  for (let count = 1; count <= cameraKeys.length; count++) {
    const included = cameraKeys.slice(0, count)
    const content = {
      token,
      key: pairingKey(HOME, token, included),
      server: 'https://192.168.1.20:8080',
      ...wifi
    }
    const sealed = sealSetup(content)
    assert.deepEqual(openSetup(sealed, HOME, outsider), content)
    for (const cameraKey of included)
      assert.deepEqual(openSetup(sealed, formerHome, cameraKey), content)
    assert.equal(openSetup(sealed, formerHome, outsider), null)
  }
})

test('a message sealed by release 0.1.0 still opens', () => {
  const sealed = Buffer.from(
    '001122334455667725e92e3cd81b161acead0b2a8c86c712abcf32c4845c80dbe24d4f231d451bfd10f2f9a0755a7c702c3b',
    'hex'
  )
  assert.equal(openSetup(sealed, HOME).password, 'tulip-river-42')
  assert.deepEqual(Buffer.from(seal('Maple House', 'tulip-river-42')), sealed)
})
