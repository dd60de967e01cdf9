import { readdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { openStateFile } from '../stateFile.js'

/**
 * Which releases a camera has: `current` (a version) has proved itself, `trial`
 * ({id, version, needsVideo}) has yet to, and `failed` ({id, reason}) is the last
 * that was rolled back. The launcher and the agent take turns to write it, so
 * it is read anew each time. Every release must keep this format.
 */
export function openSlots(cameraFolder, log) {
  const folder = join(cameraFolder, 'releases')
  const open = () =>
    openStateFile(
      join(cameraFolder, 'slots.json'),
      { current: null, trial: null, failed: null },
      log
    )
  const read = () => open().value
  return {
    read,
    update: (changes) => open().update(changes),
    pathOf: (name) => join(folder, name),

    /** Deletes downloads and releases that are no longer needed. One that cannot be deleted is tried again next time. */
    async sweep() {
      const { current, trial } = read()
      for (const name of await readdir(folder).catch(() => [])) {
        if (name !== current && name !== trial?.version)
          await rm(join(folder, name), {
            recursive: true,
            force: true,
            maxRetries: 3
          }).catch(({ code }) =>
            log.warn(`Could not delete the old release ${name} (${code}).`)
          )
      }
    }
  }
}
