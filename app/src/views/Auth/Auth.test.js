import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, waitFor } from '@testing-library/react-native'
import { fillIn, lastCall, press } from 'src/testing/actions'
import { CODE, ORIGIN, PASSWORD, TOKEN } from 'src/testing/fixtures'
import { renderApp } from 'src/testing/render'

const CONTACT = 'E-mail or phone number'
const firstRun = (options) =>
  renderApp({ signedIn: false, prefs: { serverAddress: '' }, ...options })
const signedOut = () => renderApp({ signedIn: false })

test('a phone signs in at the typed address, and keeps the token but not the password', async () => {
  const { server, store } = await firstRun()
  await fillIn({
    'Server address': ' Home.test/app/ ',
    [CONTACT]: 'Owner@Example.com ',
    Password: PASSWORD
  })
  await press('Sign in')

  await screen.findByText('Porch')
  expect((await lastCall(server, 'POST', '/auth/login')).body).toMatchObject({
    contact: 'owner@example.com',
    deviceLabel: expect.any(String)
  })
  expect(
    (await lastCall(server, 'GET', '/cameras')).headers.Authorization
  ).toBe(`Bearer ${TOKEN}`)
  const stored = Object.fromEntries(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  )
  expect(JSON.parse(stored['smartcam.token'])).toBe(TOKEN)
  expect(JSON.parse(stored['smartcam.prefs']).serverAddress).toBe(ORIGIN)
  expect(JSON.stringify([stored, store.getState()])).not.toContain(PASSWORD)
})

test('no password goes to plain HTTP, or to something that is not our server', async () => {
  const { server } = await firstRun({
    before: (server) => server.get('/info', () => ({ router: true }))
  })
  await fillIn({
    'Server address': 'http://192.168.1.20:8080',
    [CONTACT]: 'owner@example.com',
    Password: PASSWORD
  })
  await press('Sign in')
  await screen.findByText(/Use the https:\/\/ address/)

  await fillIn({ 'Server address': ORIGIN })
  await press('Sign in')
  await screen.findByText(/is not a Smart Camera server/)
  expect(server.calls('POST', '/auth/login')).toEqual([])
})

test('a wrong password shows the reason and keeps the form', async () => {
  await signedOut()
  await fillIn({ [CONTACT]: 'owner@example.com', Password: 'not-the-one-1' })
  await press('Sign in')
  await screen.findByText('Wrong password.')
  expect(screen.getByLabelText(CONTACT)).toHaveDisplayValue('owner@example.com')
  expect(screen.queryByText(/was signed out/)).toBeNull()
})

test('registering checks the password, says where the code is, and takes a pasted one', async () => {
  const { server } = await signedOut()
  await press('Create an account')
  await fillIn({ [CONTACT]: '+44 (0)20 7946 0123', Password: 'letters-only' })
  await press('Register')
  await screen.findByText(/including a letter and a digit/)

  await fillIn({ Password: PASSWORD })
  await press('Register')
  await screen.findByText(/Look for a 6-digit code .* \+442079460123/)
  await fillIn({ 'Verification code': '000000' })
  await screen.findByText('Wrong code.')
  await press('Send a new code')
  await waitFor(() =>
    expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('')
  )

  await fillIn({ 'Verification code': ' 123 456' })
  await screen.findByText('Porch')
  expect((await lastCall(server, 'POST', '/auth/verify')).body).toMatchObject({
    contact: '+442079460123',
    code: CODE,
    attempt: 'attempt'
  })
})

test('a forgotten password is replaced with a code', async () => {
  const { server } = await signedOut()
  await press('Forgot password?')
  await fillIn({ [CONTACT]: 'owner@example.com' })
  await press('Send code')
  await fillIn({ 'Verification code': CODE, 'New password': 'maple-stream-7' })
  await press('Save and sign in')
  await screen.findByText('Porch')
  expect((await lastCall(server, 'POST', '/auth/reset')).body.newPassword).toBe(
    'maple-stream-7'
  )
})

test('Forgot password keeps the typed contact, and says what to do when no code comes', async () => {
  await signedOut()
  await fillIn({ [CONTACT]: 'Owner@example.com' })
  await press('Forgot password?')
  await screen.findByText('Reset your password')
  expect(screen.getByLabelText(CONTACT)).toHaveDisplayValue('Owner@example.com')
  await press('Send code')
  await screen.findByText(/If nothing comes within a minute.*console/)
})

test.each([
  ['register', 'Verify'],
  ['reset', 'Save and sign in']
])('a code to %s can be entered after a restart', async (purpose, button) => {
  const pendingCode = {
    purpose,
    contact: 'owner@example.com',
    attempt: 'attempt',
    delivery: 'mail',
    askedAt: Date.now()
  }
  const { store } = await renderApp({ signedIn: false, prefs: { pendingCode } })
  await press('Enter your code')
  await screen.findByRole('button', { name: button })
  await fillIn({ 'Verification code': CODE })
  if (purpose === 'reset') {
    await fillIn({ 'New password': 'maple-stream-7' })
    await press(button)
  }
  await screen.findByText('Porch')
  expect(store.getState().prefs.pendingCode).toBeNull()
})
