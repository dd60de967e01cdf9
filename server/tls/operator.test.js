import assert from 'node:assert/strict'
import { generateKeyPairSync } from 'node:crypto'
import { rm, writeFile } from 'node:fs/promises'
import test from 'node:test'
import { readOperatorPair } from './operator.js'
import { operatorCertificate } from './testing.js'

const otherKey = (options) =>
  generateKeyPairSync('ed25519').privateKey.export({
    type: 'pkcs8',
    format: 'pem',
    ...options
  })

test('files that could not serve TLS are refused with the cause', async (t) => {
  const { files, root } = await operatorCertificate(t)
  const good = await readOperatorPair(files)
  async function readWith(changes) {
    const { cert, key } = { ...good, ...changes }
    await writeFile(files.tlsCert, cert)
    await writeFile(files.tlsKey, key)
    return readOperatorPair(files, good)
  }

  for (const [changes, cause] of [
    [{ cert: '' }, /cert\.pem holds no certificate/],
    [{ key: '' }, /key\.pem holds no private key/],
    [{ cert: good.key, key: good.cert }, /holds no certificate/],
    [
      { key: otherKey({ cipher: 'aes-256-cbc', passphrase: 'x' }) },
      /passphrase/
    ],
    [{ key: otherKey() }, /does not belong/],
    [{ cert: root + good.cert }, /server's certificate first/],
    [{ cert: good.cert.slice(0, -100) }, /chain .* is damaged/]
  ])
    await assert.rejects(readWith(changes), cause)

  const fromWindows = `\ufeff${good.cert.replaceAll('\n', '\r\n')}`
  assert.equal((await readWith({ cert: fromWindows })).cert, fromWindows)
  await rm(files.tlsKey)
  await assert.rejects(readOperatorPair(files), /Cannot read .*key\.pem/)
})
