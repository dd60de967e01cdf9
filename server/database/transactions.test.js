import assert from 'node:assert/strict'
import test from 'node:test'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { testStores } from '../testing.js'
import { openDatabase } from './index.js'

async function open(t) {
  const { database = ':memory:' } = await testStores()
  const db = await openDatabase({ database })
  t.after(() => db.destroy())
  return db
}

const names = (db) => db.selectFrom('meta').select('name').execute()
const add = (db, name) =>
  db.insertInto('meta').values({ name, value: '' }).execute()

test(
  'a forgotten trx is an immediate error',
  { timeout: 30_000 },
  async (t) => {
    const db = await open(t)
    for (const forgetful of [
      () => names(db),
      () => db.transaction().execute(names)
    ])
      await assert.rejects(
        db.transaction().execute(async (trx) => {
          await add(trx, 'undone')
          await forgetful()
        }),
        /query with its trx/
      )
    assert.deepEqual(await names(db), [])
  }
)

test('other callers, and work left for afterwards, may use db', async (t) => {
  const db = await open(t)
  let finish, afterwards
  const finished = new Promise((resolve) => (finish = resolve))
  const transaction = db.transaction().execute(async (trx) => {
    await add(trx, 'first')
    afterwards = finished.then(() => names(db))
    await nextTurn()
  })
  await Promise.all([transaction, nextTurn().then(() => add(db, 'second'))])
  finish()
  assert.equal((await afterwards).length, 2)
})
