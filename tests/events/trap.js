import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { setTimeout as delay } from 'node:timers/promises'
import { until } from '../../server/testing.js'
import { defer } from '../support/processes.js'

const CLIP_UPLOAD = /^PUT \/agent\/events\/[\w-]+\/clip/
const FIRST_BYTES = 3000

/**
 * A relay to `url` that catches each clip upload, until `open()`. `next(stage)` resolves when one has
 * reached that stage: `body` (its first bytes are through), `sent` (it was passed on a moment ago)
 * or `reply` (the server has answered). The camera never hears that answer.
 */
export async function startTrap(t, url) {
  const target = new URL(url)
  const sockets = new Set()
  const caught = new Set()
  let isOpen = false

  const server = createServer((near) => {
    const far = connect(target.port, target.hostname)
    const upload = { near, far, held: [] }
    for (const [from, to] of [
      [near, far],
      [far, near]
    ]) {
      sockets.add(from)
      from.on('error', () => from.destroy()).on('close', () => to.destroy())
    }
    near.on('close', () => caught.delete(upload))
    near.on('data', (bytes) => {
      if (!isOpen && CLIP_UPLOAD.test(bytes.toString('latin1', 0, 100)))
        caught.add(upload)
      if (caught.has(upload) && upload.held) upload.held.push(bytes)
      else if (!upload.stuck) far.write(bytes)
    })
    far.on('data', (bytes) => caught.has(upload) || near.write(bytes))
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  defer(t, () => {
    server.close()
    sockets.forEach((socket) => socket.destroy())
  })

  return {
    url: `http://127.0.0.1:${server.address().port}`,

    async next(stage) {
      const upload = await until(
        () =>
          [...caught].find(
            ({ held }) => held && Buffer.concat(held).length > FIRST_BYTES
          ),
        { timeout: 90_000 }
      )
      const bytes = Buffer.concat(upload.held)
      Object.assign(upload, { held: null, stuck: stage === 'body' })
      upload.far.write(upload.stuck ? bytes.subarray(0, FIRST_BYTES) : bytes)
      await (stage === 'reply'
        ? once(upload.far, 'data')
        : delay(Math.random() * 30))
    },

    open() {
      isOpen = true
      caught.forEach(({ near }) => near.destroy())
    }
  }
}
