// The one process that runs all of the server's own cameras. `createAgents` in agents.js starts it.
import { AsyncLocalStorage } from 'node:async_hooks'
import { format } from 'node:util'
import { launchCamera } from '../camera/firmware/launcher.js'
import { startIpCamera } from '../camera/ip/index.js'
import { connect } from '../camera/rpc.js'
import { keepRunning } from '../protocol/retry.js'
import { stopOnExit } from './lifetime.js'

const cameras = new Map()
/** Holds the function that restarts the camera whose code is running now. */
const currentCamera = new AsyncLocalStorage()

/** A camera's everyday lines would crowd the server's own, so they count as debug lines. */
function logFor(name) {
  const write =
    (level) =>
    (...parts) =>
      server.notify('log', level, `${name}: ${format(...parts)}`)
  return {
    level: 'warn',
    debug: write('debug'),
    info: write('debug'),
    warn: write('warn'),
    error: write('error')
  }
}

/** Keeps one camera running. `previous` is the end of its former self, which used the same folder. */
function keepCamera(serial, options, previous) {
  const log = logFor(`Camera ${serial}`)
  let launching = null

  async function runOnce(signal) {
    let end
    const ended = new Promise((resolve) => (end = resolve))
    const onAbort = () => end()
    signal.addEventListener('abort', onAbort)
    launching = currentCamera.run(end, async () => {
      await previous
      return (options.ipCamera ? startIpCamera : launchCamera)({
        ...options,
        log
      })
    })
    try {
      const camera = await launching
      const crash = await ended
      await camera.stop()
      if (crash) throw crash
    } finally {
      signal.removeEventListener('abort', onAbort)
    }
  }

  const { stop } = keepRunning(runOnce, {
    longestPauseMs: 30_000,
    onFailure: (error, isNew) =>
      isNew &&
      log.error(
        `It stopped, and will start again. ${error.name === 'UserError' ? error.message : error.stack}`
      )
  })
  return { stop, call: async (...args) => (await launching).call(...args) }
}

function stop(serial) {
  return cameras.get(serial)?.stop()
}

const server = connect(process, {
  run: (serial, options) =>
    void cameras.set(serial, keepCamera(serial, options, stop(serial))),
  stop,
  call: (serial, ...args) => cameras.get(serial).call(...args),
  ping: () => true
})

// A fault in one camera's code restarts that camera, and leaves the others running.
process.on('uncaughtException', (error) => {
  const restart = currentCamera.getStore()
  if (restart) restart(error)
  else logFor('Cameras').error(error)
})
// Each camera listens for the setup button's signal.
process.setMaxListeners(0)
stopOnExit(() => Promise.all([...cameras.keys()].map(stop)))
