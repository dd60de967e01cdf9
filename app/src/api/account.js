import { ServerInfo, Session, User } from 'protocol'
import { api } from 'src/api/api'

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    info: build.query({
      query: () => ({ url: '/info' }),
      responseSchema: ServerInfo,
      providesTags: ['account']
    }),
    account: build.query({
      query: () => ({ url: '/account' }),
      responseSchema: User,
      providesTags: ['account']
    }),
    sessions: build.query({
      query: () => ({ url: '/sessions' }),
      responseSchema: Session.array(),
      providesTags: ['sessions']
    })
  })
})

export const { useInfoQuery, useAccountQuery, useSessionsQuery } = accountApi
