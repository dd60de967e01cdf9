import { once } from 'node:events'
import { setTimeout as delay } from 'node:timers/promises'
import { standBetween } from '../../camera/testing/relay.js'
import { until } from '../../server/testing.js'

const CLIP_UPLOAD = /^PUT \/agent\/events\/[\w-]+\/video/
const FIRST_BYTES = 3000

/**
 * A relay to `url` that catches each upload of video, until `open()`. `next(stage)` resolves when one has
 * reached that stage: `body` (its first bytes are through), `sent` (it was passed on a moment ago)
 * or `reply` (the server has answered). The camera never hears that answer.
 */
export async function startTrap(t, url) {
  const caught = new Set()
  let isOpen = false
  let turns = 0

  function join(near, dial) {
    const far = dial()
    const upload = { near, far, held: [] }
    near.on('close', () => far.destroy())
    far.on('close', () => near.destroy())
    near.on('close', () => caught.delete(upload))
    near.on('data', (bytes) => {
      if (!isOpen && CLIP_UPLOAD.test(bytes.toString('latin1', 0, 100)))
        caught.add(upload)
      if (caught.has(upload) && upload.held) upload.held.push(bytes)
      else if (!upload.stuck) far.write(bytes)
    })
    far.on('data', (bytes) => caught.has(upload) || near.write(bytes))
  }

  return {
    url: await standBetween(t, url, join),

    async next(stage) {
      const upload = await until(() =>
        [...caught].find(
          ({ held }) => held && Buffer.concat(held).length > FIRST_BYTES
        )
      )
      const bytes = Buffer.concat(upload.held)
      Object.assign(upload, { held: null, stuck: stage === 'body' })
      upload.far.write(upload.stuck ? bytes.subarray(0, FIRST_BYTES) : bytes)
      await (stage === 'reply'
        ? once(upload.far, 'data')
        : delay((turns++ % 7) * 5))
    },

    open() {
      isOpen = true
      caught.forEach(({ near }) => near.destroy())
    }
  }
}
