// What a person does and sees on Home, Groups and Multi-View.
import { makeVideo, reads, waitForPicture } from '../support/index.js'

export const tab = (page, name) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) })
export const tile = (page, name) =>
  page.getByTestId('tile').filter({ hasText: name })

export const seesTabs = (page, names) => reads(page.getByRole('tab'), names)
export const seesCards = (page, names) =>
  reads(page.getByTestId('camera-name'), names)
export const seesTiles = (page, names) =>
  reads(page.getByTestId('tile-name'), names)

/** Waits until all the named tiles show moving pictures at the same time. */
export const tilesPlay = (page, names) =>
  Promise.all(
    names.map((name) => waitForPicture(tile(page, name).frameLocator('iframe')))
  )

/** Presses the mouse on `locator`, moves it, and lets go after `whileHeld`. */
export async function drag(locator, { right = 0, down = 0, whileHeld }) {
  const { mouse } = locator.page()
  await locator.hover()
  const { x, y, width, height } = await locator.boundingBox()
  await mouse.down()
  await mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 12 })
  await whileHeld?.()
  await mouse.up()
}

/** Real agents on a still scene, bound in the order of `names`. Gives them by name. */
export async function addCameras(t, home, owner, names) {
  const source = await makeVideo(t, { seconds: 4 })
  const cameras = {}
  for (const name of names)
    cameras[name] = await home.camera(owner, { name, source })
  return cameras
}
