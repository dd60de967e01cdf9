import assert from 'node:assert/strict'
import { writeFile } from 'node:fs/promises'
import test from 'node:test'
import { revoke } from '../server/devices/enrolment.js'
import { startTestServer } from '../server/testing.js'
import { localIdentity } from './agents.js'

test('a camera beside the server keeps its identity, and one that cannot work is reported', async (t) => {
  const { services } = await startTestServer(t)
  const first = await localIdentity(services, 'porch')
  assert.deepEqual(await localIdentity(services, 'porch'), first)

  await services.db.deleteFrom('devices').execute()
  await assert.rejects(
    localIdentity(services, 'porch'),
    /does not know the camera/
  )

  const { path, secret } = first
  await writeFile(path, `{"secret": "${secret}`)
  await assert.rejects(
    localIdentity(services, 'porch'),
    /porch\.json is damaged/
  )
})

test('a revoked camera beside the server comes back as a new one', async (t) => {
  const { services } = await startTestServer(t)
  const revoked = await localIdentity(services, 'porch')
  await revoke(services, revoked.serial)
  const fresh = await localIdentity(services, 'porch')
  assert.notEqual(fresh.serial, revoked.serial)
  assert.notEqual(fresh.secret, revoked.secret)
  assert.deepEqual(await localIdentity(services, 'porch'), fresh)
})
