import { MediaUrl } from 'protocol'
import { api } from 'src/api/api'

export const { streamUrl } = api.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, because each call makes a new short-lived URL that no cache should keep.
    streamUrl: build.mutation({
      query: ({ cameraId, quality }) => ({
        url: `/cameras/${cameraId}/stream`,
        params: { quality }
      }),
      responseSchema: MediaUrl
    })
  })
}).endpoints
