import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { readdir, realpath, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { args } from '../../camera/media/ffmpeg.js'
import {
  ROOT,
  openApp,
  startProgram,
  tempFolder
} from '../../tests/support/index.js'
import { doMainJob } from '../../tests/support/mainJob.js'
import { sh } from './support.js'

// As in a user's own shell, without what `npm test` has put in the environment.
const env = {
  ...Object.fromEntries(
    Object.keys(process.env)
      .filter((name) => /^(npm_|SMARTCAM_)/.test(name))
      .map((name) => [name, undefined])
  ),
  // Unoptimised, SQLite compiles in a fraction of the time.
  CFLAGS: '-O0',
  CXXFLAGS: '-O0'
}

async function npm(t, cwd, ...args) {
  const program = startProgram(t, 'npm', [...args, '--prefer-offline'], {
    cwd,
    env
  })
  assert.equal(await program.finished(), 0, program.output)
}

const NEEDED = [
  'app/dist/index.html',
  'camera/detect/weights/nanodet.bin',
  'camera/detect/weights/NOTICE.txt',
  'deploy/smartcam-server.service',
  'docs/guide/install.md'
]

async function holdsTheProduct(folder) {
  const files = (await readdir(folder, { recursive: true })).filter(
    (name) => !name.startsWith('node_modules')
  )
  assert.deepEqual(
    NEEDED.filter((name) => !files.includes(name)),
    []
  )
  assert.deepEqual(
    files.filter((name) => /\.test\.js$|testing|\.(env|key|tgz)$/.test(name)),
    []
  )
}

async function runsTheMainJob(t, smartcam, packages) {
  await holdsTheProduct(join(await realpath(smartcam), '../..'))
  const installed = await readdir(packages)
  assert.deepEqual(
    installed.filter((name) => /^(react|expo|vite|metro)/.test(name)),
    []
  )
  const server = startProgram(
    t,
    smartcam,
    ['serve', '--practice', '--port', '0'],
    { cwd: await tempFolder(t), env }
  )
  const [, url] = await server.waitFor(/Open (\S+)\/app\//)
  await doMainJob(await openApp(t, { url }), server)
  assert.doesNotMatch(server.output, /WARN|ERROR/)
}

/** A repository of the files as they are now, whether or not they are committed. */
async function commitTree(t) {
  const repository = join(await tempFolder(t), 'smartcam.git')
  sh('git', 'init', '--quiet', '--bare', repository)
  const options = args`-C ${ROOT} --git-dir ${repository} --work-tree . -c user.name=Test -c user.email=test@example.com`
  sh('git', ...options, 'add', '--all')
  sh('git', ...options, 'commit', '--quiet', '--message', 'The tree under test')
  return repository
}

test("npm pack's file installs globally and runs the main job", async (t) => {
  const folder = await tempFolder(t)
  await npm(t, ROOT, 'pack', '--pack-destination', folder)
  const [file] = await readdir(folder)
  await npm(t, folder, 'install', '--global', '--prefix', folder, `./${file}`)
  await runsTheMainJob(
    t,
    join(folder, 'bin/smartcam'),
    join(folder, 'lib/node_modules/smartcam/node_modules')
  )
})

test('a git URL installs into an empty project and runs the main job', async (t) => {
  const folder = await tempFolder(t)
  await writeFile(join(folder, 'package.json'), '{}')
  await npm(t, folder, 'install', `git+file://${await commitTree(t)}`)
  await runsTheMainJob(
    t,
    join(folder, 'node_modules/.bin/smartcam'),
    join(folder, 'node_modules')
  )
})

test('systemd accepts the units', () => {
  const units = ['server.service', 'camera.service', 'setup-code.path'].map(
    (name) => join(ROOT, `deploy/smartcam-${name}`)
  )
  const { status, stderr } = spawnSync(
    'systemd-analyze',
    ['verify', ...units],
    { encoding: 'utf8' }
  )
  assert.deepEqual(
    [status, stderr.split('\n').filter((line) => line.includes('smartcam'))],
    [0, []]
  )
})
