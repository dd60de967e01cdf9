import { findRow, saveRow, updateRows } from '../database/rows.js'
import { HttpError, notFound } from '../http/errors.js'
import { isoTime } from '../ids.js'
import { familyShares } from './queries.js'
import { switchesAround } from './schedule.js'

const SCHEDULE_CHECK_MS = 2000
// A weekly schedule's next switch is never further off.
const MAX_WAIT_MS = 8 * 86_400_000

const saveMode = (trx, ownerId, columns) =>
  saveRow(trx, 'modes', { ownerId }, columns)

/** Maps each owner whose mode this user sees to whether the user may switch it. */
async function rightsOf(db, userId) {
  const shares = await familyShares(db)
    .select([
      'cameras.ownerId',
      (eb) => eb.fn.max('switchesModes').as('allowed')
    ])
    .where('shares.inviteeId', '=', userId)
    .groupBy('cameras.ownerId')
    .orderBy('cameras.ownerId')
    .execute()
  return new Map([
    [userId, true],
    ...shares.map(({ ownerId, allowed }) => [ownerId, Boolean(allowed)])
  ])
}

const familyOf = (db, ownerId) =>
  familyShares(db)
    .innerJoin('users', 'users.id', 'shares.inviteeId')
    .select([
      'users.id',
      'users.displayName',
      'shares.inviteeContact',
      'shares.switchesModes',
      'shares.id as shareId'
    ])
    .where('cameras.ownerId', '=', ownerId)
    .orderBy('shares.createdAt')
    .execute()

async function saveSwitchers(trx, ownerId, switcherIds) {
  const shares = await familyOf(trx, ownerId)
  if (!switcherIds.every((id) => shares.some((share) => share.id === id)))
    throw notFound('family member')
  for (const { id, shareId } of shares) {
    const switchesModes = Number(switcherIds.includes(id))
    await updateRows(trx, 'shares', { id: shareId }, { switchesModes })
  }
}

/** Each owner's mode: who switches it, by hand or by the weekly schedule. */
export function createModes({ db, vault, clock, guards, signals, chores }) {
  const readSchedule = (row) =>
    row?.schedule ? JSON.parse(vault.open(row.schedule)) : null
  const scheduleOf = async (trx, ownerId) =>
    readSchedule(await findRow(trx, 'modes', { ownerId }))
  const nextTime = (schedule, after = Date.now()) =>
    switchesAround(schedule, after).next?.at ?? null

  const change = (ownerId, work) => guards.transaction(ownerId, work, ['modes'])

  function present(row, canSwitch) {
    const { next } = switchesAround(readSchedule(row), Date.now())
    return {
      mode: row.mode ?? 'home',
      ownerId: row.id,
      ownerName: vault.open(row.displayName),
      canSwitch,
      setAt: row.setAt && isoTime(row.setAt),
      setBy: row.setById && {
        id: row.setById,
        name: vault.open(row.setByName)
      },
      setBySchedule: Boolean(row.setBySchedule),
      next: next && { mode: next.mode, at: isoTime(next.at) }
    }
  }

  /** The user's own mode, then that of each owner whose family they are. */
  async function list(userId) {
    const rights = await rightsOf(db, userId)
    const rows = await db
      .selectFrom('users')
      .leftJoin('modes', 'modes.ownerId', 'users.id')
      .leftJoin('users as setters', 'setters.id', 'modes.setById')
      .selectAll('modes')
      .select([
        'users.id',
        'users.displayName',
        'setters.displayName as setByName'
      ])
      .where('users.id', 'in', [...rights.keys()])
      .execute()
    const byId = new Map(rows.map((row) => [row.id, row]))
    return [...rights]
      .filter(([id]) => byId.has(id))
      .map(([id, canSwitch]) => present(byId.get(id), canSwitch))
  }

  /** A switch by hand holds until the schedule's next one. */
  const switchByHand = (userId, { mode, ownerId = userId }) =>
    change(ownerId, async (trx) => {
      const rights = await rightsOf(trx, userId)
      if (!rights.has(ownerId)) throw notFound('home')
      if (!rights.get(ownerId))
        throw new HttpError(
          403,
          'The owner has not allowed you to switch modes.'
        )
      await saveMode(trx, ownerId, {
        mode,
        setAt: Date.now(),
        setById: userId,
        setBySchedule: 0,
        beforeJump: null,
        nextAt: nextTime(await scheduleOf(trx, ownerId))
      })
    })

  /** Saves `columnsFor(row)` in each row of `modes` that `select(db)` finds. */
  async function changeEach(select, columnsFor) {
    for (const { ownerId } of await select(db).execute())
      await change(ownerId, async (trx) => {
        const row = await select(trx)
          .where('ownerId', '=', ownerId)
          .executeTakeFirst()
        if (row) await saveMode(trx, ownerId, columnsFor(row))
      })
  }
  const rows = (trx) => trx.selectFrom('modes').selectAll()

  // A switch by hand moves with the clock, so that a correction does not overrule it.
  signals.clockJumped.listen(({ jumpMs, runMs }) => {
    const before = Date.now() - jumpMs
    return changeEach(
      (trx) =>
        rows(trx)
          .where('setBySchedule', '=', 0)
          .where('setAt', '>=', Math.round(before - runMs))
          .where('setAt', '<=', before + SCHEDULE_CHECK_MS),
      (row) => ({
        setAt: row.setAt + jumpMs,
        nextAt: nextTime(readSchedule(row), row.setAt + jumpMs)
      })
    )
  })

  /** Takes back what was done under a clock that was days ahead. */
  async function undoFuture() {
    await changeEach(
      (trx) =>
        rows(trx)
          .where('beforeJump', 'is not', null)
          .where('setAt', '>', clock.horizon()),
      (row) => ({ ...JSON.parse(row.beforeJump), beforeJump: null })
    )
    await changeEach(
      (trx) => rows(trx).where('nextAt', '>', clock.horizon() + MAX_WAIT_MS),
      (row) => ({ nextAt: nextTime(readSchedule(row)) })
    )
  }

  function scheduledSwitch(row) {
    const { mode, setAt, setBySchedule, nextAt } = row
    const { last, next } = switchesAround(readSchedule(row), Date.now())
    return {
      mode: last.mode,
      setAt: last.at,
      setById: null,
      setBySchedule: 1,
      nextAt: next.at,
      beforeJump: clock.isAhead()
        ? (row.beforeJump ??
          JSON.stringify({ mode, setAt, setBySchedule, nextAt }))
        : null
    }
  }

  /** Makes the switches that are due. Of those missed while the server was down, the last counts. */
  const followSchedules = chores.add(
    { what: 'follow the mode schedules', everyMs: SCHEDULE_CHECK_MS },
    async () => {
      await clock.check()
      await undoFuture()
      await changeEach(
        (trx) => rows(trx).where('nextAt', '<=', Date.now()),
        scheduledSwitch
      )
    }
  )

  async function settings(ownerId) {
    const shares = await familyOf(db, ownerId)
    const people = new Map(shares.map((share) => [share.id, share]))
    return {
      schedule: await scheduleOf(db, ownerId),
      family: [...people.values()].map(
        ({ id, displayName, inviteeContact }) => ({
          id,
          name: vault.open(displayName),
          contact: vault.open(inviteeContact)
        })
      ),
      switcherIds: [
        ...new Set(
          shares.filter((share) => share.switchesModes).map(({ id }) => id)
        )
      ]
    }
  }

  /** A new schedule changes nothing until its next switch. */
  const changeSettings = (ownerId, { schedule, switcherIds }) =>
    change(ownerId, async (trx) => {
      if (switcherIds) await saveSwitchers(trx, ownerId, switcherIds)
      if (schedule !== undefined)
        await saveMode(trx, ownerId, {
          schedule: schedule && vault.seal(JSON.stringify(schedule)),
          nextAt: nextTime(schedule),
          beforeJump: null
        })
    })

  return { list, switchByHand, followSchedules, settings, changeSettings }
}
