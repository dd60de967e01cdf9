import { readdirSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { join } from 'node:path'
import { ROOT, announce, fail, npm, run } from './run.js'
import { installMediaMtx, setUpTests } from './steps.js'

const testsIn = (...folders) =>
  folders.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true })
      .filter((name) => name.endsWith('.test.js'))
      .sort()
      .map((name) => join(folder, name))
  )

const nodeTest = (files, concurrency) =>
  run(process.execPath, [
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${Math.max(1, concurrency)}`,
    ...files
  ])

const cores = availableParallelism()
const SUITES = {
  parts: () =>
    nodeTest(
      testsIn('protocol', 'camera', 'player', 'cli', 'scripts'),
      cores - 1
    ),
  server: () => nodeTest(testsIn('server'), cores - 1),
  app: () => npm(['test', '-w', 'app']),
  native: () => npm(['run', 'check:native', '-w', 'app']),
  // Each runs a browser, a server and cameras in real time, so it gets two cores.
  journeys: () => nodeTest(testsIn('tests'), Math.floor(cores / 2)),
  // These need root, or programs beyond those that the product needs.
  system: () => nodeTest(testsIn('.ci/tests'), 1)
}

const chosen =
  process.argv.length > 2
    ? process.argv.slice(2)
    : Object.keys(SUITES).filter((name) => name !== 'system')
if (!chosen.every((name) => name in SUITES))
  fail(`The suites are: ${Object.keys(SUITES).join(', ')}.`)

await setUpTests()
installMediaMtx()
const failed = chosen.filter((name) => {
  announce(`Testing: ${name}`)
  return !SUITES[name]()
})
if (failed.length) fail(`\nFailed: ${failed.join(', ')}`)
