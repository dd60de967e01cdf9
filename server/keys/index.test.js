import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { readFile, rm, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { openHome } from '../home.js'
import { startTestServer } from '../testing.js'

test('a missing, damaged or wrong key stops the server, and is never replaced', async (t) => {
  const server = await startTestServer(t)
  const user = await server.user()
  const path = join(server.data, 'server.key')
  const key = await readFile(path, 'utf8')
  assert.equal((await stat(path)).mode & 0o777, 0o600)

  await rm(path)
  await assert.rejects(openHome(server.settings), /key file .* is missing/)
  assert.ok(!existsSync(path))
  for (const [text, reason] of [
    [key.slice(0, 20), /is damaged/],
    ['0'.repeat(64), /not the one/]
  ]) {
    await writeFile(path, text)
    await assert.rejects(openHome(server.settings), reason)
    assert.equal(await readFile(path, 'utf8'), text)
  }

  // As it might come back from a password manager, through Windows.
  await writeFile(path, `\ufeff${key.trim().toUpperCase()}\r\n`)
  await server.restart()
  assert.equal((await user.ok.get('/account')).email, user.contact)
})
