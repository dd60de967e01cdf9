import { test } from 'node:test'
import { CONTACT } from '../account/screens.js'
import {
  PASSWORD,
  assertAccessible,
  button,
  fillIn,
  heading,
  openApp,
  shown,
  startHome
} from '../support/index.js'

test('1. A new account sees "No cameras yet" and an Add button', async (t) => {
  const home = await startHome(t)
  const page = await openApp(t, home)
  await heading(page, 'Sign in')
  await assertAccessible(page)

  await button(page, 'Create an account').click()
  await fillIn(page, {
    [CONTACT]: ' New.Owner@Example.com ',
    Password: PASSWORD
  })
  await assertAccessible(page)
  await button(page, 'Register').click()

  await shown(page, 'printed in the server’s console')
  await assertAccessible(page)
  await fillIn(page, {
    'Verification code': await home.code('new.owner@example.com')
  })

  await heading(page, 'No cameras yet')
  await button(page, 'Add camera').waitFor()
  await assertAccessible(page)

  await page.reload()
  await heading(page, 'No cameras yet')
})
