import { rename } from 'node:fs/promises'
import { apiClient, makeVideo } from '../support/index.js'

export const LEFT_HALF = { x: 0, y: 0, w: 0.5, h: 1 }

/** A real camera on a still scene. `show(file)` changes it; `move(where)` has something pace there for a few seconds. */
export async function stillCamera(
  t,
  home,
  owner,
  { name, detection, audio, ...options }
) {
  const source = await makeVideo(t, { audio })
  const camera = await home.camera(owner, { name, source, ...options })
  await owner.ok.patch(`/cameras/${camera.id}/detection`, {
    human: false,
    ...detection
  })
  const { serial, secret } = camera.agent.identity
  const show = (file) => rename(file, source)
  return {
    ...camera,
    /** Speaks as the camera, to report the events of earlier days. */
    device: apiClient(home.url, `Camera ${serial}:${secret}`),
    show,
    move: async (moves) =>
      show(await makeVideo(t, { moves, from: 1, to: 4, seconds: 90, audio }))
  }
}
