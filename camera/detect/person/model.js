import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { Worker } from 'node:worker_threads'
import { UserError } from '#protocol'
import { WEIGHTS, WEIGHTS_FOLDER } from './weights.js'

/** The person model, in a worker that starts with the first look. */
export function createModel(folder) {
  const waiting = []
  let worker = null

  function start() {
    if (
      !Object.keys(WEIGHTS.files).every((name) =>
        existsSync(join(folder, name))
      )
    ) {
      throw new UserError(
        `its model is missing from ${folder}. Run "npm run setup" to fetch it`
      )
    }
    worker = new Worker(new URL('./worker.js', import.meta.url), {
      workerData: { folder },
      execArgv: []
    })
    worker.on('message', (figures) => {
      waiting.shift().resolve(figures)
      if (!waiting.length) worker.unref()
    })
    worker.on('error', (error) => {
      worker = null
      for (const { reject } of waiting.splice(0)) reject(error)
    })
  }

  /** The people and animals in the part `view` of a frame, the likeliest first. */
  async function findFigures({ width, height, yuv }, view) {
    if (!worker) start()
    const frame = { width, height, yuv: new Uint8Array(yuv) }
    worker.ref()
    worker.postMessage({ frame, view }, [frame.yuv.buffer])
    return new Promise((resolve, reject) => waiting.push({ resolve, reject }))
  }

  return { findFigures }
}

/** Cameras that run in one process share one copy. */
export const sharedModel = createModel(WEIGHTS_FOLDER)
