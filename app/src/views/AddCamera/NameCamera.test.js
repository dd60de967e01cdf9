import { waitFor } from '@testing-library/react-native'
import { press, shows, SLOWLY, type } from 'src/components/AddCamera/testing'
import { renderScreen } from 'src/testing/render'
import NameCamera from 'src/views/AddCamera/NameCamera'

const before = (server) =>
  server.get('/cameras/:id/snapshot-url', () => ({ url: '/picture' }))

test('a name of 1 to 30 characters is saved, and Home follows', async () => {
  const view = await renderScreen(<NameCamera />, {
    params: { cameraId: 'porch' },
    before
  })
  await shows('Camera connected')
  await type('Camera name', '   ')
  await press('Save')
  await shows('Enter a name.')
  await type('Camera name', 'x'.repeat(31))
  await shows('Use at most 30 characters.')

  await type('Camera name', ' 门口 / Süd #2 🐕 ')
  await press('Save')
  await waitFor(() => expect(view.currentRoute().name).toBe('Home'), SLOWLY)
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
  await waitFor(
    () =>
      expect(view.currentRoute().params).toMatchObject({
        cameraId: 'a',
        more: 'b'
      }),
    SLOWLY
  )
})
