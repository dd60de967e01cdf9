import assert from 'node:assert/strict'
import { readdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { tempFolder } from '../testing/index.js'
import { packRelease, unpackRelease } from './archive.js'
import { PACKAGE_ROOT, manifestOf } from './packages.js'

test("a release borrows only the agent's packages, and carries new ones that run anywhere", async (t) => {
  const folder = await tempFolder(t)
  const file = join(folder, 'release.tgz')
  await writeFile(file, (await packRelease(PACKAGE_ROOT)).archive)
  await unpackRelease(file, folder)

  const borrowed = Object.keys(manifestOf(folder).dependencies)
  for (const name of ['zod', 'zxing-wasm', '@tensorflow/tfjs-backend-wasm'])
    assert.ok(borrowed.includes(name), name)
  for (const name of ['nodemailer', 'fastify', 'p-limit'])
    assert.ok(!borrowed.includes(name), name)

  const carried = await readdir(join(folder, 'node_modules'), {
    recursive: true
  })
  assert.ok(carried.includes('p-limit') && carried.includes('yocto-queue'))
  assert.deepEqual(
    carried.filter((name) => name.endsWith('.node')),
    []
  )
})
