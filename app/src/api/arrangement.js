import { createSelector, nanoid } from '@reduxjs/toolkit'
import { applyChange } from 'protocol'
import { api } from 'src/api/api'
import { camerasApi } from 'src/api/cameras'
import { groupsApi } from 'src/api/groups'
import { changeBegan, changeEnded } from 'src/store/pendingChanges'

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
