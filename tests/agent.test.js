import assert from 'node:assert/strict'
import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { createReplyDecoder, sealSetup, setupWav } from '#protocol'
import { fromPcm } from '../camera/media/pcm.js'
import { filmCode } from '../camera/testing/codes.js'
import { HOME, OLD, scriptNmcli } from '../camera/testing/network.js'
import {
  ffmpeg,
  runSmartcam,
  startHome,
  stillScene,
  tempFolder,
  until
} from './support/index.js'

const LONGEST = {
  ssid: '🏠'.repeat(8),
  password: '0123456789abcdef'.repeat(4),
  security: 'WPA2'
}
const OPEN = { ssid: 'Shed-IoT', password: '', security: '' }
const AWKWARD = {
  ssid: 'Orchard ',
  password: ' oak;T:elm,"ash"\\7 ',
  security: 'WPA2'
}

/** A real agent on a scripted NetworkManager, with a picture that the test can change. */
async function arrange(t) {
  const home = await startHome(t)
  const owner = await home.user()
  const nmcli = await scriptNmcli(t, [HOME, LONGEST, OPEN, AWKWARD])
  const folder = await tempFolder(t)
  const speaker = join(folder, 'speaker.wav')
  const scene = await stillScene(t)
  const agent = await home.agent({
    source: scene.source,
    speaker,
    wifi: undefined,
    env: nmcli.env
  })
  await agent.program.waitFor(/Connected to/)

  async function pair(details) {
    const pairing = await owner.ok.post('/pairings')
    const { token, key } = pairing
    const listed = () =>
      until(
        async () => (await owner.ok.get(`/pairings/${token}`)).cameras.length
      ).catch((cause) => {
        throw new Error(`The camera did not report:\n${agent.program.output}`, {
          cause
        })
      })
    const bind = () =>
      listed().then(() =>
        owner.ok.post('/cameras/bind', { serial: agent.serial, token })
      )
    return { bytes: sealSetup({ ...pairing, ...details }), key, listed, bind }
  }

  async function show(details) {
    const pairing = await pair(details)
    await scene.show(await filmCode(t, pairing.bytes))
    return pairing
  }

  /** Restarts the agent with a microphone that hears the tone, in stereo after some silence. */
  async function play(details, sampleRate) {
    const pairing = await pair(details)
    const mic = join(folder, 'mic.wav')
    await agent.program.stop()
    await writeFile(join(folder, 'tone.wav'), setupWav(pairing.bytes))
    await ffmpeg(
      ['-i', join(folder, 'tone.wav'), '-af', 'adelay=3000'],
      ['-ar', sampleRate, '-ac', 2, mic]
    )
    await agent.start({ mic }).waitFor(/Connected to/)
    return pairing
  }

  const says = ({ key }, status) =>
    until(async () => {
      const decoder = createReplyDecoder(16_000, { key })
      const samples = fromPcm(
        Buffer.concat([
          (await readFile(speaker)).subarray(44),
          Buffer.alloc(16_000)
        ])
      )
      let reply = decoder.push(samples)
      while (reply && reply.status !== status)
        reply = decoder.push(new Float32Array())
      return reply
    })

  const isOn = ({ ssid, password }) =>
    until(
      () => nmcli.ssid() === ssid && (nmcli.active().psk ?? '') === password
    )

  async function pressButton() {
    await agent.program.waitFor(/camera was added/)
    agent.program.output = ''
    agent.program.child.kill('SIGUSR2')
    await agent.program.waitFor(/Pairing mode is on/)
  }

  return { home, owner, agent, nmcli, show, play, says, isOn, pressButton }
}

test('by QR: a wrong password is said aloud, and every kind of network arrives unchanged', async (t) => {
  const { agent, nmcli, show, says, isOn, pressButton } = await arrange(t)
  const wrong = await show({ ...HOME, password: 'not-the-password' })
  await says(wrong, 'heard')
  await says(wrong, 'wrong-password')
  await isOn(OLD)

  const ids = new Set()
  for (const network of [LONGEST, AWKWARD, OPEN]) {
    ids.add((await (await show(network)).bind()).id)
    await isOn(network)
    assert.ok(
      !network.password || !agent.program.output.includes(network.password)
    )
    await pressButton()
  }
  assert.equal(ids.size, 1)

  await agent.program.stop()
  await agent.start().waitFor(/Connected to/)
  assert.deepEqual(
    [nmcli.ssid(), nmcli.ssids()],
    [OPEN.ssid, [OLD.ssid, OPEN.ssid]]
  )
})

test('by sound: the longest details at 44.1 kHz, and an open network at 16 kHz', async (t) => {
  const { owner, agent, play, says, isOn } = await arrange(t)
  for (const [network, sampleRate] of [
    [LONGEST, 44_100],
    [OPEN, 16_000]
  ]) {
    const pairing = await play(network, sampleRate)
    await says(pairing, 'heard')
    const { id } = await pairing.bind()
    await agent.program.waitFor(/camera was added/)
    await isOn(network)
    await owner.ok.delete(`/cameras/${id}?keepEvents=false`)
    await agent.program.waitFor(/Unbound/)
  }
})

test('a killed camera goes back to its network, and one reset while away forgets its own', async (t) => {
  const { owner, agent, nmcli, show, isOn } = await arrange(t)
  await (await show(OPEN)).listed()
  await agent.program.stop('SIGKILL')
  assert.equal(nmcli.ssid(), OPEN.ssid)
  agent.start()
  await isOn(OLD)

  const { id } = await (await show(HOME)).bind()
  await agent.program.waitFor(/camera was added/)
  await owner.ok.post(`/cameras/${id}/restart`)
  await agent.program.waitFor(/Restarting[^]*Connected to/)
  assert.equal(
    (await until(() => owner.ok.get(`/cameras/${id}/snapshot`))).readUInt16BE(),
    0xffd8
  )

  await agent.program.stop()
  await owner.ok.post(`/cameras/${id}/factory-reset?keepEvents=false`)
  await agent.start().waitFor(/network was forgotten/)
  assert.deepEqual(nmcli.ssids(), [OLD.ssid])
  assert.match(agent.program.output, /Pairing mode is on/)
})

test('a damaged identity file ends the agent with one line', async (t) => {
  const identity = join(await tempFolder(t), 'camera.json')
  await writeFile(identity, '{"serial":')
  const { code, output } = await runSmartcam(t, [
    'camera',
    '--identity',
    identity,
    '--source',
    'any.mp4'
  ])
  assert.equal(code, 1)
  assert.match(output, /^The identity file .* is damaged.*smartcam enroll.*\n$/)
})
