import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { parentPort, workerData } from 'node:worker_threads'
import * as tf from '@tensorflow/tfjs-core'
import '@tensorflow/tfjs-backend-wasm'
import { connect } from '../../rpc.js'
import { createNetwork } from './network.js'
import { readFigures } from './outputs.js'
import { toInput } from './picture.js'

async function loadNetwork(folder) {
  const model = JSON.parse(await readFile(join(folder, 'nanodet.json'), 'utf8'))
  const { buffer } = await readFile(join(folder, 'nanodet.bin'))
  // Under Node, the backend reads its WebAssembly from its own package.
  await tf.setBackend('wasm')
  return createNetwork(
    tf.io.decodeWeights(buffer, model.weightsManifest[0].weights)
  )
}

const network = await loadNetwork(workerData.folder)

function findFigures(frame, view) {
  const { pixels, shape, covers } = toInput(frame, view)
  const figures = tf.tidy(() =>
    network(tf.tensor4d(pixels, shape)).flatMap((output) => {
      const [, rows, columns] = output.shape
      return readFigures({ values: output.dataSync(), rows, columns }, covers)
    })
  )
  return figures.sort((a, b) => b.score - a.score)
}

connect(parentPort, { findFigures })
