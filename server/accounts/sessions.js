import { randomBytes } from 'node:crypto'
import { newId } from '../ids.js'

const MAX_SESSIONS = 50
const LAST_SEEN_STEP_MS = 60_000

const select = (db) =>
  db.selectFrom('sessions').select(['id', 'userId', 'lastSeen'])

export const sessionById = (db, id) =>
  select(db).where('id', '=', id).executeTakeFirst()

export async function findSession({ db, vault, log }, token) {
  const session = await select(db)
    .where('tokenHash', '=', vault.hash('session', token))
    .executeTakeFirst()
  if (session && Date.now() - session.lastSeen > LAST_SEEN_STEP_MS)
    await db
      .updateTable('sessions')
      .set({ lastSeen: Date.now() })
      .where('id', '=', session.id)
      .execute()
      .catch((error) =>
        log.warn(`Could not note a session's use: ${error.message}`)
      )
  return session
}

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
