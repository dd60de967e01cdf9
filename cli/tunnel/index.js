// Adds, lists and removes the phones that may reach this machine through WireGuard.
import { createSocket } from 'node:dgram'
import { existsSync } from 'node:fs'
import { mkdir, readFile, rm } from 'node:fs/promises'
import { BlockList } from 'node:net'
import { dirname } from 'node:path'
import { UserError } from '#protocol'
import { writeWhole } from '../../server/files.js'
import { reachableAddresses } from '../../server/tls/names.js'
import {
  newPrivateKey,
  phoneText,
  publicKeyOf,
  readTunnel,
  serverText
} from './config.js'
import * as wireguard from './wireguard.js'

const FILE = `/etc/wireguard/${wireguard.INTERFACE}.conf`
const USUAL_PORT = 51820
const MAX_PHONES = 253
const NETWORKS = ['10.77.0', '10.177.0', '172.27.77', '192.168.177', '100.77.0']

const range = (from, count) => Array.from({ length: count }, (_, i) => from + i)

const phoneNamed = (tunnel, name) =>
  tunnel?.phones.find(
    (phone) => phone.name.toLowerCase() === name.toLowerCase()
  )

/** The tunnel, or null when there is none yet. */
export async function loadTunnel() {
  if (process.platform !== 'linux')
    throw new UserError('The tunnel can be set up only on Linux.')
  if (process.getuid() !== 0)
    throw new UserError('The tunnel needs root. Put sudo before this command.')
  if (!existsSync(FILE) && !wireguard.isUp()) return null
  const tunnel = existsSync(FILE) && readTunnel(await readFile(FILE, 'utf8'))
  if (!tunnel)
    throw new UserError(
      `There is a tunnel named ${wireguard.INTERFACE} that this command did not make, so nothing was changed. Rename or remove it first (${FILE}).`
    )
  return tunnel
}

const save = (tunnel) => writeWhole(FILE, serverText(tunnel), { mode: 0o600 })

function freeNetwork() {
  // Another VPN covers everything with two halves, which are no network of their own.
  const routes = wireguard.routedNetworks().filter(({ bits }) => bits >= 8)
  const taken = new BlockList()
  for (const { address, bits } of routes)
    taken.addSubnet(address, Math.min(bits, 24))
  const network = NETWORKS.find((each) => !taken.check(`${each}.1`))
  if (!network)
    throw new UserError(
      `This machine already uses every range that the tunnel could take: ${NETWORKS.map((each) => `${each}.0/24`).join(', ')}.`
    )
  return network
}

const isFree = (port) =>
  new Promise((resolve) => {
    const socket = createSocket('udp4')
    socket.once('error', () => socket.close(() => resolve(false)))
    socket.bind(port, () => socket.close(() => resolve(true)))
  })

async function freePort(chosen) {
  for (const port of chosen ? [chosen] : range(USUAL_PORT, 10))
    if (await isFree(port)) return port
  throw new UserError(
    `UDP port ${chosen ?? USUAL_PORT} is in use. Choose another with --udp-port.`
  )
}

async function createTunnel({ endpoint, port }) {
  await wireguard.installWireGuard()
  const tunnel = {
    endpoint,
    port: await freePort(port),
    network: freeNetwork(),
    privateKey: newPrivateKey(),
    phones: []
  }
  await mkdir(dirname(FILE), { recursive: true, mode: 0o700 })
  await save(tunnel)
  try {
    wireguard.bringUp()
  } catch (error) {
    await removeTunnel()
    throw new UserError(
      `${error.message}\nIf this kernel has no WireGuard, install wireguard-go, then run this again.`
    )
  }
  return tunnel
}

async function removeTunnel() {
  wireguard.takeDown()
  await rm(FILE)
}

/** Returns `{settings, port, homeAddress}`. The phone's private key is only in `settings`. */
export async function addPhone(tunnel, name, { endpoint, port }) {
  if (phoneNamed(tunnel, name))
    throw new UserError(
      `${name} has the tunnel already. To show a new code for it, remove it first.`
    )
  if (tunnel && port && port !== tunnel.port)
    throw new UserError(
      `The tunnel's port is ${tunnel.port}, and its phones rely on that. To change it, remove them all first.`
    )
  if (tunnel?.phones.length >= MAX_PHONES)
    throw new UserError(`The tunnel takes at most ${MAX_PHONES} phones.`)
  const homeAddresses = reachableAddresses('0.0.0.0').filter(
    (address) => address !== `${tunnel?.network}.1`
  )
  if (!homeAddresses.length)
    throw new UserError('This machine is on no network. Connect it first.')

  tunnel ??= await createTunnel({ endpoint, port })
  const privateKey = newPrivateKey()
  const address = range(2, MAX_PHONES)
    .map((number) => `${tunnel.network}.${number}`)
    .find((each) => tunnel.phones.every((phone) => phone.address !== each))
  const phone = { name, address, publicKey: publicKeyOf(privateKey) }
  const changed = {
    ...tunnel,
    endpoint: endpoint ?? tunnel.endpoint,
    phones: [...tunnel.phones, phone]
  }
  if (!wireguard.isUp()) wireguard.bringUp()
  await save(changed)
  wireguard.admitPhone(phone)
  return {
    settings: phoneText(changed, { privateKey, address }, homeAddresses),
    port: tunnel.port,
    homeAddress: homeAddresses[0]
  }
}

/** Each phone, with `lastContact` in milliseconds, or 0 for none since the tunnel came up. */
export function listPhones(tunnel) {
  const contacts = wireguard.isUp() ? wireguard.lastContacts() : new Map()
  return (tunnel?.phones ?? []).map((phone) => ({
    ...phone,
    lastContact: contacts.get(phone.publicKey) ?? 0
  }))
}

/** The tunnel goes with its last phone. Returns how many are left. */
export async function removePhone(tunnel, name) {
  const phone = phoneNamed(tunnel, name)
  if (!phone)
    throw new UserError(
      `No phone is named ${name}. Run smartcam tunnel list to see them.`
    )
  const phones = tunnel.phones.filter((other) => other !== phone)
  if (wireguard.isUp()) wireguard.dropPhone(phone)
  await (phones.length ? save({ ...tunnel, phones }) : removeTunnel())
  return phones.length
}
