import { isIPv4 } from 'node:net'
import { networkInterfaces } from 'node:os'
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
 * Answers to the server's .local name, by which cameras find a changed address.
 * It announces nothing. Returns the function that stops it.
 */
export async function answerToLocalName({ config, vault, log }) {
  const { default: multicastDns } = await import('multicast-dns')
  const name = localName(vault)
  const mdns = multicastDns()
  mdns.on('error', (error) =>
    log.warn(
      `Cameras cannot look this server up by name (${error.code}), so give it a fixed address.`
    )
  )
  mdns.on('query', ({ id, questions }, from) => {
    const asked = questions.filter(
      (question) =>
        question.name.toLowerCase() === name &&
        ['A', 'ANY'].includes(question.type)
    )
    const answers = asked.length
      ? addressesNear(from.address, config.host).map((data) => ({
          name,
          type: 'A',
          ttl: 10,
          data
        }))
      : []
    if (!answers.length) return
    const sent = (error) =>
      error && log.debug(`Could not answer to ${name}: ${error.code}`)
    if (from.port === MDNS_PORT) mdns.respond({ answers }, sent)
    else mdns.respond({ id, questions: asked, answers }, from, sent)
  })
  return () => mdns.destroy()
}
