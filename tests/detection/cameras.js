import { stillScene } from '../support/index.js'

export const LEFT_HALF = { x: 0, y: 0, w: 0.5, h: 1 }

/** A real camera on a `stillScene`, with that scene's `show` and `move`. */
export async function stillCamera(
  t,
  home,
  owner,
  { name, detection, audio, ...options }
) {
  const { source, ...scene } = await stillScene(t, { audio })
  const camera = await home.camera(owner, {
    name,
    source,
    model: true,
    ...options
  })
  await owner.ok.patch(`/cameras/${camera.id}/detection`, {
    human: false,
    ...detection
  })
  return { ...camera, ...scene }
}
