import { resolveUrl, selectOrigin } from 'src/api/client'
import i18n from 'src/i18n'
import { openWhenReady } from 'src/navigation'
import {
  clearNotifications,
  showNotification
} from 'src/platform/notifications'
import { describeMessage } from 'src/push/describe'
import { selectToken } from 'src/store/session'
import { clearToasts, showToast } from 'src/toasts'

/** Shows what a PushChannel delivers during one session. */
export function showAlerts({ getState }, channel) {
  async function show(message) {
    const { screen, ...content } = describeMessage(message)
    const picture =
      content.thumbnailUrl &&
      resolveUrl(content.thumbnailUrl, selectOrigin(getState()))
    const seenOverApp = await showNotification({
      ...content,
      picture,
      screen
    }).catch(() => false)
    if (seenOverApp) return
    showToast({
      ...content,
      action: {
        label: i18n.t('alerts.view'),
        onPress: () => openWhenReady(screen)
      }
    })
  }

  const stops = [
    channel.onMessage(show),
    channel.register(selectToken(getState()))
  ]
  return () => {
    stops.forEach((stop) => stop())
    // They hold names and pictures from the home of the one who signed out.
    clearToasts()
    clearNotifications()
  }
}
