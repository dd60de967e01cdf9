// Runs inside the virtual machine of run.sh.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { setTimeout as sleep } from 'node:timers/promises'
import { createWifi } from '../../camera/wifi/index.js'
import {
  defer,
  startProgram,
  tempFolder
} from '../../tests/support/processes.js'

const OLD = { ssid: 'Old house', password: 'old-password-1', radio: 2 }
const HOME = { ssid: 'Maple House', password: 'tulip-river-42' }

const sh = (command) =>
  execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim()
const hex = (text) => Buffer.from(text).toString('hex')
const state = () => sh('nmcli -g GENERAL.STATE device show wlan0')
const profiles = () =>
  sh('nmcli -g TYPE connection show')
    .split('\n')
    .filter((type) => type.includes('wireless')).length
/** The number of the router that gave the camera its address. */
const router = () =>
  Number(/inet 192\.168\.(\d)/.exec(sh('ip -4 address show wlan0'))?.[1])

async function until(check) {
  for (let tries = 0; !check(); tries++) {
    assert.ok(tries < 360, `Gave up on ${check}, at ${state()}`)
    await sleep(500)
  }
}

const SECURITY = {
  open: () => '',
  wpa2: (password) =>
    `wpa=2\nrsn_pairwise=CCMP\n${password.length === 64 ? 'wpa_psk' : 'wpa_passphrase'}=${password}`,
  wpa3: (password) =>
    `wpa=2\nrsn_pairwise=CCMP\nwpa_key_mgmt=SAE\nieee80211w=2\nsae_password=${password}`,
  both: (password) =>
    `${SECURITY.wpa2(password)}\nwpa_key_mgmt=WPA-PSK SAE\nieee80211w=1`
}

/** hostapd and a DHCP server on one of the two other radios. Gives hostapd's program. */
async function startRouter(
  t,
  { ssid, password, security = 'wpa2', hidden = false, radio = 1 }
) {
  const inRouters = (...words) =>
    startProgram(t, 'ip', ['netns', 'exec', 'routers', ...words])
  const [device, network] = [`wlan${radio}`, `192.168.${radio}`]
  const file = join(await tempFolder(t), 'hostapd.conf')
  await writeFile(
    file,
    `interface=${device}\nchannel=${radio * 5}\nhw_mode=g\nssid2=${hex(ssid)}\nignore_broadcast_ssid=${Number(hidden)}\n${SECURITY[security](password)}\n`
  )
  const hostapd = inRouters('hostapd', file)
  await hostapd.waitFor(/AP-ENABLED/)
  sh(`ip -n routers address replace ${network}.1/24 dev ${device}`)
  const dhcp = inRouters(
    ...`dnsmasq -d -p 0 -z -i ${device} --no-ping -9 -K -F ${network}.10,${network}.99`.split(
      ' '
    )
  )
  return {
    waitFor: hostapd.waitFor,
    stop: () => Promise.all([hostapd.stop(), dhcp.stop()])
  }
}

async function startCamera(t, options) {
  const log = { warn: (line) => t.diagnostic(line), error: assert.fail }
  const folder = await tempFolder(t)
  const boot = () => createWifi('nmcli', { folder, log, ...options })
  const wifi = await boot()
  defer(t, async () => {
    const last = await boot()
    await last.forget()
    await last.revert()
    assert.equal(profiles(), 0)
  })
  return { wifi, boot }
}

const NETWORKS = {
  WPA2: HOME,
  WPA3: { ssid: 'New', password: 'short', security: 'wpa3' },
  'WPA2 and WPA3, with spaces': {
    ssid: 'Orchard ',
    password: ' pear tree 9 ',
    security: 'both'
  },
  open: { ssid: 'Shed-IoT', password: '', security: 'open' },
  hidden: { ssid: 'Unseen', password: 'oak;T:elm,"ash"\\7', hidden: true },
  longest: { ssid: '🏠'.repeat(8), password: '0123456789abcdef'.repeat(4) }
}

for (const [kind, network] of Object.entries(NETWORKS))
  test(`joins and keeps: ${kind}`, async (t) => {
    await startRouter(t, network)
    const { wifi } = await startCamera(t)
    assert.equal(await wifi.join(network), 'joined')
    await wifi.keep()
    assert.deepEqual([router(), profiles()], [1, 1])
  })

test('joins at the first try although the radio was off', async (t) => {
  sh('nmcli radio wifi off')
  await until(() => state().includes('unavailable'))
  // That has blocked the routers' radios too.
  sh('ip netns exec routers rfkill unblock 1 2')
  await startRouter(t, HOME)
  const { wifi } = await startCamera(t)
  assert.equal(await wifi.join(HOME), 'joined')
})

for (const security of ['wpa2', 'wpa3'])
  test(`a wrong ${security} password is named, and the former network returns`, async (t) => {
    const network = { ...HOME, ssid: security, security }
    await Promise.all([startRouter(t, OLD), startRouter(t, network)])
    const { wifi } = await startCamera(t)
    await wifi.join(OLD)
    await wifi.keep()
    assert.equal(
      await wifi.join({ ...network, password: 'not-the-password' }),
      'wrong-password'
    )
    await wifi.revert()
    assert.deepEqual([router(), profiles()], [2, 1])
  })

test('a missing network is named, and a crash during a trial is undone', async (t) => {
  await Promise.all([
    startRouter(t, OLD),
    startRouter(t, { ...HOME, hidden: true })
  ])
  const { wifi, boot } = await startCamera(t)
  await wifi.join(OLD)
  await wifi.keep()
  assert.equal(await wifi.join({ ...HOME, ssid: 'Nowhere' }), 'not-found')
  await wifi.revert()
  assert.equal(await wifi.join(HOME), 'joined')
  assert.equal(router(), 1)
  await (await boot()).revert()
  assert.deepEqual([router(), profiles()], [2, 1])
})

test('it comes back after a router that restarts and breaks the handshake', async (t) => {
  const first = await startRouter(t, HOME)
  const { wifi } = await startCamera(t, { rejoinMs: 20_000 })
  await wifi.join(HOME)
  await wifi.keep()
  await first.stop()
  // To the camera, a handshake that is cut short looks the same as one with another key.
  const broken = await startRouter(t, { ...HOME, password: 'half-way-through' })
  await broken.waitFor(/POSSIBLE-PSK-MISMATCH/)
  await until(() => state().includes('disconnected'))
  await broken.stop()
  await startRouter(t, HOME)
  await until(() => state().includes('(connected)'))
})
