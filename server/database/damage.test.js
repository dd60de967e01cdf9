import assert from 'node:assert/strict'
import { cp, open, rm, truncate } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import Database from 'better-sqlite3'
import { sql } from 'kysely'
import { recordingLog } from '../../camera/testing/index.js'
import { ROOT, tempFolder } from '../../tests/support/processes.js'
import { openHome } from '../home.js'
import { startTestServer } from '../testing.js'
import { sqlitePath } from './index.js'

async function zeroPage(file, page) {
  const handle = await open(file, 'r+')
  await handle.write(Buffer.alloc(4096), 0, 4096, (page - 1) * 4096)
  await handle.close()
}

/** A stopped home, and where the first page of its users lies. */
async function stoppedHome(t) {
  const server = await startTestServer(t, { database: undefined })
  await server.user()
  await server.close()
  const { db, close } = await openHome(server.settings)
  const { rows } =
    await sql`select rootpage from sqlite_master where name = 'users'`.execute(
      db
    )
  await close()
  const start = () => openHome(server.settings).then((home) => home.close())
  return { start, file: sqlitePath(server.data), page: rows[0].rootpage }
}

test('an emptied or removed database is refused, and no new home begins', async (t) => {
  const { start, file } = await stoppedHome(t)
  for (const lose of [truncate, rm]) {
    await lose(file)
    await assert.rejects(
      start(),
      /smartcam.db is missing or empty.*smartcam restore/
    )
  }
})

test('one zeroed page is refused at the start', async (t) => {
  const { start, file, page } = await stoppedHome(t)
  await zeroPage(file, page)
  await assert.rejects(start(), /smartcam.db is damaged.*smartcam restore/)
})

test('an upgrade that fails part-way leaves the database as it was', async (t) => {
  const data = await tempFolder(t)
  await cp(join(ROOT, 'tests/fixtures/format-1/data'), data, {
    recursive: true
  })
  const database = new Database(sqlitePath(data))
  t.after(() => database.close())
  const schema = () => database.prepare('select sql from sqlite_master').all()
  database.exec('create table deletedEvents (inTheWay)')
  const before = schema()
  await assert.rejects(openHome({ data }), /already exists/)
  assert.deepEqual(schema(), before)
})

test('damage that appears while the server runs turns /health to 503', async (t) => {
  const server = await startTestServer(t, {
    database: undefined,
    log: recordingLog()
  })
  const user = await server.user()
  const run = (text) => sql.raw(text).execute(server.parts.db)
  const { rows } = await run(
    "select rootpage from sqlite_master where name = 'users'"
  )
  await run('pragma wal_checkpoint(truncate)')
  await zeroPage(sqlitePath(server.data), rows[0].rootpage)
  await run('pragma shrink_memory')
  assert.equal((await user.get('/account')).status, 500)
  const { status, body } = await server.get('/health')
  assert.equal(status, 503)
  assert.match(body.message, /damaged.*restore/)
})
