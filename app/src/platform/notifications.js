import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType
} from '@notifee/react-native'
import { Platform } from 'react-native'
import i18n from 'src/i18n'
import { withDownload } from 'src/platform/download'
import { checkPermission } from 'src/platform/permissions'

const ANDROID = Platform.OS === 'android'
const PICTURE_PATIENCE_MS = 3000
const CHANNELS = {
  alerts: { importance: AndroidImportance.HIGH, sound: 'default' },
  updates: { importance: AndroidImportance.LOW }
}

/** Which limit applies to alerts while the app is not on screen. */
export const backgroundKind = Platform.OS
export const sleepsWhenLocked = !ANDROID
export const askingNeedsTap = false
/** Whether the system shows a notification over the open app too. */
export const showsOverApp = true

const allowed = async () =>
  (await checkPermission('notifications')) === 'granted' &&
  !(await notifee.isChannelBlocked('alerts'))

const isShown = async (id) =>
  (await notifee.getDisplayedNotifications()).some((shown) => shown.id === id)

// On Android, notifee reads titles and bodies as HTML.
const asHtml = (text) =>
  text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`)

async function forAndroid({ id, title, body, picture, silent }) {
  // `onlyAlertOnce` silences an update only while the first is still shown.
  const dismissed = silent && !(await isShown(id))
  const channel = dismissed ? 'updates' : 'alerts'
  return {
    title: asHtml(title),
    body: asHtml(body),
    android: {
      channelId: await notifee.createChannel({
        id: channel,
        name: i18n.t(`alerts.channels.${channel}`),
        ...CHANNELS[channel]
      }),
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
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
    data: {
      screen: JSON.stringify(content.screen),
      cameraIds: JSON.stringify(content.cameraIds ?? [])
    },
    ...(ANDROID ? await forAndroid(content) : forIos(content))
  }
  if (!signal?.aborted) await notifee.displayNotification(notification)
}

/** Resolves to whether it was shown. With `onlyIfShown`, one that was dismissed stays away. `signal` cancels it. */
export async function showNotification({ picture: url, ...content }, signal) {
  if (!(await allowed())) return false
  if (content.onlyIfShown && !(await isShown(content.id))) return false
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

/** Takes down every alert, or those for which `matches({cameraIds})` holds. */
export async function clearNotifications(matches) {
  if (!matches) return notifee.cancelAllNotifications()
  for (const {
    id,
    notification
  } of await notifee.getDisplayedNotifications()) {
    const cameraIds = JSON.parse(notification?.data?.cameraIds ?? '[]')
    if (matches({ cameraIds })) await notifee.cancelDisplayedNotification(id)
  }
}
