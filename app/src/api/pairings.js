import { Camera, NearbyCamera, Pairing, PairingStatus } from 'protocol'
import { del, post } from 'src/api/client'
import { z } from 'zod'
import { api } from 'src/api/api'
import { deviceTimeZone } from 'src/dates'

const pairingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    startPairing: build.mutation({
      query: (body) =>
        post('/pairings', { ...body, timeZone: deviceTimeZone() }),
      responseSchema: Pairing
    }),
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
    endPairing: build.mutation({
      query: (token) => del(`/pairings/${token}`)
    }),
    nearbyCameras: build.query({
      query: () => ({ url: '/cameras/nearby' }),
      responseSchema: NearbyCamera.array(),
      providesTags: ['cameras']
    }),
    bindCamera: build.mutation({
      query: ({ serial, token }) =>
        post('/cameras/bind', { serial, token, timeZone: deviceTimeZone() }),
      responseSchema: Camera,
      invalidatesTags: ['cameras']
    }),
    revokeCamera: build.mutation({
      query: (id) => post(`/cameras/${id}/revoke`),
      invalidatesTags: ['cameras']
    }),
    practiceCamera: build.query({
      query: () => ({ url: '/practice' }),
      responseSchema: z.object({ serial: z.string(), setupCode: z.string() }),
      providesTags: ['cameras']
    }),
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
  })
})

export const {
  usePairingsQuery,
  useNearbyCamerasQuery,
  usePracticeCameraQuery
} = pairingsApi

// For `useCall`, which leaves nothing in the store: a pairing's key opens the Wi-Fi password.
export const {
  startPairing,
  endPairing,
  bindCamera,
  revokeCamera,
  handToPractice
} = pairingsApi.endpoints
