import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { test } from 'node:test'
import { recordingLog } from '../../camera/testing/index.js'
import { freePort } from '../../tests/support/processes.js'
import {
  addEvent,
  clipOf,
  reportEvent,
  storedObjects,
  uploadClip
} from '../events/testing.js'
import { startTestServer, until } from '../testing.js'
import { startBucket } from './testing.js'

async function start(t, s3, options) {
  const server = await startTestServer(t, { s3, ...options })
  const owner = await server.user()
  return { server, owner, camera: await server.camera(owner) }
}

test('while the store is down alerts go out, and the camera is told to keep its clip', async (t) => {
  const bucket = await startBucket(t)
  const { server, owner, camera } = await start(t, bucket.s3, {
    thumbnailWaitMs: 100
  })
  const phone = await owner.connect()
  for (bucket.state of ['silent', 'refusing']) {
    const { id, body } = await reportEvent(camera, { id: bucket.state })
    assert.equal(body.thumbnailWanted, true)
    await until(() => phone.received('alert').some((alert) => alert.id === id))
  }
  assert.equal(phone.received('alert').length, 2)
  const id = 'refusing'
  const clip = randomBytes(3_000_000)
  assert.equal((await uploadClip(camera, id, clip)).status, 503)
  assert.equal((await owner.ok.get(`/events/${id}`)).clipStatus, 'uploading')

  bucket.state = 'up'
  await server.restart({ thumbnailWaitMs: 60_000 })
  assert.equal((await reportEvent(camera, { id })).body.thumbnailWanted, false)
  await uploadClip(camera, id, clip)
  assert.ok(clip.equals(await clipOf(owner, id)))
  assert.ok((await owner.ok.get(`/events/${id}`)).thumbnailUrl)
  assert.equal((await owner.ok.get('/cameras'))[0].unseenAlerts, 2)
})

test('what is deleted while the store is down is erased when it returns', async (t) => {
  const bucket = await startBucket(t)
  const { server, owner, camera } = await start(t, bucket.s3)
  const id = await addEvent(camera, { clip: Buffer.from('clip') })
  bucket.state = 'refusing'
  const { url } = await owner.ok.get(`/events/${id}/clip-url`)
  assert.equal((await server.get(url)).status, 503)
  await owner.ok.delete(`/cameras/${camera.id}?keepEvents=false`)
  assert.equal((await storedObjects(server)).length, 2)

  bucket.state = 'up'
  assert.deepEqual([await storedObjects(server), bucket.objects.size], [[], 0])
})

test('clips from before a move to S3 still play, and new ones go to the bucket', async (t) => {
  const bucket = await startBucket(t)
  const { server, owner, camera } = await start(t, undefined)
  const old = await addEvent(camera, { clip: Buffer.from('on disk') })
  await server.restart({ s3: bucket.s3 })
  assert.equal(String(await clipOf(owner, old)), 'on disk')
  await addEvent(camera, { clip: Buffer.from('in the bucket') })
  assert.equal(bucket.objects.size, 2)
})

test('a store that cannot be reached is reported at the start, and retries leave nothing to erase', async (t) => {
  const log = recordingLog()
  const server = await startTestServer(t, {
    s3: `http://key:hush@127.0.0.1:${await freePort()}/clips`,
    log
  })
  await until(() => /ECONNREFUSED.*Clips wait/.test(log.text))
  const camera = await server.camera(await server.user())
  const id = await addEvent(camera)
  assert.equal((await uploadClip(camera, id, Buffer.from('clip'))).status, 503)
  assert.deepEqual(await storedObjects(server), [])
  assert.doesNotMatch(log.text, /hush/)
})
