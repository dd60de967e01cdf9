// The radio's process. It advertises until the agent lets go of it.
import { connect } from '../rpc.js'
import { setupService } from './service.js'

const STATES = {
  poweredOff: 'the adapter is switched off',
  unauthorized: 'this user may not use the adapter',
  unsupported: 'the adapter lacks Bluetooth Low Energy'
}
const [serial, publicKey] = process.argv.slice(2)
const name = `Camera ${serial}`
// The most that bleno advertises.
const LONGEST_NAME = 26

const agent = connect(process, { answer: (...args) => answer(...args) })
const fail = (error) =>
  agent
    .call('warn', error.message.split('\n')[0])
    .finally(() => process.exit(1))

// Pairing mode may have ended while this file was loading.
if (!process.connected) process.exit()
process.on('disconnect', () => process.exit())
process.on('uncaughtException', fail)

const { default: bleno } = await import('@stoprocent/bleno')
const { service, answer, forget } = setupService(bleno, {
  publicKey: Buffer.from(publicKey, 'hex'),
  onMessage: (connection, sealed) => agent.notify('receive', connection, sealed)
})
bleno.on('disconnect', (_address, connection) => forget(connection))
bleno.on('stateChange', async (state) => {
  if (state !== 'poweredOn') {
    agent.notify('warn', STATES[state] ?? `the adapter is ${state}`)
    return
  }
  await bleno.setServicesAsync([service])
  await bleno.startAdvertisingAsync(name.slice(0, LONGEST_NAME), [service.uuid])
})
