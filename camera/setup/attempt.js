import { addAbortListener, once } from 'node:events'
import { PAIRING_LIFE_MS } from '#protocol'
import { withDeadline } from '../deadline.js'
import { joinNetwork } from './index.js'

const LIMITS = {
  /** From joining the network to reaching the server. */
  reachMs: 20_000,
  /** For a server that may have approved to come back and say so. */
  withdrawMs: 15_000,
  /** The verdict is pushed; asking again covers a push that was lost. */
  askEveryMs: 2000,
  verdictMs: PAIRING_LIFE_MS
}

/** True as soon as the link is up; false after `limitMs`, or when `stopping` aborts. */
const whenConnected = async (link, limitMs, stopping) =>
  link.connected ||
  withDeadline(limitMs, stopping, (signal) =>
    once(link, 'connect', { signal }).then(
      () => true,
      () => false
    )
  )

/**
 * An enrolled camera's attempts (see `Setup`). `file` remembers the token that the
 * server has been told, so that `finish` can complete the job after a crash.
 */
export function createAttempts({ link, wifi, file, log, stopping, limits }) {
  const { reachMs, withdrawMs, askEveryMs, verdictMs } = {
    ...LIMITS,
    ...limits
  }

  /** Gives `approved` or `refused`, or null when `signal` ends the wait. */
  const awaitVerdict = (token, signal) =>
    new Promise((resolve) => {
      const consider = (answer) =>
        answer && answer.verdict !== 'waiting' && resolve(answer.verdict)
      const onPush = (answer) => answer?.token === token && consider(answer)
      const ask = () => link.ask('pair', { token }).then(consider)
      const asking = setInterval(ask, askEveryMs)
      link.socket.on('verdict', onPush)
      addAbortListener(signal, () => {
        clearInterval(asking)
        link.socket.off('verdict', onPush)
        resolve(null)
      })
      ask()
    })

  // Taking the report back first means that nobody binds a camera as it leaves the network.
  async function withdraw(token) {
    await whenConnected(link, withdrawMs, stopping)
    return (await link.ask('withdraw', { token }))?.verdict
  }

  /** Keeps the network on trial if the server approved it, else goes back. True if approved. */
  async function finish(knownVerdict) {
    const { reported } = file.value
    const verdict =
      knownVerdict ?? (reported ? await withdraw(reported) : 'refused')
    // The server may have approved; the next start asks again.
    if (!verdict && stopping.aborted) return false
    const approved = verdict === 'approved'
    if (approved) await wifi.keep()
    if (reported) file.update({ reported: null })
    if (!approved) await wifi.revert()
    // A connection over the network that it has just left would only seem alive.
    if (!approved && reported && wifi.available) link.reconnect()
    return approved
  }

  async function joinAndReach(details, signal) {
    const outcome = await joinNetwork({ wifi, log }, details, signal)
    if (outcome !== 'joined') return outcome
    if (details.server) link.suggest(details.server)
    // The server must be reached over the new network; the old connection proves nothing.
    if (wifi.available) link.reconnect()
    return (await whenConnected(link, reachMs, signal))
      ? 'reached'
      : 'unreachable'
  }

  /** Calls `onFailure(status)` before going back, which takes a while. True if approved. */
  async function attempt(details, { signal, onJoined, onFailure }) {
    const outcome = await joinAndReach(details, signal)
    if (signal.aborted) return finish()
    if (outcome !== 'reached') {
      onFailure(outcome)
      return finish()
    }
    onJoined()
    file.update({ reported: details.token })
    const wait = (waiting) => awaitVerdict(details.token, waiting)
    return finish(await withDeadline(verdictMs, signal, wait))
  }

  return { attempt, finish }
}
