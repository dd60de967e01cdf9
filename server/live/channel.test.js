import assert from 'node:assert/strict'
import { EventEmitter } from 'node:events'
import { test } from 'node:test'
import { Outflow, pack, PACKET, unpack } from '#protocol'
import { Channel } from './channel.js'

const KINDS = Object.keys(PACKET)

/** A channel with a scripted upload, on a clock that moves only by `pass`. Packets are written `quality kind time`. */
function start(t, hd = 'ready') {
  let now = 0
  t.mock.method(performance, 'now', () => now)
  t.mock.timers.enable({ apis: ['setTimeout'] })
  const channel = new Channel(
    () => {},
    () => hd
  )
  let wanted
  const upload = Object.assign(new EventEmitter(), {
    send: (text) => (wanted = JSON.parse(text))
  })
  channel.attach(upload)

  function viewer(options) {
    const got = []
    const flow = new Outflow((bytes) => {
      const { quality, kind, time } = unpack(bytes)
      got.push(`${quality} ${KINDS[kind]} ${time}`)
    })
    const made = { flow, taken: () => got.splice(0) }
    channel.watch(made, options)
    return made
  }

  return {
    channel,
    viewer,
    wanted: () => Object.keys(wanted).filter((name) => wanted[name] === true),
    /** The `prompt` viewers acknowledge all that they were sent. */
    pass(ms, ...prompt) {
      now += ms
      for (const { flow } of prompt) flow.acknowledge(Infinity)
      channel.update()
    },
    send(...packets) {
      for (const [quality, kind, time] of packets.map((text) =>
        text.split(' ')
      ))
        upload.emit(
          'message',
          pack({ quality, kind: PACKET[kind], time, data: [1] }),
          true
        )
    }
  }
}

test('a late viewer starts at the last keyframe, or after the frame that it has', (t) => {
  const { viewer, send } = start(t)
  viewer({ quality: 'HD' })
  send('HD format 0', 'HD key 0', 'HD delta 1', 'HD key 2', 'HD delta 3')
  assert.deepEqual(viewer({ quality: 'HD' }).taken(), [
    'HD format 3',
    'HD key 2',
    'HD delta 3'
  ])
  assert.deepEqual(viewer({ quality: 'HD', after: 2 }).taken(), [
    'HD format 3',
    'HD delta 3'
  ])
})

test('a picture that has stood for two seconds is not sent to a new viewer', (t) => {
  const { viewer, send, pass } = start(t)
  viewer({ quality: 'HD' })
  send('HD format 0', 'HD key 0')
  pass(2100)
  const late = viewer({ quality: 'HD' })
  send('HD delta 1', 'HD key 2')
  assert.deepEqual(late.taken(), ['HD format 0', 'HD key 2'])
})

test('each viewer gets its own quality, and sound only when it listens', (t) => {
  const { channel, viewer, send, wanted } = start(t)
  const [stays, switches] = [
    viewer({ quality: 'HD' }),
    viewer({ quality: 'HD' })
  ]
  channel.watch(switches, { quality: 'SD', sound: true })
  assert.deepEqual(wanted(), ['sound', 'SD', 'HD'])
  send('SD sound 1', 'SD format 2', 'SD key 2', 'HD format 3', 'HD key 3')
  assert.deepEqual(stays.taken(), ['HD format 3', 'HD key 3'])
  assert.deepEqual(switches.taken(), ['SD sound 1', 'SD format 2', 'SD key 2'])
})

test('a slow viewer skips to a keyframe, and holds up nobody', (t) => {
  const { viewer, send, pass } = start(t)
  const [quick, slow] = [viewer({ quality: 'HD' }), viewer({ quality: 'HD' })]
  send('HD format 0', 'HD key 0')
  pass(3100, quick)
  send('HD delta 1')
  pass(50, quick, slow)
  send('HD delta 2', 'HD key 3')
  assert.equal(quick.taken().length, 5)
  assert.deepEqual(slow.taken(), ['HD format 0', 'HD key 0', 'HD key 3'])
})

test('a viewer that takes SD meanwhile moves to HD at its next keyframe, never back in time', (t) => {
  const { channel, viewer, send, pass, wanted } = start(t)
  const far = viewer({ quality: 'HD', meanwhile: 'SD' })
  send('HD format 5', 'HD key 1', 'HD delta 5', 'SD format 5', 'SD key 5')
  channel.watch(far, { quality: 'HD', sound: false })
  send('HD delta 6', 'SD delta 6', 'HD key 7', 'SD delta 7', 'HD delta 8')
  assert.deepEqual(far.taken(), [
    'SD format 5',
    'SD key 5',
    'SD delta 6',
    'HD format 7',
    'HD key 7',
    'HD delta 8'
  ])
  pass(1000)
  assert.deepEqual(wanted(), ['HD'])
})

test('it waits no more than three seconds for that keyframe', (t) => {
  const { viewer, send, pass } = start(t)
  const far = viewer({ quality: 'HD', meanwhile: 'SD' })
  send('HD format 2', 'HD key 1')
  pass(3100)
  send('HD delta 2')
  assert.deepEqual(far.taken(), ['HD format 2', 'HD key 1', 'HD delta 2'])
})

test('the upload is wanted until three seconds after the last viewer', (t) => {
  const { channel, viewer, pass, wanted } = start(t)
  channel.leave(viewer({ quality: 'HD' }))
  pass(2900)
  assert.deepEqual([wanted(), channel.idle], [['HD'], false])
  pass(200)
  assert.deepEqual([wanted(), channel.idle], [[], true])
})

test('H.265 goes to those who can show it, and is transcoded only while another is watching, who gets SD meanwhile', (t) => {
  const { channel, viewer, send, wanted, pass } = start(t, 'h265')
  channel.expectPage('HD')
  const able = viewer({ quality: 'HD', h265: true })
  assert.deepEqual(wanted(), ['SD', 'H265'])
  send('SD format 0', 'SD key 0', 'H265 format 0', 'H265 key 0')

  const unable = viewer({ quality: 'HD' })
  assert.deepEqual(wanted(), ['SD', 'HD', 'H265'])
  send('HD format 1', 'HD key 1', 'H265 delta 1', 'SD delta 1')
  assert.deepEqual(able.taken(), [
    'H265 format 0',
    'H265 key 0',
    'H265 delta 1'
  ])
  assert.deepEqual(unable.taken(), [
    'SD format 0',
    'SD key 0',
    'HD format 1',
    'HD key 1'
  ])

  channel.leave(unable)
  pass(3001)
  assert.deepEqual(wanted(), ['H265'])
})

test('an H.264 camera has one HD upload, whatever its viewers can show', (t) => {
  const { viewer, wanted } = start(t)
  viewer({ quality: 'HD', h265: true })
  assert.deepEqual(wanted(), ['HD'])
})
