// A home network of three machines, in namespaces that the test makes and removes.
import assert from 'node:assert/strict'
import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { PASSWORD } from '../../server/testing.js'
import { createAuthority } from '../../server/tls/certificates.js'
import { limitsFor } from '../../server/tls/names.js'
import {
  assertAccessible,
  button,
  fillIn,
  openApp,
  runSmartcam,
  stillScene,
  tempFolder
} from '../../tests/support/index.js'
import { CONTACT, doMainJob } from '../../tests/support/mainJob.js'
import { homeNetwork, trustingBrowser } from './support.js'

test('--host 0.0.0.0 is all a household needs', async (t) => {
  const machine = homeNetwork(t)
  const [host, board, phone] = [
    machine('server', '192.168.77.2'),
    machine('camera', '192.168.77.3'),
    machine('phone', '192.168.77.4')
  ]
  const folder = await tempFolder(t)
  const data = join(folder, 'server')
  const serve = () =>
    host.smartcam('serve', '--host', '0.0.0.0', '--data', data)
  let server = serve()
  const [, url] = await server.waitFor(/Open (\S+)\/app\//)
  const [fingerprint] = await server.waitFor(/([0-9A-F]{2}:){31}[0-9A-F]{2}/)
  assert.equal(url, 'https://192.168.77.2:8080')

  const authority = phone.run('curl', '-sk', `${url}/authority.crt`)
  const path = join(folder, 'identity.json')
  await runSmartcam(t, [
    'enroll',
    '--server',
    url,
    '--out',
    path,
    '--data',
    data
  ])
  const identity = JSON.parse(await readFile(path, 'utf8'))
  const { source, move } = await stillScene(t)
  const agentWith = (file) =>
    board.smartcam(
      'camera',
      '--identity',
      file,
      '--source',
      source,
      '--wifi',
      'none',
      '--data',
      `${file}.data`
    )

  await t.test(
    'an agent refuses a server that its authority did not certify',
    async () => {
      const other = join(folder, 'other.json')
      await writeFile(
        other,
        JSON.stringify({
          ...identity,
          authority: (await createAuthority('other', limitsFor(['other.test'])))
            .root
        })
      )
      const agent = agentWith(other)
      await agent.waitFor(/certificate is not trusted/)
      await agent.stop()
    }
  )

  const agent = agentWith(path)
  const browser = await trustingBrowser(t, authority, phone.prefix)

  await t.test(
    'a phone that has the certificate does the main job, and nothing reaches beyond the home',
    async () => {
      const page = await openApp(t, { url }, { browser })
      await page.goto(`${url}/welcome`)
      await page.getByText(fingerprint).waitFor()
      await assertAccessible(page)
      await page.getByRole('link', { name: 'Open Smart Camera' }).click()
      await doMainJob(page, server, { nearby: identity, move })
      await page.close()
      assert.deepEqual([host.strays(), board.strays()], [0, 0])
    }
  )

  await t.test(
    'a browser that opens no socket is led to the certificate',
    async () => {
      const page = await openApp(t, { url }, { browser })
      await page.routeWebSocket(/socket\.io/, (socket) => socket.close())
      await page.reload()
      await fillIn(page, {
        'E-mail or phone number': CONTACT,
        Password: PASSWORD
      })
      await button(page, 'Sign in').click()
      const opened = page.context().waitForEvent('page')
      await button(page, 'Set up this device').click()
      await (await opened).getByText(fingerprint).waitFor()
      await page.context().close()
    }
  )

  await t.test('the agent accepts a new certificate', async () => {
    await server.stop()
    agent.output = ''
    server = serve()
    await agent.waitFor(/Connected/)
  })

  await t.test(
    'agent and phone follow the server to a new address',
    async () => {
      agent.output = ''
      host.ip('address del 192.168.77.2/24 dev eth0')
      host.ip('address add 192.168.77.9/24 dev eth0')
      host.ip('route replace 224.0.0.0/4 dev eth0')
      await agent.waitFor(/Connected.*192\.168\.77\.9/)
      const page = await openApp(
        t,
        { url: 'https://192.168.77.9:8080' },
        { browser }
      )
      await page.getByText('Create an account').waitFor()
    }
  )
})
