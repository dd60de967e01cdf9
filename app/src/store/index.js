import { combineSlices, configureStore } from '@reduxjs/toolkit'
import { api } from 'src/api/api'
import { startSync } from 'src/api/sync'
import { pendingChanges } from 'src/api/optimistic'
import { reportCrashes } from 'src/diagnostics/crashReports'
import { showAlerts } from 'src/push/alerts'
import { listenInBackground } from 'src/push/background'
import { createSocketChannel } from 'src/push/socketChannel'
import { connection } from 'src/store/connection'
import { persist } from 'src/store/persistence'
import { prefs } from 'src/store/prefs'
import { selectToken, session } from 'src/store/session'

const reducer = combineSlices(api, connection, pendingChanges, prefs, session)

/**
 * Runs `start(store)` for each session, and the function that it returns when
 * that session ends. This lives outside React, so that the socket outlasts the
 * screen when Android keeps the app running for alerts.
 */
function whileSignedIn(store, start) {
  let token = null
  let stop
  store.subscribe(() => {
    const next = selectToken(store.getState())
    if (next === token) return
    token = next
    stop?.()
    stop = token ? start(store) : undefined
  })
}

export function createStore({ pushChannel, pollMs } = {}) {
  const store = configureStore({
    reducer,
    // Animation frames, the default, stop in the background, where alerts still run.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
    // Requests may carry pictures and sound.
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(
        api.middleware
      )
  })
  const channel = pushChannel ?? createSocketChannel(store)
  whileSignedIn(store, () => startSync(store, pollMs))
  whileSignedIn(store, () => showAlerts(store, channel))
  whileSignedIn(store, reportCrashes)
  listenInBackground(store)
  persist(store)
  return store
}
