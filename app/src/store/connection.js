import { createSlice } from '@reduxjs/toolkit'
import { useSelector } from 'react-redux'

// "Online" means that our server answers. A home network may have no internet.
export const connection = createSlice({
  name: 'connection',
  initialState: { online: true, socketUp: false, answered: false },
  reducers: {
    serverAnswered(state) {
      state.online = true
      state.answered = true
    },
    serverSilent(state) {
      state.online = state.socketUp
    },
    socketOpened: () => ({ online: true, socketUp: true, answered: true }),
    socketClosed(state) {
      state.socketUp = false
    }
  }
})

export const { serverAnswered, serverSilent, socketOpened, socketClosed } =
  connection.actions
export const useOnline = () => useSelector((state) => state.connection.online)

/** Unlike `useOnline`, it is false until the server's first answer, while only the cache is shown. */
export const useUpToDate = () =>
  useSelector(({ connection }) => connection.online && connection.answered)
