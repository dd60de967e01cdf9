import { retry } from '../../protocol/retry.js'
import { openFromServer } from '../../protocol/stock.js'
import { createVerifyingAgent } from '../link/trust.js'
import { joinNetwork } from '../setup/index.js'
import {
  addressesIn,
  callServer,
  findServers,
  unverifiedAgent
} from './server.js'

/** From joining the network to being enrolled. */
const REACH_MS = 20_000

/** Enrols at one address, and gives the part of an identity that the home provides. */
async function enrolAt(server, { token, proof, serverKey }, model, signal) {
  const open = ({ sealed }) => openFromServer(serverKey, sealed)
  // Only the server that made the message can seal this, so its authority can be trusted.
  const first = await callServer(`${server}/enrolments/${token}`, {
    agent: unverifiedAgent,
    signal
  })
  const authority = server.startsWith('https:') ? open(first).authority : null
  const agent = createVerifyingAgent({ authority, lastKnownTime: () => 0 })
  const second = await callServer(`${server}/enrolments`, {
    agent,
    body: { token, proof, model },
    signal
  }).finally(() => agent.destroy())
  return { ...open(second), server, authority }
}

/**
 * A blank camera's attempts (see `Setup`): it joins the network on trial, and keeps it once
 * it is enrolled. `file` remembers the enrolment under way, which the server lets it repeat.
 */
export function createEnrolment({
  stock,
  wifi,
  file,
  server,
  model,
  onEnrolled,
  log,
  reachMs = REACH_MS
}) {
  /** The home's details, or null if no server gave them in time. */
  async function enrol(offer, signal) {
    const deadline = performance.now() + reachMs
    let failures = 0
    async function tryEachAddress() {
      // The address in the message nearly always works, so the network is asked only after it.
      const addresses = new Set([
        ...(await addressesIn(offer)),
        ...(failures++ ? await findServers(server) : [])
      ])
      let failure = new Error('no server was found')
      for (const address of addresses) {
        try {
          return await enrolAt(address, offer, model, signal)
        } catch ({ message, code }) {
          failure = new Error(`${address}: ${message || code}`)
        }
      }
      throw failure
    }
    return retry(tryEachAddress, {
      firstPauseMs: 200,
      longestPauseMs: 1000,
      signal,
      shouldRetry: () => performance.now() < deadline
    }).catch((error) => {
      if (!signal?.aborted) log.warn(`Could not enrol: ${error.message}`)
      return null
    })
  }

  async function finish(home) {
    if (home) {
      // In this order, since an enrolled camera gives up a trial that it finds at its start.
      await wifi.keep()
      stock.join(home)
      onEnrolled()
    }
    if (file.value.enrolling) file.update({ enrolling: null })
    if (!home) await wifi.revert()
    return Boolean(home)
  }

  async function attempt(details, { signal, onJoined, onFailure }) {
    // An offer that came over a cable names no network.
    const outcome = details.ssid
      ? await joinNetwork({ wifi, log }, details, signal)
      : 'joined'
    if (outcome !== 'joined') {
      if (!signal.aborted) onFailure(outcome)
      return finish(null)
    }
    onJoined()
    const { token, proof, serverKey } = details
    const offer = { token, proof, serverKey, server: details.server }
    file.update({ enrolling: offer })
    const home = await enrol(offer, signal)
    // The server may have enrolled it; the next start asks again.
    if (!home && signal.aborted) return false
    if (!home) onFailure('unreachable')
    return finish(home)
  }

  async function recover(signal) {
    const { enrolling } = file.value
    const home = enrolling && (await enrol(enrolling, signal))
    if (home || !signal.aborted) await finish(home)
  }

  return { attempt, recover }
}
