import assert from 'node:assert/strict'
import { stat } from 'node:fs/promises'
import test from 'node:test'
import { hashPassword } from './passwords.js'

test('a crowd of sign-ins leaves threads for files', async () => {
  let hashed = 0
  const crowd = Array.from({ length: 12 }, () =>
    hashPassword('tulip-river-42').then(() => hashed++)
  )
  await new Promise(setImmediate)
  await stat('.')
  // With every thread taken, the file would wait for at least nine hashes.
  assert.ok(hashed < 9, `the file waited for ${hashed} hashes`)
  await Promise.all(crowd)
})
