const EVENTS = ['online', 'offline']

export function onNetworkChange(handler) {
  EVENTS.forEach((name) => window.addEventListener(name, handler))
  return () =>
    EVENTS.forEach((name) => window.removeEventListener(name, handler))
}
