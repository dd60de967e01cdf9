import { Group, GroupDetectionResult, Snooze } from 'protocol'
import { api } from 'src/api/api'
import { useEditable } from 'src/api/optimistic'

const ROUTES = {
  createGroup: (data) => ({ method: 'POST', url: '/groups', data }),
  editGroup: ({ id, ...data }) => ({
    method: 'PATCH',
    url: `/groups/${id}`,
    data
  }),
  deleteGroup: ({ id }) => ({ method: 'DELETE', url: `/groups/${id}` }),
  orderGroups: (data) => ({ method: 'PUT', url: '/groups/order', data }),
  moveCameras: (data) => ({ method: 'POST', url: '/cameras/move', data }),
  orderCameras: (data) => ({ method: 'PUT', url: '/cameras/order', data })
}

export const groupsApi = api.injectEndpoints({
  endpoints: (build) => ({
    groups: build.query({
      query: () => ({ url: '/groups' }),
      responseSchema: Group.array(),
      providesTags: ['groups']
    }),
    saveChange: build.mutation({
      query: ({ type, ...change }) => ROUTES[type](change)
    }),
    switchGroupDetection: build.mutation({
      query: ({ id, enabled }) => ({
        method: 'PUT',
        url: `/groups/${id}/detection`,
        data: { enabled }
      }),
      responseSchema: GroupDetectionResult.array(),
      invalidatesTags: ['groups', 'cameras']
    }),
    snooze: build.query({
      query: () => ({ url: '/snooze' }),
      responseSchema: Snooze,
      providesTags: ['snooze']
    }),
    updateSnooze: build.mutation({
      query: (data) => ({ url: '/snooze', method: 'PATCH', data })
    })
  })
})

export const { useGroupsQuery, useSwitchGroupDetectionMutation } = groupsApi

const { snooze, updateSnooze } = groupsApi.endpoints
/** The snooze of all the user's cameras. */
export const useAllSnooze = () => useEditable(snooze, updateSnooze)
