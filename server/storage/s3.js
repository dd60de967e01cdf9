import http from 'node:http'
import https from 'node:https'
import { pipeline } from 'node:stream/promises'
import { text } from 'node:stream/consumers'
import { AwsV4Signer } from 'aws4fetch'
import { UserError } from '#protocol'
import { ObjectDamaged, ObjectMissing, StoreDown, StoreFull } from './errors.js'

const SILENCE_MS = 15_000
const UNREACHED = /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/
const FULL = /Quota|StorageFull|InsufficientStorage/i

function parseAddress(address) {
  try {
    const url = new URL(address)
    const folder = url.pathname.replace(/\/+$/, '')
    if (
      /^https?:$/.test(url.protocol) &&
      url.username &&
      url.password &&
      folder
    )
      return {
        base: url.origin + folder,
        signing: {
          service: 's3',
          region: url.searchParams.get('region') ?? undefined,
          accessKeyId: decodeURIComponent(url.username),
          secretAccessKey: decodeURIComponent(url.password),
          cache: new Map()
        }
      }
  } catch (error) {
    // Its message or input would repeat the secret.
    if (!(error instanceof TypeError || error instanceof URIError)) throw error
  }
  throw new UserError(
    'The S3 address is not valid. Write it as https://KEY:SECRET@host/bucket, with any "/" in the secret as %2F.'
  )
}

async function refusal(response) {
  const code = /<Code>(\w+)</.exec(await text(response))?.[1] ?? ''
  const message = `The S3 store answered ${response.statusCode} ${code}`.trim()
  if (code === 'NoSuchKey' || code === 'NoSuchVersion')
    return new ObjectMissing(message)
  if (code === 'InvalidRange') return new ObjectDamaged(message)
  return response.statusCode === 507 || FULL.test(code)
    ? new StoreFull(message)
    : new StoreDown(message, { untouched: response.statusCode < 500 })
}

/** An object that was cut to nothing has no first byte, and must still be deleted. */
function unlessEmpty(error) {
  if (error.name !== 'ObjectDamaged') throw error
}

/** Objects in an S3-compatible bucket, addressed as `https://KEY:SECRET@host/bucket/prefix`. */
export function s3Store(address) {
  const { base, signing } = parseAddress(address)

  // Node's fetch holds a whole request body in memory, so aws4fetch only signs.
  async function send(method, name, { headers, body = [] } = {}) {
    const url = `${base}/${name}`
    const signer = new AwsV4Signer({ ...signing, method, url, headers })
    const signed = await signer.sign()
    const request = (url.startsWith('https') ? https : http).request(url, {
      method,
      headers: Object.fromEntries(signed.headers),
      timeout: SILENCE_MS
    })
    const response = await new Promise((resolve, reject) => {
      const down = (cause) =>
        reject(
          new StoreDown(`The S3 store failed: ${cause.message || cause.code}`, {
            untouched: UNREACHED.test(cause.code),
            unanswered: request.writableEnded
          })
        )
      async function* watchedBody() {
        try {
          yield* body
        } catch (error) {
          reject(error)
          throw error
        }
      }
      request.on('response', resolve).on('error', down)
      request.on('timeout', () => request.destroy(new Error('no answer')))
      pipeline(watchedBody, request).catch(down)
    })
    // A paused player leaves its download idle for as long as it likes.
    if (response.statusCode < 300) request.setTimeout(0)
    else throw await refusal(response).finally(() => request.destroy())
    return response
  }

  return {
    space: async () => ({ total: Infinity, spare: Infinity }),

    async write(name, body, size) {
      const headers = { 'content-length': String(size) }
      ;(await send('PUT', name, { headers, body })).resume()
    },

    read: (name, range) =>
      send('GET', name, {
        headers: range && { range: `bytes=${range.start}-${range.end}` }
      }),

    // A versioned bucket, as all of Backblaze's are, only hides what is deleted by name.
    async remove(name) {
      try {
        for (let version, former; ; former = version) {
          const found = await send('GET', name, {
            headers: { range: 'bytes=0-0' }
          }).catch(unlessEmpty)
          version = found?.resume().headers['x-amz-version-id']
          if (version && version === former)
            throw new StoreDown('The S3 store keeps what it was told to delete')
          const query = version
            ? `?versionId=${encodeURIComponent(version)}`
            : ''
          ;(await send('DELETE', name + query)).resume()
          if (!version) return
        }
      } catch (error) {
        if (!(error instanceof ObjectMissing)) throw error
      }
    }
  }
}
