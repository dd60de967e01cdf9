import { LINK_LIFE_MS, isLiveShare, sharesByPerson } from '#protocol'
import { HttpError, notFound } from '../http/errors.js'
import {
  forgetCameras,
  inviteeIds,
  isLive,
  presentShare,
  reloadShares,
  selectShares,
  setTerms,
  shareById,
  sharesOfOwner,
  updateShares
} from './queries.js'

const END_CHECK_MS = 1000

/** Ends shares and changes their terms: by a call, or when their time is up. */
export function createShareChanges({
  db,
  vault,
  clock,
  access,
  phones,
  signals,
  chores
}) {
  /** Call after committing a change to shares. What they no longer allow stops at once. */
  async function enforce(shares) {
    const invitees = await inviteeIds(db, shares)
    const cameraId = shares.length === 1 ? shares[0].cameraId : undefined
    await access.recheck(invitees)
    phones.changed(
      invitees,
      ['cameras', 'groups', 'invites', 'events', 'modes'],
      cameraId
    )
    phones.changed(
      shares.map(({ ownerId }) => ownerId),
      ['shares', 'modes'],
      cameraId
    )
  }

  /** Commits `work(trx)`, which returns the shares that it changed, and enforces them. */
  async function commit(work) {
    const shares = await db.transaction().execute(work)
    await enforce(shares)
    return shares
  }

  /** This share, or with `wholePerson` all of its owner's shares with the same person. */
  async function chosen(trx, shareId, wholePerson) {
    const share = await shareById(trx, shareId)
    if (!share) throw notFound('share')
    if (!wholePerson) return [share]
    const all = await sharesOfOwner(trx, share.ownerId).execute()
    const person = sharesByPerson(
      all.map((each) => presentShare(vault, each))
    ).find((shares) => shares.some(({ id }) => id === shareId))
    return reloadShares(trx, person)
  }

  /** `status` is `revoked` or `declined`. */
  async function end(shareId, status, { wholePerson } = {}) {
    await commit(async (trx) => {
      const shares = await chosen(trx, shareId, wholePerson)
      await updateShares(trx, shares, { status, inviteeId: null, until: null })
      await forgetCameras(trx, shares)
      return shares
    })
  }

  const changeTerms = (shareId, terms) =>
    commit(async (trx) => {
      const live = (await chosen(trx, shareId, true)).filter(isLive)
      if (!live.length)
        throw new HttpError(409, 'Their access has ended. Invite them again.')
      await setTerms(trx, live, terms)
      return reloadShares(trx, live)
    })

  // The access rule refuses by itself from the end on. This stops what is running then.
  let known = new Set()
  chores.add({ what: 'end shares', everyMs: END_CHECK_MS }, async () => {
    const over = await selectShares(db)
      .where('until', '<=', Date.now())
      .execute()
    const fresh = over.filter(({ id }) => !known.has(id))
    if (fresh.length) await enforce(fresh)
    known = new Set(over.map(({ id }) => id))
    // Once the end is certain it is written, or a start in the past would reopen the share.
    if (over.some(isLiveShare))
      await db
        .updateTable('shares')
        .set({ status: 'revoked' })
        .where('status', 'in', ['pending', 'accepted'])
        .where('until', '<=', Math.min(clock.now(), Date.now()))
        .execute()
  })

  // A guest sees nothing from before a share's time, so that must not stay in the future.
  const redate = chores.add({ what: 'redate shares', everyMs: 3_600_000 }, () =>
    db
      .updateTable('shares')
      .set({ createdAt: Date.now() })
      .where('createdAt', '>', clock.horizon())
      .execute()
  )

  // A link that was open before a jump keeps the time that it had left.
  signals.clockJumped.listen(async ({ jumpMs }) => {
    const before = Date.now() - jumpMs
    await db
      .updateTable('shares')
      .set((eb) => ({ linkUntil: eb('linkUntil', '+', jumpMs) }))
      .where('linkUntil', '>', before)
      .where('linkUntil', '<=', before + LINK_LIFE_MS + END_CHECK_MS)
      .execute()
    await redate()
  })

  return { commit, enforce, end, changeTerms }
}
