import { z } from 'zod'
import { isDirectLoopback } from '../http/addresses.js'
import { HttpError, notFound } from '../http/errors.js'
import { createLimit } from '../http/limits.js'
import { route } from '../http/route.js'

const MAX_BYTES = 8 * 1024 ** 2
const SENSES = {
  picture: {
    type: 'image/png',
    summary: 'Show a picture to the practice camera that waits',
    refusal: 'The practice camera found no QR code in this picture.'
  },
  sound: {
    type: 'audio/wav',
    summary: 'Play a sound to the practice camera that waits',
    refusal: 'The practice camera heard no setup tone in this sound.'
  }
}

/**
 * Lets the browser reach the practice camera, which has no lens or microphone.
 * `practice.cameras` is null, or `{waiting(), perceive(sense, bytes)}`.
 */
export function addPracticeRoutes(app, { practice }) {
  const attempts = createLimit({
    max: 60,
    seconds: 60,
    what: 'pictures and sounds'
  })

  app.addHook('onRequest', async (request) => {
    if (!practice.cameras || !isDirectLoopback(request.raw))
      throw notFound('address')
  })

  async function waiting() {
    const camera = await practice.cameras.waiting()
    if (!camera)
      throw new HttpError(404, 'All four practice cameras have been added.')
    return camera
  }

  const Waiting = z.object({ serial: z.string(), setupCode: z.string() })
  app.get(
    '/practice',
    route('user', 'The practice camera that waits to be added', {
      reply: Waiting
    }),
    waiting
  )

  for (const [sense, { type, summary, refusal }] of Object.entries(SENSES)) {
    app.addContentTypeParser(
      type,
      { parseAs: 'buffer', bodyLimit: MAX_BYTES },
      async (_request, body) => body
    )
    app.post(
      `/practice/${sense}`,
      {
        ...route('user', summary, { consumes: [type] }),
        bodyLimit: MAX_BYTES
      },
      async ({ session, body }) => {
        if (!Buffer.isBuffer(body))
          throw new HttpError(415, `Send the ${sense} as ${type}.`)
        await attempts.take(session.userId)
        await waiting()
        const { found, error } = await practice.cameras.perceive(sense, body)
        if (error) throw new HttpError(503, error)
        if (!found) throw new HttpError(422, refusal)
      }
    )
  }
}
