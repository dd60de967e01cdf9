import { isEmail } from '#protocol'
import { allowance } from './budget.js'
import { SendError } from './errors.js'
import { sendMail } from './mail.js'
import { sendText } from './posting.js'

/** Sends verification codes through the home's mail server or SMS gateway. */
export function createMessages({ config, clock, mailServer }) {
  let codesFullAt = 0

  function mailCode(contact, message) {
    const settings = mailServer.settings()
    const codes = allowance('codes', settings.dailyLimit)
    if (codes.readyAt(codesFullAt) > clock.now())
      throw new SendError("Today's share of mails for codes is used up.")
    codesFullAt = codes.spend(codesFullAt, clock.now())
    return sendMail(settings, contact, message)
  }

  return {
    channelFor(contact) {
      if (isEmail(contact)) return mailServer.settings() ? 'mail' : 'console'
      return config.smsGateway ? 'sms' : 'console'
    },
    /** `message` is `{subject, text}`. Throws a SendError. */
    send: async (contact, message) =>
      isEmail(contact)
        ? mailCode(contact, message)
        : sendText(config.smsGateway, contact, message)
  }
}
