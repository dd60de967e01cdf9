import { CodeSent, ServerInfo, Session, User } from 'protocol'
import { api } from 'src/api/api'
import { useEditable } from 'src/api/optimistic'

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
    }),
    updateAccount: build.mutation({
      query: (data) => ({ url: '/account', method: 'PATCH', data }),
      responseSchema: User,
      invalidatesTags: ['account']
    }),
    changePassword: build.mutation({
      query: (data) => ({ url: '/auth/password', method: 'POST', data }),
      invalidatesTags: ['sessions']
    }),
    askToConfirm: build.mutation({
      query: () => ({ url: '/account/code', method: 'POST' }),
      responseSchema: CodeSent
    }),
    confirmContact: build.mutation({
      query: (data) => ({ url: '/account/confirm', method: 'POST', data }),
      invalidatesTags: ['account', 'invites']
    }),
    endSession: build.mutation({
      query: (id) => ({ url: `/sessions/${id}`, method: 'DELETE' }),
      invalidatesTags: ['sessions']
    }),
    reportCrash: build.mutation({
      query: (data) => ({ url: '/diagnostics', method: 'POST', data })
    })
  })
})

export const { useInfoQuery, useAccountQuery, useSessionsQuery } = accountApi

const { account, updateAccount } = accountApi.endpoints
export const useEditableAccount = () => useEditable(account, updateAccount)
