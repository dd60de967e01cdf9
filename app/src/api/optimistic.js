import { api } from 'src/api/api'

/** For `onQueryStarted`: merges `changes` into a cached reply, and takes them back if the call fails. */
export function showAtOnce(
  { dispatch, queryFulfilled },
  endpoint,
  argument,
  changes
) {
  const patch = dispatch(
    api.util.updateQueryData(endpoint, argument, (draft) =>
      Object.assign(draft, changes)
    )
  )
  queryFulfilled.catch(patch.undo)
}
