import { fromByteArray } from 'base64-js'
import pLimit from 'p-limit'
import { addEndpoints, api } from 'src/api/api'
import { send } from 'src/api/client'

// A browser has six connections to the server, and a camera that does not answer holds one for ten seconds.
const queue = pLimit(3)

/** Skips the base query, which would take a failed picture to mean that the server is offline. */
async function loadSnapshot({ id }, { getState, signal }) {
  try {
    const { data } = await queue(send, getState(), {
      url: `/cameras/${id}/snapshot`,
      responseType: 'arraybuffer',
      signal
    })
    const jpeg = fromByteArray(new Uint8Array(data))
    return { data: `data:image/jpeg;base64,${jpeg}` }
  } catch (error) {
    return { error }
  }
}

export const { cardSnapshot } = addEndpoints(({ build }) => ({
  // Takes {id, rotation}, so that a turned picture is a new query.
  cardSnapshot: build.query({ queryFn: loadSnapshot, keepUnusedDataFor: 120 })
}))

export const { useCardSnapshotQuery } = api
