import { Invite, LinkOffer, OwnShare } from 'protocol'
import { api } from 'src/api/api'
import { del, patch, post } from 'src/api/client'
import { useCall } from 'src/api/useCall'

const ACCESS = ['cameras', 'groups', 'events']

export const sharesApi = api.injectEndpoints({
  endpoints: (build) => ({
    shares: build.query({
      query: () => ({ url: '/shares' }),
      responseSchema: OwnShare.array(),
      providesTags: ['shares']
    }),
    invites: build.query({
      query: () => ({ url: '/invites' }),
      responseSchema: Invite.array(),
      providesTags: ['invites']
    }),
    shareCamera: build.mutation({
      query: ({ id, ...data }) => post(`/cameras/${id}/shares`, data),
      responseSchema: OwnShare,
      invalidatesTags: ['shares']
    }),
    shareGroup: build.mutation({
      query: ({ id, ...data }) => post(`/groups/${id}/shares`, data),
      responseSchema: OwnShare.array(),
      invalidatesTags: ['shares']
    }),
    revokeShare: build.mutation({
      query: (id) => del(`/shares/${id}`),
      invalidatesTags: ['shares']
    }),
    changePerson: build.mutation({
      query: ({ id, ...data }) => patch(`/shares/${id}/person`, data),
      invalidatesTags: ['shares']
    }),
    removePerson: build.mutation({
      query: (id) => del(`/shares/${id}/person`),
      invalidatesTags: ['shares']
    }),
    linkOffer: build.query({
      query: (invitation) => post('/invitation/offer', { invitation }),
      responseSchema: LinkOffer
    }),
    joinByLink: build.mutation({
      query: (invitation) => post('/invitation/join', { invitation }),
      invalidatesTags: ['invites', ...ACCESS]
    }),
    answerInvite: build.mutation({
      query: ({ id, answer }) => post(`/shares/${id}/${answer}`),
      invalidatesTags: ['invites', ...ACCESS]
    }),
    leaveCamera: build.mutation({
      query: (id) => post(`/cameras/${id}/leave`),
      invalidatesTags: ACCESS
    })
  })
})

export const {
  useSharesQuery,
  useInvitesQuery,
  useChangePersonMutation,
  useRemovePersonMutation,
  useLinkOfferQuery,
  useRevokeShareMutation,
  useAnswerInviteMutation,
  useLeaveCameraMutation
} = sharesApi

/** Gives `invite({groupId, cameraIds, ...ShareBody})`, which resolves to the shares. With no group, it takes one camera. */
export function useInvite() {
  const call = useCall()
  const { data: shares = [] } = useSharesQuery()
  const { shareCamera, shareGroup } = sharesApi.endpoints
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
