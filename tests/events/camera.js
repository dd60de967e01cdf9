import { makeVideo, startHome } from '../support/index.js'

/** A camera that sees constant movement, and reaches its server through `startBetween`. */
export async function startBusyCamera(t, startBetween, env) {
  const home = await startHome(t)
  const owner = await home.user()
  const between = await startBetween(t, home.url)
  const identity = await home.enroll({ server: between.url })
  const source = await makeVideo(t, { moves: 'whole' })
  const camera = await home.camera(owner, { identity, source, env })
  const detect = (rules) =>
    owner.ok.patch(`/cameras/${camera.id}/detection`, rules)
  await detect({ human: false })
  const crashAgent = () =>
    camera.agent.program.stop('SIGKILL').then(() => camera.agent.start())
  return { home, owner, between, camera, detect, crashAgent }
}
