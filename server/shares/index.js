import { z } from 'zod'
import {
  GroupShareBody,
  Id,
  Invite,
  LinkBody,
  LinkOffer,
  OwnShare,
  Share,
  ShareBody,
  ShareTerms,
  isLoopback
} from '#protocol'
import { userById } from '../accounts/users.js'
import { HttpError } from '../http/errors.js'
import { createLimit } from '../http/limits.js'
import { route } from '../http/route.js'
import { answerInvite, listInvites, presentInvite } from './invites.js'
import { presentLink, redeemLink, sharesOfLink } from './links.js'
import {
  presentShare,
  selectShares,
  shareById,
  sharesOfOwner
} from './queries.js'

const ANSWERS = { accept: 'accepted', decline: 'declined' }

export function addShareRoutes(
  app,
  { db, vault, addresses, phones, inviting, shareChanges }
) {
  const invitations = createLimit({
    max: 1000,
    seconds: 3600,
    what: 'invitations'
  })
  const list = z.array(OwnShare)

  /** For their owner, who may sit at the server itself: another phone cannot open that address. */
  function presentOwn({ origin }, shares) {
    const reachable = isLoopback(new URL(origin).hostname)
      ? addresses.url
      : origin
    return shares.map((share) => ({
      ...presentShare(vault, share),
      ...presentLink(vault, share, reachable)
    }))
  }

  app.get(
    '/shares',
    route('user', "The shares of all the caller's own cameras", {
      reply: list
    }),
    async (request) =>
      presentOwn(
        request,
        await sharesOfOwner(db, request.session.userId).execute()
      )
  )

  app.get(
    '/cameras/:id/shares',
    route('owner', "A camera's shares", { reply: list }),
    async (request) =>
      presentOwn(
        request,
        await selectShares(db)
          .where('cameraId', '=', request.camera.id)
          .execute()
      )
  )

  app.post(
    '/cameras/:id/shares',
    route('owner', 'Invite someone, with or without an account, to a camera', {
      body: ShareBody,
      reply: OwnShare
    }),
    async (request) => {
      const { session, camera, body } = request
      await invitations.take(session.userId)
      return presentOwn(request, [
        await inviting.shareCamera(session.userId, camera.id, body)
      ])[0]
    }
  )

  app.post(
    '/groups/:id/shares',
    route('user', "Invite someone to the caller's own cameras in a group", {
      body: GroupShareBody,
      reply: list
    }),
    async (request) => {
      const { session, params, body } = request
      await invitations.take(session.userId)
      return presentOwn(
        request,
        await inviting.shareGroup(session.userId, params.id, body)
      )
    }
  )

  const shareOwner = {
    access: 'owner',
    thing: 'share',
    cameraOf: async ({ params: { id } }) =>
      Id.safeParse(id).success ? (await shareById(db, id))?.cameraId : undefined
  }
  const revoke =
    (options) =>
    async ({ params }) => {
      await shareChanges.end(params.id, 'revoked', options)
    }
  app.delete(
    '/shares/:id',
    route(shareOwner, 'Revoke a share or an invitation'),
    revoke()
  )
  app.delete(
    '/shares/:id/person',
    route(
      shareOwner,
      "Remove this share's person from all of the caller's cameras"
    ),
    revoke({ wholePerson: true })
  )
  app.patch(
    '/shares/:id/person',
    route(
      shareOwner,
      "Change the role or end of this share's person, on all of the caller's cameras",
      { body: ShareTerms, reply: list }
    ),
    async (request) =>
      presentOwn(
        request,
        await shareChanges.changeTerms(request.params.id, request.body)
      )
  )

  app.post(
    '/cameras/:id/leave',
    route('viewer', 'Give up a camera that is shared with the caller'),
    async ({ camera }) => {
      if (!camera.shareId)
        throw new HttpError(409, 'This camera is yours. Unbind it instead.')
      await shareChanges.end(camera.shareId, 'declined')
    }
  )

  app.get(
    '/invites',
    route('user', "The caller's open invitations", { reply: z.array(Invite) }),
    ({ session }) => listInvites(db, vault, session.userId)
  )

  for (const [answer, status] of Object.entries(ANSWERS))
    app.post(
      `/shares/:id/${answer}`,
      route('user', `Answer an invitation: ${answer} all its cameras`, {
        reply: Share
      }),
      async ({ session, params }) =>
        presentShare(
          vault,
          await answerInvite(
            { db, vault, phones },
            session.userId,
            params.id,
            status
          )
        )
    )

  app.post(
    '/invitation/offer',
    route('public', "What an invitation's link offers", {
      body: LinkBody,
      reply: LinkOffer
    }),
    async ({ body }) =>
      presentInvite(vault, await sharesOfLink(db, vault, body.invitation))
  )

  app.post(
    '/invitation/join',
    route('user', "Use an invitation's link with the caller's account", {
      body: LinkBody
    }),
    async ({ session, body }) => {
      const shares = await db
        .transaction()
        .execute(async (trx) =>
          redeemLink(
            trx,
            vault,
            body.invitation,
            await userById(trx, session.userId)
          )
        )
      await shareChanges.enforce(shares)
    }
  )
}
