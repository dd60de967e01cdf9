import { sceneOf } from '../practice/scenes.js'

/** Starts the agent of this copy of the code. It is loaded only now, since a launcher may never need it. */
export async function startAgent(options) {
  if (sceneOf(options.source))
    return (await import('../practice/index.js')).startPracticeCamera(options)
  return (await import('../index.js')).startCamera(options)
}
