const LOOPBACK = /^(localhost|(::ffff:)?127(\.\d{1,3}){3}|::1|\[::1\])$/i

/** Whether a host name or address is this machine's own, and no other can reach it. */
export const isLoopback = (host) => LOOPBACK.test(host)

/** Whether a URL is plain HTTP to another machine, which nothing here allows. */
export function isInTheClear(url) {
  const { protocol, hostname } = new URL(url)
  return protocol === 'http:' && !isLoopback(hostname)
}

const PRIVATE_IPV4 =
  /^(10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\.\d+\.\d+$/
const PRIVATE_IPV6 = /^\[f[cd][\da-f]{2}:/
const HOME_NAME = /^[\w-]+$|\.(local|lan|home|internal|home\.arpa|fritz\.box)$/

/** Whether a URL's `hostname` can only be on the home's own network or its VPN. */
export const isAtHome = (host) =>
  [LOOPBACK, PRIVATE_IPV4, PRIVATE_IPV6, HOME_NAME].some((pattern) =>
    pattern.test(host)
  )
