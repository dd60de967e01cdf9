// Preloaded with --require: puts a simulated controller under bleno's real stack.
const { EventEmitter } = require('node:events')
const { connect } = require('node:net')
const { createInterface } = require('node:readline')

class Driver extends EventEmitter {
  bindRaw() {
    this.wire = connect(process.env.BLUETOOTH_HCI_SOCKET_UART_PORT)
    createInterface(this.wire).on('line', (hex) =>
      this.emit('data', Buffer.from(hex, 'hex'))
    )
  }
  write(packet) {
    this.wire.write(`${packet.toString('hex')}\n`)
  }
  isDevUp = () => true
  bindControl() {}
  setFilter() {}
  start() {}
  stop() {}
}

const id = require.resolve('@stoprocent/bluetooth-hci-socket')
require.cache[id] = { id, loaded: true, exports: { loadDriver: () => Driver } }
