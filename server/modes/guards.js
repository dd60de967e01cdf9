import { insertRows } from '../database/rows.js'
import { guardInForce, householdOf } from './queries.js'

// A count and not an age, which a wrong clock would misjudge.
const KEPT_CHANGES = 1000

const guardsOf = (trx, ownerId) =>
  trx
    .selectFrom('cameras')
    .select(['id', 'serial', guardInForce])
    .where('ownerId', '=', ownerId)
    .where('boundSerial', 'is not', null)
    .execute()

async function logChanges(trx, cameras) {
  const at = Date.now()
  for (const { id } of cameras) {
    const oldestKept = trx
      .selectFrom('guardChanges')
      .select('at')
      .where('cameraId', '=', id)
      .orderBy('at', 'desc')
      .limit(1)
      .offset(KEPT_CHANGES)
    // Later entries exist only if the server's clock has been set back.
    await trx
      .deleteFrom('guardChanges')
      .where('cameraId', '=', id)
      .where((eb) => eb('at', '<', oldestKept).or('at', '>=', at))
      .execute()
  }
  const rows = cameras.map(({ id, guard }) => ({ cameraId: id, at, guard }))
  await insertRows(trx, 'guardChanges', rows)
}

export function createGuards({ db, access, links, phones, signals }) {
  async function enforce(userIds, cameras) {
    await Promise.all([
      access.recheck(userIds),
      links.sendState(...cameras.map(({ serial }) => serial))
    ])
    for (const camera of cameras) await signals.guardChanged.send({ camera })
  }

  return {
    /**
     * Runs `work(trx)` in a transaction, and then applies the guards that it changed.
     * Every change to an owner's mode, groups or their members goes through here.
     * `topics` are for the household's phones to reload, besides the cameras.
     */
    async transaction(ownerId, work, topics = []) {
      const { result, changed } = await db
        .transaction()
        .execute(async (trx) => {
          const before = new Map(
            (await guardsOf(trx, ownerId)).map(({ id, guard }) => [id, guard])
          )
          const result = await work(trx)
          const changed = (await guardsOf(trx, ownerId)).filter(
            ({ id, guard }) => guard !== before.get(id)
          )
          if (changed.length) await logChanges(trx, changed)
          return { result, changed }
        })
      if (!changed.length && !topics.length) return result
      const userIds = await householdOf(db, ownerId)
      phones.changed(userIds, [...topics, 'cameras'])
      await enforce(userIds, changed)
      return result
    }
  }
}
