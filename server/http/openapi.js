import swagger from '@fastify/swagger'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { VERSION } from '../config.js'
import { PUBLIC_PAGE } from './route.js'

const SESSION = [{ session: [] }]
/** Each access rule's description, and the credentials that it takes. */
const ACCESS = {
  public: ['Open to anyone.', []],
  user: ['For anyone who is signed in.', SESSION],
  admin: ["For the home's administrator. Anyone else gets 403.", SESSION],
  viewer: ["For the camera's owner and those with an accepted share.", SESSION],
  owner: ["For the camera's owner. A family member gets 403.", SESSION],
  grant: [
    'The URL is the credential. It lasts 15 minutes, and no longer than the access behind it.',
    []
  ],
  camera: ['For camera agents.', [{ camera: [] }]]
}

/** Describes every route, from its schemas and its access rule, at `/openapi.json`. */
export async function describeApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Smart Camera API',
        version: VERSION,
        description:
          'Errors are `{ "message": … }`, with `field` where one input is at fault.'
      },
      components: {
        securitySchemes: {
          session: { type: 'http', scheme: 'bearer' },
          camera: {
            type: 'apiKey',
            in: 'header',
            name: 'Authorization',
            description: '`Camera <serial>:<secret>`'
          }
        }
      }
    },
    transform(entry) {
      const [description, security] = ACCESS[entry.route.config.access]
      const schema = {
        description,
        security,
        tags: [entry.url.split('/')[1]],
        ...entry.schema
      }
      return jsonSchemaTransform({ ...entry, schema })
    }
  })
  app.get('/openapi.json', PUBLIC_PAGE, () => app.swagger())
}
