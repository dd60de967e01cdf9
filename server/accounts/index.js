import { z } from 'zod'
import {
  AccountPatch,
  ChangePasswordBody,
  CodeSent,
  ConfirmContactBody,
  DeleteAccountBody,
  Session,
  User,
  byAccountSwitch
} from '#protocol'
import { addressOf } from '../alerts/addresses.js'
import { deleteRows } from '../database/rows.js'
import { HttpError, notFound, signedOut } from '../http/errors.js'
import { route } from '../http/route.js'
import { isoTime } from '../ids.js'
import { hashPassword } from './passwords.js'
import { sessionById, sessionsChanged } from './sessions.js'
import { confirmContact, sharedSalt } from './unconfirmed.js'
import {
  presentUser,
  replacePassword,
  userByContact,
  userById
} from './users.js'

export function addAccountRoutes(
  app,
  { db, vault, access, phones, messages, codes, checkPassword, deleteAccount }
) {
  const caller = (request) => userById(db, request.session.userId)

  // A 403, because a 401 would sign the caller out.
  async function retyped(request, field) {
    const user = await caller(request)
    const password = request.body[field]
    if (!(await checkPassword(request, user.contactHash, password, [user])))
      throw new HttpError(403, 'That password is not right.', { field })
    return user
  }

  async function endSession({ userId }, id) {
    const { numDeletedRows } = await deleteRows(db, 'sessions', { id, userId })
    if (!numDeletedRows) throw notFound('session')
    await sessionsChanged({ access, phones }, userId)
  }

  app.post('/auth/logout', route('user', 'Sign out'), ({ session }) =>
    endSession(session, session.id)
  )

  app.post(
    '/auth/password',
    route('user', 'Change the password, ending the other sessions', {
      body: ChangePasswordBody
    }),
    async (request) => {
      const user = await retyped(request, 'currentPassword')
      const salt = user.unconfirmedHash
        ? sharedSalt(vault, vault.open(user.contact))
        : undefined
      const passwordHash = await hashPassword(request.body.newPassword, salt)
      await db.transaction().execute(async (trx) => {
        // Of two phones that change it at once, the one that was signed out loses.
        if (!(await sessionById(trx, request.session.id))) throw signedOut()
        await replacePassword(trx, user, passwordHash, request.session.id)
      })
      await sessionsChanged({ access, phones }, user.id)
    }
  )

  app.get(
    '/sessions',
    route('user', 'Where the account is signed in', {
      reply: z.array(Session)
    }),
    async ({ session }) => {
      const rows = await db
        .selectFrom('sessions')
        .selectAll()
        .where('userId', '=', session.userId)
        .orderBy('lastSeen', 'desc')
        .execute()
      return rows.map(({ id, userId, deviceLabel, lastSeen, lastAlertAt }) => ({
        id,
        userId,
        deviceLabel: vault.open(deviceLabel),
        lastSeen: isoTime(lastSeen),
        lastAlertAt: lastAlertAt && isoTime(lastAlertAt),
        current: id === session.id
      }))
    }
  )

  app.delete(
    '/sessions/:id',
    route('user', 'Sign one session out'),
    ({ session, params }) => endSession(session, params.id)
  )

  app.get(
    '/account',
    route('user', 'The signed-in user', { reply: User }),
    async (request) => presentUser(vault, await caller(request))
  )

  app.patch(
    '/account',
    route('user', 'Change the display name, or how alerts are forwarded', {
      body: AccountPatch,
      reply: User
    }),
    async (request) => {
      const user = await caller(request)
      const { displayName, ...switches } = request.body
      if (switches.emailAlerts && user.unconfirmedHash)
        throw new HttpError(409, 'Confirm your address first, under Account.', {
          field: 'emailAlerts'
        })
      if (
        switches.emailAlerts &&
        messages.channelFor(vault.open(user.contact)) !== 'mail'
      )
        throw new HttpError(
          409,
          'Alerts by e-mail need an account with an e-mail address, and a server that can send mail.',
          { field: 'emailAlerts' }
        )
      if (switches.addressAlerts && !(await addressOf(db, vault, user.id)))
        throw new HttpError(
          409,
          'The administrator has entered no alert address for you.',
          { field: 'addressAlerts' }
        )
      // The name is always set, because an update must set something.
      const changes = {
        displayName: displayName
          ? vault.seal(displayName)
          : (eb) => eb.ref('displayName'),
        ...byAccountSwitch((name) =>
          name in switches ? Number(switches[name]) : undefined
        )
      }
      const saved = await db
        .updateTable('users')
        .set(changes)
        .where('id', '=', user.id)
        .returningAll()
        .executeTakeFirstOrThrow()
      phones.changed([user.id], ['account'])
      return presentUser(vault, saved)
    }
  )

  async function unconfirmedCaller(request) {
    const user = await caller(request)
    if (!user.unconfirmedHash)
      throw new HttpError(409, 'Your contact is confirmed already.')
    return { user, contact: vault.open(user.contact) }
  }

  app.post(
    '/account/code',
    route(
      'user',
      'Send a code with which an account made by a link proves its contact',
      { reply: CodeSent }
    ),
    async (request) =>
      codes.start('confirm', (await unconfirmedCaller(request)).contact)
  )

  app.post(
    '/account/confirm',
    route('user', 'Prove the contact with that code', {
      body: ConfirmContactBody
    }),
    async (request) => {
      const { user, contact } = await unconfirmedCaller(request)
      async function confirm(trx) {
        if (await userByContact(trx, vault, contact))
          throw new HttpError(
            409,
            `Another account has ${contact}. Sign out, use "Forgot password" to get into it, and ask for a new invitation.`
          )
        await confirmContact(trx, user)
        return true
      }
      await codes.redeem('confirm', request, confirm, contact)
      phones.changed([user.id], ['account', 'invites'])
    }
  )

  app.delete(
    '/account',
    route('user', 'Delete the account, its cameras and its clips', {
      body: DeleteAccountBody
    }),
    async (request) => deleteAccount(await retyped(request, 'password'))
  )
}
