import { UserError } from '#protocol'
import { urlFor } from './addresses.js'

const REMEDIES = {
  EADDRINUSE: ({ port }) =>
    `Port ${port} is in use. Stop the program that holds it, or choose another with --port.`,
  EACCES: ({ port }) =>
    `This user may not open port ${port}. Choose one above 1023 with --port.`,
  EADDRNOTAVAIL: ({ host }) =>
    `This machine does not have the address ${host}. Use --host 0.0.0.0 to listen on all of them.`,
  ENOTFOUND: ({ host }) =>
    `The name ${host} is unknown. Use --host 0.0.0.0 to listen on every address.`
}

/** Opens the port, and sets `services.url` and `services.addresses`. */
export async function listen(app) {
  const { services } = app
  const { config } = services
  services.addresses = []
  await app.listen({ host: config.host, port: config.port }).catch((error) => {
    throw REMEDIES[error.code]
      ? new UserError(REMEDIES[error.code](config))
      : error
  })
  services.url =
    config.url ?? urlFor('http', config.host, app.server.address().port)
}
