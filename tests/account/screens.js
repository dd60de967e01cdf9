// What a person does on the screens before sign-in.
import { button } from '../groups/screens.js'

export const CONTACT = 'E-mail or phone number'

export const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true }).waitFor()

export async function fillIn(page, fields) {
  for (const [name, text] of Object.entries(fields))
    await page.getByRole('textbox', { name, exact: true }).fill(text)
}

export async function signIn(page, { contact, password }) {
  await fillIn(page, { [CONTACT]: contact, Password: password })
  await button(page, 'Sign in').click()
}

export const storedKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage))
