import { addAbortListener } from 'node:events'
import { isNewer, UserError } from '#protocol'
import { keepRunning } from '../../protocol/retry.js'
import { openCameraFolder } from '../dataFolder.js'
import { VERSION } from '../version.js'
import { startAgent } from './agent.js'
import { forkRelease } from './fork.js'
import { lendPackages } from './packages.js'
import { openSlots } from './slots.js'

const TRIAL_MS = 2 * 60_000

function rollBack(slots, reason, log) {
  const { id } = slots.read().trial
  log.warn(reason)
  slots.update({ trial: null, failed: { id, reason: reason.slice(0, 300) } })
}

/** Why a downloaded release cannot run on this installation, or null. */
const whyUnusable = (slots, version) =>
  lendPackages(slots.pathOf(version)).then(
    () => null,
    (error) =>
      error instanceof UserError
        ? error.message
        : `The files of version ${version} are damaged.`
  )

/**
 * Starts the release on trial, or else the newest that works. `end(fault)` is called when it
 * fails, and with no fault when it hands over to an update.
 */
async function startNewest(slots, { trialMs = TRIAL_MS, ...options }, end) {
  const { log } = options
  const { trial, current } = slots.read()
  options.handOver = () => end()

  if (trial) {
    const problem = await whyUnusable(slots, trial.version)
    if (problem) rollBack(slots, problem, log)
    else {
      log.info(`Starting version ${trial.version} on trial`)
      const release = forkRelease(slots.pathOf(trial.version), options)
      const timer = setTimeout(() => {
        if (slots.read().trial?.id === trial.id)
          end('it did not come up in time')
      }, trialMs)
      release.exited.then(end).then(() => clearTimeout(timer))
      // Not awaited: a release may hang as it starts.
      release.started.catch(({ message }) => end(message.replace(/\.$/, '')))
      return release
    }
  }

  // An installation that was upgraded with npm takes the place of an older release.
  if (current && isNewer(current, VERSION)) {
    const problem = await whyUnusable(slots, current)
    if (problem)
      log.warn(`Running the installed version ${VERSION}. ${problem}`)
    else {
      const release = forkRelease(slots.pathOf(current), options)
      release.exited.then(end)
      await release.started.catch(async (error) => {
        await release.stop()
        throw error
      })
      return release
    }
  }

  const agent = await startAgent(options)
  return {
    call: async (name, ...args) => agent[name](...args),
    stop: agent.stop
  }
}

/**
 * Runs the newest release that works, with the options of `startCamera`. The
 * installed code runs in this process; a release that came over the air runs
 * in a child, and is rolled back if it ends or has not come up within `trialMs`.
 * `call(name, ...args)` reaches the running agent, wherever it is.
 */
export async function launchCamera(options) {
  const { log } = options
  let slots
  let agent = null

  async function start() {
    let end
    const ended = new Promise((resolve) => (end = resolve))
    agent = { ...(await startNewest(slots, options, end)), end, ended }
  }

  async function runAgent(signal) {
    if (!agent) await start()
    const { end, ended, stop } = agent
    const listener = addAbortListener(signal, () => end())
    const fault = await ended
    listener[Symbol.dispose]()
    agent = null
    await stop()
    if (!fault) return
    if (!slots.read().trial) throw new Error(fault)
    const reason = `The new version did not start (${fault}), so the camera went back.`
    rollBack(slots, reason, log)
  }

  const call = async (name, ...args) => agent?.call(name, ...args)
  const onButton = () =>
    call('beginPairing').catch((error) => log.warn(error.message))
  const releaseButton = () => process.off('SIGUSR2', onButton)

  // The setup button. The listener comes first, since an unhandled SIGUSR2 ends the process.
  process.on('SIGUSR2', onButton)
  try {
    slots = openSlots((await openCameraFolder(options)).folder, log)
    await start()
  } catch (error) {
    releaseButton()
    throw error
  }
  const running = keepRunning(runAgent, {
    firstPauseMs: 2000,
    onFailure: ({ message }) =>
      log.error(`The camera stopped, and will start again: ${message}`)
  })
  return { call, stop: () => running.stop().then(releaseButton) }
}
