import { addStoreOptions } from '../options.js'
import { withHome } from '../home.js'

export default (program) =>
  addStoreOptions(
    program.command('cameras').description('list the enrolled cameras')
  ).action(async (options) => {
    const { listDevices } = await import('../../server/devices/enrolment.js')
    const devices = await withHome(options, listDevices)
    if (!devices.length) console.error('No camera is enrolled yet.')
    for (const { serial, name, revoked } of devices)
      console.log(
        `${serial}  ${name ?? '(not added)'}${revoked ? '  (revoked)' : ''}`
      )
  })
