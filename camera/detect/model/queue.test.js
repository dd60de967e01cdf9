import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createQueue } from './queue.js'

/** A queue on a clock of its own, whose jobs each take 100 ms. */
function start(t) {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'] })
  t.mock.method(performance, 'now', () => Date.now())
  const enqueue = createQueue()
  const started = []
  const run = (name, urgent) =>
    enqueue(
      () => {
        started.push(name)
        return new Promise((resolve) => setTimeout(resolve, 100))
      },
      () => urgent
    )
  async function keepAsking(name, urgent) {
    for (;;) await run(name, urgent)
  }
  async function pass(ms) {
    for (let passed = 0; passed < ms; passed += 50) {
      t.mock.timers.tick(50)
      await new Promise(setImmediate)
    }
  }
  return { enqueue, started, run, keepAsking, pass }
}

test('cameras take turns, and an urgent one goes next', async (t) => {
  const { started, run, keepAsking, pass } = start(t)
  for (const name of 'abc') keepAsking(name, false)
  await pass(50)
  run('!', true)
  await pass(100)
  assert.equal(started.join(''), 'a!')
  await pass(2000)
  assert.equal(started.join('').slice(0, 8), 'a!bcabca')
})

test('a job that becomes urgent while it waits goes next', async (t) => {
  const { enqueue, started, run, pass } = start(t)
  for (const name of 'abc') run(name, false)
  let urgent = false
  enqueue(
    async () => started.push('!'),
    () => urgent
  )
  await pass(50)
  urgent = true
  await pass(1000)
  assert.equal(started.join(''), 'a!bc')
})

test('eight cameras with routine movement leave the processor free most of the time', async (t) => {
  const { started, keepAsking, pass } = start(t)
  for (const name of 'abcdefgh') keepAsking(name, false)
  await pass(6000)
  assert.equal(new Set(started).size, 8)
  assert.ok(started.length <= 22, `${started.length} jobs`)
})

test('cameras that are always urgent starve no other', async (t) => {
  const { started, run, keepAsking, pass } = start(t)
  for (const name of 'ab') keepAsking(name, true)
  run('c', false)
  await pass(4500)
  assert.ok(started.includes('c'))
})

test('a job that fails holds up no other', async (t) => {
  const { enqueue } = start(t)
  const failing = enqueue(
    () => Promise.reject(new Error('no')),
    () => false
  )
  const next = enqueue(
    async () => 'done',
    () => false
  )
  await assert.rejects(failing, /no/)
  assert.equal(await next, 'done')
})
