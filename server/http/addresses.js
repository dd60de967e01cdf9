import { BlockList, isIPv6 } from 'node:net'

const loopback = new BlockList()
loopback.addSubnet('127.0.0.0', 8)
loopback.addAddress('::1', 'ipv6')

export function isLoopback(host = '') {
  const address = host.replace(/^\[|\]$/g, '')
  return (
    address === 'localhost' ||
    loopback.check(address, isIPv6(address) ? 'ipv6' : 'ipv4')
  )
}

const PROXY_HEADER = /^(forwarded|via|x-real-ip|x-forwarded-.*)$/

/**
 * Whether a request was made on this machine and not passed on by a proxy on it.
 * A proxy that adds no header still speaks HTTP/1.0 or passes on an outside name.
 */
export const isDirectLoopback = ({ socket, headers, httpVersion }) =>
  isLoopback(socket.remoteAddress) &&
  isLoopback(headers.host?.replace(/:\d+$/, '')) &&
  httpVersion !== '1.0' &&
  !Object.keys(headers).some((name) => PROXY_HEADER.test(name))

export const urlFor = (scheme, host, port) =>
  new URL(`${scheme}://${isIPv6(host) ? `[${host}]` : host}:${port}`).origin
