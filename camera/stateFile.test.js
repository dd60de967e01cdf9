import assert from 'node:assert/strict'
import { mkdir, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { openStateFile } from './stateFile.js'
import { recordingLog, tempFolder } from './testing/index.js'

test('a state file is private, and a failed write changes nothing', async (t) => {
  const path = join(await tempFolder(t), 'state.json')
  const file = openStateFile(
    path,
    { kept: 0, other: 'default' },
    recordingLog()
  )
  file.update({ kept: 1 })
  assert.equal((await stat(path)).mode & 0o777, 0o600)

  await mkdir(`${path}.new`)
  assert.throws(() => file.update({ kept: 2 }))
  assert.equal(file.value.kept, 1)
  assert.deepEqual(openStateFile(path, {}, recordingLog()).value, {
    kept: 1,
    other: 'default'
  })
})

test('a damaged file gives the defaults, and is not quoted', async (t) => {
  const path = join(await tempFolder(t), 'state.json')
  await writeFile(path, '{"password":tulip')
  const log = recordingLog()
  assert.deepEqual(openStateFile(path, { kept: null }, log).value, {
    kept: null
  })
  assert.match(log.text, /damaged/)
  assert.doesNotMatch(log.text, /tulip/)
})
