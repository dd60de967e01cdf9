// The tunnel's network interface. It adds no rule, and no route but that of its own addresses.
import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { UserError } from '#protocol'
import { findProgram } from '../../scripts/programs.js'
import { installProgram } from '../../scripts/systemPackages.js'

export const INTERFACE = 'smartcam'
const SERVICE = `wg-quick@${INTERFACE}`

/** With systemd, the tunnel comes back after a reboot. */
export const hasSystemd = () => existsSync('/run/systemd/system')

function run(program, ...args) {
  const { status, error, stdout, stderr } = spawnSync(program, args, {
    encoding: 'utf8'
  })
  if (status !== 0)
    throw new UserError(
      `"${[program, ...args].join(' ')}" failed: ${error?.message ?? stderr.trim()}`
    )
  return stdout
}

export const isUp = () => existsSync(`/sys/class/net/${INTERFACE}`)

export async function installWireGuard() {
  if (!findProgram('wg-quick')) await installProgram('wireguard-tools')
}

export function bringUp() {
  if (!hasSystemd()) return run('wg-quick', 'up', INTERFACE)
  run('systemctl', 'enable', SERVICE)
  run('systemctl', 'restart', SERVICE)
}

export function takeDown() {
  if (hasSystemd()) run('systemctl', 'disable', '--now', SERVICE)
  if (isUp()) run('wg-quick', 'down', INTERFACE)
}

export const admitPhone = ({ publicKey, address }) =>
  run('wg', 'set', INTERFACE, 'peer', publicKey, 'allowed-ips', `${address}/32`)

export const dropPhone = ({ publicKey }) =>
  run('wg', 'set', INTERFACE, 'peer', publicKey, 'remove')

/** When each phone last made contact, in milliseconds by its public key; 0 for never. */
export const lastContacts = () =>
  new Map(
    [
      ...run('wg', 'show', INTERFACE, 'latest-handshakes').matchAll(
        /(\S+)\t(\d+)/g
      )
    ].map(([, key, seconds]) => [key, seconds * 1000])
  )

/** The networks that this machine already has a route to, as `{address, bits}`. */
export const routedNetworks = () =>
  JSON.parse(run('ip', '-json', '-4', 'route', 'show', 'table', 'all'))
    .filter(({ dst }) => dst !== 'default')
    .map(({ dst }) => dst.split('/'))
    .map(([address, bits = 32]) => ({ address, bits: Number(bits) }))
