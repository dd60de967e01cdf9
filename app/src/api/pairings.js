import { Camera, NearbyCamera, Pairing, PairingStatus } from 'protocol'
import { z } from 'zod'
import { api } from 'src/api/api'
import { deviceTimeZone } from 'src/dates'

const pairingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    startPairing: build.mutation({
      query: () => ({ url: '/pairings', method: 'POST' }),
      responseSchema: Pairing
    }),
    pairing: build.query({
      query: (token) => ({ url: `/pairings/${token}` }),
      responseSchema: PairingStatus,
      providesTags: ['pairings'],
      keepUnusedDataFor: 0
    }),
    endPairing: build.mutation({
      query: (token) => ({ url: `/pairings/${token}`, method: 'DELETE' })
    }),
    nearbyCameras: build.query({
      query: () => ({ url: '/cameras/nearby' }),
      responseSchema: NearbyCamera.array(),
      providesTags: ['cameras']
    }),
    bindCamera: build.mutation({
      query: ({ serial, token }) => ({
        url: '/cameras/bind',
        method: 'POST',
        data: {
          serial,
          token,
          timeZone: deviceTimeZone()
        }
      }),
      responseSchema: Camera,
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
  usePairingQuery,
  useNearbyCamerasQuery,
  usePracticeCameraQuery
} = pairingsApi

// For `useCall`, which leaves nothing in the store: a pairing's key opens the Wi-Fi password.
export const { startPairing, endPairing, bindCamera, handToPractice } =
  pairingsApi.endpoints
