// An alert that none of a person's devices has shown is forwarded: by mail, or to their
// alert address. `alerts.mailAt` and `alerts.addressAt` say when each is due.
import { presentUser, userById } from '../accounts/users.js'
import {
  findRow,
  findValues,
  matching,
  saveRow,
  updateRows
} from '../database/rows.js'
import { allowance } from '../messages/budget.js'
import { SendError } from '../messages/errors.js'
import { sendMail } from '../messages/mail.js'
import { sendToAddress } from '../messages/posting.js'
import { addressOf } from './addresses.js'
import { isUrgent } from './letters.js'

const MINUTE_MS = 60_000
const GIVE_UP_MS = 24 * 60 * MINUTE_MS
const DUE_COLUMNS = { mail: 'mailAt', address: 'addressAt' }
const FRESH_STATE = {
  problem: null,
  failures: 0,
  retryAt: 0,
  ordinaryFullAt: 0,
  urgentFullAt: 0
}

/** Doubles with each failure. A refused password that is tried often gets the account locked. */
function pauseAfter(failures, { permanent }) {
  const [first, longest] = permanent ? [30, 8 * 60] : [1, 15]
  return Math.min(first * 2 ** failures, longest) * MINUTE_MS
}

export function createForwarding({
  config,
  db,
  vault,
  clock,
  mailServer,
  letters,
  phones,
  chores,
  log
}) {
  const underWay = new Set()

  /** The allowance that lets this mail go soonest. An urgent one may use either. */
  async function mailTurn(state, items, { dailyLimit }) {
    const { people } = await db
      .selectFrom('users')
      .select((eb) => eb.fn.countAll().as('people'))
      .where('emailAlerts', '=', 1)
      .executeTakeFirst()
    const now = clock.now()
    return (items.some(isUrgent) ? ['urgent', 'ordinary'] : ['ordinary'])
      .map((kind) => {
        const { readyAt, spend } = allowance(kind, dailyLimit, people || 1)
        const column = `${kind}FullAt`
        return {
          readyAt: Math.max(now, readyAt(state[column])),
          spent: { [column]: spend(state[column], now) }
        }
      })
      .reduce((best, turn) => (turn.readyAt < best.readyAt ? turn : best))
  }

  /** Each gives `{readyAt, spent, send}` for these items, or nothing if the person has no such channel. */
  const channels = {
    async mail(user, items, state) {
      const settings = mailServer.settings()
      const { email } = presentUser(vault, user)
      return (
        user.emailAlerts &&
        !user.unconfirmedHash &&
        settings &&
        email && {
          ...(await mailTurn(state, items, settings)),
          send: async () =>
            sendMail(settings, email, await letters.mail(user, items))
        }
      )
    },
    async address(user, items) {
      const address =
        user.addressAlerts && (await addressOf(db, vault, user.id))
      return (
        address && {
          readyAt: 0,
          send: async () =>
            sendToAddress(address, await letters.post(user, items))
        }
      )
    }
  }

  async function saveState(key, state, changes) {
    if (Object.entries(changes).every(([name, value]) => state[name] === value))
      return
    await saveRow(db, 'forwarding', key, changes)
    if (changes.problem !== state.problem)
      phones.changed([key.userId], ['account'])
  }

  /** Sends all of a person's waiting alerts as one message. Gives the time to try again, or null when done. */
  async function tryToSend(key, alerts) {
    const user = await userById(db, key.userId)
    const fresh = alerts.filter(
      ({ alertedAt }) => clock.now() - alertedAt < GIVE_UP_MS
    )
    const items = user ? await letters.itemsFor(user.id, fresh) : []
    const state = (await findRow(db, 'forwarding', key)) ?? FRESH_STATE
    const turn =
      items.length > 0 && (await channels[key.channel](user, items, state))
    if (!turn) return null
    const readyAt = Math.max(turn.readyAt, state.retryAt)
    if (readyAt > clock.now()) return readyAt
    try {
      await turn.send()
    } catch (error) {
      if (!(error instanceof SendError)) throw error
      log.warn(`An alert waits: ${error.message}`)
      const retryAt = clock.now() + pauseAfter(state.failures, error)
      await saveState(key, state, {
        problem: error.message,
        failures: state.failures + 1,
        retryAt
      })
      return retryAt
    }
    await saveState(key, state, {
      problem: null,
      failures: 0,
      retryAt: 0,
      ...turn.spent
    })
    return null
  }

  async function forward(key) {
    const column = DUE_COLUMNS[key.channel]
    const waiting = (query) =>
      query.where('userId', '=', key.userId).where(column, 'is not', null)
    const alerts = await waiting(db.selectFrom('alerts').selectAll()).execute()
    if (!alerts.length) return
    alerts.sort((a, b) => a.alertedAt - b.alertedAt)
    const dueAt = await tryToSend(key, alerts).catch((error) => {
      log.warn(`Could not forward an alert: ${error.message}`)
      return clock.now() + MINUTE_MS
    })
    // An alert that was raised or updated meanwhile keeps its own due time.
    await waiting(db.updateTable('alerts'))
      .where('alertedAt', '<=', alerts.at(-1).alertedAt)
      .set({ [column]: dueAt })
      .execute()
  }

  const run = chores.add(
    { what: 'forward alerts', everyMs: 500 },
    async (signal) => {
      for (const [channel, column] of Object.entries(DUE_COLUMNS)) {
        const due = await db
          .selectFrom('alerts')
          .select('userId')
          .distinct()
          .where(column, '<=', clock.now())
          .execute()
        // Not awaited, so that one silent server holds up nobody else's alerts.
        for (const { userId } of due) {
          const name = `${channel} ${userId}`
          if (underWay.has(name)) continue
          underWay.add(name)
          forward({ userId, channel })
            .catch(
              (error) =>
                signal.aborted ||
                log.warn(`Could not forward an alert: ${error.message}`)
            )
            .finally(() => underWay.delete(name))
        }
      }
    }
  )

  return {
    /** The columns that make an alert due on the recipient's channels. It is never put off beyond `earlier`'s. */
    dueTimes({ emailAlerts, addressAlerts }, earlier = {}) {
      const at = clock.now() + config.confirmWaitMs
      return {
        mailAt: emailAlerts ? Math.min(at, earlier.mailAt ?? at) : null,
        addressAt: addressAlerts ? Math.min(at, earlier.addressAt ?? at) : null
      }
    },

    /** A device has shown these alerts. A test alert is forwarded all the same. */
    async confirm({ id, userId }, alertIds) {
      const own = { id: alertIds, userId }
      const known = await db.transaction().execute(async (trx) => {
        if (!(await findRow(trx, 'alerts', own))) return false
        if (!(await userById(trx, userId))?.forwardAll)
          await matching(trx.updateTable('alerts'), own)
            .where('kind', '!=', 'test')
            .set({ mailAt: null, addressAt: null })
            .execute()
        await updateRows(trx, 'sessions', { id }, { lastAlertAt: Date.now() })
        return true
      })
      if (known) phones.changed([userId], ['sessions'])
    },

    /** Why forwarding last failed, for a `channel` and a `userId` or anyone; or null. */
    async problem(key) {
      const problems = await findValues(db, 'forwarding', 'problem', key)
      return problems.find(Boolean) ?? null
    },

    /** Ends the pause after a failure, for a `channel`, a `userId` or both. */
    async retryNow(key) {
      const paused = await matching(db.updateTable('forwarding'), key)
        .where('failures', '>', 0)
        .set({ problem: null, failures: 0, retryAt: 0 })
        .returning(['userId', 'channel'])
        .execute()
      for (const { userId, channel } of paused) {
        await db
          .updateTable('alerts')
          .set({ [DUE_COLUMNS[channel]]: clock.now() })
          .where('userId', '=', userId)
          .where(DUE_COLUMNS[channel], 'is not', null)
          .execute()
        phones.changed([userId], ['account'])
      }
      run()
    }
  }
}
