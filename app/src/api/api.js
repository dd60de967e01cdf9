import {
  buildCreateApi,
  coreModule,
  reactHooksModule
} from '@reduxjs/toolkit/query/react'
import { tolerant } from 'protocol'
import { authHeaders, client, selectOrigin } from 'src/api/client'
import { failure, fromAxios } from 'src/api/errors'
import { serverAnswered, serverSilent } from 'src/store/connection'
import { selectToken, signedOut } from 'src/store/session'

/** Cache tags, and the topics of the socket's `changed` message. */
export const TOPICS = [
  'account',
  'cameras',
  'detection',
  'events',
  'firmware',
  'groups',
  'invites',
  'modes',
  'pairings',
  'sessions',
  'settings',
  'shares',
  'snooze'
]

async function baseQuery(request, { dispatch, getState, signal, endpoint }) {
  const token = selectToken(getState())
  try {
    const { data, headers } = await client({
      baseURL: selectOrigin(getState()),
      signal,
      ...request,
      headers: { ...authHeaders(token), ...request.headers }
    })
    dispatch(serverAnswered())
    return { data, meta: { link: headers.link } }
  } catch (thrown) {
    const error = fromAxios(thrown)
    if (signal.aborted) return { error }
    dispatch(
      typeof error.status === 'number' ? serverAnswered() : serverSilent()
    )
    // A late refusal of an earlier session must not end this one.
    if (error.status === 401 && token && token === selectToken(getState())) {
      dispatch(signedOut({ expired: true }))
    }
    // The user's role has changed. Reloading the cameras hides the controls that they lost.
    if (error.status === 403 && endpoint !== 'cameras') {
      dispatch(api.util.invalidateTags(['cameras']))
    }
    return { error }
  }
}

/** Makes every endpoint accept fields and values that only a newer server knows. */
const tolerantReplies = {
  name: Symbol('tolerantReplies'),
  init: () => ({
    injectEndpoint(_, endpoint) {
      endpoint.responseSchema &&= tolerant(endpoint.responseSchema)
      endpoint.rawResponseSchema &&= tolerant(endpoint.rawResponseSchema)
    }
  })
}

const createApi = buildCreateApi(
  coreModule(),
  reactHooksModule(),
  tolerantReplies
)

export const api = createApi({
  baseQuery,
  tagTypes: TOPICS,
  // By default every reload waits until no call at all is under way.
  invalidationBehavior: 'immediately',
  catchSchemaFailure: () => failure('invalid'),
  endpoints: () => ({})
})
