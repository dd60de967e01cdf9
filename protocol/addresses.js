const LOOPBACK = /^(localhost|(::ffff:)?127(\.\d{1,3}){3}|::1|\[::1\])$/i

/** Whether a host name or address is this machine's own, and no other can reach it. */
export const isLoopback = (host) => LOOPBACK.test(host)

/** Whether a URL is plain HTTP to another machine, which nothing here allows. */
export function isInTheClear(url) {
  const { protocol, hostname } = new URL(url)
  return protocol === 'http:' && !isLoopback(hostname)
}
