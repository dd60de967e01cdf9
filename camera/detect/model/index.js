import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { Worker } from 'node:worker_threads'
import { UserError } from '#protocol'
import { connect } from '../../rpc.js'
import { createQueue } from './queue.js'
import { WEIGHTS, WEIGHTS_FOLDER } from './weights.js'

// A worker that is silent for this long has hung, and is replaced.
const TIMEOUT_MS = 120_000

function startWorker(folder) {
  const isThere = (name) => existsSync(join(folder, name))
  if (!Object.keys(WEIGHTS.files).every(isThere)) {
    throw new UserError(
      `its model is missing from ${folder}. Run "npm run setup" to fetch it`
    )
  }
  const thread = new Worker(new URL('./worker.js', import.meta.url), {
    workerData: { folder },
    execArgv: []
  })
  return { thread, ...connect(thread, {}, { timeoutMs: TIMEOUT_MS }) }
}

/**
 * The person model, in a worker that starts when it is first needed. Cameras call
 * `findFigures` from a job that they `enqueue`, and so take turns.
 */
export function createModel(folder) {
  let worker = null

  /** The people, vehicles and animals in the part `view` of a frame, the likeliest first. */
  async function findFigures(frame, view) {
    const { thread, call } = (worker ??= startWorker(folder))
    thread.ref()
    try {
      return await call('findFigures', frame, view)
    } catch (error) {
      worker = null
      thread.terminate()
      throw error
    } finally {
      thread.unref()
    }
  }

  return { findFigures, enqueue: createQueue() }
}

/** Cameras that run in one process share one copy. */
export const sharedModel = createModel(WEIGHTS_FOLDER)
