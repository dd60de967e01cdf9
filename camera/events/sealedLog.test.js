import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { test } from 'node:test'
import fc from 'fast-check'
import { tempFolder } from '../testing/index.js'
import { readLog, SealedLog } from './sealedLog.js'

const key = randomBytes(32)
const read = (...args) => Readable.from(readLog(...args)).toArray()

test('a log torn or damaged anywhere gives exactly the records before that place', async (t) => {
  const path = join(await tempFolder(t), 'log')
  const records = [5, 300_000, 1, 70].map((size) => randomBytes(size))
  const log = new SealedLog(path, key, assert.ifError)
  const ends = records.map((record) => (log.append(record), log.bytes))
  await log.close()
  const whole = await readFile(path)
  assert.deepEqual(await read(path, key), records)
  assert.deepEqual(await read(path, key, { end: ends[1] }), records.slice(0, 2))
  assert.deepEqual(await read(path, randomBytes(32)), [])

  const places = fc.oneof(
    fc.nat(100),
    fc.nat(200).map((n) => whole.length - 1 - n)
  )
  const survives = async (at, junk) => {
    const broken = junk.length ? [Buffer.from([~whole[at]]), junk] : []
    await writeFile(path, Buffer.concat([whole.subarray(0, at), ...broken]))
    const intact = ends.filter((end) => end <= at).length
    assert.deepEqual(await read(path, key), records.slice(0, intact))
  }
  await fc.assert(
    fc.asyncProperty(places, fc.uint8Array({ maxLength: 99 }), survives),
    { seed: 1 }
  )
})

test('a log that cannot be written says so once and throws nothing', async (t) => {
  const errors = []
  const path = join(await tempFolder(t), 'missing', 'log')
  const log = new SealedLog(path, key, ({ code }) => errors.push(code))
  log.append(Buffer.from('a'))
  await log.sync()
  log.append(Buffer.from('b'))
  await log.close()
  assert.deepEqual(errors, ['ENOENT'])
})
