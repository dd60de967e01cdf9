import { EventEmitter } from 'node:events'

/** Stands in for socket.io-client's socket. It stays down until a test calls `open`. */
class FakeSocket extends EventEmitter {
  connected = false
  active = true
  emit = jest.fn()
  connect = jest.fn(() => this)

  constructor(opts) {
    super()
    this.io = { opts, on: jest.fn(), reconnectionDelayMax: jest.fn() }
  }

  onAny(handler) {
    this.anyHandler = handler
  }

  open() {
    this.connected = true
    super.emit('connect')
  }

  disconnect() {
    const wasConnected = this.connected
    this.connected = false
    if (wasConnected) super.emit('disconnect')
    return this
  }
}

export const io = jest.fn((_, options) => new FakeSocket(options))
