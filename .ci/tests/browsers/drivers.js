// Debian's own WebKit and Firefox, which Playwright cannot drive. Each gives `{open, run, click, type, screenshot}`.
import { once } from 'node:events'
import { writeFile } from 'node:fs/promises'
import { connect } from 'node:net'
import { join } from 'node:path'
import {
  defer,
  freePort,
  startProgram,
  tempFolder,
  until
} from '../../../tests/support/index.js'

const COMMAND_MS = 30_000
const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf'

/** Variables that keep a browser's files in a folder of the test's. */
async function ownHome(t) {
  const HOME = await tempFolder(t)
  return { HOME, XDG_RUNTIME_DIR: HOME, DBUS_SESSION_BUS_ADDRESS: 'disabled:' }
}

/** WebKitGTK, through WebDriver, on a display of its own. */
export async function startWebKit(t, { width, height, dark }) {
  const screen = `${width}x${height}x24`
  const display = startProgram(t, 'Xvfb', [
    '-displayfd',
    '1',
    '-screen',
    '0',
    screen
  ])
  const [, number] = await display.waitFor(/^(\d+)$/m)
  const port = await freePort()
  startProgram(t, 'WebKitWebDriver', [`--port=${port}`], {
    env: {
      ...(await ownHome(t)),
      DISPLAY: `:${number}`,
      GTK_THEME: dark ? 'Adwaita:dark' : 'Adwaita',
      NO_AT_BRIDGE: '1',
      WEBKIT_DISABLE_DMABUF_RENDERER: '1'
    }
  })

  let base = `http://127.0.0.1:${port}`
  async function call(method, path, body) {
    const response = await fetch(base + path, {
      method,
      signal: AbortSignal.timeout(COMMAND_MS),
      body: JSON.stringify(body)
    })
    const { value } = await response.json()
    if (!response.ok)
      throw new Error(`${path}: ${value.error} ${value.message}`)
    return value
  }
  const post = (path, body = {}) => call('POST', path, body)
  await until(() => call('GET', '/status'))
  // The driver can miss the end of a page's load, and would then wait for ever.
  const capabilities = { alwaysMatch: { pageLoadStrategy: 'none' } }
  base += `/session/${(await post('/session', { capabilities })).sessionId}`
  defer(t, () => call('DELETE', ''))
  await post('/window/rect', { x: 0, y: 0, width, height })

  return {
    open: (url) => post('/url', { url }),
    run: (script, args) => post('/execute/sync', { script, args }),
    click: (element) => post(`/element/${element[ELEMENT]}/click`),
    type: (element, text) =>
      post(`/element/${element[ELEMENT]}/value`, { text }),
    screenshot: () => call('GET', '/screenshot')
  }
}

/** Marionette's messages are JSON, each after its length and a colon. */
async function openMarionette(t, port) {
  const socket = await until(async () => {
    const attempt = connect(port, '127.0.0.1')
    await once(attempt, 'connect')
    return attempt
  })
  defer(t, () => socket.destroy())
  const waiting = []
  let unread = Buffer.alloc(0)
  socket.on('data', (bytes) => {
    unread = Buffer.concat([unread, bytes])
    for (let colon; (colon = unread.indexOf(':')) > 0;) {
      const end = colon + 1 + Number(unread.subarray(0, colon))
      if (unread.length < end) return
      const message = JSON.parse(unread.subarray(colon + 1, end))
      unread = unread.subarray(end)
      if (Array.isArray(message)) waiting[message[1]](message.slice(2))
    }
  })
  return async (name, parameters = {}) => {
    const text = JSON.stringify([
      0,
      waiting.length,
      `WebDriver:${name}`,
      parameters
    ])
    socket.write(`${Buffer.byteLength(text)}:${text}`)
    const [error, result] = await new Promise((resolve) =>
      waiting.push(resolve)
    )
    if (error) throw new Error(`${name}: ${error.error} ${error.message}`)
    return result?.value
  }
}

/** Firefox, through its own remote protocol, with a fake microphone. */
export async function startFirefox(t, { width, height }) {
  const env = await ownHome(t)
  const port = await freePort()
  const prefs = {
    'marionette.port': port,
    'media.navigator.streams.fake': true,
    'media.navigator.permission.disabled': true
  }
  await writeFile(
    join(env.HOME, 'user.js'),
    Object.entries(prefs)
      .map(([name, value]) => `user_pref("${name}", ${value});\n`)
      .join('')
  )
  startProgram(
    t,
    'firefox-esr',
    ['--headless', '--marionette', '--profile', env.HOME],
    { env }
  )
  const call = await openMarionette(t, port)
  await call('NewSession')
  await call('SetWindowRect', { width, height })

  return {
    open: (url) => call('Navigate', { url }),
    run: (script, args) => call('ExecuteScript', { script, args }),
    click: (element) => call('ElementClick', { id: element[ELEMENT] }),
    type: (element, text) =>
      call('ElementSendKeys', { id: element[ELEMENT], text }),
    screenshot: () => call('TakeScreenshot', { full: false })
  }
}
