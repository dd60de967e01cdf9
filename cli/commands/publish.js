import { resolve } from 'node:path'
import { withHome } from '../home.js'

async function publishAgent(folder, { as: typed, ...options }) {
  const { PACKAGE_ROOT, packRelease } =
    await import('../../camera/firmware/archive.js')
  const { publishRelease } = await import('../../server/firmware/releases.js')
  const root = folder ? resolve(folder) : PACKAGE_ROOT
  const wanted = typed?.trim().replace(/^v/i, '')
  const { version, size } = await withHome(options, async (home) =>
    publishRelease(home, await packRelease(root, wanted))
  )
  console.log(
    `Published version ${version} (${(size / 1024 ** 2).toFixed(1)} MB). Owners of older cameras can press Update in Camera Settings.`
  )
}

export const publish = (program) =>
  program
    .command('publish')
    .description(
      'sign a release of the camera agent and offer it to the cameras'
    )
    .storeOptions()
    .argument(
      '[folder]',
      'a smartcam package to take the agent from (default: this one)'
    )
    .option(
      '--as <version>',
      "the release's version, such as 1.2.0 (default: the package's)"
    )
    .action(publishAgent)
