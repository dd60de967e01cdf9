import { useSyncExternalStore } from 'react'
import uuid from 'react-native-uuid'
import { messageOf } from 'src/api/errors'

const MAX_SHOWN = 3

let toasts = []
const listeners = new Set()

function publish(next) {
  toasts = next
  listeners.forEach((listener) => listener())
}

function subscribe(listener) {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export const useToasts = () => useSyncExternalStore(subscribe, () => toasts)
export const hideToast = (id) =>
  publish(toasts.filter((toast) => toast.id !== id))
export const clearToasts = () => publish([])

/** A toast with the `id` of one on screen replaces it. A `sticky` one stays until it is dismissed. */
export function showToast({ id = uuid.v4(), tone = 'info', ...content }) {
  const others = toasts.filter((toast) => toast.id !== id)
  publish([...others, { id, tone, ...content }].slice(-MAX_SHOWN))
}

export function showError(error) {
  // Signing out cancels the calls that are under way, which is no fault.
  if (error?.name === 'AbortError') return
  const title = messageOf(error)
  showToast({ id: title, title, tone: 'error' })
}
