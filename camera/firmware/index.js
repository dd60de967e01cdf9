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

  const tell = async ({ id }, state, progress, reason) =>
    (await link.ask('update-progress', { id, state, progress, reason }))?.wanted

  /** A release has come up once it has reached the server and, if the last one had, a picture. */
  function confirm() {
    const { trial } = slots.read()
    if (
      trial?.version !== VERSION ||
      !link.connected ||
      (trial.needsVideo && !media.healthy)
    )
      return
    slots.update({ current: VERSION, trial: null, failed: null })
    log.info(`Updated to ${VERSION}`)
    if (order) follow(order)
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
    let told = 0
    function onProgress(share) {
      const progress = Math.floor(share * PROGRESS.downloaded)
      if (progress >= told + PROGRESS.step)
        tell(job, 'downloading', (told = progress))
    }
    await downloadRelease({
      link,
      release: job.release,
      firmwareKey,
      file,
      signal,
      onProgress
    })
    tell(job, 'installing', PROGRESS.downloaded)
    await unpackRelease(file, slots.pathOf(version))
    if (!(await tell(job, 'installing', PROGRESS.unpacked)) || signal.aborted)
      return slots.sweep()
    slots.update({ trial: { id: job.id, version, needsVideo: media.healthy } })
    handOver()
  }

  async function obey(job, signal) {
    const { trial, failed } = slots.read()
    if (signal.aborted) return
    if (failed?.id === job.id) return tell(job, 'failed', 0, failed.reason)
    if (trial)
      return (
        trial.version === VERSION && tell(job, 'installing', PROGRESS.started)
      )
    if (job.release.version === VERSION) {
      await tell(job, 'done', PROGRESS.done)
      return slots.sweep()
    }
    try {
      await install(job, signal)
    } catch (error) {
      await slots.sweep()
      if (signal.aborted) return
      log.warn(`The update to ${job.release.version} failed. ${explain(error)}`)
      await tell(job, 'failed', 0, explain(error))
    }
  }

  const complain = (error) => log.error(`Could not update: ${error.message}`)
  const onSignOfLife = () => inTurn(confirm).catch(complain)

  // What a lost link cuts short has not failed: the order comes again.
  const interrupt = () => running.abort()

  function follow(message) {
    order = UpdateOrder.safeParse(message).data
    if (!order) return
    interrupt()
    running = new AbortController()
    const [job, signal] = [order, running.signal]
    inTurn(() => obey(job, signal)).catch(complain)
  }

  inTurn(slots.sweep).catch(complain)
  link.socket.on('update', follow)
  link.on('connect', onSignOfLife).on('disconnect', interrupt)
  media.on('health', onSignOfLife)
  return {
    stop() {
      link.socket.off('update', follow)
      link.off('connect', onSignOfLife).off('disconnect', interrupt)
      media.off('health', onSignOfLife)
      interrupt()
      return inTurn(() => {})
    }
  }
}
