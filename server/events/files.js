// A clip or a thumbnail as the file that its URL serves, with the answers for what can go wrong in reading it.
import { HttpError, notFound } from '../http/errors.js'
import { isDamage, StoreDown, StoreFull } from '../storage/errors.js'
import { eventById } from './queries.js'

export function createFiles({ db, clips, copies, conversion, log }) {
  async function refusalFor(error, thing, eventId) {
    if (!(await eventById(db, eventId))) return notFound(thing)
    if (error instanceof HttpError) return error
    log.warn(`Could not read a ${thing}: ${error.message}`)
    if (error instanceof StoreDown)
      return new HttpError(
        503,
        'The clip store cannot be reached. Try again in a moment.'
      )
    if (error instanceof StoreFull)
      return new HttpError(
        507,
        "There is no room to convert this clip. Free some space on the server's disk."
      )
    return isDamage(error)
      ? new HttpError(404, `This ${thing} is damaged.`)
      : error
  }

  /** The same for what a camera sent. An event says so when its present clip is damaged. */
  async function refusalForStored(error, { thing = 'clip', eventId, eraseAt }) {
    if (isDamage(error) && thing === 'clip' && eraseAt === null)
      await clips.setDamaged(eventId, true)
    return refusalFor(error, thing, eventId)
  }

  const stored = (object) => ({
    size: object.size + object.videoBytes,
    etag: `"${object.name}"`,
    async *read(range) {
      try {
        yield* clips.read(object, range)
      } catch (error) {
        throw await refusalForStored(error, object)
      }
    }
  })

  async function converted(clip) {
    const copy = await copies.of(clip).catch(async (error) => {
      throw await refusalForStored(error, clip)
    })
    return {
      size: copy.size,
      etag: copy.etag,
      async *read(range) {
        try {
          yield* copies.read(copy, range)
        } catch (error) {
          if (isDamage(error)) await copies.drop(clip.name)
          throw await refusalFor(error, 'converted clip', clip.eventId)
        }
      }
    }
  }

  return {
    /**
     * Takes a row of `objects`, with `thing: 'thumbnail'` for one of those. Gives `{size, etag, read(range)}`, once a
     * clip that `needs` it has been converted.
     */
    of: async (object) =>
      object.needs && conversion.isPossible()
        ? converted(object)
        : stored(object)
  }
}
