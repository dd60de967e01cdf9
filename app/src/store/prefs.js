import { createSlice } from '@reduxjs/toolkit'
import { useCallback } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { signedOut } from 'src/store/session'

const PHONE_DEFAULTS = {
  serverAddress: '',
  deviceId: null,
  quality: 'HD',
  muted: false,
  backgroundAlerts: true,
  askedToNotify: false
}

// Forgotten at sign-out.
const USER_DEFAULTS = {
  lastTab: null,
  multiView: null,
  privateCameraIds: [],
  wifiName: '',
  pendingSetup: null,
  alertsSeenUntil: null,
  diagnostics: false,
  crashReport: null
}

export const prefs = createSlice({
  name: 'prefs',
  initialState: { ...PHONE_DEFAULTS, ...USER_DEFAULTS },
  reducers: {
    prefsChanged: (state, { payload }) => ({ ...state, ...payload })
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state) => ({ ...state, ...USER_DEFAULTS }))
})

export const { prefsChanged } = prefs.actions

export function usePref(name) {
  const dispatch = useDispatch()
  const value = useSelector((state) => state.prefs[name])
  const setValue = useCallback(
    (next) => {
      dispatch(prefsChanged({ [name]: next }))
    },
    [dispatch, name]
  )
  return [value, setValue]
}
