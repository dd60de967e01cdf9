import { AsyncLocalStorage } from 'node:async_hooks'
import { Kysely } from 'kysely'

/**
 * A Kysely whose `db` throws when it is used inside one of its own transactions.
 * Such a query would wait for the transaction, which waits for the query.
 */
export function guardedKysely({ dialect, log }) {
  const context = new AsyncLocalStorage()
  const driver = dialect.createDriver()
  const acquire = driver.acquireConnection.bind(driver)
  driver.acquireConnection = async () => {
    if (context.getStore()?.open)
      throw new Error('Inside a transaction, query with its trx, not with db')
    return acquire()
  }
  dialect.createDriver = () => driver

  const db = new Kysely({ dialect, log })
  const begin = db.transaction.bind(db)
  db.transaction = () => ({
    execute: (work) =>
      begin().execute(async (trx) => {
        // Timers that `work` starts inherit the context, and may use db once it has ended.
        const transaction = { open: true }
        try {
          return await context.run(transaction, work, trx)
        } finally {
          transaction.open = false
        }
      })
  })
  return db
}
