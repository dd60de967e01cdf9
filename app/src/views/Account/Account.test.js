/* global ErrorUtils */
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'
import { NativeModules, Platform } from 'react-native'
import { checkNotifications, openSettings } from 'react-native-permissions'
import { openFromHome } from 'src/navigation'
import { signedOut } from 'src/store/session'
import { fillIn, lastCall, press } from 'src/testing/actions'
import { PASSWORD, TOKEN } from 'src/testing/fixtures'
import { renderApp } from 'src/testing/render'
import { refusal } from 'src/testing/standIn'

async function openAccount(options) {
  const app = await renderApp(options)
  await screen.findByText('Porch')
  await act(async () => openFromHome('Account'))
  await screen.findByText('owner@example.com')
  return app
}

test('shows how long recordings are kept, and changes the name and the quality', async () => {
  const { store } = await openAccount()
  await screen.findByText(/Kept for 30 days. Beyond 20 GB/)
  await press(/^Name/)
  await fillIn({ Name: '  Sam ' })
  await press('Save')
  await screen.findByText('Sam')
  await press('SD', 'radio')
  expect(store.getState().prefs.quality).toBe('SD')
})

test('a wrong current password is shown, and signs nobody out', async () => {
  await openAccount()
  await press('Change password')
  await fillIn({
    'Current password': 'guess',
    'New password': 'maple-stream-7'
  })
  await press('Save')
  await screen.findByText('Wrong password.')
  await fillIn({ 'Current password': PASSWORD })
  await press('Save')
  await screen.findByText('Password changed')
})

test('signs out another device', async () => {
  await openAccount()
  await press('Sign out Kitchen tablet')
  await waitFor(() =>
    expect(screen.queryByText('Kitchen tablet')).not.toBeOnTheScreen()
  )
  expect(screen.getByText('This phone')).toBeOnTheScreen()
})

test('a refused switch goes back, with the reason', async () => {
  await openAccount({
    before: (server) =>
      server.patch('/account', () => refusal(409, 'No mail today.'))
  })
  await press(/Alerts by e-mail/, 'switch')
  await screen.findByText('No mail today.')
  expect(
    screen.getByRole('switch', { name: /Alerts by e-mail/ })
  ).not.toBeChecked()
})

test('says what becomes of alerts in the background, and leads to blocked notifications', async () => {
  checkNotifications.mockResolvedValue({ status: 'blocked' })
  await openAccount()
  await press('Open system settings')
  expect(openSettings).toHaveBeenCalled()
  if (Platform.OS === 'ios')
    return expect(
      screen.getByText(/An iPhone suspends the app/)
    ).toBeOnTheScreen()
  const { setWanted } = NativeModules.AlertService
  setWanted.mockClear()
  await press(/Alerts in the background/, 'switch')
  await waitFor(() => expect(setWanted).toHaveBeenCalledWith(false))
})

test('signing out tells the server and clears the phone', async () => {
  const { server } = await openAccount()
  await press('Sign out')
  await press('Sign out')
  await screen.findByLabelText('Server address')
  expect(
    (await lastCall(server, 'POST', '/auth/logout')).headers.Authorization
  ).toBe(`Bearer ${TOKEN}`)
  expect(await AsyncStorage.getAllKeys()).toEqual(['smartcam.prefs'])
})

test('deleting the account takes the password', async () => {
  const { server } = await openAccount()
  await press('Delete account')
  await press('Delete account')
  await screen.findByText('Enter your password.')
  await fillIn({ Password: PASSWORD })
  await press('Delete account')
  await screen.findByText('Your account is deleted')
  expect(server.calls('DELETE', '/account')).toHaveLength(1)
})

test('a deletion whose reply comes after the session has ended is still a success', async () => {
  let reply
  const { store } = await openAccount({
    before: (server) =>
      server.delete(
        '/account',
        () => new Promise((resolve) => (reply = resolve))
      )
  })
  await press('Delete account')
  await fillIn({ Password: PASSWORD })
  await press('Delete account')
  await waitFor(() => expect(reply).toBeDefined())
  await act(async () => store.dispatch(signedOut({ expired: true })))
  await screen.findByText(/was signed out/)
  expect(screen.queryByText('Aborted')).toBeNull()

  reply({})
  await screen.findByText('Your account is deleted')
  expect(screen.queryByText(/was signed out/)).toBeNull()
})

test('a crash is reported only with consent, and still reaches the system', async () => {
  const system = jest.fn()
  ErrorUtils.setGlobalHandler(system)
  const crash = () =>
    act(async () =>
      ErrorUtils.getGlobalHandler()(new RangeError(`with ${TOKEN}`), true)
    )
  const { server, store } = await openAccount()
  await crash()
  await waitFor(() =>
    expect(system).toHaveBeenCalledWith(expect.any(RangeError), true)
  )
  expect(store.getState().prefs.crashReport).toBeNull()

  await press(/Send crash reports/, 'switch')
  await crash()
  const { body } = await lastCall(server, 'POST', '/diagnostics')
  expect(body).toMatchObject({
    message: 'RangeError',
    deviceId: store.getState().prefs.deviceId
  })
  expect(server.calls('POST', '/diagnostics')).toHaveLength(1)
})

test('a report from before the app died is sent on the next start', async () => {
  const { server, socket, store } = await renderApp({
    prefs: {
      diagnostics: true,
      crashReport: { message: 'TypeError', stack: '' }
    }
  })
  await socket.open()
  expect((await lastCall(server, 'POST', '/diagnostics')).body.message).toBe(
    'TypeError'
  )
  await waitFor(() => expect(store.getState().prefs.crashReport).toBeNull())
})
