import axios from 'axios'
import { useMemo } from 'react'
import { useSelector } from 'react-redux'
import { fromAxios } from 'src/api/errors'
import { fixedOrigin } from 'src/platform/origin'
import { selectToken } from 'src/store/session'

export const TIMEOUT_MS = 15_000

export const client = axios.create({
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // The token goes to our server only, whatever URL a reply names.
  allowAbsoluteUrls: false
})

/** Query options for replies with pictures: their URLs last fifteen minutes, and a screen may stay open for days. */
export const RENEW_URLS = { pollingInterval: 5 * 60_000 }

export const selectOrigin = (state) => fixedOrigin ?? state.prefs.serverAddress
const authHeaders = (token) =>
  token ? { Authorization: `Bearer ${token}` } : {}
export const resolveUrl = (url, origin) => new URL(url, origin).href

/** Sends an axios request to the server, as the session in `state`. Rejects with `{status, message, field}`. */
export const send = (state, request) =>
  client({
    baseURL: selectOrigin(state),
    ...request,
    headers: { ...authHeaders(selectToken(state)), ...request.headers }
  }).catch((thrown) => Promise.reject(fromAxios(thrown)))

/** For URLs that are loaded outside RTK Query: pictures, clips and the player. */
export function useServer() {
  const origin = useSelector(selectOrigin)
  const token = useSelector(selectToken)
  return useMemo(
    () => ({
      origin,
      headers: authHeaders(token),
      resolve: (url) => resolveUrl(url, origin)
    }),
    [origin, token]
  )
}
