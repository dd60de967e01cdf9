// A service worker shows them, since phone browsers refuse `new Notification`,
// and only a worker still hears a tap after the tab has closed.
const workers = navigator.serviceWorker
const allowed = () =>
  Boolean(workers) && window.Notification?.permission === 'granted'

export const backgroundKind = 'browser'
export const askingNeedsTap = true

async function display({ id, title, body, picture, silent, screen }) {
  await workers.register('/app/notifications.js')
  const registration = await workers.ready
  await registration.showNotification(title, {
    tag: id,
    body,
    icon: picture ?? undefined,
    image: picture ?? undefined,
    silent: Boolean(silent),
    renotify: !silent,
    data: screen
  })
}

/** Always resolves to false: a desktop may hide its notifications, so the page shows its own too. */
export async function showNotification(content) {
  if (allowed()) display(content).catch(reportError)
  return false
}

export function onNotificationTap(open) {
  workers?.addEventListener('message', ({ data }) => open(data))
}

export async function clearNotifications() {
  const registration = allowed() && (await workers.getRegistration('/app/'))
  if (!registration) return
  for (const notification of await registration.getNotifications())
    notification.close()
}

// A page cannot outlive its tab.
export const keepAlive = async () => {}
export const stopKeepingAlive = async () => {}
