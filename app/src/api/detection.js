import { DetectionConfig, MediaUrl } from 'protocol'
import { addEndpoints } from 'src/api/api'
import { useEditable } from 'src/api/optimistic'

export const detectionApi = addEndpoints(({ get, post, patch }) => ({
  detection: get('/cameras/:id/detection', ['detection'], DetectionConfig),
  updateDetection: patch('/cameras/:id/detection', [], DetectionConfig),
  // A change of settings may turn the picture, and the zones with it.
  snapshotUrl: get('/cameras/:id/snapshot-url', ['settings'], MediaUrl, {
    keepUnusedDataFor: 0
  }),
  sendTestAlert: post('/cameras/:id/test-alert')
}))

/** A query for the URL of what the camera sees now. It asks again when the camera's video starts. */
export const useSnapshotUrl = ({ id, online, video }) =>
  detectionApi.snapshotUrl.useQuery({ id, live: online && video })

const { detection, updateDetection } = detectionApi
export const useDetection = (id) => useEditable(detection, updateDetection, id)
