import { once } from 'node:events'
import { PAIRING_LIFE_MS } from '#protocol'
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

/** True as soon as the link is up; false after `limitMs`, or when `signal` aborts. */
async function whenConnected(link, limitMs, signal) {
  if (link.connected || signal?.aborted) return link.connected
  const waiting = new AbortController()
  const giveUp = () => waiting.abort()
  const timer = setTimeout(giveUp, limitMs)
  signal?.addEventListener('abort', giveUp)
  const connected = await once(link, 'connect', {
    signal: waiting.signal
  }).catch(() => null)
  clearTimeout(timer)
  signal?.removeEventListener('abort', giveUp)
  return connected !== null
}

/**
 * An enrolled camera's attempts (see `Setup`). `file` remembers the token that the
 * server has been told, so that `finish` can complete the job after a crash.
 */
export function createAttempts({ link, wifi, file, log, stopping, limits }) {
  const { reachMs, withdrawMs, askEveryMs, verdictMs } = {
    ...LIMITS,
    ...limits
  }

  /** Gives `approved` or `refused`, or null if the wait ended without a verdict. */
  function awaitVerdict(token, signal) {
    return new Promise((resolve) => {
      const end = (verdict) => {
        clearInterval(asking)
        clearTimeout(deadline)
        link.socket.off('verdict', onPush)
        signal.removeEventListener('abort', giveUp)
        resolve(verdict)
      }
      const giveUp = () => end(null)
      const consider = (answer) =>
        answer && answer.verdict !== 'waiting' && end(answer.verdict)
      const onPush = (answer) => answer?.token === token && consider(answer)
      const ask = () => link.ask('pair', { token }).then(consider)
      const asking = setInterval(ask, askEveryMs)
      const deadline = setTimeout(giveUp, verdictMs)
      link.socket.on('verdict', onPush)
      signal.addEventListener('abort', giveUp)
      ask()
    })
  }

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
    return finish(await awaitVerdict(details.token, signal))
  }

  return { attempt, finish }
}
