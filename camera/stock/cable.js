import { setTimeout as sleep } from 'node:timers/promises'
import { keepRunning } from '../../protocol/retry.js'
import {
  agreeWithServer,
  signOffer,
  WaitingReply
} from '../../protocol/stock.js'
import { callServer, findServers, unverifiedAgent } from './server.js'

const PAUSE_MS = 1000

/** Tells the servers on its network that a blank camera waits, and takes an offer from one that was given its setup code. */
export function waitOnCable({ keys, setup, server, model, log }) {
  async function callIn(address, signal) {
    const { offer } = WaitingReply.parse(
      await callServer(`${address}/enrolments/waiting`, {
        agent: unverifiedAgent,
        body: { publicKey: keys.publicKey, model },
        signal
      })
    )
    if (!offer || offer.signature !== signOffer(keys, offer.offerKey)) return
    setup.accept({ ...agreeWithServer(keys, offer.offerKey), server: address })
  }

  return keepRunning(async (signal) => {
    const calls = (await findServers(server)).map((address) =>
      callIn(address, signal).catch((error) =>
        log.debug(`Could not call ${address}: ${error.message}`)
      )
    )
    await Promise.all(calls)
    await sleep(PAUSE_MS, null, { signal })
  })
}
