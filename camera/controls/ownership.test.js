import assert from 'node:assert/strict'
import { EventEmitter } from 'node:events'
import { readFile, rm, writeFile } from 'node:fs/promises'
import test from 'node:test'
import {
  defer,
  HOME,
  recordingLog,
  tempFolder,
  until,
  writeProgram
} from '../testing/index.js'
import { createWifi } from '../wifi/index.js'
import { followOwnership } from './ownership.js'

const SCRIPT = `echo "\${1:-join}" >> "$0.calls"; ! [ "$1" = forget -a -e "$0.stuck" ]`

/** A camera on a network, whose Wi-Fi program fails to forget until `mend()`. It has been reset. */
async function resetCamera(t) {
  const program = await writeProgram(t, SCRIPT)
  await writeFile(`${program}.stuck`, '')
  const [folder, log] = [await tempFolder(t), recordingLog()]
  const link = Object.assign(new EventEmitter(), { ask: async () => ({}) })
  const calls = async () =>
    (await readFile(`${program}.calls`, 'utf8')).trim().split('\n')

  async function boot() {
    const wifi = await createWifi(program, { folder, log })
    const setup = { beginPairing() {} }
    const events = { delivered() {} }
    const { stop } = followOwnership({ link, events, wifi, setup, folder, log })
    defer(t, stop)
    return { wifi, stop }
  }

  const camera = await boot()
  await camera.wifi.join(HOME)
  await camera.wifi.keep()
  link.emit('state', { binding: null, factoryReset: true })
  await until(() => /forgotten|try again/.test(log.text))
  return {
    ...camera,
    boot,
    calls,
    mend: () => rm(`${program}.stuck`),
    isForgotten: () => log.text.includes('was forgotten')
  }
}

test('a network that could not be forgotten is tried again', async (t) => {
  const { mend, isForgotten } = await resetCamera(t)
  assert.equal(isForgotten(), false)
  await mend()
  await until(isForgotten)
})

test('it stays pending across a restart', async (t) => {
  const { stop, boot, calls, mend, isForgotten } = await resetCamera(t)
  await stop()
  await mend()
  const before = await calls()
  await boot()
  await until(isForgotten)
  assert.deepEqual(await calls(), [...before, 'forget'])
})

test("trying again never drops the next owner's network", async (t) => {
  const { wifi, calls, mend, isForgotten } = await resetCamera(t)
  await wifi.join({ ssid: 'Next owner', password: '' })
  await wifi.keep()
  await mend()
  await until(isForgotten)
  assert.equal((await calls()).at(-1), 'join')
})
