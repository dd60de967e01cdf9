import { join } from 'node:path'
import { UserError } from '#protocol'
import { connect, forkPeer } from '../rpc.js'
import { RELEASE_ENTRY } from './archive.js'

// Short, since nothing is recorded until the next agent starts. An agent survives being killed.
const STOP_LIMIT_MS = 3000

/**
 * Runs the release in `folder` as a child process, where its faults cannot reach
 * the launcher. `started` settles as `startCamera` does; `exited` gives the reason.
 */
export function forkRelease(folder, { log, handOver, ...options }) {
  const child = forkPeer(join(folder, RELEASE_ENTRY))
  const release = connect(child, {
    log: (level, text) => log[level](text),
    handOver
  })
  const call = (name, ...args) => release.call('call', name, ...args)
  const kill = () => child.kill('SIGKILL')

  return {
    // Options go through the channel: a source may hold a password, and arguments are public.
    started: Promise.race([
      release.ended.then(({ message }) => {
        throw new UserError(`The camera agent stopped: ${message}.`)
      }),
      release.call('start', options, log.level)
    ]),
    exited: release.ended.then(({ message }) => message),
    call,
    async stop() {
      const timer = setTimeout(() => {
        log.warn('The camera agent did not stop in time, and was killed')
        kill()
      }, STOP_LIMIT_MS)
      call('stop').then(kill, kill)
      await release.ended
      clearTimeout(timer)
    }
  }
}
