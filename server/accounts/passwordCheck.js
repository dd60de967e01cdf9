import { createLimit } from '../http/limits.js'
import { matchesPassword } from './passwords.js'

/** Password checks that refuse guessing. One address cannot lock a person out elsewhere. */
export function createPasswordCheck() {
  const what = 'wrong passwords'
  const fromAddress = createLimit({ max: 10, seconds: 15 * 60, what })
  const fromAnywhere = createLimit({ max: 100, seconds: 60 * 60, what })

  return async (request, contactHash, password, stored) => {
    const key = `${contactHash} ${request.ip}`
    await fromAddress.take(key)
    await fromAnywhere.take(contactHash)
    const right = await matchesPassword(password, stored)
    if (right)
      await Promise.all([
        fromAddress.refund(key),
        fromAnywhere.refund(contactHash)
      ])
    return right
  }
}
