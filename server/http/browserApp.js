import { existsSync } from 'node:fs'
import { extname, join, resolve } from 'node:path'
import { negotiate } from '@fastify/accept-negotiator'
import send from '@fastify/send'
import { HttpError, notFound } from './errors.js'
import { PUBLIC_PAGE } from './route.js'

/** The build writes a compressed copy of each script and style sheet. */
const SUFFIXES = { br: '.br', gzip: '.gz' }
/** The name of an asset changes with its content. */
const FOR_EVER = { maxAge: '1y', immutable: true }

/** Serves the built app under /app/. An address that names no file is one of its screens. */
export default async function browserApp(app) {
  const root = resolve(app.services.config.webRoot)

  function encodingFor(request, file) {
    const built = Object.keys(SUFFIXES).filter((encoding) =>
      existsSync(join(root, file + SUFFIXES[encoding]))
    )
    return negotiate(request.headers['accept-encoding'], built)
  }

  for (const url of ['/', '/app'])
    app.get(url, PUBLIC_PAGE, (_request, reply) => reply.redirect('/app/'))

  app.get('/app/*', PUBLIC_PAGE, async (request, reply) => {
    if (!existsSync(join(root, 'index.html')))
      throw new HttpError(
        503,
        'The browser app is not built. Start the server with npm start.'
      )
    const path = request.params['*']
    const file = extname(path) ? path : 'index.html'
    const encoding = encodingFor(request, file)
    const { type, statusCode, headers, stream } = await send(
      request.raw,
      encodeURI(file + (SUFFIXES[encoding] ?? '')),
      {
        root,
        index: false,
        dotfiles: 'ignore',
        acceptRanges: false,
        contentType: false,
        ...(file.startsWith('assets/') && FOR_EVER)
      }
    )
    if (type !== 'file') throw notFound('address')
    return reply
      .code(statusCode)
      .headers({
        ...headers,
        vary: 'accept-encoding',
        ...(encoding && { 'content-encoding': encoding })
      })
      .type(send.mime.getType(file) ?? 'application/octet-stream')
      .send(stream)
  })
}
