import { AppState } from 'react-native'
import { client, selectOrigin } from 'src/api/client'
import { serverAnswered, serverHung } from 'src/store/connection'

// Longer than the 3 s between the server's pings, so that one comes during any slow check.
const WAIT_MS = 3200

/**
 * Notices a server that has hung, which closes no socket and refuses no call. While the app
 * is in front, it asks every `everyMs`. Returns the function that stops it.
 */
export function watchServer(
  { dispatch, getState },
  { socket, everyMs, onReturn }
) {
  const stopping = new AbortController()
  let signsOfLife = 0
  socket.io.on('ping', () => signsOfLife++)

  async function check() {
    if (AppState.currentState === 'background') return
    const before = signsOfLife
    try {
      await client('/health', {
        baseURL: selectOrigin(getState()),
        timeout: WAIT_MS,
        signal: stopping.signal
      })
      signsOfLife++
      if (getState().connection.online) return
      dispatch(serverAnswered())
      onReturn()
    } catch (error) {
      if (error.code === 'ETIMEDOUT' && signsOfLife === before)
        dispatch(serverHung())
    }
  }

  const timer = setInterval(check, everyMs)
  return () => {
    clearInterval(timer)
    stopping.abort()
  }
}
