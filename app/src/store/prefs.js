import { createSlice } from '@reduxjs/toolkit'
import { Quality } from 'protocol'
import { useCallback } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { signedIn, signedOut } from 'src/store/session'
import { z } from 'zod'

const text = z.string().nullable().catch(null)
const object = z.looseObject({}).nullable().catch(null)

const PhonePrefs = z.looseObject({
  serverAddress: z.string().catch(''),
  deviceId: text,
  quality: Quality.catch('HD'),
  compact: z.boolean().catch(false),
  muted: z.boolean().catch(false),
  alwaysGrid: z.boolean().catch(true),
  backgroundAlerts: z.boolean().catch(true),
  askedToNotify: z.boolean().catch(false),
  pendingCode: object
})

// Forgotten at sign-out.
const UserPrefs = z.object({
  lastTab: text,
  aspects: z.record(z.string(), z.number().positive()).catch({}),
  multiView: z
    .object({ source: z.string(), cameraIds: z.array(z.string()).catch([]) })
    .nullable()
    .catch(null),

  wifiName: z.string().catch(''),
  pendingSetup: object,
  alertsSeenUntil: text,
  toldOfLockedPhone: z.boolean().catch(false),
  diagnostics: z.boolean().catch(false),
  crashReport: object
})

/** A stored value that is missing or not understood reads as its default. */
export const readPrefs = (stored) =>
  PhonePrefs.extend(UserPrefs.shape).parse({ ...stored })

export const prefs = createSlice({
  name: 'prefs',
  initialState: readPrefs(),
  reducers: {
    prefsChanged: (state, { payload }) => ({ ...state, ...payload })
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state) => ({ ...state, pendingCode: null }))
      .addCase(signedOut, (state) => ({
        ...state,
        ...UserPrefs.parse({})
      }))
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
