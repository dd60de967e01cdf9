// Setup by sound with nothing simulated in between: the agent's ALSA devices and Chromium's own
// microphone and loudspeaker meet in a PulseAudio of the test's own.
import assert from 'node:assert/strict'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { soundWav } from '#protocol'
import { generateNoise } from '../../bench/sound/noises.js'
import { AIR_RATE, fromDb, scaled } from '../../bench/sound/signal.js'
import { scriptedWifi, startStockAgent } from '../../tests/setup/cameras.js'
import {
  answerGreeting,
  HOUSE,
  nameCamera,
  passwordField,
  seesOnline
} from '../../tests/setup/screens.js'
import {
  button,
  launchBrowser,
  openApp,
  shown,
  startHome,
  startProgram,
  tempFolder
} from '../../tests/support/index.js'

const MISTYPED = { ...HOUSE, password: 'tulip-river-24' }

/** A room with music in it, where every microphone hears every loudspeaker. Programs enter it with the `env` that this gives. */
async function startRoom(t) {
  const folder = await tempFolder(t)
  const [socket, music] = ['socket', 'music.wav'].map((name) =>
    join(folder, name)
  )
  const modules = [
    'null-sink sink_name=room rate=48000 norewinds=1',
    // Chromium does not take a monitor for a microphone.
    'remap-source master=room.monitor source_name=microphone',
    `native-protocol-unix socket=${socket} auth-anonymous=1`
  ]
  const env = { PULSE_SERVER: `unix:${socket}`, PULSE_SOURCE: 'microphone' }
  await startProgram(
    t,
    'pulseaudio',
    [
      ...['-n', '--exit-idle-time=-1', '--use-pid-file=no', '--log-level=info'],
      ...modules.map((module) => `--load=module-${module}`)
    ],
    {
      env: {
        HOME: folder,
        XDG_RUNTIME_DIR: folder,
        DBUS_SESSION_BUS_ADDRESS: 'disabled:'
      }
    }
  ).waitFor(/Daemon startup complete/)

  const samples = scaled(generateNoise('music', 10, 1), fromDb(-26))
  await writeFile(music, soundWav({ samples, sampleRate: AIR_RATE }))
  const loop = ['-stream_loop', '-1', '-i', music, '-f', 'alsa', 'pulse']
  startProgram(t, 'ffmpeg', ['-v', 'error', ...loop], { env })
  return env
}

/** Runs in the page. Notes how each microphone was opened; some phones filter it whatever they are asked. */
function watchMicrophone(alwaysFilters) {
  const { getUserMedia } = MediaDevices.prototype
  MediaDevices.prototype.getUserMedia = async function (wanted) {
    const stream = await getUserMedia.call(
      this,
      alwaysFilters ? { audio: true } : wanted
    )
    window.top.microphone = stream.getAudioTracks()[0].getSettings()
    return stream
  }
}

test('a stock camera is added through real sound devices', async (t) => {
  const [env, home] = await Promise.all([startRoom(t), startHome(t)])
  const user = await home.user()
  const browser = await launchBrowser(t, [], {
    env: { ...process.env, ...env },
    ignoreDefaultArgs: ['--mute-audio', '--use-fake-device-for-media-stream']
  })

  async function addCamera(t, { alwaysFilters }) {
    const wifi = await scriptedWifi(t, HOUSE)
    const { program } = await startStockAgent(t, await tempFolder(t), {
      mic: 'pulse',
      speaker: 'pulse',
      wifi: wifi.path,
      env
    })
    const [, name] = await program.waitFor(/Camera (\w{4}) waits/)
    const page = await openApp(t, home, { user, browser })
    await page.addInitScript(watchMicrophone, alwaysFilters)
    await page.reload()
    await button(page, 'Add camera').click()
    await shown(page, `Camera ${name} is here`)
    const microphone = await page.evaluate(() => window.microphone)
    assert.equal(microphone.echoCancellation, alwaysFilters)
    assert.equal(microphone.noiseSuppression, alwaysFilters)

    // Only the camera's reply can tell the page of this.
    await answerGreeting(page, MISTYPED)
    await shown(page, 'The Wi-Fi password is wrong')

    await passwordField(page).fill(HOUSE.password)
    await button(page, 'Retry').click()
    await nameCamera(page, name)
    await seesOnline(page, name)
    assert.deepEqual(await wifi.tried(), [MISTYPED, HOUSE])
  }

  await t.test('the page turns the microphone’s filters off', (t) =>
    addCamera(t, { alwaysFilters: false })
  )
  await t.test('the phone cancels echoes and suppresses noise anyway', (t) =>
    addCamera(t, { alwaysFilters: true })
  )
})
