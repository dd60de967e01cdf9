// A release is an archive of the agent's code, with the packages that it cannot borrow.
import { existsSync } from 'node:fs'
import {
  cp,
  mkdir,
  mkdtemp,
  open,
  readdir,
  rm,
  writeFile
} from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { UserError, Version } from '#protocol'
import { carryPackages, manifestOf } from './packages.js'

export { PACKAGE_ROOT } from './packages.js'
export const RELEASE_ENTRY = 'camera/firmware/child.js'
const PARTS = ['camera', 'protocol']

/** Packs the agent in `root`. `version` defaults to that of its package.json. */
export async function packRelease(root, version) {
  if (
    !['package.json', 'protocol', RELEASE_ENTRY].every((part) =>
      existsSync(join(root, part))
    )
  )
    throw new UserError(
      `${root} does not hold the camera agent. Name the folder of a smartcam package.`
    )
  const manifest = manifestOf(root)
  manifest.version = version ?? manifest.version
  const { error } = Version.safeParse(manifest.version)
  if (error)
    throw new UserError(
      `"${manifest.version}" cannot be published. ${error.issues[0].message}`
    )

  const { create } = await import('tar')
  const stage = await mkdtemp(join(tmpdir(), 'smartcam-release-'))
  try {
    // camera/ip runs only beside the server.
    const filter = (path) =>
      !/(\.test\.js|\/testing(\.js)?|\/camera\/ip)$/.test(path)
    for (const part of PARTS)
      await cp(join(root, part), join(stage, part), {
        recursive: true,
        dereference: true,
        filter
      })
    const borrowed = await carryPackages(root, stage)
    // A camera compares these with its own, so they name only what the agent borrows.
    manifest.dependencies = Object.fromEntries(
      Object.entries(manifest.dependencies).filter(([name]) =>
        borrowed.includes(name)
      )
    )
    await writeFile(
      join(stage, 'package.json'),
      JSON.stringify(manifest, null, 2)
    )
    const archive = await buffer(
      create({ cwd: stage, gzip: true, portable: true }, await readdir(stage))
    )
    return { version: manifest.version, archive }
  } finally {
    await rm(stage, { recursive: true, force: true })
  }
}

async function flush(path) {
  const handle = await open(path)
  await handle.sync().finally(() => handle.close())
}

/** Resolves when the files would survive a power cut. Other programs' writes are not waited for. */
export async function unpackRelease(file, folder) {
  const { extract } = await import('tar')
  await mkdir(folder, { recursive: true })
  const paths = [dirname(folder), folder]
  await extract({
    file,
    cwd: folder,
    strict: true,
    preserveOwner: false,
    onReadEntry: ({ path }) => paths.push(join(folder, path))
  })
  await Promise.all(paths.map(flush))
}
