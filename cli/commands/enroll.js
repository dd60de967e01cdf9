import { open, rm } from 'node:fs/promises'
import { UserError } from '#protocol'
import { readAuthority } from '../authority.js'
import { withHome } from '../home.js'
import { origin } from '../values.js'

async function enrollCamera({ server, out, authority, ...options }) {
  const pem = authority && (await readAuthority(authority))
  // Opened first, so that no camera is enrolled whose identity could not be saved.
  const file = await open(out, 'wx', 0o600).catch(({ code }) => {
    throw new UserError(
      code === 'EEXIST'
        ? `${out} exists, and may be another camera's identity. Choose another name, or remove it.`
        : `Cannot write ${out} (${code}). Choose another --out.`
    )
  })
  try {
    const { enroll } = await import('../../server/devices/enrolment.js')
    const identity = await withHome(
      // If this makes the home's authority, it must be able to vouch for the server's name.
      { ...options, url: server },
      (home) => enroll(home, { server, authority: pem }),
      { create: true }
    )
    await file.writeFile(`${JSON.stringify(identity, null, 2)}\n`)
    console.log(
      `Camera ${identity.serial} has the setup code ${identity.setupCode}`
    )
    console.log(`Copy ${out} to the camera, and keep it private.`)
  } catch (error) {
    await rm(out)
    throw error
  } finally {
    await file.close()
  }
}

export const enroll = (program) =>
  program
    .command('enroll')
    .description('write the identity file for a new camera')
    .requiredOption(
      '--server <url>',
      "the server's address, as the camera reaches it",
      origin
    )
    .requiredOption('--out <file>', 'the identity file to write')
    .option(
      '--authority <file>',
      "the root of your proxy's certificate, when it is not a public one"
    )
    .storeOptions()
    .action(enrollCamera)
