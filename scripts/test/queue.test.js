import assert from 'node:assert/strict'
import { readFile, writeFile } from 'node:fs/promises'
import { delimiter, join } from 'node:path'
import test from 'node:test'
import { until } from '../../server/testing.js'
import { ROOT, tempFolder } from '../../tests/support/processes.js'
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

test('the batches of a suite hold each of its files', () => {
  const filesOf = (name) =>
    jobsFor([name])
      .flatMap(({ files }) => files)
      .sort()
  assert.ok(filesOf('journeys').length > jobsFor(['journeys']).length)
  assert.deepEqual(filesOf('journeys'), filesOf(join(ROOT, 'tests')))
})

test('a batch runs every file, also after one that fails', async (t) => {
  const folder = await tempFolder(t)
  const files = ['bad', 'good'].map((name) => join(folder, `${name}.cjs`))
  await writeFile(files[0], "require('node:test')('bad', () => missing())")
  await writeFile(files[1], "require('node:test')('good', () => {})")
  t.mock.method(console, 'log', () => {})
  const { command } = jobsFor(['server']).find((job) => job.files.length > 1)
  const env = { TEST_FILES: files.join(delimiter) }
  // A job that runs alone would print its failure.
  const results = await runJobs([
    { name: 'both', command, env },
    script('other', '0')
  ])
  assert.deepEqual(
    results.filter(({ name }) => name !== 'other'),
    [
      { name: 'both > bad', outcome: 'failed' },
      { name: 'both > good', outcome: 'passed' }
    ]
  )
})

test('a file runs once, however often it is named', () => {
  const self = 'scripts/test/queue.test.js'
  const names = jobsFor([...DEFAULT_SUITES, import.meta.dirname]).flatMap(
    ({ files }) => files
  )
  assert.deepEqual(
    names.filter((name) => name === self),
    [self]
  )
  assert.deepEqual(jobsFor(['no/such.test.js']), [])
})
