import { Alert, CaughtUp, Notice, tolerant } from 'protocol'
import { emitOnSocket, onSocketEvent } from 'src/api/socket'
import { prefsChanged } from 'src/store/prefs'
import { selectToken } from 'src/store/session'

const MAX_SHOWN_SINGLY = 3

/**
 * A PushChannel delivers alerts, by whatever means:
 *
 * - `register(token)` starts delivery for a session, and returns the way to stop it.
 * - `onMessage(handler)` gives `handler` each `{alert}`, `{picture}` (an alert with a
 *   better one), `{notice}` or `{missed: count, ids}`, and returns the way to stop that.
 * - `confirm(ids)` says that these were shown, so that they need not go by mail.
 *
 * This one runs over the app's socket. On each connection it tells the server how
 * far it had got, and is sent what it missed.
 */
export function createSocketChannel({ dispatch, getState }) {
  const handlers = new Set()
  const deliver = (message) => handlers.forEach((handler) => handler(message))
  const seenUntil = () => getState().prefs.alertsSeenUntil

  function register(token) {
    // What has been sent again, until the server says that this was all.
    let backlog = null

    function advance(time) {
      if (time > (seenUntil() ?? ''))
        dispatch(prefsChanged({ alertsSeenUntil: time }))
    }

    function catchUp() {
      const resent = (backlog = [])
      emitOnSocket('seen-alerts', { until: seenUntil() }, (reply) => {
        const { data } = CaughtUp.safeParse(reply)
        if (!data || token !== selectToken(getState())) return
        backlog = null
        const ids = resent
          .map(({ alert, notice }) => alert?.alertId ?? notice?.id)
          .filter(Boolean)
        if (data.missed > MAX_SHOWN_SINGLY)
          deliver({ missed: data.missed, ids })
        else resent.forEach(deliver)
        dispatch(prefsChanged({ alertsSeenUntil: data.until }))
      })
    }

    const listen = (name, schema) =>
      onSocketEvent(name, (payload) => {
        const { data } = schema.safeParse(payload)
        if (!data) return
        if (data.missed && backlog) backlog.push({ [name]: data })
        else deliver({ [name]: data })
        if (!backlog) advance(data.alertedAt)
      })

    const stops = [
      onSocketEvent('connect', catchUp),
      listen('alert', tolerant(Alert)),
      listen('notice', tolerant(Notice)),
      onSocketEvent('alert-picture', (payload) => {
        const { data } = tolerant(Alert).safeParse(payload)
        if (data) deliver({ picture: data })
      })
    ]
    return () => stops.forEach((stop) => stop())
  }

  function onMessage(handler) {
    handlers.add(handler)
    return () => handlers.delete(handler)
  }

  const confirm = (ids) => emitOnSocket('alerts-shown', { ids })

  return { register, onMessage, confirm }
}
