import assert from 'node:assert/strict'
import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { allReady, eventsWhen, playClip, spooled } from './events/clips.js'
import { startHome } from './support/home.js'
import { makeVideo } from './support/media.js'

test('movement that resumes makes one alert and a longer clip, which leads by 5 s', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const phone = await owner.connect()
  const source = await makeVideo(t, {
    moves: 'whole',
    seconds: 18,
    from: 15,
    to: 17,
    audio: 'sine=f=200'
  })
  const { agent } = await home.camera(owner, { source })

  const [first] = await eventsWhen(owner, allReady)
  const firstSeconds = await playClip(home, owner, first.id)
  // The clip begins at the keyframe before its lead, and this source has one every 2 s.
  assert.ok(
    Math.abs(firstSeconds - first.durationSec - 6) < 2.5,
    `${firstSeconds} s for an event of ${first.durationSec} s`
  )

  const waiting = await spooled(agent)
  assert.equal(waiting.length, 2)
  const stored = (await readdir(home.data, { recursive: true })).filter(
    (name) => /^clips\/..\/\w+$/.test(name)
  )
  for (const path of [
    ...waiting.map((name) => join(agent.data, name)),
    ...stored.map((name) => join(home.data, name))
  ])
    assert.doesNotMatch(
      await readFile(path, 'latin1'),
      /ftypisom|x264 - core|JFIF\0|Lavc\d\d/
    )

  const [second, ...others] = await eventsWhen(
    owner,
    ([{ clipKey, clipStatus }]) =>
      clipKey !== first.clipKey && clipStatus === 'ready'
  )
  assert.deepEqual(
    [second.id, second.startedAt, others],
    [first.id, first.startedAt, []]
  )
  assert.ok((await playClip(home, owner, first.id)) > firstSeconds + 12)
  assert.ok(second.durationSec > first.durationSec + 12)
  assert.deepEqual(
    phone.received('alert').map(({ id }) => id),
    [first.id]
  )
})

test('a factory reset in mid-event delivers the kept clip before it leaves the network', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const source = await makeVideo(t, { moves: 'whole' })
  const { id, agent } = await home.camera(owner, { source })
  const [event] = await eventsWhen(owner, ({ length }) => length)
  await owner.ok.post(`/cameras/${id}/factory-reset?keepEvents=true`)
  await agent.program.waitFor(/network was forgotten/)
  assert.equal((await owner.ok.get(`/events/${event.id}`)).clipStatus, 'ready')
  assert.ok((await playClip(home, owner, event.id)) > 0)
})
