import assert from 'node:assert/strict'
import { test } from 'node:test'
import { eventRows } from '../detection/screens.js'
import {
  QUICK_EVENTS,
  assertAccessible,
  button,
  card,
  dialog,
  fromMenu,
  makeVideo,
  openApp,
  shown,
  startHome,
  until,
  waitForPicture
} from '../support/index.js'

test('9. A family member has no settings, while live view and playback work', async (t) => {
  const home = await startHome(t, { timing: QUICK_EVENTS })
  const [owner, relative] = [await home.user(), await home.user()]
  const source = await makeVideo(t, {
    moves: 'whole',
    seconds: 120,
    from: 6,
    to: 12
  })
  const { id } = await home.camera(owner, { name: 'Porch', source })

  const owners = await openApp(t, home, { user: owner })
  await fromMenu(owners, 'Porch', 'Sharing')
  await owners
    .getByLabel('Phone number or e-mail address')
    .fill(relative.contact)
  await button(owners, 'Invite').click()
  await button(owners, 'Done').click()
  await shown(owners, 'Invited, no answer yet')
  await assertAccessible(owners)

  const page = await openApp(t, home, { user: relative })
  await button(page, 'Accept').click()
  await card(page, 'Porch').getByText('Shared').waitFor()
  await shown(owners, 'Has access')
  await owners.close()

  const ownerControls = button(page, /^(Settings|Sharing|Rename)$/)
  await button(page, 'More for Porch').click()
  await button(page, 'Leave this camera').waitFor()
  assert.equal(await ownerControls.count(), 0)
  await button(dialog(page), 'Close').click()

  await card(page, 'Porch').getByTestId('camera-name').click()
  await waitForPicture(page.frameLocator('iframe'))
  assert.equal(await ownerControls.count(), 0)

  await until(
    async () =>
      (await relative.ok.get('/events')).some(
        ({ clipStatus }) => clipStatus === 'ready'
      ),
    { timeout: 180_000, every: 250, what: 'a clip' }
  )
  await button(page, 'Playback').click()
  await eventRows(page).last().click()
  await waitForPicture(
    page.getByRole('region', { name: 'Playback' }).frameLocator('iframe')
  )

  await page.goto(`${home.url}/app/cameras/${id}/settings`)
  await shown(page, 'Only the owner can change this')
  assert.equal(await button(page, /Restart|Unbind|Factory reset/).count(), 0)
  assert.equal((await relative.get(`/cameras/${id}/settings`)).status, 403)
})
