import { AppState, Platform } from 'react-native'
import { api, TOPICS } from 'src/api/api'
import { selectOrigin } from 'src/api/client'
import { changePace, onSocketEvent, openSocket } from 'src/api/socket'
import { watchServer } from 'src/api/watchServer'
import { onNetworkChange } from 'src/platform/network'
import { socketClosed, socketFailed, socketOpened } from 'src/store/connection'
import { CACHED_LISTS } from 'src/store/persistence'
import { selectToken } from 'src/store/session'

const POLL_MS = 5000
const CHECKS_A_POLL = 4

const paceFor = (appState) =>
  Platform.OS !== 'web' && appState === 'background' ? 'idle' : 'quick'

/** Keeps one session's data fresh: by socket, and by polling while that is down. */
export function startSync({ dispatch, getState }, pollMs = POLL_MS) {
  const socket = openSocket(
    selectOrigin(getState()),
    selectToken(getState()),
    paceFor(AppState.currentState)
  )
  const reload = (topics) => dispatch(api.util.invalidateTags(topics))

  for (const name of Object.keys(CACHED_LISTS)) {
    dispatch(api.endpoints[name].initiate(undefined, { forceRefetch: true }))
  }

  function poll() {
    if (socket.connected) return
    // socket.io stops retrying once the server itself has refused or closed it. The session
    // may have ended, which even a phone in the background has to find out.
    const refused = !socket.active
    if (refused || AppState.currentState !== 'background') reload(TOPICS)
    if (refused) socket.connect()
  }
  const timer = setInterval(poll, pollMs)
  const appState = AppState.addEventListener('change', (state) => {
    changePace(paceFor(state))
    // Picture URLs expire while the app is away.
    if (state === 'active') reload(TOPICS)
  })

  const stops = [
    watchServer(
      { dispatch, getState },
      {
        socket,
        everyMs: pollMs / CHECKS_A_POLL,
        onReturn: () => reload(TOPICS)
      }
    ),
    onSocketEvent('connect_error', () => dispatch(socketFailed())),
    onSocketEvent('connect', () => {
      dispatch(socketOpened())
      reload(TOPICS)
    }),
    onSocketEvent('disconnect', () => {
      dispatch(socketClosed())
      // The replies show whether the connection was lost or the session has ended.
      reload(TOPICS)
    }),
    onSocketEvent('changed', ({ topics = [] }) =>
      reload(topics.filter((topic) => TOPICS.includes(topic)))
    ),
    // A socket on the former network would look alive until its ping timed out.
    onNetworkChange(() => socket.disconnect().connect())
  ]

  return () => {
    stops.forEach((stop) => stop())
    clearInterval(timer)
    appState.remove()
    socket.disconnect()
    dispatch(socketClosed())
    dispatch(api.util.resetApiState())
  }
}
