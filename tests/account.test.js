import assert from 'node:assert/strict'
import { test } from 'node:test'
import { CONTACT, signIn, storedKeys } from './account/screens.js'
import {
  assertAccessible,
  button,
  dialog,
  fillIn,
  heading,
  openApp,
  runSmartcam,
  shown,
  startHome,
  until
} from './support/index.js'

const NEW_PASSWORD = 'maple-stream-7'

test('a forgotten password is replaced with a resent code', async (t) => {
  const home = await startHome(t)
  const user = await home.user('+442079460123')
  const used = await home.code(user.contact)
  const nextCode = (former) =>
    until(
      async () =>
        (await home.code(user.contact)) !== former && home.code(user.contact)
    )
  const page = await openApp(t, home, { size: 'desktop', dark: true })

  await fillIn(page, { [CONTACT]: '+44 (0)20 7946 0123' })
  await button(page, 'Forgot password?').click()
  await button(page, 'Send code').click()
  const first = await nextCode(used)
  await page.reload()
  await button(page, 'Send a new code').click()
  await shown(page, 'The earlier code no longer works')
  await fillIn(page, {
    'Verification code': await nextCode(first),
    'New password': NEW_PASSWORD
  })
  await assertAccessible(page)
  await button(page, 'Save and sign in').click()

  await heading(page, 'No cameras yet')
  assert.equal((await user.get('/account')).status, 401)
  await home.ok.post('/auth/login', {
    contact: user.contact,
    password: NEW_PASSWORD
  })
})

test('a link survives sign-in, Account works by keyboard, and signing out leaves nothing', async (t) => {
  const home = await startHome(t)
  const user = await home.user()
  const page = await openApp(t, home, { path: 'account', size: 'desktop' })
  await signIn(page, user)
  await heading(page, 'Account')

  const name = button(page, /^Name/)
  await name.press('Enter')
  await page.keyboard.press('ControlOrMeta+a')
  await page.keyboard.type('<img src=x> Sam')
  await page.keyboard.press('Enter')
  await dialog(page).waitFor({ state: 'detached' })
  await shown(page, '<img src=x> Sam')
  await until(
    () => name.evaluate((element) => element === document.activeElement),
    { what: 'the focus to return' }
  )
  await page.getByRole('radio', { name: 'SD' }).press('Space')
  await page.getByRole('radio', { name: 'SD', checked: true }).waitFor()
  await page.getByRole('link', { name: 'Groups' }).press('Enter')
  await heading(page, 'Groups')
  await page.getByRole('link', { name: 'Account' }).press('Enter')
  await heading(page, 'Account')

  await button(page, 'Sign out').press('Enter')
  await button(dialog(page), 'Sign out').press('Enter')
  await heading(page, 'Sign in')
  assert.deepEqual(await storedKeys(page), ['smartcam.prefs'])
  await until(async () => (await user.ok.get('/sessions')).length === 1)
  await signIn(page, user)
  await heading(page, 'No cameras yet')
})

test('a crash is reported with consent and without its text; the account can be deleted', async (t) => {
  const home = await startHome(t)
  const user = await home.user()
  const page = await openApp(t, home, { user, path: 'account' })

  await page.getByRole('switch', { name: /Send crash reports/ }).click()
  const stored = page.waitForResponse('**/diagnostics')
  await page.evaluate(
    (secret) => reportError(new TypeError(`${secret} is not a function`)),
    user.token
  )
  await stored
  assert.match(page.errors.pop().message, /is not a function/)
  const { output } = await runSmartcam(t, ['diagnostics', ...home.storeArgs])
  assert.match(output, /TypeError: is not a function/)
  assert.ok(!output.includes(user.token))

  await button(page, 'Delete account').click()
  await fillIn(page, { Password: user.password })
  await assertAccessible(page)
  // The reply is held until the app has found that its session is over.
  await page.route('**/account', async (route) => {
    if (route.request().method() !== 'DELETE') return route.fallback()
    const response = await route.fetch()
    await heading(page, 'Sign in')
    await route.fulfill({ response })
  })
  await button(dialog(page), 'Delete account').click()
  await shown(page, 'Your account is deleted')
  assert.equal(await page.getByText(/Aborted|was signed out/).count(), 0)
  assert.equal(
    (
      await home.post('/auth/login', {
        contact: user.contact,
        password: user.password
      })
    ).status,
    401
  )
})
