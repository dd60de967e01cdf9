// What there is to run. A job is `{name, command, files?, cwd?, env?}`, and takes one place in the queue.
import { existsSync, readFileSync, readdirSync, statSync } from 'node:fs'
import { delimiter, join, relative, resolve, sep } from 'node:path'
import { ROOT } from '../programs.js'

const node = process.execPath
const APP = join(ROOT, 'app')
const FILE_LIMIT_MS = 20 * 60_000
const PLATFORMS = ['ios', 'android']

// Node 20 spends a quarter of a short process on optimising code that is about to end.
const OPTIMISE_LATER = process.version.startsWith('v20.')
  ? ['--interrupt-budget=2000000']
  : []
// Babel and React make much short-lived garbage, which is cheaper to collect seldom.
const FOR_BABEL = [
  ...OPTIMISE_LATER,
  '--min-semi-space-size=64',
  '--max-semi-space-size=64'
]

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
  files: [file],
  command: [
    node,
    ...OPTIMISE_LATER,
    '--test',
    `--test-timeout=${FILE_LIMIT_MS}`,
    '--test-reporter=./scripts/test/nodeReporter.js',
    file
  ],
  // Extra authorities double the start of every Node process. Only .ci/ downloads anything.
  env: file.startsWith('.ci') ? {} : { NODE_EXTRA_CA_CERTS: undefined }
})

/** A file's size is a fair guess at how long it takes, except for these. */
const SLOW =
  /(upload-faults|practice|groups|keyboard|routeTable|model|launcher|film|decode)\.test\.js$/
const lengthOf = (file) =>
  statSync(join(ROOT, file)).size * (SLOW.test(file) ? 100 : 1)

/** Fake timers, variables, and hooks or waits outside any test would reach other files' tests. */
const needsOwnProcess = (file) =>
  /'setTimeout'|process\.env|^(before|after|await|const .* = await)/m.test(
    readFileSync(join(ROOT, file), 'utf8')
  )

function together(files) {
  if (files.length === 1) return nodeTest(files[0])
  const { command, env } = nodeTest('scripts/test/together.js')
  return {
    name: `${files[0]} and ${files.length - 1} more`,
    files,
    command,
    env: { ...env, TEST_FILES: files.join(delimiter) }
  }
}

/**
 * Loading the server or starting Chromium costs more than many a file's tests, so files
 * share a process, up to `bytes` of them. The longest jobs come first.
 */
function inBatches(files, bytes) {
  const total = (batch) => batch.reduce((sum, file) => sum + lengthOf(file), 0)
  const alone = files.filter(needsOwnProcess)
  const batches = []
  for (const file of files.filter((each) => !alone.includes(each))) {
    const withRoom = batches.find((batch) => total([...batch, file]) <= bytes)
    if (withRoom) withRoom.push(file)
    else batches.push([file])
  }
  return [...batches, ...alone.map((file) => [file])]
    .sort((a, b) => total(b) - total(a))
    .map(together)
}

const jest = (name, ...options) => ({
  name,
  cwd: APP,
  command: [
    node,
    ...FOR_BABEL,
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
    PLATFORMS.map((platform) =>
      jest(`app as ${platform}`, `--selectProjects=${platform}`)
    ),
  native: () =>
    PLATFORMS.map((platform) => ({
      name: `${platform} bundle`,
      command: [node, ...FOR_BABEL, 'app/scripts/check-native.mjs', platform]
    })),
  journeys: () => inBatches(testsIn('tests'), 8000),
  lint: () => [{ name: 'lint', command: ['npm', 'run', 'lint'] }],
  parts: () =>
    inBatches(
      testsIn('camera', 'protocol', 'cli', 'player', 'scripts'),
      25_000
    ),
  server: () => inBatches(testsIn('server'), 50_000)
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
  const ofSuites = suites.flatMap((name) => SUITES[name]())
  const taken = [...inApp, ...ofSuites.flatMap((job) => job.files ?? [])]
  return [
    ...ofSuites,
    ...[...new Set(files)]
      .filter((file) => !taken.includes(file))
      .map(nodeTest),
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
}
