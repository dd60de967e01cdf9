import { Invite, OwnShare } from 'protocol'
import { api } from 'src/api/api'

const ACCESS = ['cameras', 'groups', 'events']

const sharesApi = api.injectEndpoints({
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
      query: ({ id, ...data }) => ({
        method: 'POST',
        url: `/cameras/${id}/shares`,
        data
      }),
      responseSchema: OwnShare,
      invalidatesTags: ['shares']
    }),
    shareGroup: build.mutation({
      query: ({ id, ...data }) => ({
        method: 'POST',
        url: `/groups/${id}/shares`,
        data
      }),
      responseSchema: OwnShare.array(),
      invalidatesTags: ['shares']
    }),
    revokeShare: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/shares/${id}` }),
      invalidatesTags: ['shares']
    }),
    answerInvite: build.mutation({
      query: ({ id, answer }) => ({
        method: 'POST',
        url: `/shares/${id}/${answer}`
      }),
      invalidatesTags: ['invites', ...ACCESS]
    }),
    leaveCamera: build.mutation({
      query: (id) => ({ method: 'POST', url: `/cameras/${id}/leave` }),
      invalidatesTags: ACCESS
    })
  })
})

export const {
  useSharesQuery,
  useInvitesQuery,
  useShareCameraMutation,
  useShareGroupMutation,
  useRevokeShareMutation,
  useAnswerInviteMutation,
  useLeaveCameraMutation
} = sharesApi
