import { z } from 'zod'
import {
  CodeSent,
  ForgotBody,
  LoginBody,
  RegisterBody,
  ResendBody,
  ResetBody,
  SignedIn,
  VerifyBody
} from '#protocol'
import { HttpError } from '../http/errors.js'
import { createLimit } from '../http/limits.js'
import { route } from '../http/route.js'
import { redeemLink, sharesOfLink } from '../shares/links.js'
import { hashPassword } from './passwords.js'
import { createSession, sessionsChanged } from './sessions.js'
import {
  confirmContact,
  sharedSalt,
  userToReset,
  usersNamed
} from './unconfirmed.js'
import {
  contactHash,
  createUser,
  replacePassword,
  userByContact,
  userById
} from './users.js'

/** The calls that lead to a session. */
export function addSignInRoutes(
  app,
  { db, vault, access, phones, codes, checkPassword, shareChanges, signals }
) {
  const calls = createLimit({
    max: 300,
    seconds: 60,
    what: 'sign-in attempts'
  })

  const post = (url, summary, body, reply, handler) =>
    app.post(
      url,
      {
        ...route('public', summary, { body, reply }),
        onRequest: async (request) => void (await calls.take(request.ip))
      },
      handler
    )

  const signIn = async (trx, user, { deviceLabel }) => ({
    user,
    token: await createSession(trx, vault, user.id, deviceLabel)
  })

  async function finishSignIn({ user, token }) {
    await sessionsChanged({ access, phones }, user.id)
    return { token }
  }

  async function registerByLink(body) {
    const { contact, password, displayName, invitation } = body
    // A wrong link is refused before it can cost a hash.
    await sharesOfLink(db, vault, invitation)
    const passwordHash = await hashPassword(
      password,
      sharedSalt(vault, contact)
    )
    const { shares, ...signedIn } = await db
      .transaction()
      .execute(async (trx) => {
        const user = await createUser(trx, vault, {
          contact,
          passwordHash,
          displayName,
          confirmed: false
        })
        const shares = await redeemLink(trx, vault, invitation, user)
        return { shares, ...(await signIn(trx, user, body)) }
      })
    await shareChanges.enforce(shares)
    return finishSignIn(signedIn)
  }

  post(
    '/auth/register',
    "Start an account and send its code; or, with an invitation's link, make it and sign in",
    RegisterBody,
    z.union([CodeSent, SignedIn]),
    async ({ body }) =>
      body.invitation === undefined
        ? codes.start('register', body.contact, {
            passwordHash: await hashPassword(body.password),
            displayName: body.displayName
          })
        : registerByLink(body)
  )

  post(
    '/auth/resend',
    'Replace a code with a new one',
    ResendBody,
    CodeSent,
    ({ body }) => codes.resend(body)
  )

  post(
    '/auth/verify',
    'Confirm a new account and sign in',
    VerifyBody,
    SignedIn,
    async (request) => {
      const { body } = request
      const signedIn = await codes.redeem(
        'register',
        request,
        async (trx, details) => {
          if (await userByContact(trx, vault, body.contact)) return null
          const user = await createUser(trx, vault, {
            ...details,
            contact: body.contact
          })
          return signIn(trx, user, body)
        }
      )
      await signals.accountCreated.send({ user: signedIn.user })
      return finishSignIn(signedIn)
    }
  )

  post('/auth/login', 'Sign in', LoginBody, SignedIn, async (request) => {
    const { body } = request
    const wrong = new HttpError(
      401,
      'The e-mail, phone number or password is not right.',
      { field: 'password' }
    )
    const user = await checkPassword(
      request,
      contactHash(vault, body.contact),
      body.password,
      await usersNamed(db, vault, body.contact)
    )
    if (!user) throw wrong
    return finishSignIn(
      await db.transaction().execute(async (trx) => {
        // The password may have changed while it was being checked.
        if ((await userById(trx, user.id))?.passwordHash !== user.passwordHash)
          throw wrong
        return signIn(trx, user, body)
      })
    )
  })

  post(
    '/auth/forgot',
    'Send a code for setting a new password',
    ForgotBody,
    CodeSent,
    ({ body }) => codes.start('reset', body.contact)
  )

  post(
    '/auth/reset',
    'Set a new password with a code, ending every session',
    ResetBody,
    SignedIn,
    async (request) => {
      const { body } = request
      const passwordHash = await hashPassword(body.newPassword)
      return finishSignIn(
        await codes.redeem('reset', request, async (trx) => {
          const user = await userToReset(trx, vault, body.contact)
          if (!user) return null
          await replacePassword(trx, user, passwordHash)
          if (user.unconfirmedHash) await confirmContact(trx, user)
          return signIn(trx, user, body)
        })
      )
    }
  )
}
