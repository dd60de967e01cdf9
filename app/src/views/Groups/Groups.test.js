import { act, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import {
  fireGestureHandler,
  getByGestureTestId
} from 'react-native-gesture-handler/jest-utils'
import {
  fromMenu,
  namesOf,
  renderHousehold
} from 'src/components/Groups/testing'
import { fillIn, press } from 'src/testing/actions'
import { refusal } from 'src/testing/standIn'
import Groups from 'src/views/Groups/Groups'

const open = (options) => renderHousehold(<Groups />, options)
const typeName = (text) => fillIn({ 'Group name': text })

afterEach(() => jest.useRealTimers())

test('a suggested room becomes a group with its icon', async () => {
  const { held, settled } = await open()
  await press('New group')
  await press('Garden')
  await press('Create')
  await screen.findByText('Add or remove cameras')
  await settled()
  expect(held.groups.at(-1)).toMatchObject({ name: 'Garden', icon: 'garden' })
})

test.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(21), 'Use at most 20 characters.'],
  ['all', /tabs on Home already/],
  [' FARM', 'You already have a group named “Farm”.']
])('the name "%s" is refused in the form', async (name, reason) => {
  const { server } = await open()
  await press('New group')
  await typeName(name)
  await press('Create')
  await screen.findByText(reason)
  expect(server.calls('POST', '/groups')).toEqual([])
})

test('a rename sends only the name, and keeps it in the form if the server refuses', async () => {
  const { server, settled } = await open()
  await fromMenu('Farm', 'Rename or change icon')
  await typeName('Ranch')
  server.patch('/groups/farm', () => refusal(409, 'That name is taken.'))
  await press('Save')
  await screen.findByText('That name is taken.')
  await settled()
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Ranch')
  expect(server.calls('PATCH', '/groups/farm')[0].body).toEqual({
    name: 'Ranch'
  })
})

test('Undo brings back a group, without a camera that was filed elsewhere since', async () => {
  // Undo lasts ten seconds, however slow the machine.
  jest.useFakeTimers()
  const { held, socket, settled } = await open()
  await fromMenu('Farm', 'Delete group')
  await screen.findByText('Deleted Farm')
  await settled()
  held.cameras[1].groupId = 'town'
  await socket.receive('changed', { topics: ['cameras'] })
  await screen.findByText('1 camera')
  await press('Undo')
  await settled()
  expect(namesOf(held.groups)).toEqual(['Farm', 'Town'])
  expect(held.cameras.map(({ groupId }) => groupId)).toEqual([
    'farm',
    'town',
    null
  ])
})

test('groups are reordered by button and by dragging', async () => {
  const { held, settled } = await open()
  await press('Reorder groups')
  await press('Move Town up')
  await settled()
  expect(namesOf(held.groups)).toEqual(['Town', 'Farm'])

  await act(async () =>
    fireGestureHandler(getByGestureTestId('drag-town'), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: 10 },
      { state: State.END, translationY: 400 }
    ])
  )
  await screen.findByText('Town is 2 of 2')
  await settled()
  expect(namesOf(held.groups)).toEqual(['Farm', 'Town'])
})

test('turning detection off says what became of each camera', async () => {
  const { server } = await open()
  server.put('/groups/farm/detection', () => [
    { cameraId: 'attic', result: 'applied' },
    { cameraId: 'barn', result: 'waiting' },
    { cameraId: 'cottage', result: 'not-owner' }
  ])
  await fromMenu('Farm', 'Detection on or off')
  await press('Turn off')
  await screen.findByText('Detection is off')
  expect(screen.getByText(/Offline. Detection turns off/)).toBeTruthy()
  expect(screen.getByText(/Only its owner/)).toBeTruthy()
  expect(server.calls('PUT', '/groups/farm/detection')[0].body).toEqual({
    enabled: false
  })
})
