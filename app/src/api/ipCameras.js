import { Camera, DiscoveredCamera, IpCameraLogin } from 'protocol'
import { api } from 'src/api/api'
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
      query: (fields) => ({
        url: '/ip-cameras',
        method: 'POST',
        data: { ...fields, timeZone: deviceTimeZone() }
      }),
      responseSchema: Camera,
      invalidatesTags: ['cameras']
    }),
    changeIpCamera: build.mutation({
      query: ({ cameraId, ...data }) => ({
        url: `/ip-cameras/${cameraId}`,
        method: 'PATCH',
        data
      }),
      responseSchema: Camera,
      invalidatesTags: ['cameras']
    })
  })
})

export const { useDiscoveredCamerasQuery, useIpCameraLoginsQuery } =
  ipCamerasApi

// For `useCall`, which leaves no password in the store.
export const { addIpCamera, changeIpCamera } = ipCamerasApi.endpoints
