// The main job of tests/support/mainJob.js, for a browser from drivers.js.
import assert from 'node:assert/strict'
import { CAMERA_NAME, CONTACT } from '../../../tests/support/mainJob.js'
import { PASSWORD, startHome, until } from '../../../tests/support/index.js'

const WAIT = { every: 250, timeout: 120_000 }

/** Runs in the page: the last match of `css` on screen whose name begins with `name`. */
function findNamed(css, name) {
  const nameOf = (element) => element.ariaLabel ?? element.textContent.trim()
  return [...document.querySelectorAll(css)].findLast(
    (element) =>
      element.getClientRects().length && nameOf(element).startsWith(name)
  )
}

/** Runs in the page: how far the video on screen has played. */
function videoTime() {
  const video = [...document.querySelectorAll('iframe')]
    .findLast((frame) => frame.getClientRects().length)
    .contentDocument.querySelector('video')
  const { totalVideoFrames } = video.getVideoPlaybackQuality()
  return totalVideoFrames > 3 && !video.paused ? video.currentTime : 0
}

function keepErrors() {
  window.errors = []
  addEventListener('error', ({ message }) => window.errors.push(message))
  addEventListener('unhandledrejection', ({ reason }) =>
    window.errors.push(String(reason))
  )
}

/** What a person does in `browser`. Each step is tried until the screen allows it. */
export function personAt(browser) {
  const run = (script, ...args) =>
    browser.run(`return (${script})(...arguments)`, args)
  const on = (css, name, act = () => {}) =>
    until(
      async () => {
        const element = await run(findNamed, css, name)
        if (element) await act(element)
        return element
      },
      { ...WAIT, what: `${css} "${name}"` }
    )
  return {
    run,
    sees: (name) => on('[dir=auto], [role=button]', name),
    press: (name, css = '[role=button], [role=link], [role=radio]') =>
      on(css, name, browser.click),
    fill: (name, text) =>
      on('input', name, (input) => browser.type(input, text)),
    async seesMovingPicture() {
      const wait = { ...WAIT, what: 'a moving picture' }
      const from = await until(() => run(videoTime), wait)
      await until(async () => (await run(videoTime)) > from + 1, wait)
    }
  }
}

/** Registers, adds the practice camera, watches it, does `whileWatching`, and plays its first event. */
export async function doMainJob(t, browser, { whileWatching } = {}) {
  const home = await startHome(t, { args: ['--practice'] })
  const person = personAt(browser)
  const { run, sees, press, fill, seesMovingPicture } = person
  await browser.open(`${home.url}/app/`)
  await sees('Create an account')
  await run(keepErrors)

  await press('Create an account')
  await sees('Register')
  await fill('E-mail or phone number', CONTACT)
  await fill('Password', PASSWORD)
  await press('Register')
  await fill('Verification code', await home.code(CONTACT))
  await sees('No cameras yet')

  for (const step of [
    'Add',
    'Try with QR code',
    'Show QR code',
    'Show it to the practice camera'
  ])
    await press(step)
  await fill('Camera name', CAMERA_NAME)
  await press('Save')

  await press('', '[data-testid=camera-name]')
  await seesMovingPicture()
  await press('SD')
  await seesMovingPicture()
  await whileWatching?.(person)

  await press('', '[data-testid=event-row]')
  await sees('Download clip')
  await seesMovingPicture()
  assert.deepEqual(await run(() => window.errors), [])
  return { home, person }
}
