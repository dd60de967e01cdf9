import assert from 'node:assert/strict'
import { readFile, writeFile } from 'node:fs/promises'
import test from 'node:test'
import { revoke } from '../server/devices/enrolment.js'
import { startTestServer } from '../server/testing.js'
import { defer, makeVideo, until } from '../tests/support/index.js'
import { agentsFolder, createAgents, localIdentity } from './agents.js'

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

/** Loaded into the cameras' process. Once the marker exists, it throws from the timer that watches one source file. */
const faultIn = (source, marker) => `
  import fs from 'node:fs'
  import { syncBuiltinESMExports } from 'node:module'
  fs.writeFileSync('${marker}.pid', process.pid + ' ', { flag: 'a' })
  const { statSync } = fs
  fs.statSync = (path, options) => {
    if (path !== '${source}' || !fs.existsSync('${marker}')) return statSync(path, options)
    fs.rmSync('${marker}')
    throw new Error('a bug')
  }
  syncBuiltinESMExports()`

test('cameras share one process, where a crash restarts only its own camera, and all return if the process dies', async (t) => {
  const { parts } = await startTestServer(t)
  const sources = await Promise.all([makeVideo(t), makeVideo(t)])
  const marker = `${sources[0]}.crash`
  await writeFile(`${marker}.mjs`, faultIn(sources[0], marker))
  const { env } = process
  defer(t, () => (process.env = env))
  process.env = { ...env, NODE_OPTIONS: `--import ${marker}.mjs` }

  const lines = []
  const note = (line) => lines.push(line)
  const log = { debug: note, warn: note, error: note }
  const agents = createAgents({ folder: agentsFolder(parts), log })
  defer(t, agents.close)
  const [faulty, sound] = [
    await localIdentity(parts, 'faulty'),
    await localIdentity(parts, 'sound')
  ]
  agents.run(faulty, { source: sources[0] })
  agents.run(sound, { source: sources[1] })
  const connections = ({ serial }) =>
    lines.filter((line) => line.includes(`${serial}: Connected`)).length
  const bothShow = (...counts) =>
    until(() =>
      [faulty, sound].every(
        (camera, i) =>
          connections(camera) === counts[i] &&
          parts.links.reportOf(camera.serial)?.video
      )
    )
  await bothShow(1, 1)

  await writeFile(marker, '')
  await bothShow(2, 1)
  assert.match(lines.join('\n'), new RegExp(`${faulty.serial}: .*a bug`))

  agents.run(faulty, { source: sources[0] })
  agents.run(sound, { source: sources[1], model: 'Changed' })
  await bothShow(2, 2)

  const pids = (await readFile(`${marker}.pid`, 'utf8')).trim().split(' ')
  assert.equal(pids.length, 1)
  process.kill(Number(pids[0]), 'SIGKILL')
  await bothShow(3, 3)

  await agents.stop(faulty.serial)
  await until(() => !parts.links.reportOf(faulty.serial))
  assert.ok(parts.links.reportOf(sound.serial))
})
