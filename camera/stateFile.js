import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'

function load(path, log) {
  try {
    return JSON.parse(readFileSync(path, 'utf8'))
  } catch (error) {
    // Only the code is logged: a parse error quotes the file, which may hold a password.
    if (error.code !== 'ENOENT')
      log.warn(
        { path, cause: error.code ?? error.name },
        'Ignoring a damaged state file'
      )
    return {}
  }
}

/**
 * A small JSON object that only this user can read. A power cut leaves either
 * the old or the new content, and `update` throws if it could not be saved.
 */
export function openStateFile(path, defaults, log) {
  let value = { ...defaults, ...load(path, log) }
  return {
    get value() {
      return value
    },
    update(changes) {
      const next = { ...value, ...changes }
      mkdirSync(dirname(path), { recursive: true, mode: 0o700 })
      writeFileSync(`${path}.new`, JSON.stringify(next), {
        mode: 0o600,
        flush: true
      })
      renameSync(`${path}.new`, path)
      value = next
    }
  }
}
