import { Contact, UserError } from '#protocol'
import { addStoreOptions } from '../options.js'
import { withHome } from '../home.js'

export default (program) =>
  addStoreOptions(
    program
      .command('administrator')
      .description("make another account the home's administrator")
  )
    .argument('<contact>', "the account's e-mail address or phone number")
    .action(async (typed, options) => {
      const { data: contact, error } = Contact.safeParse(typed)
      if (error) throw new UserError(error.issues[0].message)
      const { nameAdministrator } =
        await import('../../server/accounts/users.js')
      await withHome(options, (home) => nameAdministrator(home, contact))
      console.log(`${contact} is now the administrator.`)
    })
