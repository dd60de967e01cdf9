import { Group, GroupDetectionResult, Snooze } from 'protocol'
import { addEndpoints, api, route } from 'src/api/api'
import { useEditable } from 'src/api/optimistic'

const ROUTES = {
  createGroup: route('POST', '/groups'),
  editGroup: route('PATCH', '/groups/:id'),
  deleteGroup: route('DELETE', '/groups/:id'),
  orderGroups: route('PUT', '/groups/order'),
  moveCameras: route('POST', '/cameras/move'),
  orderCameras: route('PUT', '/cameras/order')
}

export const groupsApi = addEndpoints(({ build, get, put, patch }) => ({
  groups: get('/groups', ['groups'], Group.array()),
  saveChange: build.mutation({
    query: ({ type, ...change }) => ROUTES[type](change)
  }),
  switchGroupDetection: put(
    '/groups/:id/detection',
    ['groups', 'cameras'],
    GroupDetectionResult.array()
  ),
  snooze: get('/snooze', ['snooze'], Snooze),
  updateSnooze: patch('/snooze')
}))

export const { useGroupsQuery } = api

const { snooze, updateSnooze } = groupsApi
/** The snooze of all the user's cameras. */
export const useAllSnooze = () => useEditable(snooze, updateSnooze)
