/**
 * The store cannot be used now, and may come back. Uploads should wait.
 * `untouched` says that the call is known to have had no effect, and `unanswered` that it may yet have one.
 */
export class StoreDown extends Error {
  name = 'StoreDown'

  constructor(
    message,
    { untouched = false, unanswered = false, ...options } = {}
  ) {
    super(message, options)
    this.untouched = untouched
    this.unanswered = unanswered
  }
}

/** There is no room for this object. */
export class StoreFull extends Error {
  name = 'StoreFull'
}

/** The object is cut off, changed or unreadable. */
export class ObjectDamaged extends Error {
  name = 'ObjectDamaged'
}

export class ObjectMissing extends ObjectDamaged {
  name = 'ObjectMissing'
}

/** Also a bad sector, which shows only once the file is being read. */
export const isDamage = (error) =>
  error instanceof ObjectDamaged || error.code === 'EIO'
