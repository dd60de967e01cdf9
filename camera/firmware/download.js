import { createHash, verify } from 'node:crypto'
import { createWriteStream } from 'node:fs'
import { pipeline } from 'node:stream/promises'
import { releaseStatement, UserError } from '#protocol'

const SILENCE_MS = 60_000
const CUT_OFF = 'The download was cut off.'
const ALTERED = 'The download is not the release that was signed.'

/** Fetches a release into `file`, and throws unless it is whole and signed with `firmwareKey`. */
export async function downloadRelease({
  link,
  release,
  firmwareKey,
  file,
  signal,
  onProgress
}) {
  const statement = Buffer.from(releaseStatement(release))
  if (
    !verify(null, statement, firmwareKey, Buffer.from(release.signature, 'hex'))
  )
    throw new UserError("The release does not carry this home's signature.")

  const hash = createHash('sha256')
  let received = 0
  async function* measure(chunks) {
    for await (const chunk of chunks) {
      received += chunk.length
      if (received > release.size) throw new UserError(ALTERED)
      hash.update(chunk)
      onProgress(received / release.size)
      yield chunk
    }
  }

  try {
    const { status, body } = await link.http('GET', '/agent/firmware', {
      signal
    })
    if (status !== 200) {
      body.resume()
      throw new UserError('The server no longer has this release.')
    }
    body.setTimeout(SILENCE_MS, () => body.destroy(new UserError(CUT_OFF)))
    await pipeline(body, measure, createWriteStream(file), { signal })
  } catch (error) {
    throw error.code === 'ECONNRESET' ? new UserError(CUT_OFF) : error
  }
  if (received < release.size) throw new UserError(CUT_OFF)
  if (hash.digest('hex') !== release.sha256) throw new UserError(ALTERED)
}
