import { createSlice } from '@reduxjs/toolkit'
import { useSelector } from 'react-redux'

// "Online" means that our server answers. A home network may have no internet.
export const connection = createSlice({
  name: 'connection',
  // `socketFailures` counts failed tries in a row to open the socket while calls were answered.
  initialState: {
    online: true,
    socketUp: false,
    answered: false,
    socketFailures: 0
  },
  reducers: {
    serverAnswered(state) {
      state.online = true
      state.answered = true
    },
    serverSilent(state) {
      state.online &&= state.socketUp
      state.socketFailures = 0
    },
    serverHung(state) {
      state.online = false
      state.socketFailures = 0
    },
    socketFailed(state) {
      if (state.online) state.socketFailures++
    },
    socketOpened: () => ({
      online: true,
      socketUp: true,
      answered: true,
      socketFailures: 0
    }),
    socketClosed(state) {
      state.socketUp = false
    }
  }
})

export const {
  serverAnswered,
  serverSilent,
  serverHung,
  socketFailed,
  socketOpened,
  socketClosed
} = connection.actions
export const useOnline = () => useSelector((state) => state.connection.online)

/** Unlike `useOnline`, it is false until the server's first answer, while only the cache is shown. */
export const useUpToDate = () =>
  useSelector(({ connection }) => connection.online && connection.answered)
