const MDNS = { address: '224.0.0.251', port: 5353 }
const WAIT_MS = 500
const MAX_ANSWERS = 8

export const isLocalName = (host) => host.endsWith('.local')

/**
 * Asks by multicast DNS, and gives the answers, each with the address that it came `from`.
 * Anyone may answer. It ends at the first answer, unless it is to `waitForAll`.
 */
export async function askHomeNetwork(questions, options) {
  const { waitForAll, responder = MDNS } = options
  const { default: createMdns } = await import('multicast-dns')
  // A question from a port of its own is answered straight to that port.
  const mdns = createMdns({ port: 0, multicast: false })
  const isAsked = ({ name, type }) =>
    questions.some(
      (asked) => asked.name === name.toLowerCase() && asked.type === type
    )
  const found = []
  let timer
  await new Promise((resolve) => {
    timer = setTimeout(resolve, WAIT_MS)
    mdns.on('error', resolve)
    mdns.on('response', ({ answers }, { address: from }) => {
      found.push(...answers.filter(isAsked).map((each) => ({ ...each, from })))
      if (found.length >= (waitForAll ? MAX_ANSWERS : 1)) resolve()
    })
    mdns.query(questions, { ...responder })
  })
  clearTimeout(timer)
  mdns.destroy()
  return found.slice(0, MAX_ANSWERS)
}

/** The `.local` addresses among these, with the IP addresses that they have now. TLS then tells the server apart. */
export async function resolveLocalNames(addresses, responder) {
  const urls = addresses
    .map((url) => new URL(url))
    .filter((url) => isLocalName(url.hostname))
  if (urls.length === 0) return []
  const questions = urls.map(({ hostname }) => ({ name: hostname, type: 'A' }))
  const answers = await askHomeNetwork(questions, { responder })
  return urls.flatMap(({ origin, hostname }) =>
    answers
      .filter(({ name }) => name.toLowerCase() === hostname)
      .map(({ data }) => origin.replace(hostname, data))
  )
}
