import { Group, GroupDetectionResult, Snooze } from 'protocol'
import { api } from 'src/api/api'
import { del, patch, post, put } from 'src/api/client'
import { useEditable } from 'src/api/optimistic'

const ROUTES = {
  createGroup: (data) => post('/groups', data),
  editGroup: ({ id, ...data }) => patch(`/groups/${id}`, data),
  deleteGroup: ({ id }) => del(`/groups/${id}`),
  orderGroups: (data) => put('/groups/order', data),
  moveCameras: (data) => post('/cameras/move', data),
  orderCameras: (data) => put('/cameras/order', data)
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
      query: ({ id, enabled }) => put(`/groups/${id}/detection`, { enabled }),
      responseSchema: GroupDetectionResult.array(),
      invalidatesTags: ['groups', 'cameras']
    }),
    snooze: build.query({
      query: () => ({ url: '/snooze' }),
      responseSchema: Snooze,
      providesTags: ['snooze']
    }),
    updateSnooze: build.mutation({
      query: (data) => patch('/snooze', data)
    })
  })
})

export const { useGroupsQuery, useSwitchGroupDetectionMutation } = groupsApi

const { snooze, updateSnooze } = groupsApi.endpoints
/** The snooze of all the user's cameras. */
export const useAllSnooze = () => useEditable(snooze, updateSnooze)
