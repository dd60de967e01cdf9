import { createHash, sign } from 'node:crypto'
import { mkdir, readdir, readFile, rm } from 'node:fs/promises'
import { join } from 'node:path'
import {
  isNewer,
  MAX_RELEASE_BYTES,
  Release,
  releaseStatement,
  UserError
} from '#protocol'
import { writeWhole } from '../files.js'

const LATEST = 'latest.json'
const folderOf = (config) => join(config.data, 'firmware')
const archiveName = ({ sha256 }) => `${sha256}.tgz`

export const archivePath = (config, release) =>
  join(folderOf(config), archiveName(release))

/** The release that cameras are offered, or null. It is read anew, since another process publishes. */
export async function latestRelease(config) {
  try {
    return Release.parse(
      JSON.parse(await readFile(join(folderOf(config), LATEST), 'utf8'))
    )
  } catch (error) {
    if (error.code !== 'ENOENT')
      config.log.warn(
        `${join(folderOf(config), LATEST)} is damaged. Publish the release again.`
      )
    return null
  }
}

/** Signs an archive of the agent and offers it to every camera with an older version. */
export async function publishRelease({ config, vault }, { version, archive }) {
  const former = await latestRelease(config)
  if (former && !isNewer(version, former.version))
    throw new UserError(
      `Version ${former.version} is already published. Give a higher one with --as.`
    )
  if (archive.length > MAX_RELEASE_BYTES)
    throw new UserError(
      `A release holds at most ${MAX_RELEASE_BYTES / 1024 ** 2} MB. Remove stray files from camera/.`
    )

  const metadata = {
    version,
    size: archive.length,
    sha256: createHash('sha256').update(archive).digest('hex')
  }
  const signature = sign(
    null,
    Buffer.from(releaseStatement(metadata)),
    vault.firmwareSigner
  ).toString('hex')
  const release = { ...metadata, signature }
  const folder = folderOf(config)
  await mkdir(folder, { recursive: true })
  await writeWhole(archivePath(config, release), archive)
  await writeWhole(join(folder, LATEST), JSON.stringify(release))

  // The former archive stays for updates that are under way.
  const needed = [LATEST, archiveName(release), former && archiveName(former)]
  for (const name of await readdir(folder)) {
    if (name.endsWith('.tgz') && !needed.includes(name))
      await rm(join(folder, name))
  }
  return release
}
