import { isLoopback } from '#protocol'
import { listen } from './http/listen.js'
import { lockHome } from './lock.js'
import { createParts } from './parts.js'
import { addRoutes } from './routes.js'
import { openHome } from './home.js'
import { answerToLocalName } from './tls/discovery.js'

/** Starts the server. `options` are those of config.js, and `log`. */
export async function startServer(options) {
  const { config, log, db, vault, close: closeHome } = await openHome(options)
  const cleanUps = [closeHome]
  const onClose = (cleanUp) => cleanUps.push(cleanUp)

  /** Stops what was started, last first. */
  async function close() {
    while (cleanUps.length) await cleanUps.pop()()
  }

  try {
    cleanUps.unshift(await lockHome(config, close))
    const parts = await createParts({ config, log, db, vault }, onClose)
    const { app, tls, chores, addresses } = parts
    await addRoutes(parts)
    await app.ready()
    await config.beforeListening?.(parts)

    await listen(app, config)
    chores.start()
    if (tls) onClose(tls.keepFresh(app.server))
    const { port } = app.server.address()
    if (!isLoopback(config.host))
      onClose(await answerToLocalName({ config, vault, log, port }))
    return { app, parts, url: addresses.url, close }
  } catch (error) {
    await close()
    throw error
  }
}
