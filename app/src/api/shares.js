import { Invite, LinkOffer, OwnShare } from 'protocol'
import { addEndpoints, api, route } from 'src/api/api'
import { useCall } from 'src/api/useCall'

const ACCESS = ['cameras', 'groups', 'events']

export const sharesApi = addEndpoints(({ build, get, post, patch, del }) => ({
  shares: get('/shares', ['shares'], OwnShare.array()),
  invites: get('/invites', ['invites'], Invite.array()),
  shareCamera: post('/cameras/:id/shares', ['shares'], OwnShare),
  shareGroup: post('/groups/:id/shares', ['shares'], OwnShare.array()),
  revokeShare: del('/shares/:id', ['shares']),
  changePerson: patch('/shares/:id/person', ['shares']),
  removePerson: del('/shares/:id/person', ['shares']),
  linkOffer: build.query({
    query: route('POST', '/invitation/offer'),
    responseSchema: LinkOffer
  }),
  joinByLink: post('/invitation/join', ['invites', ...ACCESS]),
  answerInvite: build.mutation({
    query: ({ id, answer }) => route('POST', `/shares/:id/${answer}`)(id),
    invalidatesTags: ['invites', ...ACCESS]
  }),
  leaveCamera: post('/cameras/:id/leave', ACCESS)
}))

export const { useSharesQuery, useInvitesQuery, useLinkOfferQuery } = api

/** Gives `invite({groupId, cameraIds, ...ShareBody})`, which resolves to the shares. With no group, it takes one camera. */
export function useInvite() {
  const call = useCall()
  const { data: shares = [] } = useSharesQuery()
  const { shareCamera, shareGroup } = sharesApi
  return async ({ groupId, cameraIds, ...body }) => {
    // Someone who joined by a link gets no invitation that is merely made out to their contact.
    const inviteeId = shares.find(
      (share) => share.inviteeContact === body.inviteeContact && share.inviteeId
    )?.inviteeId
    return groupId
      ? call(shareGroup, { id: groupId, cameraIds, inviteeId, ...body })
      : [await call(shareCamera, { id: cameraIds[0], inviteeId, ...body })]
  }
}
