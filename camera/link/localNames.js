import { isIPv4 } from 'node:net'

const MDNS = { address: '224.0.0.251', port: 5353 }
const WAIT_MS = 500

export const isLocalName = (host) => host.endsWith('.local')

/**
 * Asks the home network where the `.local` addresses among these are now, and
 * gives them with IP addresses. Anyone may answer; TLS then tells the server apart.
 */
export async function resolveLocalNames(addresses, responder = MDNS) {
  const urls = addresses
    .map((url) => new URL(url))
    .filter((url) => isLocalName(url.hostname))
  if (urls.length === 0) return []
  const { default: createMdns } = await import('multicast-dns')
  // A question from a port of its own is answered straight to that port.
  const mdns = createMdns({ port: 0, multicast: false })
  let timer
  const found = await new Promise((resolve) => {
    timer = setTimeout(resolve, WAIT_MS, [])
    mdns.on('error', () => resolve([]))
    mdns.on('response', ({ answers }) => {
      const matches = urls.flatMap((url) =>
        answers
          .filter(
            ({ name, data }) =>
              name.toLowerCase() === url.hostname && isIPv4(String(data))
          )
          .map(({ data }) => url.origin.replace(url.hostname, data))
      )
      if (matches.length > 0) resolve(matches.slice(0, 8))
    })
    mdns.query(
      urls.map(({ hostname }) => ({ name: hostname, type: 'A' })),
      { ...responder }
    )
  })
  clearTimeout(timer)
  mdns.destroy()
  return found
}
