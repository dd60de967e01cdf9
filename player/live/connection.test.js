import assert from 'node:assert/strict'
import { test } from 'node:test'
import { lengthOf, pack, PACKET, STREAM_CLOSED } from '#protocol'
import { connect } from './connection.js'

/** Connects to a server that answers the opening with `status`. Gives what it was asked, and how the attempt ended. */
function start(t, { far = false, status = 200 } = {}) {
  const seen = {}
  const resolver = (name) => new Promise((resolve) => (seen[name] = resolve))
  const [watch, ending] = [resolver('onWatch'), resolver('onEnd')]
  t.mock.timers.enable({ apis: ['setTimeout'] })
  t.mock.method(globalThis, 'fetch', async (url) => {
    seen.opening = url
    const packets = [PACKET.format, PACKET.key].map((kind) =>
      pack({ kind, quality: far ? 'SD' : 'HD', time: 7, data: [1] })
    )
    return new Response(
      Buffer.concat(packets.flatMap((packet) => [lengthOf(packet), packet])),
      { status }
    )
  })
  globalThis.WebSocket = class {
    static OPEN = 1
    readyState = 1
    constructor() {
      seen.socket = this
    }
    send = (text) => seen.onWatch(JSON.parse(text))
    close() {}
  }
  const connection = connect({
    url: 'http://home.test/live/grant',
    far,
    wanted: () => ({ quality: 'HD', sound: false }),
    onPacket() {},
    onLost: () => seen.onEnd('lost'),
    onRefused: seen.onEnd
  })
  t.after(connection.close)
  seen.socket.onopen()
  return { opening: seen.opening, socket: seen.socket, watch, ending }
}

for (const [far, meanwhile] of [
  [false, 'HD'],
  [true, 'SD']
]) {
  test(`HD from a ${far ? 'far' : 'near'} server opens in ${meanwhile}, and the socket carries on from there`, async (t) => {
    const { opening, watch } = start(t, { far })
    assert.equal(
      opening,
      `http://home.test/live/grant/opening?quality=${meanwhile}&h265=false`
    )
    assert.deepEqual(await watch, {
      type: 'watch',
      quality: 'HD',
      sound: false,
      meanwhile,
      after: 7
    })
  })
}

for (const [status, code, expected] of [
  [403, 1006, 'expired'],
  [200, STREAM_CLOSED.expired, 'expired'],
  [200, STREAM_CLOSED.tooMany, 'tooMany'],
  [502, 1006, 'lost'],
  [200, 1006, 'lost']
]) {
  test(`an opening of ${status} and a socket that closes with ${code} mean ${expected}`, async (t) => {
    const { socket, ending } = start(t, { status })
    socket.onclose({ code })
    assert.equal(await ending, expected)
  })
}
