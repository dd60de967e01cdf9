import assert from 'node:assert/strict'
import { EventEmitter } from 'node:events'
import { test } from 'node:test'
import { compand, pack, PACKET, unpack } from '#protocol'
import { Track } from '../media/track.js'
import { serveUpload } from './index.js'

const FORMAT = { width: 640, height: 360, config: Buffer.of(1) }
const KINDS = Object.keys(PACKET)

function start() {
  const [sent, spoken] = [[], []]
  const socket = Object.assign(new EventEmitter(), {
    send: (bytes) => sent.push(unpack(bytes))
  })
  const media = Object.assign(new EventEmitter(), {
    tracks: { HD: new Track(10_000), SD: new Track() },
    speaker: { stream: (samples) => spoken.push(samples) }
  })
  serveUpload(socket, { media, log: { warn: assert.fail } })
  return {
    socket,
    media,
    spoken,
    taken: () => sent.splice(0).map(({ kind }) => KINDS[kind]),
    push: (key, { format = FORMAT, ago = 0 } = {}) =>
      media.tracks.HD.push({
        key,
        at: performance.now() - ago,
        data: Buffer.of(0),
        format
      }),
    want: (wanted) =>
      socket.emit(
        'message',
        JSON.stringify({
          type: 'want',
          SD: false,
          HD: false,
          sound: false,
          ...wanted
        }),
        false
      )
  }
}

test('only what is wanted is sent, from the last keyframe on', () => {
  const { push, want, taken, media, socket } = start()
  for (const key of [true, false, true, false]) push(key)
  assert.deepEqual(taken(), [])
  want({ HD: true })
  push(false)
  media.emit('audio', [0])
  assert.deepEqual(taken(), ['format', 'key', 'delta', 'delta'])
  push(true, { format: { ...FORMAT } })
  assert.deepEqual(taken(), ['format', 'key'])
  want({ sound: true })
  push(false)
  media.emit('audio', [0])
  socket.emit('close')
  media.emit('audio', [0])
  assert.deepEqual(taken(), ['sound'])
})

test('a frozen picture is not sent until the source moves again', () => {
  const { push, want, taken } = start()
  push(true, { ago: 5000 })
  want({ HD: true })
  assert.deepEqual(taken(), [])
  push(false)
  assert.deepEqual(taken(), ['format', 'key', 'delta'])
})

test('speech from the socket and from WebRTC both reach the speaker at 16 kHz', async () => {
  const { socket, spoken } = start()
  const [receive] = socket.listeners('message')
  const opusSilence = [0xf8, 0xff, 0xfe]
  await receive(pack({ kind: PACKET.sound, data: compand([1, -1]) }), true)
  await receive(pack({ kind: PACKET.opus, data: opusSilence }), true)
  assert.deepEqual([...spoken[0]], [1, -1])
  assert.equal(spoken[1].length, 320)
})
