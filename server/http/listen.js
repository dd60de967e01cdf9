import { UserError, isLoopback } from '#protocol'
import {
  hostOf,
  isEveryAddress,
  localName,
  reachableAddresses
} from '../tls/names.js'
import { urlFor } from './addresses.js'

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

/** Where the server can be reached. Getters, because the machine's addresses can change. */
export function createAddresses({ app, config, tls, vault }) {
  const at = (host) =>
    urlFor(
      tls ? 'https' : 'http',
      host,
      app.server.address()?.port ?? config.port
    )

  return {
    /** For programs on this machine. */
    get localUrl() {
      return at(isEveryAddress(config.host) ? '127.0.0.1' : config.host)
    },
    /** The one that people are given. In a request, use `request.origin`. */
    get url() {
      return (
        config.url ??
        reachableAddresses(config.host).map(at)[0] ??
        this.localUrl
      )
    },
    /** For a camera or phone beside the caller: the caller's `origin`, unless the caller is this machine. */
    forOthers(origin) {
      return isLoopback(hostOf(origin)) ? this.url : origin
    },
    /** Every URL that another machine may use. */
    get all() {
      const hosts = isLoopback(config.host)
        ? []
        : [...reachableAddresses(config.host), localName(vault)]
      return [config.url ?? [], hosts.map(at)].flat()
    }
  }
}

export const listen = (app, { host, port }) =>
  app.listen({ host, port }).catch((error) => {
    const remedy = REMEDIES[error.code]
    throw remedy ? new UserError(remedy({ host, port })) : error
  })
