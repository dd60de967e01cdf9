import assert from 'node:assert/strict'
import test from 'node:test'
import fc from 'fast-check'
import { DisplayName } from '#protocol'
import { newPrivateKey, publicKeyOf, readTunnel, serverText } from './config.js'

test('a public key is that of RFC 7748', () => {
  const base64 = (hex) => Buffer.from(hex, 'hex').toString('base64')
  assert.equal(
    publicKeyOf(
      base64('77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a')
    ),
    base64('8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a')
  )
})

test('any name that a phone may have reads back, and stays a comment', () => {
  const name = fc
    .oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('[Peer]', 'PostUp = reboot', 'a\nPostUp = reboot')
    )
    .map((typed) => DisplayName.safeParse(typed).data)
    .filter(Boolean)
  fc.assert(
    fc.property(fc.array(name), (names) => {
      const tunnel = {
        endpoint: 'home.example.com',
        port: 51820,
        network: '10.77.0',
        privateKey: newPrivateKey(),
        phones: names.map((name, index) => ({
          name,
          publicKey: newPrivateKey(),
          address: `10.77.0.${index + 2}`
        }))
      }
      assert.deepEqual(readTunnel(serverText(tunnel)), tunnel)
      assert.doesNotMatch(serverText(tunnel), /^PostUp/m)
    }),
    { seed: 1 }
  )
})
