import assert from 'node:assert/strict'
import { test } from 'node:test'
import { PACKET } from '#protocol'
import { createHandover } from './handover.js'

/** Each step is `way kind time [quality]`. Gives the times of the frames played, and the first `after` for the socket. */
function play(...steps) {
  const result = { frames: [] }
  const handover = createHandover({
    onPacket: ({ kind, time }) =>
      kind === PACKET.format || result.frames.push(time),
    onPresent: () => (result.after ??= handover.last('HD'))
  })
  for (const [way, kind, time, quality = 'HD'] of steps.map((step) =>
    step.split(' ')
  )) {
    handover[way === 'http' ? 'fromOpening' : 'fromSocket']({
      kind: PACKET[kind],
      quality,
      time: Number(time),
      data: [quality]
    })
  }
  return result
}
const OPENING = ['http format 2', 'http key 1', 'http delta 2', 'http delta 3']

test('frames that come both ways are played once', () => {
  const played = play(
    ...OPENING,
    'ws format 4',
    'http delta 4',
    'ws delta 3',
    'ws delta 4',
    'ws delta 5'
  )
  assert.deepEqual(played, { frames: [1, 2, 3, 4, 5], after: 2 })
})

test('another quality starts from its own keyframe, however old', () => {
  assert.deepEqual(
    play(...OPENING, 'ws format 3 SD', 'ws key 0 SD').frames,
    [1, 2, 3, 0]
  )
})

test('a camera that has restarted meanwhile is not taken for a repeat', () => {
  assert.deepEqual(
    play(...OPENING, 'ws format 0', 'ws key 0').frames,
    [1, 2, 3, 0]
  )
})

test('the socket alone is enough', () => {
  assert.deepEqual(play('ws format 2', 'ws key 1'), { frames: [1] })
})
