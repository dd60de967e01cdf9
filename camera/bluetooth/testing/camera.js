// A stock camera's Bluetooth in a process of its own, for tests that cannot load the agent.
// It passes each message to its parent, and then says that the password is wrong.
import { EventEmitter } from 'node:events'
import { tokenOf } from '#protocol'
import { startBluetooth } from '../index.js'

const [serial, publicKey] = process.argv.slice(2)
const setup = Object.assign(new EventEmitter(), {
  pairing: true,
  receive(sealed) {
    process.send([...sealed])
    const failure = { token: tokenOf(sealed), status: 'wrong-password' }
    setImmediate(() => setup.emit('status', failure))
    return true
  }
})
startBluetooth({ setup, serial, publicKey, log: console })
