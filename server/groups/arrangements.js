import { applyChange, refusalOf } from '#protocol'
import { visibleCameras } from '../access/queries.js'
import { deleteRows, findRow } from '../database/rows.js'
import { HttpError, notFound } from '../http/errors.js'
import { isoTime } from '../ids.js'

/** One user's groups and cameras, in order, as protocol/arrangement.js takes them. */
export async function loadArrangement(db, vault, userId) {
  const rows = await db
    .selectFrom('groups')
    .selectAll()
    .where('ownerId', '=', userId)
    .orderBy('position')
    .execute()
  const cameras = await inUsersOrder(visibleCameras(db, userId), userId)
    .select('placements.position')
    .execute()
  const now = Date.now()
  const groups = rows.map((row) => ({
    ...row,
    name: vault.open(row.name),
    modes: { home: row.homeGuard, away: row.awayGuard, night: row.nightGuard },
    snoozedUntil: row.snoozedUntil > now ? isoTime(row.snoozedUntil) : null
  }))
  return { groups, cameras }
}

/** Adds `groupId` to a query of cameras and sorts it. Cameras not yet placed come last. */
export const inUsersOrder = (cameras, userId) =>
  cameras
    .leftJoin('placements', (join) =>
      join
        .onRef('placements.cameraId', '=', 'cameras.id')
        .on('placements.userId', '=', userId)
    )
    .select('placements.groupId')
    .orderBy('placements.position', (order) => order.asc().nullsLast())
    .orderBy('cameras.boundAt')
    .orderBy('cameras.id')

/** `applyChange` keeps the objects that it does not touch, so only the others are written. */
function changedItems(before, after) {
  const untouched = new Set(before)
  return after.flatMap((item, position) =>
    untouched.has(item) && item.position === position
      ? []
      : [{ ...item, position }]
  )
}

const upsert = (trx, table, key, rows) =>
  rows.length &&
  trx
    .insertInto(table)
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(key).doUpdateSet(({ ref }) =>
        Object.fromEntries(
          Object.keys(rows[0])
            .filter((column) => !key.includes(column))
            .map((column) => [column, ref(`excluded.${column}`)])
        )
      )
    )
    .execute()

async function save(trx, vault, userId, before, after) {
  const groups = changedItems(before.groups, after.groups).map((group) => ({
    id: group.id,
    ownerId: userId,
    name: vault.seal(group.name),
    icon: group.icon,
    position: group.position,
    snoozedUntil: group.snoozedUntil && Date.parse(group.snoozedUntil),
    homeGuard: group.modes.home,
    awayGuard: group.modes.away,
    nightGuard: group.modes.night,
    sourceId: group.sourceId
  }))
  await upsert(trx, 'groups', ['id'], groups)

  const placements = changedItems(before.cameras, after.cameras).map(
    ({ id, groupId, position }) => ({ userId, cameraId: id, groupId, position })
  )
  await upsert(trx, 'placements', ['userId', 'cameraId'], placements)

  const kept = new Set(after.groups.map(({ id }) => id))
  for (const { id } of before.groups)
    if (!kept.has(id)) await deleteRows(trx, 'groups', { id })
}

/** A phone chooses a new group's id, so it might name a group of somebody else's. */
async function isOthersGroup(trx, userId, id) {
  const group = await findRow(trx, 'groups', { id })
  return Boolean(group) && group.ownerId !== userId
}

/** Makes one change inside a transaction, or refuses all of it. */
export async function rearrange(trx, vault, userId, change) {
  const before = await loadArrangement(trx, vault, userId)
  const refusal = refusalOf(before, change)
  if (refusal) throw new HttpError(refusal.status, refusal.message)
  if (change.id && (await isOthersGroup(trx, userId, change.id)))
    throw notFound('group')
  await save(trx, vault, userId, before, applyChange(before, change))
}
