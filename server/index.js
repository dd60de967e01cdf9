import { createGrants } from './access/grants.js'
import { guardRoutes } from './access/guard.js'
import { createAccess } from './access/index.js'
import { createLinks } from './devices/links.js'
import { createHooks } from './hooks.js'
import { createHttp } from './http/index.js'
import { addAddresses, listen } from './http/listen.js'
import { describeApi } from './http/openapi.js'
import { lockFolder } from './lock.js'
import { createMessages } from './messages/index.js'
import { modules } from './modules.js'
import { createPhones } from './phones/index.js'
import { createIo } from './phones/io.js'
import { openStore } from './store.js'
import { openTls } from './tls/index.js'

/** Starts the server. `options` are those of config.js, and `log`. */
export async function startServer(options) {
  const { close: closeStore, ...services } = await openStore(options)
  const { config, vault } = services
  let app, unlock

  async function close() {
    for (const part of ['links', 'tls', 'discovery']) services[part]?.close()
    await app?.close()
    await closeStore()
    unlock?.()
  }

  try {
    if (!config.database) unlock = await lockFolder(config.data)
    services.tls = await openTls(services)
    app = await createHttp(services)
    app.decorate('services', services)
    addAddresses(app)
    services.hooks = createHooks()
    services.messages = await createMessages(config)
    services.grants = createGrants(vault)
    services.access = createAccess(services)
    services.io = createIo(app, services)
    services.phones = createPhones(services)
    services.links = createLinks(services)

    guardRoutes(app)
    await describeApi(app)
    for (const module of modules) app.register(module)
    await app.ready()
    await config.beforeListening?.(services)
    await listen(app)
    return { app, services, url: services.url, close }
  } catch (error) {
    await close()
    throw error
  }
}
