import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addCameras, seesTiles, tile, tilesPlay } from '../groups/screens.js'
import {
  assertAccessible,
  becomes,
  button,
  openApp,
  startHome
} from '../support/index.js'

test('5. With four online cameras, Multi-View plays four tiles at once', async (t) => {
  const names = ['Porch', 'Garden', 'Garage', 'Hall']
  const home = await startHome(t)
  const owner = await home.user()
  await addCameras(t, home, owner, names)
  const page = await openApp(t, home, { user: owner })
  const qualities = []
  page.on('request', (request) => {
    if (request.isNavigationRequest())
      qualities.push(new URL(request.url()).searchParams.get('quality'))
  })

  await button(page, 'Multi-View').click()
  await seesTiles(page, names)
  await tilesPlay(page, names)
  // Once all have started, all must still be moving.
  await tilesPlay(page, names)

  assert.deepEqual(qualities, ['SD', 'SD', 'SD', 'SD'])
  for (const name of names) {
    const video = tile(page, name)
      .frameLocator('iframe')
      .locator('video')
      .first()
    assert.equal(await video.evaluate(({ muted }) => muted), true)
  }
  const columnsAndRows = async () => {
    const boxes = await Promise.all(
      names.map((name) => tile(page, name).boundingBox())
    )
    return ['x', 'y'].map((side) => new Set(boxes.map((box) => box[side])).size)
  }
  await becomes(columnsAndRows, [2, 2])
  await button(page, 'Larger').click()
  await becomes(columnsAndRows, [1, 4])
  await assertAccessible(page)
})
