import { randomUUID } from 'node:crypto'
import { rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { findProgram, runProgram } from '../runProgram.js'
import { openStateFile } from '../stateFile.js'
import { chooseSecurity, isListed } from './security.js'

const EXIT = { timeout: 3, activation: 4, unknownProfile: 10 }
const WAIT_SECONDS = 45
const FIRST_TRY_SECONDS = 12
const RADIO_WAIT_MS = 10_000
const MAX_SCANS = 4
const FAILURES = [
  [/secrets|supplicant (disconnected|took too long)/i, 'wrong-password'],
  [/network could not be found/i, 'not-found']
]

/** Runs nmcli, and throws its complaint unless it exits with 0 or a code in `allow`. */
async function nmcli(args, { allow = [], signal, wait = WAIT_SECONDS } = {}) {
  const { code, stdout, stderr } = await runProgram(
    'nmcli',
    ['--terse', '--wait', String(wait), ...args],
    { signal, timeout: (WAIT_SECONDS + 15) * 1000 }
  )
  const complaint =
    stderr.match(/^Error: (.*?)\.?$/m)?.[1] ?? `nmcli ended with ${code}`
  if (code !== 0 && !allow.includes(code)) throw new Error(complaint)
  return {
    code,
    complaint,
    lines: stdout.toString().split('\n').filter(Boolean)
  }
}

/** The rows that a command lists, each as the values of these `fields`. */
async function listRows(fields, command) {
  const { lines } = await nmcli(['--fields', fields, ...command.split(' ')])
  return lines.map((line) => line.split(':'))
}

/** Each Wi-Fi device, as `{device, state}`. */
async function wifiDevices() {
  return (await listRows('DEVICE,TYPE,STATE', 'device status'))
    .filter(([, type]) => type === 'wifi')
    .map(([device, , state]) => ({ device, state }))
}

/** Gives `{device}`, the first Wi-Fi device that NetworkManager controls, or `{problem}`. */
export async function findWifiDevice() {
  if (!(await findProgram('nmcli')))
    return { problem: 'NetworkManager is not installed' }
  try {
    return (
      (await wifiDevices()).find(({ state }) => state !== 'unmanaged') ?? {
        problem: 'NetworkManager has no Wi-Fi device'
      }
    )
  } catch (error) {
    return { problem: error.message }
  }
}

const asArgs = (properties) => Object.entries(properties).flat()

// nmcli strips spaces from a passwd-file's values and undoes backslashes; octal escapes survive both.
const escapeSecret = (password) =>
  Array.from(
    Buffer.from(password),
    (byte) => `\\${byte.toString(8).padStart(3, '0')}`
  ).join('')

/** Wi-Fi through NetworkManager. It deletes only profiles whose UUIDs it made up itself. */
export function createNmcliWifi({ device, folder, log }) {
  const defaults = { made: [], kept: null, trial: null }
  const file = openStateFile(join(folder, 'wifi-nmcli.json'), defaults, log)
  const secretPath = join(folder, 'wifi-secret')
  const modify = (uuid, properties) =>
    nmcli(['connection', 'modify', 'uuid', uuid, ...asArgs(properties)])

  const deviceState = async () =>
    (await wifiDevices()).find((each) => each.device === device)?.state

  /** A radio that was off lists no networks until NetworkManager has it ready. */
  async function switchOn(signal) {
    await nmcli(['radio', 'wifi', 'on'], { allow: [1] })
    const deadline = performance.now() + RADIO_WAIT_MS
    while ((await deviceState()) === 'unavailable') {
      if (performance.now() > deadline)
        throw new Error(
          `${device} stays switched off. On a Raspberry Pi, set the Wi-Fi country`
        )
      await sleep(250, null, { signal })
    }
  }

  async function scan(ssid, signal) {
    // Asks a hidden network to show itself. NetworkManager may refuse (1) while it is scanning.
    await nmcli(['device', 'wifi', 'rescan', 'ifname', device, 'ssid', ssid], {
      allow: [1],
      signal
    })
    const list = ['device', 'wifi', 'list', 'ifname', device, '--rescan', 'yes']
    return (await nmcli(['--fields', 'SSID-HEX,SECURITY', ...list], { signal }))
      .lines
  }

  /** One scan often misses a hidden network, and any network just after the radio has woken. */
  async function findNetwork(details, signal) {
    for (let scans = 1; ; scans++) {
      const lines = await scan(details.ssid, signal)
      const choice = chooseSecurity(lines, details)
      if (choice.refusal !== 'not-found' || scans === MAX_SCANS)
        return { ...choice, listed: isListed(lines, details.ssid) }
    }
  }

  async function activeProfile() {
    const rows = await listRows('UUID,DEVICE', 'connection show --active')
    return rows.find(([, name]) => name === device)?.[0] ?? null
  }

  function addProfile(uuid, ssid, keyManagement) {
    const properties = {
      type: 'wifi',
      'con-name': `smartcam-${uuid.slice(0, 8)}`,
      'connection.uuid': uuid,
      'connection.autoconnect': 'no',
      'connection.auth-retries': '2',
      'wifi.ssid': ssid,
      'wifi.hidden': 'yes',
      // Power saving stalls live video.
      'wifi.powersave': 'disable',
      ...(keyManagement && {
        'wifi-sec.key-mgmt': keyManagement,
        // Otherwise NetworkManager tries push-button WPS whenever it asks for the password.
        'wifi-sec.wps-method': 'disabled'
      })
    }
    return nmcli(['connection', 'add', ...asArgs(properties)])
  }

  // Any user can read a command line, so the password goes through a private file.
  async function activate(uuid, password, signal) {
    const secret =
      password && `802-11-wireless-security.psk:${escapeSecret(password)}\n`
    await writeFile(secretPath, secret, { mode: 0o600 })
    const up = (more, wait) =>
      nmcli(['connection', 'up', 'uuid', uuid, 'ifname', device, ...more], {
        allow: [EXIT.timeout, EXIT.activation],
        signal,
        wait
      })
    const first = await up(
      ['passwd-file', secretPath],
      FIRST_TRY_SECONDS
    ).finally(() => rm(secretPath))
    // With the file, nmcli offers a refused password again for ever. By now NetworkManager
    // has stored it, so a try without the file says whether it is wrong.
    const { code, complaint } =
      first.code === EXIT.timeout ? await up([]) : first
    if (code === 0) return 'joined'
    log.warn(`NetworkManager: ${complaint}`)
    return (
      FAILURES.find(([pattern]) => pattern.test(complaint))?.[1] ??
      'unreachable'
    )
  }

  async function deleteUnused() {
    const { made, kept, trial } = file.value
    const used = made.filter((uuid) => uuid === kept || uuid === trial?.uuid)
    if (used.length === made.length) return
    for (const uuid of made.filter((uuid) => !used.includes(uuid)))
      await nmcli(['connection', 'delete', 'uuid', uuid], {
        allow: [EXIT.unknownProfile]
      })
    file.update({ made: used })
  }

  return {
    available: true,
    finishForgetting: deleteUnused,

    async join(details, signal) {
      await switchOn(signal)
      const { keyManagement, refusal, listed } = await findNetwork(
        details,
        signal
      )
      if (refusal) return refusal
      const uuid = randomUUID()
      const trial = { uuid, former: await activeProfile() }
      file.update({ made: [...file.value.made, uuid], trial })
      await addProfile(uuid, details.ssid, keyManagement)
      const outcome = await activate(uuid, details.password, signal)
      // WPA3 checks the password before it associates, which NetworkManager reports as a missing network.
      if (outcome === 'not-found' && keyManagement === 'sae' && listed)
        return 'wrong-password'
      // From here on the server may approve, so the network must come back after a power cut.
      if (outcome === 'joined')
        await modify(uuid, {
          'connection.autoconnect': 'yes',
          'connection.autoconnect-priority': '50',
          // 0 is "for ever": nobody is there to retype a password after a spell of weak signal.
          'connection.autoconnect-retries': '0',
          'connection.auth-retries': '0'
        })
      return outcome
    },

    async keep() {
      if (file.value.trial)
        file.update({ kept: file.value.trial.uuid, trial: null })
      await deleteUnused()
    },

    async revert() {
      const former = file.value.trial?.former
      if (file.value.trial) file.update({ trial: null })
      await rm(secretPath, { force: true })
      await deleteUnused()
      // If the former network is away just now, NetworkManager returns to it by itself.
      if (former)
        await nmcli(['connection', 'up', 'uuid', former], {
          allow: Object.values(EXIT)
        })
    },

    /** After a broken handshake NetworkManager waits for a new password, and tries no more by itself. */
    async rejoin() {
      const { kept, trial } = file.value
      if (kept && !trial && (await deviceState()) === 'disconnected')
        await nmcli(['connection', 'up', 'uuid', kept], {
          allow: Object.values(EXIT),
          wait: 0
        })
    },

    async forget() {
      file.update({ kept: null })
      await deleteUnused()
    }
  }
}
