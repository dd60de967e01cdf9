/** Starts the agent of this copy of the code: a practice camera if there is a `scene`. */
export async function startAgent(options) {
  if (options.scene === undefined)
    return (await import('../index.js')).startCamera(options)
  return (await import('../practice/index.js')).startPracticeCamera(options)
}
