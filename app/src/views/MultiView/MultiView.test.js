import { screen } from '@testing-library/react-native'
import { renderHousehold, sees } from 'src/components/Groups/testing'
import CameraPlayer from 'src/components/Live/CameraPlayer'
import { press } from 'src/testing/actions'
import { aCamera } from 'src/testing/fixtures'
import MultiView from 'src/views/MultiView/MultiView'

const open = (options) =>
  renderHousehold(<MultiView />, {
    before: (server) =>
      server.get('/cameras/:id/stream', () => ({ url: '/watch' })),
    ...options
  })
const seesTiles = (names) => sees('tile-name', names)
const players = () =>
  screen.UNSAFE_getAllByType(CameraPlayer).map(({ props }) => props)

test('four tiles play in SD and muted, and the fifth waits on its own page', async () => {
  const cameras = [...'abcde'].map((id) => aCamera({ id, name: id }))
  const { currentRoute } = await open({ holds: { cameras } })
  await seesTiles([...'abcd'])
  expect(players()).toMatchObject(
    [...'abcd'].map((cameraId) => ({
      cameraId,
      quality: 'SD',
      muted: true,
      active: true
    }))
  )
  await press('Next page')
  expect(players().map(({ cameraId }) => cameraId)).toEqual(['e'])
  await press('Open e')
  expect(currentRoute()).toMatchObject({
    name: 'Live',
    params: { cameraId: 'e' }
  })
})

test('the group that it was opened with is remembered, and so is a choice by hand', async () => {
  const { store } = await open({ params: { groupId: 'farm' } })
  await seesTiles(['Attic', 'Barn'])
  expect(store.getState().prefs.multiView.source).toBe('farm')

  await press('Cameras to show: Farm')
  await press('Chosen by hand', 'radio')
  await press(/Cottage/, 'checkbox')
  await press(/Attic/, 'checkbox')
  await seesTiles(['Attic', 'Cottage'])
  expect(store.getState().prefs.multiView).toEqual({
    source: 'hand',
    cameraIds: ['cottage', 'attic']
  })
})

test('a camera that is no longer shared leaves the grid', async () => {
  const { held, socket } = await open()
  await seesTiles(['Attic', 'Barn', 'Cottage'])
  held.cameras.pop()
  await socket.receive('changed', { topics: ['cameras'] })
  await seesTiles(['Attic', 'Barn'])
})
