import { viewersOf } from '../access/queries.js'
import { admit, answer, limitEvents } from './io.js'

/** The sockets of signed-in phones. Recipients are worked out at each send. */
export function createPhones({ io, db, access, log }) {
  const handlers = new Map()

  io.use(
    admit(async ({ token }) => ({ session: await access.session(token) }), log)
  )
  io.on('connection', (socket) => {
    const { session } = socket.data
    limitEvents(socket)
    socket.join(session.userId)
    socket.on(
      'disconnect',
      access.hold({ session }, () => socket.disconnect(true))
    )
    for (const [event, { schema, handle }] of handlers)
      answer(socket, log, event, schema, (payload) =>
        handle(payload, { session, socket })
      )
  })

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
    handle: (event, schema, handle) => handlers.set(event, { schema, handle }),
    events: () => [...handlers.keys()]
  }
}
