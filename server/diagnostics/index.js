import { DiagnosticsBody } from '#protocol'
import { createLimit } from '../http/limits.js'
import { route } from '../http/route.js'
import { isoTime, newId } from '../ids.js'

const KEPT_PER_USER = 100

/** Crash reports that users agreed to send, newest first. */
export async function listDiagnostics({ db, vault }) {
  const rows = await db
    .selectFrom('diagnostics')
    .selectAll()
    .orderBy('createdAt', 'desc')
    .execute()
  return rows.map(({ userId, createdAt, report }) => ({
    at: isoTime(createdAt),
    userId,
    ...JSON.parse(vault.open(report))
  }))
}

export function addDiagnosticsRoutes(app, { db, vault }) {
  const reports = createLimit({
    max: 60,
    seconds: 3600,
    what: 'crash reports'
  })

  app.post(
    '/diagnostics',
    route('user', 'Store a crash report', { body: DiagnosticsBody }),
    async ({ session: { userId }, body }) => {
      await reports.take(userId)
      await db
        .insertInto('diagnostics')
        .values({
          id: newId(),
          userId,
          report: vault.seal(JSON.stringify(body)),
          createdAt: Date.now()
        })
        .execute()
      const recent = db
        .selectFrom('diagnostics')
        .select('id')
        .where('userId', '=', userId)
        .orderBy('createdAt', 'desc')
        .limit(KEPT_PER_USER)
      await db
        .deleteFrom('diagnostics')
        .where('userId', '=', userId)
        .where('id', 'not in', recent)
        .execute()
    }
  )
}
