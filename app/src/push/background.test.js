import { configureStore } from '@reduxjs/toolkit'
import { waitFor } from '@testing-library/react-native'
import { readFileSync } from 'node:fs'
import { AppState, NativeModules, Platform } from 'react-native'
import { checkNotifications } from 'react-native-permissions'
import { api } from 'src/api/api'
import { listenInBackground } from 'src/push/background'
import { prefs, prefsChanged } from 'src/store/prefs'
import { session, sessionRestored, signedOut } from 'src/store/session'

const { setWanted } = NativeModules.AlertService
const expectWanted = (wanted) =>
  waitFor(() => expect(setWanted).toHaveBeenLastCalledWith(wanted))

/** The app as the system starts it at boot: a store, and no screen. */
function boot(token) {
  jest.clearAllMocks()
  checkNotifications.mockResolvedValue({ status: 'granted' })
  const store = configureStore({
    reducer: {
      api: api.reducer,
      prefs: prefs.reducer,
      session: session.reducer
    }
  })
  listenInBackground(store)
  const setCameras = (value) =>
    store.dispatch(
      api.util.upsertQueryEntries([{ endpointName: 'cameras', value }])
    )
  setCameras([{ id: 'porch' }])
  store.dispatch(sessionRestored(token))
  return { store, setCameras }
}

if (Platform.OS === 'android') {
  test('with no screen, the service runs while there is a session, a camera and a wish for it', async () => {
    const { store, setCameras } = boot('token')
    await expectWanted(true)
    for (const [change, wanted] of [
      [() => setCameras([]), false],
      [() => setCameras([{ id: 'porch' }]), true],
      [() => store.dispatch(prefsChanged({ backgroundAlerts: false })), false],
      [() => store.dispatch(prefsChanged({ backgroundAlerts: true })), true],
      [() => store.dispatch(signedOut()), false]
    ]) {
      change()
      await expectWanted(wanted)
    }
  })

  test('a service that was started for a session that is gone stops', async () => {
    boot(null)
    await expectWanted(false)
  })

  test('the service follows the permission when the user comes back from settings', async () => {
    boot('token')
    await expectWanted(true)
    checkNotifications.mockResolvedValue({ status: 'blocked' })
    AppState.addEventListener.mock.lastCall[1]('active')
    await expectWanted(false)
  })

  test('the manifest and the Kotlin agree with what JavaScript registers', () => {
    const read = (path) => readFileSync(`${__dirname}/../../${path}`, 'utf8')
    const kotlin = (name) =>
      read(`android/app/src/main/java/arpa/home/smartcam/${name}.kt`)
    const [, task] = /registerHeadlessTask\(\s*'(\w+)'/.exec(
      read('src/platform/alertService.android.js')
    )
    expect(kotlin('AlertService')).toContain(`TASK = "${task}"`)
    expect(kotlin('AlertServicePackage')).toMatch(
      /MODULE = "AlertService"[^]*fun setWanted/
    )
    expect(kotlin('MainApplication')).toContain('add(AlertServicePackage())')
    expect(read('android/app/src/main/AndroidManifest.xml')).toMatch(
      /RECEIVE_BOOT_COMPLETED[^]*"\.AlertService"[^>]*"connectedDevice"[^]*"\.AlertServiceRestarter"[^]*BOOT_COMPLETED[^]*MY_PACKAGE_REPLACED/
    )
  })
} else {
  test('an iPhone has no service', async () => {
    boot('token')
    await waitFor(() => expect(checkNotifications).toHaveBeenCalled())
    expect(setWanted).not.toHaveBeenCalled()
  })
}
