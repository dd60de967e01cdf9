import { selectToken } from 'src/store/session'

/**
 * Runs `start(store)` for each session, and the function that it returns when
 * that session ends. This lives outside React, so that the socket outlasts the
 * screen when Android keeps the app running for alerts.
 */
export function whileSignedIn(store, start) {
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
