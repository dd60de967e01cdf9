import { UserError, isLoopback } from '#protocol'
import { answerToLocalName } from '../tls/discovery.js'
import { isEveryAddress, localName, reachableAddresses } from '../tls/names.js'
import { urlFor } from './addresses.js'

// When a crowd of cameras calls at once, a long queue makes each give up before its turn,
// and a slow server does nothing but handshakes with callers who have left. Beyond this
// queue the system ignores a caller, who tries again at no cost to the server.
const TLS_BACKLOG = 64

const unknownName = ({ host }) =>
  `The name ${host} is unknown. Use --host 0.0.0.0 to listen on every address.`
const REMEDIES = {
  EADDRINUSE: ({ port }) =>
    `Port ${port} is in use. Stop the program that holds it, or choose another with --port.`,
  EACCES: ({ port }) =>
    `This user may not open port ${port}. Choose one above 1023 with --port.`,
  EADDRNOTAVAIL: ({ host }) =>
    `This machine does not have the address ${host}. Use --host 0.0.0.0 to listen on all of them.`,
  ENOTFOUND: unknownName,
  EAI_AGAIN: unknownName
}

/** Gives the services their `url`, `localUrl` and `addresses`. */
export function addAddresses(app) {
  const { services } = app
  const { config, tls, vault } = services
  const at = (host) =>
    urlFor(
      tls ? 'https' : 'http',
      host,
      app.server.address()?.port ?? config.port
    )
  const exposed = !isLoopback(config.host)
  const localUrl = () =>
    at(isEveryAddress(config.host) ? '127.0.0.1' : config.host)

  // Getters, because the machine's addresses can change while it runs.
  Object.defineProperties(services, {
    localUrl: { get: localUrl },
    url: {
      get: () =>
        config.url ?? reachableAddresses(config.host).map(at)[0] ?? localUrl()
    },
    addresses: {
      get: () =>
        [
          config.url ?? [],
          exposed
            ? [...reachableAddresses(config.host), localName(vault)].map(at)
            : []
        ].flat()
    }
  })
}

export async function listen(app) {
  const { services } = app
  const { config, tls } = services
  const backlog = tls ? TLS_BACKLOG : undefined
  await app
    .listen({ host: config.host, port: config.port, backlog })
    .catch((error) => {
      throw REMEDIES[error.code]
        ? new UserError(REMEDIES[error.code](config))
        : error
    })
  tls?.keepFresh(app.server)
  if (!isLoopback(config.host))
    services.discovery = await answerToLocalName(services)
}
