/** The store cannot be used now, and may come back. Uploads should wait. */
export class StoreDown extends Error {
  name = 'StoreDown'
}

/** There is no room for this object. */
export class StoreFull extends Error {
  name = 'StoreFull'
}

export class ObjectMissing extends Error {
  name = 'ObjectMissing'
}
