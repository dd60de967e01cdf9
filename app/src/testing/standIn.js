import { createServer, Response } from 'miragejs'
import * as protocol from 'protocol'
import {
  aMode,
  CODE,
  info,
  ORIGIN,
  PASSWORD,
  seeds,
  TOKEN,
  user
} from 'src/testing/fixtures'

export const refusal = (status, message) =>
  new Response(status, {}, { message })
const done = () => new Response(204)

/** A handler whose request body has to pass the server's own schema. */
const taking =
  (schema, handle) =>
  ({ db }, request) => {
    const { data, error } = schema.safeParse(JSON.parse(request.requestBody))
    return error
      ? refusal(400, error.issues[0].message)
      : handle(data, db, request.params)
  }

function accountRoutes(server) {
  const codeSent = () => ({
    attempt: 'attempt',
    delivery: 'mail',
    invitedOnly: false
  })
  const withCode = ({ code }) =>
    code === CODE ? { token: TOKEN } : refusal(400, 'Wrong code.')
  const withPassword = (password, reply, status = 403) =>
    password === PASSWORD ? reply : refusal(status, 'Wrong password.')

  server.get('/info', () => info)
  server.post('/auth/register', taking(protocol.RegisterBody, codeSent))
  server.post('/auth/resend', taking(protocol.ResendBody, codeSent))
  server.post('/auth/forgot', taking(protocol.ForgotBody, codeSent))
  server.post('/auth/verify', taking(protocol.VerifyBody, withCode))
  server.post('/auth/reset', taking(protocol.ResetBody, withCode))
  server.post(
    '/auth/login',
    taking(protocol.LoginBody, (body) =>
      withPassword(body.password, { token: TOKEN }, 401)
    )
  )
  server.post(
    '/auth/password',
    taking(protocol.ChangePasswordBody, (body) =>
      withPassword(body.currentPassword, done())
    )
  )
  server.post('/auth/logout', done)
  server.get('/account', ({ db }) => db.users.find(user.id))
  server.patch(
    '/account',
    taking(protocol.AccountPatch, (body, db) => db.users.update(user.id, body))
  )
  server.delete(
    '/account',
    taking(protocol.DeleteAccountBody, (body) =>
      withPassword(body.password, done())
    )
  )
  server.get('/account/forwarding', () => ({
    mailProblem: null,
    address: null
  }))
  server.get('/sessions', ({ db }) => db.sessions)
  server.delete('/sessions/:id', remove('sessions'))
  server.post('/diagnostics', taking(protocol.DiagnosticsBody, done))
}

const remove =
  (table) =>
  ({ db }, { params }) => {
    db[table].remove(params.id)
    return done()
  }

function cameraRoutes(server) {
  const update =
    (table) =>
    (body, db, { id }) =>
      db[table].update(id, body)
  server.get('/cameras', ({ db }) => db.cameras)
  server.patch('/cameras/:id', taking(protocol.CameraPatch, update('cameras')))
  server.delete('/cameras/:id', remove('cameras'))
  server.post('/cameras/:id/factory-reset', remove('cameras'))
  server.post('/cameras/:id/restart', done)
  server.get('/cameras/:id/stream', (_, { params, queryParams }) => ({
    url: `/live/${params.id}?quality=${queryParams.quality}`
  }))
  server.get(
    '/cameras/:id/settings',
    ({ db }, { params }) =>
      db.settings.find(params.id) ?? refusal(403, 'Only the owner can do this.')
  )
  server.patch(
    '/cameras/:id/settings',
    taking(protocol.CameraSettingsPatch, update('settings'))
  )
  server.get('/cameras/:id/firmware', ({ db }, { params }) => ({
    version: db.cameras.find(params.id).firmwareVersion,
    job: null
  }))
  server.get('/ip-cameras', () => [])
  server.get('/ip-cameras/discovered', () => [])
  server.get('/groups', ({ db }) => db.groups)
  server.get('/modes', () => [aMode()])
  server.get('/snooze', () => ({ snoozedUntil: null }))
  server.get('/invites', () => [])
  server.get('/shares', () => [])
  server.get('/events/kept', () => [])
  server.get('/events/:id/watch-url', (_, { params }) => ({
    url: `/watch/${params.id}`
  }))
  server.get('/health', () => ({}))
  server.get('/events', ({ db }, { queryParams: { cameraId, type, label } }) =>
    db.events
      .where({ ...(cameraId && { cameraId }), ...(type && { type }) })
      .filter(({ labels }) => !label || labels.includes(label))
  )
  server.get(
    '/events/:id',
    ({ db }, { params }) =>
      db.events.find(params.id) ?? refusal(404, 'No such event.')
  )
}

/** A miragejs server with fixed cameras and events. `calls(method, path)` lists what it was sent. */
export function startStandIn() {
  const server = createServer({
    environment: 'test',
    trackRequests: true,
    urlPrefix: ORIGIN
  })
  server.db.loadData(seeds())
  accountRoutes(server)
  cameraRoutes(server)
  // Left unanswered, a call would look like a lost connection.
  for (const verb of ['get', 'post', 'put', 'patch', 'delete'])
    server[verb]('/*path', () =>
      refusal(404, 'The stand-in has no such route.')
    )
  server.calls = (method, path) =>
    server.pretender.handledRequests
      .filter(
        (request) =>
          request.method === method && new URL(request.url).pathname === path
      )
      .map((request) => ({
        body: JSON.parse(request.requestBody ?? 'null'),
        query: request.queryParams,
        headers: request.requestHeaders
      }))
  return server
}
