import { fireEvent, screen } from '@testing-library/react-native'
import FirmwareRow from 'src/components/CameraSettings/FirmwareRow'
import { renderScreen } from 'src/testing/render'

const camera = { id: 'porch', online: true, firmwareVersion: '0.1.0' }
const PATH = '/cameras/porch/firmware'
const job = (state, progress = 0, reason = null) => ({
  cameraId: 'porch',
  targetVersion: '0.2.0',
  state,
  progress,
  reason
})

function show(first, changes) {
  const status = { version: '0.1.0', job: first }
  return renderScreen(<FirmwareRow camera={{ ...camera, ...changes }} />, {
    before(server) {
      server.get('/cameras/:id/firmware', () => status)
      server.post(
        '/cameras/:id/firmware',
        () => (status.job = job('downloading'))
      )
    }
  })
}

test('an up-to-date camera offers no update', async () => {
  await show(null)
  await screen.findByText('Up to date')
  expect(screen.queryByRole('button')).toBeNull()
})

test("Update starts the job, and the socket moves this camera's progress", async () => {
  const { socket } = await show(job('available'))
  fireEvent.press(await screen.findByRole('button', { name: 'Update' }))
  await screen.findByText('Downloading 0.2.0… 0%')
  await socket.receive('firmware', job('installing', 85))
  await socket.receive('firmware', {
    ...job('downloading', 5),
    cameraId: 'shed'
  })
  await screen.findByText('Installing 0.2.0… 85%')
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 85 })
})

test('a failed update shows its reason and can be retried', async () => {
  const { server } = await show(job('failed', 20, 'The download was cut off.'))
  await screen.findByText('The download was cut off.')
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }))
  await screen.findByRole('progressbar')
  expect(server.calls('POST', PATH)).toHaveLength(1)
})

test('an offline camera cannot be updated, and says so', async () => {
  await show(job('available'), { online: false })
  await screen.findByText('The camera must be online to update.')
  expect(screen.getByRole('button', { name: 'Update' })).toBeDisabled()
})
