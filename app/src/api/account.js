import { CodeSent, ServerInfo, Session, User } from 'protocol'
import { addEndpoints, api } from 'src/api/api'
import { useEditable } from 'src/api/optimistic'

export const accountApi = addEndpoints(({ get, post, patch, del }) => ({
  info: get('/info', ['account'], ServerInfo),
  account: get('/account', ['account'], User),
  sessions: get('/sessions', ['sessions'], Session.array()),
  updateAccount: patch('/account', ['account'], User),
  changePassword: post('/auth/password', ['sessions']),
  askToConfirm: post('/account/code', [], CodeSent),
  confirmContact: post('/account/confirm', ['account', 'invites']),
  endSession: del('/sessions/:id', ['sessions']),
  reportCrash: post('/diagnostics')
}))

export const { useInfoQuery, useAccountQuery, useSessionsQuery } = api

const { account, updateAccount } = accountApi
export const useEditableAccount = () => useEditable(account, updateAccount)
