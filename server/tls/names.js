import { BlockList, isIP } from 'node:net'
import { hostname, networkInterfaces } from 'node:os'
import { SERVER_NAME } from '#protocol'

// Any private address is allowed, so that the server keeps its authority when the router renumbers it.
const PRIVATE = [
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '::1/128',
  'fc00::/7'
]

export const hostOf = (url) => new URL(url).hostname.replace(/^\[|\]$/g, '')

/** The name that the server answers to by multicast DNS. It differs from home to home. */
export const localName = (vault) =>
  `smartcam-${vault.derive('local name').toString('hex', 0, 4)}.local`

export const isEveryAddress = (host) => host === '0.0.0.0' || host === '::'

/** The addresses at which other machines can reach `host`, IPv4 first. */
export function reachableAddresses(host) {
  if (!isEveryAddress(host)) return [host]
  return Object.values(networkInterfaces())
    .flat()
    .filter(
      ({ internal, family, scopeid }) =>
        !internal && (family === 'IPv4' || (host === '::' && !scopeid))
    )
    .sort((a, b) => a.family.localeCompare(b.family))
    .map(({ address }) => address)
}

/** Every name and address that the server goes by at this moment. */
export function currentNames({ config, vault }) {
  const machine = `${hostname().split('.')[0].toLowerCase()}.local`
  const names = [
    SERVER_NAME,
    localName(vault),
    'localhost',
    '127.0.0.1',
    '::1',
    machine,
    ...reachableAddresses('::')
  ]
  if (!isEveryAddress(config.host)) names.push(config.host)
  if (config.url) names.push(hostOf(config.url))
  return [...new Set(names)].filter(
    (name) => isIP(name) || /^[a-z0-9.-]+$/.test(name)
  )
}

const family = (address) => `ipv${isIP(address)}`

/** `limits` is `{domains, ranges}`. */
export function isWithin({ domains, ranges }, name) {
  if (!isIP(name)) return domains.includes(name)
  const list = new BlockList()
  for (const [address, bits] of ranges.map((range) => range.split('/')))
    list.addSubnet(address, Number(bits), family(address))
  return list.check(name, family(name))
}

export function isPrivateAddress(address) {
  const plain = address.replace(/^::ffff:/, '')
  return isIP(plain) > 0 && isWithin({ ranges: PRIVATE }, plain)
}

/** What a new authority may vouch for. */
export function limitsFor(names) {
  const outside = names.filter((name) => isIP(name) && !isPrivateAddress(name))
  return {
    domains: names.filter((name) => !isIP(name)),
    ranges: [
      ...PRIVATE,
      ...outside.map(
        (address) => `${address}/${isIP(address) === 4 ? 32 : 128}`
      )
    ]
  }
}
