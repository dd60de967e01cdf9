import { existsSync } from 'node:fs'
import { extname, join, resolve } from 'node:path'
import fastifyStatic from '@fastify/static'
import { HttpError, notFound } from './errors.js'
import { PUBLIC_PAGE } from './route.js'

/** The name of an asset changes with its content. */
const FOR_EVER = { maxAge: '1y', immutable: true }

/** Serves the built app under /app/. An address that names no file is one of its screens. */
export async function addBrowserApp(app, { config }) {
  const root = resolve(config.webRoot)
  await app.register(fastifyStatic, {
    root,
    serve: false,
    index: false,
    dotfiles: 'ignore',
    // The build writes a compressed copy of each script and style sheet.
    preCompressed: true
  })
  app.setErrorHandler((error) => {
    throw error.statusCode === 403 ? notFound('address') : error
  })

  for (const url of ['/', '/app'])
    app.get(url, PUBLIC_PAGE, (_request, reply) => reply.redirect('/app/'))

  app.get('/app/*', PUBLIC_PAGE, ({ params: { '*': path } }, reply) => {
    if (!existsSync(join(root, 'index.html')))
      throw new HttpError(
        503,
        'The browser app is not built. Start the server with npm start.'
      )
    const file = extname(path) ? path : 'index.html'
    return reply
      .header('vary', 'accept-encoding')
      .sendFile(file, file.startsWith('assets/') ? FOR_EVER : {})
  })
}
