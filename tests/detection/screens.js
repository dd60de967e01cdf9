export const eventRows = (page) => page.getByTestId('event-row')

/** Each row of the event list as its lines: camera, type, time and length. */
export const rowLines = async (page) =>
  (await eventRows(page).allInnerTexts()).map((text) =>
    text.replace(/[^\S\n]/g, ' ').split(/\n+/)
  )

/** Drags across the zone editor's picture; points are [x, y] in shares of it. */
export async function dragOnPicture(page, from, to) {
  const picture = page.getByRole('img', { name: 'What the camera sees' })
  await picture.scrollIntoViewIfNeeded()
  await picture.locator('img').evaluate((image) => image.decode())
  const { x, y, width, height } = await picture.boundingBox()
  const at = ([across, down]) => [x + across * width, y + down * height]
  await page.mouse.move(...at(from))
  await page.mouse.down()
  await page.mouse.move(...at(to), { steps: 12 })
  await page.mouse.up()
}
