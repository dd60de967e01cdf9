import assert from 'node:assert/strict'
import { generateKeyPairSync } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import fc from 'fast-check'
import { UserError } from '#protocol'
import { readIdentity } from './identity.js'
import { tempFolder } from './testing/index.js'

const GOOD = {
  serial: 'SC-12345678',
  setupCode: 'ABCD-EFGH',
  secret: 'a1'.repeat(32),
  homeKey: 'b2'.repeat(32),
  server: 'https://192.168.1.20:8080',
  authority: null,
  firmwareKey: generateKeyPairSync('ed25519').publicKey.export({
    type: 'spki',
    format: 'pem'
  })
}
const changed = (changes) => JSON.stringify({ ...GOOD, ...changes })

async function reader(t) {
  const path = join(await tempFolder(t), 'camera.json')
  return (text) => writeFile(path, text).then(() => readIdentity(path))
}

const isOneSafeLine = (error) =>
  error instanceof UserError && !/\n|a1a1|b2b2/.test(error.message)

test('a file that went through a Windows editor is read', async (t) => {
  const read = await reader(t)
  assert.deepEqual(
    await read(
      `\ufeff${JSON.stringify(GOOD, null, 2).replaceAll('\n', '\r\n')}`
    ),
    GOOD
  )
})

test('each kind of damage is named, with the remedy', async (t) => {
  const read = await reader(t)
  await assert.rejects(
    read(changed().slice(0, 90)),
    /not complete JSON.*smartcam enroll/
  )
  await assert.rejects(
    read(changed({ homeKey: 'b2' })),
    /"homeKey" is missing or wrong/
  )
  await assert.rejects(
    read(changed({ authority: 'junk' })),
    /"authority" is not a certificate/
  )
  await assert.rejects(
    read(changed({ firmwareKey: GOOD.firmwareKey.replaceAll(' ', '\u00a0') })),
    /"firmwareKey" is not a key/
  )
  await assert.rejects(
    read(changed({ server: 'http://192.168.1.20' })),
    /https:\/\/ address/
  )
  await assert.rejects(
    readIdentity(join(await tempFolder(t), 'none')),
    /does not exist/
  )
  await assert.rejects(readIdentity(await tempFolder(t)), /is a folder/)
})

test('any damage gives an identity, or one line without a secret', async (t) => {
  const read = await reader(t)
  const spliced = fc
    .tuple(fc.nat(300), fc.nat(20), fc.string())
    .map(
      ([at, length, text]) =>
        changed().slice(0, at) + text + changed().slice(at + length)
    )
  await fc.assert(
    fc.asyncProperty(fc.oneof(spliced, fc.json()), (text) =>
      read(text).then(({ secret }) => secret.length === 64, isOneSafeLine)
    ),
    { seed: 1, numRuns: 300 }
  )
})
