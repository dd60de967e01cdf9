import { fork } from 'node:child_process'
import { join } from 'node:path'
import { UserError } from '#protocol'
import { RELEASE_ENTRY } from './archive.js'

// The camera is blind until the next agent starts, and an agent survives being killed at any step.
const STOP_LIMIT_MS = 3000

/**
 * Runs the release in `folder` as a child process, where its faults cannot reach
 * the launcher. `started` settles as `startCamera` does; `ended` gives the reason.
 */
export function forkRelease(folder, { log, handOver, ...options }) {
  const child = fork(join(folder, RELEASE_ENTRY), {
    execArgv: [],
    serialization: 'advanced'
  })
  const waiting = new Map()
  let calls = 0

  const ended = new Promise((resolve) => {
    child.on('exit', (code, signal) =>
      resolve(
        signal ? `it was ended by ${signal}` : `it exited with code ${code}`
      )
    )
    child.on('error', (error) => child.pid ?? resolve(error.message))
  })

  function send(call, message) {
    child.send({ call, ...message })
    return new Promise((resolve, reject) =>
      waiting.set(call, { resolve, reject })
    )
  }

  ended.then((reason) =>
    waiting.forEach(({ reject }) =>
      reject(new UserError(`The camera agent stopped: ${reason}.`))
    )
  )
  child.on(
    'message',
    ({ call, result, error, log: line, handOver: wanted }) => {
      if (line) return log[line[0]](line[1])
      if (wanted) return handOver()
      const { resolve, reject } = waiting.get(call)
      waiting.delete(call)
      if (error) reject(new (error.forUser ? UserError : Error)(error.message))
      else resolve(result)
    }
  )

  const call = async (name, ...args) =>
    child.connected && send(++calls, { name, args })
  const kill = () => child.kill('SIGKILL')

  return {
    // Options go through the channel: a source may hold a password, and arguments are public.
    started: send(0, { options, level: log.level }),
    ended,
    call,
    async stop() {
      const timer = setTimeout(() => {
        log.warn('The camera agent did not stop in time, and was killed')
        kill()
      }, STOP_LIMIT_MS)
      call('stop').then(kill, kill)
      await ended
      clearTimeout(timer)
    }
  }
}
