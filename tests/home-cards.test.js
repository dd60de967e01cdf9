import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startTestServer } from '../server/testing.js'
import { seesTabs } from './groups/screens.js'
import { card, openApp, shown, until } from './support/index.js'

async function homeOf(t, count) {
  const server = await startTestServer(t, {
    webRoot: process.env.SMARTCAM_WEB_ROOT
  })
  const user = await server.user()
  const cameras = []
  for (let n = 0; n < count; n++)
    cameras.push(await server.camera(user, { name: `Camera ${n}` }))
  const open = (options) => openApp(t, server, { user, ...options })
  return { user, cameras, open }
}

test('Home scrolls to a new camera, and cameras that send no picture leave connections for the rest of the app', async (t) => {
  const { user, cameras, open } = await homeOf(t, 8)
  const phone = await open({ path: `?reveal=${cameras[7].id}` })
  await until(async () => (await card(phone, 'Camera 7').boundingBox()).y < 700)
  await phone.waitForURL((url) => !url.search)
  await phone.close()

  const page = await open({ size: 'desktop', path: 'groups' })
  const asked = []
  await page.route('**/snapshot', (route) => void asked.push(route))
  await page.getByRole('navigation').getByText('Home').click()
  await card(page, 'Camera 7').waitFor()
  await until(() => asked.length >= 3)

  await user.ok.post('/groups', { name: 'Farm' })
  await seesTabs(page, ['All', 'Farm'])
  assert.equal(asked.length, 3)

  await asked[0].fulfill({ status: 504, json: { message: 'No answer.' } })
  await until(() => asked.length === 4)
  assert.equal(await page.getByText('You are offline').count(), 0)

  await asked[3].fulfill({ body: await page.screenshot({ type: 'jpeg' }) })
  await until(() =>
    card(page, 'Camera')
      .locator('img')
      .evaluate((picture) => picture.naturalWidth === 1280)
  )
})

test('a card without an event tries a failed picture again, and follows a rotation', async (t) => {
  const { user, cameras, open } = await homeOf(t, 1)
  const page = await open({ size: 'desktop', path: 'groups' })
  await page.clock.install()
  const body = await page.screenshot({ type: 'jpeg' })
  let asked = 0
  await page.route('**/snapshot', (route) =>
    asked++ ? route.fulfill({ body }) : route.abort()
  )
  await page.getByRole('navigation').getByText('Home').click()
  await until(() => asked === 1)
  await until(async () => {
    await page.clock.fastForward(2000)
    return asked === 2
  })
  await page
    .getByTestId('picture-age')
    .getByText(/now|seconds/)
    .waitFor()

  await user.ok.patch(`/cameras/${cameras[0].id}/settings`, { rotation: 180 })
  await until(() => asked === 3)
})

test('holding a card selects it, and it does not stay dimmed', async (t) => {
  const page = await (await homeOf(t, 2)).open({ hasTouch: true })
  const { x, y } = await card(page, 'Camera 0').boundingBox()
  const screen = await page.context().newCDPSession(page)
  const touch = (type, touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints })

  await touch('touchStart', [{ x: x + 100, y: y + 100 }])
  await shown(page, '1 selected')
  await touch('touchEnd', [])
  await until(() =>
    page
      .getByRole('button', { pressed: true })
      .evaluate((box) => getComputedStyle(box).opacity === '1')
  )
})
