import { z } from 'zod'
import { PairingToken } from '#protocol'
import {
  findPairing,
  isAlive,
  settle,
  tokenHash,
  verdictOf
} from './queries.js'

const Heard = z.object({ token: PairingToken })

/** What a camera may ask about a token that it has heard. */
export function answerCameras({ db, vault, links, phones }) {
  const inTransaction = (token, serial, decide) =>
    db.transaction().execute(async (trx) => {
      const hash = tokenHash(vault, token)
      const pairing = await findPairing(trx, hash)
      const verdict = await verdictOf(trx, hash, serial)
      return decide({ trx, hash, serial, pairing, verdict })
    })

  /** `decide` gives the reply, and as `tell` the user whose phones learn of it once it is stored. */
  const handle = (event, decide) =>
    links.handle(event, Heard, async ({ token }, { serial }) => {
      const { tell, ...reply } = await inTransaction(token, serial, decide)
      if (tell) phones.changed([tell], ['pairings'])
      return reply
    })

  handle('check-token', ({ pairing, verdict }) => ({
    valid: isAlive(pairing) && !verdict
  }))

  handle('pair', async ({ trx, hash, serial, pairing, verdict }) => {
    if (verdict === 'approved') return { verdict }
    if (!isAlive(pairing)) return { verdict: 'refused' }
    if (verdict) return { verdict }
    await trx
      .insertInto('pairingReports')
      .values({ tokenHash: hash, serial, verdict: 'waiting' })
      .execute()
    return { verdict: 'waiting', tell: pairing.userId }
  })

  // The camera is about to leave the network, so it must not be bound from now on.
  handle('withdraw', async ({ trx, hash, serial, verdict }) => {
    await settle(trx, hash, 'refused', serial)
    return { verdict: verdict === 'approved' ? verdict : 'refused' }
  })
}
