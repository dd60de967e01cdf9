import { notFound } from '../http/errors.js'
import { inviteeIds, shareById, updateShares } from './queries.js'

/** Ends a share, with all that the invitee kept about its camera, and their streams and URLs. */
export async function endShare({ db, access, phones }, shareId, status) {
  const share = await db.transaction().execute(async (trx) => {
    const share = await shareById(trx, shareId)
    if (!share) throw notFound('share')
    await updateShares(trx, [share], { status, inviteeId: null })
    for (const table of share.inviteeId ? ['placements', 'pushMutes'] : [])
      await trx
        .deleteFrom(table)
        .where('cameraId', '=', share.cameraId)
        .where('userId', '=', share.inviteeId)
        .execute()
    return share
  })
  const invitees = await inviteeIds(db, share.inviteeHash)
  await access.recheck(invitees)
  phones.changed(
    invitees,
    ['cameras', 'groups', 'invites', 'events'],
    share.cameraId
  )
  phones.changed([share.ownerId], ['shares'], share.cameraId)
}
