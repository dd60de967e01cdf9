import { combineSlices, configureStore } from '@reduxjs/toolkit'
import { api } from 'src/api/api'
import { keepInStep } from 'src/api/keepInStep'
import { reportCrashes } from 'src/diagnostics/crashReports'
import { showAlerts } from 'src/push/alerts'
import { createSocketChannel } from 'src/push/socketChannel'
import { connection } from 'src/store/connection'
import { pendingChanges } from 'src/store/pendingChanges'
import { persist } from 'src/store/persistence'
import { prefs } from 'src/store/prefs'
import { session } from 'src/store/session'
import { verification } from 'src/store/verification'
import { whileSignedIn } from 'src/store/whileSignedIn'

const reducer = combineSlices(
  api,
  connection,
  pendingChanges,
  prefs,
  session,
  verification
)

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
  whileSignedIn(store, () => keepInStep(store, pollMs))
  whileSignedIn(store, () => showAlerts(store, channel))
  whileSignedIn(store, reportCrashes)
  persist(store)
  return store
}
