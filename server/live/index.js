import { PassThrough } from 'node:stream'
import { z } from 'zod'
import { lengthOf, MediaUrl, MESSAGES, Outflow, Quality } from '#protocol'
import { viewersOf } from '../access/queries.js'
import { HttpError } from '../http/errors.js'
import { route } from '../http/route.js'
import { sendPage } from './pages.js'
import { createPeers } from './peers.js'
import { createTalk } from './talk.js'
import { serveViewers } from './viewer.js'

const MAX_FRAME_BYTES = 8 * 2 ** 20
const OPENING_MS = 1500
const querystring = z.object({ quality: Quality.default('HD') })
const granted = (summary, schema) =>
  route({ access: 'grant', grant: 'stream', live: true }, summary, schema)

/** Someone who opens an old stream URL in a browser reads a sentence, not JSON. */
function refuseInWords(error, { headers }, reply) {
  if (!(error instanceof HttpError && headers.accept?.includes('text/html')))
    throw error
  reply.code(error.status).type('text/plain; charset=utf-8').send(error.message)
}

/**
 * The frames from the last keyframe on, as a short stream. A page fetches this on the connection that it came by, and
 * so is live before its socket is open.
 */
function openingOf(channel, wanted) {
  const body = new PassThrough()
  const viewer = {
    flow: new Outflow((packet) => {
      body.write(lengthOf(packet))
      body.write(packet)
    })
  }
  const timer = setTimeout(finish, OPENING_MS)
  function finish() {
    clearTimeout(timer)
    channel.leave(viewer)
    if (body.writable) body.end()
  }
  channel.watch(viewer, wanted)
  return body.on('close', finish)
}

export async function addLiveRoutes(
  app,
  { config, db, grants, links, phones, channels, log }
) {
  const peers = createPeers(() => {
    const { address, port } = app.server.address()
    return { address, port: config.talkPort ?? port }
  })
  const notifyPhones = (cameraId, talking) =>
    viewersOf(db, cameraId)
      .then((userIds) => phones.emit(userIds, 'talk', { cameraId, talking }))
      .catch((error) =>
        log.debug(`Could not tell phones of talk: ${error.message}`)
      )
  const talk = createTalk({ links, peers, notifyPhones, log })

  app.get(
    '/cameras/:id/stream',
    route(
      { access: 'viewer', live: true },
      'The URL of a page that plays the camera live',
      {
        querystring,
        reply: MediaUrl
      }
    ),
    ({ session, camera, origin, query }) => {
      if (!links.reportOf(camera.serial))
        throw new HttpError(409, MESSAGES.cameraOffline)
      return {
        url: `${origin}/live/${grants.issue('stream', { session, camera })}?quality=${query.quality}`
      }
    }
  )

  app.get(
    '/live/:grant',
    {
      ...granted('The live player', {
        querystring: querystring.extend({
          active: z.stringbool().default(true)
        }),
        produces: ['text/html']
      }),
      errorHandler: refuseInWords
    },
    ({ camera, query }, reply) => {
      if (query.active) channels.of(camera).expectPage(query.quality)
      return sendPage(reply, 'live')
    }
  )

  app.get(
    '/live/:grant/opening',
    granted('The first moments of the stream, from its last keyframe', {
      querystring: querystring.extend({ h265: z.stringbool().default(false) }),
      produces: ['application/octet-stream']
    }),
    ({ camera, query }, reply) =>
      reply
        .type('application/octet-stream')
        // Tells nginx not to hold the frames back until the stream ends.
        .header('x-accel-buffering', 'no')
        .send(openingOf(channels.of(camera), query))
  )

  app.socketRoute(
    '/live/:grant/socket',
    granted("A viewer's video, sound and talk"),
    serveViewers({ channels, talk })
  )

  app.socketRoute(
    '/agent/live',
    {
      ...route('camera', "A watched camera's upload"),
      maxPayload: MAX_FRAME_BYTES
    },
    (socket, { device }) => {
      const channel = channels.find(device.cameraId)
      if (channel) channel.attach(socket)
      else socket.close()
    }
  )

  app.get(
    '/player/listen',
    route('public', "The page that listens for a camera's reply during setup", {
      produces: ['text/html']
    }),
    (_request, reply) => sendPage(reply, 'listen')
  )
}
