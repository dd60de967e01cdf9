import { spawnSync } from 'node:child_process'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('..', import.meta.url))

export function fail(message) {
  console.error(message)
  process.exit(1)
}

export const announce = (step) => console.error(`\n> ${step}`)

/** Runs a program in the project's root with its output on show. Returns whether it succeeded. */
export const run = (command, args, options) =>
  spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', ...options })
    .status === 0

/** The npm that started this script. */
export const npm = (args, options) =>
  process.env.npm_execpath
    ? run(process.execPath, [process.env.npm_execpath, ...args], options)
    : run('npm', args, options)
