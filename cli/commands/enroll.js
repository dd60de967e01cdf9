import { X509Certificate } from 'node:crypto'
import { open, readFile, rm } from 'node:fs/promises'
import { isLoopback } from '../../server/http/addresses.js'
import { addStoreOptions, option, origin } from '../options.js'
import { withStore } from '../store.js'

async function enrollCamera({ server, out, authority, ...options }, command) {
  if (server.startsWith('http:') && !isLoopback(new URL(server).hostname))
    command.error(
      'Plain HTTP is for loopback only. Give --server the https:// address that the server prints.'
    )
  const pem =
    authority &&
    (await readFile(authority)
      .then((bytes) => new X509Certificate(bytes).toString())
      .catch(({ code }) =>
        command.error(
          `Cannot read a certificate from ${authority} (${code}). Give --authority a PEM file.`
        )
      ))
  // Opened first, so that no camera is enrolled whose identity could not be saved.
  const file = await open(out, 'wx', 0o600).catch(({ code }) =>
    command.error(
      code === 'EEXIST'
        ? `${out} exists, and may be another camera's identity. Choose another name, or remove it.`
        : `Cannot write ${out} (${code}). Choose another --out.`
    )
  )
  try {
    const { enroll } = await import('../../server/devices/enrolment.js')
    const identity = await withStore(
      options,
      (store) => enroll(store, { server, authority: pem }),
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

export default (program) =>
  addStoreOptions(
    program
      .command('enroll')
      .description('write the identity file for a new camera')
      .addOption(
        option(
          '--server <url>',
          "the server's address, as the camera reaches it",
          { parse: origin }
        ).makeOptionMandatory()
      )
      .addOption(
        option(
          '--out <file>',
          'the identity file to write'
        ).makeOptionMandatory()
      )
      .addOption(
        option(
          '--authority <file>',
          "the certificate that signs your proxy's, when it is not a public one"
        )
      )
  ).action(enrollCamera)
