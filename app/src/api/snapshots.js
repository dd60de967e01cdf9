import { fromByteArray } from 'base64-js'
import pLimit from 'p-limit'
import { api } from 'src/api/api'
import { authHeaders, client, selectOrigin } from 'src/api/client'
import { fromAxios } from 'src/api/errors'
import { selectToken } from 'src/store/session'

// A browser has six connections to the server, and a camera that does not answer holds one for ten seconds.
const queue = pLimit(3)

/** Skips the base query, which would take a failed picture to mean that the server is offline. */
async function loadSnapshot({ id }, { getState, signal }) {
  try {
    const { data } = await queue(client, {
      baseURL: selectOrigin(getState()),
      url: `/cameras/${id}/snapshot`,
      headers: authHeaders(selectToken(getState())),
      responseType: 'arraybuffer',
      signal
    })
    const jpeg = fromByteArray(new Uint8Array(data))
    return { data: `data:image/jpeg;base64,${jpeg}` }
  } catch (thrown) {
    return { error: fromAxios(thrown) }
  }
}

const snapshotsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Takes {id, rotation}, so that a turned picture is a new query.
    cardSnapshot: build.query({ queryFn: loadSnapshot, keepUnusedDataFor: 120 })
  })
})

export const { useCardSnapshotQuery } = snapshotsApi
export const { cardSnapshot } = snapshotsApi.endpoints
