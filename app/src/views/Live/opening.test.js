import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { selectSpareUrl } from 'src/api/streams'
import { ORIGIN } from 'src/testing/fixtures'
import { renderApp } from 'src/testing/render'

const mockPosted = []
jest.mock('react-native-webview', () =>
  require('src/testing/fakeWebView').fakeWebView((text) =>
    mockPosted.push(JSON.parse(text))
  )
)
afterEach(() => Date.now.mockRestore?.())

const pageOf = (id) =>
  screen
    .queryAllByTestId('webview', { includeHiddenElements: true })
    .find(({ props }) => props.source.uri.includes(id))?.props
const urlOf = (id) => pageOf(id)?.source.uri.replace(ORIGIN, '')
const loads = (id, url) => waitFor(() => expect(urlOf(id)).toBe(url))
const says = (id, message) =>
  act(async () =>
    pageOf(id).onMessage({ nativeEvent: { data: JSON.stringify(message) } })
  )
const press = (name) => fireEvent.press(screen.getByRole('button', { name }))
const tapCard = () => fireEvent.press(screen.getAllByTestId('camera-name')[0])

/** Home with two cameras side by side, once the first has its spare URL. Each camera's URLs are numbered. */
async function openHome() {
  const counts = { porch: 0, garage: 0 }
  const { store } = await renderApp({
    before(server) {
      server.db.cameras.remove('cottage')
      server.db.cameras.update({ groupId: null, online: true })
      server.get('/cameras/:id/stream', (_, { params: { id } }) => ({
        url: `/live/${id}${++counts[id]}?quality=HD`
      }))
    }
  })
  const wanted = { cameraId: 'porch', quality: 'HD' }
  await waitFor(() =>
    expect(selectSpareUrl(store.getState(), wanted)).toBeDefined()
  )
}

async function playBesideNeighbour() {
  await openHome()
  tapCard()
  expect(pageOf('garage')).toBeUndefined()
  await says('porch', { type: 'state', state: 'playing' })
  await loads('garage', '/live/garage2?quality=HD&active=false')
}

test('a tap loads the page without a call, and a URL that is refused is replaced', async () => {
  await openHome()
  tapCard()
  expect(urlOf('porch')).toBe('/live/porch1?quality=HD')
  await act(async () => pageOf('porch').onHttpError())
  await loads('porch', '/live/porch2?quality=HD')
  await act(async () => pageOf('porch').onHttpError())
  await screen.findByRole('button', { name: 'Retry' })
})

test('a phone that has slept does not use its old URL', async () => {
  await openHome()
  const { now } = Date
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 16 * 60_000)
  tapCard()
  await loads('porch', '/live/porch2?quality=HD')
})

test('the next camera waits in a paused page, and plays in that page', async () => {
  await playBesideNeighbour()
  const active = () => mockPosted.findLast(({ type }) => type === 'set').active
  await says('garage', { type: 'ready' })
  expect(active()).toBe(false)
  press(/^Next camera/)
  await waitFor(() => expect(active()).toBe(true))
  expect(urlOf('garage')).toBe('/live/garage2?quality=HD&active=false')
})

test('a page that failed while it waited is loaded again when its turn comes', async () => {
  await playBesideNeighbour()
  await act(async () => pageOf('garage').onError())
  press(/^Next camera/)
  await loads('garage', '/live/garage3?quality=HD')
})
