import { HttpError } from '../http/errors.js'

/**
 * A message that was not taken. Its text is safe to log and to show: a server's own words
 * are left out, since they often quote the recipient. `permanent` means that trying again
 * soon is of no use, and `field` names the setting at fault.
 */
export class SendError extends HttpError {
  constructor(message, { permanent = false, field } = {}) {
    super(409, message, { field })
    this.permanent = permanent
  }
}
