import { createLimit } from '../http/limits.js'
import { userWithPassword } from './passwords.js'

/** Password checks that refuse guessing. One address cannot lock a person out elsewhere. */
export function createPasswordCheck() {
  const what = 'wrong passwords'
  const fromAddress = createLimit({ max: 10, seconds: 15 * 60, what })
  const fromAnywhere = createLimit({ max: 100, seconds: 60 * 60, what })

  /** Gives the one of `users` whose password it is, or null. */
  return async (request, contactHash, password, users) => {
    // The hash of the contact's own account is part of the key, so a new password starts both counts again.
    const stored = users.find(
      (user) => user.contactHash === contactHash
    )?.passwordHash
    const account = `${contactHash} ${stored}`
    const key = `${account} ${request.ip}`
    await fromAddress.take(key)
    await fromAnywhere.take(account)
    let user
    try {
      user = await userWithPassword(users, password)
      return user
    } finally {
      if (user !== null)
        await Promise.all([
          fromAddress.refund(key),
          fromAnywhere.refund(account)
        ])
    }
  }
}
