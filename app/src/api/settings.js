import { CameraSettings } from 'protocol'
import { api } from 'src/api/api'
import { useEditable } from 'src/api/optimistic'

const { settings, updateSettings } = api.injectEndpoints({
  endpoints: (build) => ({
    settings: build.query({
      query: (id) => ({ url: `/cameras/${id}/settings` }),
      responseSchema: CameraSettings,
      providesTags: ['settings']
    }),
    updateSettings: build.mutation({
      query: ({ id, ...data }) => ({
        url: `/cameras/${id}/settings`,
        method: 'PATCH',
        data
      }),
      responseSchema: CameraSettings,
      // Zones turn with the picture.
      invalidatesTags: ['settings', 'detection']
    })
  })
}).endpoints

export const useSettings = (id) => useEditable(settings, updateSettings, id)
