import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
  assertAccessible,
  button,
  card,
  dialog,
  fromMenu,
  heading,
  makeVideo,
  openApp,
  startHome,
  until
} from '../support/index.js'

test('12. Unbinding and deleting the events removes both, for shared users too', async (t) => {
  const home = await startHome(t)
  const [owner, relative] = [await home.user(), await home.user()]
  const source = await makeVideo(t, { moves: 'whole' })
  const { id } = await home.camera(owner, { name: 'Porch', source })
  const share = await owner.ok.post(`/cameras/${id}/shares`, {
    inviteeContact: relative.contact
  })
  await relative.ok.post(`/shares/${share.id}/accept`)
  const event = await until(
    async () =>
      (await relative.ok.get('/events')).find(
        ({ thumbnailUrl }) => thumbnailUrl
      ),
    {
      timeout: 120_000,
      every: 250,
      what: 'an event'
    }
  )
  assert.equal((await home.get(event.thumbnailUrl)).status, 200)

  const relatives = await openApp(t, home, { user: relative })
  await card(relatives, 'Porch').waitFor()
  const page = await openApp(t, home, { user: owner })
  await fromMenu(page, 'Porch', 'Settings')
  await page.getByRole('radio', { name: '180°' }).waitFor()
  await assertAccessible(page)
  await button(page, 'Unbind').click()
  await dialog(page)
    .getByRole('radio', { name: /Delete its events/ })
    .click()
  await assertAccessible(page)
  await button(dialog(page), 'Unbind').click()

  for (const [user, phone] of [
    [owner, page],
    [relative, relatives]
  ]) {
    await heading(phone, 'No cameras yet')
    assert.deepEqual(await user.ok.get('/cameras'), [])
    assert.deepEqual(await user.ok.get('/events'), [])
    assert.equal((await user.get(`/events/${event.id}`)).status, 404)
    assert.doesNotMatch(
      await phone.evaluate(() => localStorage['smartcam.cameras']),
      /Porch/
    )
  }
  assert.ok((await home.get(event.thumbnailUrl)).status >= 400)
})
