import { randomUUID } from 'node:crypto'
import { RECORD, packRecord } from '#protocol'

/** Reports an event as the scripted device of `camera` would. Gives `{id, status, body}`. */
export async function reportEvent(
  camera,
  { id = randomUUID(), thumbnail = Buffer.from('picture'), ...report } = {}
) {
  const reply = await camera.device.put(`/agent/events/${id}`, {
    cameraId: camera.id,
    type: 'motion',
    startedAt: Date.now(),
    durationSec: 0,
    thumbnail: thumbnail?.toString('base64'),
    ...report
  })
  return { id, ...reply }
}

export const uploadClip = (
  camera,
  id,
  clip,
  { version = 1, durationSec = 12 } = {}
) =>
  camera.device.put(
    `/agent/events/${id}/clip?version=${version}&durationSec=${durationSec}`,
    clip,
    { 'content-type': 'video/mp4' }
  )

/** A whole event, with its `clip` if one is given. Gives the id. */
export async function addEvent(camera, { clip, ...report } = {}) {
  const { id, ...reported } = await reportEvent(camera, report)
  const { status, body } =
    clip && reported.status === 200
      ? await uploadClip(camera, id, clip)
      : reported
  if (status !== 200)
    throw new Error(`The event was refused with ${status}: ${body.message}`)
  return id
}

export const clipOf = async (user, id) =>
  user.ok.get((await user.ok.get(`/events/${id}/clip-url`)).url)

/** The names of the objects that a test server still keeps once it has tidied up. */
export async function storedObjects({ parts }) {
  await parts.storage.tidy()
  return (await parts.db.selectFrom('objects').select('name').execute()).map(
    ({ name }) => name
  )
}

const FORMAT = { width: 64, height: 48, avcC: 'AWQAH//hAAA=', sound: false }

/** One second of a recording of nonsense: a keyframe and four more frames. */
export function pieceAt(second, frameBytes = 100) {
  const format = {
    kind: RECORD.format,
    time: 0,
    data: Buffer.from(JSON.stringify(FORMAT))
  }
  const frames = Array.from({ length: 5 }, (_, count) => ({
    kind: count ? RECORD.delta : RECORD.key,
    time: second * 1000 + count * 200,
    data: Buffer.alloc(frameBytes, `frame ${second}.${count};`)
  }))
  return Buffer.concat([...(second ? [] : [format]), ...frames].map(packRecord))
}

export const uploadPiece = (camera, id, piece, query) =>
  camera.device.put(
    `/agent/events/${id}/video?${new URLSearchParams(query)}`,
    piece,
    {
      'content-type': 'application/octet-stream'
    }
  )

/** Gives the function that sends an event's next second. With `{durationSec}` it ends the event. */
export function filmer(camera, id, frameBytes) {
  let [second, offset] = [0, 0]
  return async (end) => {
    const piece = pieceAt(second, frameBytes)
    const reply = await uploadPiece(camera, id, piece, { offset, ...end })
    if (reply.status === 200)
      [second, offset] = [second + 1, offset + piece.length]
    return reply
  }
}
