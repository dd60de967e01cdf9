// The commands that read or change a home's records, also while its server runs.
import { Contact, UserError } from '#protocol'
import { withHome } from '../home.js'

export const cameras = (program) =>
  program
    .command('cameras')
    .description('list the enrolled cameras')
    .storeOptions()
    .action(async (options) => {
      const { listDevices } = await import('../../server/devices/enrolment.js')
      const devices = await withHome(options, listDevices)
      if (!devices.length) console.error('No camera is enrolled yet.')
      for (const { serial, name, revoked } of devices)
        console.log(
          `${serial}  ${name ?? '(not added)'}${revoked ? '  (revoked)' : ''}`
        )
    })

export const revoke = (program) =>
  program
    .command('revoke')
    .description('shut a stolen camera out; its events stay with its owner')
    .storeOptions()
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

export const administrator = (program) =>
  program
    .command('administrator')
    .description("make another account the home's administrator")
    .storeOptions()
    .argument('<contact>', "the account's e-mail address or phone number")
    .action(async (typed, options) => {
      const { data: contact, error } = Contact.safeParse(typed)
      if (error) throw new UserError(error.issues[0].message)
      const { nameAdministrator } =
        await import('../../server/accounts/users.js')
      await withHome(options, (home) => nameAdministrator(home, contact))
      console.log(`${contact} is now the administrator.`)
    })

export const diagnostics = (program) =>
  program
    .command('diagnostics')
    .description(
      'print the crash reports that users agreed to send, as JSON lines'
    )
    .storeOptions()
    .action(async (options) => {
      const { listDiagnostics } =
        await import('../../server/diagnostics/index.js')
      for (const report of await withHome(options, listDiagnostics))
        console.log(JSON.stringify(report))
    })
