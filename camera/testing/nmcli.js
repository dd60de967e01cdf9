// A scripted nmcli. Its output, messages and exit codes are those of NetworkManager 1.42.
// The machine that it pretends to be is the JSON file named by NMCLI_WORLD.
import { readFileSync, renameSync, writeFileSync } from 'node:fs'

const path = process.env.NMCLI_WORLD
const world = JSON.parse(readFileSync(path, 'utf8'))
const args = process.argv.slice(2)
const words = args.slice(
  args.findIndex((word) => /^(radio|device|connection)$/.test(word))
)
const pairs = (from) =>
  Object.fromEntries(
    words
      .slice(from)
      .flatMap((word, i, all) => (i % 2 ? [] : [[word, all[i + 1]]]))
  )
const MODES = { 'wpa-psk': /WPA[12]/, sae: /WPA3/, owe: /OWE/, undefined: /^$/ }

function save() {
  writeFileSync(`${path}.${process.pid}`, JSON.stringify(world))
  renameSync(`${path}.${process.pid}`, path)
}

function fail(code, message) {
  save()
  console.error(`Error: ${message}`)
  process.exit(code)
}

const profile = () =>
  world.profiles[pairs(2).uuid] ??
  fail(10, `unknown connection '${pairs(2).uuid}'.`)

function readSecret(file) {
  const value = readFileSync(file, 'latin1').match(
    /^802-11-wireless-security\.psk:(.*)$/m
  )?.[1]
  const bytes = value
    ?.trim()
    .replace(/\\([0-7]{1,3}|.)/g, (_, code) =>
      /\d/.test(code) ? String.fromCharCode(parseInt(code, 8)) : code
    )
  return bytes && Buffer.from(bytes, 'latin1').toString()
}

function up() {
  const settings = profile()
  const { uuid, 'passwd-file': file } = pairs(2)
  world.active = null
  const network = world.networks.find(
    ({ ssid, security, hidden }) =>
      ssid === settings['wifi.ssid'] &&
      MODES[settings['wifi-sec.key-mgmt']].test(security) &&
      (!hidden || settings['wifi.hidden'] === 'yes')
  )
  const refuse = (reason) =>
    fail(
      4,
      `Connection activation failed: ${reason}\nHint: use 'journalctl -xe NM_CONNECTION=${uuid}' to get more details.`
    )
  if (!network) refuse('The Wi-Fi network could not be found')
  if (file) settings.psk = readSecret(file)
  if (network.password && settings.psk !== network.password) {
    if (network.security === 'WPA3')
      refuse('The Wi-Fi network could not be found')
    // Given a file, it offers the same password again until its time is up.
    if (file) fail(3, 'Timeout expired (12 seconds)')
    refuse('Secrets were required, but not provided')
  }
  if (network.noAddress)
    refuse(
      'IP configuration could not be reserved (no available address, timeout, etc.)'
    )
  world.active = uuid
}

/** `world.waking` is the number of calls for which a radio that was just switched on stays unavailable. */
const wifiState = () =>
  world.waking > 0 ? 'unavailable' : world.active ? 'connected' : 'disconnected'

const COMMANDS = {
  'radio wifi': () => [],
  'device status': () => [
    'eth0:ethernet:unavailable',
    'p2p-dev-wlan0:wifi-p2p:disconnected',
    ...(world.wired ? [] : [`wlan0:wifi:${wifiState()}`])
  ],
  'device wifi': () =>
    words[2] === 'list' &&
    wifiState() !== 'unavailable' &&
    !(world.missedScans-- > 0)
      ? world.networks.map(
          ({ ssid, security, hidden }) =>
            `${hidden ? '' : Buffer.from(ssid).toString('hex').toUpperCase()}:${security}`
        )
      : [],
  'connection show': () => (world.active ? [`${world.active}:wlan0`] : []),
  'connection add': () =>
    void (world.profiles[pairs(2)['connection.uuid']] = pairs(2)),
  'connection modify': () => void Object.assign(profile(), pairs(4)),
  'connection up': up,
  'connection delete'() {
    profile()
    delete world.profiles[pairs(2).uuid]
    if (world.active === pairs(2).uuid) world.active = null
  }
}

world.calls.push(args)
if (world.waking) world.waking--
if (world.refusal && words[1] === 'add') fail(4, world.refusal)
const lines = (
  COMMANDS[words.slice(0, 2).join(' ')] ??
  (() => fail(2, `argument '${words[1]}' not understood.`))
)()
save()
for (const line of lines ?? []) console.log(line)
