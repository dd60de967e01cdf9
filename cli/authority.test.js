import assert from 'node:assert/strict'
import { X509Certificate } from 'node:crypto'
import { readFile, writeFile } from 'node:fs/promises'
import test from 'node:test'
import { operatorCertificate } from '../server/tls/testing.js'
import { readAuthority } from './authority.js'

test('the root is found in a chain or a binary file, and a file without one is refused', async (t) => {
  const { files, root } = await operatorCertificate(t)
  const chain = await readFile(files.tlsCert, 'utf8')
  const read = (content) =>
    writeFile(files.tlsCert, content).then(() => readAuthority(files.tlsCert))

  for (const content of [
    `\ufeff${root.replaceAll('\n', '\r\n')}`,
    chain + root,
    new X509Certificate(root).raw
  ])
    assert.equal(await read(content), root)
  await assert.rejects(read(chain), /holds 0 root certificates/)
  await assert.rejects(readAuthority(files.tlsKey), /Cannot read a certificate/)
})
