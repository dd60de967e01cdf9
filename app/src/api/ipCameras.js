import { Camera, DiscoveredCamera, IpCameraLogin } from 'protocol'
import { api } from 'src/api/api'
import { patch, post } from 'src/api/client'
import { deviceTimeZone } from 'src/dates'

const ipCamerasApi = api.injectEndpoints({
  endpoints: (build) => ({
    // It has no tag, since each reload makes the server search its network.
    discoveredCameras: build.query({
      query: () => ({ url: '/ip-cameras/discovered' }),
      responseSchema: DiscoveredCamera.array()
    }),
    ipCameraLogins: build.query({
      query: () => ({ url: '/ip-cameras' }),
      responseSchema: IpCameraLogin.array(),
      providesTags: ['cameras']
    }),
    addIpCamera: build.mutation({
      query: (fields) =>
        post('/ip-cameras', { ...fields, timeZone: deviceTimeZone() }),
      responseSchema: Camera,
      invalidatesTags: ['cameras']
    }),
    changeIpCamera: build.mutation({
      query: ({ cameraId, ...data }) => patch(`/ip-cameras/${cameraId}`, data),
      responseSchema: Camera,
      invalidatesTags: ['cameras']
    })
  })
})

export const { useDiscoveredCamerasQuery, useIpCameraLoginsQuery } =
  ipCamerasApi

// For `useCall`, which leaves no password in the store.
export const { addIpCamera, changeIpCamera } = ipCamerasApi.endpoints
