import assert from 'node:assert/strict'
import { test } from 'node:test'
import { lengthOf, pack, PACKET } from '#protocol'
import { playOpening } from './opening.js'

async function play(...packets) {
  const bytes = packets.map(([kind, time]) =>
    pack({ kind: PACKET[kind], time, data: [0] })
  )
  const body = new Blob(
    bytes.flatMap((packet) => [lengthOf(packet), packet])
  ).stream()
  const result = { starts: [], played: 0 }
  result.whole = await playOpening(body, {
    onPacket: () => result.played++,
    onStart: (after) => result.starts.push(after)
  })
  return result
}

test('the socket is told where the opening will end, and one that falls short says so', async () => {
  assert.deepEqual(await play(['format', 9], ['key', 5], ['delta', 9]), {
    starts: [9],
    played: 3,
    whole: true
  })
  assert.deepEqual(await play(['format', 9], ['key', 5]), {
    starts: [9],
    played: 2,
    whole: false
  })
  assert.deepEqual(await play(['format', 9], ['key', 20]), {
    starts: [20],
    played: 2,
    whole: true
  })
})

test('an opening without frames leaves the socket to start from a keyframe', async () => {
  assert.deepEqual(await play(['format', 9]), {
    starts: [undefined],
    played: 1,
    whole: true
  })
  assert.deepEqual(await play(), {
    starts: [undefined],
    played: 0,
    whole: true
  })
})
