// The radio's process. It advertises until the agent lets go of it.
import { setupService } from './service.js'

const STATES = {
  poweredOff: 'the adapter is switched off',
  unauthorized: 'this user may not use the adapter',
  unsupported: 'the adapter lacks Bluetooth Low Energy'
}
const name = `Camera ${process.argv[2]}`
// The most that bleno advertises.
const LONGEST_NAME = 26

const fail = (error) =>
  process.send({ problem: error.message.split('\n')[0] }, () => process.exit(1))

// Pairing mode may have ended while this file was loading.
if (!process.connected) process.exit()
process.on('disconnect', () => process.exit())
process.on('uncaughtException', fail)

const { default: bleno } = await import('@stoprocent/bleno')
const { service, answer, forget } = setupService(bleno, (connection, sealed) =>
  process.send({ connection, sealed })
)
process.on('message', ({ connection, result }) => answer(connection, result))
bleno.on('disconnect', (_address, connection) => forget(connection))
bleno.on('stateChange', async (state) => {
  if (state !== 'poweredOn') {
    process.send({ problem: STATES[state] ?? `the adapter is ${state}` })
    return
  }
  await bleno.setServicesAsync([service])
  await bleno.startAdvertisingAsync(name.slice(0, LONGEST_NAME), [service.uuid])
})
