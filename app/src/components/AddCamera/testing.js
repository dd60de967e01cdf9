import { act, screen } from '@testing-library/react-native'
import { BindBody, pairingKey } from 'protocol'
import { AppState } from 'react-native'
import { postMessage } from 'react-native-webview'
import { fillIn } from 'src/testing/actions'
import { aCamera } from 'src/testing/fixtures'
import { renderScreen } from 'src/testing/render'
import AddCamera from 'src/views/AddCamera/AddCamera'

export const HOME_KEY = 'ab'.repeat(32)
export const HOUSE = { ssid: 'Maple House', password: 'tulip-river-42' }

export const tokenNumber = (count) => String(count).padStart(16, '0')
export const shows = (text) => screen.findByText(text)

export const fillWifi = ({ ssid, password }) =>
  fillIn({ 'Network name': ssid, 'Wi-Fi password': password })

export const switchApp = (state) =>
  act(async () => {
    AppState.currentState = state
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state)
    )
  })

/** The listening page: `says` speaks for it, and `orders()` lists what it was told. */
export async function listeningPage() {
  const hidden = { includeHiddenElements: true }
  const frame = await screen.findByLabelText('Listening for the camera', hidden)
  const [webView] = frame.findAll(
    (node) => node.props.source?.uri && node.instance
  )
  postMessage.mockClear()
  const says = (message) =>
    act(async () =>
      webView.props.onMessage({
        nativeEvent: { data: JSON.stringify(message) }
      })
    )
  await says({ type: 'ready' })
  return {
    says,
    orders: () => postMessage.mock.calls.map(([text]) => JSON.parse(text))
  }
}

/** `report(serial)` is a camera reaching the server; `refuse` maps serials to the bind's refusal. */
export async function renderAddCamera({
  refuse = {},
  before,
  View = AddCamera,
  ...options
} = {}) {
  const reported = []
  let pairings = 0
  AppState.currentState = 'active'

  function routes(server) {
    server.get('/cameras/nearby', () => [])
    server.post('/pairings', () => {
      const token = tokenNumber(++pairings)
      if (View === AddCamera) reported.length = 0
      return {
        token,
        key: pairingKey(HOME_KEY, token),
        expiresAt: new Date().toISOString()
      }
    })
    server.get('/pairings/:token', () => ({ cameras: reported }))
    server.delete('/pairings/:token', () => ({}))
    server.post('/cameras/bind', ({ db }, { requestBody }) => {
      const { serial } = BindBody.parse(JSON.parse(requestBody))
      return (
        refuse[serial] ??
        db.cameras.findBy({ serial }) ??
        db.cameras.insert(aCamera({ id: serial.slice(3), serial, name: 'New' }))
      )
    })
    before?.(server)
  }

  const view = await renderScreen(<View />, { ...options, before: routes })
  await view.socket.open()
  async function report(...serials) {
    const approved = (serial) => view.server.db.cameras.findBy({ serial })?.id
    const { cameraIds } =
      view.server.calls('POST', '/pairings').at(-1)?.body ?? {}
    for (const serial of serials) {
      const cameraId = cameraIds && approved(serial)
      reported.push({ serial, model: 'Linux camera', cameraId })
    }
    await view.socket.receive('changed', { topics: ['pairings'] })
  }
  return { ...view, reported, report }
}
