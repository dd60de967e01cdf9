import {
  act,
  fireEvent,
  screen,
  waitFor,
  within
} from '@testing-library/react-native'
import { DEFAULT_DETECTION, DetectionPatch } from 'protocol'
import { Image } from 'react-native'
import { State } from 'react-native-gesture-handler'
import {
  fireGestureHandler,
  getByGestureTestId
} from 'react-native-gesture-handler/jest-utils'
import { DIMMED } from 'src/components/Touchable'
import { press } from 'src/testing/actions'
import { renderScreen } from 'src/testing/render'
import { refusal } from 'src/testing/standIn'
import Detection from 'src/views/Detection/Detection'

const ZONE = { x: 0.1, y: 0.1, w: 0.3, h: 0.3 }

async function open({
  cameraId = 'porch',
  camera = {},
  refuse,
  ...rules
} = {}) {
  const config = { ...DEFAULT_DETECTION, cameraId, pushEnabled: true, ...rules }
  const view = await renderScreen(<Detection />, {
    params: { cameraId },
    before(server) {
      server.db.cameras.update(cameraId, camera)
      server.get('/cameras/:id/detection', () => config)
      server.patch('/cameras/:id/detection', (schema, { requestBody }) =>
        refuse
          ? refusal(409, refuse)
          : Object.assign(config, DetectionPatch.parse(JSON.parse(requestBody)))
      )
      server.get('/cameras/:id/snapshot-url', ({ db }) =>
        db.cameras.find(cameraId).online
          ? { url: 'https://home.test/snapshot.jpg' }
          : refusal(409, 'Camera offline')
      )
      server.post('/cameras/:id/test-alert', () => ({}))
    }
  })
  await screen.findByText('Push notifications')
  return {
    ...view,
    saved: (expected) => waitFor(() => expect(config).toMatchObject(expected))
  }
}

const control = (role, name) => screen.getByRole(role, { name })

/** Drags on a picture of 400 by 200. */
async function drag(gesture, ...points) {
  fireEvent(screen.getByLabelText('What the camera sees'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 200 } }
  })
  const [from, to] = points.map(([x, y]) => ({
    x,
    y,
    absoluteX: x,
    absoluteY: y
  }))
  await act(async () =>
    fireGestureHandler(getByGestureTestId(gesture), [
      { state: State.BEGAN, ...from },
      { state: State.ACTIVE, ...to },
      { state: State.END, ...to }
    ])
  )
}

test('switches and sensitivity show at once and are saved, the last tap winning', async () => {
  const { saved } = await open()
  await press(/^Sound/, 'switch')
  await press(/^Motion/, 'switch')
  await press('Low', 'radio')
  await press('High', 'radio')
  expect(control('switch', /^Motion/)).not.toBeChecked()
  await saved({ motion: false, human: true, sound: true, sensitivity: 'high' })
  expect(control('radio', 'High')).toBeChecked()
})

test('a refused change is taken back, with the reason', async () => {
  await open({ refuse: 'The camera is updating.' })
  await press(/^Motion/, 'switch')
  await screen.findByText('The camera is updating.')
  await waitFor(() => expect(control('switch', /^Motion/)).toBeChecked())
})

test('sound is unavailable without a microphone', async () => {
  await open({
    sound: true,
    camera: {
      capabilities: {
        microphone: false,
        speaker: false,
        wifi: true,
        light: false
      }
    }
  })
  const sound = control('switch', /no microphone/)
  expect(sound).toBeDisabled()
  expect(sound).not.toBeChecked()
  expect(sound).not.toHaveStyle(DIMMED)
})

test('zones are drawn, moved and resized by dragging', async () => {
  const { saved } = await open()
  await drag('draw-zone', [200, 100], [40, 20])
  await saved({ zones: [{ x: 0.1, y: 0.1, w: 0.4, h: 0.4 }] })
  await drag('move-zone-1', [100, 50], [140, 50])
  await saved({ zones: [{ x: 0.2, y: 0.1, w: 0.4, h: 0.4 }] })
  await drag('resize-zone-1', [240, 100], [900, 120])
  await saved({ zones: [{ x: 0.2, y: 0.1, w: 0.8, h: 0.5 }] })
})

test('a swipe up the picture draws nothing', async () => {
  const { saved } = await open()
  await drag('draw-zone', [200, 180], [215, 20])
  await drag('draw-zone', [0, 0], [200, 200])
  await saved({ zones: [{ x: 0, y: 0, w: 0.5, h: 1 }] })
})

test('a zone can be ignored, and stays so when it is moved', async () => {
  const { saved } = await open({ camera: { firmwareVersion: '0.2.0' } })
  await drag('draw-zone', [40, 20], [160, 80])
  await press('Ignore this', 'radio')
  await drag('move-zone-1', [100, 50], [140, 50])
  await press('Move down')
  await saved({ zones: [{ ...ZONE, x: 0.2, y: 0.15, ignore: true }] })
  expect(screen.getByText(/everywhere but in the dark zones/)).toBeTruthy()
  expect(screen.queryByText(/cannot ignore a zone yet/)).toBeNull()
  await press('Watch this', 'radio')
  await screen.findByText(/Only movement inside a zone counts/)
})

test('a camera that must be updated to ignore a zone says so', async () => {
  await open({
    camera: { firmwareVersion: '0.1.0' },
    zones: [{ ...ZONE, ignore: true }]
  })
  expect(screen.getByText(/cannot ignore a zone yet/)).toBeTruthy()
})

test('buttons do the same, up to four zones', async () => {
  const { saved } = await open({ zones: [ZONE, ZONE, ZONE] })
  await press('Add zone')
  expect(control('button', /at most 4 zones/)).toBeDisabled()
  await press('Move left')
  await press('Shorter')
  await press('Remove zone 1')
  await saved({ zones: [ZONE, ZONE, { x: 0.5, y: 0.55, w: 0.35, h: 0.3 }] })
})

test('the zone editor says that its picture is on the way, until it has loaded', async () => {
  await open()
  const waiting = () => screen.queryByText(/Getting a picture/)
  expect(waiting()).toBeTruthy()
  const picture = await waitFor(() => screen.UNSAFE_getByType(Image))
  await act(async () =>
    picture.props.onLoad({ source: { width: 640, height: 480 } })
  )
  expect(waiting()).toBeNull()
})

test('an offline camera has no picture, and its zones can still be changed', async () => {
  const { saved } = await open({ cameraId: 'garage', zones: [ZONE] })
  await screen.findByText('The camera has no picture at the moment.')
  await press('Remove zone 1')
  await saved({ zones: [] })
})

test('a weekly schedule begins with its first range, which needs a day', async () => {
  const { saved, server } = await open()
  await press('Weekly', 'radio')
  screen
    .getAllByRole('checkbox')
    .forEach((day) =>
      fireEvent.press(screen.getByLabelText(day.props.accessibilityLabel))
    )
  await screen.findByText('Choose at least one day.')
  expect(server.calls('PATCH', '/cameras/porch/detection')).toEqual([])

  await press('Saturday', 'checkbox')
  await press('Save')
  await saved({
    schedule: {
      mode: 'custom',
      ranges: [{ weekday: 6, start: '22:00', end: '06:00' }]
    }
  })
  await screen.findByText(/time zone, UTC/)
})

test('a range that could not be saved stays in its dialog', async () => {
  await open({ refuse: 'The camera is updating.' })
  await press('Weekly', 'radio')
  await press('Monday', 'checkbox')
  await press('Save')
  await screen.findByText('The camera is updating.')
  expect(control('checkbox', 'Monday')).not.toBeChecked()
  expect(control('checkbox', 'Tuesday')).toBeChecked()
})

test('ranges with the same times share a row, and losing the last one is warned of', async () => {
  const ranges = [0, 1].map((weekday) => ({
    weekday,
    start: '00:00',
    end: '00:00'
  }))
  const { saved } = await open({ schedule: { mode: 'custom', ranges } })
  await press('Remove Mon, Sun, All day')
  await saved({ schedule: { ranges: [] } })
  expect(
    screen.getByText('Without a time range, nothing is detected.')
  ).toBeTruthy()
})

test('the rules are read-only during an update', async () => {
  await open({ camera: { status: 'updating' } })
  expect(control('switch', /^Motion/)).toBeDisabled()
  expect(control('button', 'Add zone')).toBeDisabled()
  expect(control('switch', /^Push/)).toBeEnabled()
})

test('a family member has only their own push switch and the test alert', async () => {
  const { saved, server } = await open({ cameraId: 'cottage' })
  expect(screen.getByText('Alerts')).toBeOnTheScreen()
  expect(screen.getAllByRole('switch')).toHaveLength(1)
  expect(screen.queryByText(/^(Zones|Detection)$/)).toBeNull()
  await press(/^Push/, 'switch')
  await press('Send a test alert')
  await saved({ pushEnabled: false })
  await waitFor(() =>
    expect(server.calls('POST', '/cameras/cottage/test-alert')).toHaveLength(1)
  )
})

test('a person picks what alerts them, and a test alert says why none would come', async () => {
  const { saved, server } = await open({ cameraId: 'cottage' })
  await press('Only what I pick', 'radio')
  await press(/^Animals/, 'checkbox')
  await press(/^People/, 'checkbox')
  await saved({ alertLabels: ['animal'] })
  await press('Any movement', 'radio')
  await saved({ alertLabels: null })

  server.post('/cameras/:id/test-alert', () => refusal(409, 'It is snoozed.'))
  await press('Send a test alert')
  await within(screen.getByTestId('toasts')).findByText('It is snoozed.')
})
