import { useSyncExternalStore } from 'react'
import uuid from 'react-native-uuid'
import { messageOf } from 'src/api/errors'

const MAX_OF_A_KIND = 2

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
export const isToastShown = (id) => toasts.some((toast) => toast.id === id)
export const hideToasts = (matches) =>
  publish(toasts.filter((toast) => !matches(toast)))
export const hideToast = (id) => hideToasts((toast) => toast.id === id)
export const clearToasts = () => publish([])

/**
 * A toast with the `id` of one on screen replaces it. A `sticky` one stays until it is
 * dismissed. One marked `alert` pushes out only other alerts, never an Undo.
 */
export function showToast({
  id = uuid.v4(),
  tone = 'info',
  alert = false,
  ...content
}) {
  const others = toasts.filter((toast) => toast.id !== id)
  const rivals = others.filter(
    (toast) => toast.alert === alert && !toast.sticky
  )
  const leaving =
    rivals.length >= MAX_OF_A_KIND &&
    (rivals.find((toast) => !toast.action) ?? rivals[0])
  publish([
    ...others.filter((toast) => toast !== leaving),
    { id, tone, alert, ...content }
  ])
}

export const showSuccess = (title, body) =>
  showToast({ tone: 'success', title, body })

export function showError(error) {
  // Signing out cancels the calls that are under way, which is no fault.
  if (error?.name === 'AbortError') return
  const title = messageOf(error)
  showToast({ id: title, title, tone: 'error' })
}
