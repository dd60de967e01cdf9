import { isIPv4 } from 'node:net'
import { networkInterfaces } from 'node:os'
import { SERVER_SERVICE } from '../../protocol/stock.js'
import { localName, reachableAddresses } from './names.js'

const MDNS_PORT = 5353

const toNumber = (address) =>
  address.split('.').reduce((number, part) => (number << 8) | part, 0)

/** The server's addresses on the asker's own network. Others are not told. */
const addressesNear = (asker, host) =>
  Object.values(networkInterfaces())
    .flat()
    .filter(
      ({ address, netmask }) =>
        isIPv4(address) &&
        !((toNumber(address) ^ toNumber(asker)) & toNumber(netmask))
    )
    .map(({ address }) => address)
    .filter((address) => reachableAddresses(host).includes(address))

const record = (name, type, data) => ({
  name,
  type,
  data,
  ttl: 120,
  flush: name !== SERVER_SERVICE
})

// An asker on another port never hears of a change (RFC 6762, section 6.7).
const forPlainResolver = (answer) => ({ ...answer, ttl: 10, flush: false })

export function answersTo(question, { name, port, addresses }) {
  if (!addresses.length) return []
  const asked = question.name.toLowerCase()
  const asks = (type) => [type, 'ANY'].includes(question.type)
  const own = addresses.map((address) => record(name, 'A', address))
  if (asked === SERVER_SERVICE && asks('SRV'))
    return [record(asked, 'SRV', { target: name, port }), ...own]
  if (asked !== name) return []
  // Without word that there is no other kind, an iPhone waits five seconds for an IPv6 address.
  const nothingElse = record(name, 'NSEC', { nextDomain: name, rrtypes: ['A'] })
  return asks('A') ? own : [nothingElse]
}

/**
 * Answers to the server's .local name, by which cameras find a changed address, and tells
 * stock cameras the `port`. It announces nothing. Returns the function that stops it.
 */
export async function answerToLocalName({ config, vault, log, port }) {
  const { default: multicastDns } = await import('multicast-dns')
  const name = localName(vault)
  const mdns = multicastDns()
  mdns.on('error', (error) =>
    log.warn(
      `Cameras cannot look this server up by name (${error.code}), so give it a fixed address.`
    )
  )
  mdns.on('query', ({ id, questions }, from) => {
    const addresses = addressesNear(from.address, config.host)
    const answers = questions.flatMap((question) =>
      answersTo(question, { name, port, addresses })
    )
    if (!answers.length) return
    const sent = (error) =>
      error && log.debug(`Could not answer to ${name}: ${error.code}`)
    if (from.port === MDNS_PORT) mdns.respond({ answers }, sent)
    else
      mdns.respond(
        { id, questions, answers: answers.map(forPlainResolver) },
        from,
        sent
      )
  })
  return () => mdns.destroy()
}
