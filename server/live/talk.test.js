import assert from 'node:assert/strict'
import { test } from 'node:test'
import { pack, PACKET } from '#protocol'
import { REPORT, until } from '../testing.js'
import { startLiveTest } from './testing.js'

const speak = (viewer, level) =>
  viewer.socket.send(pack({ kind: PACKET.sound, data: [level] }))

async function askToTalk(viewer) {
  viewer.messages = []
  viewer.tell({ type: 'talk', on: true })
  return (await until(() => viewer.last('talk'))).problem
}

test('one viewer talks at a time, and only that one is heard', async (t) => {
  const live = await startLiveTest(t)
  const phone = await live.owner.connect()
  const [first, second] = [await live.watch(), await live.watch()]
  const upload = await live.upload()
  assert.equal(await askToTalk(first), null)
  const speaking = setInterval(speak, 50, first, 1)
  t.after(() => clearInterval(speaking))
  speak(second, 2)
  second.tell({ type: 'talk', on: false })
  assert.equal(await askToTalk(second), 'busy')
  await until(() => upload.packets.length > 3)
  assert.ok(upload.packets.every(({ data }) => data[0] === 1))

  first.socket.terminate()
  await until(() => phone.received('talk').length === 2)
  assert.deepEqual(
    phone.received('talk'),
    [true, false].map((talking) => ({ cameraId: live.camera.id, talking }))
  )
  assert.equal(await askToTalk(second), null)
})

test('the lock frees itself when the talker falls silent with its socket open', async (t) => {
  const live = await startLiveTest(t)
  const [vanished, next] = [await live.watch(), await live.watch()]
  await askToTalk(vanished)
  await until(() => vanished.last('talk').problem === 'failed')
  assert.equal(await askToTalk(next), null)
})

test('an offer that is no SDP leaves talk on the socket', async (t) => {
  const live = await startLiveTest(t)
  const warn = t.mock.method(live.server.parts.log, 'warn')
  const viewer = await live.watch()
  const upload = await live.upload()
  await askToTalk(viewer)
  viewer.tell({ type: 'offer', sdp: 'hello' })
  await until(
    () => (speak(viewer, 1), warn.mock.callCount() && upload.packets.length)
  )
  assert.equal(viewer.last('answer'), undefined)
})

test('a camera without a speaker says so', async (t) => {
  const live = await startLiveTest(t, {
    capabilities: { ...REPORT.capabilities, speaker: false }
  })
  assert.equal(await askToTalk(await live.watch()), 'noSpeaker')
})
