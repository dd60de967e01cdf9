// What a person does and sees on any screen.
import assert from 'node:assert/strict'
import { until } from '../../server/testing.js'

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' })
export const dialog = (page) => page.getByRole('dialog')
export const card = (page, name) =>
  page.getByTestId('camera-card').filter({ hasText: name })

export const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true }).waitFor()
export const shown = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor()

/** Waits until `read()` gives `expected`. */
export const becomes = (read, expected) =>
  until(async () => assert.deepEqual(await read(), expected) ?? true, {
    what: JSON.stringify(expected),
    every: 100
  })

/** Waits until the first lines of the visible matches are `expected`. */
export const reads = (locator, expected) =>
  becomes(async () => {
    const texts = await locator.filter({ visible: true }).allInnerTexts()
    return texts.map((text) => text.trim().split('\n')[0])
  }, expected)

export const choose = (page, name) =>
  dialog(page).getByRole('radio', { name, exact: true }).click()
export const tick = (page, name) =>
  page.getByRole('checkbox', { name: new RegExp(name) }).click()

export async function fillIn(page, fields) {
  for (const [name, text] of Object.entries(fields))
    await page.getByRole('textbox', { name, exact: true }).fill(text)
}

/** Picks `item` from the three-dot menu of a camera, a group or the open tab. */
export async function fromMenu(page, subject, item) {
  await button(page, `More for ${subject}`).click()
  await button(dialog(page), item).click()
}

/** Opens a screen from the sidebar of a wide window. */
export const goTo = (page, name) =>
  page.getByRole('navigation').getByText(name, { exact: true }).click()
