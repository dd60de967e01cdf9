import assert from 'node:assert/strict'
import { once } from 'node:events'
import test from 'node:test'
import WebSocket from 'ws'
import { IDLE_SOCKET_PATH } from '#protocol'
import { addEvent } from '../events/testing.js'
import { connectSocket, startTestServer, until } from '../testing.js'

test('a phone in the background is pinged seldom, and still gets its alerts', async (t) => {
  const server = await startTestServer(t)
  async function pingInterval(path) {
    const socket = new WebSocket(
      `${server.url}${path}?EIO=4&transport=websocket`
    )
    const [handshake] = await once(socket, 'message')
    socket.terminate()
    return JSON.parse(handshake.subarray(1)).pingInterval
  }
  assert.deepEqual(
    [await pingInterval('/socket.io/'), await pingInterval(IDLE_SOCKET_PATH)],
    [3000, 60_000]
  )

  const owner = await server.user()
  const phone = await connectSocket(
    server.url,
    { token: owner.token },
    { path: IDLE_SOCKET_PATH }
  )
  const id = await addEvent(await server.camera(owner))
  assert.equal((await until(() => phone.received('alert')[0])).id, id)
  await owner.ok.post('/auth/logout')
  await until(() => phone.disconnected)
})
