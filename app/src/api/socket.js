import { IDLE_SOCKET_PATH } from 'protocol'
import { useEffect, useEffectEvent } from 'react'
import { io } from 'socket.io-client'

const PACES = {
  quick: { path: '/socket.io/', reconnectionDelayMax: 5000 },
  // Rare pings and retries let a phone's radio rest.
  idle: { path: IDLE_SOCKET_PATH, reconnectionDelayMax: 30_000 }
}

// Kept apart from the socket, so that listeners outlast sessions and reconnections.
const listeners = new Set()
let socket = null

const notifyListeners = (name, ...values) =>
  [...listeners]
    .filter((listener) => listener.name === name)
    .forEach(({ handler }) => handler(...values))

/** Calls `handler` for each such event, `connect` and `disconnect` included, until the result is called. */
export function onSocketEvent(name, handler) {
  const listener = { name, handler }
  listeners.add(listener)
  return () => {
    listeners.delete(listener)
  }
}

export function useSocketEvent(name, handler) {
  const latest = useEffectEvent(handler)
  useEffect(() => onSocketEvent(name, latest), [name])
}

export const emitOnSocket = (name, ...values) => socket?.emit(name, ...values)

/** Opens the app's one socket. It retries with backoff by itself. */
export function openSocket(origin, token, pace) {
  const opened = io(origin, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 500,
    ...PACES[pace]
  })
  socket = opened
  opened.onAny(notifyListeners)
  for (const name of ['connect', 'disconnect', 'connect_error']) {
    opened.on(name, (...values) => notifyListeners(name, ...values))
  }
  return opened
}

/** Reconnects at another pace, `quick` or `idle`. */
export function changePace(pace) {
  const { path, reconnectionDelayMax } = PACES[pace]
  if (socket.io.opts.path === path) return
  socket.io.opts.path = path
  socket.io.reconnectionDelayMax(reconnectionDelayMax)
  socket.disconnect().connect()
}
