import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('../..', import.meta.url))
export const SMARTCAM = join(ROOT, 'cli/smartcam.js')

// Benchmarks and scripts use this folder too.
export const IN_TEST = /(\.test|together)\.js$/.test(process.argv[1])

const cleanups = new WeakMap()

/** Runs `cleanup` when the test ends, latest first. One that throws fails the test, after the rest have run. */
export function defer(t, cleanup) {
  if (!cleanups.has(t)) {
    cleanups.set(t, [])
    t.after(async () => {
      const errors = []
      for (const each of cleanups.get(t).reverse())
        await Promise.resolve()
          .then(each)
          .catch((error) => errors.push(error))
      if (errors.length) throw errors[0]
    })
  }
  cleanups.get(t).push(cleanup)
}

export async function tempFolder(t) {
  const folder = await mkdtemp(join(tmpdir(), 'smartcam-'))
  defer(t, () => rm(folder, { recursive: true, force: true, maxRetries: 5 }))
  return folder
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address()
  await once(server.close(), 'close')
  return port
}

/** A program that ends with the test. `output` gathers all that it prints. */
export function startProgram(t, command, args, { env, ...options } = {}) {
  const child = spawn(command, args, {
    stdio: ['ignore', 'pipe', 'pipe'],
    // No server of a test may search the real network. A test in a namespace turns it on.
    env: { ...process.env, SMARTCAM_DISCOVERY: 'off', ...env },
    ...options
  })
  const exited = new Promise((resolve, reject) =>
    child
      .once('exit', (code, signal) => resolve(code ?? signal))
      .once('error', reject)
  )
  const closed = new Promise((resolve) => child.once('close', resolve))
  const program = {
    child,
    pid: child.pid,
    output: '',
    stdout: '',
    /** Resolves with the exit code, once all output is in. */
    finished: () => closed.then(() => exited),
    async stop(signal = 'SIGTERM') {
      child.kill(signal)
      const timer = setTimeout(() => child.kill('SIGKILL'), 10_000)
      await exited.finally(() => clearTimeout(timer))
    },
    /** The first match of `pattern` in the output, now or to come. */
    async waitFor(pattern, timeout = 90_000) {
      const deadline = performance.now() + timeout
      while (!pattern.test(program.output)) {
        if (
          child.exitCode !== null ||
          child.signalCode ||
          performance.now() > deadline
        ) {
          await Promise.race([
            closed,
            new Promise((resolve) => setTimeout(resolve, 200))
          ])
          if (!pattern.test(program.output))
            throw new Error(
              `${command} never printed ${pattern}:\n${program.output}`
            )
        }
        await new Promise((resolve) => setTimeout(resolve, 10))
      }
      return pattern.exec(program.output)
    }
  }
  for (const stream of [child.stdout, child.stderr])
    stream?.setEncoding('utf8').on('data', (text) => (program.output += text))
  child.stdout?.on('data', (text) => (program.stdout += text))
  defer(t, program.stop)
  return program
}

// `npm test` tunes V8 for short processes, which these are too.
const TUNING = process.execArgv.filter((flag) =>
  flag.startsWith('--interrupt-budget')
)

export const startSmartcam = (t, args, { nodeArgs = [], ...options } = {}) =>
  startProgram(
    t,
    process.execPath,
    [...TUNING, ...nodeArgs, SMARTCAM, ...args.map(String)],
    options
  )

/** Runs a command to its end: `{code, output, stdout}`. */
export async function runSmartcam(t, args, options) {
  const program = startSmartcam(t, args, options)
  const code = await program.finished()
  return { code, output: program.output, stdout: program.stdout }
}
