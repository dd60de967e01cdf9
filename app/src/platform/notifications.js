import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  EventType
} from '@notifee/react-native'
import { Platform } from 'react-native'
import i18n from 'src/i18n'
import { withDownload } from 'src/platform/download'
import { checkPermission } from 'src/platform/permissions'

const ANDROID = Platform.OS === 'android'
const SERVICE_ID = 'watching'
const PICTURE_PATIENCE_MS = 3000
const CHANNELS = {
  alerts: { importance: AndroidImportance.HIGH, sound: 'default' },
  updates: { importance: AndroidImportance.LOW },
  watching: { importance: AndroidImportance.LOW, badge: false }
}

/** Which limit applies to alerts while the app is not on screen. */
export const backgroundKind = Platform.OS
export const askingNeedsTap = false

const allowed = async () =>
  (await checkPermission('notifications')) === 'granted'

const androidBasics = async (channel) => ({
  channelId: await notifee.createChannel({
    id: channel,
    name: i18n.t(`alerts.channels.${channel}`),
    ...CHANNELS[channel]
  }),
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' }
})

// On Android, notifee reads titles and bodies as HTML.
const asHtml = (text) =>
  text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`)

async function forAndroid({ id, title, body, picture, silent }) {
  // `onlyAlertOnce` silences an update only while the first is still shown.
  const dismissed =
    silent &&
    !(await notifee.getDisplayedNotifications()).some(
      (shown) => shown.id === id
    )
  return {
    title: asHtml(title),
    body: asHtml(body),
    android: {
      ...(await androidBasics(dismissed ? 'updates' : 'alerts')),
      onlyAlertOnce: Boolean(silent),
      showTimestamp: true,
      ...(picture && {
        largeIcon: `file://${picture}`,
        style: { type: AndroidStyle.BIGPICTURE, picture: `file://${picture}` }
      })
    }
  }
}

const forIos = ({ title, body, picture, silent }) => ({
  title,
  body,
  ios: {
    ...(silent ? { interruptionLevel: 'passive' } : { sound: 'default' }),
    ...(picture && { attachments: [{ url: picture, typeHint: 'public.jpeg' }] })
  }
})

/** `content.picture` is a file's path here. */
async function display(content, signal) {
  const notification = {
    id: content.id,
    data: { screen: JSON.stringify(content.screen) },
    ...(ANDROID ? await forAndroid(content) : forIos(content))
  }
  if (!signal?.aborted) await notifee.displayNotification(notification)
}

/** Resolves to whether the system shows it over the open app too. `signal` calls it off. */
export async function showNotification({ picture: url, ...content }, signal) {
  if (!(await allowed())) return false
  const plainly = () => display(content, signal)
  // Given a URL, notifee holds the alert back for up to a minute, and Android keeps the picture on disk.
  await (url
    ? withDownload(
        { url, name: 'picture.jpg', patienceMs: PICTURE_PATIENCE_MS },
        (picture) => display({ ...content, picture }, signal)
      ).catch(plainly)
    : plainly())
  return true
}

/** Calls `open(screen)` for each tap, the one that started the app included. Call it once, outside React. */
export function onNotificationTap(open) {
  const tapped = (notification) =>
    notification?.data?.screen && open(JSON.parse(notification.data.screen))
  const onEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) tapped(detail.notification)
  }
  notifee.onForegroundEvent(onEvent)
  notifee.onBackgroundEvent(onEvent)
  // iOS reports that first tap as a foreground event.
  if (ANDROID)
    notifee
      .getInitialNotification()
      .then((initial) => tapped(initial?.notification))
}

let serviceWanted = false
let endService

// While this task is pending, React Native keeps timers and sockets running.
// notifee starts it up to half a second late, when the service may have been stopped.
if (ANDROID)
  notifee.registerForegroundService(async () => {
    if (serviceWanted) await new Promise((resolve) => (endService = resolve))
  })

/** Keeps the socket open in the background, where the system allows that: on Android. */
export async function keepAlive({ title, body }) {
  if (!ANDROID) return
  serviceWanted = true
  // With notifications refused, it would use the battery for alerts that nobody sees.
  if (!(await allowed())) return
  const basics = await androidBasics('watching')
  if (!serviceWanted) return
  await notifee.displayNotification({
    id: SERVICE_ID,
    title,
    body,
    android: {
      ...basics,
      asForegroundService: true,
      // Unlike dataSync, this type has no daily time limit.
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE
      ],
      ongoing: true,
      autoCancel: false
    }
  })
}

export async function stopKeepingAlive() {
  if (!ANDROID) return
  serviceWanted = false
  endService?.()
  await notifee.stopForegroundService()
}

export async function clearNotifications() {
  await stopKeepingAlive()
  await notifee.cancelAllNotifications()
}
