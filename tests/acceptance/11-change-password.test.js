import assert from 'node:assert/strict'
import { test } from 'node:test'
import { signIn } from '../account/screens.js'
import {
  assertAccessible,
  button,
  fillIn,
  heading,
  openApp,
  shown,
  startHome
} from '../support/index.js'

const NEW_PASSWORD = 'maple-stream-7'

test('11. Changing the password on one phone signs out the other', async (t) => {
  const home = await startHome(t)
  const user = await home.user()
  const x = await openApp(t, home, { user, path: 'account' })
  const y = await openApp(t, home)
  await signIn(y, user)
  await heading(y, 'No cameras yet')
  const otherPhone = button(x, /^Sign out Chrome/)
  await otherPhone.waitFor()
  await assertAccessible(x)

  await button(x, 'Change password').click()
  await fillIn(x, {
    'Current password': 'a-wrong-guess-1',
    'New password': NEW_PASSWORD
  })
  await button(x, 'Save').click()
  await shown(x, 'That password is not right.')
  await assertAccessible(x)
  await fillIn(x, { 'Current password': user.password })
  await button(x, 'Save').click()
  await shown(x, 'Password changed')

  await shown(y, 'This device was signed out')
  await otherPhone.waitFor({ state: 'detached' })
  assert.equal((await user.get('/account')).status, 200)

  await signIn(y, user)
  await shown(y, 'The e-mail, phone number or password is not right.')
  await signIn(y, { ...user, password: NEW_PASSWORD })
  await heading(y, 'No cameras yet')
})
