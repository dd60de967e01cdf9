import { randomBytes } from 'node:crypto'
import { insertRows, keepLatest, updateRows } from '../database/rows.js'
import { newId } from '../ids.js'

const MAX_SESSIONS = 50
const KEPT_AT_SIGN_IN = { by: 'lastSeen', count: MAX_SESSIONS - 1 }
const MAX_IDLE_MS = 90 * 86_400_000
const LAST_SEEN_STEP_MS = 60_000

const select = (db) =>
  db.selectFrom('sessions').select(['id', 'userId', 'lastSeen'])

export const sessionById = (db, id) =>
  select(db).where('id', '=', id).executeTakeFirst()

const noteUse = (db, clock, id) =>
  updateRows(db, 'sessions', { id }, { lastSeen: clock.now() })

export async function findSession({ db, vault, clock, log }, token) {
  const session = await select(db)
    .where('tokenHash', '=', vault.hash('session', token))
    .executeTakeFirst()
  if (!session || clock.now() - session.lastSeen < LAST_SEEN_STEP_MS)
    return session
  if ((await clock.expiryTime()) - session.lastSeen > MAX_IDLE_MS)
    return undefined
  await noteUse(db, clock, session.id).catch((error) =>
    log.warn(`Could not note a session's use: ${error.message}`)
  )
  return session
}

/** Deletes the sessions that have ended for lack of use. An open socket counts as use. */
export const endIdleSessions = ({ db, clock, access, phones, chores }) =>
  chores.add({ what: 'end unused sessions', everyMs: 3_600_000 }, async () => {
    await noteUse(db, clock, phones.sessionIds())
    const ended = await db
      .deleteFrom('sessions')
      .where('lastSeen', '<', (await clock.expiryTime()) - MAX_IDLE_MS)
      .returning('userId')
      .execute()
    for (const { userId } of ended)
      await sessionsChanged({ access, phones }, userId)
  })

/** Returns the token, which is stored only as a hash. The longest unused session makes way. */
export async function createSession(trx, vault, userId, deviceLabel) {
  const token = randomBytes(32).toString('base64url')
  await keepLatest(trx, 'sessions', { userId }, KEPT_AT_SIGN_IN)
  await insertRows(trx, 'sessions', {
    id: newId(),
    userId,
    tokenHash: vault.hash('session', token),
    deviceLabel: vault.seal(deviceLabel || 'Unknown device'),
    lastSeen: Date.now()
  })
  return token
}

/** Call after a user's sessions change: ended ones lose their sockets and streams. */
export async function sessionsChanged({ access, phones }, userId) {
  await access.recheck([userId])
  phones.changed([userId], ['sessions'])
}
