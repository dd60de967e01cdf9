const EVENTS = ['error', 'unhandledrejection']

export function onUncaughtError(handler) {
  const listener = (event) => handler(event.error ?? event.reason)
  EVENTS.forEach((name) => window.addEventListener(name, listener))
  return () =>
    EVENTS.forEach((name) => window.removeEventListener(name, listener))
}
