import { ModeSettings, ModeStatus } from 'protocol'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'
import { addEndpoints, api } from 'src/api/api'
import { changesFor, saveOptimistically, useEditable } from 'src/api/optimistic'
import { showError } from 'src/toasts'

const modesApi = addEndpoints(({ get, put, patch }) => ({
  // Gaining or losing a share changes whose modes are listed.
  modes: get('/modes', ['modes', 'groups'], ModeStatus.array()),
  switchMode: put('/mode'),
  modeSettings: get('/mode/settings', ['modes', 'shares'], ModeSettings),
  updateModeSettings: patch('/mode/settings', ['modes'])
}))
const { modes, switchMode, modeSettings, updateModeSettings } = modesApi

/**
 * The user's own mode and then those of their families, and `switchTo(ownerId, mode)`.
 * One that is `switching` shows a mode that the server has not confirmed yet.
 */
export function useModes() {
  const dispatch = useDispatch()
  const { data = [] } = modes.useQuery()
  const pending = useSelector(
    (state) => changesFor(state.pendingChanges, switchMode),
    shallowEqual
  )
  const statuses = data.map((status) => {
    const change = pending.find(({ ownerId }) => ownerId === status.ownerId)
    return change ? { ...status, ...change, switching: true } : status
  })
  const switchTo = (ownerId, mode) =>
    dispatch(
      saveOptimistically({
        mutation: switchMode,
        change: { ownerId, mode },
        reloads: [[modes], [api.endpoints.cameras]],
        key: `mode of ${ownerId}`
      })
    ).catch(showError)
  return [statuses, switchTo]
}

export const useModeSettings = () =>
  useEditable(modeSettings, updateModeSettings)
