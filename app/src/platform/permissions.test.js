import { readFileSync } from 'node:fs'
import { Platform } from 'react-native'
import { requestMultiple, requestNotifications } from 'react-native-permissions'
import { requestPermission } from 'src/platform/permissions'

const read = (path) => readFileSync(`${__dirname}/../../${path}`, 'utf8')

async function askedFor(name, version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
  requestMultiple.mockClear()
  expect(await requestPermission(name)).toBe('granted')
  return requestMultiple.mock.lastCall?.[0] ?? []
}

if (Platform.OS === 'android') {
  test.each([
    ['microphone', 35, ['RECORD_AUDIO']],
    ['bluetooth', 31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
    ['bluetooth', 30, ['ACCESS_FINE_LOCATION']],
    ['photos', 29, []],
    ['photos', 28, ['WRITE_EXTERNAL_STORAGE']]
  ])(
    '%s on API level %i asks for %j, which the manifest declares',
    async (name, version, names) => {
      const asked = await askedFor(name, version)
      expect(asked).toEqual(names.map((short) => `android.permission.${short}`))
      asked.forEach((permission) =>
        expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
          `"${permission}"`
        )
      )
    }
  )
} else {
  test.each([
    ['microphone', 'MICROPHONE', 'Microphone', 'NSMicrophoneUsageDescription'],
    [
      'bluetooth',
      'BLUETOOTH',
      'Bluetooth',
      'NSBluetoothAlwaysUsageDescription'
    ],
    [
      'photos',
      'PHOTO_LIBRARY',
      'PhotoLibrary',
      'NSPhotoLibraryUsageDescription'
    ]
  ])(
    '%s has its handler and its usage text',
    async (name, permission, handler, key) => {
      expect(await askedFor(name, '18.0')).toEqual([
        `ios.permission.${permission}`
      ])
      expect(read('ios/Podfile')).toContain(`'${handler}'`)
      expect(read('ios/SmartCamera/Info.plist')).toContain(key)
    }
  )
}

test.each([
  [{ a: 'granted', b: 'denied' }, 'denied'],
  [{ a: 'blocked', b: 'denied' }, 'blocked'],
  [{ a: 'limited' }, 'granted']
])('%j counts as %s', async (statuses, status) => {
  requestMultiple.mockResolvedValueOnce(statuses)
  expect(await requestPermission('microphone')).toBe(status)
})

test('notifications have their own call', async () => {
  requestNotifications.mockResolvedValueOnce({ status: 'blocked' })
  expect(await requestPermission('notifications')).toBe('blocked')
  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound'])
})

test('on an iPhone, Bluetooth that may merely be off is left to the scan', async () => {
  requestMultiple.mockResolvedValueOnce({ a: 'unavailable' })
  expect(await requestPermission('bluetooth')).toBe(
    Platform.OS === 'ios' ? 'granted' : 'unavailable'
  )
})
