// What a person does on the screens before sign-in.
import { button, fillIn } from '../support/screens.js'

export const CONTACT = 'E-mail or phone number'

export async function signIn(page, { contact, password }) {
  await fillIn(page, { [CONTACT]: contact, Password: password })
  await button(page, 'Sign in').click()
}

export const storedKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage))
