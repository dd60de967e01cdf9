import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startRadio } from '../camera/bluetooth/testing/controller.cjs'
import { scriptedWifi, startStockAgent } from './setup/cameras.js'
import {
  chooseMethod,
  fillWifi,
  LONGEST,
  nameCamera,
  OPEN,
  seesOnline
} from './setup/screens.js'
import {
  assertAccessible,
  button,
  defer,
  openApp,
  shown,
  startHome,
  until
} from './support/index.js'

/** Gives the page a Web Bluetooth that reaches the simulated radio. Returns its connections. */
async function giveBluetooth(page, radio) {
  const links = []
  const calls = {
    scan: () => until(radio.scan),
    connect: async () => links.push(await radio.connect()) - 1,
    write: (link, uuid, bytes) => links[link].write(uuid, bytes),
    read: async (link, uuid) => [...(await links[link].read(uuid))],
    close: (link) => links[link].close()
  }
  await page.exposeFunction('radio', (name, ...values) =>
    calls[name](...values)
  )
  await page.evaluate(() => {
    const { radio } = window
    let link
    const getCharacteristic = async (uuid) => ({
      writeValueWithResponse: (bytes) => radio('write', link, uuid, [...bytes]),
      readValue: async () =>
        new DataView(Uint8Array.from(await radio('read', link, uuid)).buffer)
    })
    const gatt = {
      connect: async () => (link = await radio('connect')),
      getPrimaryService: async () => ({ getCharacteristic }),
      disconnect: () => radio('close', link)
    }
    async function requestDevice({ filters: [{ services }] }) {
      const { name, service } = await radio('scan')
      if (!services.includes(service))
        throw new DOMException('None', 'NotFoundError')
      return { name, gatt }
    }
    Object.defineProperty(navigator, 'bluetooth', { value: { requestDevice } })
  })
  return links
}

test('over Bluetooth at 20 bytes a write, the app learns of a missing network, then adds a stock camera to an open one', async (t) => {
  const [home, radio, wifi] = await Promise.all([
    startHome(t),
    startRadio(),
    scriptedWifi(t, OPEN)
  ])
  defer(t, radio.stop)
  const user = await home.user()
  const { setupCode } = await startStockAgent(t, home.folder, {
    env: radio.env,
    wifi: wifi.path
  })
  const page = await openApp(t, home, { user, path: 'add' })
  const links = await giveBluetooth(page, radio)

  await chooseMethod(page, 'Bluetooth')
  await assertAccessible(page)
  await button(page, 'Scan for cameras').click()
  await page
    .getByText(new RegExp(`Camera SC-\\w{4}${setupCode.slice(-4)}`))
    .waitFor()
  await fillWifi(page, LONGEST)
  await button(page, 'Send to camera').click()
  await shown(page, 'The camera cannot find this network')
  assert.equal(
    await page.getByLabel('Network name').getAttribute('aria-invalid'),
    'true'
  )

  await fillWifi(page, OPEN)
  await button(page, 'Retry').click()
  await nameCamera(page, 'Shed')
  await seesOnline(page, 'Shed')

  assert.deepEqual(await wifi.tried(), [LONGEST, OPEN])
  assert.equal(Math.max(...links.flatMap(({ writes }) => writes)), 20)
  await until(() => !radio.scan(), {
    what: 'the added camera to stop advertising'
  })
})
