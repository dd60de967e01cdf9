import assert from 'node:assert/strict'
import { writeFile } from 'node:fs/promises'
import test from 'node:test'
import { revoke } from '../server/devices/enrolment.js'
import { startTestServer } from '../server/testing.js'
import { localIdentity } from './agents.js'

test('a camera beside the server keeps its identity, and one that cannot work is reported', async (t) => {
  const { parts } = await startTestServer(t)
  const first = await localIdentity(parts, 'porch')
  assert.deepEqual(await localIdentity(parts, 'porch'), first)

  await parts.db.deleteFrom('devices').execute()
  await assert.rejects(
    localIdentity(parts, 'porch'),
    /does not know the camera/
  )

  const { path, secret } = first
  await writeFile(path, `{"secret": "${secret}`)
  await assert.rejects(localIdentity(parts, 'porch'), /porch\.json is damaged/)
})

test('a revoked camera beside the server comes back as a new one', async (t) => {
  const { parts } = await startTestServer(t)
  const revoked = await localIdentity(parts, 'porch')
  await revoke(parts, revoked.serial)
  const fresh = await localIdentity(parts, 'porch')
  assert.notEqual(fresh.serial, revoked.serial)
  assert.notEqual(fresh.secret, revoked.secret)
  assert.deepEqual(await localIdentity(parts, 'porch'), fresh)
})
