import assert from 'node:assert/strict'
import test from 'node:test'
import { keepRunning, retry } from './retry.js'

/** Makes every pause end at once, and gives the list of their lengths. */
function recordPauses(t) {
  const pauses = []
  t.mock.method(globalThis, 'setTimeout', (resume, ms) => {
    pauses.push(ms)
    setImmediate(resume)
  })
  return pauses
}

test('pauses double up to the longest, whatever the kind of error', async (t) => {
  const pauses = recordPauses(t)
  const errors = [new TypeError('a'), new Error('a'), new Error('b')]
  const heard = []
  const result = await retry(
    () => {
      if (errors.length) throw errors.shift()
      return 'done'
    },
    {
      firstPauseMs: 10,
      longestPauseMs: 30,
      onFailure: ({ message }, isNew) => heard.push([message, isNew])
    }
  )
  assert.equal(result, 'done')
  assert.deepEqual(pauses, [10, 20, 30])
  assert.deepEqual(heard, [
    ['a', true],
    ['a', false],
    ['b', true]
  ])
})

test('an abort ends the pause', async () => {
  const control = new AbortController()
  const tries = retry(() => Promise.reject(new Error('no')), {
    firstPauseMs: 1e6,
    longestPauseMs: 1e6,
    signal: control.signal,
    onFailure: () => setImmediate(() => control.abort())
  })
  await assert.rejects(tries, { name: 'AbortError' })
})

test('pauses start short again after a steady run, and a refused error ends the runs', async (t) => {
  const pauses = recordPauses(t)
  const runs = ['fail', 'fail', 'steady', 'fail', 'end', 'fail', 'fatal']
  const { ended } = keepRunning(
    async (_signal, markSteady) => {
      const kind = runs.shift()
      if (kind === 'steady') markSteady()
      if (kind !== 'end') throw new Error(kind)
    },
    { firstPauseMs: 10, shouldRetry: ({ message }) => message !== 'fatal' }
  )
  assert.equal((await ended).message, 'fatal')
  assert.deepEqual(pauses, [10, 20, 10, 20, 10])
})

test('stop waits for the run that it ends', async () => {
  let finished = false
  const running = keepRunning(async (signal) => {
    await new Promise((resolve) => signal.addEventListener('abort', resolve))
    await new Promise(setImmediate)
    finished = true
  })
  assert.equal(await running.stop(), null)
  assert.ok(finished)
})
