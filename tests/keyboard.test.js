import assert from 'node:assert/strict'
import test from 'node:test'
import {
  assertAccessible,
  makeVideo,
  openApp,
  startHome,
  until
} from './support/index.js'

const CONTROLS =
  'a[href], button, input, select, textarea, [role=button], [role=link], [role=switch], [role=checkbox], [role=radio], [role=tab], [role=slider]'
const MOST_STOPS = 60

/** Runs in the page: the usable controls that focus has not visited. Arrow keys move within a set of tabs or radio buttons. */
const unvisited = (selector) =>
  [...document.querySelectorAll(selector)]
    .filter(
      (control) =>
        control.checkVisibility() &&
        !control.closest(
          '[aria-hidden=true], [inert], [aria-disabled=true], :disabled'
        )
    )
    .filter(
      (control) =>
        ![...window.visited].some((stop) =>
          (
            control.closest('[role=tablist], [role=radiogroup]') ?? control
          ).contains(stop)
        )
    )
    .map((control) => control.outerHTML.slice(0, 200))

test('on every screen, Tab reaches every control and axe finds nothing', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const { id } = await home.camera(owner, { source: await makeVideo(t) })
  await owner.ok.post('/groups', { name: 'Outside', cameraIds: [id] })
  const signedOut = await openApp(t, home)
  const signedIn = await openApp(t, home, { user: owner })
  const screens = [
    ...['', 'register', 'forgot'].map((path) => ({ path, page: signedOut })),
    ...[
      '',
      'add',
      'multi',
      'events',
      'groups',
      'account',
      ...['', '/name', '/detection', '/settings', '/sharing'].map(
        (part) => `cameras/${id}${part}`
      )
    ].map((path) => ({ path, page: signedIn }))
  ]

  for (const { path, page } of screens) {
    if (path) await page.goto(`${home.url}/app/${path}`)
    await page.getByRole('button').first().waitFor()
    await page.evaluate(() => {
      window.visited = new Set([document.activeElement])
      addEventListener('focusin', ({ target }) => window.visited.add(target))
    })
    // Repeated, because a screen may still be filling in.
    await until(
      async () => {
        for (let stop = 0; stop < MOST_STOPS; stop++)
          await page.keyboard.press('Tab')
        assert.deepEqual(await page.evaluate(unvisited, CONTROLS), [])
        await assertAccessible(page)
        return true
      },
      { what: `a whole pass of /${path}` }
    )
  }
})
