import { createSlice } from '@reduxjs/toolkit'

export const session = createSlice({
  name: 'session',
  // `expired`: the server ended the last session, not the user.
  // `typedContact` goes from one sign-in screen to the next. A route parameter would show in a browser's history.
  initialState: {
    restored: false,
    token: null,
    expired: false,
    typedContact: ''
  },
  reducers: {
    sessionRestored: (state, { payload: token }) => ({
      ...state,
      restored: true,
      token
    }),
    contactTyped: (state, { payload }) => ({ ...state, typedContact: payload }),
    signedIn: (state, { payload: token }) => ({
      ...state,
      token,
      expired: false,
      typedContact: ''
    }),
    signedOut: (state, { payload }) => ({
      ...state,
      token: null,
      expired: Boolean(payload?.expired)
    })
  }
})

export const { contactTyped, sessionRestored, signedIn, signedOut } =
  session.actions
export const selectToken = (state) => state.session.token
