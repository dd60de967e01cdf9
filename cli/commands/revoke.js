import { addStoreOptions } from '../options.js'
import { withHome } from '../home.js'

export default (program) =>
  addStoreOptions(
    program
      .command('revoke')
      .description('shut a stolen camera out; its events stay with its owner')
  )
    .argument(
      '<serial>',
      'its serial, from smartcam cameras or from Camera Settings'
    )
    .action(async (typed, options) => {
      const serial = typed.trim().toUpperCase()
      const { revoke } = await import('../../server/devices/enrolment.js')
      await withHome(options, (home) => revoke(home, serial))
      console.log(
        `Camera ${serial} is revoked. It knows your Wi-Fi password, so change that too.`
      )
    })
