import {
  compand,
  FRESH_MS,
  Outflow,
  pack,
  PACKET,
  packFormat,
  packFrame,
  QUALITIES,
  readMessage,
  UploadMessage
} from '#protocol'
import { createSpeech } from './speech.js'

/** Sends one track from its last keyframe on. Returns the function that ends that. */
function sendTrack(track, quality, flow) {
  let format
  function replay(frames) {
    format = frames[0].format
    flow.replay([
      packFormat(quality, frames.at(-1).at, format),
      ...frames.map((frame) => packFrame(quality, frame.at, frame))
    ])
  }
  function onFrame(frame) {
    if (frame.format === format)
      return flow.offer(packFrame(quality, frame.at, frame))
    const frames = track.current()
    if (frames.length) replay(frames)
  }
  const unwatch = track.watch(onFrame)
  const frames = track.current()
  if (frames.at(-1)?.at > performance.now() - FRESH_MS) replay(frames)
  return unwatch
}

function sendSound(media, flow) {
  const onAudio = (samples) =>
    flow.offer(pack({ kind: PACKET.sound, data: compand(samples) }))
  media.on('audio', onAudio)
  return () => media.off('audio', onAudio)
}

/** Sends on `socket` what the server wants, and plays the speech that comes back, until the socket closes. */
export function serveUpload(socket, { media, log }) {
  const flow = new Outflow((packet) => socket.send(packet))
  const speech = createSpeech(media.speaker, log)
  const sending = new Map()

  function want(wanted) {
    for (const name of [...QUALITIES, 'sound']) {
      if (!wanted[name]) {
        sending.get(name)?.()
        sending.delete(name)
      } else if (!sending.has(name)) {
        sending.set(
          name,
          name === 'sound'
            ? sendSound(media, flow)
            : sendTrack(media.tracks[name], name, flow)
        )
      }
    }
  }

  socket.on('message', (data, binary) => {
    if (binary) return speech.play(data)
    const message = readMessage(UploadMessage, data)
    if (message?.type === 'ack') flow.acknowledge(message.count)
    if (message?.type === 'want') want(message)
    if (message?.type === 'talk') speech.prepare()
  })
  socket.on('close', () => {
    want({})
    speech.close()
  })
}

/** Uploads video only while someone watches: the server asks for a socket, and closes it when the last viewer has left. */
export function startLive({ media, link, log }) {
  let socket = null

  function open() {
    socket?.terminate()
    socket = link.openSocket('/agent/live')
    socket.on('error', (error) =>
      log.debug(`The live upload ended: ${error.message}`)
    )
    serveUpload(socket, { media, log })
  }

  link.socket.on('live', open)
  return {
    stop() {
      link.socket.off('live', open)
      socket?.terminate()
    }
  }
}
