/*
 * Optimistic updates. A change waits in `pendingChanges` until the server's data
 * includes it, and is drawn over that data meanwhile. So a reload cannot make it
 * flicker, and a change that the server refuses simply disappears.
 */
import { createSlice, nanoid } from '@reduxjs/toolkit'
import pLimit from 'p-limit'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'
import { api } from 'src/api/api'
import { signedOut } from 'src/store/session'
import { showError } from 'src/toasts'

export const pendingChanges = createSlice({
  name: 'pendingChanges',
  initialState: [],
  reducers: {
    added: (pending, { payload }) => [
      ...pending.filter(({ key }) => key !== payload.key),
      payload
    ],
    removed: (pending, { payload: id }) =>
      pending.filter((entry) => entry.id !== id)
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => [])
})

const { added, removed } = pendingChanges.actions

/** The arguments of the calls to `mutation` that are still pending, oldest first. */
export const changesFor = (pending, mutation) =>
  pending
    .filter(({ name }) => name === mutation.name)
    .map(({ change }) => change)

/** Loads a query again. A load that is under way may be older than the save, so it does not count. */
const reload = (query, argument) => async (dispatch) => {
  await dispatch(api.util.getRunningQueryThunk(query.name, argument))
  await dispatch(
    query.initiate(argument, { subscribe: false, forceRefetch: true })
  )
}

// One save at a time, so that the server applies them in the order they were made.
const queue = pLimit(1)

/**
 * Shows `change` at once and sends it to `mutation`. Rejects if the server refuses it.
 * `reloads` lists the `[query, argument]` pairs that it affects. It replaces an
 * unsent change that has the same `key`.
 */
export const saveOptimistically =
  ({ mutation, change, reloads, key = nanoid() }) =>
  async (dispatch, getState) => {
    const id = nanoid()
    dispatch(added({ id, key, name: mutation.name, change }))
    // A change that was replaced, or dropped at sign-out, is not sent.
    const { error } = await queue(() =>
      getState().pendingChanges.some((entry) => entry.id === id)
        ? dispatch(mutation.initiate(change, { track: false }))
        : {}
    )
    const remove = () => dispatch(removed(id))
    Promise.all(reloads.map((query) => dispatch(reload(...query)))).then(remove)
    if (error) {
      remove()
      throw error
    }
  }

/**
 * For a record that `query(id)` loads and `mutation({id, ...fields})` patches. Gives the
 * query's result, `change(field, value)`, which shows a toast if it is refused, and
 * `save(field, value)`, which rejects instead.
 */
export function useEditable(query, mutation, id) {
  const dispatch = useDispatch()
  const result = query.useQuery(id)
  const changes = useSelector(
    (state) =>
      changesFor(state.pendingChanges, mutation).filter(
        (change) => change.id === id
      ),
    shallowEqual
  )
  const save = (field, value) =>
    dispatch(
      saveOptimistically({
        mutation,
        change: { ...(id && { id }), [field]: value },
        reloads: [[query, id]],
        key: [mutation.name, id, field].join()
      })
    )
  const change = (field, value) => save(field, value).catch(showError)
  const saved = result.currentData
  const data = saved && Object.assign({}, saved, ...changes)
  return [{ ...result, data }, change, save]
}
