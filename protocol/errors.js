/** An error whose message is written for a person: the cause, then the remedy. */
export class UserError extends Error {
  name = 'UserError'
}

/** Texts that more than one part shows. */
export const MESSAGES = {
  otherAccount:
    'This camera belongs to another account; the owner must unbind it first.',
  revoked: 'This camera was revoked, so it can no longer be used.',
  cameraOffline: 'Camera offline',
  cameraOff: 'This camera is off in the present mode.'
}
