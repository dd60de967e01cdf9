import { createHash } from 'node:crypto'
import {
  existsSync,
  readFileSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync
} from 'node:fs'
import { join } from 'node:path'
import { brotliCompressSync, constants, gzipSync } from 'node:zlib'
import { ROOT, printStep, fail, npm } from './programs.js'

const SOURCES = [
  'app/src',
  'app/public',
  'app/index.html',
  'app/index.web.js',
  'app/vite.config.mjs',
  'protocol',
  'package-lock.json'
]
const DIST = join(ROOT, 'app/dist')
const STAMP = join(ROOT, '.cache/web-app')

const filesIn = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesIn(join(path, name)))
    : [path]

function fingerprint() {
  const hash = createHash('sha256')
  for (const file of SOURCES.flatMap((source) => filesIn(join(ROOT, source))))
    if (!file.endsWith('.test.js')) hash.update(file).update(readFileSync(file))
  return hash.digest('hex')
}

// Done once here, so that the server spends no time on it.
function compress(file) {
  const bytes = readFileSync(file)
  writeFileSync(`${file}.gz`, gzipSync(bytes))
  writeFileSync(
    `${file}.br`,
    brotliCompressSync(bytes, {
      params: { [constants.BROTLI_PARAM_QUALITY]: 9 }
    })
  )
}

export function buildWebApp() {
  const wanted = fingerprint()
  if (
    existsSync(join(DIST, 'index.html')) &&
    existsSync(STAMP) &&
    readFileSync(STAMP, 'utf8') === wanted
  )
    return
  printStep('Building the browser app')
  // Built aside, so that neither a running server nor a second build meets half an app.
  const draft = join(ROOT, `.cache/web-app-${process.pid}`)
  const build = ['run', 'build:web', '-w', 'app', '--global=false']
  // Progress goes to standard error, because `npm pack` prints its result on standard output.
  if (!npm([...build, '--', '--outDir', draft], { stdio: ['ignore', 2, 2] }))
    fail('The browser app did not build. The cause is above.')
  filesIn(draft)
    .filter((file) => /\.(js|css)$/.test(file))
    .forEach(compress)
  rmSync(DIST, { recursive: true, force: true })
  renameSync(draft, DIST)
  writeFileSync(STAMP, wanted)
}
