import { createSelector } from '@reduxjs/toolkit'
import { applyChange } from 'protocol'
import { camerasApi } from 'src/api/cameras'
import { groupsApi } from 'src/api/groups'
import { changesFor, saveOptimistically } from 'src/api/optimistic'

const { cameras } = camerasApi
const { groups, saveChange } = groupsApi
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
    changesFor(pending, saveChange).reduce(applyChange, { groups, cameras })
)

/** Shows `change` at once and saves it. Rejects, with the change taken back, if it is refused. */
export const arrange = (change) =>
  saveOptimistically({
    mutation: saveChange,
    change,
    reloads: [[groups], [cameras]]
  })
