import { randomUUID } from 'node:crypto'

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
