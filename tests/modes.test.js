import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { tab } from './groups/screens.js'
import {
  assertAccessible,
  button,
  card,
  choose,
  dialog,
  fromMenu,
  makeVideo,
  openApp,
  shown,
  startHome,
  until,
  waitForPicture
} from './support/index.js'

const mode = (page, name, checked) => page.getByRole('radio', { name, checked })

/** The command lines of a process and of all that it has started. */
function commandsUnder(pid) {
  const read = (file) => readFileSync(`/proc/${pid}/${file}`, 'utf8')
  const children = read(`task/${pid}/children`).split(' ').filter(Boolean)
  return [read('cmdline'), ...children.flatMap(commandsUnder)]
}

test('a household turns its indoor camera off at home, and a partner arms the house', async (t) => {
  const home = await startHome(t)
  const [owner, partner] = [
    await home.user(),
    await home.user('sam@example.com')
  ]
  const source = await makeVideo(t, { seconds: 4, moves: 'left' })
  const hall = await home.camera(owner, { name: 'Hall', source })
  const captures = () =>
    commandsUnder(hall.agent.program.child.pid).some((line) =>
      /^\S*ffmpeg\0/.test(line)
    )
  await owner.ok.post('/groups', { name: 'Indoors', cameraIds: [hall.id] })
  const share = await owner.ok.post(`/cameras/${hall.id}/shares`, {
    inviteeContact: partner.contact
  })
  await partner.ok.post(`/shares/${share.id}/accept`)
  const phone = await openApp(t, home, { user: owner })
  const theirs = await openApp(t, home, { user: partner, dark: true })
  await shown(theirs, /cameras: Home mode/)
  await card(theirs, 'Hall').getByTestId('camera-name').click()
  await waitForPicture(theirs.frameLocator('iframe'))
  assert.equal(captures(), true)

  await button(phone, 'Set up modes').click()
  await button(phone, 'Indoors in Home mode: Alert').click()
  await dialog(phone).getByRole('radio', { name: /^Off/ }).click()
  await shown(theirs, 'This camera is off')
  assert.equal(await theirs.locator('iframe').count(), 0)
  await until(() => !captures())
  await phone.getByRole('switch', { name: /sam@example.com/ }).click()
  await button(phone, 'Add a switch').click()
  await choose(phone, 'Away')
  const time = phone.getByLabel('Time', { exact: true })
  await time.press('Backspace')
  await button(phone, 'Save').click()
  await shown(phone, 'Enter a whole time.')
  await time.fill('22:00')
  const loseReply = (route) => route.fetch().then(() => route.abort())
  await phone.route('**/mode/settings', loseReply)
  await button(phone, 'Save').click()
  await shown(dialog(phone), 'The server cannot be reached')
  await phone.unrouteAll({ behavior: 'wait' })
  await button(phone, 'Save').click()
  await dialog(phone).waitFor({ state: 'detached' })
  await shown(phone, 'Away at 22:00')
  await button(phone, 'Add a switch').click()
  await button(phone, 'Save').click()
  await shown(phone, 'has a switch at that day and time already')
  await button(phone, 'Close').click()
  await assertAccessible(phone)
  await button(phone, /^Remove Away/).click()
  await button(phone, 'Back').click()
  await card(phone, 'Hall').getByText('Off · no picture or sound').waitFor()
  await tab(phone, 'Indoors.*1 turned off').waitFor()

  // It stays off through a restart with no server.
  await home.server.stop()
  await card(phone, 'Hall')
    .getByRole('img', { name: 'Status unknown' })
    .waitFor()
  await hall.agent.program.stop()
  await hall.agent.start().waitFor(/No connection to the server/)
  assert.equal(captures(), false)
  await hall.agent.program.stop()
  await home.start()

  await button(theirs, 'Back').click()
  // The reply is lost, and both phones still show what the server did.
  await theirs.route('**/mode', (route) =>
    route.fetch().then(() => route.abort())
  )
  await mode(theirs, 'Away').click()
  await shown(theirs, /Set by you/)
  await mode(theirs, 'Away', true).waitFor()
  await mode(phone, 'Away', true).waitFor()
  await shown(phone, /Set by sam.*Hall has not changed yet/)
  await shown(phone, 'Changes to Alert when it is back')
  await fromMenu(phone, 'All', 'Show a compact list')
  await assertAccessible(phone)
  const socket = await owner.connect()
  const armedAt = Date.now()
  hall.agent.start()
  await card(phone, 'Hall').getByRole('img', { name: 'Online' }).waitFor()
  await until(() =>
    socket
      .received('alert')
      .some(({ startedAt }) => Date.parse(startedAt) > armedAt)
  )
  await card(phone, 'Hall').getByTestId('picture-age').waitFor()
})
