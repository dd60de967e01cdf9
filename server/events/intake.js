import { HttpError } from '../http/errors.js'
import { eventById } from './queries.js'

// What reports and clips have in common. Each may be repeated, and gets a receipt once it is durable.

export const gone = () => new HttpError(410, 'This event is no longer wanted.')

/** The event as it stands, if it exists; throws when it or the binding is not this camera's. */
export async function ownEvent(db, cameraId, id) {
  const bound = await db
    .selectFrom('cameras')
    .select('id')
    .where('id', '=', cameraId)
    .where('boundSerial', 'is not', null)
    .executeTakeFirst()
  const event = await eventById(db, id)
  if (!bound || (event && event.cameraId !== cameraId)) throw gone()
  return event
}

export const receipt = ({ clipVersion }, thumbnailWanted = false) => ({
  thumbnailWanted,
  clipVersion
})

export const notifyPhones = (phones, cameraId) =>
  phones.cameraChanged(cameraId, ['events', 'cameras'])
