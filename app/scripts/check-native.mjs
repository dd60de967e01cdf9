// Everything about the phone builds that can be checked without Xcode or the Android SDK.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

const APP = fileURLToPath(new URL('..', import.meta.url))
const { resolve } = createRequire(import.meta.url)
const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'))

const HERMESC = join(
  dirname(resolve('hermes-compiler/package.json')),
  'hermesc',
  { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[
    process.platform
  ],
  'hermesc'
)
const NOT_FOR_PHONES =
  /node_modules\/(miragejs|pretender)\/|\/src\/testing\/|\/app\/src\/.*\.(test|web)\.js$/

const run = (program, args) =>
  execFileSync(program, args, {
    cwd: APP,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1'
    }
  })

/** Returns the bundle's path and the files that went into it. */
function bundle(platform) {
  const folder = join(APP, 'build', platform)
  const path = join(folder, 'index.js')
  mkdirSync(folder, { recursive: true })
  run(process.execPath, [
    ...process.execArgv,
    resolve('expo/bin/cli'),
    'export:embed',
    `--platform=${platform}`,
    ...['--dev', 'false', '--minify', 'false'],
    '--entry-file=index.js',
    // Every further worker would warm Babel up again.
    '--max-workers=1',
    `--bundle-output=${path}`,
    `--sourcemap-output=${path}.map`,
    `--assets-dest=${folder}`
  ])
  return {
    path,
    sources: readJson(`${path}.map`).sources.map((source) =>
      source.replaceAll('\\', '/')
    )
  }
}

function checkSources(sources) {
  assert.ok(
    sources.some((source) => source.endsWith('/src/push/socketChannel.js')),
    'The real PushChannel is not in the bundle'
  )
  assert.deepEqual(
    sources.filter((source) => NOT_FOR_PHONES.test(source)),
    [],
    'The release bundle holds stand-ins, tests or browser code'
  )
}

/** The packages that Gradle or CocoaPods would link, by the commands that they run. */
function linkedPackages(platform) {
  const ask = (command) =>
    JSON.parse(
      run(process.execPath, [
        resolve('expo/bin/autolinking'),
        command,
        '--json',
        '--platform',
        platform
      ])
    )
  return [
    ...Object.keys(ask('react-native-config').dependencies),
    ...ask('resolve').modules.map(({ packageName }) => packageName)
  ]
}

function hasNativeCode(name, platform) {
  const folder = [APP, join(APP, '..')]
    .map((root) => join(root, 'node_modules', name))
    .find(existsSync)
  if (platform === 'android')
    return ['build.gradle', 'build.gradle.kts'].some((file) =>
      existsSync(join(folder, 'android', file))
    )
  return [folder, join(folder, 'ios')]
    .filter(existsSync)
    .some((place) =>
      readdirSync(place).some((file) => file.endsWith('.podspec'))
    )
}

function checkLinking(platform) {
  const linked = linkedPackages(platform)
  const native = Object.keys(
    readJson(join(APP, 'package.json')).dependencies
  ).filter((name) => name !== 'react-native' && hasNativeCode(name, platform))
  assert.ok(
    native.includes('@notifee/react-native'),
    'No native library was found'
  )
  assert.deepEqual(
    native.filter((name) => !linked.includes(name)),
    [],
    'Autolinking misses native libraries'
  )
  return native.length
}

const chosen = process.argv.slice(2)
for (const platform of chosen.length ? chosen : ['android', 'ios']) {
  console.log(
    `${platform}: ${checkLinking(platform)} native libraries are linked`
  )
  const { path, sources } = bundle(platform)
  checkSources(sources)
  console.log(
    `${platform}: bundled ${sources.length} modules, with no stand-in among them`
  )
  const bytecode = path.replace(/js$/, 'hbc')
  // Optimising would take six times as long, and the language is checked either way.
  run(HERMESC, ['-O0', '-w', '-emit-binary', '-out', bytecode, path])
  console.log(`${platform}: the bundle compiles to Hermes bytecode`)
}
