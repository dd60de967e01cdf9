import assert from 'node:assert/strict'
import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { describe, test } from 'node:test'
import pg from 'pg'
import { recordingLog } from '../../camera/testing/index.js'
import { lockHome } from '../lock.js'
import { testStores } from '../testing.js'
import { openDatabase } from './index.js'
import { connectionOptions } from './postgres.js'

const skip = !process.env.SMARTCAM_TEST_DATABASE
const log = recordingLog()

/** A way to the database that `cut()` silences without closing, as a pulled cable does. */
async function startCable(t, database) {
  const url = new URL(database)
  const { port, hostname } = url
  const sockets = []
  const cable = createServer((near) => {
    const far = connect(port, hostname)
    for (const socket of [near, far])
      sockets.push(socket.on('error', log.debug))
    near.pipe(far, { end: false }).pipe(near, { end: false })
  })
  await once(cable.listen(0, '127.0.0.1'), 'listening')
  t.after(() => {
    cable.close()
    for (const socket of sockets) socket.destroy()
  })
  url.port = cable.address().port
  return {
    database: url.href,
    cut: () => sockets.forEach((socket) => socket.unpipe())
  }
}

test('off this machine TLS is verified, unless the URL says otherwise', () => {
  const tlsOf = (url) => new pg.Client(connectionOptions(url)).ssl
  assert.deepEqual(tlsOf('postgres://db.invalid/x'), { host: 'db.invalid' })
  for (const url of [
    'postgres://db.invalid/x?sslmode=disable',
    'postgres://localhost/x',
    'postgres://[::1]/x',
    'postgres:///x?host=/run/postgresql'
  ])
    assert.equal(tlsOf(url), false, url)
})

describe('on PostgreSQL', { skip, concurrency: true, timeout: 120_000 }, () => {
  test('a database elsewhere that offers no TLS is refused, with the remedy', async () => {
    const url = new URL((await testStores()).database)
    // This spelling of loopback counts as another machine.
    url.hostname = '127.1'
    await assert.rejects(
      openDatabase({ database: url.href, log }).then((db) => db.destroy()),
      /verified TLS.*sslmode=disable/
    )
  })

  test('a link that is cut in a transaction holds up no later one', async (t) => {
    const cable = await startCable(t, (await testStores()).database)
    const db = await openDatabase({ database: cable.database, log })
    t.after(() => db.destroy())
    const read = (trx) => trx.selectFrom('meta').selectAll().execute()
    let next
    const wasCut = new Promise((resolve) => (next = resolve))
    const stuck = db.transaction().execute((trx) => {
      next(cable.cut())
      return read(trx)
    })
    await wasCut
    assert.deepEqual(await db.transaction().execute(read), [])
    await assert.rejects(stuck)
    assert.deepEqual(await db.transaction().execute(read), [])
  })

  test('a database takes one server at a time, and one that was cut off gives way', async (t) => {
    const { database } = await testStores()
    const cable = await startCable(t, database)
    let onLost
    const lost = new Promise((resolve) => (onLost = resolve))
    t.after(await lockHome({ database: cable.database, log }, onLost))
    await assert.rejects(lockHome({ database, log }), /already running/)
    cable.cut()
    t.after(await lockHome({ database, log }))
    await lost
  })
})
