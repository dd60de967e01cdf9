/**
 * The store cannot be used now, and may come back. Uploads should wait.
 * `untouched` says that the call is known to have had no effect.
 */
export class StoreDown extends Error {
  name = 'StoreDown'

  constructor(message, { untouched = false, ...options } = {}) {
    super(message, options)
    this.untouched = untouched
  }
}

/** There is no room for this object. */
export class StoreFull extends Error {
  name = 'StoreFull'
}

export class ObjectMissing extends Error {
  name = 'ObjectMissing'
}
