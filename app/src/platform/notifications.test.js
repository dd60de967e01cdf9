import notifee from '@notifee/react-native'
import validateNotification from '@notifee/react-native/dist/validators/validateNotification'
import { readFileSync } from 'node:fs'
import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import {
  clearNotifications,
  showNotification
} from 'src/platform/notifications'
import { onRequest } from 'src/testing/fakeBlobUtil'

const CONTENT = {
  id: 'walk',
  title: 'Motion at <b>R&D',
  body: '09:30',
  picture: 'https://home.test/walk.jpg',
  screen: { name: 'Events' }
}
const readAndroid = (path) =>
  readFileSync(`${__dirname}/../../android/app/src/main/${path}`, 'utf8')

/** What notifee would hand to the system, after its own checks. */
const lastDisplayed = () =>
  validateNotification(notifee.displayNotification.mock.lastCall[0])

const downloaded = () => onRequest.mock.lastCall[0].path

beforeEach(() => notifee.displayNotification.mockClear())

async function shown(changes) {
  expect(await showNotification({ ...CONTENT, ...changes })).toBe(true)
  return lastDisplayed()
}

if (Platform.OS === 'android') {
  test('an alert sounds, shows its picture, opens the app, and keeps names as text', async () => {
    const { title, android } = await shown()
    expect(title).toBe('Motion at &#60;b&#62;R&#38;D')
    expect(android).toMatchObject({
      channelId: 'alerts',
      onlyAlertOnce: false,
      style: { picture: `file://${downloaded()}` },
      pressAction: { launchActivity: 'default' }
    })
    expect(readAndroid(`res/drawable/${android.smallIcon}.xml`)).toContain(
      '<vector'
    )
  })

  test('an update is silent, whether or not the first was dismissed', async () => {
    notifee.getDisplayedNotifications.mockResolvedValueOnce([{ id: 'walk' }])
    expect((await shown({ silent: true })).android).toMatchObject({
      channelId: 'alerts',
      onlyAlertOnce: true
    })
    notifee.getDisplayedNotifications.mockResolvedValueOnce([])
    expect((await shown({ silent: true })).android.channelId).toBe('updates')
  })

  test('an alert does not count as shown while its channel is blocked', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true)
    expect(await showNotification(CONTENT)).toBe(false)
  })
} else {
  test('an alert sounds and shows its picture; an update is silent', async () => {
    expect(await shown()).toMatchObject({
      title: CONTENT.title,
      ios: { sound: 'default', attachments: [{ url: downloaded() }] }
    })
    const { ios } = await shown({ silent: true })
    expect(ios.sound).toBeUndefined()
    expect(ios.interruptionLevel).toBe('passive')
  })
}

test('the picture does not stay on the phone', async () => {
  await shown()
  expect(onRequest.mock.lastCall[0].url).toBe(CONTENT.picture)
  expect(downloaded()).toBe(
    `${BlobUtil.fs.unlink.mock.lastCall[0]}/picture.jpg`
  )
})

test('a notice needs no picture', async () => {
  expect(JSON.stringify(await shown({ picture: null }))).not.toContain('.jpg')
})

test('an alert whose picture does not come is shown without it, after three seconds', async () => {
  jest.useFakeTimers()
  onRequest.mockImplementationOnce(() => null)
  const showing = shown()
  await jest.advanceTimersByTimeAsync(3000)
  jest.useRealTimers()
  expect(JSON.stringify(await showing)).not.toContain('.jpg')
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1)
})

test('a better picture does not bring back a notification that was dismissed', async () => {
  notifee.getDisplayedNotifications.mockResolvedValueOnce([])
  expect(await showNotification({ ...CONTENT, onlyIfShown: true })).toBe(false)
  expect(notifee.displayNotification).not.toHaveBeenCalled()
})

test("one camera's notifications can be taken down", async () => {
  notifee.getDisplayedNotifications.mockResolvedValueOnce([
    { id: 'walk', notification: await shown({ cameraIds: ['porch'] }) },
    { id: 'bark', notification: await shown({ cameraIds: ['yard'] }) },
    { id: '1', notification: {} }
  ])
  await clearNotifications(({ cameraIds }) => cameraIds.includes('porch'))
  expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['walk']])
})
