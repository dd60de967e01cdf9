// A Bluetooth controller at the level of HCI packets (Core Specification, Vol 4, Part E).
const { EventEmitter, once } = require('node:events')
const { mkdtempSync, rmSync } = require('node:fs')
const { createServer } = require('node:net')
const { tmpdir } = require('node:os')
const { join } = require('node:path')
const { createInterface } = require('node:readline')
const { connectCentral, u16, uuidText } = require('./central.cjs')

const COMMAND = 1
const DATA = 2
const EVENT = 4
const ADVERTISING_DATA = 0x2008
const SCAN_RESPONSE = 0x2009
const ADVERTISE = 0x200a
const RETURNS = {
  0x0c6c: [1, 0], // LE is supported
  0x1001: [9, 0, 0, 9, 0xff, 0xff, 0, 0], // version 5.0
  0x1009: [1, 0, 0, 0, 0, 0xc0], // address
  0x2002: [27, 0, 4] // four buffers of the least size
}

function advertisedField(data, type) {
  for (let at = 1; at <= data[0]; at += data[at] + 1) {
    if (data[at + 1] === type) return data.subarray(at + 2, at + 1 + data[at])
  }
}

/** Give `env` to a camera, then `scan()` and `connect()` as a phone would. */
async function startRadio() {
  const folder = mkdtempSync(join(tmpdir(), 'radio-'))
  const port = join(folder, 'hci')
  const air = new EventEmitter()
  let settings = {}
  let wire
  let frame = Buffer.alloc(0)
  let lastHandle = 0x3f

  const send = (...bytes) =>
    wire.write(`${Buffer.from(bytes).toString('hex')}\n`)
  const event = (code, ...body) => send(EVENT, code, body.length, ...body)

  function onPacket(packet) {
    const head = packet.readUInt16LE(1)
    if (packet[0] === COMMAND) {
      settings[head] = packet.subarray(4)
      event(0x0e, 1, ...u16(head), 0, ...(RETURNS[head] ?? []))
    } else {
      event(0x13, 1, ...u16(head & 0xfff), 1, 0)
      // A frame longer than a buffer comes in fragments.
      frame = Buffer.concat([frame, packet.subarray(5)])
      if (frame.length < 4 + frame.readUInt16LE(0)) return
      air.emit(`data ${head & 0xfff}`, frame.subarray(4))
      frame = Buffer.alloc(0)
    }
  }

  const server = createServer((socket) => {
    wire = socket
    const lose = () => {
      if (wire !== socket) return
      settings = {}
      air.emit('lost')
    }
    socket.on('close', lose)
    createInterface(socket)
      .on('line', (hex) => onPacket(Buffer.from(hex, 'hex')))
      .on('error', lose)
  })
  await once(server.listen(port), 'listening')

  return {
    env: {
      BLUETOOTH_HCI_SOCKET_UART_PORT: port,
      NODE_OPTIONS: `--require ${JSON.stringify(require.resolve('./driver.cjs'))}`
    },
    scan: () =>
      settings[ADVERTISE]?.[0]
        ? {
            name: advertisedField(settings[SCAN_RESPONSE], 8).toString(),
            service: uuidText(advertisedField(settings[ADVERTISING_DATA], 6))
          }
        : null,
    connect({ mtu = 23 } = {}) {
      const handle = ++lastHandle
      const peer = [0, handle, 0, 0, 0, 0, 0xc1]
      event(0x3e, 1, 0, ...u16(handle), 1, ...peer, 24, 0, 0, 0, 72, 0, 0)
      return connectCentral(mtu, {
        request: (...pdu) =>
          new Promise((resolve, reject) => {
            const lost = () => reject(new Error('Disconnected'))
            if (wire.destroyed) return lost()
            air.once('lost', lost).once(`data ${handle}`, (reply) => {
              air.off('lost', lost)
              resolve(reply)
            })
            const data = [...u16(pdu.length), ...u16(4), ...pdu]
            send(DATA, ...u16(handle | 0x2000), ...u16(data.length), ...data)
          }),
        close: () => event(0x05, 0, ...u16(handle), 0x13)
      })
    },
    stop() {
      wire?.destroy()
      server.close()
      rmSync(folder, { recursive: true, force: true })
    }
  }
}

module.exports = { startRadio }
