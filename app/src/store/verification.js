import { createSlice } from '@reduxjs/toolkit'
import { signedIn } from 'src/store/session'

// The registration that awaits its code. Not a route parameter, which a browser
// would write into its address bar and history.
export const verification = createSlice({
  name: 'verification',
  initialState: null,
  reducers: { codeRequested: (_, { payload }) => payload },
  extraReducers: (builder) => builder.addCase(signedIn, () => null)
})

export const { codeRequested } = verification.actions
