import axios from 'axios'
import { useMemo } from 'react'
import { useSelector } from 'react-redux'
import { fixedOrigin } from 'src/platform/origin'
import { selectToken } from 'src/store/session'

export const TIMEOUT_MS = 15_000

export const client = axios.create({
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // The token goes to our server only, whatever URL a reply names.
  allowAbsoluteUrls: false
})

// The requests that endpoints make, besides a plain GET.
const request = (method) => (url, data) => ({ method, url, data })
export const post = request('POST')
export const put = request('PUT')
export const patch = request('PATCH')
export const del = request('DELETE')

/** Query options for replies with pictures: their URLs last fifteen minutes, and a screen may stay open for days. */
export const RENEW_URLS = { pollingInterval: 5 * 60_000 }

export const selectOrigin = (state) => fixedOrigin ?? state.prefs.serverAddress
export const authHeaders = (token) =>
  token ? { Authorization: `Bearer ${token}` } : {}
export const resolveUrl = (url, origin) => new URL(url, origin).href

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
