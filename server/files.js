import { rename, writeFile } from 'node:fs/promises'

/** After a crash, the file holds either what it held before or all of `content`. */
export async function writeWhole(path, content, options) {
  await writeFile(`${path}.new`, content, { flush: true, ...options })
  await rename(`${path}.new`, path)
}
