import { randomBytes } from 'node:crypto'
import { newId } from '../ids.js'

const MAX_SESSIONS = 50
const MAX_IDLE_MS = 90 * 86_400_000
const LAST_SEEN_STEP_MS = 60_000

const select = (db) =>
  db.selectFrom('sessions').select(['id', 'userId', 'lastSeen'])

export const sessionById = (db, id) =>
  select(db).where('id', '=', id).executeTakeFirst()

const noteUse = (db, clock, ids) =>
  db
    .updateTable('sessions')
    .set({ lastSeen: clock.now() })
    .where('id', 'in', ['', ...ids])
    .execute()

export async function findSession({ db, vault, clock, log }, token) {
  const session = await select(db)
    .where('tokenHash', '=', vault.hash('session', token))
    .executeTakeFirst()
  if (!session || clock.now() - session.lastSeen < LAST_SEEN_STEP_MS)
    return session
  if ((await clock.expiryTime()) - session.lastSeen > MAX_IDLE_MS)
    return undefined
  await noteUse(db, clock, [session.id]).catch((error) =>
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
  const recent = trx
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('lastSeen', 'desc')
    .limit(MAX_SESSIONS - 1)
  await trx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'not in', recent)
    .execute()
  await trx
    .insertInto('sessions')
    .values({
      id: newId(),
      userId,
      tokenHash: vault.hash('session', token),
      deviceLabel: vault.seal(deviceLabel || 'Unknown device'),
      lastSeen: Date.now()
    })
    .execute()
  return token
}

/** Call after a user's sessions change: ended ones lose their sockets and streams. */
export async function sessionsChanged({ access, phones }, userId) {
  await access.recheck([userId])
  phones.changed([userId], ['sessions'])
}
