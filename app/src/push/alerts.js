import { resolveUrl, selectOrigin } from 'src/api/client'
import i18n from 'src/i18n'
import { openWhenReady } from 'src/navigation'
import {
  clearNotifications,
  showNotification
} from 'src/platform/notifications'
import { describeMessage } from 'src/push/describe'
import { selectToken } from 'src/store/session'
import { clearToasts, showError, showToast } from 'src/toasts'

/** Shows what a PushChannel delivers during one session. */
export function showAlerts({ getState }, channel) {
  const session = new AbortController()
  const underWay = new Map()

  async function show({ screen, ...content }) {
    const picture =
      content.thumbnailUrl &&
      resolveUrl(content.thumbnailUrl, selectOrigin(getState()))
    const seenOverApp = await showNotification(
      { ...content, picture, screen },
      session.signal
    ).catch(() => false)
    if (seenOverApp || session.signal.aborted) return
    showToast({
      ...content,
      action: {
        label: i18n.t('alerts.view'),
        onPress: () => openWhenReady(screen)
      }
    })
  }

  // An alert may wait for its picture, and must not then replace its own update.
  async function showInTurn(message) {
    const content = describeMessage(message)
    const turn = Promise.resolve(underWay.get(content.id)).then(() =>
      show(content)
    )
    underWay.set(content.id, turn)
    await turn
    if (underWay.get(content.id) === turn) underWay.delete(content.id)
  }

  const stops = [
    channel.onMessage(showInTurn),
    channel.register(selectToken(getState()))
  ]
  return () => {
    stops.forEach((stop) => stop())
    // They hold names and pictures from the home of the one who signed out.
    session.abort()
    clearToasts()
    clearNotifications().catch(showError)
  }
}
