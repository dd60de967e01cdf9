import { mkdir } from 'node:fs/promises'
import pLimit from 'p-limit'
import { isNewer, UpdateOrder, UserError } from '#protocol'
import { VERSION } from '../version.js'
import { unpackRelease } from './archive.js'
import { downloadRelease } from './download.js'
import { openSlots } from './slots.js'

const PROGRESS = {
  step: 5,
  downloaded: 70,
  unpacked: 85,
  started: 95,
  done: 100
}

const explain = (error) =>
  error instanceof UserError
    ? error.message
    : error.code === 'ENOSPC'
      ? "The camera's disk is full."
      : `The camera could not install it (${error.code ?? error.message.slice(0, 200)}).`

/**
 * Carries out the server's `update` orders. An order comes again at every
 * connection until it is finished, so each step may be cut short and repeated.
 * `handOver()` asks the launcher to start the release on trial.
 */
export function startUpdates({
  link,
  media,
  firmwareKey,
  folder,
  handOver,
  log
}) {
  const slots = openSlots(folder, log)
  const inTurn = pLimit(1)
  let running = new AbortController()
  let order = null

  const reportProgress = async ({ id }, state, progress, reason) =>
    (await link.ask('update-progress', { id, state, progress, reason }))?.wanted

  /** Keeps the release on trial once it has reached the server, and has a picture if the former release had one. */
  function confirmTrial() {
    const { trial } = slots.read()
    if (
      trial?.version !== VERSION ||
      !link.connected ||
      (trial.needsVideo && !media.healthy && !media.suspended)
    )
      return
    slots.update({ current: VERSION, trial: null, failed: null })
    log.info(`Updated to ${VERSION}`)
    if (order) onOrder(order)
  }

  async function install(job, signal) {
    const { version } = job.release
    if (!handOver)
      throw new UserError(
        'This camera was not started with "smartcam camera", so it cannot update.'
      )
    if (!isNewer(version, VERSION))
      throw new UserError(`The camera already has version ${VERSION}.`)
    await slots.sweep()
    await mkdir(slots.pathOf(version), { recursive: true })
    const file = slots.pathOf('download.tgz')
    let reported = 0
    function onProgress(share) {
      const progress = Math.floor(share * PROGRESS.downloaded)
      if (progress >= reported + PROGRESS.step)
        reportProgress(job, 'downloading', (reported = progress))
    }
    await downloadRelease({
      link,
      release: job.release,
      firmwareKey,
      file,
      signal,
      onProgress
    })
    reportProgress(job, 'installing', PROGRESS.downloaded)
    await unpackRelease(file, slots.pathOf(version))
    if (
      !(await reportProgress(job, 'installing', PROGRESS.unpacked)) ||
      signal.aborted
    )
      return slots.sweep()
    slots.update({ trial: { id: job.id, version, needsVideo: media.healthy } })
    handOver()
  }

  async function carryOut(job, signal) {
    const { trial, failed } = slots.read()
    if (signal.aborted) return
    if (failed?.id === job.id)
      return reportProgress(job, 'failed', 0, failed.reason)
    if (trial)
      return (
        trial.version === VERSION &&
        reportProgress(job, 'installing', PROGRESS.started)
      )
    if (job.release.version === VERSION) {
      await reportProgress(job, 'done', PROGRESS.done)
      return slots.sweep()
    }
    try {
      await install(job, signal)
    } catch (error) {
      await slots.sweep()
      if (signal.aborted) return
      log.warn(`The update to ${job.release.version} failed. ${explain(error)}`)
      await reportProgress(job, 'failed', 0, explain(error))
    }
  }

  const logFailure = (error) => log.error(`Could not update: ${error.message}`)
  const checkTrial = () => inTurn(confirmTrial).catch(logFailure)

  // An update that a lost link interrupts has not failed, since its order comes again.
  const interrupt = () => running.abort()

  function onOrder(message) {
    order = UpdateOrder.safeParse(message).data
    if (!order) return
    interrupt()
    running = new AbortController()
    const [job, signal] = [order, running.signal]
    inTurn(() => carryOut(job, signal)).catch(logFailure)
  }

  inTurn(slots.sweep).catch(logFailure)
  link.socket.on('update', onOrder)
  link.on('connect', checkTrial).on('disconnect', interrupt)
  media.on('health', checkTrial)
  return {
    stop() {
      link.socket.off('update', onOrder)
      link.off('connect', checkTrial).off('disconnect', interrupt)
      media.off('health', checkTrial)
      interrupt()
      return inTurn(() => {})
    }
  }
}
