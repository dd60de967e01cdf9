// A service worker shows them, since phone browsers refuse `new Notification`,
// and only a worker still hears a tap after the tab has closed.
const workers = navigator.serviceWorker
const allowed = () =>
  Boolean(workers) && window.Notification?.permission === 'granted'

// Chromium forgets a notification that is listed while it is being shown, so all tabs take turns.
const withLock = (work) => navigator.locks.request('notifications', work)

// An iPad calls itself a Mac.
export const sleepsWhenLocked =
  /iPhone|iPad|Android/.test(navigator.userAgent) ||
  (/Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 1)
export const backgroundKind = sleepsWhenLocked ? 'phoneBrowser' : 'browser'
export const askingNeedsTap = true
// A desktop may hide its notifications, so the page shows its own too.
export const showsOverApp = false

async function display(content, signal) {
  const { id, title, body, picture, silent, screen, cameraIds } = content
  const registration = await workers.ready
  const dismissed =
    content.onlyIfShown &&
    !(await registration.getNotifications({ tag: id })).length
  if (dismissed || signal?.aborted) return false
  await registration.showNotification(title, {
    tag: id,
    body,
    icon: picture ?? undefined,
    image: picture ?? undefined,
    silent: Boolean(silent),
    renotify: !silent,
    data: { ...screen, cameraIds }
  })
  return true
}

export const showNotification = async (content, signal) =>
  allowed() && withLock(() => display(content, signal))

export function onNotificationTap(open) {
  workers?.addEventListener('message', ({ data }) => open(data))
}

export const clearNotifications = async (matches = () => true) =>
  allowed() &&
  withLock(async () => {
    const registration = await workers.getRegistration('/app/')
    if (!registration) return
    for (const notification of await registration.getNotifications())
      if (matches(notification.data)) notification.close()
  })
