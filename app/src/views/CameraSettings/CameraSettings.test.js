import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { openFromHome } from 'src/navigation'
import { fillIn, lastCall, press } from 'src/testing/actions'
import { renderApp } from 'src/testing/render'
import { refusal } from 'src/testing/standIn'

async function openSettings({ cameraId = 'porch', changes, before } = {}) {
  const app = await renderApp({
    before(server) {
      if (changes) server.db.cameras.update(cameraId, changes)
      before?.(server)
    }
  })
  await screen.findByText('Porch')
  await act(async () => openFromHome('CameraSettings', { cameraId }))
  return app
}

test('each control is saved at once', async () => {
  const { server } = await openSettings()
  await press('180°', 'radio')
  await press('Off', 'radio')
  await press('Indicator light', 'switch')
  await act(async () =>
    fireEvent(screen.getByLabelText('Speaker volume'), 'slidingComplete', 35)
  )
  await waitFor(() =>
    expect(server.db.settings.find('porch')).toMatchObject({
      rotation: 180,
      nightVision: 'off',
      indicatorLight: false,
      volume: 35
    })
  )
  await screen.findByText('35%')
})

test('of quick volume changes, only the last is sent', async () => {
  const { server } = await openSettings()
  const slider = await screen.findByLabelText('Speaker volume')
  for (const volume of [79, 78, 77])
    fireEvent(slider, 'slidingComplete', volume)
  await waitFor(() => expect(server.db.settings.find('porch').volume).toBe(77))
  expect(server.calls('PATCH', '/cameras/porch/settings')).toHaveLength(1)
})

test('a refused change goes back, with the reason', async () => {
  await openSettings({
    before: (server) =>
      server.patch('/cameras/:id/settings', () => refusal(409, 'Not now.'))
  })
  await press('180°', 'radio')
  await screen.findByText('Not now.')
  expect(screen.getByRole('radio', { name: '0°' })).toBeChecked()
})

test('renames, refusing a blank name', async () => {
  const { server } = await openSettings()
  await press(/^Name/)
  await fillIn({ 'Camera name': '   ' })
  await press('Save')
  await screen.findByText('Enter a name.')
  await fillIn({ 'Camera name': '门口 / Süd #2 🐕' })
  await press('Save')
  expect((await lastCall(server, 'PATCH', '/cameras/porch')).body).toEqual({
    name: '门口 / Süd #2 🐕'
  })
})

test('explains what the camera lacks', async () => {
  await openSettings({
    changes: {
      capabilities: {
        microphone: false,
        speaker: false,
        wifi: false,
        light: false
      }
    }
  })
  await screen.findByText('Rotation')
  expect(screen.queryByText(/Speaker|Indicator|Wi-Fi/)).toBeNull()
  expect(screen.queryByRole('switch')).toBeNull()
})

test('is read-only during an update', async () => {
  await openSettings({ changes: { status: 'updating' } })
  expect(await screen.findByRole('radio', { name: '180°' })).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Unbind' })).toBeDisabled()
  expect(screen.getByText(/Settings are read-only/)).toBeOnTheScreen()
})

test('a camera that dies during an update is called offline, and can be unbound', async () => {
  await openSettings({ changes: { status: 'updating', online: false } })
  await screen.findByText(/^The camera is offline/)
  expect(screen.getByRole('button', { name: 'Unbind' })).toBeEnabled()
})

test('a family member sees no controls', async () => {
  await openSettings({ cameraId: 'cottage' })
  await screen.findByText('Only the owner can change this')
  expect(screen.queryByText('Unbind')).toBeNull()
})

test('a 403 hides the controls', async () => {
  const { server } = await openSettings()
  await screen.findByText('Rotation')
  server.db.cameras.update('porch', { shared: true })
  server.patch('/cameras/:id/settings', () => refusal(403, 'Owner only.'))
  await press('180°', 'radio')
  await screen.findByText('Only the owner can change this')
})

test('restarts only after a confirmation', async () => {
  const { server } = await openSettings()
  await press('Restart')
  await press('Cancel')
  await press('Restart')
  await press('Restart')
  await screen.findByText('Porch is restarting')
  expect(server.calls('POST', '/cameras/porch/restart')).toHaveLength(1)
})

test.each([
  ['Unbind', /Delete its events/, 'DELETE', '/cameras/porch', 'false'],
  ['Factory reset', null, 'POST', '/cameras/porch/factory-reset', 'true']
])(
  '%s sends the choice about events and returns to Home',
  async (action, choice, method, path, keepEvents) => {
    const { server, currentRoute } = await openSettings()
    await press(action)
    if (choice) await press(choice, 'radio')
    await press(action)
    expect((await lastCall(server, method, path)).query).toEqual({ keepEvents })
    await waitFor(() =>
      expect(screen.queryByText('Porch')).not.toBeOnTheScreen()
    )
    expect(currentRoute().name).toBe('Home')
  }
)

test('a revoked camera says so, and not that it is offline', async () => {
  await openSettings({
    before: (server) =>
      server.post('/cameras/:id/revoke', ({ db }, { params }) =>
        db.cameras.update(params.id, { revoked: true, online: false })
      )
  })
  await press(/^Revoke/)
  await screen.findByText(/can never connect again/)
  await press(/^Revoke$/)
  await screen.findByText(/^Revoked\. This camera/)
  expect(screen.queryByText(/The camera is offline/)).toBeNull()
  expect(screen.queryByText('Change Wi-Fi')).toBeNull()
})
