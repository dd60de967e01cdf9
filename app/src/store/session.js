import { createSlice } from '@reduxjs/toolkit'

export const session = createSlice({
  name: 'session',
  // `expired`: the server ended the last session, not the user.
  initialState: { restored: false, token: null, expired: false },
  reducers: {
    sessionRestored: (state, { payload: token }) => ({
      ...state,
      restored: true,
      token
    }),
    signedIn: (state, { payload: token }) => ({
      ...state,
      token,
      expired: false
    }),
    signedOut: (state, { payload }) => ({
      ...state,
      token: null,
      expired: Boolean(payload?.expired)
    })
  }
})

export const { sessionRestored, signedIn, signedOut } = session.actions
export const selectToken = (state) => state.session.token
