import assert from 'node:assert/strict'
import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import {
  defer,
  HOME,
  OLD,
  recordingLog,
  scriptNmcli,
  tempFolder
} from '../testing/index.js'
import { createWifi } from './index.js'
import { createNmcliWifi } from './nmcli.js'

async function machine(t, networks, more) {
  const nmcli = await scriptNmcli(t, networks, more)
  const { PATH } = process.env
  Object.assign(process.env, nmcli.env)
  defer(t, () => (process.env.PATH = PATH))
  const options = { folder: await tempFolder(t), log: recordingLog() }
  const boot = (how) => createWifi(how, options)
  return { ...nmcli, ...options, boot, wifi: await boot() }
}

const NETWORKS = {
  open: { ssid: 'Shed-IoT', password: '', security: '' },
  'enhanced open': { ssid: 'Cafe', password: '', security: 'OWE' },
  hidden: { ...HOME, hidden: true },
  'WPA3 only': { ssid: 'New', password: 'short', security: 'WPA3' },
  'hidden WPA3': { ...HOME, security: 'WPA3', hidden: true },
  longest: {
    ssid: '🏠'.repeat(8),
    password: '0123456789abcdef'.repeat(4),
    security: 'WPA1 WPA2'
  },
  spaced: {
    ssid: 'Orchard ',
    password: ' pear tree 9 ',
    security: 'WPA2 WPA3'
  },
  punctuated: {
    ssid: '$(id):\\',
    password: 'oak;T:elm,"ash"\\7 é',
    security: 'WPA2'
  }
}

for (const [kind, network] of Object.entries(NETWORKS)) {
  test(`joins and keeps a network: ${kind}`, async (t) => {
    const { wifi, boot, active, world, folder, log } = await machine(t, [
      network
    ])
    assert.equal(await wifi.join(network), 'joined')
    await wifi.keep()
    await (await boot()).revert()
    assert.equal(active()['wifi.ssid'], network.ssid)
    assert.equal(active().psk ?? '', network.password)
    assert.equal(active()['connection.autoconnect'], 'yes')
    assert.equal(
      active()['wifi-sec.wps-method'],
      network.security ? 'disabled' : undefined
    )

    const files = await Promise.all(
      (await readdir(folder)).map((name) =>
        readFile(join(folder, name), 'utf8')
      )
    )
    const visible = [...world().calls.flat(), log.text, ...files]
    assert.ok(
      !network.password ||
        !visible.some((text) => text.includes(network.password))
    )
    assert.deepEqual(await readdir(folder), ['wifi-nmcli.json'])
  })
}

test('each failure is told apart, and the former network returns', async (t) => {
  const stingy = { ...HOME, ssid: 'No DHCP', noAddress: true }
  const { wifi, ssid, ssids } = await machine(t, [
    HOME,
    stingy,
    NETWORKS['WPA3 only'],
    { ...HOME, ssid: 'Secret', hidden: true }
  ])
  for (const [details, outcome] of [
    [{ ...HOME, password: 'not-the-password' }, 'wrong-password'],
    [{ ...HOME, ssid: 'Maple house' }, 'not-found'],
    [{ ...NETWORKS['WPA3 only'], password: 'other' }, 'wrong-password'],
    [stingy, 'unreachable']
  ]) {
    assert.equal(await wifi.join(details), outcome)
    await wifi.revert()
    assert.deepEqual([ssid(), ssids()], [OLD.ssid, [OLD.ssid]])
  }
})

test('a crash during a trial is undone at the next start', async (t) => {
  const { wifi, boot, ssid, ssids } = await machine(t, [HOME])
  await wifi.join(HOME)
  assert.equal(ssid(), HOME.ssid)
  await (await boot()).revert()
  assert.deepEqual([ssid(), ssids()], [OLD.ssid, [OLD.ssid]])
})

test("a new network replaces the agent's own profile, and never the owner's", async (t) => {
  const { wifi, ssids } = await machine(t, [HOME, NETWORKS.open])
  await wifi.join(HOME)
  await wifi.keep()
  await wifi.join(NETWORKS.open)
  await wifi.keep()
  assert.deepEqual(ssids(), [OLD.ssid, 'Shed-IoT'])
  await wifi.forget()
  assert.deepEqual(ssids(), [OLD.ssid])
})

test('a reset that is heard during a trial forgets only the former network', async (t) => {
  const { wifi, ssid, ssids } = await machine(t, [HOME, NETWORKS.open])
  await wifi.join(HOME)
  await wifi.keep()
  await wifi.join(NETWORKS.open)
  await wifi.forget()
  await wifi.keep()
  assert.deepEqual([ssid(), ssids()], ['Shed-IoT', [OLD.ssid, 'Shed-IoT']])
})

test('a radio that was off is waited for, and its first scans may miss', async (t) => {
  const { wifi } = await machine(t, [HOME], { waking: 5, missedScans: 2 })
  assert.equal(await wifi.join(HOME), 'joined')
})

test('the kept network is brought up again once NetworkManager has given up', async (t) => {
  const { wifi, drop, ssid, world, folder, log } = await machine(t, [HOME])
  await wifi.join(HOME)
  await wifi.keep()
  const driver = createNmcliWifi({ device: 'wlan0', folder, log })
  await driver.rejoin()
  assert.equal(world().calls.at(-1).at(-1), 'status')
  await drop()
  await driver.rejoin()
  assert.equal(ssid(), HOME.ssid)
})

test("NetworkManager's refusal is passed on", async (t) => {
  const { wifi, ssid } = await machine(t, [HOME], {
    refusal: "Failed to add 'smartcam' connection: Insufficient privileges"
  })
  await assert.rejects(wifi.join(HOME), /Insufficient privileges/)
  await wifi.revert()
  assert.equal(ssid(), OLD.ssid)
})

test('without a Wi-Fi device the default is none, and asking for nmcli is an error', async (t) => {
  const { wifi, boot } = await machine(t, [], { wired: true })
  assert.equal(wifi.available, false)
  await assert.rejects(boot('nmcli'), /no Wi-Fi device.*--wifi none/)
})
