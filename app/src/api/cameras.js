import { Camera, CameraSettings } from 'protocol'
import { useMemo } from 'react'
import { addEndpoints, api, route } from 'src/api/api'
import { failure } from 'src/api/errors'
import { useEditable } from 'src/api/optimistic'

const removesCamera = (method, path) => ({
  query: ({ id, ...params }) => ({ ...route(method, path)(id), params }),
  invalidatesTags: ['cameras', 'groups', 'events']
})

export const camerasApi = addEndpoints(({ build, get, post, patch }) => ({
  cameras: get('/cameras', ['cameras'], Camera.array()),
  updateCamera: patch('/cameras/:id', ['cameras', 'groups'], Camera),
  settings: get('/cameras/:id/settings', ['settings'], CameraSettings),
  // Zones turn with the picture.
  updateSettings: patch(
    '/cameras/:id/settings',
    ['settings', 'detection'],
    CameraSettings
  ),
  restartCamera: post('/cameras/:id/restart'),
  revokeCamera: post('/cameras/:id/revoke', ['cameras']),
  unbindCamera: build.mutation(removesCamera('DELETE', '/cameras/:id')),
  resetCamera: build.mutation(
    removesCamera('POST', '/cameras/:id/factory-reset')
  )
}))

export const { useCamerasQuery } = api

const { settings, updateSettings } = camerasApi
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
