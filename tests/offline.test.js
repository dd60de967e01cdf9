import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
  assertAccessible,
  button,
  card,
  fromMenu,
  makeVideo,
  openApp,
  shown,
  startHome,
  until
} from './support/index.js'

const BANNER = 'You are offline'

test('a phone that loses its server keeps its list, and recovers by itself', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const { id, agent } = await home.camera(owner, {
    name: 'Porch',
    source: await makeVideo(t, { seconds: 4 })
  })
  const page = await openApp(t, home, { user: owner })
  const recovered = () => page.getByText(BANNER).waitFor({ state: 'detached' })
  const upsideDown = page.getByRole('radio', { name: '180°' })

  await t.test(
    'without a network, settings are disabled and a missed alert follows',
    async () => {
      await fromMenu(page, 'Porch', 'Settings')
      await upsideDown.waitFor()
      await page.waitForFunction(
        () => JSON.parse(localStorage['smartcam.prefs']).alertsSeenUntil
      )
      await page.context().setOffline(true)
      await shown(page, BANNER)
      assert.ok(await upsideDown.isDisabled())
      assert.ok(await button(page, 'Unbind').isDisabled())
      await assertAccessible(page)

      await agent.program.stop()
      agent.start({ source: await makeVideo(t, { moves: 'whole' }) })
      await until(async () => (await owner.ok.get('/events')).length, {
        timeout: 120_000,
        every: 250,
        what: 'an event'
      })
      await page.context().setOffline(false)
      await recovered()
      await shown(page, 'Motion at Porch')
      await upsideDown.click()
      await until(
        async () =>
          (await owner.ok.get(`/cameras/${id}/settings`)).rotation === 180
      )
    }
  )

  await t.test('a server that restarts signs nobody out', async () => {
    await home.server.stop()
    await shown(page, BANNER)
    await home.start()
    await recovered()
    await owner.ok.patch(`/cameras/${id}`, { name: 'Gate' })
    await shown(page, 'Gate')
  })

  await t.test('a server that hangs raises the banner', async () => {
    process.kill(home.server.pid, 'SIGSTOP')
    await shown(page, BANNER).finally(() =>
      process.kill(home.server.pid, 'SIGCONT')
    )
    await recovered()
  })

  await t.test(
    'it can be installed, and opens on the kept list while the server is away',
    async () => {
      const devtools = await page.context().newCDPSession(page)
      const { errors, data } = await devtools.send('Page.getAppManifest')
      assert.deepEqual(errors, [])
      for (const { src, type } of JSON.parse(data).icons)
        assert.equal(
          (await home.get(`/app/${src}`)).headers.get('content-type'),
          type
        )

      await page.evaluate(() => navigator.serviceWorker.ready.then(() => null))
      await home.server.stop()
      await page.goto(`${home.url}/app/`)
      await shown(page, BANNER)
      await card(page, 'Gate').waitFor()
      assert.equal(new URL(page.url()).pathname, JSON.parse(data).scope)
      await page.reload()
      await card(page, 'Gate').waitFor()
      await home.start()
      await recovered()
    }
  )

  await t.test(
    'an app that starts offline shows the kept list, and polls while the socket is blocked',
    async () => {
      const api = (url) => !url.pathname.startsWith('/app/')
      await page.routeWebSocket(/socket\.io/, (socket) => socket.close())
      await page.route(api, (route) => route.abort())
      await page.goto(`${home.url}/app/`)
      await shown(page, BANNER)
      await card(page, 'Gate').waitFor()

      await owner.ok.patch(`/cameras/${id}`, { name: 'Drive' })
      await page.unroute(api)
      await recovered()
      await card(page, 'Drive').waitFor()
    }
  )
})
