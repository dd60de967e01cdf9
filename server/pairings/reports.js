import { z } from 'zod'
import { PairingToken } from '#protocol'
import { boundCamera } from '../devices/queries.js'
import {
  addReport,
  findPairing,
  giveVerdict,
  isAlive,
  verdictOf
} from './queries.js'

const Heard = z.object({ token: PairingToken })

/** Whether a pairing is open to this enrolled camera. */
async function admits(db, pairing, serial) {
  if (!isAlive(pairing)) return false
  const { newOnly, serials, stock } = pairing.scope
  const isOwned = (await boundCamera(db, serial))?.ownerId === pairing.userId
  if (serials) return isOwned && serials.includes(serial)
  return !stock && !(newOnly && isOwned)
}

/** What an enrolled camera may ask about a token that it has heard. */
export function answerCameras({ db, vault, links, phones }) {
  /** `decide` gives the reply, and as `notify` the user whose phones learn of it once it is stored. */
  const handle = (event, decide) =>
    links.handle(event, Heard, async ({ token }, { serial }) => {
      const { notify, ...reply } = await db
        .transaction()
        .execute(async (trx) => {
          const pairing = await findPairing(trx, vault, token)
          const verdict = pairing && (await verdictOf(trx, pairing, serial))
          return decide({ trx, serial, pairing, verdict })
        })
      if (notify) phones.changed([notify], ['pairings'])
      return reply
    })

  handle('check-token', async ({ trx, serial, pairing, verdict }) => ({
    valid: !verdict && (await admits(trx, pairing, serial))
  }))

  handle('pair', async ({ trx, serial, pairing, verdict }) => {
    if (verdict === 'approved') return { verdict }
    if (!(await admits(trx, pairing, serial))) return { verdict: 'refused' }
    if (verdict) return { verdict }
    // The owner has named these cameras, and need not be asked about each again.
    const first = pairing.scope.serials ? 'approved' : 'waiting'
    await addReport(trx, pairing, serial, first)
    return { verdict: first, notify: pairing.userId }
  })

  // The camera is about to leave the network, so it must not be bound from now on.
  handle('withdraw', async ({ trx, serial, pairing, verdict }) => {
    if (verdict !== 'waiting') return { verdict: verdict ?? 'refused' }
    await giveVerdict(trx, pairing, 'refused', serial)
    return { verdict: 'refused', notify: pairing.userId }
  })
}
