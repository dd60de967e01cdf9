// What a camera's calls have in common. Each may be repeated, and gets a receipt once it is durable.
import { HttpError } from '../http/errors.js'
import { eventById } from './queries.js'

export const gone = () => new HttpError(410, 'This event is no longer wanted.')

export async function wantedEvent(db, id) {
  const event = await eventById(db, id)
  if (!event) throw gone()
  return event
}

export const receipt = (
  { videoBytes, clipVersion },
  thumbnailWanted = false
) => ({
  thumbnailWanted,
  videoBytes,
  clipVersion
})

export const notifyPhones = (phones, cameraId) =>
  phones.cameraChanged(cameraId, ['events', 'cameras'])
