import { act, screen } from '@testing-library/react-native'
import { Response } from 'miragejs'
import { openFromHome } from 'src/navigation'
import { fillIn, lastCall, press } from 'src/testing/actions'
import { aCamera, user } from 'src/testing/fixtures'
import { renderApp } from 'src/testing/render'

const FOUND = [
  { address: '10.0.0.5', name: 'Drive cam', model: 'C210', added: false },
  { address: '10.0.0.6', name: 'Old cam', model: 'C100', added: true }
]
const ON_SERVER = { onServer: true }

async function open(name, params, { administrator = true, before } = {}) {
  const { server } = await renderApp({
    before(server) {
      server.db.users.update(user.id, { administrator })
      server.get('/ip-cameras/discovered', () => FOUND)
      before?.(server)
    }
  })
  await screen.findByText('Porch')
  await act(async () => openFromHome(name, params))
  return server
}

test('a discovered camera is added with its login, and goes on to its name', async () => {
  const server = await open('AddCamera')
  server.post('/ip-cameras', ({ db }, { requestBody }) =>
    JSON.parse(requestBody).password === 'right'
      ? db.cameras.insert(
          aCamera({ id: 'drive', name: 'C210', capabilities: ON_SERVER })
        )
      : new Response(422, {}, { message: 'Refused.', field: 'password' })
  )
  await screen.findByText('Added')
  expect(screen.queryByRole('button', { name: /Old cam/ })).toBeNull()
  await press(/Drive cam/)
  await fillIn({ 'User name': ' admin ', Password: 'wrong' })
  await press('Connect')
  await screen.findByText('Refused.')

  await fillIn({ Password: 'right' })
  await press('Connect')
  await press('Continue')
  await screen.findByDisplayValue('C210')
  expect((await lastCall(server, 'POST', '/ip-cameras')).body).toMatchObject({
    address: '10.0.0.5',
    username: 'admin'
  })
})

test('anyone else is told who can add one, and starts no search', async () => {
  const server = await open('AddCamera', undefined, { administrator: false })
  await screen.findByText(/administrator can add one/)
  expect(server.calls('GET', '/ip-cameras/discovered')).toEqual([])
})

test('Camera Settings changes the address, keeps the password, and offers no update or reset', async () => {
  const login = { address: '10.0.0.5', subAddress: '', username: 'admin' }
  const server = await open(
    'CameraSettings',
    { cameraId: 'porch' },
    {
      before(server) {
        server.db.cameras.update('porch', { capabilities: ON_SERVER })
        server.get('/ip-cameras', () => [
          { ...login, cameraId: 'porch', hasPassword: true }
        ])
        server.patch('/ip-cameras/porch', ({ db }) => db.cameras.find('porch'))
      }
    }
  )
  await press(/Connection/)
  expect(screen.queryByText(/Firmware|Factory reset|Wi-Fi/)).toBeNull()
  await fillIn({ Address: '10.0.0.9' })
  await press('Save')
  expect((await lastCall(server, 'PATCH', '/ip-cameras/porch')).body).toEqual({
    ...login,
    address: '10.0.0.9'
  })
})
