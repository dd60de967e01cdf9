import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'
import {
  assertAccessible,
  button,
  defer,
  launchBrowser,
  openApp,
  startHome,
  until,
  waitForPicture
} from './support/index.js'
import { countSound, makeSource, streamUrl } from './support/player.js'

test('Live View', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const camera = await home.camera(owner, {
    name: 'Porch',
    source: await makeSource(t, { audio: 'sine' })
  })
  const browser = await launchBrowser(t)
  const page = await openApp(t, home, { browser, user: owner })
  const sockets = new Set()
  let held = null
  await page.addInitScript(countSound)
  await page.routeWebSocket(/\/live\//, (socket) => {
    const server = socket.connectToServer()
    sockets.add(socket)
    server.onMessage((message) => {
      const deliver = () => socket.send(message)
      if (held && typeof message !== 'string') held.push(deliver)
      else deliver()
    })
    socket.onClose(() => sockets.delete(socket) && server.close())
  })
  await page.goto(`${home.url}/app/cameras/${camera.id}`)
  const video = page.frameLocator('iframe').locator('video')
  const liveMark = page.getByText('Live', { exact: true })
  const isLive = () =>
    liveMark.waitFor().then(() => waitForPicture(page.frameLocator('iframe')))

  await t.test(
    'plays the sound until it is muted, and explains the missing speaker',
    async () => {
      const heard = () => video.evaluate(() => window.heard)
      await until(heard)
      await button(page, 'Mute').click()
      let before = -1
      await until(
        async () => (await isLive(), before === (before = await heard()))
      )
      await button(page, 'Unmute').click()
      await until(async () => (await heard()) > before)
      await page.getByText('This camera has no speaker').waitFor()
      assert.ok(await button(page, 'Talk').isDisabled())
    }
  )

  await t.test(
    'goes on through a rename, and saves a snapshot under the new name',
    async () => {
      const [socket] = sockets
      for (const name of ["Nana's Porch", '门口 / Süd #2 🐕']) {
        await owner.ok.patch(`/cameras/${camera.id}`, { name })
        await page.getByRole('heading', { name }).waitFor()
        await isLive()
      }
      assert.deepEqual([...sockets], [socket])
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        button(page, 'Snapshot').click()
      ])
      assert.match(download.suggestedFilename(), /^门口[^/]*Süd.*\.jpg$/)
      assert.equal(
        (await readFile(await download.path())).readUInt16BE(),
        0xffd8
      )
    }
  )

  await t.test('stops in the background and resumes on return', async () => {
    const hide = (hidden) =>
      video.evaluate((_, value) => {
        Object.defineProperty(document, 'hidden', { value, configurable: true })
        document.dispatchEvent(new Event('visibilitychange'))
      }, hidden)
    await hide(true)
    await until(() => sockets.size === 0)
    await liveMark.waitFor({ state: 'hidden' })
    await hide(false)
    await isLive()
  })

  await t.test(
    'never shows a stalled picture as live, and suggests SD',
    async () => {
      held = []
      await page.getByText('Waiting for video').waitFor()
      assert.equal(await liveMark.count(), 0)
      await button(page, 'Switch to SD').waitFor()
      await assertAccessible(page)
      await button(page, 'Switch to SD').click()
      held.forEach((deliver) => deliver())
      held = null
      await until(async () => (await isLive()).width < 320)
    }
  )

  await t.test(
    'says "Camera offline" with Retry, and resumes when the camera returns',
    async () => {
      await camera.agent.program.stop('SIGKILL')
      await page.getByTestId('stage').getByText('Camera offline').waitFor()
      await button(page, 'Retry').click()
      await page.getByTestId('stage').getByText('Camera offline').waitFor()
      assert.ok(await button(page, 'Snapshot').isDisabled())
      await assertAccessible(page)
      camera.agent.start()
      await isLive()
    }
  )

  await t.test(
    'the stream URL plays on its own, outlasts a server restart, and ends with its session',
    async (t) => {
      await page.close()
      const tablet = await home.signIn(owner)
      const alone = await browser.newPage()
      defer(t, () => alone.close())
      await alone.goto(await streamUrl(tablet, camera))
      await waitForPicture(alone)
      await home.server.stop()
      await alone.getByText(/Waiting for video|Camera offline/).waitFor()
      await home.start()
      await alone
        .getByText('Live', { exact: true })
        .waitFor({ timeout: 60_000 })
      await waitForPicture(alone)
      await tablet.ok.post('/auth/logout')
      await alone.getByText('This link has expired').waitFor()
      await alone.reload()
      await alone.getByText(/^This link has expired/).waitFor()
    }
  )
})
