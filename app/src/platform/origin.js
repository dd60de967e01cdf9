// A phone has no server until its user types an address.
export const fixedOrigin = null
