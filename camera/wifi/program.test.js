import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import test from 'node:test'
import { recordingLog, tempFolder, writeProgram } from '../testing/index.js'
import { createWifi } from './index.js'

const SCRIPT = `input=$(cat); printf '%s\\n' "$1$input" | tee -a "$0.calls"
case $input in *missing*) exit 2;; *wrong*) exit 3;; *broken*) exit 9;; esac`
const network = (ssid) => ({ ssid, password: ' pear;"tree"\\9 ' })
const line = (ssid) => JSON.stringify(network(ssid))

async function board(t) {
  const program = await writeProgram(t, SCRIPT)
  const options = { folder: await tempFolder(t), log: recordingLog() }
  const boot = () => createWifi(program, options)
  const calls = async () =>
    (await readFile(`${program}.calls`, 'utf8')).trimEnd().split('\n')
  return { wifi: await boot(), boot, calls, ...options }
}

test("the exit code is the outcome, and the program's output is not logged", async (t) => {
  const { wifi, log } = await board(t)
  const outcomes = []
  for (const ssid of ['fine', 'missing', 'wrong', 'broken'])
    outcomes.push(await wifi.join(network(ssid)))
  assert.deepEqual(outcomes, [
    'joined',
    'not-found',
    'wrong-password',
    'unreachable'
  ])
  assert.doesNotMatch(log.text, /pear/)
})

test('going back runs it with the former details, after a crash too', async (t) => {
  const { wifi, boot, calls } = await board(t)
  await wifi.join(network('first'))
  await wifi.keep()
  await wifi.join(network('second'))
  await (await boot()).revert()
  await (await boot()).revert()
  assert.deepEqual(await calls(), [
    line('first'),
    line('second'),
    line('first')
  ])
})

test('it is told to forget after a refused first join, and after a reset', async (t) => {
  const { wifi, calls } = await board(t)
  await wifi.join(network('first'))
  await wifi.revert()
  await wifi.join(network('second'))
  await wifi.keep()
  await wifi.forget()
  assert.deepEqual(await calls(), [
    line('first'),
    'forget',
    line('second'),
    'forget'
  ])
})

test('a program that does not exist is refused at the start', () =>
  assert.rejects(
    createWifi('./no-such-program', {}),
    /not a program that can be run/
  ))
