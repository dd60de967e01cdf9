import { viewersOf } from '../access/queries.js'
import { serveSockets } from './io.js'

/** The sockets of signed-in phones. Recipients are worked out at each send. */
export function createPhones({ io, db, access, log }) {
  const identify = async ({ token }) => ({
    session: await access.session(token)
  })
  const { handle, events } = serveSockets(io, identify, { access, log })
  io.on('connection', (socket) => socket.join(socket.data.session.userId))

  const emit = (userIds, event, payload) => {
    // An empty list of rooms would mean everybody.
    if (userIds.length) io.to(userIds).emit(event, payload)
  }

  return {
    emit,
    /** The connected sockets of one user, each with `data.session`. */
    socketsOf: (userId) =>
      [...(io.sockets.adapter.rooms.get(userId) ?? [])].map((id) =>
        io.sockets.sockets.get(id)
      ),
    sessionIds: () =>
      [...io.sockets.sockets.values()].map(({ data }) => data.session.id),
    /** Tells these users' phones to fetch the topics again. */
    changed: (userIds, topics, cameraId) =>
      emit(userIds, 'changed', { topics, cameraId }),
    async cameraChanged(cameraId, topics = ['cameras']) {
      emit(await viewersOf(db, cameraId), 'changed', { topics, cameraId })
    },
    /** Answers an event from phones: `handle(payload, {session, socket})`. */
    handle,
    events
  }
}
