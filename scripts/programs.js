// Finding and running other programs.
import { spawnSync } from 'node:child_process'
import { accessSync, constants, statSync } from 'node:fs'
import { delimiter, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('..', import.meta.url))

export function fail(message) {
  console.error(message)
  process.exit(1)
}

export const printStep = (step) => console.error(`\n> ${step}`)

/** Runs a program in the project's root with its output on show. Returns whether it succeeded. */
export const run = (command, args, options) =>
  spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', ...options })
    .status === 0

/** The npm that started this script. */
export const npm = (args, options) =>
  process.env.npm_execpath
    ? run(process.execPath, [process.env.npm_execpath, ...args], options)
    : run('npm', args, options)

function isProgram(path) {
  try {
    accessSync(path, constants.X_OK)
    return statSync(path).isFile()
  } catch {
    return false
  }
}

/** The full path of the first of these programs that is on PATH, or that is a path itself. */
export const findProgram = (...names) =>
  names
    .flatMap((name) =>
      (name.includes('/') ? ['.'] : process.env.PATH.split(delimiter)).flatMap(
        (folder) => [resolve(folder, name), resolve(folder, `${name}.exe`)]
      )
    )
    .find(isProgram)

export const findChromium = () =>
  findProgram(
    ...(process.env.CHROMIUM_PATH
      ? [process.env.CHROMIUM_PATH]
      : [
          'chromium',
          'chromium-browser',
          'google-chrome',
          '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome'
        ])
  )
