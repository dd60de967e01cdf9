import assert from 'node:assert/strict'
import test from 'node:test'
import Database from 'better-sqlite3'
import { reuseStatements } from './sqlite.js'

function open(t) {
  const database = new Database(':memory:')
  t.after(() => database.close())
  reuseStatements(database)
  return database
}

test('a statement in use stays, while one long unused makes way', (t) => {
  const database = open(t)
  const [often, once] = ['select -1', 'select -2'].map(database.prepare)
  for (let n = 0; n < 1000; n++) {
    assert.equal(database.prepare(`select ${n} as n`).get().n, n)
    assert.equal(database.prepare('select -1'), often)
  }
  assert.notEqual(database.prepare('select -2'), once)
})

test('a kept statement follows a migration', (t) => {
  const database = open(t)
  const rows = () => database.prepare('select * from things').all()
  database.exec('create table things (a); insert into things values (1)')
  assert.deepEqual(rows(), [{ a: 1 }])
  database.exec('alter table things add column b default 2')
  assert.deepEqual(rows(), [{ a: 1, b: 2 }])
})
