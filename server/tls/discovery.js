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
  function answersTo(question, asker) {
    const near = addressesNear(asker, config.host)
    const asks = (wanted, type) =>
      question.name.toLowerCase() === wanted &&
      [type, 'ANY'].includes(question.type)
    const addresses = near.map((data) => ({ name, type: 'A', ttl: 10, data }))
    if (asks(name, 'A')) return addresses
    if (!asks(SERVER_SERVICE, 'SRV') || !near.length) return []
    const data = { target: name, port }
    return [{ name: SERVER_SERVICE, type: 'SRV', ttl: 10, data }, ...addresses]
  }

  mdns.on('query', ({ id, questions }, from) => {
    const answers = questions.flatMap((each) => answersTo(each, from.address))
    if (!answers.length) return
    const sent = (error) =>
      error && log.debug(`Could not answer to ${name}: ${error.code}`)
    if (from.port === MDNS_PORT) mdns.respond({ answers }, sent)
    else mdns.respond({ id, questions, answers }, from, sent)
  })
  return () => mdns.destroy()
}
