import { useCallback } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { arrange, selectArrangement } from 'src/api/arrangement'
import { useCamerasQuery } from 'src/api/cameras'
import { useGroupsQuery } from 'src/api/groups'
import { RENEW_URLS } from 'src/components/renewUrls'
import { showError } from 'src/toasts'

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

/** Gives a function that makes a change, says why if it is refused, and resolves to whether it was saved. */
export function useArrange() {
  const dispatch = useDispatch()
  return useCallback(
    async (change) => {
      try {
        await dispatch(arrange(change))
        return true
      } catch (error) {
        showError(error)
        return false
      }
    },
    [dispatch]
  )
}
