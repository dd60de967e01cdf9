import assert from 'node:assert/strict'
import test from 'node:test'
import fc from 'fast-check'
import { chooseSecurity } from './security.js'

const choose = (scan, password) =>
  chooseSecurity(scan, { ssid: 'AZ', password })

test('pointless attempts are refused without leaving the network', () => {
  assert.deepEqual(choose(['42:WPA2'], 'long enough'), { refusal: 'not-found' })
  assert.deepEqual(choose(['415A:WPA2 802.1X', '415A:WEP'], 'long enough'), {
    refusal: 'not-found'
  })
  assert.deepEqual(choose(['415A:WPA2'], 'short'), {
    refusal: 'wrong-password'
  })
  assert.deepEqual(choose(['415A:WPA2'], ''), { refusal: 'wrong-password' })
})

test('a password never leads to an open network, whatever the scan holds', () => {
  const line = fc.oneof(
    fc.string(),
    fc.constantFrom('415A:', '415A:OWE', ':', '415A:WPA2', ':WPA3', '415A')
  )
  fc.assert(
    fc.property(
      fc.array(line),
      fc.string({ minLength: 1 }),
      (scan, password) => {
        const { refusal, keyManagement } = choose(scan, password)
        return Boolean(refusal) || ['wpa-psk', 'sae'].includes(keyManagement)
      }
    ),
    { seed: 1 }
  )
})
