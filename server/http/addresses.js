import { isIPv6 } from 'node:net'
import { isLoopback } from '#protocol'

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
