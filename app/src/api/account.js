import { CodeSent, ServerInfo, Session, User } from 'protocol'
import { api } from 'src/api/api'
import { del, patch, post } from 'src/api/client'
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
      query: (data) => patch('/account', data),
      responseSchema: User,
      invalidatesTags: ['account']
    }),
    changePassword: build.mutation({
      query: (data) => post('/auth/password', data),
      invalidatesTags: ['sessions']
    }),
    askToConfirm: build.mutation({
      query: () => post('/account/code'),
      responseSchema: CodeSent
    }),
    confirmContact: build.mutation({
      query: (data) => post('/account/confirm', data),
      invalidatesTags: ['account', 'invites']
    }),
    endSession: build.mutation({
      query: (id) => del(`/sessions/${id}`),
      invalidatesTags: ['sessions']
    }),
    reportCrash: build.mutation({
      query: (data) => post('/diagnostics', data)
    })
  })
})

export const { useInfoQuery, useAccountQuery, useSessionsQuery } = accountApi

const { account, updateAccount } = accountApi.endpoints
export const useEditableAccount = () => useEditable(account, updateAccount)
