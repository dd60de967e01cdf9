// A board with no clock battery starts in the past and jumps when it finds the network, and
// any clock can be set wrongly. So the wall clock only names times. What is ordered, due or
// too old is decided by the steady time here.
import { uptime } from 'node:os'
import { readMeta, writeMeta } from './database/meta.js'
import { highestValue, updateRows } from './database/rows.js'
import { newId } from './ids.js'

const DAY_MS = 86_400_000
const MIN_JUMP_MS = 3000
const SAVE_MS = 60_000

/** Changes only when the wall clock is set. Unlike performance.now(), uptime counts sleep. */
const bootTime = () => Math.round(Date.now() - uptime() * 1000)

/** For a home that has not saved its time yet. */
async function firstState(db) {
  const newest = Math.max(
    await highestValue(db, 'events', 'startedAt'),
    await highestValue(db, 'sessions', 'lastSeen'),
    await highestValue(db, 'devices', 'lastSeen')
  )
  const steady = newest || Date.now()
  return { steady, wall: steady, heldMs: 0, period: null }
}

export async function openClock({ config, db, signals, chores, log }) {
  const saved = (await readMeta(db, 'clock')) ?? (await firstState(db))
  const start = Math.max(
    saved.steady,
    await highestValue(db, 'alerts', 'alertedAt')
  )
  let origin = start - performance.now()
  const now = () => Math.round(origin + performance.now())
  let lastStamp = start
  let savedAt = -Infinity
  const openedAt = performance.now()

  // How long the wall clock has run since it last jumped by a day or more.
  const heldBefore =
    Math.abs(Date.now() - saved.wall) < DAY_MS ? saved.heldMs : 0
  let heldSince = performance.now() - heldBefore

  // A period is a stretch of wall time. Until it has lasted a day, or while it is known to be
  // in the past, the next jump counts as its correction, and its events move with it.
  const firstBootTime = bootTime()
  let lastBootTime = firstBootTime
  let period = { id: newId(), since: performance.now() }
  const inDoubt = (wall = Date.now()) =>
    performance.now() - period.since < config.clockTrustMs ||
    now() - wall > DAY_MS

  const save = (trx) =>
    writeMeta(trx, 'clock', {
      steady: Math.max(now(), lastStamp),
      wall: Date.now(),
      heldMs: Math.round(performance.now() - heldSince),
      period: inDoubt() ? period.id : null
    })

  const moveEvents = (byMs) =>
    db.transaction().execute(async (trx) => {
      await updateRows(trx, 'events', { clockPeriod: period.id }, (eb) => ({
        startedAt: eb('startedAt', '+', byMs)
      }))
      await save(trx)
    })

  /** The last run may have ended on a wrong time, which this one either repeats or corrects. */
  async function resumePeriod() {
    const error = saved.wall - saved.steady
    if (!saved.period || Math.abs(error) < DAY_MS) return
    const corrected =
      Math.abs(Date.now() - saved.steady) < Math.abs(Date.now() - saved.wall)
    if (corrected || error < 0) period.id = saved.period
    if (corrected) await moveEvents(-error)
  }

  async function followJump() {
    let next = bootTime()
    if (Math.abs(next - lastBootTime) < MIN_JUMP_MS) return
    // A clock that comes back puts its events back exactly.
    if (Math.abs(next - firstBootTime) < MIN_JUMP_MS) next = firstBootTime
    const jumpMs = next - lastBootTime
    if (Math.abs(jumpMs) >= DAY_MS) heldSince = performance.now()
    const id = inDoubt(Date.now() - jumpMs) ? period.id : newId()
    period = { id, since: performance.now() }
    await moveEvents(jumpMs)
    lastBootTime = next
    log.warn(`The clock jumped to ${new Date().toISOString()}`)
    await signals.clockJumped.send({
      jumpMs,
      runMs: performance.now() - openedAt
    })
  }

  let warned = false
  function catchUp() {
    const aheadMs = Date.now() - now()
    const held = performance.now() - heldSince >= config.clockTrustMs
    const believed = aheadMs < DAY_MS || held
    if (believed) origin += Math.max(0, aheadMs)
    else if (!warned)
      log.warn(
        `The clock is ${Math.round(aheadMs / DAY_MS)} days ahead of the last known time. Those days count towards the age of events once the server has run for a day with it.`
      )
    warned = !believed
  }

  await resumePeriod()
  catchUp()
  lastStamp = now()

  /** Takes in any jump of the wall clock. */
  const check = chores.add(
    { what: 'follow the clock', everyMs: 1000 },
    async () => {
      await followJump()
      catchUp()
      if (performance.now() - savedAt < SAVE_MS) return
      savedAt = performance.now()
      await save(db)
    }
  )

  return {
    check,
    /**
     * The steady time: the wall clock, except that it never goes back, restarts included,
     * and follows a jump of days only when the new time has held for a day of running.
     */
    now,
    /** The steady time, but never the same twice. */
    stamp: () => (lastStamp = Math.max(now(), lastStamp + 1)),
    lastStamp: () => lastStamp,
    /** Whether the wall clock has jumped ahead by days, and is not believed yet. */
    isAhead: () => Date.now() - now() >= DAY_MS,
    /** A stored wall time beyond this was written by a clock that was ahead. */
    horizon: () => Math.max(now(), Date.now()) + 2 * SAVE_MS,
    /** A recent wall time as steady time. */
    toSteady: (wallTime) => wallTime + now() - Date.now(),
    /** The moment to count an age up to, when that age deletes something. */
    async expiryTime() {
      await check()
      return Math.min(now(), Date.now())
    },
    /** The `clockPeriod` of an event that started at this wall time. */
    periodOf: (wallTime) =>
      inDoubt() &&
      Date.now() - wallTime < performance.now() - period.since + 60_000
        ? period.id
        : null
  }
}
