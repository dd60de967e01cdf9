import assert from 'node:assert/strict'
import { test } from 'node:test'
import { eventsWhen } from './events/clips.js'
import {
  assertAccessible,
  button,
  choose,
  dialog,
  fromMenu,
  goTo,
  heading,
  makeVideo,
  openApp,
  shown,
  startHome
} from './support/index.js'

test('events that were kept at a factory reset can be found and deleted later', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const source = await makeVideo(t, { moves: 'whole' })
  await home.camera(owner, { name: 'Porch', source })
  await eventsWhen(owner, (events) => events.length)

  const page = await openApp(t, home, { user: owner, size: 'desktop' })
  await fromMenu(page, 'Porch', 'Settings')
  await button(page, 'Factory reset').click()
  await dialog(page)
    .getByRole('radio', { name: /Keep its events/ })
    .click()
  await button(dialog(page), 'Factory reset').click()
  await heading(page, 'No cameras yet')

  await goTo(page, 'Events')
  await button(page, /All cameras/).click()
  await choose(page, 'Porch (unbound)')
  await shown(page, 'You unbound Porch and kept 1 event.')
  await assertAccessible(page)
  await button(page, 'Delete events').click()
  await button(dialog(page), 'Delete events').click()
  await heading(page, 'No events yet')
  assert.deepEqual(await owner.ok.get('/events'), [])
})
