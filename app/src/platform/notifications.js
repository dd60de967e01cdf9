import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  EventType
} from '@notifee/react-native'
import { Platform } from 'react-native'
import i18n from 'src/i18n'
import { checkPermission } from 'src/platform/permissions'

const ANDROID = Platform.OS === 'android'
const SERVICE_ID = 'watching'
const CHANNELS = {
  alerts: { importance: AndroidImportance.HIGH, sound: 'default' },
  updates: { importance: AndroidImportance.LOW },
  watching: { importance: AndroidImportance.LOW, badge: false }
}

/** Which limit applies to alerts while the app is not on screen. */
export const backgroundKind = Platform.OS
export const askingNeedsTap = false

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
        largeIcon: picture,
        style: { type: AndroidStyle.BIGPICTURE, picture }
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

/** Resolves to whether the system shows it over the open app too. */
export async function showNotification(content) {
  if ((await checkPermission('notifications')) !== 'granted') return false
  await notifee.displayNotification({
    id: content.id,
    data: { screen: JSON.stringify(content.screen) },
    ...(ANDROID ? await forAndroid(content) : forIos(content))
  })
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

let endService

// While this task is pending, React Native keeps timers and sockets running.
if (ANDROID)
  notifee.registerForegroundService(
    () => new Promise((resolve) => (endService = resolve))
  )

/** Keeps the socket open in the background, where the system allows that: on Android. */
export async function keepAlive({ title, body }) {
  if (!ANDROID) return
  await notifee.displayNotification({
    id: SERVICE_ID,
    title,
    body,
    android: {
      ...(await androidBasics('watching')),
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
  await notifee.stopForegroundService()
  endService?.()
}

export async function clearNotifications() {
  await stopKeepingAlive()
  await notifee.cancelAllNotifications()
}
