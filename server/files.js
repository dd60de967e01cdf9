import { rename, writeFile } from 'node:fs/promises'

/**
 * After a crash, the file holds either what it held before or all of `content`.
 * write-file-atomic is no substitute: on a full disk it keeps half a file, with no error.
 */
export async function writeWhole(path, content, options) {
  await writeFile(`${path}.new`, content, { flush: true, ...options })
  await rename(`${path}.new`, path)
}
