import { createLimit } from '../http/limits.js'
import { matchesPassword } from './passwords.js'

/** Password checks that refuse guessing. One address cannot lock a person out elsewhere. */
export function createPasswordCheck() {
  const what = 'wrong passwords'
  const fromAddress = createLimit({ max: 10, seconds: 15 * 60, what })
  const fromAnywhere = createLimit({ max: 100, seconds: 60 * 60, what })

  return async (request, contactHash, password, stored) => {
    // The stored hash is part of the key, so a new password starts both counts again.
    const account = `${contactHash} ${stored}`
    const key = `${account} ${request.ip}`
    await fromAddress.take(key)
    await fromAnywhere.take(account)
    let right
    try {
      right = await matchesPassword(password, stored)
      return right
    } finally {
      if (right !== false)
        await Promise.all([
          fromAddress.refund(key),
          fromAnywhere.refund(account)
        ])
    }
  }
}
