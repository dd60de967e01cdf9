import { Camera, DiscoveredCamera, IpCameraLogin } from 'protocol'
import { addEndpoints, api } from 'src/api/api'

export const ipCamerasApi = addEndpoints(({ get, post, patch }) => ({
  // It has no tag, since each reload makes the server search its network.
  discovered: get('/ip-cameras/discovered', [], DiscoveredCamera.array()),
  ipCameraLogins: get('/ip-cameras', ['cameras'], IpCameraLogin.array()),
  addIpCamera: post('/ip-cameras', ['cameras'], Camera),
  changeIpCamera: patch('/ip-cameras/:id', ['cameras'], Camera)
}))

export const { useDiscoveredQuery, useIpCameraLoginsQuery } = api
