import { MediaUrl } from 'protocol'
import { addEndpoints } from 'src/api/api'
import { RENEW_URLS } from 'src/api/client'

// A phone that has slept has missed its renewals.
const SPARE_LIFE_MS = 2 * RENEW_URLS.pollingInterval

const request = {
  query: ({ cameraId, quality }) => ({
    url: `/cameras/${cameraId}/stream`,
    params: { quality }
  }),
  responseSchema: MediaUrl
}

// Both take {cameraId, quality}. `streamUrl` is always new, and `spareStreamUrl` is kept for a player that may open.
export const { streamUrl, spareStreamUrl } = addEndpoints(({ build }) => ({
  streamUrl: build.mutation(request),
  spareStreamUrl: build.query(request)
}))

/** The spare URL for `{cameraId, quality}`, if there is one that can still be opened. */
export function selectSpareUrl(state, wanted) {
  const { data, fulfilledTimeStamp } = spareStreamUrl.select(wanted)(state)
  return Date.now() - fulfilledTimeStamp < SPARE_LIFE_MS ? data.url : undefined
}
