import pLimit from 'p-limit'
import { isNewer, UserError } from '#protocol'
import { cameraFolder } from '../dataFolder.js'
import { readIdentity } from '../identity.js'
import { VERSION } from '../version.js'
import { startAgent } from './agent.js'
import { lendPackages } from './archive.js'
import { forkRelease } from './fork.js'
import { openSlots } from './slots.js'

const TRIAL_MS = 2 * 60_000
const RETRY_MS = 2000

/**
 * Runs the newest release that works, with the options of `startCamera`. The
 * installed code runs in this process; a release that came over the air runs
 * in a child, and is rolled back if it ends or has not come up within `trialMs`.
 * `call(name, ...args)` reaches the running agent, wherever it is.
 */
export async function launchCamera({ trialMs = TRIAL_MS, ...options }) {
  const { log } = options
  const inTurn = pLimit(1)
  let slots
  let running = null
  let timer
  let stopped = false

  async function runInstalled() {
    const agent = await startAgent({ ...options, handOver: relaunch })
    running = {
      call: async (name, ...args) => agent[name](...args),
      stop: agent.stop
    }
  }

  async function runRelease(version) {
    const release = forkRelease(slots.pathOf(version), {
      ...options,
      handOver: relaunch
    })
    running = release
    release.ended.then((reason) => {
      if (running !== release) return
      if (slots.read().trial) return relaunch(reason)
      log.error(`Version ${version} stopped, and will start again: ${reason}`)
      clearTimeout(timer)
      timer = setTimeout(relaunch, RETRY_MS)
    })
    return release.started
  }

  async function halt() {
    clearTimeout(timer)
    const agent = running
    running = null
    await agent?.stop()
  }

  function rollBack(reason) {
    const { trial } = slots.read()
    if (!trial) return
    log.warn(reason)
    slots.update({
      trial: null,
      failed: { id: trial.id, reason: reason.slice(0, 300) }
    })
  }

  const isUsable = (version, onRefusal) =>
    lendPackages(slots.pathOf(version)).then(
      () => true,
      (error) =>
        void onRefusal(
          error instanceof UserError
            ? error.message
            : `The files of version ${version} are damaged.`
        )
    )

  async function launch() {
    const { trial, current } = slots.read()
    if (trial && (await isUsable(trial.version, rollBack))) {
      log.info(`Starting version ${trial.version} on trial`)
      const fail = (cause) =>
        slots.read().trial?.id === trial.id && relaunch(cause)
      timer = setTimeout(fail, trialMs, 'it did not come up in time')
      // Not awaited: a release may hang as it starts.
      runRelease(trial.version).catch((error) =>
        fail(error.message.replace(/\.$/, ''))
      )
      return
    }
    // Upgrading the installation itself takes the place of an older release.
    const newer = current && isNewer(current, VERSION)
    const warn = (cause) =>
      log.warn(`Running the installed version ${VERSION}. ${cause}`)
    return newer && (await isUsable(current, warn))
      ? runRelease(current)
      : runInstalled()
  }

  /** With a `failure`, the release on trial is given up. */
  function relaunch(failure) {
    const outgoing = running
    inTurn(async () => {
      if (stopped || running !== outgoing) return
      await halt()
      if (failure)
        rollBack(
          `The new version did not start (${failure}), so the camera went back.`
        )
      await launch()
    }).catch((error) => {
      log.error(
        `Could not start the camera, and will try again: ${error.message}`
      )
      clearTimeout(timer)
      if (!stopped) timer = setTimeout(relaunch, RETRY_MS)
    })
  }

  const call = async (name, ...args) => running?.call(name, ...args)
  const onButton = () =>
    call('beginPairing').catch((error) => log.warn(error.message))

  function stop() {
    stopped = true
    return inTurn(halt).finally(() => process.off('SIGUSR2', onButton))
  }

  // The setup button. The listener comes first, since an unhandled SIGUSR2 ends the process.
  process.on('SIGUSR2', onButton)
  try {
    const { serial } = await readIdentity(options.identity)
    slots = openSlots(await cameraFolder(options.data, serial), log)
    await inTurn(launch)
  } catch (error) {
    await stop()
    throw error
  }
  return { call, stop }
}
