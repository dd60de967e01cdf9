import { DetectionConfig, MediaUrl } from 'protocol'
import { api } from 'src/api/api'
import { patch, post } from 'src/api/client'
import { useEditable } from 'src/api/optimistic'

const detectionApi = api.injectEndpoints({
  endpoints: (build) => ({
    detection: build.query({
      query: (id) => ({ url: `/cameras/${id}/detection` }),
      responseSchema: DetectionConfig,
      providesTags: ['detection']
    }),
    updateDetection: build.mutation({
      query: ({ id, ...data }) => patch(`/cameras/${id}/detection`, data),
      responseSchema: DetectionConfig
    }),
    // A change of settings may turn the picture, and the zones with it.
    zoneBackdrop: build.query({
      query: ({ id }) => ({ url: `/cameras/${id}/snapshot-url` }),
      responseSchema: MediaUrl,
      keepUnusedDataFor: 0,
      providesTags: ['settings']
    }),
    sendTestAlert: build.mutation({
      query: (id) => post(`/cameras/${id}/test-alert`)
    })
  })
})

export const { useZoneBackdropQuery, useSendTestAlertMutation } = detectionApi

const { detection, updateDetection } = detectionApi.endpoints
export const useDetection = (id) => useEditable(detection, updateDetection, id)
