import assert from 'node:assert/strict'
import { EventEmitter } from 'node:events'
import { readFile } from 'node:fs/promises'
import test from 'node:test'
import { DEFAULT_SETTINGS } from '#protocol'
import { recordingLog, writeProgram } from '../testing/index.js'
import { createHook } from './hook.js'
import { applySettings } from './settings.js'

test("settings reach the media, and each change of a light runs the board's hook once", async (t) => {
  const program = await writeProgram(t, 'echo "$1 $2" >> "$0.calls"')
  const link = Object.assign(new EventEmitter(), { state: null })
  const setup = Object.assign(new EventEmitter(), { pairing: true })
  const media = Object.assign(new EventEmitter(), {
    night: false,
    configure: t.mock.fn()
  })
  const applied = applySettings({
    link,
    media,
    setup,
    hook: await createHook(program, recordingLog())
  })

  setup.emit('pairing', (setup.pairing = false))
  link.state = {
    binding: {
      settings: {
        ...DEFAULT_SETTINGS,
        rotation: 180,
        volume: 5,
        indicatorLight: false
      }
    }
  }
  link.emit('state')
  media.emit('night', (media.night = true))
  await applied.stop()

  assert.deepEqual(media.configure.mock.calls.at(-1).arguments, [
    { rotation: 180, nightVision: 'auto', volume: 5, shape: 'auto' }
  ])
  assert.equal(
    await readFile(`${program}.calls`, 'utf8'),
    'light blink\ninfrared off\nlight on\nlight off\ninfrared on\ninfrared off\n'
  )
})

test('a failing hook is logged, and a missing one is refused at the start', async (t) => {
  const log = recordingLog()
  await (
    await createHook(await writeProgram(t, 'exit 7'), log)
  ).set('light', 'on')
  assert.match(log.text, /light on.* ended with 7/)
  await assert.rejects(
    createHook('./no-such-hook', log),
    /not a program that can be run/
  )
})
