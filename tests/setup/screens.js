// What a person does on the Add Camera screens.
import { button, card } from '../support/screens.js'

const START = {
  'QR code': 'Show QR code',
  'Sound wave': 'Play sound',
  Bluetooth: 'Send to camera'
}

export const HOUSE = { ssid: 'Maple House', password: 'tulip-river-42' }

export const LONGEST = {
  ssid: '🏠'.repeat(8),
  password: '0123456789abcdef'.repeat(4)
}
export const OPEN = { ssid: 'Shed-IoT', password: '' }

export const passwordField = (page) =>
  page.getByLabel('Wi-Fi password', { exact: true })
export const qrCode = (page) => page.getByRole('img', { name: 'Setup QR code' })

export const chooseMethod = (page, method) =>
  button(page, new RegExp(`^${method}`)).click()

export async function fillWifi(page, { ssid, password }) {
  await page.getByLabel('Network name').fill(ssid)
  await passwordField(page).fill(password)
}

export async function startSetup(page, method, wifi = HOUSE) {
  await chooseMethod(page, method)
  await fillWifi(page, wifi)
  await button(page, START[method]).click()
}

export async function nameCamera(page, name, save = 'Save') {
  await page.getByLabel('Camera name').fill(name)
  await button(page, save).click()
}

export const seesOnline = (page, name) =>
  card(page, name).getByRole('img', { name: 'Online' }).waitFor()

/** Sets up the stock camera that the page has heard greet. */
export async function answerGreeting(page, wifi = HOUSE) {
  await button(page, /^Camera \w{4} is here/).click()
  await fillWifi(page, wifi)
  await button(page, /^Play sound for/).click()
}
