import assert from 'node:assert/strict'
import { test } from 'node:test'
import { countPackets, Outflow } from './flow.js'
import { pack, PACKET, unpack } from './packets.js'

function start() {
  const link = { now: 0, sent: [] }
  link.flow = new Outflow(
    (bytes) => link.sent.push(unpack(bytes).time),
    () => link.now
  )
  link.offer = (kind, time, quality) =>
    link.flow.offer(packet(kind, time, quality))
  return link
}
const packet = (kind, time, quality = 'HD') =>
  pack({ kind: PACKET[kind], quality, time, data: [0] })

test('a receiver that falls behind gets nothing until it has caught up and a keyframe comes', () => {
  const link = start()
  link.offer('key', 1)
  link.now = 1500
  link.offer('delta', 2)
  link.offer('sound', 3)
  link.offer('key', 4)
  link.flow.acknowledge(1)
  link.offer('delta', 5)
  link.offer('sound', 6)
  link.offer('key', 7)
  link.offer('delta', 8)
  assert.deepEqual(link.sent, [1, 6, 7, 8])
})

test('a replay is given longer to arrive than a live frame', () => {
  const link = start()
  link.flow.replay([packet('format', 1), packet('key', 2)])
  link.now = 2500
  link.offer('delta', 3)
  link.now = 3500
  link.offer('delta', 4)
  assert.deepEqual(link.sent, [1, 2, 3])
})

test('after a format without frames, only that quality waits for its keyframe', () => {
  const link = start()
  link.flow.replay([packet('format', 1)])
  link.offer('delta', 2)
  link.offer('delta', 3, 'SD')
  link.offer('key', 4)
  assert.deepEqual(link.sent, [1, 3, 4])
})

test('a receiver cannot acknowledge what has not been sent yet', () => {
  const link = start()
  link.flow.acknowledge(1e9)
  link.offer('key', 1)
  link.now = 1500
  assert.ok(link.flow.behind)
})

test('one acknowledgement covers a run of packets', (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] })
  const acks = []
  const count = countPackets((ack) => acks.push(ack))
  for (let i = 0; i < 3; i++) count()
  t.mock.timers.tick(5000)
  assert.deepEqual(acks, [{ type: 'ack', count: 3 }])
})
