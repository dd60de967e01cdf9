import assert from 'node:assert/strict'
import { once } from 'node:events'
import { connect } from 'node:net'
import { test } from 'node:test'
import { addEvent, clipOf } from '../events/testing.js'
import { startTestServer, until } from '../testing.js'

/** Sends the head of a request, and nothing more. */
function begin(t, server, line, headers = {}) {
  const socket = connect(new URL(server.url).port, '127.0.0.1')
  const head = Object.entries({ host: 'localhost', ...headers }).map(
    (pair) => `${pair.join(': ')}\r\n`
  )
  socket.write(`${line} HTTP/1.1\r\n${head.join('')}\r\n`)
  t.after(() => socket.destroy())
  return socket.on('error', () => socket.destroy())
}

test("a camera's stalled uploads are capped, and take no room from another's clip", async (t) => {
  const server = await startTestServer(t)
  const owner = await server.user()
  const [stalling, other] = [
    await server.camera(owner),
    await server.camera(owner)
  ]
  const id = await addEvent(stalling)
  const { serial, secret } = stalling.device
  const uploads = Array.from({ length: 20 }, () =>
    begin(t, server, `PUT /agent/events/${id}/clip?version=1&durationSec=1`, {
      authorization: `Camera ${serial}:${secret}`,
      'content-type': 'video/mp4',
      'content-length': 2 ** 30
    }).resume()
  )
  await until(
    () => uploads.filter(({ destroyed }) => !destroyed).length === 3,
    { timeout: 20_000 }
  )
  const clip = Buffer.alloc(300_000, 1)
  assert.ok(clip.equals(await clipOf(owner, await addEvent(other, { clip }))))
})

test('a body that trickles in and a download that nobody reads are ended', async (t) => {
  const server = await startTestServer(t)
  const owner = await server.user()
  const size = 2 ** 25
  const id = await addEvent(await server.camera(owner), {
    clip: Buffer.alloc(size)
  })
  const { url } = await owner.ok.get(`/events/${id}/clip-url`)
  await server.restart({ stallMs: 500 })

  const body = begin(t, server, 'POST /auth/login', {
    'content-type': 'application/json',
    'content-length': 100_000
  }).resume()
  const trickle = setInterval(() => body.write(' '), 50)
  t.after(() => clearInterval(trickle))
  const download = begin(t, server, `GET ${new URL(url).pathname}`)
  await once(download, 'readable')
  const connections = () =>
    new Promise((resolve) =>
      server.app.server.getConnections((_error, count) => resolve(count))
    )
  await until(async () => body.destroyed && !(await connections()), {
    timeout: 20_000
  })
  assert.ok(download.bytesRead < size)
})
