import {
  buildCreateApi,
  coreModule,
  reactHooksModule
} from '@reduxjs/toolkit/query/react'
import { tolerant } from 'protocol'
import { send } from 'src/api/client'
import { failure } from 'src/api/errors'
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
    const { data, headers } = await send(getState(), { signal, ...request })
    dispatch(serverAnswered())
    return { data, meta: { link: headers.link } }
  } catch (error) {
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

/**
 * Makes a request from an endpoint's argument, which is the body. For a path
 * with `:id`, the argument is that id, or `{id, ...body}`.
 */
export const route = (method, path) => (argument) => {
  const hasBody = method !== 'GET' && method !== 'DELETE'
  const request = (url, data) => ({ method, url, ...(hasBody && { data }) })
  if (!path.includes(':id')) return request(path, argument)
  const urlOf = (id) => path.replace(':id', encodeURIComponent(id))
  if (typeof argument !== 'object') return request(urlOf(argument))
  const { id, ...body } = argument
  return request(urlOf(id), body)
}

/**
 * Adds the endpoints that `define` lists, and returns them. It gets RTK Query's `build`, and a
 * shorthand for each method: `get(path, tags, responseSchema, options)`. A `get` is a query,
 * reloaded when one of its tags is invalidated. The others are mutations that invalidate theirs.
 */
export function addEndpoints(define) {
  function endpoints(build) {
    const get = (path, providesTags, responseSchema, options) =>
      build.query({
        query: route('GET', path),
        providesTags,
        responseSchema,
        ...options
      })
    const mutation = (method) => (path, invalidatesTags, responseSchema) =>
      build.mutation({
        query: route(method, path),
        invalidatesTags,
        responseSchema
      })
    const [post, put, patch, del] = ['POST', 'PUT', 'PATCH', 'DELETE'].map(
      mutation
    )
    return define({ build, get, post, put, patch, del })
  }
  return api.injectEndpoints({ endpoints }).endpoints
}
