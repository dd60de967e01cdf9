import { spawn } from 'node:child_process'
import { constants } from 'node:fs'
import { access, stat } from 'node:fs/promises'
import { delimiter, resolve } from 'node:path'
import { buffer, text } from 'node:stream/consumers'

/**
 * Runs a program to its end, without a shell. `code` is null when it was
 * killed. It rejects only when the program could not be started or was aborted.
 */
export async function runProgram(
  program,
  args,
  { input, timeout, signal, quiet } = {}
) {
  const output = quiet ? 'ignore' : 'pipe'
  const child = spawn(program, args, {
    stdio: ['pipe', output, output],
    // Messages are matched in English.
    env: { ...process.env, LC_ALL: 'C.UTF-8', LANGUAGE: 'C' },
    killSignal: 'SIGKILL',
    timeout,
    signal
  })
  const [code, stdout, stderr] = await Promise.all([
    new Promise((resolve, reject) => {
      child.on('error', reject).on('exit', resolve)
      // A program is free not to read its input.
      child.stdin.on(
        'error',
        (error) => error.code === 'EPIPE' || reject(error)
      )
      child.stdin.end(input)
    }),
    child.stdout && buffer(child.stdout),
    child.stderr && text(child.stderr)
  ])
  return { code, stdout, stderr }
}

const isProgram = (path) =>
  access(path, constants.X_OK).then(
    async () => (await stat(path)).isFile(),
    () => false
  )

/** The full path of an executable file, named by a path or found on PATH; else null. */
export async function findProgram(name) {
  const folders = name.includes('/')
    ? ['.']
    : (process.env.PATH ?? '').split(delimiter)
  for (const folder of folders) {
    if (await isProgram(resolve(folder, name))) return resolve(folder, name)
  }
  return null
}
