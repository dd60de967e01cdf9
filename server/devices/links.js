import { isDeepStrictEqual } from 'node:util'
import { z } from 'zod'
import { AgentReport, MESSAGES } from '#protocol'
import { updateRows } from '../database/rows.js'
import { HttpError } from '../http/errors.js'
import { serveSockets } from '../phones/io.js'
import { dropStockCameraKey, noteCameraKey, revokedSerials } from './keys.js'
import { boundCamera } from './queries.js'
import { createReports } from './reports.js'
import { loadStates, stateForAgent } from './states.js'

const REVOCATION_CHECK_MS = 1000
const LAST_SEEN_STEP_MS = 5 * 60_000

/** The control sockets that cameras dial in on. */
export function createLinks({
  io,
  db,
  vault,
  access,
  addresses,
  phones,
  signals,
  log
}) {
  const sockets = new Map()
  let knownRevoked = []
  let closing = false
  const logFailure = (error) =>
    closing || log.error(`A camera's link failed: ${error.stack}`)
  const reports = createReports({ db, phones, signals, logFailure })

  /** Sends each of these cameras its whole state, if it is connected. */
  async function sendState(...serials) {
    const reads = serials
      .filter((serial) => sockets.has(serial))
      .map((serial) => {
        const socket = sockets.get(serial)
        return { serial, socket, read: ++socket.data.stateReads }
      })
    if (!reads.length) return
    const states = await loadStates(db, vault, serials)
    for (const { serial, socket, read } of reads)
      // Unless a later read has begun, which may finish first.
      if (read === socket.data.stateReads && states.has(serial))
        socket.emit('state', {
          ...stateForAgent(states.get(serial), socket.data.report),
          serverTime: Date.now(),
          addresses: addresses.all
        })
  }

  // The state carries the time.
  signals.clockJumped.listen(() => sendState(...sockets.keys()))

  async function identify({ serial, secret, report }) {
    const device = await access.device(serial, secret)
    const parsed = AgentReport.safeParse(report)
    if (!parsed.success)
      throw new HttpError(
        400,
        "The camera's report is not valid. Update its agent."
      )
    await noteCameraKey(db, vault, serial, secret)
    return { device, serial, report: parsed.data, stateReads: 0 }
  }

  const agents = io.of('/agent')
  const { handle, events } = serveSockets(agents, identify, { access, log })

  handle('report', AgentReport, (report, { socket }) => {
    // An agent repeats its report as soon as it has connected.
    if (isDeepStrictEqual(report, socket.data.report)) return
    socket.data.report = report
    return reports.publishSoon(socket.data)
  })

  handle('reset-done', z.unknown(), async (_payload, { serial }) => {
    await updateRows(db, 'devices', { serial }, { factoryReset: 0 })
    await dropStockCameraKey(db, serial)
    await sendState(serial)
  })

  agents.on('connection', (socket) => {
    const { serial } = socket.data
    const former = sockets.get(serial)
    sockets.set(serial, socket)
    former?.disconnect(true)
    socket.on('disconnect', () => {
      if (sockets.get(serial) !== socket) return
      sockets.delete(serial)
      if (!closing)
        reports.publish([socket.data], signals.cameraOffline).catch(logFailure)
    })
    sendState(serial)
      .then(() => reports.publish([socket.data], signals.cameraOnline))
      .catch(logFailure)
  })

  /** Cuts off newly revoked cameras, and gives the others the new home key. */
  async function applyRevocations() {
    const serials = await revokedSerials(db)
    const added = serials.filter((serial) => !knownRevoked.includes(serial))
    if (serials.length) await access.recheckDevices(serials)
    if (!added.length) return
    await sendState(...sockets.keys())
    knownRevoked = serials
    for (const serial of added) {
      const camera = await boundCamera(db, serial)
      if (camera) await phones.cameraChanged(camera.id)
    }
  }

  // `smartcam revoke` is another process, so the database is the only way to hear of it.
  const revocations = setInterval(
    () =>
      applyRevocations().catch((error) =>
        log.debug(`Could not look for revoked cameras: ${error.message}`)
      ),
    REVOCATION_CHECK_MS
  ).unref()

  // Keeps "last seen" true for a camera that is gone when the server starts again.
  const lastSeenUpdates = setInterval(() => {
    reports.save([...sockets.values()].map(({ data }) => data))
  }, LAST_SEEN_STEP_MS).unref()

  return {
    sendState,
    applyRevocations,
    /** What a connected camera last reported; undefined while it is offline. */
    reportOf: (serial) => sockets.get(serial)?.data.report,
    serials: () => [...sockets.keys()],
    emit: (serial, event, payload) => sockets.get(serial)?.emit(event, payload),

    /** Asks a camera and returns its acknowledgement. */
    async ask(serial, event, payload = {}, timeoutMs = 10_000) {
      const socket = sockets.get(serial)
      if (!socket) throw new HttpError(409, MESSAGES.cameraOffline)
      const reply = await socket
        .timeout(timeoutMs)
        .emitWithAck(event, payload)
        .catch(() => {
          throw new HttpError(504, 'The camera did not answer. Try again.')
        })
      if (reply?.error)
        throw new HttpError(409, String(reply.error).slice(0, 300))
      return reply ?? {}
    },

    /** Answers an event from cameras: `handle(payload, {serial})`. */
    handle,
    events,

    close() {
      closing = true
      clearInterval(revocations)
      clearInterval(lastSeenUpdates)
    }
  }
}
