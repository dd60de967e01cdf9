import { Alert } from 'protocol'
import { anEvent } from 'src/testing/fixtures'

export const anAlert = (fields) =>
  Alert.parse({
    ...anEvent({ id: 'walk' }),
    alertId: 'alert',
    alertedAt: '2026-03-14T09:30:01.000Z',
    silent: false,
    missed: false,
    ...fields
  })

/** A PushChannel without a server: it delivers on `emit(message)`, and on a timer with `everyMs`. */
export function createLocalPushChannel({ everyMs } = {}) {
  const handlers = new Set()
  let registered = false
  let count = 0
  const emit = (message) =>
    registered && handlers.forEach((handler) => handler(message))

  return {
    emit,
    confirm: jest.fn(),
    register() {
      registered = true
      const timer =
        everyMs &&
        setInterval(
          () => emit({ alert: anAlert({ id: `timed-${++count}` }) }),
          everyMs
        )
      return () => {
        registered = false
        clearInterval(timer)
      }
    },
    onMessage(handler) {
      handlers.add(handler)
      return () => handlers.delete(handler)
    }
  }
}
