import { Camera, NearbyCamera, Pairing, PairingStatus } from 'protocol'
import { addEndpoints, api } from 'src/api/api'
import { z } from 'zod'

const PracticeCamera = z.object({ serial: z.string(), setupCode: z.string() })

export const pairingsApi = addEndpoints(({ build, get, post, del }) => ({
  // Only for `useCall`, which leaves nothing in the store: a pairing's key opens the Wi-Fi password.
  startPairing: post('/pairings', [], Pairing),
  /** The cameras that have reported any of these tokens, and whether all the tokens have `expired`. */
  pairings: build.query({
    async queryFn(tokens, _api, _options, send) {
      const replies = await Promise.all(
        tokens.map((token) => send({ url: `/pairings/${token}` }))
      )
      const live = replies.filter(({ error }) => error?.status !== 410)
      const cameras = live.flatMap(({ data }) => data?.cameras ?? [])
      const failed = live.find(({ error }) => error)
      return failed ?? { data: { cameras, expired: !live.length } }
    },
    responseSchema: PairingStatus.extend({ expired: z.boolean() }),
    providesTags: ['pairings'],
    keepUnusedDataFor: 0
  }),
  endPairing: del('/pairings/:id'),
  nearbyCameras: get('/cameras/nearby', ['cameras'], NearbyCamera.array()),
  bindCamera: post('/cameras/bind', ['cameras'], Camera),
  practiceCamera: get('/practice', ['cameras'], PracticeCamera),
  handToPractice: build.mutation({
    query: ({ kind, bytes }) => ({
      url: `/practice/${kind}`,
      method: 'POST',
      headers: {
        'Content-Type': { picture: 'image/png', sound: 'audio/wav' }[kind]
      },
      data: bytes
    })
  })
}))

export const {
  usePairingsQuery,
  useNearbyCamerasQuery,
  usePracticeCameraQuery
} = api
