import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { rm, statfs, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { tempFolder } from '../../tests/support/processes.js'
import {
  addEvent,
  clipOf,
  reportEvent,
  uploadClip
} from '../../server/events/testing.js'
import { PASSWORD, startTestServer, until } from '../../server/testing.js'

const MB = 2 ** 20

/** Runs this file again with its temporary folder on a 32 MB volume that only it can see. */
async function onTinyVolume(t) {
  const { NODE_TEST_CONTEXT, ...env } = process.env
  const script = 'mount -t tmpfs -o size=32m tmpfs "$TMPDIR" && exec "$@"'
  const command = [
    '--map-root-user',
    '--mount',
    'sh',
    '-c',
    script,
    'sh',
    process.execPath,
    fileURLToPath(import.meta.url)
  ]
  const options = {
    env: { ...env, TMPDIR: await tempFolder(t), ON_TINY_VOLUME: '1' }
  }
  await promisify(execFile)('unshare', command, options).catch(
    ({ message, stdout }) => assert.fail(`${message}\n${stdout}`)
  )
}

async function fillAndFree(t) {
  const server = await startTestServer(t, {
    database: undefined,
    s3: undefined
  })
  const owner = await server.user()
  const camera = await server.camera(owner)
  const phone = await owner.connect()
  const clip = randomBytes(2 * MB)
  const statuses = async () =>
    (await owner.ok.get('/events')).map(({ clipStatus }) => clipStatus)

  const free = async () => {
    const { bavail, bsize } = await statfs(server.data)
    return bavail * bsize
  }
  const limit = async () => (await server.ok.get('/info')).retention.bytes

  // By themselves clips take half the volume at most, because the oldest make way.
  assert.equal(await limit(), 16 * MB)
  for (let count = 0; count < 20; count++) await addEvent(camera, { clip })
  await server.parts.storage.tidy()
  assert.deepEqual(await statuses(), Array(7).fill('ready'))

  // They also make way for other files, so the newest clip is saved.
  const ballast = join(server.data, 'ballast')
  await writeFile(ballast, Buffer.alloc((await free()) - 3 * MB))
  for (let count = 0; count < 3; count++) await addEvent(camera, { clip })
  assert.ok((await statuses()).every((status) => status === 'ready'))
  assert.ok((await limit()) < 16 * MB)

  // A program that takes whatever comes free does not get the whole archive.
  let id
  await until(async () => {
    await writeFile(
      ballast,
      Buffer.alloc(Math.max(0, (await free()) - 3 * MB)),
      { flag: 'a' }
    )
    id = (await reportEvent(camera)).id
    return (await uploadClip(camera, id, clip)).status === 507
  })
  assert.ok(
    (await statuses()).filter((status) => status === 'ready').length >= 3
  )
  const failed = await owner.ok.get(`/events/${id}`)
  assert.equal(failed.clipStatus, 'failed')
  assert.equal((await server.get(failed.thumbnailUrl)).status, 200)
  await until(() =>
    phone.received('notice').some(({ kind }) => kind === 'clip-failed')
  )
  await server.ok.post('/auth/login', {
    contact: owner.contact,
    password: PASSWORD
  })

  // With not a byte left, what is there can still be watched.
  await assert.rejects(
    writeFile(ballast, Buffer.alloc(8 * MB), { flag: 'a' }),
    { code: 'ENOSPC' }
  )
  const [, { id: earlier }] = await owner.ok.get('/events')
  assert.ok(clip.equals(await clipOf(owner, earlier)))

  await rm(ballast)
  await uploadClip(camera, id, clip)
  assert.ok(clip.equals(await clipOf(owner, id)))

  // A limit that the operator names is not halved, even if it equals the usual one.
  await server.restart({ retentionBytes: 20 * 1024 * MB })
  assert.ok((await limit()) > 16 * MB)
}

test(
  'on a full disk old clips make way down to a floor; then the new one waits and the owner is told',
  process.env.ON_TINY_VOLUME ? fillAndFree : onTinyVolume
)
