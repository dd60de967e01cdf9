// What there is to run. A job is `{name, command, cwd?, env?}`, and takes one place in the queue.
import { existsSync, readdirSync, statSync } from 'node:fs'
import { join, relative, resolve, sep } from 'node:path'
import { ROOT } from '../programs.js'

const node = process.execPath
const APP = join(ROOT, 'app')
const FILE_LIMIT_MS = 20 * 60_000
const JEST_SHARDS = 2

/** The test files at or under these paths. */
const testsIn = (...paths) =>
  paths
    .filter((path) => existsSync(join(ROOT, path)))
    .flatMap((path) =>
      statSync(join(ROOT, path)).isDirectory()
        ? readdirSync(join(ROOT, path), { recursive: true })
            .sort()
            .map((name) => join(path, name))
        : [path]
    )
    .filter((path) => /\.test\.js$/.test(path) && !/node_modules/.test(path))

const nodeTest = (file) => ({
  name: file,
  command: [
    node,
    '--test',
    `--test-timeout=${FILE_LIMIT_MS}`,
    '--test-reporter=./scripts/test/nodeReporter.js',
    file
  ],
  // Extra authorities double the start of every Node process. Only .ci/ downloads anything.
  env: file.startsWith('.ci') ? {} : { NODE_EXTRA_CA_CERTS: undefined }
})

const jest = (name, ...options) => ({
  name,
  cwd: APP,
  command: [
    node,
    join(ROOT, 'node_modules/jest/bin/jest.js'),
    '--maxWorkers=1',
    '--reporters=default',
    '--reporters=../scripts/test/jestReporter.cjs',
    ...options
  ]
})

/** The script prepares something, then runs a short queue of its own. */
const under = (script, name, ...wanted) => ({
  name,
  command: ['bash', script, 'npm', 'test', '--', ...wanted],
  env: { TEST_JOBS: '2' }
})

// The queue takes them in this order, so that long jobs start early and short ones fill the end.
const SUITES = {
  node24: () => [
    under(
      '.ci/node24.sh',
      'Node 24',
      'server',
      'parts',
      'tests/main-job.test.js'
    )
  ],
  stores: () => [under('.ci/stores.sh', 'PostgreSQL and S3', 'server')],
  system: () => testsIn('.ci/tests').map(nodeTest),
  app: () =>
    Array.from({ length: JEST_SHARDS }, (_, index) =>
      jest(`app, part ${index + 1}`, `--shard=${index + 1}/${JEST_SHARDS}`)
    ),
  native: () =>
    ['android', 'ios'].map((platform) => ({
      name: `${platform} bundle`,
      command: [node, 'app/scripts/check-native.mjs', platform]
    })),
  journeys: () => longestFirst(testsIn('tests')).map(nodeTest),
  lint: () => [{ name: 'lint', command: ['npm', 'run', 'lint'] }],
  parts: () =>
    longestFirst(testsIn('camera', 'protocol', 'cli', 'player', 'scripts')).map(
      nodeTest
    ),
  server: () => longestFirst(testsIn('server')).map(nodeTest)
}

/** A file's size is a fair guess at how long it takes, except for these. */
const SLOW = /(upload-faults|groups|keyboard|launcher|film|decode)\.test\.js$/

function longestFirst(files) {
  const guess = (file) =>
    statSync(join(ROOT, file)).size * (SLOW.test(file) ? 100 : 1)
  return files.sort((a, b) => guess(b) - guess(a))
}

export const SUITE_NAMES = ['all', ...Object.keys(SUITES)]
/** The others need root, or programs beyond those that the product needs. */
export const DEFAULT_SUITES = ['app', 'native', 'journeys', 'parts', 'server']

/** The jobs of some suites, folders and files, each once. */
export function jobsFor(wanted) {
  const suites = Object.keys(SUITES).filter(
    (name) => wanted.includes(name) || wanted.includes('all')
  )
  const files = testsIn(
    ...wanted
      .filter((name) => !SUITE_NAMES.includes(name))
      .map((path) => relative(ROOT, resolve(process.env.INIT_CWD ?? '', path)))
  )
  const inApp = files.filter((file) => file.startsWith(`app${sep}`))
  const jobs = [
    ...suites.flatMap((name) => SUITES[name]()),
    ...files.filter((file) => !inApp.includes(file)).map(nodeTest),
    ...(inApp.length
      ? [
          jest(
            'app',
            '--runTestsByPath',
            ...inApp.map((file) => join(ROOT, file))
          )
        ]
      : [])
  ]
  return [...new Map(jobs.map((job) => [job.name, job])).values()]
}
