import pLimit from 'p-limit'
import { AppState } from 'react-native'
import { camerasApi } from 'src/api/cameras'
import { resolveUrl, selectOrigin } from 'src/api/client'
import { eventsApi } from 'src/api/events'
import i18n from 'src/i18n'
import { openWhenReady } from 'src/navigation'
import {
  clearNotifications,
  showNotification,
  showsOverApp
} from 'src/platform/notifications'
import { describeMessage } from 'src/push/describe'
import { selectToken } from 'src/store/session'
import {
  clearToasts,
  hideToasts,
  isToastShown,
  showError,
  showToast
} from 'src/toasts'

const PRELOAD_MS = 30_000

/** Takes down the toasts and notifications of cameras that the user can no longer see. */
function dropAlertsOfLostCameras({ getState, subscribe }) {
  const selectCameras = camerasApi.cameras.select()
  let known
  return subscribe(() => {
    const { data: cameras } = selectCameras(getState())
    if (!cameras || cameras === known) return
    const ids = new Set(cameras.map(({ id }) => id))
    const isLost = (id) => !ids.has(id)
    // At the start, notifications may be left from when the app last ran.
    const anyLost = !known || known.some(({ id }) => isLost(id))
    known = cameras
    if (!anyLost) return
    const isStale = ({ cameraIds = [] }) => cameraIds.some(isLost)
    hideToasts(isStale)
    clearNotifications(isStale).catch(showError)
  })
}

/** Holds what playing an event needs, so that a tap on its alert waits for no request. Gives the way to let go. */
function preloadEvent({ dispatch }, id) {
  const { event, watchUrl } = eventsApi
  const queries = [event, watchUrl].map((each) => dispatch(each.initiate(id)))
  const timer = setTimeout(release, PRELOAD_MS)
  function release() {
    clearTimeout(timer)
    queries.forEach((query) => query.unsubscribe())
  }
  return release
}

/** Shows what a PushChannel delivers during one session, and confirms what was shown. */
export function showAlerts(store, channel) {
  const session = new AbortController()
  const queues = new Map()
  let releasePreload

  function showInApp({ screen, onlyIfShown, ...content }) {
    if (session.signal.aborted || (onlyIfShown && !isToastShown(content.id)))
      return
    showToast({
      ...content,
      alert: true,
      action: {
        label: i18n.t('alerts.view'),
        onPress: () => openWhenReady(screen)
      }
    })
  }

  async function show({ alertIds, bodyInAppOnly, ...content }) {
    const picture =
      content.thumbnailUrl &&
      resolveUrl(content.thumbnailUrl, selectOrigin(store.getState()))
    if (!showsOverApp) showInApp(content)
    const notified = await showNotification(
      { ...content, picture },
      session.signal
    ).catch(() => false)
    if (!notified && (showsOverApp || bodyInAppOnly))
      showInApp({ ...content, body: bodyInAppOnly ?? content.body })
    // A toast in a hidden app has reached nobody.
    const shown = notified || AppState.currentState === 'active'
    if (shown && alertIds.length && !session.signal.aborted)
      channel.confirm(alertIds)
  }

  // An alert may wait for its picture, and must not then replace its own update.
  async function showInOrder(message) {
    const content = describeMessage(message)
    if (message.alert && AppState.currentState === 'active') {
      const releaseFormer = releasePreload
      releasePreload = preloadEvent(store, content.screen.params.eventId)
      releaseFormer?.()
    }
    const queue = queues.get(content.id) ?? pLimit(1)
    queues.set(content.id, queue)
    await queue(async () => {
      await show(content)
      if (!queue.pendingCount) queues.delete(content.id)
    })
  }

  const stops = [
    dropAlertsOfLostCameras(store),
    channel.onMessage(showInOrder),
    channel.register(selectToken(store.getState()))
  ]
  return () => {
    stops.forEach((stop) => stop())
    releasePreload?.()
    // They hold names and pictures from the home of the one who signed out.
    session.abort()
    clearToasts()
    clearNotifications().catch(showError)
  }
}
