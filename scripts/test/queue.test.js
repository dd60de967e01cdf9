import assert from 'node:assert/strict'
import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { until } from '../../server/testing.js'
import { tempFolder } from '../../tests/support/processes.js'
import { runJobs } from './queue.js'
import { DEFAULT_SUITES, jobsFor } from './suites.js'

const script = (name, code) => ({
  name,
  command: [process.execPath, '--eval', code]
})

test('each failure is counted by name and shows its output, also one outside any test', async (t) => {
  const file = join(await tempFolder(t), 'mixed.test.js')
  await writeFile(
    file,
    `const test = require('node:test')
     test('good', () => {})
     test('left out', { skip: true }, () => {})
     test('bad', () => { throw new Error('the cause') })`
  )
  const log = t.mock.method(console, 'log', () => {})
  const results = await runJobs([
    { ...jobsFor([file])[0], name: 'mixed' },
    script('quiet', 'console.log("of no interest")'),
    script('crash', 'process.exit(3)')
  ])

  assert.deepEqual(
    results.map(({ name, outcome }) => `${name}: ${outcome}`).sort(),
    [
      'crash (ended with 3): failed',
      'mixed > bad: failed',
      'mixed > good: passed',
      'mixed > left out: skipped',
      'quiet: passed'
    ]
  )
  const printed = log.mock.calls.map((call) => call.arguments).join('\n')
  assert.match(printed, /the cause/)
  assert.doesNotMatch(printed, /of no interest/)
})

test('a program that a job leaves running is ended', async (t) => {
  const file = join(await tempFolder(t), 'ended')
  t.mock.method(console, 'log', () => {})
  const leftover = `trap 'echo yes >"$0"; exit' TERM; : >"$0"; sleep 600 & wait`
  await runJobs([
    {
      name: 'careless',
      command: [
        ...['sh', '-c'],
        `(${leftover}) & until [ -e "$0" ]; do sleep 0.05; done`,
        file
      ]
    }
  ])
  await until(async () => (await readFile(file, 'utf8')) === 'yes\n')
})

test('a file runs once, however often it is named', () => {
  const self = 'scripts/test/queue.test.js'
  const names = jobsFor([...DEFAULT_SUITES, import.meta.dirname]).map(
    ({ name }) => name
  )
  assert.deepEqual(
    names.filter((name) => name === self),
    [self]
  )
  assert.deepEqual(jobsFor(['no/such.test.js']), [])
})
