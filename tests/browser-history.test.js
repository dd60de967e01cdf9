import assert from 'node:assert/strict'
import { test } from 'node:test'
import { button, goTo, heading, openApp, startHome } from './support/index.js'

test("the browser's Back and Forward retrace the steps through the menu", async (t) => {
  const home = await startHome(t)
  const page = await openApp(t, home, {
    user: await home.user(),
    size: 'desktop'
  })
  async function isAt(title, path) {
    await heading(page, title)
    await page.waitForURL(`${home.url}/app${path}`)
  }

  await goTo(page, 'Events')
  await goTo(page, 'Events')
  await goTo(page, 'Groups')
  await goTo(page, 'Home')
  await button(page, /^Add/).first().click()
  await isAt('Add Camera', '/add')
  await goTo(page, 'Account')
  await isAt('Account', '/account')
  assert.equal(await button(page, 'Back').count(), 0)
  assert.equal(
    await page.getByText('No events yet').count(),
    0,
    'screens that were left are not kept running'
  )

  for (const [title, path] of [
    ['Add Camera', '/add'],
    ['No cameras yet', '/'],
    ['Groups', '/groups'],
    ['Events', '/events'],
    ['No cameras yet', '/']
  ]) {
    await page.goBack()
    await isAt(title, path)
  }
  await page.goForward()
  await isAt('Events', '/events')
  await page.goForward()
  await isAt('Groups', '/groups')
})
