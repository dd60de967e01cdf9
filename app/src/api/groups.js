import { createSelector, nanoid } from '@reduxjs/toolkit'
import { fromByteArray } from 'base64-js'
import pLimit from 'p-limit'
import { Group, GroupDetectionResult, applyChange } from 'protocol'
import { api } from 'src/api/api'
import { camerasApi } from 'src/api/cameras'
import { authHeaders, client, selectOrigin } from 'src/api/client'
import { fromAxios } from 'src/api/errors'
import { changeBegan, changeEnded } from 'src/store/pendingChanges'
import { selectToken } from 'src/store/session'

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

// A browser has six connections to the server, and a camera that does not answer holds one for ten seconds.
const inTurn = pLimit(3)

/** It goes past the base query, since a picture that fails does not mean that the server is away. */
async function loadSnapshot(id, { getState, signal }) {
  try {
    const { data } = await inTurn(client, {
      baseURL: selectOrigin(getState()),
      url: `/cameras/${id}/snapshot`,
      headers: authHeaders(selectToken(getState())),
      responseType: 'arraybuffer',
      signal
    })
    const jpeg = fromByteArray(new Uint8Array(data))
    return { data: `data:image/jpeg;base64,${jpeg}` }
  } catch (thrown) {
    return { error: fromAxios(thrown) }
  }
}

export const groupsApi = api.injectEndpoints({
  endpoints: (build) => ({
    groups: build.query({
      query: () => ({ url: '/groups' }),
      responseSchema: Group.array(),
      providesTags: ['groups']
    }),
    cardSnapshot: build.query({
      queryFn: loadSnapshot,
      keepUnusedDataFor: 120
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
      invalidatesTags: ['detection']
    })
  })
})

export const {
  useGroupsQuery,
  useCardSnapshotQuery,
  useSwitchGroupDetectionMutation
} = groupsApi

const { cameras } = camerasApi.endpoints
const { groups, saveChange } = groupsApi.endpoints
const selectCameras = cameras.select()
const selectGroups = groups.select()

/** The server's lists with this phone's pending changes; undefined until both have loaded. */
export const selectArrangement = createSelector(
  (state) => selectGroups(state).data,
  (state) => selectCameras(state).data,
  (state) => state.pendingChanges,
  (groups, cameras, pending) =>
    groups &&
    cameras &&
    pending.map(({ change }) => change).reduce(applyChange, { groups, cameras })
)

/** A load that is under way may have begun before the save, so it is awaited and not trusted. */
const reload = (endpoint) => async (dispatch) => {
  await dispatch(api.util.getRunningQueryThunk(endpoint.name, undefined))
  await dispatch(
    endpoint.initiate(undefined, { subscribe: false, forceRefetch: true })
  )
}

// Saves leave one at a time, so that the server applies them in the order they were made.
let lastSave = Promise.resolve()

/** Shows `change` at once and saves it. Rejects, with the change taken back, if it is refused. */
export const arrange = (change) => async (dispatch, getState) => {
  const key = nanoid()
  dispatch(changeBegan({ key, change }))
  const saving = lastSave.then(() =>
    // Signing out empties the list, and the next account must not inherit the change.
    getState().pendingChanges.some((pending) => pending.key === key)
      ? dispatch(saveChange.initiate(change, { track: false }))
      : {}
  )
  lastSave = saving
  const { error } = await saving
  const end = () => dispatch(changeEnded(key))
  Promise.all([dispatch(reload(groups)), dispatch(reload(cameras))]).then(end)
  if (error) {
    end()
    throw error
  }
}
