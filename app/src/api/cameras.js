import { Camera, CameraSettings, MediaUrl } from 'protocol'
import { useMemo } from 'react'
import { api } from 'src/api/api'
import { patch, post } from 'src/api/client'
import { failure } from 'src/api/errors'
import { useEditable } from 'src/api/optimistic'

export const camerasApi = api.injectEndpoints({
  endpoints: (build) => ({
    cameras: build.query({
      query: () => ({ url: '/cameras' }),
      responseSchema: Camera.array(),
      providesTags: ['cameras']
    }),
    updateCamera: build.mutation({
      query: ({ id, ...data }) => patch(`/cameras/${id}`, data),
      responseSchema: Camera,
      invalidatesTags: ['cameras', 'groups']
    }),
    settings: build.query({
      query: (id) => ({ url: `/cameras/${id}/settings` }),
      responseSchema: CameraSettings,
      providesTags: ['settings']
    }),
    updateSettings: build.mutation({
      query: ({ id, ...data }) => patch(`/cameras/${id}/settings`, data),
      responseSchema: CameraSettings,
      // Zones turn with the picture.
      invalidatesTags: ['settings', 'detection']
    }),
    // A mutation, because each call makes a new short-lived URL that no cache should keep.
    streamUrl: build.mutation({
      query: ({ cameraId, quality }) => ({
        url: `/cameras/${cameraId}/stream`,
        params: { quality }
      }),
      responseSchema: MediaUrl
    }),
    restartCamera: build.mutation({
      query: (id) => post(`/cameras/${id}/restart`)
    }),
    unbindCamera: build.mutation({
      query: ({ id, keepEvents }) => ({
        url: `/cameras/${id}`,
        method: 'DELETE',
        params: { keepEvents }
      }),
      invalidatesTags: ['cameras', 'groups', 'events']
    }),
    resetCamera: build.mutation({
      query: ({ id, keepEvents }) => ({
        url: `/cameras/${id}/factory-reset`,
        method: 'POST',
        params: { keepEvents }
      }),
      invalidatesTags: ['cameras', 'groups', 'events']
    })
  })
})

export const { useCamerasQuery, useUpdateCameraMutation } = camerasApi

const { settings, updateSettings } = camerasApi.endpoints
export const useSettings = (id) => useEditable(settings, updateSettings, id)

/** A query result for one camera. It is `gone`, and fails with 404, once a fresh list lacks the camera. */
export function useCamera(id) {
  const list = useCamerasQuery()
  return useMemo(() => {
    const data = list.data?.find((camera) => camera.id === id)
    const gone = !data && list.isSuccess && !list.isFetching
    const error = gone ? { ...failure('noCamera'), status: 404 } : list.error
    return {
      ...list,
      data,
      currentData: data,
      error,
      isError: Boolean(error),
      gone
    }
  }, [list, id])
}
