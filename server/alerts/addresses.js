// An alert address is the household's own ntfy, Gotify or webhook, for one person's alerts.
import { z } from 'zod'
import { AlertAddress, AlertAddressBody, Forwarding } from '#protocol'
import { userByContact } from '../accounts/users.js'
import { deleteRows, findRow, insertRows } from '../database/rows.js'
import { HttpError } from '../http/errors.js'
import { createLimit } from '../http/limits.js'
import { route } from '../http/route.js'
import { sendToAddress } from '../messages/posting.js'

/** `{kind, url, token}`, or undefined. */
export async function addressOf(db, vault, userId) {
  const row = await findRow(db, 'alertAddresses', { userId })
  return row && JSON.parse(vault.open(row.address))
}

export function addAddressRoutes(
  app,
  { db, vault, addresses, phones, forwarding }
) {
  const tests = createLimit({ max: 20, seconds: 60, what: 'test messages' })

  async function inBrief(userId) {
    const address = await addressOf(db, vault, userId)
    if (!address) return null
    return {
      kind: address.kind,
      host: new URL(address.url).host,
      problem: await forwarding.problem({ userId, channel: 'address' })
    }
  }

  /** The administrator may not see this person's cameras, so only they can switch a new address on. */
  async function replace(userId, address, session) {
    await db.transaction().execute(async (trx) => {
      await deleteRows(trx, 'alertAddresses', { userId })
      if (address)
        await insertRows(trx, 'alertAddresses', {
          userId,
          address: vault.seal(JSON.stringify(address))
        })
      await trx
        .updateTable('users')
        .set({
          addressAlerts: Number(Boolean(address) && userId === session.userId)
        })
        .where('id', '=', userId)
        .execute()
    })
    await forwarding.retryNow({ userId, channel: 'address' })
    phones.changed([userId, session.userId], ['account'])
  }

  app.get(
    '/account/forwarding',
    route(
      'user',
      "The caller's alert address, and whether it or their mail is failing",
      {
        reply: Forwarding
      }
    ),
    async ({ session: { userId } }) => ({
      mailProblem: await forwarding.problem({ userId, channel: 'mail' }),
      address: await inBrief(userId)
    })
  )

  app.get(
    '/alert-addresses',
    route(
      'admin',
      "The home's alert addresses, without their paths and tokens",
      {
        reply: z.array(AlertAddress)
      }
    ),
    async () => {
      const users = await db
        .selectFrom('alertAddresses')
        .innerJoin('users', 'users.id', 'alertAddresses.userId')
        .select(['id', 'contact', 'addressAlerts'])
        .orderBy('createdAt')
        .execute()
      const list = []
      for (const { id, contact, addressAlerts } of users) {
        const address = await inBrief(id)
        if (address)
          list.push({
            ...address,
            id,
            contact: vault.open(contact),
            enabled: Boolean(addressAlerts)
          })
      }
      return list
    }
  )

  app.post(
    '/alert-addresses',
    route(
      'admin',
      "Send a test message, and if that works make this the contact's alert address",
      {
        body: AlertAddressBody
      }
    ),
    async ({ session, body: { contact, ...address } }) => {
      await tests.take(session.userId)
      const user = await userByContact(db, vault, contact)
      if (!user)
        throw new HttpError(
          400,
          'No account here has this e-mail address or number.',
          {
            field: 'contact'
          }
        )
      await sendToAddress(address, {
        title: 'Smart Camera can reach this address',
        text: 'This is a test.',
        link: `${addresses.url}/app/account`
      })
      await replace(user.id, address, session)
    }
  )

  app.delete(
    '/alert-addresses/:id',
    route('admin', 'Forget an alert address'),
    ({ session, params }) => replace(params.id, null, session)
  )
}
