// A new household: an owner, a partner who joins by link and arms the house, and a guest whose time ends.
import assert from 'node:assert/strict'
import test from 'node:test'
import { PASSWORD } from '../server/testing.js'
import {
  assertAccessible,
  becomes,
  button,
  card,
  choose,
  dialog,
  openApp,
  shown,
  startHome,
  stillScene,
  waitForPicture
} from './support/index.js'

test('a partner and a guest join by link, and the guest is shut out at the end', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const camera = await home.camera(owner, {
    name: 'Porch',
    source: (await stillScene(t)).source
  })
  await owner.ok.post('/groups', { name: 'Outside', cameraIds: [camera.id] })
  const owners = await openApp(t, home, { user: owner, path: 'people' })

  async function invite(contact, role) {
    await button(owners, 'Invite').click()
    await choose(owners, /^Outside/)
    await owners.getByLabel('Phone number or e-mail address').fill(contact)
    await choose(owners, role)
    if (role === 'Guest') {
      await owners.getByLabel('Last day').press('Backspace')
      await button(dialog(owners), 'Invite').click()
      await shown(owners, 'Enter a whole date')
      await owners.getByLabel('Last day').fill('2099-01-09')
    }
    await button(dialog(owners), 'Invite').click()
    const link = await dialog(owners)
      .getByText(/\/welcome\?invitation=/)
      .innerText()
    const page = await openApp(t, home)
    await page.goto(link)
    await shown(page, /invites you to the group Outside/)
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD)
    return { page, link }
  }

  const { page: partners, link } = await invite('partner@example.com', 'Family')
  await assertAccessible(owners)
  await assertAccessible(partners)
  await partners.route('**/auth/register', async (route) => {
    await route.fetch()
    await route.abort()
  })
  await button(partners, 'Join').click()
  await shown(owners, 'partner has joined.')
  await partners.getByRole('alert').first().waitFor()
  await button(partners, 'Join').click()
  await card(partners, 'Porch').waitFor()
  await button(owners, 'Done').click()
  assert.doesNotMatch(home.server.output, /partner@/)

  const { inviteeId } = (await owner.ok.get('/shares'))[0]
  await owner.ok.patch('/mode/settings', { switcherIds: [inviteeId] })
  await partners.getByRole('radio', { name: 'Away' }).click()
  await becomes(async () => (await owner.ok.get('/mode')).mode, 'away')

  const { page: guests } = await invite('sitter@example.com', 'Guest')
  await button(guests, 'Join').click()
  await button(owners, 'Done').click()
  await shown(owners, /^Guest until/)
  await assertAccessible(owners)
  await card(guests, 'Porch').getByTestId('camera-name').click()
  await waitForPicture(guests.frameLocator('iframe'))
  assert.equal(await button(guests, 'Talk').count(), 0)

  const { id } = (await owner.ok.get('/shares')).find(
    ({ role }) => role === 'guest'
  )
  await owner.ok.patch(`/shares/${id}/person`, {
    until: new Date(Date.now() + 3000).toISOString()
  })
  await guests.locator('iframe').waitFor({ state: 'detached' })
  await shown(owners, /^Ended /)
  await guests.goto(link)
  await shown(guests, /already used/)

  // Someone with an account signs in from a link that was made out to their phone.
  const uncle = await home.user()
  const { page: uncles } = await invite('+44 20 7946 0123', 'Family')
  await button(uncles, 'I already have an account').click()
  await uncles.waitForURL(/sign-in/)
  await uncles.reload()
  await uncles.getByLabel('E-mail or phone number').fill(uncle.contact)
  await uncles.getByLabel('Password', { exact: true }).fill(PASSWORD)
  await button(uncles, 'Sign in').click()
  await button(uncles, 'Accept').click()
  await card(uncles, 'Porch').waitFor()
})
