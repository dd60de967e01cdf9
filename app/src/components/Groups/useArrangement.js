import { DEFAULT_MODES, Mode } from 'protocol'
import { useCallback } from 'react'
import { shallowEqual, useSelector, useStore } from 'react-redux'
import { arrange, selectArrangement } from 'src/api/arrangement'
import { useCamerasQuery } from 'src/api/cameras'
import { RENEW_URLS } from 'src/api/client'
import { useGroupsQuery } from 'src/api/groups'
import i18n from 'src/i18n'
import { showError, showToast } from 'src/toasts'

export const useArrangement = () => useSelector(selectArrangement)

/** The arrangement as one query result, for `QueryState`. */
export function useArrangementQuery() {
  const queries = [useCamerasQuery(undefined, RENEW_URLS), useGroupsQuery()]
  const data = useArrangement()
  return {
    ...(queries.find((query) => !query.data) ?? queries[0]),
    data,
    refetch: () => Promise.all(queries.map((query) => query.refetch()))
  }
}

/** Cameras follow the modes of their group, so a move may turn one on or off. This says so. */
function showNewModes(before, change) {
  if (change.type !== 'moveCameras' && change.type !== 'deleteGroup') return
  const modesOf = (groupId) =>
    before.groups.find(({ id }) => id === groupId)?.modes ?? DEFAULT_MODES
  const modes = modesOf(change.groupId)
  const changed = before.cameras.filter(
    ({ id, groupId, shared }) =>
      !shared &&
      (change.cameraIds?.includes(id) ?? groupId === change.id) &&
      !shallowEqual(modesOf(groupId), modes)
  )
  if (!changed.length) return
  showToast({
    id: 'new-modes',
    tone: 'warning',
    title: i18n.t('modes.changedByMove', {
      count: changed.length,
      name: changed[0].name
    }),
    body: Mode.options
      .map(
        (mode) =>
          `${i18n.t(`modes.mode.${mode}`)}: ${i18n.t(`modes.guard.${modes[mode]}`)}`
      )
      .join(' · ')
  })
}

/** Gives a function that makes a change, says why if it is refused, and resolves to whether it was saved. */
export function useArrange() {
  const store = useStore()
  return useCallback(
    async (change) => {
      try {
        const before = selectArrangement(store.getState())
        await store.dispatch(arrange(change))
        showNewModes(before, change)
        return true
      } catch (error) {
        showError(error)
        return false
      }
    },
    [store]
  )
}
