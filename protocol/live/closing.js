/** Why the server closes a viewer's socket. Any other code is a lost connection, and worth another try. */
export const STREAM_CLOSED = { expired: 4401, tooMany: 4429 }
