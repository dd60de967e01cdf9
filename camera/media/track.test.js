import assert from 'node:assert/strict'
import { test } from 'node:test'
import { Track } from './track.js'

function filled(count, { keepMs, data = Buffer.alloc(1), keyEvery = 2 } = {}) {
  const track = new Track(keepMs)
  for (let second = 0; second < count; second++)
    track.push({ key: second % keyEvery === 0, at: second * 1000, data })
  return track
}
const seconds = (frames) => frames.map(({ at }) => at / 1000)

test('a track keeps its last seconds, from a keyframe', () => {
  const track = filled(20, { keepMs: 4000 })
  assert.deepEqual(seconds(track.current()), [18, 19])
  assert.deepEqual(seconds(track.since(17_000)), [16, 17, 18, 19])
  assert.equal(track.since(0)[0].at, 14_000)
})

test('after an interruption or a wipe it waits for a keyframe', () => {
  for (const method of ['interrupt', 'clear']) {
    const track = filled(2)
    track[method]()
    track.push({ key: false, at: 2000, data: Buffer.alloc(1) })
    assert.deepEqual(track.current(), [])
    track.push({ key: true, at: 3000, data: Buffer.alloc(1) })
    assert.deepEqual(seconds(track.current()), [3])
  }
})

test('a stream without keyframes cannot fill the memory', () => {
  assert.deepEqual(
    filled(70, { data: Buffer.alloc(2 ** 20), keyEvery: 1000 }).since(0).length,
    0
  )
})

test('memory is used again, but never that of a frame which is still kept', (t) => {
  let now = 0
  t.mock.method(performance, 'now', () => now)
  const track = new Track(4000)
  const slabs = new Set()
  for (let i = 0; i < 2000; i++, now += 50) {
    const key = i % 40 === 0
    const data = track.allocate(key ? 600_000 : 20_000).fill(i % 251)
    track.push({ key, at: now, data })
    slabs.add(data.buffer)
    for (const { at, data } of key ? track.since(0) : [])
      assert.deepEqual([data[0], data.at(-1)], Array(2).fill((at / 50) % 251))
  }
  assert.ok(slabs.size < 30, `${slabs.size} slabs`)
})
