// A release is the agent's code. Its packages come from the installation that it lands on.
import { existsSync, readFileSync } from 'node:fs'
import {
  cp,
  mkdir,
  mkdtemp,
  open,
  rm,
  symlink,
  writeFile
} from 'node:fs/promises'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { dirname, join, relative } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { fileURLToPath } from 'node:url'
import { UserError, Version } from '#protocol'
import { WEIGHTS_FOLDER } from '../detect/person/weights.js'

export const PACKAGE_ROOT = fileURLToPath(new URL('../..', import.meta.url))
export const RELEASE_ENTRY = 'camera/firmware/child.js'
const PARTS = ['camera', 'protocol']

const manifestOf = (folder) =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'))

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
    const filter = (path) => !/(\.test\.js|\/testing(\.js)?)$/.test(path)
    for (const part of PARTS)
      await cp(join(root, part), join(stage, part), {
        recursive: true,
        dereference: true,
        filter
      })
    await writeFile(
      join(stage, 'package.json'),
      JSON.stringify(manifest, null, 2)
    )
    const archive = await buffer(
      create({ cwd: stage, gzip: true, portable: true }, [
        'package.json',
        ...PARTS
      ])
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

async function link(target, path) {
  await mkdir(dirname(path), { recursive: true })
  await rm(path, { force: true })
  await symlink(target, path)
}

/** Lends an unpacked release this installation's packages. Throws if it needs others. */
export async function lendPackages(folder) {
  const { dependencies, optionalDependencies } = manifestOf(folder)
  const installed = manifestOf(PACKAGE_ROOT).dependencies
  const lacking = Object.keys(dependencies).find(
    (name) => dependencies[name] !== installed[name]
  )
  if (lacking)
    throw new UserError(
      `This release needs ${lacking} ${dependencies[lacking]}. Install it on the camera with npm instead.`
    )

  const { resolve } = createRequire(import.meta.url)
  for (const name of Object.keys({
    ...dependencies,
    ...optionalDependencies
  })) {
    const found = resolve
      .paths(name)
      .map((parent) => join(parent, name))
      .find(existsSync)
    if (found) await link(found, join(folder, 'node_modules', name))
  }
  const weights = join(folder, relative(PACKAGE_ROOT, WEIGHTS_FOLDER))
  if (!existsSync(weights) && existsSync(WEIGHTS_FOLDER))
    await link(WEIGHTS_FOLDER, weights)
}
