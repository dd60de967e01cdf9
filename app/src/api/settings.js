import { CameraSettings } from 'protocol'
import { api } from 'src/api/api'
import { showAtOnce } from 'src/api/optimistic'

export const settingsApi = api.injectEndpoints({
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
      onQueryStarted: ({ id, ...changes }, lifecycle) =>
        showAtOnce(lifecycle, 'settings', id, changes),
      // Zones turn with the picture.
      invalidatesTags: ['settings', 'detection']
    })
  })
})

export const { useSettingsQuery } = settingsApi
