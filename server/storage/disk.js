import { mkdir, open, rename, rm, statfs } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { ObjectMissing, StoreDown, StoreFull } from './errors.js'

// Clips never take the last of the disk, which the database needs for signing in.
const RESERVE_BYTES = 512 * 2 ** 20
const RESERVE_SHARE = 0.1

async function syncFolder(path) {
  const folder = await open(path)
  await folder.sync().finally(() => folder.close())
}

function translated(error) {
  if (['ENOSPC', 'EDQUOT'].includes(error.code))
    return new StoreFull('The disk is full', { cause: error })
  return error.syscall && error.code !== 'ECONNRESET'
    ? new StoreDown(`The disk refused: ${error.code}`, { cause: error })
    : error
}

/** Objects as files under `folder`. A file is either whole and synced, or absent. */
export function diskStore(folder) {
  const pathOf = (name) => join(folder, name.slice(0, 2), name)
  const partOf = (name) => `${pathOf(name)}.part`

  async function space() {
    await mkdir(folder, { recursive: true, mode: 0o700 })
    const { bsize, blocks, bavail } = await statfs(folder)
    const total = bsize * blocks
    const reserve = Math.min(RESERVE_BYTES, total * RESERVE_SHARE)
    return { total, reserve, spare: Math.floor(bsize * bavail - reserve) }
  }

  async function writeFile(name, source) {
    const subfolder = dirname(pathOf(name))
    if (await mkdir(subfolder, { recursive: true, mode: 0o700 }))
      await syncFolder(folder)
    const file = await open(partOf(name), 'w', 0o600)
    try {
      await file.writeFile(source)
      await file.sync()
    } finally {
      await file.close()
    }
    await rename(partOf(name), pathOf(name))
    await syncFolder(subfolder)
  }

  return {
    space: () => space().catch((error) => Promise.reject(translated(error))),

    async write(name, source) {
      try {
        await writeFile(name, source).catch(async (error) => {
          await rm(partOf(name), { force: true })
          throw error
        })
      } catch (error) {
        throw translated(error)
      }
    },

    async read(name, range) {
      try {
        return (await open(pathOf(name))).createReadStream(range)
      } catch (error) {
        throw error.code === 'ENOENT'
          ? new ObjectMissing(`Stored object ${name} is missing`)
          : translated(error)
      }
    },

    async remove(name) {
      await rm(partOf(name), { force: true })
      await rm(pathOf(name), { force: true })
    }
  }
}
