import { resolve } from 'node:path'
import { withHome } from '../home.js'

async function publishAgent(folder, { as: wanted, ...options }) {
  const [{ PACKAGE_ROOT, packRelease }, { publishRelease }] = await Promise.all(
    [
      import('../../camera/firmware/archive.js'),
      import('../../server/firmware/releases.js')
    ]
  )
  const root = folder ? resolve(folder) : PACKAGE_ROOT
  const { version, size } = await withHome(options, async (home) =>
    publishRelease(
      home,
      await packRelease(root, wanted?.trim().replace(/^v/i, ''))
    )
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
