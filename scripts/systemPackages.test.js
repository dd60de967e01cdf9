// A machine with nothing on PATH but scripted programs, which note how they were called.
import assert from 'node:assert/strict'
import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { startProgram, tempFolder } from '../tests/support/processes.js'

const STEPS = new URL('steps.js', import.meta.url)
const DEBIAN = { 'apt-get': '', sudo: '"$@"', env: 'shift; "$@"' }
const INSTALL = 'apt-get install -y --no-install-recommends ffmpeg'

/** Runs a step as `uid`. With `typed`, there is a terminal, and that is typed into it. */
async function setUp(
  t,
  { step = 'installFfmpeg', programs = DEBIAN, uid = 0, typed, env }
) {
  const folder = await tempFolder(t)
  const record = join(folder, 'calls')
  await writeFile(record, '')
  for (const [name, script] of Object.entries(programs))
    await writeFile(
      join(folder, name),
      `#!/bin/sh\necho ${name} "$@" >> '${record}'\n${script}\n`,
      { mode: 0o755 }
    )
  const program = startProgram(
    t,
    process.execPath,
    [
      '--input-type=module',
      '--eval',
      `process.getuid = () => ${uid}
       process.stdin.isTTY = ${typed !== undefined}
       await (await import('${STEPS}')).${step}()`
    ],
    {
      stdio: 'pipe',
      env: { PATH: folder, FFMPEG_PATH: '', CHROMIUM_PATH: '', ...env }
    }
  )
  program.child.stdin.end(typed)
  const code = await program.finished()
  const calls = (await readFile(record, 'utf8')).split('\n').filter(Boolean)
  return { code, calls, output: program.output }
}

test('a program that is there is left alone', async (t) => {
  assert.deepEqual(await setUp(t, { programs: { ...DEBIAN, ffmpeg: '' } }), {
    code: 0,
    calls: [],
    output: ''
  })
})

test('root installs without a question or sudo', async (t) => {
  const { code, calls, output } = await setUp(t, {})
  assert.deepEqual(
    [code, calls[0], calls.at(-1)],
    [0, 'apt-get update', INSTALL]
  )
  assert.doesNotMatch(output, /y\/N/)
})

test('anyone else sees the command, and a yes runs it with sudo', async (t) => {
  const { code, calls, output } = await setUp(t, { uid: 1000, typed: ' Yes\n' })
  assert.match(output, /Run "sudo apt-get update; sudo .* ffmpeg"\? \[y\/N\]/)
  assert.deepEqual(
    [code, calls[0], calls.at(-1)],
    [0, 'sudo apt-get update', INSTALL]
  )
})

for (const [name, typed] of [
  ['a no', 'n\n'],
  ['Enter alone', '\n'],
  ['Ctrl-D', ''],
  ['no terminal', undefined]
])
  test(`with ${name}, nothing runs and the command is printed`, async (t) => {
    const { code, calls, output } = await setUp(t, { uid: 1000, typed })
    assert.deepEqual([code, calls], [1, []])
    assert.match(output, /ffmpeg is missing. Install it with: sudo apt-get/)
  })

test('without sudo, the command is left to root', async (t) => {
  const { code, calls, output } = await setUp(t, {
    programs: { 'apt-get': '' },
    uid: 1000,
    typed: 'y\n'
  })
  assert.deepEqual([code, calls], [1, []])
  assert.match(output, /As root, run: apt-get update/)
})

test('a stale package source does not stop the installation', async (t) => {
  const programs = { ...DEBIAN, 'apt-get': '[ "$1" != update ]' }
  const { code, calls } = await setUp(t, { programs })
  assert.deepEqual([code, calls.at(-1)], [0, INSTALL])
})

test('a failed installation and an unknown system each say what to do', async (t) => {
  for (const [programs, message] of [
    [{ ...DEBIAN, 'apt-get': 'exit 100' }, /Try it by hand: apt-get/],
    [{}, /no known package manager is here. Install ffmpeg/]
  ]) {
    const { code, output } = await setUp(t, { programs })
    assert.equal(code, 1)
    assert.match(output, message)
  }
})

test('each manager is asked in its own words, and Homebrew without sudo', async (t) => {
  for (const [manager, uid, call] of [
    ['dnf', 0, 'dnf install -y ffmpeg'],
    ['pacman', 0, 'pacman -S --needed --noconfirm ffmpeg'],
    ['apk', 0, 'apk add ffmpeg'],
    ['brew', 501, 'brew install ffmpeg']
  ]) {
    const { code, calls } = await setUp(t, { programs: { [manager]: '' }, uid })
    assert.deepEqual([code, calls], [0, [call]])
  }
})

test('Chromium is installed the same way', async (t) => {
  const { code, calls } = await setUp(t, { step: 'installChromium' })
  assert.deepEqual(
    [code, calls.at(-1)],
    [0, INSTALL.replace('ffmpeg', 'chromium')]
  )
})

test('a variable that names no program is reported, and nothing is installed', async (t) => {
  for (const [step, variable] of [
    ['installFfmpeg', 'FFMPEG_PATH'],
    ['installChromium', 'CHROMIUM_PATH']
  ]) {
    const { code, calls, output } = await setUp(t, {
      step,
      env: { [variable]: await tempFolder(t) }
    })
    assert.deepEqual([code, calls], [1, []])
    assert.match(output, new RegExp(`${variable} names .* not a program`))
  }
})
