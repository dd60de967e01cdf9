import { z } from 'zod'
import {
  GroupShareBody,
  Id,
  Invite,
  OwnShare,
  Share,
  ShareBody
} from '#protocol'
import { HttpError } from '../http/errors.js'
import { createLimit } from '../http/limits.js'
import { route } from '../http/route.js'
import { endShare } from './ending.js'
import { answerInvite, listInvites } from './invites.js'
import { createInviting } from './inviting.js'
import { presentShare, selectShares, shareById } from './queries.js'

const ANSWERS = { accept: 'accepted', decline: 'declined' }

export function addShareRoutes(app, { db, vault, access, phones }) {
  const { shareCamera, shareGroup } = createInviting({
    db,
    vault,
    access,
    phones
  })
  const invitations = createLimit({
    max: 1000,
    seconds: 3600,
    what: 'invitations'
  })
  const present = (share) => presentShare(vault, share)
  const listWhere = async (column, value) =>
    (await selectShares(db).where(column, '=', value).execute()).map(present)
  const list = z.array(OwnShare)

  app.get(
    '/shares',
    route('user', "The shares of all the caller's own cameras", {
      reply: list
    }),
    ({ session }) => listWhere('cameras.ownerId', session.userId)
  )

  app.get(
    '/cameras/:id/shares',
    route('owner', "A camera's shares", { reply: list }),
    ({ camera }) => listWhere('cameras.id', camera.id)
  )

  app.post(
    '/cameras/:id/shares',
    route('owner', 'Invite someone, with or without an account, to a camera', {
      body: ShareBody,
      reply: OwnShare
    }),
    async ({ session: { userId }, camera, body }) => {
      await invitations.take(userId)
      return present(await shareCamera(userId, camera.id, body.inviteeContact))
    }
  )

  app.post(
    '/groups/:id/shares',
    route('user', "Invite someone to the caller's own cameras in a group", {
      body: GroupShareBody,
      reply: list
    }),
    async ({ session: { userId }, params, body }) => {
      await invitations.take(userId)
      return (await shareGroup(userId, params.id, body)).map(present)
    }
  )

  const cameraOf = async ({ params: { id } }) =>
    Id.safeParse(id).success ? (await shareById(db, id))?.cameraId : undefined
  app.delete(
    '/shares/:id',
    route(
      { access: 'owner', thing: 'share', cameraOf },
      'Revoke a share or an invitation'
    ),
    async ({ params }, reply) => {
      await endShare({ db, access, phones }, params.id, 'revoked')
      return reply.code(204).send()
    }
  )

  app.post(
    '/cameras/:id/leave',
    route('viewer', 'Give up a camera that is shared with the caller'),
    async ({ camera }, reply) => {
      if (!camera.shareId)
        throw new HttpError(409, 'This camera is yours. Unbind it instead.')
      await endShare({ db, access, phones }, camera.shareId, 'declined')
      return reply.code(204).send()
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
        present(
          await answerInvite(
            { db, vault, phones },
            session.userId,
            params.id,
            status
          )
        )
    )
}
