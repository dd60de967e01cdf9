import { screen, waitFor } from '@testing-library/react-native'
import { Image } from 'react-native'
import { shows } from 'src/components/AddCamera/testing'
import { fillIn, lastCall, press } from 'src/testing/actions'
import { renderScreen } from 'src/testing/render'
import { refusal } from 'src/testing/standIn'
import NameCamera from 'src/views/AddCamera/NameCamera'

const before = (server) =>
  server.get('/cameras/:id/snapshot-url', () => ({ url: '/picture' }))

test('a name of 1 to 30 characters is saved, and Home follows', async () => {
  const view = await renderScreen(<NameCamera />, {
    params: { cameraId: 'porch' },
    before
  })
  await shows('Camera connected')
  await fillIn({ 'Camera name': '   ' })
  await press('Save')
  await shows('Enter a name.')
  await fillIn({ 'Camera name': 'x'.repeat(31) })
  await shows('Use at most 30 characters.')

  await fillIn({ 'Camera name': ' 门口 / Süd #2 🐕 ' })
  await press('Save')
  await waitFor(() => expect(view.currentRoute().name).toBe('Home'))
  expect(
    view.server.calls('PATCH', '/cameras/porch').map(({ body }) => body.name)
  ).toEqual(['门口 / Süd #2 🐕'])
})

test('cameras that were added together are named in turn', async () => {
  const view = await renderScreen(<NameCamera />, {
    params: { cameraId: 'porch', more: 'a,b' },
    before
  })
  await shows('2 more cameras follow')
  await press('Save and name the next')
  await waitFor(() =>
    expect(view.currentRoute().params).toMatchObject({
      cameraId: 'a',
      more: 'b'
    })
  )
})

test('the picture is asked for again once the video has started', async () => {
  const { server, socket } = await renderScreen(<NameCamera />, {
    params: { cameraId: 'porch' },
    before(standIn) {
      standIn.db.cameras.update('porch', { video: false })
      standIn.get('/cameras/:id/snapshot-url', () => refusal(409, 'No video.'))
    }
  })
  await socket.open()
  await shows('Camera connected')
  await lastCall(server, 'GET', '/cameras/porch/snapshot-url')
  before(server)
  server.db.cameras.update('porch', { video: true })
  await socket.receive('changed', { topics: ['cameras'] })
  await waitFor(() => screen.UNSAFE_getByType(Image))
})
