/** Why the server closes a viewer's socket. After any code but `expired` and `tooMany`, the player tries again. */
export const STREAM_CLOSED = { invalid: 4400, expired: 4403, tooMany: 4429 }
