// A phone whose page is frozen, with a mail server and an ntfy that we did not write.
import assert from 'node:assert/strict'
import { readFile, readdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { installFromConda } from '../../scripts/steps.js'
import { addEvent } from '../../server/events/testing.js'
import { startTestServer } from '../../server/testing.js'
import { stillCamera } from '../../tests/detection/cameras.js'
import {
  apiClient,
  assertAccessible,
  button,
  dialog,
  fillIn,
  freePort,
  openApp,
  shown,
  startHome,
  startProgram,
  tempFolder,
  until
} from '../../tests/support/index.js'

const IPHONE =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Version/18.0 Mobile Safari/604.1'

/** Debian's aiosmtpd, which files each mail in a Maildir. */
async function startSmtp(t) {
  const maildir = join(await tempFolder(t), 'mail')
  const port = await freePort()
  const listen = ['--nosetuid', '--debug', '--listen', `127.0.0.1:${port}`]
  await startProgram(t, 'aiosmtpd', [
    ...listen,
    '--class',
    'aiosmtpd.handlers.Mailbox',
    maildir
  ]).waitFor(/listening/)
  const read = async (name) =>
    (await readFile(join(maildir, 'new', name), 'utf8'))
      .replaceAll('=\n', '')
      .replaceAll('=3D', '=')
  return {
    port,
    mails: async () =>
      Promise.all((await readdir(join(maildir, 'new'))).map(read))
  }
}

async function startNtfy(t, { attachments }) {
  assert.ok(installFromConda('ntfy'), 'ntfy is missing')
  const folder = await tempFolder(t)
  const address = `127.0.0.1:${await freePort()}`
  const url = `http://${address}`
  const config = join(folder, 'server.yml')
  await writeFile(
    config,
    JSON.stringify({
      'listen-http': address,
      'base-url': url,
      ...(attachments && { 'attachment-cache-dir': join(folder, 'files') })
    })
  )
  startProgram(t, 'ntfy', ['serve', '--config', config])
  const client = apiClient(url)
  await until(() => client.ok.get('/v1/health'))
  const message = (title) =>
    until(async () => {
      const lines = await (await fetch(`${url}/porch/json?poll=1`)).text()
      return lines
        .trim()
        .split('\n')
        .map(JSON.parse)
        .find((each) => each.title === title)
    })
  return { ...client, topic: `${url}/porch`, message }
}

test('with its tab frozen, a phone gets the alert by mail and through ntfy', async (t) => {
  const [home, smtp, ntfy] = await Promise.all([
    startHome(t),
    startSmtp(t),
    startNtfy(t, { attachments: true })
  ])
  const owner = await home.user()
  const camera = await stillCamera(t, home, owner, { name: 'Tür' })
  const page = await openApp(t, home, {
    user: owner,
    path: 'account',
    userAgent: IPHONE
  })

  await shown(page, 'No alerts while this phone is locked')
  await button(page, 'Get e-mail').click()
  await button(dialog(page), 'Set up').click()
  await fillIn(page, { Server: '127.0.0.1', Port: String(await freePort()) })
  await button(page, 'Test and save').click()
  await page.getByText(/The mail server did not answer/).waitFor()
  await assertAccessible(page)
  await fillIn(page, { Port: String(smtp.port) })
  await button(page, 'Test and save').click()
  await shown(page, `A test mail went to ${owner.contact}`)
  for (const name of [/Alerts by e-mail/, /Put the picture/])
    await dialog(page).getByRole('switch', { name }).click()
  await button(page, 'Done').click()

  await button(page, /Add an alert address/).click()
  await fillIn(page, { Address: ntfy.topic })
  await button(page, 'Test and save').click()
  await ntfy.message('Smart Camera can reach this address')

  const seenId = await addEvent(camera, { type: 'sound' })
  await page.getByText(/Last showed an alert/).waitFor()
  await assertAccessible(page)

  const tab = await page.context().newCDPSession(page)
  // Chromium does not freeze a page that Playwright drives. Pausing it also stops all script, with the socket open.
  await tab.send('Debugger.enable')
  await tab.send('Debugger.pause')
  await camera.move()
  const [{ id }] = await until(async () => {
    const events = await owner.ok.get('/events?type=motion')
    return events.length > 0 && events
  })
  const link = `${home.url}/app/events?eventId=${id}`
  const mail = await until(async () =>
    (await smtp.mails()).find((text) => text.includes(link))
  )
  assert.match(mail, /Content-Type: image\/jpeg[^]*\n\/9j\//)
  assert.ok(!(await smtp.mails()).join().includes(seenId))

  const {
    click,
    attachment,
    sequence_id: sequenceId
  } = await ntfy.message('Motion at Tür')
  assert.deepEqual(
    [click, attachment.type, sequenceId],
    [link, 'image/jpeg', id]
  )
  assert.equal((await ntfy.ok.get(attachment.url)).length, attachment.size)
})

test('an ntfy that takes no attachments still gets the alert', async (t) => {
  const ntfy = await startNtfy(t, { attachments: false })
  const server = await startTestServer(t, { confirmWaitMs: 0 })
  const owner = await server.user()
  await owner.ok.post('/alert-addresses', {
    contact: owner.contact,
    kind: 'ntfy',
    url: ntfy.topic
  })
  await addEvent(await server.camera(owner, { name: 'Porch' }), {
    type: 'human'
  })
  const { priority, attachment } = await ntfy.message('Person at Porch')
  assert.deepEqual([priority, attachment], [4, undefined])
})
