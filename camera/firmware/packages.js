// The npm packages of a release. It borrows the large and native ones from the installation
// that it lands on, and carries the rest. Packages that only the server loads play no part.
import { existsSync, readFileSync } from 'node:fs'
import { cp, mkdir, readdir, rm, symlink } from 'node:fs/promises'
import { createRequire, isBuiltin } from 'node:module'
import { dirname, join, relative } from 'node:path'
import { fileURLToPath } from 'node:url'
import { UserError } from '#protocol'
import { WEIGHTS_FOLDER } from '../detect/model/weights.js'

export const PACKAGE_ROOT = fileURLToPath(new URL('../..', import.meta.url))

/**
 * Every installation since 0.1.0 has these, at today's versions. To upgrade one, take it off
 * this list so that releases carry it; otherwise older cameras refuse the release.
 */
const BORROWED = [
  '@noble/ciphers',
  '@noble/curves',
  '@noble/hashes',
  '@resvg/resvg-wasm',
  '@stoprocent/bleno',
  '@tensorflow/tfjs-backend-wasm',
  '@tensorflow/tfjs-core',
  'base64-js',
  'fft.js',
  'jpeg-js',
  'libphonenumber-js',
  'multicast-dns',
  'opus-decoder',
  'pino',
  'socket.io-client',
  'tar',
  'unicode-segmenter',
  'ws',
  'zod',
  'zxing-wasm'
]

const IMPORT = /(?:\bfrom |\bimport[ (]\s*)'((?:@[\w.-]+\/)?\w[\w.-]*)['/]/g

export const manifestOf = (folder) =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'))

/** The folder of a package, as code in the folder `from` would find it. */
const findPackage = (name, from) =>
  createRequire(join(from, 'package.json'))
    .resolve.paths(name)
    .map((parent) => join(parent, name))
    .find(existsSync)

async function importedPackages(folder) {
  const files = await readdir(folder, { recursive: true })
  const names = files
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => [
      ...readFileSync(join(folder, file), 'utf8').matchAll(IMPORT)
    ])
    .map(([, name]) => name)
  return [...new Set(names)].filter((name) => !isBuiltin(name))
}

/**
 * Copies from `root` into `stage` the packages that the code in `stage` imports and cannot
 * borrow. Gives the names of those that it borrows.
 */
export async function carryPackages(root, stage) {
  const borrowed = new Set()

  async function carry(name, from) {
    const target = join(stage, 'node_modules', name)
    if (BORROWED.includes(name)) return borrowed.add(name)
    if (existsSync(target)) return
    const source = findPackage(name, from)
    if (!source)
      throw new UserError(
        `The agent needs ${name}. Run "npm install --omit=dev --workspaces=false" in ${root} first.`
      )
    await cp(source, target, { recursive: true, dereference: true })
    for (const next of Object.keys(manifestOf(source).dependencies ?? {}))
      await carry(next, source)
  }

  for (const name of await importedPackages(stage)) await carry(name, root)
  return [...borrowed]
}

async function link(target, path) {
  await mkdir(dirname(path), { recursive: true })
  await rm(path, { force: true })
  await symlink(target, path)
}

/** Lends an unpacked release this installation's packages. Throws if it needs other versions. */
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

  const names = Object.keys({ ...dependencies, ...optionalDependencies })
  for (const name of names) {
    const found = findPackage(name, PACKAGE_ROOT)
    if (found) await link(found, join(folder, 'node_modules', name))
  }
  const weights = join(folder, relative(PACKAGE_ROOT, WEIGHTS_FOLDER))
  if (!existsSync(weights) && existsSync(WEIGHTS_FOLDER))
    await link(WEIGHTS_FOLDER, weights)
}
