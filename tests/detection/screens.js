/** Live View has such rows too, and stays in the page under the screens that it opens. */
export const eventRows = (page) =>
  page.getByTestId('event-row').filter({ visible: true })

/** Each row of the event list as its lines: camera, type, time and length. */
export const rowLines = async (page) =>
  (await eventRows(page).allInnerTexts()).map((text) =>
    text.replace(/[^\S\n]/g, ' ').split(/\n+/)
  )

/** Gives the place on the page of a point [x, y], in shares of the zone editor's picture. */
async function placesOnPicture(page) {
  const picture = page.getByRole('img', { name: 'What the camera sees' })
  await picture.scrollIntoViewIfNeeded()
  await picture.locator('img').evaluate((image) => image.decode())
  const { x, y, width, height } = await picture.boundingBox()
  return ([across, down]) => [x + across * width, y + down * height]
}

export async function dragOnPicture(page, from, to) {
  const at = await placesOnPicture(page)
  await page.mouse.move(...at(from))
  await page.mouse.down()
  await page.mouse.move(...at(to), { steps: 12 })
  await page.mouse.up()
}

/** Drags with a finger, which unlike a mouse can scroll the page. */
export async function swipeOnPicture(page, from, to) {
  const at = await placesOnPicture(page)
  const session = await page.context().newCDPSession(page)
  function touch(type, along) {
    const [x, y] = at(from.map((start, i) => start + along * (to[i] - start)))
    const touchPoints = type === 'touchEnd' ? [] : [{ x, y }]
    return session.send('Input.dispatchTouchEvent', { type, touchPoints })
  }
  await touch('touchStart', 0)
  for (let step = 1; step <= 12; step++) await touch('touchMove', step / 12)
  await touch('touchEnd', 1)
}
