import helmet from '@fastify/helmet'
import Fastify from 'fastify'
import {
  serializerCompiler,
  validatorCompiler
} from 'fastify-type-provider-zod'
import { redirectPlainHttp } from '../tls/redirect.js'
import { HttpError, errorHandler, notFound, signedOut } from './errors.js'
import {
  BODY_BYTES,
  JSON_DEPTH,
  endStalledBody,
  nestsTooDeep
} from './limits.js'
import { routeUpgrades } from './upgrades.js'

const SELF = "'self'"
const PAGE_POLICY = {
  defaultSrc: [SELF],
  baseUri: [SELF],
  formAction: [SELF],
  frameAncestors: [SELF],
  objectSrc: ["'none'"],
  // react-native-web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  scriptSrc: [SELF, 'blob:'],
  imgSrc: [SELF, 'data:', 'blob:'],
  mediaSrc: [SELF, 'data:', 'blob:'],
  connectSrc: [SELF, 'data:', 'blob:']
}

const tooDeep = () =>
  new HttpError(400, `The request nests deeper than ${JSON_DEPTH} levels.`)

function parseJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error')
  app.removeContentTypeParser('text/plain')
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      // Clients often label a call with no body as JSON.
      if (!text) return done(null)
      parse(request, text, (error, body) =>
        done(nestsTooDeep(body) ? tooDeep() : error, body)
      )
    }
  )
}

/** Fastify with the limits, headers and error format that every route shares. */
export async function createHttp({ config, tls, access, log }) {
  const app = Fastify({
    https: tls?.options,
    bodyLimit: BODY_BYTES,
    trustProxy: config.trustProxy.length > 0 && config.trustProxy,
    forceCloseConnections: true,
    // Ends a download that nobody reads.
    connectionTimeout: config.stallMs,
    routerOptions: { maxParamLength: 1024 },
    frameworkErrors: errorHandler(log)
  })
  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(async (error, request, reply) => {
    // A call whose account is deleted under it finds its rows gone. That is no fault of the server's.
    const ended =
      request.session &&
      !(error instanceof HttpError) &&
      (await access.hasEnded(request.session).catch(() => false))
    errorHandler(log)(ended ? signedOut() : error, request, reply)
    return reply
  })
  app.setNotFoundHandler(() => {
    throw notFound('address')
  })
  parseJson(app)
  routeUpgrades(app, access)
  if (tls) redirectPlainHttp(app)

  app.decorateRequest('origin', {
    /** Where this caller reaches the server. */
    getter() {
      return config.url ?? `${this.protocol}://${this.host}`
    }
  })
  app.addHook('onRequest', (request, reply, done) => {
    endStalledBody(request.raw, config.stallMs)
    reply.header('cache-control', 'no-store')
    done()
  })
  app.addHook('onSend', (_request, reply, payload, done) => {
    // A handler that has nothing to return answers 204.
    if (payload === undefined && reply.statusCode === 200) reply.code(204)
    done()
  })
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: PAGE_POLICY },
    // It would lock a browser out of the page that hands out the server's own certificate.
    strictTransportSecurity: false,
    // The phone's WebView loads clips from a page of its own.
    crossOriginResourcePolicy: { policy: 'cross-origin' }
  })
  return app
}
