import { DiagnosticsBody } from '#protocol'
import { insertRows, keepLatest } from '../database/rows.js'
import { createLimit } from '../http/limits.js'
import { route } from '../http/route.js'
import { isoTime, newId } from '../ids.js'

const KEPT_PER_USER = { by: 'createdAt', count: 100 }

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
      await insertRows(db, 'diagnostics', {
        id: newId(),
        userId,
        report: vault.seal(JSON.stringify(body)),
        createdAt: Date.now()
      })
      await keepLatest(db, 'diagnostics', { userId }, KEPT_PER_USER)
    }
  )
}
