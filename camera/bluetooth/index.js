import { existsSync, readdirSync } from 'node:fs'
import { tokenOf } from '#protocol'
import { connect, forkPeer } from '../rpc.js'

const ADAPTERS = '/sys/class/bluetooth'

const hasRadio = (env) =>
  Boolean(env.BLUETOOTH_HCI_SOCKET_UART_PORT) ||
  (existsSync(ADAPTERS) && readdirSync(ADAPTERS).length > 0)

/**
 * Offers setup over Bluetooth while the camera is in pairing mode. The radio has a process
 * of its own: bleno is native code, handles SIGINT itself and never clears its timers.
 * `publicKey` is a blank camera's.
 */
export function startBluetooth(parts) {
  const { setup, serial, publicKey = '', log, env = process.env } = parts
  let radio = null
  let peer = null
  let sender = null

  const answer = (connection, result) =>
    peer.notify('answer', connection, result)

  function receive(connection, sealed) {
    if (!setup.receive(sealed)) return answer(connection, 'refused')
    sender = { connection, token: tokenOf(sealed) }
    answer(connection, 'heard')
  }

  function passOn({ token, status }) {
    if (token === sender?.token) answer(sender.connection, status)
  }

  const warn = (cause) =>
    log.warn(
      `Bluetooth setup is off: ${cause}. QR and sound still work; docs/reference/setup.md says how to set up the radio.`
    )

  function open() {
    const file = new URL('./radio.js', import.meta.url)
    radio = forkPeer(file, { args: [serial, publicKey], env, stdio: 'ignore' })
    peer = connect(radio, { receive, warn })
    radio.on('error', (error) => warn(error.message))
    radio.on(
      'exit',
      (_code, signal) => signal && warn(`its driver was ended by ${signal}`)
    )
  }

  function follow(pairing) {
    if (pairing) {
      if (!radio?.connected && hasRadio(env)) open()
      return
    }
    if (radio?.connected) radio.disconnect()
    sender = null
  }

  setup.on('pairing', follow).on('status', passOn)
  follow(setup.pairing)
  return {
    stop() {
      setup.off('pairing', follow).off('status', passOn)
      follow(false)
    }
  }
}
