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
  ShareTerms
} from '#protocol'
import { userById } from '../accounts/users.js'
import { HttpError } from '../http/errors.js'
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
  { db, vault, addresses, inviting, shareChanges }
) {
  const list = z.array(OwnShare)

  /** A handler that answers with the shares from `load(request)`, as their owner sees them. */
  const ownShares = (load) => async (request) =>
    (await load(request)).map((share) => ({
      ...presentShare(vault, share),
      ...presentLink(vault, share, addresses.forOthers(request.origin))
    }))

  app.get(
    '/shares',
    route('user', "The shares of all the caller's own cameras", {
      reply: list
    }),
    ownShares(({ session }) => sharesOfOwner(db, session.userId).execute())
  )

  app.get(
    '/cameras/:id/shares',
    route('owner', "A camera's shares", { reply: list }),
    ownShares(({ camera }) =>
      selectShares(db).where('cameraId', '=', camera.id).execute()
    )
  )

  const shareCamera = ownShares(({ session, camera, body }) =>
    inviting.shareCamera(session.userId, camera.id, body)
  )

  app.post(
    '/cameras/:id/shares',
    route('owner', 'Invite someone, with or without an account, to a camera', {
      body: ShareBody,
      reply: OwnShare
    }),
    async (request) => (await shareCamera(request))[0]
  )

  app.post(
    '/groups/:id/shares',
    route('user', "Invite someone to the caller's own cameras in a group", {
      body: GroupShareBody,
      reply: list
    }),
    ownShares(({ session, params, body }) =>
      inviting.shareGroup(session.userId, params.id, body)
    )
  )

  const shareOwner = {
    access: 'owner',
    thing: 'share',
    cameraOf: async ({ params: { id } }) =>
      Id.safeParse(id).success ? (await shareById(db, id))?.cameraId : undefined
  }
  app.delete(
    '/shares/:id',
    route(shareOwner, 'Revoke a share or an invitation'),
    ({ params }) => shareChanges.end(params.id, 'revoked')
  )
  app.delete(
    '/shares/:id/person',
    route(
      shareOwner,
      "Remove this share's person from all of the caller's cameras"
    ),
    ({ params }) =>
      shareChanges.end(params.id, 'revoked', { wholePerson: true })
  )
  app.patch(
    '/shares/:id/person',
    route(
      shareOwner,
      "Change the role or end of this share's person, on all of the caller's cameras",
      { body: ShareTerms, reply: list }
    ),
    ownShares(({ params, body }) => shareChanges.changeTerms(params.id, body))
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
      async ({ session: { userId }, params: { id: shareId } }) => {
        const shares = await shareChanges.commit((trx) =>
          answerInvite(trx, vault, { userId, shareId, status })
        )
        return presentShare(
          vault,
          shares.find(({ id }) => id === shareId)
        )
      }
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
      await shareChanges.commit(async (trx) => {
        const user = await userById(trx, session.userId)
        return redeemLink(trx, vault, body.invitation, user)
      })
    }
  )
}
