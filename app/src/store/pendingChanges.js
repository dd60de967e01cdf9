import { createSlice } from '@reduxjs/toolkit'
import { signedOut } from 'src/store/session'

/**
 * Changes to groups that the server's lists do not show yet. They are drawn over
 * those lists, so a reload cannot make one flicker and a refused one simply goes.
 */
export const pendingChanges = createSlice({
  name: 'pendingChanges',
  initialState: [],
  reducers: {
    changeBegan: (pending, { payload }) => [...pending, payload],
    changeEnded: (pending, { payload }) =>
      pending.filter(({ key }) => key !== payload)
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => [])
})

export const { changeBegan, changeEnded } = pendingChanges.actions
