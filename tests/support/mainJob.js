// The main job as a new user does it, through the screens alone.
import assert from 'node:assert/strict'
import { PASSWORD } from '../../server/testing.js'
import { nameCamera, seesOnline } from '../setup/screens.js'
import { waitForPicture } from './browser.js'
import { printedCode } from './home.js'
import { button } from './screens.js'

export const CONTACT = 'new.user@example.com'
export const CAMERA_NAME = "Nana's <b>Porch</b>"

export async function register(page, server) {
  await page.getByText('Create an account').click()
  await page.getByLabel('E-mail or phone number').last().fill(CONTACT)
  await page.getByLabel('Password', { exact: true }).last().fill(PASSWORD)
  await button(page, 'Register').click()
  await page
    .getByLabel('Verification code')
    .fill(await printedCode(server, CONTACT))
  await page.getByText('No cameras yet').waitFor()
}

export async function addCamera(page, nearby) {
  await button(page, /^Add/).first().click()
  if (nearby) {
    await button(page, new RegExp(nearby.serial)).click({ timeout: 90_000 })
    await page.getByLabel('Setup code').fill(nearby.setupCode)
    await page.keyboard.press('Enter')
  } else {
    for (const step of [
      'Try with QR code',
      'Show QR code',
      'Show it to the practice camera'
    ])
      await button(page, step).click()
  }
  await nameCamera(page, CAMERA_NAME)
}

export async function watchLive(page) {
  await seesOnline(page, CAMERA_NAME)
  await page.getByTestId('camera-card').getByText(CAMERA_NAME).click()
  await waitForPicture(page.frameLocator('iframe'))
}

/**
 * Registers, adds the `nearby` camera (or else the practice one), watches it, taps
 * its alert and plays the clip. `move` makes something happen before the nearby camera;
 * the practice camera has a visitor of its own every two minutes.
 */
export async function doMainJob(page, server, { nearby, move } = {}) {
  const { origin } = new URL(page.url())
  const requested = []
  page.context().on('request', (request) => requested.push(request.url()))
  page.on('websocket', (socket) =>
    requested.push(socket.url().replace(/^ws/, 'http'))
  )

  await register(page, server)
  await addCamera(page, nearby)
  await watchLive(page)
  await move?.()
  await page
    .getByTestId('toasts')
    .getByRole('button', { name: 'View' })
    .first()
    .click({ timeout: 240_000 })

  const playback = page.getByRole('region', { name: 'Playback' })
  await playback.getByRole('heading', { name: CAMERA_NAME }).waitFor()
  await waitForPicture(playback.frameLocator('iframe'))

  assert.deepEqual(
    requested.filter(
      (url) => !url.startsWith(`${origin}/`) && !/^(blob|data):/.test(url)
    ),
    []
  )
}
